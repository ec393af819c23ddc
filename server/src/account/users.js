// Queries on the users table. Here and in the other query modules, `database` is a pool or a client,
// and `client` is a client inside a transaction.
import { createUnauthorizedError } from '../errors.js';

export const USER_COLUMNS = `
  users.id, email, display_name AS "displayName", users.created_at AS "createdAt",
  password_hash AS "passwordHash", password_hash IS NOT NULL AS "hasPassword",
  social_provider AS "socialProvider", social_subject AS "socialSubject",
  sync_version AS "syncVersion", event_count AS "eventCount"`;

export async function findUserByEmail(database, email) {
  const { rows } = await database.query(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
  return rows[0];
}

export async function findUserBySocialIdentity(database, { socialProvider, socialSubject }) {
  const { rows } = await database.query(
    `SELECT ${USER_COLUMNS} FROM users WHERE social_provider = $1 AND social_subject = $2`,
    [socialProvider, socialSubject],
  );
  return rows[0];
}

/** Returns the new user, or `undefined` if the address or the social identity has an account. */
export async function insertUser(database, fields) {
  const { email, displayName, passwordHash, recoveryCodeHash, socialProvider, socialSubject } = fields;
  const { rows } = await database.query(
    `INSERT INTO users (email, display_name, password_hash, recovery_code_hash, social_provider, social_subject)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING ${USER_COLUMNS}`,
    [email, displayName, passwordHash, recoveryCodeHash, socialProvider, socialSubject],
  );
  return rows[0];
}

export async function updateDisplayName(database, userId, displayName) {
  await database.query('UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);
}

/** Returns false if the password has changed since `user` was read. */
export async function replacePasswordHash(database, user, newPasswordHash) {
  const { rowCount } = await database.query(
    'UPDATE users SET password_hash = $3 WHERE id = $1 AND password_hash = $2',
    [user.id, user.passwordHash, newPasswordHash],
  );
  return rowCount === 1;
}

/** Replaces the password and the recovery code. Returns the user, or `undefined` for an incorrect code. */
export async function redeemRecoveryCode(database, fields) {
  const { rows } = await database.query(
    `UPDATE users SET recovery_code_hash = $3, password_hash = $4
     WHERE email = $1 AND recovery_code_hash = $2 RETURNING ${USER_COLUMNS}`,
    [fields.email, fields.recoveryCodeHash, fields.newRecoveryCodeHash, fields.newPasswordHash],
  );
  return rows[0];
}

export async function updateSyncCounters(client, userId, { syncVersion, eventCount }) {
  await client.query('UPDATE users SET sync_version = $2, event_count = $3 WHERE id = $1', [
    userId,
    syncVersion,
    eventCount,
  ]);
}

/**
 * Locks the rows of the requesting user and of `otherUserIds` until commit, and returns the former.
 * The lock makes a user's versions commit in ascending order. Locking in id order prevents deadlocks.
 */
export async function lockUsers(client, userId, otherUserIds) {
  const { rows } = await client.query(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
    [[userId, ...otherUserIds]],
  );
  const user = rows.find(({ id }) => id === userId);
  if (!user) throw createUnauthorizedError();
  return user;
}

/** Serializes invites to `email` with the creation and deletion of its account. Call it before `lockUsers`. */
export async function lockEmailAddress(client, email) {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
}
