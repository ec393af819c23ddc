import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, beforeEach, test } from 'node:test';

import { BUILT_IN_RECORDS } from '@daymoon/domain';

import { buildShift } from '../../../test/support/records.js';
import { createTestEmail, TEST_PASSWORD } from '../../../test/support/server/createTestClient.js';
import { startTestServer } from '../../../test/support/server/startTestServer.js';
import { deleteExpiredRows } from '../database/cleanup.js';
import { hashText } from '../secrets.js';

const AFTER_RESTORE_SQL = readFileSync(new URL('../../afterRestore.sql', import.meta.url), 'utf8');

const { api, pool, close } = await startTestServer();
after(close);
beforeEach(() => pool.query('DELETE FROM users'));

/** Lists the tables in which any row contains any of `texts`. */
async function findTablesContaining(texts) {
  const { rows: tables } = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const tableNames = [];
  for (const { tablename } of tables) {
    const content = JSON.stringify((await pool.query(`SELECT * FROM ${tablename}`)).rows);
    if (texts.some((text) => content.includes(text))) tableNames.push(tablename);
  }
  return tableNames.sort();
}

function addSessionIdleDays(dayCount) {
  return pool.query('UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $1)', [
    dayCount,
  ]);
}

/** Creates an account with a row in every table that can hold user data. */
async function createAccountWithAllData() {
  const otherOwner = await api.registerOwner();
  const email = createTestEmail();
  const [acceptedShare, revokedShare] = await otherOwner.sendInvite(email, {
    calendarIds: ['work', 'habits', 'personal'],
  });
  await otherOwner.respondToShare(revokedShare, 'revoke');

  const account = await api.registerOwner({ email });
  const shift = buildShift();
  await account.uploadBatch({
    shiftTemplates: BUILT_IN_RECORDS.shiftTemplates,
    rotations: [
      {
        id: 'rotation',
        updatedAt: shift.updatedAt,
        name: 'Days',
        calendarId: 'work',
        shiftTemplateIds: ['day', null],
        firstDate: '2027-01-01',
      },
    ],
    events: [shift],
    settings: BUILT_IN_RECORDS.settings[0],
  });
  await account.respondToShare(acceptedShare, 'accept', acceptedShare.inviteCode);
  await account.sendInvite(otherOwner.user.email);
  await api.sendLogin(email, 'incorrect');
  return account;
}

test("no table holds a deleted user's id or address, plain or hashed", async () => {
  const account = await createAccountWithAllData();
  const identifiers = [account.user.id, account.user.email].flatMap((text) => [text, hashText(text)]);
  assert.deepEqual(await findTablesContaining(identifiers), [
    'calendars',
    'event_types',
    'events',
    'messages',
    'rate_limits',
    'rotations',
    'sessions',
    'settings',
    'shares',
    'shift_templates',
    'users',
  ]);

  await account.sendRequest('DELETE', '/account');

  assert.deepEqual(await findTablesContaining(identifiers), []);
});

test('no table holds a password, token, recovery code or IP address', async () => {
  const { token, recoveryCode } = await api.registerAccount();

  assert.deepEqual(await findTablesContaining([TEST_PASSWORD, token, recoveryCode, '127.0.0.1']), []);
});

test('no table holds an uploaded note', async () => {
  const owner = await api.registerOwner();

  await owner.uploadBatch({ events: [{ ...buildShift({ title: 'stored-title' }), note: 'private-text' }] });

  assert.deepEqual(await findTablesContaining(['stored-title']), ['events']);
  assert.deepEqual(await findTablesContaining(['private-text', '"note"']), []);
});

test('hashes a password with Argon2id at the OWASP minimum', async () => {
  await api.registerAccount();

  const { rows } = await pool.query('SELECT password_hash FROM users');

  assert.match(rows[0].password_hash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('accepts a password in another Unicode normalization form', async () => {
  const password = 'crème brûlée à midi';
  const { user } = await api.registerAccount({ password: password.normalize('NFD') });

  assert.equal((await api.sendLogin(user.email, password.normalize('NFC'))).status, 200);
});

test('a token expires after 90 days without use', async () => {
  const account = await api.registerAccount();

  await addSessionIdleDays(90);

  assert.equal((await account.sendRequest('GET', '/sync')).status, 401);
});

test('using a token restarts its 90 days', async () => {
  const account = await api.registerAccount();
  await addSessionIdleDays(89);
  await account.fetchSyncPage();

  await addSessionIdleDays(89);

  assert.equal((await account.sendRequest('GET', '/sync')).status, 200);
});

test('the cleanup deletes only expired sessions', async () => {
  const account = await api.registerAccount();
  await addSessionIdleDays(90);
  const { token } = await api.createSecondSession(account);

  await deleteExpiredRows(pool);

  assert.deepEqual((await pool.query('SELECT token_hash FROM sessions')).rows, [
    { token_hash: hashText(token) },
  ]);
});

test('afterRestore.sql ends every token', async () => {
  const account = await api.registerAccount();

  await pool.query(AFTER_RESTORE_SQL);

  assert.equal((await account.sendRequest('GET', '/sync')).status, 401);
});

test('afterRestore.sql revokes every share', async () => {
  const { recipient } = await api.createShare();

  await pool.query(AFTER_RESTORE_SQL);

  const newSession = await api.createSecondSession(recipient);
  assert.deepEqual((await newSession.fetchSyncPage()).shares, []);
});
