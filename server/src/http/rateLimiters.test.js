import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import {
  assertErrorResponse,
  createTestEmail,
  TEST_PASSWORD,
} from '../../../test/support/server/createTestClient.js';
import { startTestServer } from '../../../test/support/server/startTestServer.js';

const environment = { AUTH_REQUESTS_PER_MINUTE: '30' };
const { api, pool, close } = await startTestServer({ environment });
after(close);
beforeEach(() => pool.query('DELETE FROM rate_limits'));

/** Calls `sendRequest(index)` `requestCount` times in sequence and returns the distinct statuses. */
async function repeatRequest(requestCount, sendRequest) {
  const statuses = new Set();
  for (let index = 0; index < requestCount; index += 1) statuses.add((await sendRequest(index)).status);
  return [...statuses];
}

function sendEmptyLogin(client, forwardedAddress = '203.0.113.1') {
  return client.sendRequest('POST', '/auth/login', {}, { 'x-forwarded-for': forwardedAddress });
}

async function registerBlockedAccount() {
  const account = await api.registerAccount();
  assert.deepEqual(await repeatRequest(10, () => api.sendLogin(account.user.email, 'incorrect')), [401]);
  return account;
}

for (const path of ['/auth/register', '/auth/login', '/auth/social', '/auth/recover']) {
  test(`${path} rejects the 31st sign-in request from one IP address`, async () => {
    assert.deepEqual(await repeatRequest(30, () => sendEmptyLogin(api)), [400]);

    assertErrorResponse(await api.sendRequest('POST', path, {}), 429, 'rate_limited');
  });
}

test('Retry-After gives the seconds until the window ends', async () => {
  await repeatRequest(30, () => sendEmptyLogin(api));

  const retryAfterSeconds = Number((await sendEmptyLogin(api)).headers.get('retry-after'));

  assert.ok(retryAfterSeconds >= 1 && retryAfterSeconds <= 60, `received ${retryAfterSeconds}`);
});

test('allows requests again after the window', async () => {
  await repeatRequest(31, () => sendEmptyLogin(api));

  await pool.query('UPDATE rate_limits SET expire = expire - 60000');

  assert.equal((await api.sendRegistration()).status, 201);
});

test('ignores X-Forwarded-For by default', async () => {
  await repeatRequest(30, () => sendEmptyLogin(api, '203.0.113.1'));

  assert.equal((await sendEmptyLogin(api, '203.0.113.2')).status, 429);
});

test('counts the address that a trusted proxy appends to X-Forwarded-For', async (context) => {
  const server = await startTestServer({ environment: { ...environment, TRUSTED_PROXIES: '127.0.0.1' } });
  context.after(server.close);

  await repeatRequest(30, (index) => sendEmptyLogin(server.api, `198.51.100.${index}, 203.0.113.1`));

  assert.equal((await sendEmptyLogin(server.api, '203.0.113.1')).status, 429);
  assert.equal((await sendEmptyLogin(server.api, '203.0.113.2')).status, 400);
});

test('rejects the correct password after 10 incorrect ones', async () => {
  const { user } = await registerBlockedAccount();

  assertErrorResponse(await api.sendLogin(user.email), 429, 'rate_limited');
});

test('applies the limit on incorrect passwords to a password change', async () => {
  const account = await registerBlockedAccount();
  const body = { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD };

  assertErrorResponse(await account.sendRequest('PUT', '/account/password', body), 429, 'rate_limited');
});

test('does not count correct passwords', async () => {
  const { user } = await api.registerAccount();

  assert.deepEqual(await repeatRequest(11, () => api.sendLogin(user.email)), [200]);
});

test('recovery resets the count of incorrect passwords', async () => {
  const { user, recoveryCode } = await registerBlockedAccount();

  await api.sendRequest('POST', '/auth/recover', {
    email: user.email,
    recoveryCode,
    password: TEST_PASSWORD,
  });

  assert.equal((await api.sendLogin(user.email)).status, 200);
});

test('rejects the 51st invite of a day', async () => {
  const owner = await api.registerOwner();
  const sendInvite = () =>
    owner.sendRequest('POST', '/shares', { recipientEmail: createTestEmail(), calendarIds: ['work'] });
  assert.deepEqual(await repeatRequest(50, sendInvite), [201]);

  assertErrorResponse(await sendInvite(), 429, 'rate_limited');
});

test('does not count rejected invites', async () => {
  const owner = await api.registerOwner();
  const selfInvite = { recipientEmail: owner.user.email, calendarIds: ['work'] };

  assert.deepEqual(await repeatRequest(51, () => owner.sendRequest('POST', '/shares', selfInvite)), [400]);
});
