import {
  getControl,
  pressControls,
  registerUniqueAccount,
  rejectStorageWrites,
  test,
} from '../browser/fixtures.js';
import { buildPaidCalendar } from '../support/pay.js';
import { buildEvent } from '../support/records.js';
import { createAcceptedShares } from '../support/shares.js';
import { buildRotationRecords } from '../support/shifts.js';
import { buildBuiltInTypes } from '../support/trackingRecords.js';
import { CROWDED_RECORDS } from './calendarRecords.js';
import { captureScreen, captureScrolledScreen } from './captureScreen.js';
import { LONG_NAME, MANY_CATEGORIES } from './trackingRecords.js';

test('new shift', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  await createAcceptedShares(account, await registerUniqueAccount('Sam'));
  const page = await openApp({ account });

  await pressControls(page, 'Add event');
  await captureScreen(page, 'editor-new', 'New event');
  await pressControls(page, 'Work', 'Night');
  await captureScreen(page, 'editor-shift', 'Next day');
  await captureScrolledScreen(page, 'editor-shift-end', 'Never shared');
  await pressControls(page, 'Calendar');
  await captureScreen(page, 'editor-calendar-sheet', 'Habits');
  await pressControls(page, 'Close');
  await page.getByText('Habits').waitFor({ state: 'hidden' });
  await pressControls(page, 'All day');
  await captureScrolledScreen(page, 'editor-all-day', 'adds no hours');
  await pressControls(page, 'Close');
  await captureScreen(page, 'editor-discard-dialog', 'Discard your changes?');
});

test('repeat', async ({ openApp }) => {
  const page = await openApp();

  await pressControls(page, 'Add event', 'Repeat');
  await captureScreen(page, 'editor-repeat-never', 'Does not repeat');
  await pressControls(page, 'Weekly', 'Monday', 'Wednesday', 'Until');
  await captureScreen(page, 'editor-repeat-weekly', 'Last day');
  await pressControls(page, 'Monthly', 'Count');
  await captureScreen(page, 'editor-repeat-monthly', 'Stop after');
  await getControl(page, 'Every').fill('0');
  await captureScreen(page, 'editor-repeat-invalid', 'from 1 to 366');
  await getControl(page, 'Every').fill('2');
  await pressControls(page, 'Done');
  await captureScreen(page, 'editor-repeat-summary', 'Every 2 months');
});

test('stored events', async ({ openApp }) => {
  const events = [
    buildEvent({ title: 'Swimming lesson', date: '2027-01-01', recurrence: 'FREQ=WEEKLY' }),
    buildEvent({ title: 'Call Mum', startTime: '15:30', endTime: '16:30', tz: 'Europe/London' }),
  ];
  const page = await openApp({ records: { events } });

  await pressControls(page, 'Friday 8 January', 'Call Mum');
  await captureScreen(page, 'editor-other-zone', 'Times are in London time');
  await pressControls(page, 'Delete event');
  await captureScreen(page, 'editor-delete-dialog', 'Delete “Call Mum”?');
  await pressControls(page, 'Cancel', 'Close', 'Swimming lesson');
  await captureScreen(page, 'editor-series', 'Overlaps another event');
  await pressControls(page, 'Delete event');
  await captureScreen(page, 'editor-delete-scope', 'Delete repeating event');
  await pressControls(page, 'Cancel');
  await getControl(page, 'Title').fill('Diving lesson');
  await pressControls(page, 'Save');
  await captureScreen(page, 'editor-save-scope', 'Save changes to');
});

test('shift of a rotation', async ({ openApp }) => {
  const records = { ...buildRotationRecords({ firstDate: '2027-01-08' }), calendars: [buildPaidCalendar()] };
  const page = await openApp({ records });

  await pressControls(page, 'Friday 8 January', 'Day shift');
  await getControl(page, 'Private note').fill('Covering ward 4');
  await captureScrolledScreen(page, 'editor-pay-multiplier', 'Pay multiplier');
  await pressControls(page, 'Save');
  await captureScreen(page, 'editor-note-scope', 'Every repeat');
  await pressControls(page, 'Cancel', 'Late', 'Save');
  await captureScreen(page, 'editor-rotation-save-scope', 'Whole rotation');
  await pressControls(page, 'Whole rotation', 'Late shift', 'Delete event');
  await captureScreen(page, 'editor-rotation-delete-scope', 'Earlier shifts stay');
});

test('a rule that the form cannot express', async ({ openApp }) => {
  const events = [buildEvent({ recurrence: 'FREQ=MONTHLY;BYMONTHDAY=8,-1' })];
  const page = await openApp({ records: { events } });

  await pressControls(page, 'Friday 8 January', 'Dentist', 'Repeat');
  await captureScreen(page, 'editor-repeat-custom', 'This pattern stays as it is');
});

test('an event that is deleted while it is edited', async ({ openApp }) => {
  const page = await openApp();
  await pressControls(page, 'Friday 8 January', 'Add Day shift', 'Day shift');
  await page.getByRole('button', { name: 'Undo' }).click();
  await captureScreen(page, 'editor-missing', 'This event is no longer here');
});

test('invalid input and a failed save', async ({ openApp }) => {
  const page = await openApp();

  await pressControls(page, 'Add event');
  await rejectStorageWrites(page);
  await pressControls(page, 'Save');
  await captureScreen(page, 'editor-save-failed', 'Could not save');
  await getControl(page, 'Title').fill(LONG_NAME.repeat(2));
  await getControl(page, 'End time').fill('08:00');
  await pressControls(page, 'Save');
  await captureScreen(page, 'editor-invalid', 'Not saved yet');
});

test('every type disabled', async ({ openApp }) => {
  const page = await openApp({ records: { eventTypes: buildBuiltInTypes(['work', 'personal']) } });
  await pressControls(page, 'Add event');
  await captureScreen(page, 'editor-no-types', 'Every event type is switched off');
});

test('very long text and very many items', async ({ openApp }) => {
  const { eventTypes, calendars } = MANY_CATEGORIES;
  const page = await openApp({ records: { events: CROWDED_RECORDS.events, eventTypes, calendars } });

  await pressControls(page, 'Add event', LONG_NAME, 'All day', 'Calendar');
  await captureScreen(page, 'editor-long-calendars', 'Habits');
  await pressControls(page, LONG_NAME);
  await getControl(page, 'Private note').fill(`${LONG_NAME}. `.repeat(12));
  await getControl(page, 'Title').fill(LONG_NAME);
  await pressControls(page, 'Save', 'Friday 8 January', /^Evening class.*, All day/);
  await captureScreen(page, 'editor-long', 'Edit event');
  await captureScrolledScreen(page, 'editor-long-end', 'Never shared');
});
