import { fireEvent, screen } from '@testing-library/react-native';

import { formatDate } from '../../app/src/i18n/format.js';
import { advanceTime, enterText, getControl, pickTime, pressControl } from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';
import { buildShift } from '../support/records.js';
import { describeShiftsOnDate, formatShiftInitials } from '../support/shifts.js';

function listJanuaryLabels(days) {
  return days.map((day) => formatDate(`2027-01-${day}`, 'weekdayDayMonth'));
}

async function pressControls(labels) {
  for (const label of labels) await pressControl(label);
}

async function selectFiveDaysWithTwoConflicts() {
  const events = ['2027-01-13', '2027-01-14'].map((date) =>
    buildShift({ date, title: 'Training', startTime: '09:00', endTime: '17:00' }),
  );
  const { getStore } = await renderApp({ records: { events } });
  await pressControls(['Shifts', 'Add shifts', ...listJanuaryLabels([11, 12, 13, 14, 15])]);
  return getStore();
}

test('check 3: Skip creates 3 shifts from 5 days of which 2 overlap', async () => {
  const store = await selectFiveDaysWithTwoConflicts();
  expect(screen.getByText('2 days already have a shift')).toBeOnTheScreen();

  await pressControl('Skip');
  expect(screen.getByText('3 shifts')).toBeOnTheScreen();
  await pressControl('Add shifts');

  expect(formatShiftInitials(store.getRecords('events'), '2027-01-11', 5)).toBe('DDTTD');
});

test('Undo reverses a batch that replaced shifts', async () => {
  const store = await selectFiveDaysWithTwoConflicts();
  await pressControl('Replace');
  expect(screen.getByText('Wed 13 Jan · Training 09:00 – 17:00')).toBeOnTheScreen();
  await pressControl('Add shifts');
  expect(formatShiftInitials(store.getRecords('events'), '2027-01-11', 5)).toBe('DDDDD');

  await pressControl('Undo');

  expect(formatShiftInitials(store.getRecords('events'), '2027-01-11', 5)).toBe('--TT-');
});

test('a double tap on Add shifts saves one batch', async () => {
  const { getStore } = await renderApp();
  await pressControls(['Shifts', 'Add shifts', 'Monday 11 January']);

  fireEvent.press(getControl('Add shifts'));
  fireEvent.press(getControl('Add shifts'));
  await advanceTime();
  await pressControl('Undo');

  expect(getStore().getRecords('events')).toEqual([]);
});

test('a template created from Bulk shifts is selected on return', async () => {
  await renderApp();
  await pressControls(['Shifts', 'Add shifts', 'New shift']);

  await enterText('Name', 'Café');
  await pressControl('Save');

  expect(getControl('Café')).toBeChecked();
});

test('a break as long as the shift is rejected beside its field', async () => {
  const { getStore } = await renderApp();
  await pressControls(['Shifts', 'Late']);

  await enterText('Break', '480');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter whole minutes, fewer than the shift lasts.');
  expect(getStore().getRecord('shiftTemplates', 'late').breakMinutes).toBe(30);
});

test.each([
  ['Change future shifts', 'Day 08:00-19:00'],
  ['Only shifts I add later', 'Day 07:00-19:00'],
])('after editing a template, "%s" leaves a future shift as %s', async (answer, expectedShift) => {
  const events = [buildShift({ date: '2027-01-11', shiftTemplateId: 'day' })];
  const { getStore } = await renderApp({ records: { events } });
  await pressControls(['Shifts', 'Day']);

  await pickTime('Start time', '08:00');
  await pressControls(['Save', answer]);

  expect(getStore().getRecord('shiftTemplates', 'day').startTime).toBe('08:00');
  expect(describeShiftsOnDate(getStore().getRecords('events'), '2027-01-11')).toEqual([expectedShift]);
});
