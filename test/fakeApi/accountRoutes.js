import {
  changePasswordSchema,
  exportSchema,
  updateAccountSchema,
} from '../../server/src/account/accountSchemas.js';
import { ApiError } from '../../server/src/errors.js';
import { listShareViews } from '../../server/src/shares/shareViews.js';
import { groupEntries } from './syncRoutes.js';

export function createAccountRoutes(database) {
  function updateAccount({ user, body }) {
    user.displayName = body.displayName;
    return { user };
  }

  function changePassword({ user, token, body }) {
    if (user.password !== body.currentPassword) {
      throw new ApiError('wrong_password', 'currentPassword is incorrect');
    }
    user.password = body.newPassword;
    database.deleteSessions(user, { exceptToken: token });
  }

  function exportAccount({ user }) {
    return {
      exportedAt: new Date().toISOString(),
      user,
      socialIdentity: user.socialIdentity,
      sessions: [...database.sessionsByToken.values()].filter((session) => session.user === user),
      shares: listShareViews(database.listShares(user), user.id),
      ...groupEntries(database.listVersionedEntries(user)),
    };
  }

  return {
    'PATCH /account': { schema: updateAccountSchema, handleRequest: updateAccount },
    'PUT /account/password': { schema: changePasswordSchema, status: 204, handleRequest: changePassword },
    'DELETE /account': { status: 204, handleRequest: ({ user }) => database.deleteUser(user) },
    'GET /export': { schema: exportSchema, handleRequest: exportAccount },
  };
}
