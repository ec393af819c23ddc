import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertErrorResponse, createTestEmail } from '../support/server/createTestClient.js';

export function defineSocialTests(api, createIdToken) {
  async function buildLoginBody(claims) {
    const nonce = randomUUID();
    return {
      provider: 'google',
      nonce,
      idToken: await createIdToken({ email: createTestEmail(), nonce, ...claims }),
    };
  }

  async function sendSocialLogin(claims, fields) {
    return api.sendRequest('POST', '/auth/social', { ...(await buildLoginBody(claims)), ...fields });
  }

  test('lists only the configured providers', async () => {
    const { body } = await api.sendRequest('GET', '/auth/providers');

    assert.deepEqual(body.providers, [
      {
        id: 'google',
        name: 'Google',
        clientId: 'google-client-id',
        authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
        redirectUri: 'https://api.example.com/auth/callback',
        responseType: 'id_token',
        responseMode: 'form_post',
        scopes: ['openid', 'email', 'profile'],
      },
    ]);
  });

  test('creates an account without a password from the claims', async () => {
    const email = createTestEmail();

    const { body } = await sendSocialLogin({ email: email.toUpperCase(), name: 'Sam Ortiz' });

    const { id, createdAt, ...fields } = body.user;
    assert.deepEqual(fields, { email, displayName: 'Sam Ortiz', hasPassword: false });
  });

  test('prefers displayName to the name claim', async () => {
    const { body } = await sendSocialLogin({ name: 'Sam Ortiz' }, { displayName: 'Sammy' });

    assert.equal(body.user.displayName, 'Sammy');
  });

  test('takes the name from the address when none is given', async () => {
    const { body } = await sendSocialLogin({ email: 'sam.ortiz@example.com' }, { displayName: ' ' });

    assert.equal(body.user.displayName, 'sam.ortiz');
  });

  test('finds the account by subject after the address changes', async () => {
    const subject = randomUUID();
    const firstResponse = await sendSocialLogin({ subject });

    const secondResponse = await sendSocialLogin({ subject });

    assert.equal(secondResponse.body.user.id, firstResponse.body.user.id);
  });

  test('never links to a password account with the same address', async () => {
    const { user } = await api.registerAccount();

    assertErrorResponse(await sendSocialLogin({ email: user.email }), 409, 'email_taken');
  });

  test('a social account accepts no password', async () => {
    const { body } = await sendSocialLogin();

    assertErrorResponse(await api.sendLogin(body.user.email), 401, 'invalid_credentials');
  });

  test('rejects an ID token without its nonce', async () => {
    assertErrorResponse(await sendSocialLogin({}, { nonce: randomUUID() }), 401, 'invalid_id_token');
  });

  test('rejects a repeated request', async () => {
    const body = await buildLoginBody();
    await api.sendRequest('POST', '/auth/social', body);

    assertErrorResponse(await api.sendRequest('POST', '/auth/social', body), 401, 'invalid_id_token');
  });

  test('rejects a provider that is not configured', async () => {
    assertErrorResponse(await sendSocialLogin({}, { provider: 'apple' }), 400, 'unknown_provider');
  });
}
