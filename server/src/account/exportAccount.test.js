import assert from 'node:assert/strict';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';

import { buildShift } from '../../../test/support/records.js';
import { editRecord } from '../../../test/support/server/createTestClient.js';
import { startTestServer } from '../../../test/support/server/startTestServer.js';
import { exportAccount } from './exportAccount.js';
import { findUserByEmail } from './users.js';

const { api, pool, close } = await startTestServer();
after(close);

async function registerOwnerWithEvents(eventCount) {
  const owner = await api.registerOwner();
  const events = Array.from({ length: eventCount }, () => buildShift());
  await owner.uploadEvents(events);
  return { owner, events };
}

test('exports the events of several pages', async () => {
  const { owner, events } = await registerOwnerWithEvents(1100);

  assert.deepEqual((await owner.fetchExport()).events, events);
});

test('exports each event once when events are edited during the export', async () => {
  const { owner, events } = await registerOwnerWithEvents(4100);
  const editedEvents = [events[0], events.at(-1)].map((event) => editRecord(event));
  const jsonStream = await exportAccount(pool, await findUserByEmail(pool, owner.user.email));
  async function* editAfterFirstPage(chunks) {
    for await (const chunk of chunks) {
      if (chunk.includes(`"${events[0].id}"`)) await owner.uploadEvents(editedEvents);
      yield chunk;
    }
  }

  const exportedData = await json(editAfterFirstPage(jsonStream));

  assert.deepEqual(
    exportedData.events.map(({ id }) => id),
    events.map(({ id }) => id),
  );
});
