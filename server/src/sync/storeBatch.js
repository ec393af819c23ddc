import { lockUsers, updateSyncCounters } from '../account/users.js';
import { runTransaction } from '../database/pool.js';
import { saveMessages } from '../shares/messages.js';
import { listSampleEvents } from '../shares/sharedEventQueries.js';
import { listAcceptedRecipientIds, listShares, updateShares } from '../shares/shareQueries.js';
import { planShareEffects } from '../shares/shareEffects.js';
import { COLLECTIONS, mapCollections } from './collections.js';
import { mergeBatch } from './mergeBatch.js';
import { findRecordsById, upsertRecords } from './recordQueries.js';

/** Reads the stored copies of the uploads, and the calendars and types that either copy of an event uses. */
async function readStoredRecords(client, ownerId, uploads) {
  const records = mapCollections((collection) =>
    uploads.filter((upload) => upload.collection === collection).map(({ record }) => record),
  );
  const ids = mapCollections((collection) => records[collection].map(({ id }) => id));

  const storedRecords = { events: await findRecordsById(client, ownerId, 'events', ids.events) };
  for (const { calendarId, typeId } of [...records.events, ...storedRecords.events.values()]) {
    ids.calendars.push(calendarId);
    ids.eventTypes.push(typeId);
  }
  for (const collection of COLLECTIONS) {
    storedRecords[collection] ??= await findRecordsById(client, ownerId, collection, ids[collection]);
  }
  return storedRecords;
}

async function writeChanges(client, owner, { changedRecords, eventCount }) {
  let { syncVersion } = owner;
  for (const collection of COLLECTIONS) {
    await upsertRecords(client, owner.id, collection, changedRecords[collection], syncVersion);
    syncVersion += changedRecords[collection].length;
  }
  await updateSyncCounters(client, owner.id, { syncVersion, eventCount });
}

async function applyShareEffects(client, ownerId, lockedRecipientIds, changeSet) {
  const shares = (await listShares(client, ownerId)).filter((share) => share.ownerId === ownerId);
  if (shares.length === 0) return;
  const changedTypeIds = changeSet.changedRecords.eventTypes.map(({ id }) => id);
  const sampleEvents = await listSampleEvents(client, ownerId, changedTypeIds);
  const { revokedShares, updatedShares } = planShareEffects(
    shares,
    { ...changeSet, sampleEvents },
    Date.now(),
  );
  await updateShares(client, revokedShares);
  // A message needs its recipient's lock. One who accepted during this upload has no older copy to update.
  const shareIds = updatedShares
    .filter(({ recipientId }) => lockedRecipientIds.includes(recipientId))
    .map(({ id }) => id);
  await saveMessages(client, 'share_update', shareIds);
}

/**
 * Stores the result of `parseBatch` in one transaction and returns the rejected records. The number
 * of statements does not depend on the number of records.
 */
export function storeBatch(pool, ownerId, batch) {
  return runTransaction(pool, async (client) => {
    const recipientIds = await listAcceptedRecipientIds(client, ownerId);
    const owner = await lockUsers(client, ownerId, recipientIds);
    const storedRecords = await readStoredRecords(client, ownerId, batch.uploads);
    const mergeResult = mergeBatch(batch, storedRecords, owner.eventCount);
    await writeChanges(client, owner, mergeResult);
    await applyShareEffects(client, ownerId, recipientIds, { storedRecords, ...mergeResult });
    return mergeResult.rejectedRecords;
  });
}
