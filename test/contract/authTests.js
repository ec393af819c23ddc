import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertErrorResponse, createTestEmail } from '../support/server/createTestClient.js';

const NEW_PASSWORD = 'a different password';

export function defineAuthTests(api) {
  function sendRecovery({ user, recoveryCode }) {
    return api.sendRequest('POST', '/auth/recover', {
      email: user.email,
      recoveryCode,
      password: NEW_PASSWORD,
    });
  }

  test('registration returns a token, a recovery code and only the public user fields', async () => {
    const { status, body } = await api.sendRegistration();

    assert.equal(status, 201);
    assert.deepEqual(Object.keys(body), ['token', 'user', 'recoveryCode']);
    assert.deepEqual(Object.keys(body.user), ['id', 'email', 'displayName', 'createdAt', 'hasPassword']);
  });

  test('rejects a second account whose address differs only in case and spaces', async () => {
    const { user } = await api.registerAccount();

    const response = await api.sendRegistration({ email: ` ${user.email.toUpperCase()} ` });

    assertErrorResponse(response, 409, 'email_taken');
  });

  for (const [length, expectedStatus] of [
    [9, 400],
    [10, 201],
    [128, 201],
    [129, 400],
  ]) {
    test(`responds ${expectedStatus} to a password of ${length} characters`, async () => {
      const { status } = await api.sendRegistration({ password: '🌙'.repeat(length) });

      assert.equal(status, expectedStatus);
    });
  }

  test('a validation error names the field and the limit', async () => {
    const { body } = await api.sendRegistration({ password: 'short' });

    assert.deepEqual(body, {
      error: { code: 'invalid_request', message: 'body.password: must be 10 to 128 characters' },
    });
  });

  test('signs in with the address in any case', async () => {
    const { user } = await api.registerAccount();

    const { body } = await api.sendLogin(user.email.toUpperCase());

    assert.deepEqual(body.user, user);
  });

  test('rejects an incorrect password', async () => {
    const { user } = await api.registerAccount();

    assertErrorResponse(await api.sendLogin(user.email, 'incorrect'), 401, 'invalid_credentials');
  });

  test('rejects an unknown address like an incorrect password', async () => {
    assertErrorResponse(await api.sendLogin(createTestEmail()), 401, 'invalid_credentials');
  });

  test('signing out ends only the current token', async () => {
    const firstSession = await api.registerAccount();
    const secondSession = await api.createSecondSession(firstSession);

    assert.equal((await firstSession.sendRequest('POST', '/auth/logout')).status, 204);

    assertErrorResponse(await firstSession.sendRequest('GET', '/sync'), 401, 'unauthorized');
    assert.equal((await secondSession.sendRequest('GET', '/sync')).status, 200);
  });

  test('recovery replaces the password', async () => {
    const account = await api.registerAccount();

    await sendRecovery(account);

    assert.equal((await api.sendLogin(account.user.email, NEW_PASSWORD)).status, 200);
    assert.equal((await api.sendLogin(account.user.email)).status, 401);
  });

  test('recovery replaces all tokens', async () => {
    const account = await api.registerAccount();

    const { body } = await sendRecovery(account);

    assert.equal((await api.bindSession(body).sendRequest('GET', '/sync')).status, 200);
    assert.equal((await account.sendRequest('GET', '/sync')).status, 401);
  });

  test('recovery replaces the recovery code', async () => {
    const account = await api.registerAccount();

    const { body } = await sendRecovery(account);

    assertErrorResponse(await sendRecovery(account), 401, 'invalid_recovery_code');
    assert.equal((await sendRecovery(body)).status, 200);
  });

  test('accepts a recovery code in lowercase with spaces', async () => {
    const { user, recoveryCode } = await api.registerAccount();

    const { status } = await sendRecovery({
      user,
      recoveryCode: recoveryCode.toLowerCase().replaceAll('-', ' '),
    });

    assert.equal(status, 200);
  });

  test("rejects another account's recovery code", async () => {
    const { user } = await api.registerAccount();
    const { recoveryCode } = await api.registerAccount();

    assertErrorResponse(await sendRecovery({ user, recoveryCode }), 401, 'invalid_recovery_code');
  });

  for (const [method, path] of [
    ['POST', '/auth/logout'],
    ['PATCH', '/account'],
    ['PUT', '/account/password'],
    ['DELETE', '/account'],
    ['GET', '/export'],
    ['GET', '/sync'],
    ['PUT', '/events/batch'],
  ]) {
    test(`${method} ${path} requires a token`, async () => {
      assertErrorResponse(await api.sendRequest(method, path), 401, 'unauthorized');
    });
  }
}
