import { hashPassword, verifyPassword } from '../auth/passwords.js';
import { deleteOtherSessions } from '../auth/sessions.js';
import { runTransaction } from '../database/pool.js';
import { ApiError } from '../errors.js';
import { deleteAccount } from './accountLifecycle.js';
import { changePasswordSchema, exportSchema, updateAccountSchema } from './accountSchemas.js';
import { exportAccount } from './exportAccount.js';
import { replacePasswordHash, updateDisplayName } from './users.js';

function createWrongPasswordError() {
  return new ApiError('wrong_password', 'currentPassword is incorrect');
}

export async function registerAccountRoutes(server, { pool, rateLimiters }) {
  server.patch('/account', { schema: updateAccountSchema }, async ({ user, body }) => {
    await updateDisplayName(pool, user.id, body.displayName);
    return { user: { ...user, displayName: body.displayName } };
  });

  server.put('/account/password', { schema: changePasswordSchema }, async ({ user, token, body }, reply) => {
    const attempt = { email: user.email, password: body.currentPassword, passwordHash: user.passwordHash };
    if (!(await verifyPassword(attempt, rateLimiters.passwordFailures))) throw createWrongPasswordError();
    const newPasswordHash = await hashPassword(body.newPassword);
    await runTransaction(pool, async (client) => {
      if (!(await replacePasswordHash(client, user, newPasswordHash))) throw createWrongPasswordError();
      await deleteOtherSessions(client, user.id, token);
    });
    return reply.code(204).send();
  });

  server.delete('/account', async ({ user }, reply) => {
    await deleteAccount(pool, user);
    await rateLimiters.passwordFailures.deleteKey(user.email);
    await rateLimiters.invites.deleteKey(user.id);
    return reply.code(204).send();
  });

  server.get('/export', { schema: exportSchema }, async ({ user }, reply) => {
    const jsonStream = await exportAccount(pool, user);
    return reply.type('application/json; charset=utf-8').send(jsonStream);
  });
}
