import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertErrorResponse,
  createTestEmail,
  editRecord,
  getBuiltInRecord,
} from '../support/server/createTestClient.js';

const WORK_CALENDAR = getBuiltInRecord('calendars', 'work');

function postInvite(owner, recipientEmail, calendarIds = ['work']) {
  return owner.sendRequest('POST', '/shares', { recipientEmail, calendarIds });
}

async function listShareStatuses(account) {
  return (await account.fetchSyncPage()).shares.map(({ status }) => status);
}

export function defineInviteTests(api) {
  /** Invites an address without an account to two calendars, then registers it. */
  async function createClaimedInvite() {
    const owner = await api.registerOwner();
    const email = createTestEmail();
    const shares = await owner.sendInvite(email, { calendarIds: ['work', 'personal'] });
    return { owner, recipient: await api.registerAccount({ email }), shares };
  }

  test('creates a pending share without a code for an existing account', async () => {
    const { owner, recipient, share } = await api.createShare({ status: 'pending' });

    const { id, createdAt, ...fields } = share;
    assert.deepEqual(fields, {
      calendarId: 'work',
      calendarName: 'Work',
      calendarColor: WORK_CALENDAR.color,
      ownerId: owner.user.id,
      ownerName: 'Maya',
      ownerEmail: owner.user.email,
      recipientId: recipient.user.id,
      recipientName: null,
      recipientEmail: recipient.user.email,
      status: 'pending',
      detailLevel: 'full',
      requiresInviteCode: false,
      inviteCode: null,
      respondedAt: null,
    });
  });

  test("shows the recipient's name after acceptance", async () => {
    const { owner } = await api.createShare();

    assert.equal((await owner.fetchSyncPage()).shares[0].recipientName, 'Jordan');
  });

  test("rejects the owner's own address", async () => {
    const owner = await api.registerOwner();

    assertErrorResponse(await postInvite(owner, owner.user.email.toUpperCase()), 400, 'self_invite');
  });

  test('creates no share when one calendar is unknown', async () => {
    const owner = await api.registerOwner();

    const response = await postInvite(owner, createTestEmail(), ['work', 'unknown']);

    assertErrorResponse(response, 404, 'calendar_not_found');
    assert.deepEqual(await listShareStatuses(owner), []);
  });

  test('rejects a repeated invite', async () => {
    const { owner, recipient } = await api.createShare({ status: 'pending' });

    assertErrorResponse(await postInvite(owner, recipient.user.email), 409, 'already_shared');
  });

  test('adds only the calendars that are not yet shared', async () => {
    const { owner, recipient } = await api.createShare();

    const shares = await owner.sendInvite(recipient.user.email, {
      calendarIds: ['work', 'habits', 'habits'],
    });

    assert.deepEqual(
      shares.map(({ calendarId }) => calendarId),
      ['habits'],
    );
  });

  for (const status of ['declined', 'revoked']) {
    test(`a new invite replaces a ${status} share`, async () => {
      const { owner, recipient } = await api.createShare({ status });

      await owner.sendInvite(recipient.user.email);

      assert.deepEqual(await listShareStatuses(owner), ['pending']);
    });
  }

  test('rejects the 201st active share', async () => {
    const owner = await api.registerOwner();
    const calendars = Array.from({ length: 200 }, (_, index) => ({ ...WORK_CALENDAR, id: `job-${index}` }));
    await owner.uploadBatch({ calendars });
    await owner.sendInvite(createTestEmail(), { calendarIds: calendars.map(({ id }) => id) });

    assertErrorResponse(await postInvite(owner, createTestEmail()), 409, 'share_limit_exceeded');
  });

  for (const status of ['pending', 'accepted']) {
    test(`deleting a calendar permanently revokes its ${status} share`, async () => {
      const { owner } = await api.createShare({ status });
      const deletedCalendar = editRecord(WORK_CALENDAR, { deleted: true });

      await owner.uploadBatch({ calendars: [deletedCalendar] });
      await owner.uploadBatch({ calendars: [editRecord(deletedCalendar, { deleted: false })] });

      assert.deepEqual(await listShareStatuses(owner), ['revoked']);
    });
  }

  test('deleting a calendar keeps an incoming share with the same calendar id', async () => {
    const { recipient } = await api.createShare();

    await recipient.uploadBatch({ calendars: [editRecord(WORK_CALENDAR, { deleted: true })] });

    assert.deepEqual(await listShareStatuses(recipient), ['accepted']);
  });

  test("an owner's invites to one address without an account have one code", async () => {
    const owner = await api.registerOwner();
    const email = createTestEmail();

    const [firstShare, secondShare] = await owner.sendInvite(email, { calendarIds: ['work', 'personal'] });
    const [thirdShare] = await owner.sendInvite(email, { calendarIds: ['habits'] });

    assert.match(firstShare.inviteCode, /^\w{4}-\w{4}$/);
    assert.equal(secondShare.inviteCode, firstShare.inviteCode);
    assert.equal(thirdShare.inviteCode, firstShare.inviteCode);
  });

  test('a new account receives its invite without the code', async () => {
    const { recipient } = await createClaimedInvite();

    const [share] = (await recipient.fetchSyncPage()).shares;

    assert.equal(share.requiresInviteCode, true);
    assert.equal('inviteCode' in share, false);
  });

  test('accepting a claimed invite requires a code', async () => {
    const { recipient, shares } = await createClaimedInvite();

    assertErrorResponse(await recipient.respondToShare(shares[0], 'accept'), 403, 'invite_code_required');
  });

  test('declining a claimed invite requires no code', async () => {
    const { recipient, shares } = await createClaimedInvite();

    assert.equal((await recipient.respondToShare(shares[0], 'decline')).body.share.status, 'declined');
  });

  test('accepts a code in lowercase without the hyphen', async () => {
    const { recipient, shares } = await createClaimedInvite();
    const inviteCode = shares[0].inviteCode.toLowerCase().replace('-', '');

    const { body } = await recipient.respondToShare(shares[0], 'accept', inviteCode);

    assert.equal(body.share.status, 'accepted');
  });

  test('accepts the correct code after four incorrect ones', async () => {
    const { recipient, shares } = await createClaimedInvite();
    for (const share of [...shares, ...shares]) {
      assertErrorResponse(
        await recipient.respondToShare(share, 'accept', '0000'),
        403,
        'invalid_invite_code',
      );
    }

    const { body } = await recipient.respondToShare(shares[0], 'accept', shares[0].inviteCode);

    assert.equal(body.share.status, 'accepted');
  });

  test('five incorrect codes across the shares of an invite revoke them all', async () => {
    const { owner, recipient, shares } = await createClaimedInvite();
    await Promise.all(
      [...shares, ...shares].map((share) => recipient.respondToShare(share, 'accept', '0000')),
    );

    const response = await recipient.respondToShare(shares[0], 'accept', '0000');

    assertErrorResponse(response, 403, 'invite_code_attempts_exceeded');
    assert.deepEqual(await listShareStatuses(owner), ['revoked', 'revoked']);
  });
}
