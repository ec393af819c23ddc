import { buildServer } from '../../../server/src/buildServer.js';
import { parseConfig } from '../../../server/src/config.js';
import { createPool } from '../../../server/src/database/pool.js';
import { createTestDatabase } from '../database.js';
import { createTestClient } from './createTestClient.js';

/**
 * Starts the server in this process, on a new database. Returns its `url`, a test client `api`, a
 * `pool` for inspecting the database, and `close`. The limit per IP address is raised unless
 * `environment` sets it.
 */
export async function startTestServer({ environment, providers = [] } = {}) {
  const { databaseUrl, drop } = await createTestDatabase();
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'error',
    AUTH_REQUESTS_PER_MINUTE: '100000',
    ...environment,
  });
  const server = await buildServer({ ...config, providers });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const pool = createPool(config, server.log);

  async function close() {
    await server.close();
    await pool.end();
    await drop();
  }

  return { url, api: createTestClient(url), pool, close };
}
