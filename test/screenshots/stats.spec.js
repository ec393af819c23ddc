import { pressControls, test } from '../browser/fixtures.js';
import { buildBuiltInTypes, buildHabit, buildPeriods, buildPoopLog } from '../support/trackingRecords.js';
import { captureScreen, captureScrolledScreen } from './captureScreen.js';
import { CROWDED_TRACKING_RECORDS, TRACKING_RECORDS } from './trackingRecords.js';

async function openStatsTab(openApp, records) {
  const page = await openApp({ records });
  await pressControls(page, 'Stats');
  return page;
}

test('first use', async ({ openApp }) => {
  await captureScrolledScreen(await openStatsTab(openApp), 'stats-empty', 'Log at least two periods');
});

test('every type disabled', async ({ openApp }) => {
  const page = await openStatsTab(openApp, { eventTypes: buildBuiltInTypes(['work', 'period', 'poop']) });
  await captureScreen(page, 'stats-disabled', 'Nothing to count yet');
});

test('full cards', async ({ openApp }) => {
  const page = await openStatsTab(openApp, TRACKING_RECORDS);

  await captureScrolledScreen(page, 'stats-habits', 'Last entry yesterday');
  await captureScrolledScreen(page, 'stats-period', 'Avg. cycle');
  await captureScrolledScreen(page, 'stats-cycles', 'Recent cycles');
  await captureScrolledScreen(page, 'stats-poop', 'Usual type');
  await captureScrolledScreen(page, 'stats-activity', 'Ticked off');
});

test('overdue period, types without entries', async ({ openApp }) => {
  const page = await openStatsTab(openApp, {
    eventTypes: [buildHabit(), buildHabit({ id: 'school', name: 'School', icon: 'school', isHabit: false })],
    periodLogs: buildPeriods(['2026-11-08', '2026-12-06']),
    poopLogs: [buildPoopLog({ date: '2026-10-01' })],
  });

  await captureScrolledScreen(page, 'stats-types-empty', 'Open today');
  await captureScrolledScreen(page, 'stats-period-overdue', '5 days ago');
});

test('cycles that are not averaged', async ({ openApp }) => {
  const periodLogs = buildPeriods(['2026-08-01', '2026-10-05', '2026-12-09']);
  await captureScrolledScreen(
    await openStatsTab(openApp, { periodLogs }),
    'stats-period-outliers',
    'Recent cycles',
  );
});

test('very long text and very many items', async ({ openApp }) => {
  const page = await openStatsTab(openApp, CROWDED_TRACKING_RECORDS);

  await page.getByRole('heading', { name: /^Evening class/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-long-habits', 'Show 4 more');
  await captureScrolledScreen(page, 'stats-long-symptoms', 'Symptoms in January');
  await captureScrolledScreen(page, 'stats-long-activity', 'Type 1');
});
