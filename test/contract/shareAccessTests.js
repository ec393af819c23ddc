import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertErrorResponse, createTestEmail } from '../support/server/createTestClient.js';

const RECIPIENT_ROLES = ['accepted', 'pending', 'declined', 'revoked'];

// The expected HTTP status by operation and caller. A recipient's role is the status of the share.
// prettier-ignore
const EXPECTED_STATUSES = {
  read:    { owner: 404, accepted: 200, pending: 404, declined: 404, revoked: 404, unrelated: 404, anonymous: 401 },
  invite:  { owner: 201, accepted: 404, pending: 404, declined: 404, revoked: 404, unrelated: 404, anonymous: 401 },
  accept:  { owner: 403, accepted: 200, pending: 200, declined: 409, revoked: 409, unrelated: 404, anonymous: 401 },
  decline: { owner: 403, accepted: 200, pending: 200, declined: 409, revoked: 409, unrelated: 404, anonymous: 401 },
  revoke:  { owner: 200, accepted: 403, pending: 403, declined: 403, revoked: 403, unrelated: 404, anonymous: 401 },
};

const EXPECTED_SHARE_COUNTS = { owner: 1, accepted: 1, pending: 1, declined: 0, revoked: 0, unrelated: 0 };

function sendOperation(caller, operation, { id, ownerId }) {
  if (operation === 'read') return caller.sendRequest('GET', `/shared/work/events?ownerId=${ownerId}`);
  if (operation === 'invite') {
    return caller.sendRequest('POST', '/shares', {
      recipientEmail: createTestEmail(),
      calendarIds: ['work'],
      ownerId,
    });
  }
  return caller.sendRequest('POST', `/shares/${id}/respond`, { action: operation });
}

export function defineShareAccessTests(api) {
  async function createCaller(role) {
    const isRecipient = RECIPIENT_ROLES.includes(role);
    const { owner, recipient, share } = await api.createShare({ status: isRecipient ? role : 'accepted' });
    if (isRecipient) return { caller: recipient, share };
    if (role === 'owner') return { caller: owner, share };
    return { caller: role === 'unrelated' ? await api.registerAccount() : api, share };
  }

  for (const [operation, statusesByRole] of Object.entries(EXPECTED_STATUSES)) {
    for (const [role, expectedStatus] of Object.entries(statusesByRole)) {
      test(`${operation} responds ${expectedStatus} to the ${role} caller`, async () => {
        const { caller, share } = await createCaller(role);

        assert.equal((await sendOperation(caller, operation, share)).status, expectedStatus);
      });
    }
  }

  for (const [role, expectedCount] of Object.entries(EXPECTED_SHARE_COUNTS)) {
    test(`sync lists ${expectedCount} shares for the ${role} caller`, async () => {
      const { caller } = await createCaller(role);

      assert.equal((await caller.fetchSyncPage()).shares.length, expectedCount);
    });
  }

  test('an unshared calendar is indistinguishable from an unknown one', async () => {
    const { recipient } = await api.createShare();

    const unsharedResponse = await recipient.sendRequest('GET', '/shared/personal/events');
    const unknownResponse = await recipient.sendRequest('GET', '/shared/unknown/events');

    assertErrorResponse(unsharedResponse, 404, 'not_found');
    assert.deepEqual(unsharedResponse.body, unknownResponse.body);
  });

  test('responds 404 to a malformed share id', async () => {
    const account = await api.registerAccount();

    assertErrorResponse(await account.respondToShare({ id: 'malformed' }, 'accept'), 404, 'not_found');
  });

  test('requires ownerId when two owners share the same calendar id', async () => {
    const { recipient } = await api.createShare();
    const secondOwner = await api.registerOwner();
    const [secondShare] = await secondOwner.sendInvite(recipient.user.email);
    await recipient.respondToShare(secondShare, 'accept');

    assertErrorResponse(await recipient.sendRequest('GET', '/shared/work/events'), 400, 'owner_id_required');
    assert.equal((await sendOperation(recipient, 'read', secondShare)).status, 200);
  });

  test("a share gives no access to another owner's calendar with the same id", async () => {
    const { recipient } = await api.createShare();
    const otherOwner = await api.registerOwner();

    assertErrorResponse(
      await sendOperation(recipient, 'read', { ownerId: otherOwner.user.id }),
      404,
      'not_found',
    );
  });
}
