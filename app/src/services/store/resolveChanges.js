// Converts a user action's changes into stored entries. An entry is `{ record, isQueued?, rejection? }`.
import { mergeExceptionDates, toIsoString } from '@daymoon/domain';
import { dequal } from 'dequal';

import { SCHEMAS_BY_COLLECTION, SYNCED_COLLECTIONS } from './collections.js';

const CLEARED_EVENT_FIELDS = { title: '', shiftLabel: null, timeOffKind: null, timeOffDetails: null };

/** The last change to a record wins, with the exception dates of all changes to it. */
function combineChanges(changes) {
  const changesByKey = new Map();
  for (const change of changes) {
    const key = `${change.collection}/${change.id}`;
    const record = change.record && mergeExceptionDates(change.record, changesByKey.get(key)?.record);
    changesByKey.set(key, { ...change, record });
  }
  return [...changesByKey.values()];
}

function createTombstone(collection, record) {
  return { ...record, ...(collection === 'events' && CLEARED_EVENT_FIELDS), deleted: true };
}

/** Returns the validated record to store, with its `updatedAt`. */
function stampRecord(collection, fields, storedRecord, nowMs) {
  const updatedAt = storedRecord?.updatedAt ?? toIsoString(nowMs);
  const record = SCHEMAS_BY_COLLECTION[collection].parse({
    ...mergeExceptionDates(fields, storedRecord),
    updatedAt,
  });
  if (!storedRecord) return record;

  // Exception dates merge by union, so adding one must not override another device's edit.
  const hasSameContent = dequal(
    { ...record, exceptionDates: null },
    { ...storedRecord, exceptionDates: null },
  );
  return hasSameContent
    ? record
    : { ...record, updatedAt: toIsoString(Math.max(nowMs, Date.parse(updatedAt) + 1)) };
}

function resolveEntry({ collection, record }, storedRecord, nowMs) {
  if (!SYNCED_COLLECTIONS.includes(collection)) {
    return record && { record: stampRecord(collection, record, storedRecord, nowMs) };
  }
  if (!record && !storedRecord) return null;
  const fields = record ?? createTombstone(collection, storedRecord);
  return { record: stampRecord(collection, fields, storedRecord, nowMs), isQueued: true };
}

/**
 * Returns `{ collection, id, entry, record, previousRecord }` for each change that has an effect.
 * Throws if a record is invalid.
 */
export function resolveChanges(changes, { getEntry, nowMs }) {
  return combineChanges(changes).flatMap((change) => {
    const { collection, id } = change;
    const storedRecord = getEntry(collection, id)?.record ?? null;
    const entry = resolveEntry(change, storedRecord, nowMs);
    const record = entry?.record ?? null;
    if (dequal(record, storedRecord)) return [];
    return [{ collection, id, entry, record, previousRecord: storedRecord?.deleted ? null : storedRecord }];
  });
}
