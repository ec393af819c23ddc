import { getZonedDate, getZonedTime, MAX_DATE, MIN_DATE, toWallMs } from '@daymoon/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button } from '../components/Button.js';
import { Sheet } from '../components/Sheet.js';
import { ValueButton } from '../components/ValueButton.js';
import { useClock } from '../contexts/ClockContext.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { t } from '../i18n/index.js';

// The pickers edit wall values. In UTC no time is skipped, and the device zone has no effect.
const PICKER_TIME_ZONE = 'UTC';

const MODES = {
  date: {
    toPickerValue: (date) => new Date(toWallMs(date, '12:00')),
    fromPickerValue: (value) => getZonedDate(value.getTime(), PICKER_TIME_ZONE),
    limits: {
      minimumDate: new Date(toWallMs(MIN_DATE, '00:00')),
      maximumDate: new Date(toWallMs(MAX_DATE, '23:59')),
    },
  },
  time: {
    toPickerValue: (time) => new Date(toWallMs('2000-01-01', time)),
    fromPickerValue: (value) => getZonedTime(value.getTime(), PICKER_TIME_ZONE),
    limits: {},
  },
};

function getPickerProps({ mode, value, onChange }) {
  const { toPickerValue, fromPickerValue, limits } = MODES[mode];
  return {
    ...limits,
    mode,
    timeZoneName: PICKER_TIME_ZONE,
    value: toPickerValue(value),
    onValueChange: (_event, pickerValue) => onChange(fromPickerValue(pickerValue)),
  };
}

function AndroidDateTimeField({ label, text, ...fieldProps }) {
  const { weekStart } = useClock();
  const { showSnackbar } = useFeedback();

  function openPicker() {
    DateTimePickerAndroid.open({
      ...getPickerProps(fieldProps),
      firstDayOfWeek: weekStart,
      onError: () => showSnackbar({ message: t('common.pickerFailed') }),
    });
  }

  return <ValueButton label={label} text={text} onPress={openPicker} />;
}

function IosDateTimeField({ label, text, ...fieldProps }) {
  const { dark, colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ValueButton label={label} text={text} onPress={openPicker} />
      <Sheet
        isVisible={isOpen}
        title={label}
        isPadded={false}
        onClose={closePicker}
        footer={<Button onPress={closePicker}>{t('common.done')}</Button>}
      >
        <DateTimePicker
          {...getPickerProps(fieldProps)}
          display={fieldProps.mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={dark ? 'dark' : 'light'}
          accentColor={colors.primary}
          style={styles.picker}
        />
      </Sheet>
    </>
  );
}

/** Takes `{ mode, label, text, value, onChange }`. `value` is `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
export const DateTimeField = Platform.OS === 'android' ? AndroidDateTimeField : IosDateTimeField;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
