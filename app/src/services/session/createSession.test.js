import { createFakeKeyValueStorage } from '../../../../dev/fakes/createFakeKeyValueStorage.js';
import { createFakeTokenStorage } from '../../../../dev/fakes/createFakeTokenStorage.js';
import { launchDevice } from '../../../../test/app/launchDevice.js';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi.js';
import { listServerEventTitles, PASSWORD, registerAccount } from '../../../../test/support/accounts.js';
import {
  EXPECTED_SAMPLE_RECORDS,
  PRIVATE_TEXT,
  SAMPLE_RECORDS,
  SAMPLE_SHIFT,
} from '../../../../test/support/backups.js';
import { createDeviceStorage } from '../../../../test/support/deviceStorage.js';
import { createAcceptedShares } from '../../../../test/support/shares.js';
import { readRecords } from '../backup/mergeRecords.js';
import { requestPasswordSignIn } from './accountRequests.js';

let fakeApi;
let account;
let device;

function requestSignIn(email = account.user.email) {
  return requestPasswordSignIn(device.session, 'signIn', { email, password: PASSWORD });
}

function expireToken() {
  fakeApi.revokeAllTokens();
  return device.sync.requestSync();
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  account = await registerAccount(fakeApi, 'Alex');
  device = await launchDevice({ account, records: SAMPLE_RECORDS, fakeApi });
});

describe('launch', () => {
  test('empty storage is the first launch', async () => {
    device = await launchDevice({ keyValueStorage: createFakeKeyValueStorage() });

    expect(device.session.getState()).toMatchObject({ isFirstLaunch: true, user: null });
  });

  test('continuing without an account ends the first launch permanently', async () => {
    device = await launchDevice({ keyValueStorage: createFakeKeyValueStorage() });

    await device.session.continueWithoutAccount();

    expect((await device.restartApp()).session.getState().isFirstLaunch).toBe(false);
  });

  test('deletes a token that outlived its account in a reinstall', async () => {
    const { tokenStorage } = device.adapters;

    device = await launchDevice({
      keyValueStorage: createFakeKeyValueStorage(),
      adapterOverrides: { tokenStorage },
    });

    expect(device.session.getState()).toMatchObject({ user: null, api: null });
    expect(await tokenStorage.getToken()).toBeNull();
  });

  test('a rejected keychain read is retried and does not sign out', async () => {
    const tokenStorage = createFakeTokenStorage(device.storage);
    const getToken = jest
      .spyOn(tokenStorage, 'getToken')
      .mockRejectedValue(new Error('The keychain is locked'));
    device = await launchDevice({
      keyValueStorage: device.storage,
      fakeApi,
      adapterOverrides: { tokenStorage },
    });
    await device.sync.requestSync();

    getToken.mockRestore();
    await device.sync.requestSync();

    expect(await listServerEventTitles(fakeApi, account.user.email)).toEqual(['Ward 7']);
  });

  test('a corrupt session is a load error that changes no stored value', async () => {
    await device.storage.setItem('daymoon/session', '{"user":');
    const expectedValues = device.storage.getValues();

    device = await device.restartApp();

    expect(device.session.getState()).toMatchObject({ store: null, loadError: { name: 'SyntaxError' } });
    expect(device.storage.getValues()).toEqual(expectedValues);
  });
});

describe('status 401', () => {
  test('deletes the token', async () => {
    await expireToken();

    expect(device.session.getState().api).toBeNull();
    expect(await device.adapters.tokenStorage.getToken()).toBeNull();
  });

  test("keeps the user's records across a restart", async () => {
    await expireToken();

    device = await device.restartApp();

    expect(readRecords(device.getStore())).toMatchObject(EXPECTED_SAMPLE_RECORDS);
  });

  test('an edit made without a token uploads after the next sign-in', async () => {
    await expireToken();
    await device.editRecord('events', SAMPLE_SHIFT.id, { title: 'Ward 9' });

    await device.session.signIn(await requestSignIn());
    await device.sync.requestSync();

    expect(await listServerEventTitles(fakeApi, account.user.email)).toEqual(['Ward 9']);
  });

  test("a previous token's rejection does not end the current session", async () => {
    const { api: previousApi } = device.session.getState();
    await expireToken();
    const response = await requestSignIn();
    await device.session.signIn(response);

    await expect(previousApi.request('GET', '/sync')).rejects.toMatchObject({ status: 401 });

    expect(device.session.getState().api).not.toBeNull();
    expect(await device.adapters.tokenStorage.getToken()).toBe(response.token);
  });
});

