import { getControl, pressControls, registerUniqueAccount, test } from '../browser/fixtures.js';
import { createAcceptedShares } from '../support/shares.js';
import { TYPICAL_RECORDS } from './calendarRecords.js';
import { captureScreen, captureScrolledScreen } from './captureScreen.js';
import { CROWDED_TRACKING_RECORDS, LONG_NAME } from './trackingRecords.js';

async function openTypesAndCalendars(openApp, options) {
  const page = await openApp(options);
  await pressControls(page, 'Settings', 'Types and calendars');
  return page;
}

test('new type', async ({ openApp }) => {
  const page = await openTypesAndCalendars(openApp);

  await captureScreen(page, 'categories-empty', 'Built-in types');
  await pressControls(page, 'Add a type');
  await captureScreen(page, 'categories-type-new', 'New type');
  await getControl(page, 'Name').fill('work');
  await pressControls(page, 'Save');
  await captureScreen(page, 'categories-type-invalid', 'You already use this name');
});

test('stored type', async ({ openApp }) => {
  const page = await openTypesAndCalendars(openApp, { records: TYPICAL_RECORDS });

  await pressControls(page, 'Show Reading');
  await captureScrolledScreen(page, 'categories-list', 'Add a type');
  await pressControls(page, 'Gym');
  await captureScrolledScreen(page, 'categories-type', 'Delete type');
  await pressControls(page, 'Delete type', 'Move to Personal');
  await captureScreen(page, 'categories-type-delete', 'Move and delete');
});

test('new calendar', async ({ openApp }) => {
  const page = await openTypesAndCalendars(openApp);
  await pressControls(page, 'Add a calendar', 'Default calendar');
  await getControl(page, 'Name').fill('Family');

  await captureScreen(page, 'categories-calendar-new', 'New calendar');
  await pressControls(page, 'Save', 'Family');
  await captureScreen(page, 'categories-calendar-default', 'make another calendar the default');
});

test('shared calendar', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  await createAcceptedShares(account, await registerUniqueAccount('Sam'));
  await createAcceptedShares(account, await registerUniqueAccount('Jo'), { calendarIds: ['personal'] });
  const page = await openTypesAndCalendars(openApp, { account, records: TYPICAL_RECORDS });

  await pressControls(page, 'Habits', 'Delete calendar');
  await captureScreen(page, 'categories-calendar-delete-empty', 'Delete “Habits”?');
  await pressControls(page, 'Cancel', 'Close', 'Work, Shared with 1 person');
  await captureScreen(page, 'categories-calendar', 'Shared with Sam');
  await page.context().setOffline(true);
  await pressControls(page, 'Delete calendar', 'Move to Personal');
  await captureScreen(page, 'categories-calendar-delete-offline', 'once this phone has synced');
});

test('very long text and very many items', async ({ openApp }) => {
  const page = await openTypesAndCalendars(openApp, { records: CROWDED_TRACKING_RECORDS });

  await captureScrolledScreen(page, 'categories-long-calendars', LONG_NAME);
  await getControl(page, `Show ${LONG_NAME}`).scrollIntoViewIfNeeded();
  await captureScreen(page, 'categories-long-types', LONG_NAME);
  await pressControls(page, `${LONG_NAME}, Habit`, 'Delete type');
  await captureScreen(page, 'categories-long-delete', 'Move to Work');
});
