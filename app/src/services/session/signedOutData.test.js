import { launchDevice } from '../../../../test/app/launchDevice.js';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi.js';
import { listServerEventTitles, registerAccount } from '../../../../test/support/accounts.js';
import { buildPrivateRecords, PRIVATE_TEXT } from '../../../../test/support/backups.js';
import { buildEvent, buildShift } from '../../../../test/support/records.js';
import {
  createAcceptedShares,
  createInvite,
  respondToShare,
  uploadRecords,
} from '../../../../test/support/shares.js';
import { mergeRecords, readRecords } from '../backup/mergeRecords.js';

const SHIFT = buildShift({ title: 'Ward 7' });
const PRIVATE_RECORDS = buildPrivateRecords(SHIFT);

let fakeApi;
let account;
let device;

const getWorkCalendarName = () => device.getStore().getRecord('calendars', 'work').name;

async function signInAndSync({ shouldAddSignedOutData = true } = {}) {
  await device.session.signIn(account, { shouldAddSignedOutData });
  await device.sync.requestSync();
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  account = await registerAccount(fakeApi, 'Alex');
  device = await launchDevice({ records: { events: [SHIFT], ...PRIVATE_RECORDS }, fakeApi });
});

describe('findSignedOutData', () => {
  test('counts the records that the user entered', async () => {
    const { recordCounts } = await device.session.findSignedOutData(account);

    expect(recordCounts).toMatchObject({ events: 1, notes: 1, periodLogs: 1, poopLogs: 1, calendars: 0 });
  });

  test('returns null when the device holds only unedited built-in records', async () => {
    device = await launchDevice({ fakeApi });

    expect(await device.session.findSignedOutData(account)).toBeNull();
  });

  test('returns null when the current account signs in again', async () => {
    await signInAndSync({ shouldAddSignedOutData: false });

    expect(await device.session.findSignedOutData(account)).toBeNull();
  });

  test('lists only the pending and accepted outgoing shares', async () => {
    const otherAccount = await registerAccount(fakeApi, 'Sam');
    await createAcceptedShares(account, otherAccount);
    await createAcceptedShares(otherAccount, account);
    await createInvite(account, 'kim@example.com', { calendarIds: ['personal'] });
    const [revokedShare] = await createInvite(account, 'robin@example.com');
    await respondToShare(account, revokedShare, 'revoke');

    const { shares } = await device.session.findSignedOutData(account);

    expect(shares.map(({ recipientEmail }) => recipientEmail).sort()).toEqual([
      'kim@example.com',
      'sam@example.com',
    ]);
  });
});

describe('keeping the data separate', () => {
  beforeEach(() => signInAndSync({ shouldAddSignedOutData: false }));

  test('uploads none of it', async () => {
    expect(await listServerEventTitles(fakeApi, account.user.email)).toEqual([]);
  });

  test('shows it again after the sign-out', async () => {
    await device.session.signOut({ dataAction: 'erase' });

    expect(device.listEventTitles()).toEqual(['Ward 7']);
  });
});

describe('adding the data', () => {
  test("uploads its events beside the account's own", async () => {
    await uploadRecords(account, { events: [buildEvent({ title: 'Dentist' })] });

    await signInAndSync();

    expect(await listServerEventTitles(fakeApi, account.user.email)).toEqual(['Dentist', 'Ward 7']);
  });

  test('moves notes and health logs without uploading them', async () => {
    await signInAndSync();

    expect(readRecords(device.getStore())).toMatchObject(PRIVATE_RECORDS);
    expect(JSON.stringify(fakeApi.requests)).not.toContain(PRIVATE_TEXT);
  });

  test('leaves no signed-out copy for the next account', async () => {
    await signInAndSync();

    await device.session.signOut();

    expect(await device.session.findSignedOutData(await registerAccount(fakeApi, 'Sam'))).toBeNull();
  });

  test('changes nothing visible when the server is unreachable', async () => {
    device.adapters.networkStatus.updateState({ isOnline: false });

    await expect(signInAndSync()).rejects.toMatchObject({ code: 'network_error' });

    device = await device.restartApp();
    expect(device.session.getState().user).toBeNull();
    expect(device.listEventTitles()).toEqual(['Ward 7']);
  });

  test("the account's edit of a built-in record wins over a later signed-out edit", async () => {
    const otherDevice = await launchDevice({ account, fakeApi });
    await otherDevice.editRecord('calendars', 'work', { name: 'Hospital' });
    await otherDevice.sync.requestSync();
    await device.editRecord('calendars', 'work', { name: 'Agency' });

    await signInAndSync();

    expect(getWorkCalendarName()).toBe('Hospital');
  });

  test('a signed-out edit replaces a built-in record that the account never edited', async () => {
    await uploadRecords(account);
    await device.editRecord('calendars', 'work', { name: 'Agency' });

    await signInAndSync();

    expect(getWorkCalendarName()).toBe('Agency');
  });

  test('an added edit of a built-in record still wins over an older backup', async () => {
    await device.editRecord('calendars', 'work', { name: 'Hospital' });
    const backupRecords = readRecords(device.getStore());
    await device.editRecord('calendars', 'work', { name: 'Agency' });
    await signInAndSync();

    await mergeRecords(device.getStore(), backupRecords);

    expect(getWorkCalendarName()).toBe('Agency');
  });

  test('the later copy of any other record wins', async () => {
    await uploadRecords(account, { events: [{ ...SHIFT, title: 'Earlier title' }] });

    await signInAndSync();

    expect(await listServerEventTitles(fakeApi, account.user.email)).toEqual(['Ward 7']);
  });

  test.each([
    ['calendars', 'habits'],
    ['shiftTemplates', 'late'],
  ])('a built-in record deleted from %s stays deleted', async (collection, id) => {
    await device.deleteRecord(collection, id);

    await signInAndSync();

    expect(device.getStore().getRecord(collection, id)).toBeUndefined();
  });

  test.each([
    ['holds events', () => uploadRecords(account, { events: [buildEvent({ calendarId: 'habits' })] })],
    ['is shared', () => createInvite(account, 'kim@example.com', { calendarIds: ['habits'] })],
  ])("does not delete the account's calendar that %s", async (_name, setUpAccount) => {
    await setUpAccount();
    await device.deleteRecord('calendars', 'habits');

    await signInAndSync();

    expect(device.getStore().getRecord('calendars', 'habits')).toBeDefined();
  });
});
