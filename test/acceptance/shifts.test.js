import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  getControl,
  pickDate,
  pickTime,
  pressControl,
  pressControls,
} from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';
import { TODAY } from '../support/clock.js';
import { listJanuaryLabels } from '../support/labels.js';
import { buildShift } from '../support/records.js';
import {
  buildRotationRecords,
  buildTemplateShift,
  DAY_TEMPLATE,
  describeShiftsOnDate,
  formatShiftInitials,
} from '../support/shifts.js';

// DDNN---- from 4 January. The pattern repeats on the 12th and the 20th.
const ROTATION_RECORDS = buildRotationRecords();
const ROTATION_NAME = ROTATION_RECORDS.rotations[0].name;

let app;

const getRecords = (collection) => app.getStore().getRecords(collection);
const formatStoredShifts = (startDate, dayCount) =>
  formatShiftInitials(getRecords('events'), startDate, dayCount);

/** Launches the app on Calendar and presses each of `labels` once. */
async function launchAndPress(labels, records) {
  app = await renderApp({ records });
  await pressControls(...labels);
}

describe('Bulk shifts', () => {
  function selectFiveDaysWithTwoConflicts() {
    const events = ['2027-01-13', '2027-01-14'].map((date) =>
      buildShift({ date, title: 'Training', startTime: '09:00', endTime: '17:00' }),
    );
    return launchAndPress(['Add shifts', ...listJanuaryLabels([11, 12, 13, 14, 15])], { events });
  }

  test('check 3: Skip creates 3 shifts from 5 days of which 2 overlap', async () => {
    await selectFiveDaysWithTwoConflicts();
    expect(screen.getByText('2 days already have a shift')).toBeOnTheScreen();

    await pressControl('Skip');
    expect(screen.getByText('3 shifts')).toBeOnTheScreen();
    await pressControl('Add shifts');

    expect(formatStoredShifts('2027-01-11', 5)).toBe('DDTTD');
  });

  test('Replace removes the shifts that it names, until Undo', async () => {
    await selectFiveDaysWithTwoConflicts();

    await pressControl('Replace');
    expect(screen.getByText('Wed 13 Jan · Training · 09:00 – 17:00')).toBeOnTheScreen();
    await pressControl('Add shifts');
    expect(formatStoredShifts('2027-01-11', 5)).toBe('DDDDD');

    await pressControl('Undo');
    expect(formatStoredShifts('2027-01-11', 5)).toBe('--TT-');
  });

  test('14 shifts of two kinds take 17 taps from Calendar', async () => {
    await launchAndPress([
      'Add shifts',
      ...listJanuaryLabels([10, 11, 12, 19, 20, 27, 28]),
      'Night',
      ...listJanuaryLabels([13, 14, 21, 22, 23, 29, 30]),
      'Add shifts',
    ]);

    expect(formatStoredShifts('2027-01-10', 21)).toBe('DDDNN----DDNNN---DDNN');
    expect(getControl('Saturday 30 January, night shift 19:00 to 07:00')).toBeOnTheScreen();
  });

  test('a 63rd day is rejected with the reason', async () => {
    await launchAndPress(['Add shifts', 'Previous month']);
    for (const dayPattern of [/day \d+ December$/, /day \d+ January$/]) {
      screen.getAllByLabelText(dayPattern).forEach((day) => fireEvent.press(day));
      await pressControl('Next month');
    }

    await pressControl('Monday 1 February');

    expect(screen.getByText('62 shifts')).toBeOnTheScreen();
    expect(screen.getByText(/up to 62 days at a time/)).toBeOnTheScreen();
  });

  test('a double tap on Add shifts saves one batch', async () => {
    await launchAndPress(['Add shifts', 'Monday 11 January']);

    fireEvent.press(getControl('Add shifts'));
    fireEvent.press(getControl('Add shifts'));
    await advanceTime();
    await pressControl('Undo');

    expect(getRecords('events')).toEqual([]);
  });

  test('the selected days can be saved after a failed write', async () => {
    await launchAndPress(['Add shifts', 'Monday 11 January']);
    app.adapters.keyValueStorage.faults.beforeWrite = jest.fn().mockImplementationOnce(() => {
      throw new Error('Disk full');
    });

    await pressControl('Add shifts');
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    await pressControl('Add shifts');

    expect(formatStoredShifts('2027-01-11', 1)).toBe('D');
  });
});

