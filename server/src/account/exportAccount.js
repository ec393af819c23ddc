import { Readable } from 'node:stream';

import { listSessions } from '../auth/sessions.js';
import { readSnapshot } from '../database/pool.js';
import { COLLECTIONS } from '../sync/collections.js';
import { readVersionRange } from '../sync/readSyncPage.js';
import { readEventPages } from '../sync/recordQueries.js';
import { exportSchema } from './accountSchemas.js';

const ALL_VERSIONS = { afterVersion: 0, lastVersion: Number.MAX_SAFE_INTEGER };
const SUMMARY_COLLECTIONS = COLLECTIONS.filter((collection) => collection !== 'events');

const summarySchema = exportSchema.response[200].omit({ events: true });
const eventListSchema = exportSchema.response[200].shape.events;

/** Reads everything except the events. */
function readSummary(pool, user) {
  return readSnapshot(pool, async (client) => ({
    exportedAt: new Date().toISOString(),
    user,
    socialIdentity: user.socialProvider && { provider: user.socialProvider, subject: user.socialSubject },
    sessions: await listSessions(client, user.id),
    ...(await readVersionRange(client, user.id, ALL_VERSIONS, SUMMARY_COLLECTIONS)),
  }));
}

async function* generateJsonChunks(summary, eventPages) {
  const exportedIds = new Set();
  yield '{"events":[';
  for await (const events of eventPages) {
    let chunk = '';
    for (const event of eventListSchema.parse(events).filter(({ id }) => !exportedIds.has(id))) {
      chunk += (exportedIds.size > 0 ? ',' : '') + JSON.stringify(event);
      exportedIds.add(event.id);
    }
    yield chunk;
  }
  // The summary's members and closing brace complete the object.
  yield `],${JSON.stringify(summarySchema.parse(summary)).slice(1)}`;
}

/**
 * Returns the user's data as a stream of JSON. An account at the event limit exports about 100 MB, so
 * events are read a page at a time, and no connection is held while the client receives them.
 */
export async function exportAccount(pool, user) {
  const chunks = generateJsonChunks(await readSummary(pool, user), readEventPages(pool, user.id));
  return Readable.from(chunks, { highWaterMark: 1 });
}
