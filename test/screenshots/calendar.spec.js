import { expect } from '@playwright/test';

import {
  getControl,
  pressControls,
  registerUniqueAccount,
  rejectStorageWrites,
  test,
} from '../browser/fixtures.js';
import { CROWDED_RECORDS, SIX_WEEK_RECORDS, TYPICAL_RECORDS } from './calendarRecords.js';
import { captureScreen } from './captureScreen.js';

test('empty calendar', async ({ openApp }) => {
  const page = await openApp();
  await captureScreen(page, 'calendar-month-empty', 'No events yet');
  await pressControls(page, 'Week');
  await captureScreen(page, 'calendar-week-empty', 'Nothing planned this week');
  await pressControls(page, 'Friday 8 January');
  await captureScreen(page, 'calendar-day-empty', 'Nothing planned');
  await pressControls(page, 'Add Day shift');
  await captureScreen(page, 'calendar-day-shift-added', 'Day shift added');
});

test('first sync', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  const page = await openApp({ account, stalledUrlPattern: '**/sync*' });
  await captureScreen(page, 'calendar-month-loading', 'Loading your calendar');
  await page.context().setOffline(true);
  await captureScreen(page, 'calendar-month-offline', 'Calendar not loaded yet');
});

test('failed save', async ({ openApp }) => {
  const page = await openApp();
  await pressControls(page, 'Friday 8 January');
  await rejectStorageWrites(page);
  await pressControls(page, 'Add Day shift');
  await captureScreen(page, 'calendar-day-error', 'Could not save');
});

test('month and week', async ({ openApp }) => {
  const page = await openApp({ records: TYPICAL_RECORDS });
  await captureScreen(page, 'calendar-month', 'Night shift');
  await pressControls(page, 'Week');
  await captureScreen(page, 'calendar-week', 'Dinner');
  await pressControls(page, 'Next week', 'Next week');
  await captureScreen(page, 'calendar-week-all-day', 'Cabin with Sam');
});

test('swiping', async ({ openApp }) => {
  const page = await openApp({ records: SIX_WEEK_RECORDS });
  for (const dayLabel of ['Sunday 17 January', 'Sunday 14 February', 'Sunday 14 March']) {
    await getControl(page, dayLabel).hover();
    await page.mouse.down();
    await page.mouse.move(30, 300, { steps: 20 });
    await page.mouse.up();
  }
  await captureScreen(page, 'calendar-month-swiped', /^Apr\w* 2027/);
  await expect(getControl(page, 'Monday 12 April')).toBeInViewport();
});

test('day detail', async ({ openApp }) => {
  const page = await openApp({ records: TYPICAL_RECORDS });
  await pressControls(page, 'Friday 8 January');
  await captureScreen(page, 'calendar-day', 'Covering ward 4');
  await pressControls(page, 'Next day', 'Next day');
  await captureScreen(page, 'calendar-day-continued', 'Continued from Saturday');
  await pressControls(page, 'Back', 'Thursday 21 January');
  await captureScreen(page, 'calendar-day-time-off', 'Day 2 of 2');
});

test('12-hour clock', async ({ openApp }) => {
  const page = await openApp({ records: TYPICAL_RECORDS });
  await page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), hourCycle: 'h12' };
    };
  });
  await page.reload();
  await captureScreen(page, 'calendar-month-12-hour', /7:00\sPM/);
  await pressControls(page, 'Week');
  await captureScreen(page, 'calendar-week-12-hour', 'Dinner');
  await pressControls(page, 'Friday 8 January');
  await captureScreen(page, 'calendar-day-12-hour', 'Covering ward 4');
});

test('month picker and a six-week month', async ({ openApp }) => {
  const page = await openApp({ records: SIX_WEEK_RECORDS });
  await pressControls(page, 'Choose month');
  await captureScreen(page, 'calendar-month-picker', 'Go to month');
  await pressControls(page, 'Choose year');
  await captureScreen(page, 'calendar-year-picker', '2030');
  await pressControls(page, '2027', 'May 2027');
  await captureScreen(page, 'calendar-month-six-weeks', 'May 2027');
});

test('very long text and very many items', async ({ openApp }) => {
  const page = await openApp({ records: CROWDED_RECORDS });
  await captureScreen(page, 'calendar-month-crowded', 'in 9 min');
  await pressControls(page, 'Week');
  await captureScreen(page, 'calendar-week-crowded', 'Dinner');
  await pressControls(page, 'Friday 8 January');
  await captureScreen(page, 'calendar-day-crowded', 'Harbour Street Café');
  await page.getByText(/^Show \d+ more/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-day-crowded-list', /^Show \d+ more/);
});
