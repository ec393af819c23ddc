import { SYNCED_COLLECTION_SCHEMAS } from '@daymoon/domain';

import { ApiError } from '../errors.js';

export const MAX_PAGE_RECORDS = 1000;

/** Returns the last version that the client has received. `syncVersion` is the user's latest one. */
export function parseCursor(cursor, syncVersion) {
  if (!cursor) return 0;
  if (/^\d+$/.test(cursor) && Number(cursor) <= syncVersion) return Number(cursor);
  throw new ApiError('invalid_cursor', 'since must be a cursor issued for this account; omit it to restart');
}

/** Builds a sync response. A collection that `data` omits is empty. */
export function buildSyncPage({ lastVersion, remainingCount }, data) {
  return {
    cursor: String(lastVersion),
    hasMore: remainingCount > 0,
    remainingCount,
    ...Object.fromEntries(Object.keys(SYNCED_COLLECTION_SCHEMAS).map((collection) => [collection, []])),
    settings: null,
    messages: [],
    ...data,
  };
}
