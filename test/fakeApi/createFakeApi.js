import { MAX_BODY_BYTES } from '@daymoon/domain';

import { listConfiguredProviders } from '../../server/src/auth/providers.js';
import {
  ApiError,
  createBodyTooLargeError,
  createUnauthorizedError,
  formatIssue,
} from '../../server/src/errors.js';
import { createToken } from '../../server/src/secrets.js';
import { createAccountRoutes } from './accountRoutes.js';
import { createAuthRoutes } from './authRoutes.js';
import { createFakeDatabase } from './createFakeDatabase.js';
import { createShareRoutes } from './shareRoutes.js';
import { createSyncRoutes } from './syncRoutes.js';

export const API_URL = 'https://api.test';

function matchRoute(routes, method, pathname) {
  for (const [pattern, route] of Object.entries(routes)) {
    const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(`${method} ${pathname}`);
    if (match) return { route, params: { ...match.groups } };
  }
  throw new ApiError('not_found', 'No route matches the method and path');
}

function parseRequestPart(schema, partName, input) {
  if (!schema[partName]) return undefined;
  const { data, error } = schema[partName].safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new ApiError('invalid_request', formatIssue({ path: [partName, ...path], message }));
}

function createResponse(status, body) {
  const text = JSON.stringify(body) ?? '';
  const headers = text ? { 'content-type': 'application/json; charset=utf-8' } : {};
  return {
    ok: status < 300,
    status,
    headers: { get: (name) => headers[name.toLowerCase()] ?? null },
    json: async () => JSON.parse(text),
  };
}

/**
 * An in-memory implementation of the API, without rate limits, token expiry or `/auth/callback`.
 * It applies the server's own schemas and rules; test/contract checks that the two agree.
 *
 * - `fetch(url, init)` accepts any origin.
 * - `requests` lists `{ method, url, body }` for each call, with `body` parsed from JSON.
 * - `revokeAllTokens()` makes every signed-in client receive 401.
 * - `setProviders(ids)` configures social sign-in with any of `'google'` and `'apple'`.
 * - `createIdToken({ provider, email, name?, subject?, nonce? })` returns a single-use ID token.
 *   With `nonce`, the request must carry that same value.
 */
export function createFakeApi() {
  const database = createFakeDatabase();
  const requests = [];
  const routes = {
    'GET /health': { isPublic: true, handleRequest: () => ({ status: 'ok' }) },
    ...createAuthRoutes(database),
    ...createAccountRoutes(database),
    ...createSyncRoutes(database),
    ...createShareRoutes(database),
  };

  function dispatchRequest({ method, url, body }, init) {
    const { pathname, searchParams } = new URL(url, 'https://api.example.com');
    const { route, params } = matchRoute(routes, method, pathname);
    const { isPublic, schema = {}, status = 200, handleRequest } = route;

    const token = new Headers(init.headers).get('authorization')?.replace(/^Bearer /, '');
    const user = database.sessionsByToken.get(token)?.user;
    if (!isPublic && !user) throw createUnauthorizedError();
    if (Buffer.byteLength(init.body ?? '') > MAX_BODY_BYTES) throw createBodyTooLargeError();

    const result = handleRequest({
      user,
      token,
      params,
      query: parseRequestPart(schema, 'querystring', Object.fromEntries(searchParams)),
      body: parseRequestPart(schema, 'body', body),
    });
    return createResponse(status, schema.response ? schema.response[status].parse(result) : result);
  }

  async function fetch(url, init = {}) {
    const body = init.body ? JSON.parse(init.body) : undefined;
    const request = { method: init.method ?? 'GET', url: String(url), body };
    requests.push(request);
    try {
      return dispatchRequest(request, init);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return createResponse(error.statusCode, error.toResponseBody());
    }
  }

  return {
    apiUrl: API_URL,
    fetch,
    requests,
    revokeAllTokens: () => database.sessionsByToken.clear(),
    setProviders(providerIds) {
      const clientIds = Object.fromEntries(providerIds.map((id) => [id, `${id}-client-id`]));
      database.providers = listConfiguredProviders(clientIds, 'https://api.example.com');
    },
    createIdToken(claims) {
      const idToken = createToken();
      database.claimsByIdToken.set(idToken, { subject: claims.email, ...claims });
      return idToken;
    },
  };
}