describe('a template', () => {
  const records = { events: [buildTemplateShift(DAY_TEMPLATE, { date: '2027-01-11' })] };

  test('created from Bulk shifts is used at once, with its calendar and colour', async () => {
    await launchAndPress(['Add shifts', 'New shift', 'Green', 'Calendar', 'Personal']);

    await enterText('Name', 'Café');
    await pressControls('Save', 'Monday 11 January', 'Add shifts');

    expect(getRecords('shiftTemplates').at(-1)).toMatchObject({ label: 'Café', color: '#2E7D32' });
    expect(getRecords('events')).toMatchObject([{ title: 'Café', calendarId: 'personal' }]);
  });

  test('with a break as long as the shift is rejected beside its field', async () => {
    await launchAndPress(['Shifts', 'Late']);

    await enterText('Break', '480');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter whole minutes, fewer than the shift lasts.');
    expect(app.getStore().getRecord('shiftTemplates', 'late').breakMinutes).toBe(30);
  });

  test.each([
    ['Change future shifts', 'Day 08:00-19:00'],
    ['Only shifts I add later', 'Day 07:00-19:00'],
  ])('edited with "%s" leaves a future shift as %s', async (answer, expectedShift) => {
    await launchAndPress(['Shifts', 'Day'], records);

    await pickTime('Start time', '08:00');
    await pressControls('Save', answer);

    expect(app.getStore().getRecord('shiftTemplates', 'day').startTime).toBe('08:00');
    expect(describeShiftsOnDate(getRecords('events'), '2027-01-11')).toEqual([expectedShift]);
  });

  test('is deleted without its shifts', async () => {
    await launchAndPress(['Shifts', 'Day', 'Delete shift', 'Delete'], records);

    expect(getRecords('shiftTemplates').map(({ label }) => label)).toEqual(['Late', 'Night']);
    expect(formatStoredShifts('2027-01-11', 1)).toBe('D');
  });
});

describe('a rotation', () => {
  test('from a preset starts today after 4 taps from Calendar, with the template that it lacked', async () => {
    await launchAndPress(['Shifts', 'New rotation', '24/48', 'Save']);

    expect(formatStoredShifts(TODAY, 6)).toBe('2--2--');
    expect(getRecords('shiftTemplates').at(-1).label).toBe('24 h');
  });

  test('is built by extending the pattern and setting a run of days', async () => {
    await launchAndPress(['Add shifts', 'New rotation']);

    await pressControls('Make it 2 weeks', 'Day 9', 'Increase Days in a row', 'Late', 'Save');

    expect(formatStoredShifts(TODAY, 18)).toBe('DDNN----LL----DDNN');
  });

  test('takes another preset from today', async () => {
    await launchAndPress(['Shifts', ROTATION_NAME, '4 on, 4 off', 'Save'], ROTATION_RECORDS);

    expect(formatStoredShifts('2027-01-04', 16)).toBe('DDNNDDDD----DDDD');
  });

  test('pauses between "Change from" and a later first day', async () => {
    await launchAndPress(['Shifts', ROTATION_NAME], ROTATION_RECORDS);

    await pickDate('First day', '2027-01-18');
    await pickDate('Change from', '2027-01-13');
    await pressControl('Save');

    expect(formatStoredShifts('2027-01-04', 20)).toBe('DDNN----D-----DDNN--');
  });

  test('is deleted without its past shifts', async () => {
    await launchAndPress(
      ['Shifts', ROTATION_NAME, 'Delete rotation', 'Delete, keep past shifts'],
      ROTATION_RECORDS,
    );

    expect(screen.queryByText(ROTATION_NAME)).toBeNull();
    expect(formatStoredShifts('2027-01-04', 16)).toBe('DDNN------------');
  });

  test('takes an edit of one of its shifts as a whole', async () => {
    await launchAndPress(
      ['Tuesday 12 January', 'Day shift', 'Late', 'Save', 'Whole rotation'],
      ROTATION_RECORDS,
    );

    expect(formatStoredShifts('2027-01-04', 20)).toBe('DDNN----LLNN----LLNN');
  });
});

describe('a swap from Day detail', () => {
  test.each([
    [['Change', 'Late'], 'LDNN-'],
    [['Move', 'Saturday 16 January'], '-DNND'],
    [['Move', 'Wednesday 13 January', 'Replace'], '-DNN-'],
    [['Day off', 'Just not working'], '-DNN-'],
  ])('with the taps %j gives %s, until Undo', async (labels, expectedShifts) => {
    await launchAndPress(['Tuesday 12 January', ...labels], ROTATION_RECORDS);
    expect(formatStoredShifts('2027-01-12', 5)).toBe(expectedShifts);

    await pressControl('Undo');
    expect(formatStoredShifts('2027-01-12', 5)).toBe('DDNN-');
  });

  test('to an unpaid sick day takes 3 taps, and lasts until Undo', async () => {
    await launchAndPress(['Tuesday 12 January'], ROTATION_RECORDS);

    await pressControls('Day off', 'Paid time off', 'Sick day');
    expect(getRecords('events').at(-1)).toMatchObject({
      start: '2027-01-12',
      timeOffKind: 'sick',
      timeOffDetails: { isPaid: false },
    });

    await pressControl('Undo');
    expect(screen.queryByText('Sick day')).toBeNull();
    expect(getControl('Day shift')).toBeOnTheScreen();
  });
});
