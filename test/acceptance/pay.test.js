import { BUILT_IN_RECORDS, createDeleteChange } from '@daymoon/domain';
import { act, screen } from '@testing-library/react-native';

import { enterText, getControl, pickDate, pressControl, pressControls } from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';
import { buildFourDayShifts, buildNightShift, buildPaidCalendar } from '../support/pay.js';
import { buildReplacedShift, buildShift, buildTimeOff } from '../support/records.js';
import { formatShiftInitials } from '../support/shifts.js';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const SUNDAY = '2027-01-10';
const DAILY_SHIFTS = buildShift({ date: FRIDAY, recurrence: 'FREQ=DAILY;COUNT=4' });
const WEEKEND_OFF = buildTimeOff({
  date: SATURDAY,
  dayCount: 2,
  replacedShifts: [SATURDAY, SUNDAY].map((date) => buildReplacedShift({ date })),
});

/** Launches the app with `records`, and presses the controls that `labels` name. */
async function openScreen(records, ...labels) {
  const app = await renderApp({ records });
  await pressControls(...labels);
  return app;
}

function formatFridayToMonday(app) {
  return formatShiftInitials(app.getStore().getRecords('events'), FRIDAY, 4);
}

describe('the Work card', () => {
  const events = [buildShift({ date: '2026-12-29' }), buildFourDayShifts(), buildNightShift()];

  test('says how many of the hours are still to come', async () => {
    await openScreen({ events }, 'Stats');

    expect(screen.getByLabelText('This week, 58 h, 12 h to come')).toBeOnTheScreen();
  });

  test('gives the figures of a tapped bar', async () => {
    await openScreen({ events }, 'Stats', '28 Dec – 3 Jan');

    expect(screen.getByLabelText('1 day shift, 12 h')).toBeOnTheScreen();
  });

  test('opens the totals of a year by calendar and by shift label', async () => {
    await openScreen({ events }, 'Stats', 'See details', 'Year');

    expect(screen.getByLabelText('Work, 5 shifts, 58 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Day, 4 shifts, 46 h')).toBeOnTheScreen();
  });

  test('is hidden when Work is disabled', async () => {
    const eventTypes = [{ ...BUILT_IN_RECORDS.eventTypes[0], enabled: false }];

    await openScreen({ events, eventTypes }, 'Stats');

    expect(screen.queryByRole('heading', { name: 'Work' })).toBeNull();
  });
});

describe('pay', () => {
  test('20.00 an hour with overtime above 40 hours pays 980.00 for 46 hours', async () => {
    await openScreen({ events: [buildFourDayShifts()] }, 'Stats', 'Add your pay', 'Work');

    await enterText('Hourly rate', '20');
    await pressControls('I am paid overtime', 'Save', 'Back');

    expect(screen.getByLabelText('Estimated pay, January, gross, $980.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Overtime, $180.00')).toBeOnTheScreen();
  });

  test('a rate with cents is rejected in a currency that has none', async () => {
    await openScreen({}, 'Shifts', 'Pay and overtime', 'Work');

    await enterText('Hourly rate', '20.50');
    await pressControls('Currency', 'JPY', 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your pay for one hour, such as 1850.');
  });

  test('the multiplier from the event editor applies to its shift', async () => {
    const records = { calendars: [buildPaidCalendar()], events: [buildShift({ title: 'Ward 7' })] };
    await openScreen(records, 'Friday 8 January', 'Ward 7');

    await enterText('Pay multiplier', '2');
    await pressControls('Save', 'Back', 'Stats', 'See details');

    expect(screen.getByLabelText('Holiday rate, 12 h × $20.00 × 2, $480.00')).toBeOnTheScreen();
  });
});

describe('time off', () => {
  async function openWeekendDraft() {
    const app = await openScreen({ events: [DAILY_SHIFTS] }, 'Shifts', 'Time off', 'Add time off');
    await pickDate('First day', SATURDAY);
    await pickDate('Last day', SUNDAY);
    return app;
  }

  test('takes the place of a shift on the month grid', async () => {
    await openWeekendDraft();

    await pressControls('Sick', 'Save', 'Back', 'Calendar');

    expect(screen.getByLabelText('Saturday 9 January, off sick')).toHaveTextContent(/Sick/);
  });

  test('leaves an unchecked shift in place', async () => {
    const app = await openWeekendDraft();

    await pressControls('Sun 10 Jan', 'Save');

    expect(formatFridayToMonday(app)).toBe('D-DD');
  });

  test('Undo restores the replaced shifts', async () => {
    const app = await openWeekendDraft();

    await pressControls('Save', 'Undo');

    expect(formatFridayToMonday(app)).toBe('DDDD');
  });

  test('a last day before the first is not saved', async () => {
    const app = await openWeekendDraft();

    await pickDate('Last day', FRIDAY);
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('The last day cannot be before the first.');
    expect(formatFridayToMonday(app)).toBe('DDDD');
  });

  test('deleting it from Day detail restores its shifts', async () => {
    const app = await openScreen({ events: [WEEKEND_OFF] }, 'Sunday 10 January', 'Vacation');

    await pressControls('Delete time off', 'Delete');

    expect(formatFridayToMonday(app)).toBe('-DD-');
  });

  test('an edit is kept when another device deletes the time off meanwhile', async () => {
    const app = await openScreen({ events: [WEEKEND_OFF] }, 'Shifts', 'Time off', '9 – 10 Jan', 'Sick');
    await act(() => app.getStore().commit(() => [createDeleteChange('events', WEEKEND_OFF.id)]));

    await pressControl('Save');

    expect(getControl('9 – 10 Jan, Sick · 2 days')).toBeOnTheScreen();
  });

  test('counts against the yearly allowance', async () => {
    await openScreen({ events: [WEEKEND_OFF] }, 'Shifts', 'Time off', 'Yearly allowance');

    await enterText('Vacation days a year', '25');
    await pressControl('Save');

    expect(screen.getByLabelText('Left, 23 days')).toBeOnTheScreen();
  });
});
