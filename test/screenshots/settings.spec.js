import { getControl, pressControls, registerUniqueAccount, test } from '../browser/fixtures.js';
import { buildBackupText, buildPrivateRecords } from '../support/backups.js';
import { buildCrashingStorageValues } from '../support/deviceStorage.js';
import { buildShift } from '../support/records.js';
import { createAcceptedShares } from '../support/shares.js';
import { captureScreen, captureScrolledScreen } from './captureScreen.js';

async function openFileChooser(page, label) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressControls(page, label);
  return fileChooserPromise;
}

function buildJsonFile(text) {
  return { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
}

async function chooseAnotherFile(page, text) {
  const fileChooser = await openFileChooser(page, 'Choose another file');
  await fileChooser.setFiles(buildJsonFile(text));
}

test('signed out', async ({ openApp }) => {
  const page = await openApp();
  await pressControls(page, 'Settings', 'Poop');
  await captureScreen(page, 'settings-signed-out', 'Poop is hidden');
});

test('signed in', async ({ openApp }) => {
  const page = await openApp({ account: await registerUniqueAccount('Alex') });
  await pressControls(page, 'Settings');
  await captureScreen(page, 'settings', 'All changes synced');
  await captureScrolledScreen(page, 'settings-data', 'export now and then');
  await pressControls(page, 'Week starts on');
  await captureScreen(page, 'settings-week-start', 'Follows your phone');
  await page.context().setOffline(true);
  await pressControls(page, 'Monday', 'Export');
  await captureScreen(page, 'settings-export-offline', 'Your account could not be reached');
});

test('restore', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  await createAcceptedShares(account, await registerUniqueAccount('Sam'));
  const events = Array.from({ length: 1240 }, () => buildShift());
  const backupText = await buildBackupText({ events, ...buildPrivateRecords(events[0]) });
  const page = await openApp({ account });
  await pressControls(page, 'Settings');
  await getControl(page, 'Alex, All changes synced').waitFor();
  await pressControls(page, 'Restore');
  await captureScreen(page, 'settings-restore', 'Bring your calendar back');
  const fileChooser = await openFileChooser(page, 'Choose a file');
  await captureScreen(page, 'settings-restore-loading', 'Reading the file');
  await fileChooser.setFiles(buildJsonFile(backupText.slice(0, 500)));
  await captureScreen(page, 'settings-restore-error', 'This backup is cut off');
  await chooseAnotherFile(page, backupText);
  await captureScreen(page, 'settings-restore-preview', 'is shared with Sam');
  await chooseAnotherFile(page, backupText.replace('"bristol":4', '"bristol":40'));
  await captureScreen(page, 'settings-restore-invalid-record', 'cannot be read');
  await chooseAnotherFile(page, await buildBackupText({}));
  await captureScreen(page, 'settings-restore-up-to-date', 'Nothing to restore');
});

test('unreadable storage', async ({ openApp }) => {
  const page = await openApp({ storageValues: { 'daymoon/session': '{' } });
  await captureScreen(page, 'fatal-load-failed', 'Could not open your calendar');
});

test('crash', async ({ openApp }) => {
  const page = await openApp({ storageValues: await buildCrashingStorageValues() });
  await captureScreen(page, 'fatal-crashed', 'Something went wrong');
});
