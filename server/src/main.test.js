import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { Client } from 'pg';

import { queryDatabase, queryMaintenanceDatabase } from '../../dev/server/database.js';
import { createTestDatabase } from '../../test/support/database.js';
import { buildEvent } from '../../test/support/records.js';
import { assertErrorResponse, TEST_PASSWORD } from '../../test/support/server/createTestClient.js';
import { spawnServer, startServerProcess } from '../../test/support/server/serverProcess.js';

const { databaseUrl, drop } = await createTestDatabase();
const databaseName = new URL(databaseUrl).pathname.slice(1);
after(drop);

async function startServer(context, environment) {
  const server = await startServerProcess(databaseUrl, environment);
  context.after(server.stop);
  return server;
}

async function waitUntil(isDone) {
  while (!(await isDone())) await setTimeout(10);
}

/** Selects `expression` for each connection to the test database that satisfies `condition`. */
function queryConnections(expression, condition = 'true') {
  const statement = `SELECT ${expression} FROM pg_stat_activity WHERE datname = $1 AND ${condition}`;
  return queryMaintenanceDatabase(databaseUrl, statement, [databaseName]);
}

async function setDatabaseAvailable(isAvailable) {
  await queryMaintenanceDatabase(
    databaseUrl,
    `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAvailable}`,
  );
  if (!isAvailable) await queryConnections('pg_terminate_backend(pid, 5000)');
}

/** Starts an upload that waits inside its transaction until `releaseLock` is called. */
async function startBlockedUpload(owner) {
  const lockClient = new Client(databaseUrl);
  await lockClient.connect();
  await lockClient.query('BEGIN');
  await lockClient.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [owner.user.id]);
  const responsePromise = owner.sendRequest('PUT', '/events/batch', { events: [buildEvent()] });
  await waitUntil(async () => (await queryConnections('pid', "wait_event_type = 'Lock'")).length > 0);
  return { responsePromise, releaseLock: () => lockClient.end() };
}

test('exits with one line when DATABASE_URL is missing', async () => {
  const { waitForExitCode, getOutput } = spawnServer({});

  assert.equal(await waitForExitCode(), 1);
  assert.equal(getOutput(), 'Server startup failed: Invalid configuration. DATABASE_URL: is required\n');
});

test('exits with one line when the database does not exist', async () => {
  const missingDatabaseUrl = databaseUrl.replace(databaseName, `${databaseName}_missing`);

  const { waitForExitCode, getOutput } = spawnServer({ DATABASE_URL: missingDatabaseUrl });

  assert.equal(await waitForExitCode(), 1);
  assert.match(getOutput(), /^Server startup failed: Cannot migrate the database at DATABASE_URL: .*\n$/);
});

test('exits when the port is in use', async (context) => {
  const { url } = await startServer(context);

  const { waitForExitCode, getOutput } = spawnServer({ DATABASE_URL: databaseUrl, PORT: new URL(url).port });

  assert.equal(await waitForExitCode(), 1);
  assert.match(getOutput(), /EADDRINUSE/);
});

test('finishes a running request before it exits on SIGTERM', { timeout: 30_000 }, async (context) => {
  const server = await startServer(context);
  const { responsePromise, releaseLock } = await startBlockedUpload(await server.api.registerOwner());

  const exitCodePromise = server.stop();
  await waitUntil(() => server.getOutput().includes('shutting down'));
  await releaseLock();

  assert.equal((await responsePromise).status, 200);
  assert.equal(await exitCodePromise, 0);
});

test('recovers from a database outage without a restart', async (context) => {
  const { api } = await startServer(context);
  const owner = await api.registerOwner();

  await setDatabaseAvailable(false);
  const outageResponse = await api.sendRequest('GET', '/health');
  await setDatabaseAvailable(true);

  assertErrorResponse(outageResponse, 503, 'database_unavailable');
  assert.equal((await api.sendRequest('GET', '/health')).status, 200);
  assert.deepEqual(await owner.uploadBatch({ events: [buildEvent()] }), []);
});

test('does not respond 401 to a valid token during a database outage', async (context) => {
  const { api } = await startServer(context);
  const account = await api.registerAccount();
  context.after(() => setDatabaseAvailable(true));

  await setDatabaseAvailable(false);

  assertErrorResponse(await account.sendRequest('GET', '/sync'), 500, 'internal_error');
});

test('recovers from a connection that is lost inside a transaction', { timeout: 30_000 }, async (context) => {
  const { api } = await startServer(context);
  const owner = await api.registerOwner();
  const { responsePromise, releaseLock } = await startBlockedUpload(owner);

  await queryConnections('pg_terminate_backend(pid, 5000)', "wait_event_type = 'Lock'");
  await releaseLock();

  assertErrorResponse(await responsePromise, 500, 'internal_error');
  assert.deepEqual(await owner.uploadBatch({ events: [buildEvent()] }), []);
});

test('logs no token, body, e-mail address or client address', async (context) => {
  const { api, url, stop, getOutput } = await startServer(context, { TRUSTED_PROXIES: '127.0.0.1' });
  const owner = await api.registerOwner();
  await owner.uploadBatch({ events: [{ ...buildEvent({ title: 'secret-title' }), note: 'secret-note' }] });
  await owner.sendInvite('secret-recipient@example.com');
  await api.sendRequest('GET', '/secret-path', undefined, { 'x-forwarded-for': '203.0.113.7' });
  await fetch(`${url}/auth/callback?id_token=secret-id-token`, { redirect: 'manual' });
  // PostgreSQL quotes the whole row in the detail of a constraint violation.
  await queryDatabase(databaseUrl, "ALTER TABLE users ADD CHECK (display_name <> 'secret-name')");
  await owner.sendRequest('PATCH', '/account', { displayName: 'secret-name' });
  await stop();

  const secrets = [
    owner.token,
    owner.recoveryCode,
    owner.user.email,
    TEST_PASSWORD,
    'secret-',
    '203.0.113.7',
  ];
  assert.match(getOutput(), /violates check constraint/);
  assert.deepEqual(
    secrets.filter((secret) => getOutput().includes(secret)),
    [],
  );
});

test('returns dates unchanged when the process and the database are not in UTC', async (context) => {
  const { api } = await startServer(context, { TZ: 'Europe/Berlin', PGOPTIONS: '-c TimeZone=Asia/Kolkata' });
  const owner = await api.registerOwner();
  const events = [
    buildEvent({ allDay: true, recurrence: 'FREQ=DAILY', exceptionDates: ['2027-03-01'] }),
    buildEvent({ date: '1900-01-01' }),
  ];

  await owner.uploadBatch({ events });

  assert.deepEqual((await owner.fetchSyncPage()).events, events);
});
