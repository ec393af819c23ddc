import { BUILT_IN_RECORDS, listDates } from '@daymoon/domain';

import { SWATCHES } from '../../app/src/constants/tokens.js';
import { getControl, pressControls, registerUniqueAccount, test } from '../browser/fixtures.js';
import { buildShift, buildTimeOff } from '../support/records.js';
import {
  buildRotationRecords,
  buildTemplate,
  buildTemplateShift,
  DAY_TEMPLATE,
  NIGHT_TEMPLATE,
  TEMPLATES,
} from '../support/shifts.js';
import { captureScreen, captureScrolledScreen } from './captureScreen.js';

const LONG_NAME = 'Twilight cover at the Royal Hampshire County Hospital, intensive care east wing';
const ROTATION_NAME = '2 days, 2 nights, 4 off';
const ROTATION_RECORDS = buildRotationRecords();
const EXISTING_EVENTS = [
  buildTemplateShift(DAY_TEMPLATE, { date: '2027-01-04' }),
  buildTemplateShift(NIGHT_TEMPLATE, { date: '2027-01-06' }),
  ...['2027-01-13', '2027-01-14', '2027-01-16'].map((date) =>
    buildShift({ date, title: 'Training', startTime: '09:00', endTime: '17:00' }),
  ),
  buildTimeOff({ date: '2027-01-21', dayCount: 2 }),
];

function pressDays(page, month, days) {
  return pressControls(page, ...days.map((day) => new RegExp(`day ${day} ${month}(,|$)`)));
}

async function openShiftsTab(openApp, records, account) {
  const page = await openApp({ records, account });
  await pressControls(page, 'Shifts');
  return page;
}

function buildLongRecords() {
  const calendar = { ...BUILT_IN_RECORDS.calendars[0], id: 'agency', name: LONG_NAME };
  const shiftTemplates = [
    { ...DAY_TEMPLATE, label: LONG_NAME, calendarId: calendar.id },
    ...SWATCHES.map(({ light: color }, index) =>
      buildTemplate({ label: `Ward ${index + 1}`, startTime: `${10 + index}:00`, endTime: '23:00', color }),
    ),
  ];
  const shiftTemplateIds = Array.from({ length: 56 }, (_, index) => shiftTemplates[index % 17]?.id ?? null);
  const rotation = { name: LONG_NAME, shiftTemplateIds, firstDate: '2027-01-08', lastDate: '2028-06-30' };
  const { events, rotations } = buildRotationRecords(rotation, shiftTemplates);
  const ended = buildRotationRecords({ firstDate: '2026-01-05', lastDate: '2026-11-30' });
  return { calendars: [calendar], shiftTemplates, events, rotations: [...ended.rotations, ...rotations] };
}

test('tab', async ({ openApp }) => {
  const page = await openShiftsTab(openApp, ROTATION_RECORDS);

  await captureScreen(page, 'shifts-tab', 'My shifts');
  await captureScrolledScreen(page, 'shifts-tab-end', 'Export shifts');
});

test('no templates, and Work disabled', async ({ openApp }) => {
  const page = await openShiftsTab(openApp, {
    shiftTemplates: TEMPLATES.map((template) => ({ ...template, deleted: true })),
    eventTypes: [{ ...BUILT_IN_RECORDS.eventTypes[0], enabled: false }],
  });

  await captureScreen(page, 'shifts-tab-disabled', 'Work is switched off');
  await pressControls(page, 'Switch Work on');
  await captureScreen(page, 'shifts-tab-empty', /Save the times you work/);
  await pressControls(page, 'Add shifts');
  await captureScreen(page, 'shifts-bulk-no-templates', 'No shifts to pick yet');
});

test('template editor', async ({ openApp }) => {
  const page = await openShiftsTab(openApp, ROTATION_RECORDS);

  await pressControls(page, 'New shift');
  await captureScreen(page, 'shifts-template-new', 'Starts');
  await getControl(page, 'Break').fill('600');
  await pressControls(page, 'Save');
  await captureScreen(page, 'shifts-template-errors', /Give the shift a name/);
  await pressControls(page, 'Close', 'Discard', 'Night');
  await captureScrolledScreen(page, 'shifts-template-edit', 'Delete shift');
  await pressControls(page, 'Delete shift');
  await captureScreen(page, 'shifts-template-delete-dialog', /carries on with these times/);
  await pressControls(page, 'Cancel');
  await getControl(page, 'Break').fill('45');
  await pressControls(page, 'Save');
  await captureScreen(page, 'shifts-template-future-dialog', 'Change future shifts too?');
});

test('template deleted on another device', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  const page = await openShiftsTab(openApp, {}, account);

  await pressControls(page, 'Night');
  await page.context().setOffline(true);
  const shiftTemplates = [{ ...NIGHT_TEMPLATE, deleted: true, updatedAt: new Date().toISOString() }];
  await account.api.request('PUT', '/events/batch', { shiftTemplates });
  await page.context().setOffline(false);
  await captureScreen(page, 'shifts-template-missing', 'This shift was deleted');
});

