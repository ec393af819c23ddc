import { launchDevice } from '../../../../test/app/launchDevice.js';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi.js';
import { PASSWORD, registerAccount } from '../../../../test/support/accounts.js';
import { buildPrivateRecords, PRIVATE_TEXT } from '../../../../test/support/backups.js';
import { buildEvent, buildShift } from '../../../../test/support/records.js';
import { uploadRecords } from '../../../../test/support/shares.js';
import { readRecords } from '../backup/mergeRecords.js';
import { deleteAccount, requestPasswordSignIn, requestSocialSignIn } from './accountRequests.js';

const SHIFT = buildShift({ title: 'Ward 7' });
const PRIVATE_RECORDS = buildPrivateRecords(SHIFT);

let fakeApi;
let account;
let device;

function requestSignIn(email = account.user.email) {
  return requestPasswordSignIn(device.session, 'signIn', { email, password: PASSWORD });
}

function requestGoogleSignIn(claims) {
  const idToken = fakeApi.createIdToken({ provider: 'google', ...claims });
  device.adapters.socialAuth.setCredential({ idToken, nonce: 'nonce' });
  return requestSocialSignIn(device, { id: 'google' });
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  fakeApi.setProviders(['google']);
  account = await registerAccount(fakeApi, 'Alex');
  device = await launchDevice({ account, records: { events: [SHIFT], ...PRIVATE_RECORDS }, fakeApi });
});

test('a password sign-in ignores the case of the address and the spaces around it', async () => {
  const { user } = await requestSignIn(' Alex@Example.COM ');

  expect(user.id).toBe(account.user.id);
});

describe('requestSocialSignIn', () => {
  test('finds the account by subject after its address changes', async () => {
    const { user } = await requestGoogleSignIn({ subject: '1', email: 'sam@example.com' });

    const response = await requestGoogleSignIn({ subject: '1', email: 'samuel@example.com' });

    expect(response.user).toMatchObject({ id: user.id, providerId: 'google' });
  });

  test('is never linked to a password account with the same address', async () => {
    await expect(requestGoogleSignIn({ email: account.user.email })).rejects.toMatchObject({
      code: 'email_taken',
    });
  });

  test('resolves to null when the user cancels', async () => {
    expect(await requestSocialSignIn(device, { id: 'google' })).toBeNull();
  });
});

describe('deleteAccount', () => {
  test('deletes the account on the server', async () => {
    await deleteAccount(device, { shouldKeepData: true });

    await expect(requestSignIn()).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  test('keeps notes and health logs as signed-out data with shouldKeepData', async () => {
    await deleteAccount(device, { shouldKeepData: true });

    expect(device.session.getState().user).toBeNull();
    expect(readRecords(device.getStore())).toMatchObject(PRIVATE_RECORDS);
  });

  test('keeps the events that were not pulled yet with shouldKeepData', async () => {
    await uploadRecords(account, { events: [buildEvent({ title: 'Dentist' })] });

    await deleteAccount(device, { shouldKeepData: true });

    expect(device.listEventTitles()).toEqual(['Ward 7', 'Dentist']);
  });

  test('keeps the account when the final pull fails', async () => {
    jest.spyOn(fakeApi, 'fetch').mockRejectedValueOnce(new Error('fetch failed: connection reset'));

    await expect(deleteAccount(device, { shouldKeepData: true })).rejects.toMatchObject({
      code: 'network_error',
    });

    expect((await requestSignIn()).user.id).toBe(account.user.id);
  });

  test('erases the records without shouldKeepData', async () => {
    await deleteAccount(device, { shouldKeepData: false });

    expect(device.getStoredText()).not.toContain(PRIVATE_TEXT);
    expect(device.getStoredText()).not.toContain('Ward 7');
  });

  test('erases nothing offline', async () => {
    const expectedValues = device.storage.getValues();
    device.adapters.networkStatus.updateState({ isOnline: false });

    await expect(deleteAccount(device, { shouldKeepData: false })).rejects.toMatchObject({
      code: 'network_error',
    });

    expect(device.storage.getValues()).toEqual(expectedValues);
  });
});
