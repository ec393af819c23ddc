import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildShift } from '../support/records.js';
import { assertErrorResponse, createTestEmail, TEST_PASSWORD } from '../support/server/createTestClient.js';

const NEW_PASSWORD = 'a different password';

function sendPasswordChange(account, currentPassword = TEST_PASSWORD) {
  return account.sendRequest('PUT', '/account/password', { currentPassword, newPassword: NEW_PASSWORD });
}

export function defineAccountTests(api) {
  test('returns the user with a changed display name', async () => {
    const account = await api.registerAccount();

    const { body } = await account.sendRequest('PATCH', '/account', { displayName: ' Maya Chen ' });

    assert.deepEqual(body.user, { ...account.user, displayName: 'Maya Chen' });
  });

  test('recipients see a changed display name', async () => {
    const { owner, recipient } = await api.createShare();

    await owner.sendRequest('PATCH', '/account', { displayName: 'Maya Chen' });

    assert.equal((await recipient.fetchSyncPage()).shares[0].ownerName, 'Maya Chen');
  });

  test('changes the password', async () => {
    const account = await api.registerAccount();

    assert.equal((await sendPasswordChange(account)).status, 204);

    assert.equal((await api.sendLogin(account.user.email, NEW_PASSWORD)).status, 200);
    assert.equal((await api.sendLogin(account.user.email)).status, 401);
  });

  test('a password change ends only the other tokens', async () => {
    const firstSession = await api.registerAccount();
    const secondSession = await api.createSecondSession(firstSession);

    await sendPasswordChange(firstSession);

    assert.equal((await firstSession.sendRequest('GET', '/sync')).status, 200);
    assert.equal((await secondSession.sendRequest('GET', '/sync')).status, 401);
  });

  test('rejects an incorrect current password with 403', async () => {
    const account = await api.registerAccount();

    assertErrorResponse(await sendPasswordChange(account, 'incorrect'), 403, 'wrong_password');
  });

  test("exports the user's own data", async () => {
    const { owner, share } = await api.createShare();
    const shift = buildShift();
    await owner.uploadBatch({ events: [shift] });

    const body = await owner.fetchExport();

    assert.deepEqual(body.user, owner.user);
    assert.deepEqual(body.events, [shift]);
    assert.equal(body.shares[0].id, share.id);
    assert.equal(body.sessions.length, 1);
  });

  test('exports no secret', async () => {
    const owner = await api.registerOwner();
    const [{ inviteCode }] = await owner.sendInvite(createTestEmail());

    const exportText = JSON.stringify(await owner.fetchExport());

    const secrets = [owner.token, owner.recoveryCode, inviteCode, TEST_PASSWORD, 'argon2', 'Hash'];
    assert.deepEqual(
      secrets.filter((secret) => exportText.includes(secret)),
      [],
    );
  });

  test('a deleted account cannot authenticate', async () => {
    const account = await api.registerAccount();

    assert.equal((await account.sendRequest('DELETE', '/account')).status, 204);

    assert.equal((await account.sendRequest('GET', '/sync')).status, 401);
    assert.equal((await api.sendLogin(account.user.email)).status, 401);
  });

  test("recipients lose a deleted owner's calendars", async () => {
    const { owner, recipient } = await api.createShare();

    await owner.sendRequest('DELETE', '/account');

    assert.deepEqual((await recipient.fetchSyncPage()).shares, []);
    assertErrorResponse(await recipient.sendRequest('GET', '/shared/work/events'), 404, 'not_found');
  });

  test("a new account with a deleted recipient's address inherits no share", async () => {
    const { recipient } = await api.createShare();
    await recipient.sendRequest('DELETE', '/account');

    const newAccount = await api.registerAccount({ email: recipient.user.email });

    assert.deepEqual((await newAccount.fetchSyncPage()).shares, []);
  });
}
