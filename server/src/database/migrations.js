import path from 'node:path';

import { runner } from 'node-pg-migrate';

import { CONNECTION_TIMEOUT_MS } from './pool.js';

/** Instances that start together wait on an advisory lock, so each migration runs once. */
export async function applyMigrations(databaseUrl, logger) {
  try {
    await runner({
      databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
      dir: path.join(import.meta.dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      // node-pg-migrate reports each sequentially numbered file name as an error; real failures throw.
      log: (message) => logger.debug(message),
    });
  } catch (error) {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`, {
      cause: error,
    });
  }
}
