import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/daymoon_dev';
const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

export function getDatabaseUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  if (!URL.canParse(databaseUrl)) throw new Error('DATABASE_URL must be a postgres:// URL');
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase(databaseUrl, statement, values) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const reason = error.message || error.code;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Start it or set DATABASE_URL.`,
      { cause: error },
    );
  }
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs one statement in the `postgres` database on the server of `databaseUrl`. */
export function queryMaintenanceDatabase(databaseUrl, statement, values) {
  return queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), statement, values);
}

/** Creates the database of `databaseUrl` if it is missing. */
export async function ensureDatabase(databaseUrl) {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.cause?.code !== UNKNOWN_DATABASE_CODE) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}
