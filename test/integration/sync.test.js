import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { createDeleteChange, createPutChange, planOccurrenceDeletion } from '@daymoon/domain';

import {
  listQueuedEntries,
  listRejectedEntries,
  resetSyncState,
} from '../../app/src/services/sync/syncState.js';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { registerAccount } from '../support/accounts.js';
import { createTestDatabase } from '../support/database.js';
import { buildEvent, createTestId } from '../support/records.js';
import { createSyncClient, syncClients } from './syncClient.js';
import { runSyncSimulation } from './syncSimulation.js';

const SERIES = buildEvent({ id: 'series', date: '2027-02-01', recurrence: 'FREQ=DAILY' });

let database;
let server;

async function createAccountApi() {
  return (await registerAccount({ fetch, apiUrl: server.url }, createTestId())).api;
}

/** Returns two synced clients that hold `SERIES`, and their common `clock`. */
async function createClientPair() {
  const api = await createAccountApi();
  const clock = { now: '2027-01-08T08:00Z' };
  const getNowMs = () => Date.parse(clock.now);
  const [first, second] = [await createSyncClient(api, getNowMs), await createSyncClient(api, getNowMs)];
  await first.store.commit(() => [createPutChange('events', SERIES)]);
  await syncClients([first, second]);
  return { first, second, clock };
}

function renameSeries(client, title) {
  return client.store.commit(() => [createPutChange('events', { ...SERIES, title })]);
}

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

describe('clients of the real server', () => {
  before(async () => {
    database = await createTestDatabase();
    server = await startDevServer({ databaseUrl: database.databaseUrl });
  });

  after(async () => {
    await server.close();
    await database.drop();
  });

  for (const seed of [1, 2, 3]) {
    test(`random actions and faults with seed ${seed}`, async (context) => {
      const api = await createAccountApi();
      const { clients, edits } = await runSyncSimulation(api, seed);
      const serverEventsById = indexById((await api.request('GET', '/export')).events);

      await context.test('every client holds the events of the server', () => {
        for (const { store } of clients) {
          assert.deepEqual(
            indexById(store.listEntries('events').map(({ record }) => record)),
            serverEventsById,
          );
        }
      });

      await context.test('every queue drains', () => {
        assert.deepEqual(
          clients.flatMap(({ store }) => [...listQueuedEntries(store), ...listRejectedEntries(store)]),
          [],
        );
      });

      await context.test('no edit is replaced by a version that its client had seen', () => {
        for (const { id, record, previousRecord } of edits) {
          const { updatedAt } = serverEventsById.get(id);
          assert.ok(updatedAt >= record.updatedAt);
          if (previousRecord && previousRecord.title !== record.title)
            assert.ok(updatedAt > previousRecord.updatedAt);
        }
      });

      await context.test('no deleted occurrence returns', () => {
        const lostDates = edits.flatMap(({ id, record }) =>
          record.exceptionDates.filter((date) => !serverEventsById.get(id).exceptionDates.includes(date)),
        );
        assert.deepEqual(lostDates, []);
      });
    });
  }

  test('an offline edit reaches a client that synced after the edit was made', async () => {
    const { first, second, clock } = await createClientPair();
    clock.now = '2027-01-08T09:00Z';
    await renameSeries(first, 'Edited offline');
    clock.now = '2027-01-08T11:00Z';
    await second.runSyncCycle();

    await syncClients([first, second]);

    assert.equal(second.store.getRecord('events', 'series').title, 'Edited offline');
  });

  test('the later edit wins when the earlier one is uploaded last', async () => {
    const { first, second, clock } = await createClientPair();
    await renameSeries(first, 'Earlier');
    clock.now = '2027-01-08T10:00Z';
    await renameSeries(second, 'Later');

    await syncClients([second, first]);

    assert.equal(first.store.getRecord('events', 'series').title, 'Later');
  });

  test('occurrences deleted on two clients both stay deleted', async () => {
    const { first, second } = await createClientPair();
    await first.store.commit((context) =>
      planOccurrenceDeletion({ event: SERIES, date: '2027-02-02' }, context),
    );
    await second.store.commit((context) =>
      planOccurrenceDeletion({ event: SERIES, date: '2027-02-03' }, context),
    );

    await syncClients([first, second]);

    assert.deepEqual(first.store.getRecord('events', 'series').exceptionDates, ['2027-02-02', '2027-02-03']);
  });

  test('a client that signs in again after 100 days offline restores no deleted event', async () => {
    const { first, second, clock } = await createClientPair();
    await first.store.commit(() => [createDeleteChange('events', 'series')]);
    await first.runSyncCycle();
    clock.now = '2027-04-18T08:00Z';
    await resetSyncState(second.store);

    await syncClients([second, first]);

    assert.deepEqual([...first.store.getRecords('events'), ...second.store.getRecords('events')], []);
  });
});
