import { createPutChange, planFutureEdit } from '@daymoon/domain';

import { createFakeKeyValueStorage } from '../../../../dev/fakes/createFakeKeyValueStorage.js';
import { planRecordInserts } from '../../../../test/support/deviceStorage.js';
import { openTestStore } from '../../../../test/support/openTestStore.js';
import { buildEvent, buildSyncPage } from '../../../../test/support/records.js';
import { pullChanges } from '../sync/pullChanges.js';
import { COLLECTIONS } from './collections.js';

const SERIES = buildEvent({ id: 'series', recurrence: 'FREQ=DAILY' });
const BATCH = buildEvents(200);

function buildEvents(count) {
  return Array.from({ length: count }, () => buildEvent());
}

function listAllEntries(store) {
  return COLLECTIONS.map((collection) => store.listEntries(collection));
}

function failWritesAfter(storage, allowedWriteCount) {
  let writeCount = 0;
  storage.faults.beforeWrite = () => {
    writeCount += 1;
    if (writeCount > allowedWriteCount) throw new Error('database or disk is full');
  };
}

function openStorageCopy(storage) {
  return openTestStore({ storage: createFakeKeyValueStorage(storage.getValues()) });
}

const ACTIONS = {
  batch: (store) => store.commit(() => planRecordInserts({ events: BATCH })),
  split: (store) =>
    store.commit(({ notesById }) =>
      planFutureEdit(
        { event: SERIES, date: '2027-02-01' },
        { fields: { title: 'New' } },
        { notesById, createId: () => 'new-series' },
      ),
    ),
  pull: (store) => pullChanges({ store, api: { request: async () => buildSyncPage({ events: BATCH }) } }),
};

test.each(Object.keys(ACTIONS))(
  'a crash at any write of a %s leaves it whole or absent',
  async (actionName) => {
    const initial = await openTestStore({
      records: { events: [SERIES, ...buildEvents(200)], notes: [{ id: 'series', text: 'Note' }] },
    });
    const completed = await openStorageCopy(initial.storage);
    const recordWrite = jest.fn();
    completed.storage.faults.beforeWrite = recordWrite;
    await ACTIONS[actionName](completed.store);
    const manifestWriteIndex = recordWrite.mock.calls.findIndex(([key]) => key.endsWith('/manifest'));
    expect(manifestWriteIndex).toBeGreaterThan(1);

    for (const writeCount of recordWrite.mock.calls.keys()) {
      const crashed = await openStorageCopy(initial.storage);
      failWritesAfter(crashed.storage, writeCount);
      await Promise.allSettled([ACTIONS[actionName](crashed.store)]);

      const restarted = await openStorageCopy(crashed.storage);

      const expected = writeCount > manifestWriteIndex ? completed : initial;
      expect(listAllEntries(restarted.store)).toEqual(listAllEntries(expected.store));
      expect(restarted.storage.getValues()).toEqual(expected.storage.getValues());
    }
  },
);

test('1,200 events with 2,000-character notes load within the Android read limit', async () => {
  const events = buildEvents(1200);
  const notes = events.map(({ id }) => ({ id, text: '夜'.repeat(2000) }));
  const { storage } = await openTestStore({ records: { events, notes } });

  const { store } = await openTestStore({ storage });

  expect(store.getRecords('notes')).toMatchObject(notes);
});

test('an edit writes one chunk and the manifest', async () => {
  const events = buildEvents(1200);
  const { store, storage } = await openTestStore({ records: { events } });
  storage.faults.beforeWrite = jest.fn();

  await store.commit(() => [
    createPutChange('events', { ...events[600], title: 'A longer title than before' }),
  ]);

  expect(storage.faults.beforeWrite.mock.calls.filter(([, value]) => value !== null)).toHaveLength(2);
});

test('a full disk rejects the commit and changes nothing', async () => {
  const { store, storage } = await openTestStore();
  failWritesAfter(storage, 1);

  await expect(ACTIONS.batch(store)).rejects.toThrow('disk is full');

  expect(store.getRecords('events')).toEqual([]);
});

test('a commit succeeds after a failed one', async () => {
  const { store, storage } = await openTestStore();
  failWritesAfter(storage, 1);
  await Promise.allSettled([ACTIONS.batch(store)]);
  storage.faults.beforeWrite = null;

  await ACTIONS.batch(store);

  expect((await openStorageCopy(storage)).store.getRecords('events')).toHaveLength(BATCH.length);
});

test.each([
  { description: 'a corrupt chunk', keyPart: '/chunk/', value: '[{"rec' },
  { description: 'a missing chunk', keyPart: '/chunk/', value: null },
  { description: 'a newer format', keyPart: '/manifest', value: '{"formatVersion":2}' },
])('$description fails the load and nothing is overwritten', async ({ keyPart, value }) => {
  const { storage } = await openTestStore({ records: { events: [SERIES] } });
  await storage.setItem(
    (await storage.getAllKeys()).find((key) => key.includes(keyPart)),
    value,
  );
  const expectedValues = storage.getValues();

  await expect(openTestStore({ storage })).rejects.toThrow();

  expect(storage.getValues()).toEqual(expectedValues);
});
