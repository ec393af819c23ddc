import { planShareEffects } from '../../server/src/shares/shareEffects.js';
import { listShareViews } from '../../server/src/shares/shareViews.js';
import { mapCollections } from '../../server/src/sync/collections.js';
import { mergeBatch } from '../../server/src/sync/mergeBatch.js';
import { buildSyncPage, MAX_PAGE_RECORDS, parseCursor } from '../../server/src/sync/paging.js';
import { parseBatch } from '../../server/src/sync/parseBatch.js';
import { batchSchema, syncSchema } from '../../server/src/sync/syncSchemas.js';

/** Converts results of `listVersionedEntries` to the collection fields of a response. */
export function groupEntries(entries) {
  const listRecords = (collection) =>
    entries.filter((entry) => entry.collection === collection).map(({ record }) => record);
  return {
    ...mapCollections(listRecords),
    settings: listRecords('settings')[0] ?? null,
    messages: listRecords('messages'),
  };
}

export function createSyncRoutes(database) {
  function readSyncPage({ user, query }) {
    const afterVersion = parseCursor(query.since, user.syncVersion);
    const entries = database.listVersionedEntries(user).filter(({ version }) => version > afterVersion);
    const pageEntries = entries.slice(0, MAX_PAGE_RECORDS);
    const remainingCount = entries.length - pageEntries.length;
    return buildSyncPage(
      { lastVersion: remainingCount > 0 ? pageEntries.at(-1).version : user.syncVersion, remainingCount },
      { ...groupEntries(pageEntries), shares: listShareViews(database.listShares(user), user.id) },
    );
  }

  function storeBatch({ user, body }) {
    const storedRecords = user.records;
    const mergeResult = mergeBatch(parseBatch(body), storedRecords, user.eventCount);
    user.records = mergeResult.mergedRecords;
    user.eventCount = mergeResult.eventCount;
    for (const record of Object.values(mergeResult.changedRecords).flat())
      database.assignVersion(user, record);

    const { revokedShares, updatedShares } = planShareEffects(
      database.listShares(user).filter(({ ownerId }) => ownerId === user.id),
      { ...mergeResult, storedRecords, sampleEvents: [...user.records.events.values()] },
      Date.now(),
    );
    database.saveShares(revokedShares);
    for (const share of updatedShares) database.saveMessage('share_update', share);
    return { rejectedRecords: mergeResult.rejectedRecords };
  }

  return {
    'GET /sync': { schema: syncSchema, handleRequest: readSyncPage },
    'PUT /events/batch': { schema: batchSchema, handleRequest: storeBatch },
  };
}
