import { openTestStore } from '../../../../test/support/openTestStore.js';
import { buildEvent } from '../../../../test/support/records.js';
import { ApiError } from '../../services/api/createApiClient.js';
import { countPendingChanges, getSyncStatus } from './syncStatus.js';

const SYNCED_FACTS = { hasToken: true, isOnline: true, pendingCount: 0, rejectedCount: 0 };
const IDLE_STATE = { isSyncing: false, progress: null, error: null, lastSyncedAtMs: 1 };

function getStatus({ syncState, ...facts }) {
  return getSyncStatus({ ...SYNCED_FACTS, ...facts, syncState: { ...IDLE_STATE, ...syncState } });
}

test.each([
  ['an empty queue', 'synced', {}],
  ['a poll without edits', 'synced', { syncState: { isSyncing: true } }],
  ['the first cycle', 'syncing', { syncState: { lastSyncedAtMs: null } }],
  ['an upload', 'syncing', { pendingCount: 1, syncState: { isSyncing: true } }],
  ['a queued edit', 'pending', { pendingCount: 1 }],
  ['a rejected and a queued edit', 'rejected', { pendingCount: 1, rejectedCount: 1 }],
  ['a timeout', 'unreachable', { syncState: { error: new ApiError({ status: 0 }) } }],
  ['status 500', 'serverError', { syncState: { error: new ApiError({ status: 500 }) } }],
  ['a storage failure', 'deviceError', { syncState: { error: new Error('disk is full') } }],
  [
    'a failed request while offline',
    'offline',
    { isOnline: false, syncState: { error: new ApiError({ status: 0 }) } },
  ],
  ['a missing token while offline', 'unauthorized', { hasToken: false, isOnline: false }],
])('%s is "%s"', (_name, expectedKind, facts) => {
  expect(getStatus(facts).kind).toBe(expectedKind);
});

test('a cycle with several pages shows its progress', () => {
  const progress = { completedCount: 1000, totalCount: 2400 };

  expect(getStatus({ syncState: { progress } })).toMatchObject({
    title: 'Syncing…',
    detail: '1,000 of 2,400',
  });
});

test('unedited built-in records do not count as pending changes', async () => {
  const { store } = await openTestStore({ records: { events: [buildEvent()] } });

  expect(countPendingChanges(store)).toBe(1);
});
