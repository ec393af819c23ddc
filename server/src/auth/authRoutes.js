import { createAccount } from '../account/accountLifecycle.js';
import { findUserByEmail, redeemRecoveryCode } from '../account/users.js';
import { runTransaction } from '../database/pool.js';
import { ApiError } from '../errors.js';
import { createRecoveryCode, hashCode } from '../secrets.js';
import { loginSchema, recoverSchema, registerSchema } from './authSchemas.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { createSession, deleteOtherSessions, deleteSession } from './sessions.js';

/** Returns the options of a route that issues tokens: public, and limited by IP address. */
export function getSignInRouteOptions(schema, rateLimiters) {
  return {
    schema,
    config: { isPublic: true },
    onRequest: (request) => rateLimiters.authRequests.consumePoint(request.ip),
  };
}

export async function registerAuthRoutes(server, { pool, rateLimiters }) {
  server.post(
    '/auth/register',
    getSignInRouteOptions(registerSchema, rateLimiters),
    async (request, reply) => {
      const { email, password, displayName } = request.body;
      const recoveryCode = createRecoveryCode();
      const user = await createAccount(pool, {
        email,
        displayName,
        passwordHash: await hashPassword(password),
        recoveryCodeHash: hashCode(recoveryCode),
      });
      const token = await createSession(pool, user);
      return reply.code(201).send({ token, user, recoveryCode });
    },
  );

  server.post('/auth/login', getSignInRouteOptions(loginSchema, rateLimiters), async (request) => {
    const { email, password } = request.body;
    const user = await findUserByEmail(pool, email);
    const attempt = { email, password, passwordHash: user?.passwordHash };
    if (!(await verifyPassword(attempt, rateLimiters.passwordFailures))) {
      throw new ApiError('invalid_credentials', 'email or password is incorrect');
    }
    return { token: await createSession(pool, user), user };
  });

  server.post('/auth/recover', getSignInRouteOptions(recoverSchema, rateLimiters), async (request) => {
    const { email, recoveryCode, password } = request.body;
    const newRecoveryCode = createRecoveryCode();
    const newPasswordHash = await hashPassword(password);
    const session = await runTransaction(pool, async (client) => {
      const user = await redeemRecoveryCode(client, {
        email,
        recoveryCodeHash: hashCode(recoveryCode),
        newRecoveryCodeHash: hashCode(newRecoveryCode),
        newPasswordHash,
      });
      if (!user) throw new ApiError('invalid_recovery_code', 'email or recoveryCode is incorrect');
      const token = await createSession(client, user);
      await deleteOtherSessions(client, user.id, token);
      return { token, user };
    });
    await rateLimiters.passwordFailures.deleteKey(email);
    return { ...session, recoveryCode: newRecoveryCode };
  });

  server.post('/auth/logout', async (request, reply) => {
    await deleteSession(pool, request.token);
    return reply.code(204).send();
  });
}
