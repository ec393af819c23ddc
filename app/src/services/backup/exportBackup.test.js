import { launchDevice } from '../../../../test/app/launchDevice.js';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi.js';
import { listServerEventTitles, registerAccount } from '../../../../test/support/accounts.js';
import {
  buildPickedFile,
  EXPECTED_SAMPLE_RECORDS,
  PRIVATE_TEXT,
  SAMPLE_RECORDS,
  SAMPLE_SHIFT,
} from '../../../../test/support/backups.js';
import { TODAY } from '../../../../test/support/clock.js';
import { buildEvent, buildShift } from '../../../../test/support/records.js';
import { createAcceptedShares, createInvite, uploadRecords } from '../../../../test/support/shares.js';
import { parseBackup } from './backupFile.js';
import { exportBackup, LAST_EXPORT_DATE_ID } from './exportBackup.js';
import { mergeRecords, readRecords } from './mergeRecords.js';

let fakeApi;
let account;
let device;

const getLastExportDate = () => device.getStore().getRecord('metadata', LAST_EXPORT_DATE_ID)?.value;

async function exportText() {
  await exportBackup(device);
  return device.adapters.fileGateway.sharedFiles.at(-1).text;
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  account = await registerAccount(fakeApi, 'Alex');
  device = await launchDevice({ account, records: SAMPLE_RECORDS, fakeApi });
});

describe('the file', () => {
  test("holds the device's records and the server's export", async () => {
    expect(JSON.parse(await exportText())).toMatchObject({
      format: 'daymoon-backup',
      version: 1,
      records: EXPECTED_SAMPLE_RECORDS,
      serverExport: { user: account.user },
    });
  });

  test('holds all records when signed out', async () => {
    device = await launchDevice({ records: SAMPLE_RECORDS });

    expect(JSON.parse(await exportText())).toMatchObject({
      records: EXPECTED_SAMPLE_RECORDS,
      serverExport: null,
    });
  });

  test('holds all records when offline', async () => {
    device.adapters.networkStatus.updateState({ isOnline: false });

    expect(JSON.parse(await exportText())).toMatchObject({
      records: EXPECTED_SAMPLE_RECORDS,
      serverExport: null,
    });
  });

  test('holds all records when the server rejects the token', async () => {
    fakeApi.revokeAllTokens();

    expect(JSON.parse(await exportText())).toMatchObject({
      records: EXPECTED_SAMPLE_RECORDS,
      serverExport: null,
    });
  });

  test('holds the events that the device has not pulled', async () => {
    await uploadRecords(account, { events: [buildEvent({ title: 'Dentist' })] });

    expect(JSON.parse(await exportText()).records.events).toMatchObject([
      { title: 'Ward 7' },
      { title: 'Dentist' },
    ]);
  });

  test("holds a queued edit instead of the server's older copy", async () => {
    await device.sync.requestSync();
    await device.editRecord('events', SAMPLE_SHIFT.id, { title: 'Ward 9' });

    expect(JSON.parse(await exportText()).records.events).toMatchObject([{ title: 'Ward 9' }]);
  });

  test('holds no bearer token, push token or invite code', async () => {
    const [{ inviteCode }] = await createInvite(account, 'kim@example.com');
    await device.editRecord('settings', 'settings', { pushToken: 'installation-id' });
    await device.sync.requestSync();

    const text = await exportText();

    for (const secret of [account.token, 'installation-id', inviteCode]) expect(text).not.toContain(secret);
  });

  test("holds no event of another owner's calendar", async () => {
    const owner = await registerAccount(fakeApi, 'Sam');
    await createAcceptedShares(owner, account, { events: [buildShift({ title: 'Office' })] });
    await device.sync.requestSync();

    expect(await exportText()).not.toContain('Office');
  });

  test('holds nothing of an account that has signed out', async () => {
    await device.session.signOut();

    expect(await exportText()).not.toContain(PRIVATE_TEXT);
  });

  test('is named after the date in the device zone', async () => {
    jest.setSystemTime(new Date('2027-01-09T03:00:00Z'));

    await exportBackup(device);

    expect(device.adapters.fileGateway.sharedFiles).toMatchObject([
      { name: 'daymoon-backup-2027-01-08.json' },
    ]);
  });
});

test.each([
  { isSignedIn: true, isOnline: true, isServerExportMissing: false },
  { isSignedIn: true, isOnline: false, isServerExportMissing: true },
  { isSignedIn: false, isOnline: false, isServerExportMissing: false },
])(
  'reports a missing server export only for an account: %j',
  async ({ isSignedIn, isOnline, ...expected }) => {
    device = await launchDevice({ account: isSignedIn ? account : null, fakeApi });
    device.adapters.networkStatus.updateState({ isOnline });

    expect(await exportBackup(device)).toEqual(expected);
  },
);

test('stores the date of the export', async () => {
  await exportBackup(device);

  expect(getLastExportDate()).toBe(TODAY);
});

test('stores no date when the file cannot be written', async () => {
  jest
    .spyOn(device.adapters.fileGateway, 'shareFile')
    .mockRejectedValue(new Error('No space left on device'));

  await expect(exportBackup(device)).rejects.toThrow('No space left on device');

  expect(getLastExportDate()).toBeUndefined();
});

describe('restoring the file into another account', () => {
  let otherDevice;

  beforeEach(async () => {
    await createInvite(account, 'kim@example.com');
    await device.sync.requestSync();
    otherDevice = await launchDevice({ account: await registerAccount(fakeApi, 'Sam'), fakeApi });
    await mergeRecords(otherDevice.getStore(), parseBackup(buildPickedFile(await exportText())).records);
    await otherDevice.sync.requestSync();
  });

  test('copies every record', () => {
    expect(readRecords(otherDevice.getStore())).toEqual(readRecords(device.getStore()));
  });

  test('uploads the events to that account', async () => {
    expect(await listServerEventTitles(fakeApi, 'sam@example.com')).toEqual(['Ward 7']);
  });

  test('uploads no note or health log', () => {
    expect(JSON.stringify(fakeApi.requests)).not.toContain(PRIVATE_TEXT);
  });

  test('creates no share', async () => {
    expect((await otherDevice.session.getState().api.request('GET', '/sync')).shares).toEqual([]);
  });
});