test('bulk shifts', async ({ openApp }) => {
  const page = await openApp({ records: { events: EXISTING_EVENTS } });

  await pressControls(page, 'Add shifts');
  await captureScreen(page, 'shifts-bulk-empty', 'No days picked');
  await pressDays(page, 'January', [13, 14, 24, 25, 29]);
  await pressControls(page, 'Late');
  await pressDays(page, 'January', [15, 26]);
  await pressControls(page, 'Night');
  await pressDays(page, 'January', [18, 19, 20, 29, 30, 31]);
  await captureScrolledScreen(page, 'shifts-bulk', /Pick a shift/);
  await pressControls(page, 'Replace');
  await captureScrolledScreen(page, 'shifts-bulk-replace', 'Replace removes:');
  await pressControls(page, 'Add shifts');
  await captureScreen(page, 'shifts-bulk-saved', '13 shifts added');
});

test('bulk shifts at the limit', async ({ openApp }) => {
  const page = await openApp();
  const days = listDates('2027-01-01', '2027-02-01').map((date) => Number(date.slice(8)));

  await pressControls(page, 'Add shifts', 'Previous month');
  await pressDays(page, 'December', days);
  await pressControls(page, 'Next month');
  await pressDays(page, 'January', days);
  await pressControls(page, 'Next month', 'Monday 1 February');
  await captureScreen(page, 'shifts-bulk-limit', /up to 62 days/);
});

test('new rotation', async ({ openApp }) => {
  const page = await openShiftsTab(openApp, { events: EXISTING_EVENTS });

  await pressControls(page, 'New rotation');
  await captureScreen(page, 'shifts-rotation-new', '8-day cycle');
  await pressControls(page, 'DuPont');
  await captureScreen(page, 'shifts-rotation-dupont', '28-day cycle');
  await pressControls(page, '24/48', 'Replace');
  await captureScrolledScreen(page, 'shifts-rotation-preview', /a week on average/);
  await pressControls(page, 'Day 1', 'Increase Days in a row');
  await captureScreen(page, 'shifts-rotation-day', 'Day off');
  await pressControls(page, 'Day off', 'Ends', 'Save');
  await captureScrolledScreen(page, 'shifts-rotation-error', 'Give at least one day a shift.');
});

test('stored rotation', async ({ openApp }) => {
  const page = await openShiftsTab(openApp, ROTATION_RECORDS);

  await pressControls(page, 'New rotation');
  await captureScrolledScreen(page, 'shifts-rotation-second', /is still running/);
  await pressControls(page, 'Change that rotation');
  await captureScreen(page, 'shifts-rotation-edit', 'Edit rotation');
  await pressControls(page, 'Pitman');
  await captureScrolledScreen(page, 'shifts-rotation-change', 'Change from');
  await captureScrolledScreen(page, 'shifts-rotation-edit-end', 'Delete rotation');
  await pressControls(page, 'Delete rotation');
  await captureScreen(page, 'shifts-rotation-delete-dialog', `Delete “${ROTATION_NAME}”?`);
});

test("a rotation's shift in the event editor", async ({ openApp }) => {
  const page = await openApp({ records: ROTATION_RECORDS });

  await pressControls(page, 'Tuesday 12 January', 'Day shift', 'Late', 'Save');
  await captureScreen(page, 'shifts-rotation-scope-dialog', 'Save changes to');
});

test('swaps', async ({ openApp }) => {
  const page = await openApp({ records: ROTATION_RECORDS });

  await pressControls(page, 'Tuesday 12 January');
  await captureScreen(page, 'shifts-swap-actions', 'Day off');
  await pressControls(page, 'Change');
  await captureScreen(page, 'shifts-swap-change', 'Change “Day” to');
  await pressControls(page, 'Close', 'Move');
  await captureScreen(page, 'shifts-swap-move', 'Move “Day” to');
  await pressControls(page, 'Wednesday 13 January');
  await captureScreen(page, 'shifts-swap-conflict-dialog', 'That time is already taken');
  await pressControls(page, 'Cancel', 'Day off');
  await captureScreen(page, 'shifts-swap-day-off', 'Just not working');
  await pressControls(page, 'Vacation');
  await captureScreen(page, 'shifts-swap-saved', /is now vacation/);
});

test('long texts and many items', async ({ openApp }) => {
  const page = await openShiftsTab(openApp, buildLongRecords());

  await captureScreen(page, 'shifts-long-tab', 'My shifts');
  await captureScrolledScreen(page, 'shifts-long-rotations', /Every 56 days/);
  await pressControls(page, `${LONG_NAME}, Every 56 days`);
  await captureScreen(page, 'shifts-long-rotation', '56-day cycle');
  await pressControls(page, 'Day 1');
  await captureScreen(page, 'shifts-long-rotation-day', 'Day off');
  await pressControls(page, LONG_NAME);
  await captureScrolledScreen(page, 'shifts-long-rotation-end', 'Delete rotation');
  await pressControls(page, 'Close', 'Add shifts');
  await pressDays(page, 'January', [8, 9, 10, 11, 12, 13]);
  await captureScrolledScreen(page, 'shifts-long-bulk', /Pick a shift/);
  await pressControls(page, 'Replace');
  await captureScrolledScreen(page, 'shifts-long-bulk-replace', 'Show all 6');
  await pressControls(page, 'Close', 'Discard', 'Calendar', 'Friday 8 January', 'Change');
  await captureScreen(page, 'shifts-long-swap', 'Ward 1');
});
