import { emailSchema } from '@daymoon/domain';

import {
  loginSchema,
  providerListSchema,
  recoverSchema,
  registerSchema,
  socialLoginSchema,
} from '../../server/src/auth/authSchemas.js';
import { selectDisplayName } from '../../server/src/auth/displayName.js';
import { ApiError } from '../../server/src/errors.js';
import { createRecoveryCode, hashCode } from '../../server/src/secrets.js';

export function createAuthRoutes(database) {
  function registerUser({ body }) {
    const recoveryCode = createRecoveryCode();
    return { ...database.createSession(database.createUser({ ...body, recoveryCode })), recoveryCode };
  }

  function signInWithPassword({ body }) {
    const user = database.findUserByEmail(body.email);
    if (user?.password !== body.password) {
      throw new ApiError('invalid_credentials', 'email or password is incorrect');
    }
    return database.createSession(user);
  }

  function recoverAccount({ body }) {
    const user = database.findUserByEmail(body.email);
    if (!user?.hasPassword || hashCode(user.recoveryCode) !== hashCode(body.recoveryCode)) {
      throw new ApiError('invalid_recovery_code', 'email or recoveryCode is incorrect');
    }
    user.password = body.password;
    user.recoveryCode = createRecoveryCode();
    database.deleteSessions(user);
    return { ...database.createSession(user), recoveryCode: user.recoveryCode };
  }

  function consumeIdToken({ provider, idToken, nonce }) {
    if (!database.providers.some(({ id }) => id === provider)) {
      throw new ApiError('unknown_provider', 'provider is not configured');
    }
    const claims = database.claimsByIdToken.get(idToken);
    if (claims?.provider !== provider || (claims.nonce && claims.nonce !== nonce)) {
      throw new ApiError(
        'invalid_id_token',
        'idToken must be an unused result of createIdToken for this nonce',
      );
    }
    database.claimsByIdToken.delete(idToken);
    return claims;
  }

  function signInWithProvider({ body }) {
    const { provider, subject, email, name } = consumeIdToken(body);
    const hasIdentity = ({ socialIdentity }) =>
      socialIdentity?.provider === provider && socialIdentity.subject === subject;
    const user =
      database.findUser(hasIdentity) ??
      database.createUser({
        email: emailSchema.parse(email),
        displayName: selectDisplayName([body.displayName, name], email),
        socialIdentity: { provider, subject },
      });
    return database.createSession(user);
  }

  function deleteSession({ token }) {
    database.sessionsByToken.delete(token);
  }

  function listProviders() {
    return { providers: database.providers };
  }

  return {
    'POST /auth/register': {
      isPublic: true,
      schema: registerSchema,
      status: 201,
      handleRequest: registerUser,
    },
    'POST /auth/login': { isPublic: true, schema: loginSchema, handleRequest: signInWithPassword },
    'POST /auth/recover': { isPublic: true, schema: recoverSchema, handleRequest: recoverAccount },
    'POST /auth/social': { isPublic: true, schema: socialLoginSchema, handleRequest: signInWithProvider },
    'GET /auth/providers': { isPublic: true, schema: providerListSchema, handleRequest: listProviders },
    'POST /auth/logout': { status: 204, handleRequest: deleteSession },
  };
}
