import { getControl, pressControls, test } from '../browser/fixtures.js';
import { buildPeriods, buildPoopLog } from '../support/trackingRecords.js';
import { captureScreen, captureScrolledScreen } from './captureScreen.js';
import { CROWDED_TRACKING_RECORDS, TRACKING_RECORDS } from './trackingRecords.js';

const HEALTH_HEADING = 'Health · stays on this phone';

async function openToday(openApp, records) {
  const page = await openApp({ records });
  await pressControls(page, 'Friday 8 January');
  return page;
}

test('period log', async ({ openApp }) => {
  const page = await openToday(openApp, { periodLogs: buildPeriods(['2027-01-04'], 2) });

  await captureScrolledScreen(page, 'tracking-day-empty', HEALTH_HEADING);
  await pressControls(page, 'Log period or symptoms', 'Save');
  await captureScreen(page, 'tracking-period-invalid', 'Choose a flow');
  await pressControls(page, 'Tired', 'Cramps', 'Medium');
  await captureScrolledScreen(page, 'tracking-period', 'Symptoms only');
  await pressControls(page, 'Add your own');
  await captureScreen(page, 'tracking-custom-symptom', 'Your own symptoms');
  await getControl(page, 'Symptom').fill('Dizzy');
  await pressControls(page, 'Add symptom', 'Save');
  await captureScreen(page, 'tracking-period-gap-dialog', 'Is this the same period?');
  await pressControls(page, 'Yes, fill in 2 days', 'Period · day 5', 'Symptoms only');
  await captureScreen(page, 'tracking-period-symptoms-only', 'Edit entry');
  await getControl(page, 'Date').fill('2027-01-07');
  await pressControls(page, 'Save');
  await captureScreen(page, 'tracking-period-replace-dialog', 'already has an entry');
  await pressControls(page, 'Replace');
  await captureScreen(page, 'tracking-period-move-dialog', 'Move this entry?');
});

test('past period', async ({ openApp }) => {
  const page = await openToday(openApp, { periodLogs: buildPeriods(['2026-12-29']) });

  await pressControls(page, 'Log period or symptoms', 'Add a past period');
  await captureScreen(page, 'tracking-past-period-empty', 'When was it?');
  await pressControls(page, 'Previous month', 'Wednesday 2 December', 'Monday 7 December');
  await captureScreen(page, 'tracking-past-period', '6 days');
  await pressControls(page, 'Tuesday 1 December', 'Sunday 20 December', 'Save');
  await captureScreen(page, 'tracking-past-period-invalid', 'Choose at most 14 days');
});

test('poop log', async ({ openApp }) => {
  const page = await openToday(openApp, TRACKING_RECORDS);

  await captureScrolledScreen(page, 'tracking-day', HEALTH_HEADING);
  await pressControls(page, 'Log poop', 'Save');
  await getControl(page, 'Date').fill('2027-01-09');
  await captureScreen(page, 'tracking-poop-invalid', 'Choose the type');
  await getControl(page, 'Date').fill('2027-01-08');
  await pressControls(page, 'Type 4');
  await captureScreen(page, 'tracking-poop', 'Bristol scale');
  await pressControls(page, 'Period');
  await captureScreen(page, 'tracking-discard-dialog', 'Discard this Poop entry?');
});

test('poop log from another time zone', async ({ openApp }) => {
  const page = await openToday(openApp, { poopLogs: [buildPoopLog({ tz: 'America/Los_Angeles' })] });

  await pressControls(page, 'Poop');
  await captureScreen(page, 'tracking-poop-other-zone', 'Los Angeles');
  await pressControls(page, 'Delete entry');
  await captureScreen(page, 'tracking-delete-dialog', 'Delete this entry?');
});

test('very long text and very many items', async ({ openApp }) => {
  const page = await openToday(openApp, CROWDED_TRACKING_RECORDS);

  await captureScrolledScreen(page, 'tracking-long-day', HEALTH_HEADING);
  await pressControls(page, 'Period · day 1');
  await captureScrolledScreen(page, 'tracking-long-period', 'Add your own');
  await pressControls(page, 'Add your own');
  await captureScreen(page, 'tracking-long-symptoms', 'Your own symptoms');
});
