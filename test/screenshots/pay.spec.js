import { addDaysToDate, BUILT_IN_RECORDS } from '@daymoon/domain';

import { buildSampleBatches } from '../../dev/seed/sampleRecords.js';
import { getControl, pressControls, test } from '../browser/fixtures.js';
import { TIME_ZONE, TODAY } from '../support/clock.js';
import { buildFourDayShifts, buildPaidCalendar } from '../support/pay.js';
import { buildShift, buildTimeOff } from '../support/records.js';
import { captureScreen, captureScrolledScreen } from './captureScreen.js';

const LONG_NAME = 'Agency shifts at the Royal Hampshire County Hospital, east wing';
const [SETTINGS] = BUILT_IN_RECORDS.settings;

const { settings: sampleSettings, ...sampleRecords } = buildSampleBatches({
  today: TODAY,
  timeZone: TIME_ZONE,
}).alex;
const SAMPLE_RECORDS = { ...sampleRecords, settings: [{ ...SETTINGS, ...sampleSettings }] };

const CROWDED_RECORDS = {
  calendars: [
    buildPaidCalendar(),
    buildPaidCalendar({ hourlyRateMinorUnits: 12550 }, { id: 'agency', name: LONG_NAME, color: '#D9560B' }),
    buildPaidCalendar({ currency: 'VND', hourlyRateMinorUnits: 2_500_000 }, { id: 'abroad', name: 'Hanoi' }),
  ],
  events: [
    ...Array.from({ length: 12 }, (_, index) =>
      buildShift({
        date: addDaysToDate('2026-10-01', index),
        calendarId: ['work', 'agency', 'abroad'][index % 3],
        title: LONG_NAME,
        shiftLabel: `${LONG_NAME} ${index}`,
        endTime: '06:55',
        recurrence: 'FREQ=DAILY;INTERVAL=12',
      }),
    ),
    buildTimeOff({ date: '2027-01-02', recurrence: 'FREQ=WEEKLY' }),
  ],
  settings: [{ ...SETTINGS, timeOffAllowanceDays: 20 }],
};

async function openTab(openApp, tabLabel, records) {
  const page = await openApp({ records });
  await pressControls(page, tabLabel);
  return page;
}

test('first use', async ({ openApp }) => {
  const page = await openTab(openApp, 'Stats');
  await captureScreen(page, 'pay-card-empty', 'Add your shifts to see your hours');
  await pressControls(page, 'Shifts', 'Time off');
  await captureScreen(page, 'pay-time-off-overview-empty', 'No time off in 2027');
  await pressControls(page, 'Yearly allowance');
  await captureScreen(page, 'pay-allowance', 'Leave it empty');
  await getControl(page, 'Vacation days a year').fill('400');
  await pressControls(page, 'Save');
  await captureScreen(page, 'pay-allowance-error', 'from 0 to 366');
  await pressControls(page, 'Close', 'Add time off');
  await captureScreen(page, 'pay-time-off-no-shifts', 'Replaces no shifts');
});

test('setting up pay', async ({ openApp }) => {
  const page = await openTab(openApp, 'Stats', { events: [buildFourDayShifts()] });
  await captureScreen(page, 'pay-card-no-pay', 'Last 12 weeks');
  await pressControls(page, 'See details');
  await captureScrolledScreen(page, 'pay-detail-no-pay', 'Enter your hourly rate');
  await pressControls(page, 'Next month');
  await captureScreen(page, 'pay-detail-empty', 'No shifts in this month');
  await pressControls(page, 'Today', 'Add your pay');
  await captureScreen(page, 'pay-settings-empty', 'Add another job');
  await pressControls(page, 'Work');
  await captureScreen(page, 'pay-rules-new', 'Hourly rate');
  await pressControls(page, 'Currency');
  await captureScreen(page, 'pay-rules-currency', 'Pound sterling');
  await pressControls(page, 'EUR', 'I am paid overtime');
  await getControl(page, 'In a period of').fill('30');
  await pressControls(page, 'Save');
  await captureScreen(page, 'pay-rules-errors', 'Enter your pay for one hour');
});

