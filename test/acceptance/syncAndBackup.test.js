import { act, screen } from '@testing-library/react-native';

import { createFakeKeyValueStorage } from '../../dev/fakes/createFakeKeyValueStorage.js';
import { advanceTime, enterText, getControl, pressControl, pressControls } from '../app/interactions.js';
import { launchDevice } from '../app/launchDevice.js';
import { renderApp } from '../app/renderApp.js';
import { createFakeApi } from '../fakeApi/createFakeApi.js';
import { listServerEventTitles, registerAccount } from '../support/accounts.js';
import { buildBackupText, buildPrivateRecords, PRIVATE_TEXT } from '../support/backups.js';
import { buildCrashingStorageValues } from '../support/deviceStorage.js';
import { buildEvent, buildShift } from '../support/records.js';
import { createAcceptedShares } from '../support/shares.js';

const SHIFT = buildShift({ title: 'Ward 7' });
const RECORDS = { events: [SHIFT], ...buildPrivateRecords(SHIFT) };

let fakeApi;
let account;

async function setOnline({ adapters }, isOnline) {
  act(() => adapters.networkStatus.updateState({ isOnline }));
  await advanceTime();
}

function chooseBackupFile({ adapters }, text) {
  adapters.fileGateway.setNextFile({ name: 'daymoon-backup.json', text });
  return pressControls('Settings', 'Restore', 'Choose a file');
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  account = await registerAccount(fakeApi, 'Alex');
});

test('check 11: an offline edit reaches the server and a second device', async () => {
  const app = await renderApp({ account, records: RECORDS, fakeApi });
  await setOnline(app, false);
  await pressControls('Friday 8 January', 'Ward 7');
  await enterText('Title', 'Ward 9');
  await pressControl('Save');
  // This sync is later than the edit and earlier than its upload.
  const secondDevice = await launchDevice({ account, fakeApi });
  await act(secondDevice.sync.requestSync);
  expect(secondDevice.listEventTitles()).toEqual(['Ward 7']);

  await setOnline(app, true);

  expect(await listServerEventTitles(fakeApi, account.user.email)).toEqual(['Ward 9']);
  app.unmount();
  await renderApp({ keyValueStorage: secondDevice.storage, fakeApi });
  await pressControl('Friday 8 January');
  expect(getControl('Ward 9')).toBeOnTheScreen();
});

test('Settings counts an offline change until it is uploaded', async () => {
  const app = await renderApp({ account, fakeApi });
  await setOnline(app, false);
  await pressControls('Settings', 'Week starts on', 'Sunday');
  expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();

  await setOnline(app, true);

  expect(screen.getByText('All changes synced')).toBeOnTheScreen();
  expect((await account.api.request('GET', '/sync')).settings.weekStart).toBe(0);
});

test('a rejected change shows its reason and opens its editor', async () => {
  await renderApp({ account, records: { events: [SHIFT, buildEvent({ calendarId: 'unknown' })] }, fakeApi });

  await pressControls('Settings', 'Alex, 1 change could not be synced');
  expect(screen.getByText(/^Its calendar is not in your account/)).toBeOnTheScreen();
  await pressControl('Fri 8 Jan · Dentist');

  expect(getControl('Title')).toHaveDisplayValue('Dentist');
});

test('an export restores notes on a new device', async () => {
  const app = await renderApp({ records: RECORDS });
  await pressControls('Settings', 'Export');
  expect(screen.getByText('Last export Fri 8 Jan')).toBeOnTheScreen();
  app.unmount();

  await chooseBackupFile(await renderApp(), app.adapters.fileGateway.sharedFiles[0].text);
  await pressControls('Restore this backup', 'Friday 8 January');

  expect(getControl('Ward 7')).toHaveTextContent(PRIVATE_TEXT, { exact: false });
});

test('Restore names the shared calendars that it would change, before it changes them', async () => {
  await createAcceptedShares(account, await registerAccount(fakeApi, 'Sam'), {
    calendarIds: ['work', 'habits'],
  });
  const app = await renderApp({ account, fakeApi });

  await chooseBackupFile(app, await buildBackupText(RECORDS));

  expect(screen.getByText('Restoring adds 4 items.')).toBeOnTheScreen();
  expect(screen.getByText('“Work” is shared with Sam.')).toBeOnTheScreen();
  expect(app.getStore().getRecords('events')).toEqual([]);
});

test('an unusable backup file gets its own message and changes nothing', async () => {
  const text = await buildBackupText({ events: [buildEvent()] });
  const app = await renderApp({ records: RECORDS });
  const expectedValues = app.adapters.keyValueStorage.getValues();

  for (const [expectedTitle, fileText] of [
    ['This is not a Daymoon backup', 'Date,Shift'],
    ['This backup is cut off', text.slice(0, -40)],
    ['This backup is from a newer Daymoon', text.replace('"version":1', '"version":2')],
  ]) {
    await chooseBackupFile(app, fileText);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await pressControl('Back');
  }

  expect(app.adapters.keyValueStorage.getValues()).toEqual(expectedValues);
});

test('the crash screen exports a backup', async () => {
  const keyValueStorage = createFakeKeyValueStorage(await buildCrashingStorageValues(RECORDS));
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { adapters } = await renderApp({ keyValueStorage });

  await pressControl('Export a backup');

  expect(adapters.fileGateway.sharedFiles[0].text).toContain(PRIVATE_TEXT);
});
