// Adds the records entered without an account to an account. `api` is that account's client.
import { BUILT_IN_RECORDS, BUILT_IN_UPDATED_AT } from '@daymoon/domain';

import { countUserRecords, mapCollections, mergeRecords, readRecords } from '../backup/mergeRecords.js';
import { isActiveShare, listOutgoingShares } from '../sharing/shareSelectors.js';
import { pullChanges } from '../sync/pullChanges.js';

/**
 * Resolves to `{ recordCounts, shares }`, where `shares` are the account's active shares of the
 * signed-out calendars. Resolves to `null` when nothing was entered.
 */
export async function summarizeSignedOutData({ signedOutStore, api, userId }) {
  const recordCounts = countUserRecords(readRecords(signedOutStore));
  if (Object.values(recordCounts).every((count) => count === 0)) return null;

  const { shares } = await api.request('GET', '/sync');
  const isAffected = (share) =>
    isActiveShare(share) && signedOutStore.getEntry('calendars', share.calendarId);
  return { recordCounts, shares: listOutgoingShares(shares, userId).filter(isAffected) };
}

function isEditedBuiltIn(store, collection, id) {
  const isBuiltIn = BUILT_IN_RECORDS[collection]?.some((record) => record.id === id);
  return isBuiltIn && store.getEntry(collection, id).record.updatedAt !== BUILT_IN_UPDATED_AT;
}

/** Pulls first, because the account's copy of a built-in record wins unless it was never edited. */
export async function copySignedOutData({ signedOutStore, accountStore, api, userId, onProgress }) {
  const { shares } = await pullChanges({ store: accountStore, api, onProgress });
  const activeShares = listOutgoingShares(shares, userId).filter(isActiveShare);

  function shouldCopyRecord(collection, { id, deleted }) {
    const wouldEndShare =
      collection === 'calendars' && deleted && activeShares.some(({ calendarId }) => calendarId === id);
    return !wouldEndShare && !isEditedBuiltIn(accountStore, collection, id);
  }

  const records = readRecords(signedOutStore);
  await mergeRecords(
    accountStore,
    mapCollections((collection) =>
      records[collection].filter((record) => shouldCopyRecord(collection, record)),
    ),
  );
}
