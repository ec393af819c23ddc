import { readSnapshot } from '../database/pool.js';
import { listMessagesInVersionRange } from '../shares/messages.js';
import { listShares } from '../shares/shareQueries.js';
import { listShareViews } from '../shares/shareViews.js';
import { COLLECTIONS } from './collections.js';
import { buildSyncPage, MAX_PAGE_RECORDS } from './paging.js';
import { listRecordsInVersionRange } from './recordQueries.js';

async function readShareViews(database, userId) {
  return listShareViews(await listShares(database, userId), userId);
}

/** Returns `{ lastVersion, remainingCount }` for the page that follows `afterVersion`. */
async function findPageEnd(client, user, afterVersion) {
  const { rows } = await client.query(
    `WITH page AS (
       SELECT version FROM sync_versions WHERE user_id = $1 AND version > $2 ORDER BY version LIMIT $3
     )
     SELECT last_version AS "lastVersion",
       (SELECT count(*) FROM sync_versions WHERE user_id = $1 AND version > last_version) AS "remainingCount"
     FROM (SELECT coalesce(max(version), $2) AS last_version FROM page) AS page_end`,
    [user.id, afterVersion, MAX_PAGE_RECORDS],
  );
  const [{ lastVersion, remainingCount }] = rows;
  if (remainingCount > 0) return { lastVersion, remainingCount };
  // The latest version may have belonged to a message that has since been deleted.
  return { lastVersion: Math.max(lastVersion, user.syncVersion), remainingCount };
}

/** Reads the records and messages in `{ afterVersion, lastVersion }`, and all current shares. */
export async function readVersionRange(client, userId, versionRange, collections = COLLECTIONS) {
  const records = {};
  for (const collection of collections) {
    records[collection] = await listRecordsInVersionRange(client, userId, collection, versionRange);
  }
  return {
    ...records,
    settings: records.settings[0] ?? null,
    messages: await listMessagesInVersionRange(client, userId, versionRange),
    shares: await readShareViews(client, userId),
  };
}

export async function readSyncPage(pool, user, afterVersion) {
  // Most polls find nothing new, and need neither a transaction nor the record tables.
  if (afterVersion === user.syncVersion) {
    const shares = await readShareViews(pool, user.id);
    return buildSyncPage({ lastVersion: afterVersion, remainingCount: 0 }, { shares });
  }
  return readSnapshot(pool, async (client) => {
    const pageEnd = await findPageEnd(client, user, afterVersion);
    const data = await readVersionRange(client, user.id, { afterVersion, lastVersion: pageEnd.lastVersion });
    return buildSyncPage(pageEnd, data);
  });
}
