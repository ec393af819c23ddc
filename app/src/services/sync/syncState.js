// The sync state inside a store: the pull cursor, and each entry's `isQueued` and `rejection`.
import { BUILT_IN_UPDATED_AT } from '@daymoon/domain';

import { SYNCED_COLLECTIONS } from '../store/collections.js';

const CURSOR_ID = 'syncCursor';

export function getCursor(store) {
  return store.getRecord('metadata', CURSOR_ID)?.value ?? null;
}

export function createCursorUpdate(cursor) {
  const record = { id: CURSOR_ID, updatedAt: BUILT_IN_UPDATED_AT, value: cursor };
  return { collection: 'metadata', id: CURSOR_ID, entry: { record } };
}

function filterSyncedEntries(store, predicate) {
  return SYNCED_COLLECTIONS.flatMap((collection) =>
    store
      .listEntries(collection)
      .filter(predicate)
      .map((entry) => ({ collection, ...entry })),
  );
}

/** Lists `{ collection, record }` in upload order. */
export function listQueuedEntries(store) {
  return filterSyncedEntries(store, ({ isQueued }) => isQueued);
}

/** Lists `{ collection, record, rejection: { code, message } }`. */
export function listRejectedEntries(store) {
  return filterSyncedEntries(store, ({ rejection }) => rejection);
}

/** Clears the cursor and queues every record, so that the next cycle exchanges everything. */
export function resetSyncState(store) {
  return store.writeEntries(() => [
    createCursorUpdate(null),
    ...filterSyncedEntries(store, ({ isQueued }) => !isQueued).map(({ collection, record }) => ({
      collection,
      id: record.id,
      entry: { record, isQueued: true },
    })),
  ]);
}
