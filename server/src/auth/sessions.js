import { USER_COLUMNS } from '../account/users.js';
import { ApiError } from '../errors.js';
import { createToken, hashText } from '../secrets.js';

export const SESSION_IDLE_TIMEOUT = '90 days';

/** Returns a new bearer token. Fails if the password has changed since `user` was read. */
export async function createSession(database, user) {
  const token = createToken();
  const { rowCount } = await database.query(
    `INSERT INTO sessions (token_hash, user_id)
     SELECT $1, id FROM users WHERE id = $2 AND password_hash IS NOT DISTINCT FROM $3 FOR SHARE`,
    [hashText(token), user.id, user.passwordHash],
  );
  if (rowCount === 0) throw new ApiError('invalid_credentials', 'The credentials changed during sign-in');
  return token;
}

/** Returns the user of an unexpired `token`, or `undefined`. Records the use at most once an hour. */
export async function resumeSession(database, token) {
  const tokenHash = hashText(token);
  const { rows } = await database.query({
    name: 'resume-session',
    text: `SELECT ${USER_COLUMNS}, last_used_at < now() - interval '1 hour' AS "isRenewalDue"
           FROM sessions JOIN users ON users.id = user_id
           WHERE token_hash = $1 AND last_used_at >= now() - $2::interval`,
    values: [tokenHash, SESSION_IDLE_TIMEOUT],
  });
  if (rows[0]?.isRenewalDue) {
    await database.query('UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [tokenHash]);
  }
  return rows[0];
}

export async function listSessions(database, userId) {
  const { rows } = await database.query(
    `SELECT created_at AS "createdAt", last_used_at AS "lastUsedAt"
     FROM sessions WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  );
  return rows;
}

export async function deleteSession(database, token) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [hashText(token)]);
}

export async function deleteOtherSessions(database, userId, currentToken) {
  await database.query('DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2', [
    userId,
    hashText(currentToken),
  ]);
}
