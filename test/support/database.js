import { randomBytes } from 'node:crypto';

import { getDatabaseUrl, queryMaintenanceDatabase, replaceDatabaseName } from '../../dev/server/database.js';

/** Creates an empty, uniquely named database on the server of DATABASE_URL. */
export async function createTestDatabase() {
  const serverUrl = getDatabaseUrl();
  const databaseName = `daymoon_test_${randomBytes(8).toString('hex')}`;
  await queryMaintenanceDatabase(serverUrl, `CREATE DATABASE ${databaseName}`);
  return {
    databaseUrl: replaceDatabaseName(serverUrl, databaseName),
    async drop() {
      await queryMaintenanceDatabase(serverUrl, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
    },
  };
}
