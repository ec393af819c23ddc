import { Pool, TypeOverrides, types } from 'pg';

export const CONNECTION_TIMEOUT_MS = 10_000;

const QUERY_TIMEOUT_MS = 30_000;
const TEXT_ARRAY_OID = 1009;
const DATE_ARRAY_OID = 1182;

/** Reads columns in the records' formats. By default pg reads a DATE as local midnight. */
function createTypeParsers() {
  const { DATE, INT8, TIMESTAMPTZ } = types.builtins;
  const parseTimestamp = types.getTypeParser(TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  parsers.setTypeParser(DATE, (text) => text);
  parsers.setTypeParser(DATE_ARRAY_OID, types.getTypeParser(TEXT_ARRAY_OID));
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

export function createPool({ databaseUrl, databasePoolSize }, logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    max: databasePoolSize,
    query_timeout: QUERY_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // An 'error' event without a listener ends the process. The pool emits it for an idle client; a
  // checked-out client emits its own. In both cases the pool replaces the client.
  const logConnectionError = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return pool;
}

/** Calls `callback(client)` in a transaction and returns its result. A rejection rolls back. */
export async function runTransaction(pool, callback, beginStatement = 'BEGIN') {
  const client = await pool.connect();
  try {
    await client.query(beginStatement);
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing a client with an error destroys its connection, which also rolls back.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError) => client.release(rollbackError),
    );
    throw error;
  }
}

/** Calls `callback(client)` in a read-only transaction whose queries all see the same data. */
export function readSnapshot(pool, callback) {
  return runTransaction(pool, callback, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
}
