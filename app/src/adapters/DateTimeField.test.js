import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { pickDate, pickTime, pressControl } from '../../../test/app/interactions.js';
import { openTestStore } from '../../../test/support/openTestStore.js';
import { FeedbackProvider } from '../components/FeedbackProvider.js';
import { darkTheme } from '../constants/themes.js';
import { ClockProvider } from '../contexts/ClockContext.js';
import { StoreContext } from '../contexts/StoreContext.js';
import { DateTimeField } from './DateTimeField.js';

const getPickerProps = () =>
  Platform.select({ android: DateTimePickerAndroid.open, ios: DateTimePicker }).mock.lastCall[0];

/** Resolves to the field's `onChange` mock. */
async function renderField(mode, value) {
  const { store } = await openTestStore();
  const onChange = jest.fn();
  render(
    <StoreContext value={store}>
      <PaperProvider theme={darkTheme}>
        <ClockProvider>
          <FeedbackProvider>
            <DateTimeField mode={mode} label="Start" text={value} value={value} onChange={onChange} />
          </FeedbackProvider>
        </ClockProvider>
      </PaperProvider>
    </StoreContext>,
  );
  return onChange;
}

test('opens the picker on the wall time, whatever the device zone is', async () => {
  await renderField('time', '02:30');

  await pressControl('Start');

  expect(getPickerProps()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T02:30Z'),
  });
});

test('passes the options that the platform does not read from the system', async () => {
  await renderField('date', '2027-01-08');

  await pressControl('Start');

  expect(getPickerProps()).toMatchObject(
    Platform.select({ android: { firstDayOfWeek: 1 }, ios: { themeVariant: 'dark' } }),
  );
});

test('reports the picked date', async () => {
  const onChange = await renderField('date', '2027-01-08');

  await pickDate('Start', '2027-03-14');

  expect(onChange).toHaveBeenCalledWith('2027-03-14');
});

test('reports the picked time', async () => {
  const onChange = await renderField('time', '07:00');

  await pickTime('Start', '23:45');

  expect(onChange).toHaveBeenCalledWith('23:45');
});
