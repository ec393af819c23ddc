import { millisecondsInWeek } from 'date-fns/constants';

import { createTestAdapters } from '../../../../test/app/createTestAdapters.js';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi.js';
import { registerAccount } from '../../../../test/support/accounts.js';
import { createDeviceStorage } from '../../../../test/support/deviceStorage.js';
import { buildShift } from '../../../../test/support/records.js';
import {
  createAcceptedShares,
  createInvite,
  respondToShare,
  uploadRecords,
} from '../../../../test/support/shares.js';
import { getServices } from '../getServices.js';
import { createSharedEventsQuery, getSharesKey } from './queries.js';

const SHIFT_TITLE = 'Ward round';

let fakeApi;
let owner;
let recipient;
let share;
let keyValueStorage;
let services;

const settlePromises = () => jest.advanceTimersByTimeAsync(0);
const getStoredText = () => Object.values(keyValueStorage.getValues()).join();
const countSharedRequests = () => fakeApi.requests.filter(({ url }) => url.includes('/shared/')).length;
const getCachedShares = () => services.sharingCache.queryClient.getQueryData(getSharesKey(recipient.user.id));
const createMonthQuery = (month) => createSharedEventsQuery(services.session.getState().api, share, month);

function getCachedTitles(month) {
  const data = services.sharingCache.queryClient.getQueryData(createMonthQuery(month).queryKey);
  return data?.events.map(({ title }) => title);
}

async function launchServices() {
  services = getServices(createTestAdapters({ keyValueStorage, fakeApi }));
  await services.session.load();
  await settlePromises();
}

async function runSync() {
  await services.sync.requestSync();
  await settlePromises();
}

function failSharedRequests(status) {
  const { fetch } = fakeApi;
  const response = { ok: false, status, headers: new Map(), json: async () => ({}) };
  fakeApi.fetch = async (url, init) => (url.includes('/shared/') ? response : fetch(url, init));
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  owner = await registerAccount(fakeApi, 'Sam');
  recipient = await registerAccount(fakeApi, 'Alex');
  const events = ['2027-01-15', '2027-02-15'].map((date) => buildShift({ date, title: SHIFT_TITLE }));
  [share] = await createAcceptedShares(owner, recipient, { events });
  keyValueStorage = await createDeviceStorage({ account: recipient });
  await launchServices();
  await runSync();
});

test.each(['2027-01', '2027-02'])('restores the month %s after a restart a week later', async (month) => {
  jest.setSystemTime(Date.now() + millisecondsInWeek);

  await launchServices();

  expect(getCachedTitles(month)).toEqual([SHIFT_TITLE]);
});

test('a sync without changes requests no shared events', async () => {
  const expectedCount = countSharedRequests();

  await runSync();

  expect(countSharedRequests()).toBe(expectedCount);
});

test('a sync without changes does not rewrite the cache', async () => {
  keyValueStorage.faults.beforeWrite = jest.fn();

  await runSync();

  expect(keyValueStorage.faults.beforeWrite).not.toHaveBeenCalledWith(
    expect.stringContaining('sharingCache'),
    expect.anything(),
  );
});

test("the next sync caches the owner's edit", async () => {
  await uploadRecords(owner, { events: [buildShift({ date: '2027-02-20', title: 'Extra shift' })] });

  await runSync();

  expect(getCachedTitles('2027-02')).toEqual([SHIFT_TITLE, 'Extra shift']);
});

test('keeps the stored events after a failed refetch', async () => {
  await uploadRecords(owner, { events: [buildShift()] });
  failSharedRequests(500);
  await runSync();

  await launchServices();

  expect(getCachedTitles('2027-01')).toEqual([SHIFT_TITLE]);
});

test('a revoked calendar is out of storage when the sync cycle resolves', async () => {
  await respondToShare(owner, share, 'revoke');

  await services.sync.requestSync();

  expect(getStoredText()).not.toContain(SHIFT_TITLE);
});

test('a failed write does not leave a revoked calendar in storage', async () => {
  await respondToShare(owner, share, 'revoke');
  keyValueStorage.faults.beforeWrite = (key, value) => {
    if (key.endsWith('sharingCache') && value !== null) throw new Error('database or disk is full');
  };

  await runSync();

  expect(getStoredText()).not.toContain(SHIFT_TITLE);
  expect(services.sync.getState().error.message).toBe('database or disk is full');
});

test.each([403, 404])('status %i removes the share and its stored events', async (status) => {
  failSharedRequests(status);

  await expect(services.sharingCache.queryClient.query(createMonthQuery('2027-06'))).rejects.toThrow();
  await settlePromises();

  expect(getCachedShares()).toEqual([]);
  expect(getStoredText()).not.toContain(SHIFT_TITLE);
});

test('status 401 keeps only the outgoing shares', async () => {
  const expectedShares = await createInvite(recipient, owner.user.email);
  await runSync();
  fakeApi.revokeAllTokens();

  await runSync();

  expect(getCachedShares()).toEqual(expectedShares);
  expect(getStoredText()).not.toContain(SHIFT_TITLE);
});

test('signing out removes the cache from memory and storage', async () => {
  await services.session.signOut();
  await settlePromises();

  expect(services.sharingCache.queryClient.getQueryCache().getAll()).toEqual([]);
  expect(getStoredText()).not.toContain(owner.user.email);
});

test("signing in to another account removes the previous account's cache", async () => {
  const otherAccount = await registerAccount(fakeApi, 'Robin');

  await services.session.signIn(otherAccount);
  await runSync();

  expect(getStoredText()).not.toContain(SHIFT_TITLE);
});
