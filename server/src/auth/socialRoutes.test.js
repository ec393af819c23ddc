import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { generateKeyPair } from 'jose';

import { startHttpServer } from '../../../dev/server/httpServer.js';
import { assertErrorResponse, createTestEmail } from '../../../test/support/server/createTestClient.js';
import { startTestServer } from '../../../test/support/server/startTestServer.js';
import { startTokenIssuer } from '../../../test/support/server/startTokenIssuer.js';
import { hashText } from '../secrets.js';

const tokenIssuer = await startTokenIssuer();
const failingKeyServer = await startHttpServer({ host: '127.0.0.1', port: 0 });
failingKeyServer.setRequestHandler((_request, response) => response.writeHead(502).end());

const { api, url, close } = await startTestServer({
  environment: { LOG_LEVEL: 'silent' },
  providers: [
    tokenIssuer.providerConfig,
    { ...tokenIssuer.providerConfig, id: 'failing', jwksUri: failingKeyServer.url },
  ],
});
after(() => Promise.all([close(), tokenIssuer.close(), failingKeyServer.close()]));

const otherKeyPair = await generateKeyPair('RS256');

async function sendSocialLogin(claims, fields) {
  const nonce = randomUUID();
  const idToken = await tokenIssuer.createIdToken({ email: createTestEmail(), nonce, ...claims });
  return api.sendRequest('POST', '/auth/social', { provider: 'google', idToken, nonce, ...fields });
}

for (const [description, claims, expectedCode] of [
  ['the signature of another key', { signingKey: otherKeyPair.privateKey }, 'invalid_id_token'],
  ['a symmetric signature', { algorithm: 'HS256', signingKey: randomBytes(32) }, 'invalid_id_token'],
  ['another issuer', { iss: 'https://issuer.example.com' }, 'invalid_id_token'],
  ['another audience', { aud: 'other-client-id' }, 'invalid_id_token'],
  ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 1 }, 'invalid_id_token'],
  ['no expiry', { exp: undefined }, 'invalid_id_token'],
  ['no subject', { sub: undefined }, 'invalid_id_token'],
  ['no nonce', { nonce: undefined }, 'invalid_id_token'],
  ['no address', { email: undefined, subject: 'subject' }, 'email_not_verified'],
  ['email_verified false', { email_verified: false }, 'email_not_verified'],
  ['email_verified "false"', { email_verified: 'false' }, 'email_not_verified'],
  ['no email_verified claim', { email_verified: undefined }, 'email_not_verified'],
]) {
  test(`rejects an ID token with ${description}`, async () => {
    assertErrorResponse(await sendSocialLogin(claims), 401, expectedCode);
  });
}

for (const [description, claims] of [
  ['email_verified "true"', { email_verified: 'true' }],
  ["Google's issuer without a scheme", { iss: 'accounts.google.com' }],
]) {
  test(`accepts an ID token with ${description}`, async () => {
    assert.equal((await sendSocialLogin(claims)).status, 200);
  });
}

test('rejects a malformed ID token', async () => {
  assertErrorResponse(await sendSocialLogin({}, { idToken: 'malformed' }), 401, 'invalid_id_token');
});

test("rejects the token's nonce claim in place of the secret", async () => {
  const nonce = randomUUID();

  assertErrorResponse(await sendSocialLogin({ nonce }, { nonce: hashText(nonce) }), 401, 'invalid_id_token');
});

test("responds 503 when the provider's keys are unavailable", async () => {
  assertErrorResponse(await sendSocialLogin({}, { provider: 'failing' }), 503, 'provider_unavailable');
});

test('the callback forwards only known form fields, and only to the app', async () => {
  const body = new URLSearchParams({ id_token: 'a.b.c', state: 'x&y', redirect_uri: 'https://example.com' });

  const response = await fetch(`${url}/auth/callback`, { method: 'POST', body, redirect: 'manual' });

  assert.equal(response.status, 303);
  assert.equal(response.headers.get('location'), 'daymoon://auth?id_token=a.b.c&state=x%26y');
});

test('the callback forwards an error in the query', async () => {
  const response = await fetch(`${url}/auth/callback?state=x&error=access_denied`, { redirect: 'manual' });

  assert.equal(response.headers.get('location'), 'daymoon://auth?state=x&error=access_denied');
});

test('the callback sets no opener policy', async () => {
  const response = await fetch(`${url}/auth/callback`, { redirect: 'manual' });

  assert.equal(response.headers.get('cross-origin-opener-policy'), null);
});
