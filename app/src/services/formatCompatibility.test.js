// The fixtures were written by version 1 and must never change. If a test fails, add a migration.
import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage.js';
import { createFakeTokenStorage } from '../../../dev/fakes/createFakeTokenStorage.js';
import { launchDevice } from '../../../test/app/launchDevice.js';
import { createFakeApi } from '../../../test/fakeApi/createFakeApi.js';
import { registerAccount } from '../../../test/support/accounts.js';
import { buildPickedFile } from '../../../test/support/backups.js';
import { parseBackup } from './backup/backupFile.js';
import { mergeRecords, readRecords } from './backup/mergeRecords.js';
import { COLLECTIONS, SCHEMAS_BY_COLLECTION } from './store/collections.js';
import { listQueuedEntries, listRejectedEntries } from './sync/syncState.js';
import backupV1 from '../../../test/fixtures/backup-v1.json';
import deviceStorageV1 from '../../../test/fixtures/device-storage-v1.json';

describe('backup-v1.json', () => {
  function restoreFixture({ getStore }) {
    return mergeRecords(getStore(), parseBackup(buildPickedFile(JSON.stringify(backupV1))).records);
  }

  test('restores every field of every record on a new device', async () => {
    const device = await launchDevice();

    await restoreFixture(device);

    expect(readRecords(device.getStore())).toMatchObject(backupV1.records);
  });

  test('restores records that the server accepts', async () => {
    const fakeApi = createFakeApi();
    const account = await registerAccount(fakeApi, 'Alex');
    const device = await launchDevice({ account, fakeApi });
    await restoreFixture(device);

    await device.sync.requestSync();

    expect(listQueuedEntries(device.getStore())).toEqual([]);
    expect(listRejectedEntries(device.getStore())).toEqual([]);
  });
});

// This device exported backup-v1.json. It also holds signed-out data and a second, hidden account.
describe('device-storage-v1.json', () => {
  const { user, shares } = backupV1.serverExport;
  let device;

  beforeEach(async () => {
    const keyValueStorage = createFakeKeyValueStorage(deviceStorageV1);
    await createFakeTokenStorage(keyValueStorage).setToken('token');
    device = await launchDevice({ keyValueStorage });
  });

  test('opens signed in', () => {
    expect(device.session.getState()).toMatchObject({
      user: { ...user, providerId: 'apple' },
      api: expect.anything(),
      isFirstLaunch: false,
    });
  });

  test('loads every field of every record', () => {
    expect(readRecords(device.getStore())).toMatchObject(backupV1.records);
  });

  test.each(COLLECTIONS)('loads %s with every field of the current schema', (collection) => {
    const records = device.getStore().getRecords(collection);

    expect(records).toEqual(SCHEMAS_BY_COLLECTION[collection].array().parse(records));
  });

  test('keeps the queued edit', () => {
    expect(listQueuedEntries(device.getStore())).toMatchObject([{ record: { title: 'Yoga' } }]);
  });

  test('keeps the rejected edit', () => {
    expect(listRejectedEntries(device.getStore())).toMatchObject([
      { record: { title: 'Dentist' }, rejection: { code: 'event_limit_exceeded' } },
    ]);
  });

  test('keeps the date of the last export', () => {
    expect(device.getStore().getRecord('metadata', 'lastExportDate').value).toBe('2027-01-08');
  });

  test('opens the signed-out data', async () => {
    await device.session.signOut();

    expect(device.listEventTitles()).toEqual(['Haircut']);
  });

  test("opens the hidden account's health log", async () => {
    const { ownerId } = shares.find(({ ownerName }) => ownerName === 'Sam');

    await device.session.signIn({ token: 'token', user: { id: ownerId } });

    expect(device.getStore().getRecords('periodLogs')).toMatchObject([{ date: '2026-12-20', flow: 'light' }]);
  });
});
