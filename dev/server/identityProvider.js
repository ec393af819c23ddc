import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';

import { Provider } from 'oidc-provider';

const CLIENT_ID = 'daymoon-dev';
const TTL_SECONDS = 600;
const SCOPES = ['openid', 'email', 'profile'];
const LOGIN_PAGE = readFileSync(new URL('login.html', import.meta.url), 'utf8');

function createProviderConfiguration(redirectUri) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    clients: [
      {
        client_id: CLIENT_ID,
        grant_types: ['implicit'],
        response_types: ['id_token'],
        redirect_uris: [redirectUri],
        token_endpoint_auth_method: 'none',
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    // The path keeps the session cookie from authorization requests, so each one asks for an address.
    cookies: { keys: [randomUUID()], long: { path: '/session', sameSite: 'lax' } },
    // The built-in login page loads a font from the internet.
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true, name: email.split('@')[0] }),
    }),
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: { Grant: TTL_SECONDS, IdToken: TTL_SECONDS, Interaction: TTL_SECONDS, Session: TTL_SECONDS },
  };
}

/** Follows the oidc-provider recipe "Allowing HTTP and/or localhost for implicit response type web clients". */
function allowHttpRedirectUris(provider) {
  const { prototype } = provider.Client.Schema;
  const { invalidate } = prototype;
  prototype.invalidate = function invalidateUnlessHttp(message, code) {
    if (code === 'implicit-force-https' || code === 'implicit-forbid-localhost') return;
    invalidate.call(this, message, code);
  };
}

function createLoginMiddleware(provider) {
  return async (context, next) => {
    if (!context.path.startsWith('/interaction/')) {
      await next();
    } else if (context.method === 'POST') {
      const accountId = new URLSearchParams(await text(context.req)).get('email')?.toLowerCase();
      context.assert(accountId, 400, 'email is required');
      const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
      grant.addOIDCScope(SCOPES.join(' '));
      const result = { login: { accountId }, consent: { grantId: await grant.save() } };
      context.status = 303;
      context.redirect(await provider.interactionResult(context.req, context.res, result));
    } else {
      context.body = LOGIN_PAGE;
    }
  };
}

/**
 * Creates an OpenID provider that signs in any address. Returns its `handleRequest` function and the
 * `providerConfig` for the API's `config.providers`.
 */
export function createTestIdentityProvider({ issuer, redirectUri }) {
  const provider = new Provider(issuer, createProviderConfiguration(redirectUri));
  allowHttpRedirectUris(provider);
  provider.use(createLoginMiddleware(provider));
  return {
    handleRequest: provider.callback(),
    providerConfig: {
      id: 'test',
      name: 'Test provider',
      clientId: CLIENT_ID,
      issuers: [issuer],
      jwksUri: `${issuer}/jwks`,
      authorizationEndpoint: `${issuer}/auth`,
      redirectUri,
      responseType: 'id_token',
      responseMode: 'form_post',
      scopes: SCOPES,
    },
  };
}
