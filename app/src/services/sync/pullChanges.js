import { mergeExceptionDates, SETTINGS_ID } from '@daymoon/domain';
import { dequal } from 'dequal';

import { SYNCED_COLLECTIONS } from '../store/collections.js';
import { createCursorUpdate, getCursor, resetSyncState } from './syncState.js';

/** The pulled copy replaces the local one, unless the local one is not on the server yet and later. */
function mergePulledRecord(localEntry, pulledRecord) {
  const isUploaded = !localEntry?.isQueued && !localEntry?.rejection;
  if (isUploaded) return { record: pulledRecord };
  if (localEntry.record.updatedAt > pulledRecord.updatedAt) {
    return { ...localEntry, record: mergeExceptionDates(localEntry.record, pulledRecord) };
  }
  const record = mergeExceptionDates(pulledRecord, localEntry.record);
  return record === pulledRecord ? { record } : { record, isQueued: true };
}

function listPageUpdates(store, page) {
  const recordsByCollection = {
    ...page,
    settings: page.settings ? [{ ...page.settings, id: SETTINGS_ID }] : [],
  };
  const recordUpdates = SYNCED_COLLECTIONS.flatMap((collection) =>
    recordsByCollection[collection].map((record) => ({
      collection,
      id: record.id,
      entry: mergePulledRecord(store.getEntry(collection, record.id), record),
    })),
  );
  return [...recordUpdates, createCursorUpdate(page.cursor)].filter(
    ({ collection, id, entry }) => !dequal(entry, store.getEntry(collection, id)),
  );
}

async function fetchNextPage(store, api) {
  const cursor = getCursor(store);
  if (cursor === null) return api.request('GET', '/sync');
  try {
    return await api.request('GET', `/sync?since=${encodeURIComponent(cursor)}`);
  } catch (error) {
    if (error.code !== 'invalid_cursor') throw error;
    await resetSyncState(store);
    return fetchNextPage(store, api);
  }
}

/**
 * Stores every page after the cursor, each in one transaction with its cursor. Calls `onProgress`
 * with `{ completedCount, totalCount }` between pages. Resolves to `{ shares, messages }`.
 */
export async function pullChanges({ store, api, onProgress }) {
  const messages = [];
  let completedCount = 0;
  for (;;) {
    const page = await fetchNextPage(store, api);
    await store.writeEntries(() => listPageUpdates(store, page));
    messages.push(...page.messages);
    if (!page.hasMore) return { shares: page.shares, messages };
    completedCount += page.events.length;
    onProgress?.({ completedCount, totalCount: completedCount + page.remainingCount });
  }
}