test('hours and pay', async ({ openApp }) => {
  const page = await openTab(openApp, 'Stats', SAMPLE_RECORDS);
  await captureScreen(page, 'pay-card', 'Last 12 weeks');
  await pressControls(page, '28 Dec – 3 Jan');
  await captureScrolledScreen(page, 'pay-card-selected', '28 Dec – 3 Jan');
  await pressControls(page, 'See details');
  await captureScreen(page, 'pay-detail-month', 'January 2027');
  await captureScrolledScreen(page, 'pay-detail-breakdown', 'Weekend premium');
  await captureScrolledScreen(page, 'pay-detail-totals', 'By calendar');
  await pressControls(page, 'Week');
  await captureScreen(page, 'pay-detail-week', '4 – 10 Jan');
  await pressControls(page, 'Year', 'Previous year');
  await captureScreen(page, 'pay-detail-year', '2026');
  await pressControls(page, 'Pay and overtime');
  await captureScreen(page, 'pay-settings', 'an hour');
  await pressControls(page, 'Work');
  await captureScreen(page, 'pay-rules', 'Hourly rate');
  await captureScrolledScreen(page, 'pay-rules-overtime', 'Remove pay');
});

test('time off', async ({ openApp }) => {
  const page = await openApp({ records: SAMPLE_RECORDS });
  await captureScreen(page, 'pay-time-off-month', 'Mon');
  await pressControls(page, 'Shifts', 'Time off');
  await captureScreen(page, 'pay-time-off-overview', 'Coming up');
  await pressControls(page, /, Vacation/);
  await captureScreen(page, 'pay-time-off-edit', 'Shifts you are taking off');
  await captureScrolledScreen(page, 'pay-time-off-options', 'Delete time off');
  await pressControls(page, 'Delete time off');
  await captureScreen(page, 'pay-time-off-delete', 'Delete this time off?');
  await pressControls(page, 'Cancel', 'Close', 'Add time off', 'Sick');
  await getControl(page, 'Last day').fill('2027-01-01');
  await captureScreen(page, 'pay-time-off-error', 'cannot be before the first');
  await getControl(page, 'Last day').fill('2027-02-14');
  await captureScreen(page, 'pay-time-off-overlap', 'already time off');
});

test('very long text and very many items', async ({ openApp }) => {
  const page = await openTab(openApp, 'Stats', CROWDED_RECORDS);
  await captureScreen(page, 'pay-card-crowded', 'Last 12 weeks');
  await pressControls(page, 'See details', 'Previous month', 'Previous month');
  await captureScreen(page, 'pay-detail-six-weeks', 'November 2026');
  await pressControls(page, 'Today', 'Year');
  await captureScreen(page, 'pay-detail-crowded', 'Average shift');
  await captureScrolledScreen(page, 'pay-detail-crowded-breakdown', 'All jobs in USD');
  await captureScrolledScreen(page, 'pay-detail-crowded-totals', 'By shift');
  await pressControls(page, 'Pay and overtime');
  await captureScreen(page, 'pay-settings-crowded', 'Add another job');
  await pressControls(page, LONG_NAME);
  await captureScreen(page, 'pay-rules-long-name', 'Hourly rate');
});

test('very much time off', async ({ openApp }) => {
  const page = await openTab(openApp, 'Shifts', CROWDED_RECORDS);
  await pressControls(page, 'Time off');
  await captureScreen(page, 'pay-time-off-overview-crowded', 'Over allowance');
  await pressControls(page, 'Add time off');
  await getControl(page, 'Last day').fill('2027-12-31');
  await captureScrolledScreen(page, 'pay-time-off-crowded', 'Show 50 more');
});
