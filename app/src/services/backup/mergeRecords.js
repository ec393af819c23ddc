// Copies records between stores and backup files. `records` is an object of arrays, by collection.
import { BUILT_IN_UPDATED_AT, mergeExceptionDates, parseNoteId } from '@daymoon/domain';

import { COLLECTIONS, SYNCED_COLLECTIONS } from '../store/collections.js';

/** `metadata` describes one store on one device, so it is never copied. */
export const BACKUP_COLLECTIONS = COLLECTIONS.filter((collection) => collection !== 'metadata');

/** Returns an object with the result of `getValue(collection)` for each of `BACKUP_COLLECTIONS`. */
export function mapCollections(getValue) {
  return Object.fromEntries(BACKUP_COLLECTIONS.map((collection) => [collection, getValue(collection)]));
}

/** Includes tombstones. */
export function readRecords(store) {
  return mapCollections((collection) => store.listEntries(collection).map(({ record }) => record));
}

/** Counts by collection, without tombstones and unedited built-in records. */
export function countUserRecords(records) {
  const isUserRecord = ({ deleted, updatedAt }) => !deleted && updatedAt !== BUILT_IN_UPDATED_AT;
  return mapCollections((collection) => records[collection].filter(isUserRecord).length);
}

/** Returns the later copy, with the exception dates of both. A tie keeps `storedRecord`. */
export function mergeCopies(storedRecord, incomingRecord) {
  return storedRecord && storedRecord.updatedAt >= incomingRecord.updatedAt
    ? mergeExceptionDates(storedRecord, incomingRecord)
    : mergeExceptionDates(incomingRecord, storedRecord);
}

function listChangedRecords(store, collection, incomingRecords) {
  return incomingRecords.flatMap((incomingRecord) => {
    const storedRecord = store.getEntry(collection, incomingRecord.id)?.record;
    const record = mergeCopies(storedRecord, incomingRecord);
    return record === storedRecord ? [] : [record];
  });
}

/** Returns the records of `collection` after `mergeResult` is written, by id and without tombstones. */
function getRemainingRecords(store, mergeResult, collection) {
  const recordsById = new Map(store.getSnapshot(collection).getRecordsById());
  for (const record of mergeResult[collection]) {
    if (record.deleted) recordsById.delete(record.id);
    else recordsById.set(record.id, record);
  }
  return recordsById;
}

/** Returns the records that merging `records` would write to `store`, by collection. */
export function getMergeResult(store, records) {
  const result = mapCollections((collection) => listChangedRecords(store, collection, records[collection]));

  const eventsById = getRemainingRecords(store, result, 'events');
  const calendarContents = [
    ...eventsById.values(),
    ...getRemainingRecords(store, result, 'shiftTemplates').values(),
    ...getRemainingRecords(store, result, 'rotations').values(),
  ];
  const usedCalendarIds = new Set(calendarContents.map(({ calendarId }) => calendarId));

  return {
    ...result,
    // Built-in calendars have the same ids in every account, so a tombstone can come from another one.
    calendars: result.calendars.filter(
      ({ id, deleted }) => !(deleted && usedCalendarIds.has(id) && store.getRecord('calendars', id)),
    ),
    notes: result.notes.filter(({ id }) => eventsById.has(parseNoteId(id).eventId)),
    settings: result.settings.map((settings) => ({
      ...settings,
      pushToken: store.getRecord('settings', settings.id).pushToken,
    })),
  };
}

/** Merges `records` into `store` in one transaction, and queues the synced records that changed. */
export function mergeRecords(store, records) {
  return store.writeEntries(() =>
    Object.entries(getMergeResult(store, records)).flatMap(([collection, changedRecords]) => {
      const isSynced = SYNCED_COLLECTIONS.includes(collection);
      return changedRecords.map((record) => ({
        collection,
        id: record.id,
        entry: isSynced ? { record, isQueued: true } : { record },
      }));
    }),
  );
}
