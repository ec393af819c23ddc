import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildEvent, buildShift } from '../support/records.js';
import { createTestEmail, editRecord, getBuiltInRecord } from '../support/server/createTestClient.js';

const SHIFT = buildShift({ recurrence: 'FREQ=DAILY' });

const editShift = (fields) => ({ events: [editRecord(SHIFT, fields)] });
const editCalendar = (fields) => ({ calendars: [editRecord(getBuiltInRecord('calendars', 'work'), fields)] });
const editType = (id, fields) => ({ eventTypes: [editRecord(getBuiltInRecord('eventTypes', id), fields)] });

// Each case is a description, a batch that follows the upload of SHIFT, and an optional detail level.
const VISIBLE_CHANGES = [
  ['62 new shifts', { events: Array.from({ length: 62 }, () => buildShift()) }],
  ['a changed title', editShift({ title: 'Cover' })],
  ['a deleted event', editShift({ deleted: true })],
  ['a deleted occurrence', { events: [{ ...SHIFT, exceptionDates: ['2027-01-10'] }] }],
  ['an event moved out of the calendar', editShift({ calendarId: 'personal' })],
  ['a renamed calendar', editCalendar({ name: 'Hospital' })],
  ['a disabled type that the calendar uses', editType('work', { enabled: false })],
  ['a changed end at the busy level', editShift({ end: '2027-01-08T20:00:00Z' }), 'busy'],
];

const INVISIBLE_CHANGES = [
  ['a repeated upload', { events: [SHIFT] }],
  ['an event in another calendar', { events: [buildEvent()] }],
  ['a changed break and pay multiplier', editShift({ breakMinutes: 45, payMultiplier: 2 })],
  ['changed pay rules', editCalendar({ payRules: { currency: 'USD', hourlyRateMinorUnits: 2000 } })],
  ['a changed default calendar', editCalendar({ isDefault: true })],
  ['a disabled type that the calendar does not use', editType('personal', { enabled: false })],
  ['a deleted calendar', editCalendar({ deleted: true })],
  ['a changed title at the busy level', editShift({ title: 'Cover' }), 'busy'],
];

async function listMessages(account, cursor) {
  return (await account.fetchSyncPage(cursor)).messages.map(({ kind, shareId }) => ({ kind, shareId }));
}

export function defineMessageTests(api) {
  async function listMessageKindsAfterUpload(batch, shareOptions) {
    const { owner, recipient } = await api.createShare(shareOptions);
    await owner.uploadBatch({ events: [SHIFT] });
    const { cursor } = await recipient.fetchSyncPage();
    assert.deepEqual(await owner.uploadBatch(batch), []);
    return (await listMessages(recipient, cursor)).map(({ kind }) => kind);
  }

  for (const [description, batch, detailLevel] of VISIBLE_CHANGES) {
    test(`creates one update for ${description}`, async () => {
      assert.deepEqual(await listMessageKindsAfterUpload(batch, { detailLevel }), ['share_update']);
    });
  }

  for (const [description, batch, detailLevel] of INVISIBLE_CHANGES) {
    test(`creates no update for ${description}`, async () => {
      assert.deepEqual(await listMessageKindsAfterUpload(batch, { detailLevel }), []);
    });
  }

  for (const status of ['pending', 'declined', 'revoked']) {
    test(`creates no update for a ${status} share`, async () => {
      assert.deepEqual(await listMessageKindsAfterUpload(editShift({ title: 'Cover' }), { status }), []);
    });
  }

  test('an invite creates one message for each share', async () => {
    const [owner, recipient] = [await api.registerOwner(), await api.registerAccount()];

    await owner.sendInvite(recipient.user.email, { calendarIds: ['work', 'personal'] });

    assert.deepEqual(
      (await listMessages(recipient)).map(({ kind }) => kind),
      ['share_invite', 'share_invite'],
    );
  });

  test('registration creates the message of a claimed invite', async () => {
    const owner = await api.registerOwner();
    const [share] = await owner.sendInvite(createTestEmail());

    const recipient = await api.registerAccount({ email: share.recipientEmail });

    assert.deepEqual(await listMessages(recipient), [{ kind: 'share_invite', shareId: share.id }]);
  });

  test('a message reaches a second device after the first has pulled it', async () => {
    const { recipient } = await api.createShare({ status: 'pending' });
    const [message] = (await recipient.fetchSyncPage()).messages;

    const secondSession = await api.createSecondSession(recipient);

    assert.deepEqual((await secondSession.fetchSyncPage()).messages, [message]);
  });

  test('an update replaces the previous one under a new id', async () => {
    const { owner, recipient } = await api.createShare();
    await owner.uploadBatch({ events: [buildShift()] });
    const previousMessages = (await recipient.fetchSyncPage()).messages;

    await owner.uploadBatch({ events: [buildShift()] });

    const { messages } = await recipient.fetchSyncPage();
    assert.equal(messages.length, previousMessages.length);
    assert.notEqual(messages.at(-1).id, previousMessages.at(-1).id);
  });

  test('revoking a share deletes its messages', async () => {
    const { recipient } = await api.createShare({ status: 'revoked' });

    assert.deepEqual(await listMessages(recipient), []);
  });
}
