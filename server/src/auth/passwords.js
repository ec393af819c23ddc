import { hash, verify } from '@node-rs/argon2';

// The OWASP minimum for Argon2id, the library's default algorithm. Each hash embeds its parameters.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode accented letters.
const NORMALIZATION_FORM = 'NFC';

export function hashPassword(password) {
  return hash(password.normalize(NORMALIZATION_FORM), ARGON2_OPTIONS);
}

/** Without `passwordHash` it does the same work, so its duration does not reveal whether an account exists. */
async function matchesHash(password, passwordHash) {
  if (passwordHash) return verify(passwordHash, password.normalize(NORMALIZATION_FORM));
  await hashPassword(password);
  return false;
}

/** Returns whether `password` is correct. The attempt is counted first, so parallel attempts obey the limit. */
export async function verifyPassword({ email, password, passwordHash }, failureLimiter) {
  await failureLimiter.consumePoint(email);
  const isCorrect = await matchesHash(password, passwordHash);
  if (isCorrect) await failureLimiter.deleteKey(email);
  return isCorrect;
}