describe('signOut', () => {
  test("hides the account's records", async () => {
    await device.session.signOut();

    expect(readRecords(device.getStore())).toEqual(readRecords((await launchDevice()).getStore()));
  });

  test('the hidden records return at the next sign-in', async () => {
    await device.session.signOut();
    device = await device.restartApp();

    await device.session.signIn(await requestSignIn());

    expect(readRecords(device.getStore())).toMatchObject(EXPECTED_SAMPLE_RECORDS);
  });

  test('revokes the token on the server', async () => {
    await device.session.signOut();

    await expect(account.api.request('GET', '/sync')).rejects.toMatchObject({ status: 401 });
  });

  test('succeeds offline', async () => {
    device.adapters.networkStatus.updateState({ isOnline: false });

    await device.session.signOut();

    expect(device.session.getState().user).toBeNull();
    expect(await device.adapters.tokenStorage.getToken()).toBeNull();
  });

  test('"erase" leaves nothing of the account in storage', async () => {
    await createAcceptedShares(await registerAccount(fakeApi, 'Sam'), account);
    await device.sync.requestSync();

    await device.session.signOut({ dataAction: 'erase' });
    await jest.advanceTimersByTimeAsync(0);

    expect(device.storage.getValues()).toEqual((await createDeviceStorage()).getValues());
  });

  test('a pull in flight writes nothing back after "erase"', async () => {
    await device.sync.requestSync();
    const { fetch } = fakeApi;
    jest.spyOn(fakeApi, 'fetch').mockImplementationOnce(async (url, init) => {
      const response = await fetch(url, init);
      await device.session.signOut({ dataAction: 'erase' });
      return response;
    });

    await device.sync.requestSync();

    expect(device.getStoredText()).not.toContain('Ward 7');
  });

  test.each([
    ['the next launch', () => device.restartApp()],
    ["another account's sign-in", async () => device.session.signIn(await registerAccount(fakeApi, 'Sam'))],
  ])('a failed erase is completed by %s', async (_name, runAction) => {
    jest.spyOn(device.storage, 'multiRemove').mockRejectedValueOnce(new Error('disk I/O error'));
    await device.session.signOut({ dataAction: 'erase' });
    expect(device.getStoredText()).toContain(PRIVATE_TEXT);

    await runAction();

    expect(device.getStoredText()).not.toContain(PRIVATE_TEXT);
  });

  test('"detach" turns the records into signed-out data', async () => {
    await device.session.signOut({ dataAction: 'detach' });

    device = await device.restartApp();

    expect(device.session.getState().user).toBeNull();
    expect(readRecords(device.getStore())).toMatchObject(EXPECTED_SAMPLE_RECORDS);
  });
});

describe.each([
  ['a sign-out', () => device.session.signOut()],
  ['status 401', expireToken],
])('a second account after %s', (_name, endSession) => {
  beforeEach(async () => {
    await device.editRecord('calendars', 'work', { name: 'Ward 7' });
    await endSession();
    fakeApi.requests.length = 0;
    await device.session.signIn(await registerAccount(fakeApi, 'Sam'), { shouldAddSignedOutData: true });
    await device.sync.requestSync();
  });

  test('sees nothing of the first', async () => {
    expect(readRecords(device.getStore())).toEqual(readRecords((await launchDevice()).getStore()));
  });

  test('uploads nothing of the first', () => {
    expect(fakeApi.requests).toContainEqual(expect.objectContaining({ method: 'PUT' }));
    expect(JSON.stringify(fakeApi.requests)).not.toContain('Ward 7');
  });
});

describe('a crash at any storage write', () => {
  /** Runs `runAction(session)` once for each of its writes, failing from that write on, and restarts. */
  async function restartAfterEachWrite(storedValues, runAction) {
    const restartedDevices = [];
    for (let writeLimit = 0, hasCrashed = true; hasCrashed; writeLimit += 1) {
      const { storage, session, restartApp } = await launchDevice({
        keyValueStorage: createFakeKeyValueStorage(storedValues),
        fakeApi,
      });
      let writeCount = 0;
      storage.faults.beforeWrite = () => {
        writeCount += 1;
        if (writeCount > writeLimit) throw new Error('The process was terminated');
      };
      await Promise.allSettled([runAction(session)]);
      hasCrashed = writeCount > writeLimit;
      storage.faults.beforeWrite = null;
      restartedDevices.push(await restartApp());
    }
    return restartedDevices;
  }

  test('of "detach" loses no record', async () => {
    const devices = await restartAfterEachWrite(device.storage.getValues(), (session) =>
      session.signOut({ dataAction: 'detach' }),
    );

    for (const { getStore } of devices)
      expect(readRecords(getStore())).toMatchObject(EXPECTED_SAMPLE_RECORDS);
    expect(devices.at(-1).session.getState().user).toBeNull();
  });

  test('of adding signed-out data loses no record', async () => {
    const storage = await createDeviceStorage({ records: SAMPLE_RECORDS });

    const devices = await restartAfterEachWrite(storage.getValues(), (session) =>
      session.signIn(account, { shouldAddSignedOutData: true }),
    );

    for (const { getStore } of devices)
      expect(readRecords(getStore())).toMatchObject(EXPECTED_SAMPLE_RECORDS);
    expect(devices.at(-1).session.getState().user).toEqual(account.user);
  });

  test("of an account switch never uploads one account's records with the other's token", async () => {
    await expireToken();
    const secondAccount = await registerAccount(fakeApi, 'Sam');

    const devices = await restartAfterEachWrite(device.storage.getValues(), (session) =>
      session.signIn(secondAccount),
    );
    for (const { sync } of devices) await sync.requestSync();

    expect(await listServerEventTitles(fakeApi, secondAccount.user.email)).toEqual([]);
    expect(devices.at(-1).session.getState().user).toEqual(secondAccount.user);
  });
});
