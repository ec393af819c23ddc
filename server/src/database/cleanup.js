import { SESSION_IDLE_TIMEOUT } from '../auth/sessions.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

export async function deleteExpiredRows(pool) {
  await pool.query('DELETE FROM sessions WHERE last_used_at < now() - $1::interval', [SESSION_IDLE_TIMEOUT]);
  // The margin keeps a nonce while an instance with a slow clock could still accept its ID token.
  await pool.query("DELETE FROM used_nonces WHERE expires_at < now() - interval '1 hour'");
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}

/** Deletes expired rows every hour. Returns a function that cancels the schedule. */
export function scheduleCleanup(pool, logger) {
  const timer = setInterval(() => {
    deleteExpiredRows(pool).catch((error) => logger.error({ err: error }, 'cleanup failed'));
  }, CLEANUP_INTERVAL_MS).unref();
  return () => clearInterval(timer);
}
