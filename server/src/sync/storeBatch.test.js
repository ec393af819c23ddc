import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { Client } from 'pg';

import { buildShift } from '../../../test/support/records.js';
import { editRecord, getBuiltInRecord } from '../../../test/support/server/createTestClient.js';
import { startTestServer } from '../../../test/support/server/startTestServer.js';
import { MAX_EVENTS_PER_ACCOUNT } from './mergeBatch.js';

const { api, pool, close } = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
after(close);

/** Returns an owner for whom `lastShift` was the last event that the limit allows. */
async function registerOwnerAtEventLimit() {
  const owner = await api.registerOwner();
  const lastShift = buildShift();
  await pool.query('UPDATE users SET event_count = $2 WHERE id = $1', [
    owner.user.id,
    MAX_EVENTS_PER_ACCOUNT - 1,
  ]);
  assert.deepEqual(await owner.uploadBatch({ events: [lastShift] }), []);
  return { owner, lastShift };
}

test('rejects an event above the limit and names the limit', async () => {
  const { owner } = await registerOwnerAtEventLimit();

  const rejectedRecords = await owner.uploadBatch({ events: [buildShift({ id: 'excess' })] });

  assert.deepEqual(rejectedRecords, [
    {
      collection: 'events',
      id: 'excess',
      code: 'event_limit_exceeded',
      message: 'events: an account holds at most 200000 events',
    },
  ]);
});

test('accepts an edit at the event limit', async () => {
  const { owner, lastShift } = await registerOwnerAtEventLimit();

  assert.deepEqual(await owner.uploadBatch({ events: [editRecord(lastShift, { title: 'Cover' })] }), []);
});

test('a deleted event does not count toward the limit', async () => {
  const { owner, lastShift } = await registerOwnerAtEventLimit();

  await owner.uploadBatch({ events: [editRecord(lastShift, { deleted: true })] });

  assert.deepEqual(await owner.uploadBatch({ events: [buildShift()] }), []);
});

test('uses as many statements for 500 events as for 1', async (context) => {
  const { owner } = await api.createShare();
  const { mock: queryMock } = context.mock.method(Client.prototype, 'query');
  async function countStatements(eventCount) {
    queryMock.resetCalls();
    await owner.uploadBatch({ events: Array.from({ length: eventCount }, () => buildShift()) });
    return queryMock.callCount();
  }

  const statementCount = await countStatements(1);

  assert.notEqual(statementCount, 0);
  assert.equal(await countStatements(500), statementCount);
});

test('stores nothing when a statement fails', async () => {
  const owner = await api.registerOwner();
  const expectedPage = await owner.fetchSyncPage();
  await pool.query("ALTER TABLE events ADD CHECK (title <> 'Unstorable')");

  const { status } = await owner.sendRequest('PUT', '/events/batch', {
    calendars: [editRecord(getBuiltInRecord('calendars', 'work'), { name: 'Hospital' })],
    events: [buildShift({ title: 'Unstorable' })],
  });

  assert.equal(status, 500);
  assert.deepEqual(await owner.fetchSyncPage(), expectedPage);
});
