import { parseCursor } from './paging.js';
import { parseBatch } from './parseBatch.js';
import { readSyncPage } from './readSyncPage.js';
import { storeBatch } from './storeBatch.js';
import { batchSchema, syncSchema } from './syncSchemas.js';

export async function registerSyncRoutes(server, { pool }) {
  server.get('/sync', { schema: syncSchema }, async ({ user, query }) =>
    readSyncPage(pool, user, parseCursor(query.since, user.syncVersion)),
  );

  server.put('/events/batch', { schema: batchSchema }, async ({ user, body }) => ({
    rejectedRecords: await storeBatch(pool, user.id, parseBatch(body)),
  }));
}
