import { BUILT_IN_RECORDS, planUndo } from '@daymoon/domain';
import { Mutex } from 'async-mutex';

import { createObservable } from '../createObservable.js';
import { COLLECTIONS } from './collections.js';
import { openDatabase } from './database.js';
import { createEventIndex } from './eventIndex.js';
import { resolveChanges } from './resolveChanges.js';

/** The namespace of the data entered without an account. An account's namespace is its user id. */
export const SIGNED_OUT_NAMESPACE = 'signedOut';

/** Opens the records of one account. Reads are synchronous; a write resolves once it is stored. */
export async function openStore({ storage, namespace, createId, getNowMs = () => Date.now() }) {
  const database = await openDatabase(storage, namespace);
  const writeMutex = new Mutex();
  let isClosed = false;

  const getEntry = (collection, id) => database.getEntriesById(collection).get(id);
  const listEntries = (collection) => [...database.getEntriesById(collection).values()];

  /** A view of one collection without tombstones. Its identity changes when the collection does. */
  function createSnapshot(collection) {
    let records;
    let recordsById;
    const getRecords = () =>
      (records ??= listEntries(collection)
        .map(({ record }) => record)
        .filter(({ deleted }) => !deleted));
    return {
      getRecords,
      getRecordsById: () => (recordsById ??= new Map(getRecords().map((record) => [record.id, record]))),
      ...(collection === 'events' && { findEvents: (range) => eventIndex.findEvents(range) }),
    };
  }

  function createSnapshots(collections) {
    return Object.fromEntries(collections.map((collection) => [collection, createSnapshot(collection)]));
  }

  const snapshots = createObservable(createSnapshots(COLLECTIONS));
  const getSnapshot = (collection) => snapshots.getState()[collection];
  const getRecords = (collection) => getSnapshot(collection).getRecords();
  const eventIndex = createEventIndex(getRecords('events'));

  /** Returns the record, or `undefined` if it is unknown or deleted. */
  function getRecord(collection, id) {
    const record = getEntry(collection, id)?.record;
    return record?.deleted ? undefined : record;
  }

  /**
   * Stores entries as they are, in one transaction; sync and restore use it. `getUpdates` runs after
   * all earlier writes and returns `[{ collection, id, entry }]`, at most one item per record.
   */
  function writeEntries(getUpdates) {
    return writeMutex.runExclusive(async () => {
      if (isClosed) throw new Error(`The store of namespace "${namespace}" is closed`);
      const updates = getUpdates();
      if (updates.length === 0) return updates;
      const eventReplacements = updates
        .filter(({ collection }) => collection === 'events')
        .map(({ id, entry }) => [getEntry('events', id)?.record, entry?.record]);
      await database.writeEntries(updates);
      eventReplacements.forEach(([previousEvent, event]) => eventIndex.replaceEvent(previousEvent, event));
      snapshots.updateState(createSnapshots([...new Set(updates.map(({ collection }) => collection))]));
      return updates;
    });
  }

  /**
   * Stores one user action. `planChanges` receives `{ notesById, createId }` and returns the changes.
   * Resolves to the applied changes, which `undo` takes.
   */
  function commit(planChanges) {
    return writeEntries(() => {
      const changes = planChanges({ notesById: getSnapshot('notes').getRecordsById(), createId });
      return resolveChanges(changes, { getEntry, nowMs: getNowMs() });
    });
  }

  /** Waits for pending writes and rejects later ones, so that the database can be erased. */
  function close() {
    return writeMutex.runExclusive(() => {
      isClosed = true;
    });
  }

  function listMissingBuiltInEntries() {
    return Object.entries(BUILT_IN_RECORDS).flatMap(([collection, records]) =>
      records
        .filter(({ id }) => !getEntry(collection, id))
        .map((record) => ({ collection, id: record.id, entry: { record, isQueued: true } })),
    );
  }

  await writeEntries(listMissingBuiltInEntries);

  return {
    namespace,
    subscribe: snapshots.subscribe,
    getSnapshot,
    getRecords,
    getRecord,
    findEvents: eventIndex.findEvents,
    commit,
    undo: (appliedChanges) => commit((context) => planUndo(appliedChanges, context)),
    getEntry,
    listEntries,
    writeEntries,
    close,
  };
}
