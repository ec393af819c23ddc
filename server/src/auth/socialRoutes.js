import formBody from '@fastify/formbody';

import { createAccount } from '../account/accountLifecycle.js';
import { findUserBySocialIdentity } from '../account/users.js';
import { ApiError } from '../errors.js';
import { getSignInRouteOptions } from './authRoutes.js';
import { callbackParametersSchema, providerListSchema, socialLoginSchema } from './authSchemas.js';
import { selectDisplayName } from './displayName.js';
import { consumeNonce, createIdTokenVerifier } from './idTokens.js';
import { CALLBACK_PATH } from './providers.js';
import { createSession } from './sessions.js';

/** A plugin of its own, so that no other route accepts a form body. */
async function registerCallbackRoutes(server, { appRedirectUrl }) {
  function redirectToApp(reply, parameters) {
    const url = new URL(appRedirectUrl);
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
    return reply.redirect(url.href, 303);
  }

  // An opener policy would detach a sign-in window from the client that waits for its result.
  const options = { config: { isPublic: true }, helmet: { crossOriginOpenerPolicy: false } };
  await server.register(formBody);
  server.get(
    CALLBACK_PATH,
    { ...options, schema: { querystring: callbackParametersSchema } },
    (request, reply) => redirectToApp(reply, request.query),
  );
  server.post(CALLBACK_PATH, { ...options, schema: { body: callbackParametersSchema } }, (request, reply) =>
    redirectToApp(reply, request.body),
  );
}

export async function registerSocialRoutes(server, { config, pool, rateLimiters }) {
  const { providers, appRedirectUrl } = config;
  const verifiersByProviderId = new Map(
    providers.map((provider) => [provider.id, createIdTokenVerifier(provider)]),
  );

  server.register(registerCallbackRoutes, { appRedirectUrl });

  server.get('/auth/providers', { schema: providerListSchema, config: { isPublic: true } }, () => ({
    providers,
  }));

  server.post('/auth/social', getSignInRouteOptions(socialLoginSchema, rateLimiters), async (request) => {
    const { provider, idToken, nonce, displayName } = request.body;
    const verifyIdToken = verifiersByProviderId.get(provider);
    if (!verifyIdToken) throw new ApiError('unknown_provider', 'provider is not configured');
    const claims = await verifyIdToken(idToken, nonce);
    await consumeNonce(pool, claims);

    const identity = { socialProvider: provider, socialSubject: claims.sub };
    const user =
      (await findUserBySocialIdentity(pool, identity)) ??
      (await createAccount(pool, {
        ...identity,
        email: claims.email,
        displayName: selectDisplayName([displayName, claims.name], claims.email),
      }));
    return { token: await createSession(pool, user), user };
  });
}
