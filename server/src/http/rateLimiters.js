import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../errors.js';
import { hashText } from '../secrets.js';

/** Keys are hashed, so the table holds no IP or e-mail address. */
function createRateLimiter(pool, { name, limit, windowSeconds, unit }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });

  /** Throws `rate_limited` when `key` has exceeded the limit. */
  async function consumePoint(key) {
    try {
      await limiter.consume(hashText(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const headers = { 'retry-after': Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)) };
      throw new ApiError('rate_limited', `The limit is ${limit} ${unit}`, { headers });
    }
  }

  return {
    consumePoint,
    refundPoint: (key) => limiter.reward(hashText(key)),
    deleteKey: (key) => limiter.delete(hashText(key)),
  };
}

/** The limiters take their own connection from `pool`, so call them outside transactions. */
export function createRateLimiters(pool, rateLimits) {
  return {
    authRequests: createRateLimiter(pool, {
      name: 'auth_requests',
      limit: rateLimits.authRequestsPerMinute,
      windowSeconds: 60,
      unit: 'sign-in and registration requests per IP address in 1 minute',
    }),
    passwordFailures: createRateLimiter(pool, {
      name: 'password_failures',
      limit: rateLimits.passwordFailuresPer15Minutes,
      windowSeconds: 15 * 60,
      unit: 'incorrect passwords per account in 15 minutes',
    }),
    invites: createRateLimiter(pool, {
      name: 'invites',
      limit: rateLimits.invitesPerDay,
      windowSeconds: 24 * 60 * 60,
      unit: 'invites per account in 1 day',
    }),
  };
}
