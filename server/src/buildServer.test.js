import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createTestDatabase } from '../../test/support/database.js';
import { buildServer } from './buildServer.js';
import { parseConfig } from './config.js';

const { databaseUrl, drop } = await createTestDatabase();
const server = await buildServer(parseConfig({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent' }));
server.get('/new-route', async () => ({}));
server.get('/failing-route', { config: { isPublic: true } }, async () => {
  throw new Error('internal detail');
});

after(async () => {
  await server.close();
  await drop();
});

function buildLoginRequest(contentType, payload) {
  return { method: 'POST', url: '/auth/login', headers: { 'content-type': contentType }, payload };
}

for (const [description, request, expectedStatus, expectedCode] of [
  ['a new route without a token', { url: '/new-route' }, 401, 'unauthorized'],
  ['an unknown token', { url: '/sync', headers: { authorization: 'Bearer unknown' } }, 401, 'unauthorized'],
  ['an unknown route', { url: '/unknown' }, 404, 'not_found'],
  ['a malformed URL', { url: '/shared/%E0%A4%A/events' }, 400, 'invalid_request'],
  ['malformed JSON', buildLoginRequest('application/json', '{"email":'), 400, 'invalid_request'],
  ['a missing body', buildLoginRequest('application/json', ''), 400, 'invalid_request'],
  [
    'a form body',
    buildLoginRequest('application/x-www-form-urlencoded', 'email=a'),
    415,
    'unsupported_media_type',
  ],
]) {
  test(`responds ${expectedStatus} ${expectedCode} to ${description}`, async () => {
    const response = await server.inject(request);

    assert.deepEqual([response.statusCode, response.json().error.code], [expectedStatus, expectedCode]);
  });
}

test('hides the message of an unexpected error', async () => {
  const response = await server.inject('/failing-route');

  assert.deepEqual(response.json(), {
    error: { code: 'internal_error', message: 'The server failed to process the request' },
  });
});

test('forbids HTTP caching', async () => {
  assert.equal((await server.inject('/health')).headers['cache-control'], 'no-store');
});

test('sets security headers', async () => {
  assert.equal((await server.inject('/health')).headers['x-content-type-options'], 'nosniff');
});
