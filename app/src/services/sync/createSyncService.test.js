import { createPutChange } from '@daymoon/domain';

import { createFakeApi } from '../../../../test/fakeApi/createFakeApi.js';
import { registerAccount } from '../../../../test/support/accounts.js';
import { openTestStore } from '../../../../test/support/openTestStore.js';
import { buildEvent } from '../../../../test/support/records.js';
import { createObservable } from '../createObservable.js';
import { createSyncService } from './createSyncService.js';
import { startSyncScheduler } from './startSyncScheduler.js';
import { createCursorUpdate, listQueuedEntries, listRejectedEntries } from './syncState.js';

const EVENT = buildEvent({ id: 'event' });
const INVALID_EVENT = buildEvent({ id: 'invalid', calendarId: 'unknown' });

let account;

beforeEach(async () => {
  account = await registerAccount({ fetch: createFakeApi().fetch, apiUrl: 'https://api.test' }, 'Alex');
});

async function createClient(events = []) {
  const { store } = await openTestStore({ records: { events } });
  const request = jest.fn(account.api.request);
  const sync = createSyncService(createObservable({ store, api: { request } }));
  return { store, request, sync, networkStatus: createObservable({ isOnline: true }) };
}

function saveEvent(store, event) {
  return store.commit(() => [createPutChange('events', event)]);
}

async function listServerTitles() {
  const { events } = await account.api.request('GET', '/export');
  return events.map(({ title }) => title);
}

describe('a cycle', () => {
  test('uploads an edit that was made during an upload', async () => {
    const { store, request, sync } = await createClient([EVENT]);
    request.mockImplementation(async (method, ...args) => {
      if (method === 'PUT') await saveEvent(store, { ...EVENT, title: 'Edited' });
      return account.api.request(method, ...args);
    });

    await sync.requestSync();

    expect(await listServerTitles()).toEqual(['Edited']);
  });

  test('stores the other records when one is rejected', async () => {
    const { store, sync } = await createClient([INVALID_EVENT, EVENT]);

    await sync.requestSync();

    expect(await listServerTitles()).toEqual([EVENT.title]);
    expect(listRejectedEntries(store)).toMatchObject([
      { record: { id: 'invalid' }, rejection: { code: 'unknown_calendar' } },
    ]);
  });

  test('queues a rejected record again only after it changes', async () => {
    const { store, sync } = await createClient([INVALID_EVENT]);
    await sync.requestSync();
    expect(listQueuedEntries(store)).toHaveLength(0);

    await saveEvent(store, { ...INVALID_EVENT, calendarId: 'personal' });

    expect(listQueuedEntries(store)).toHaveLength(1);
  });

  test('recovers from an invalid cursor', async () => {
    await (await createClient([EVENT])).sync.requestSync();
    const { store, sync } = await createClient();
    await store.writeEntries(() => [createCursorUpdate('invalid')]);

    await sync.requestSync();

    expect(store.getRecord('events', 'event').title).toBe(EVENT.title);
  });

  test('reports the progress of a pull with several pages', async () => {
    await (await createClient(Array.from({ length: 1200 }, () => buildEvent()))).sync.requestSync();
    const { sync } = await createClient();
    const progressValues = [];
    sync.subscribe(() => progressValues.push(sync.getState().progress));

    await sync.requestSync();

    expect(progressValues).toContainEqual({ completedCount: expect.any(Number), totalCount: 1200 });
  });
});

describe('the scheduler', () => {
  let client;
  let stopScheduler;

  beforeEach(async () => {
    client = await createClient();
    stopScheduler = startSyncScheduler(client);
    await jest.advanceTimersByTimeAsync(0);
    client.request.mockClear();
  });

  afterEach(() => stopScheduler());

  test('pulls every 30 seconds', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(client.request).toHaveBeenCalledTimes(2);
  });

  test('uploads one second after an edit', async () => {
    await saveEvent(client.store, EVENT);

    await jest.advanceTimersByTimeAsync(1000);

    expect(await listServerTitles()).toEqual([EVENT.title]);
  });

  test('syncs on reconnect', async () => {
    client.networkStatus.updateState({ isOnline: true });

    await jest.advanceTimersByTimeAsync(0);

    expect(client.request).toHaveBeenCalledTimes(1);
  });

  test('doubles the retry delay up to two minutes', async () => {
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0);
    const attemptTimesMs = [];
    client.request.mockImplementation(async () => {
      attemptTimesMs.push(Date.now());
      throw new Error('fetch failed');
    });

    await jest.advanceTimersByTimeAsync(400_000);
    randomSpy.mockRestore();

    const delaySeconds = attemptTimesMs
      .slice(1)
      .map((timeMs, index) => (timeMs - attemptTimesMs[index]) / 1000);
    expect(delaySeconds).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
  });
});
