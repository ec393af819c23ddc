import { mergeExceptionDates } from '@daymoon/domain';

/** Returns the live records of `collection` after `changes`, for tests of `plan…` functions. */
export function applyChanges(collection, records, changes) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const { id, record } of changes.filter((change) => change.collection === collection)) {
    if (record) recordsById.set(id, mergeExceptionDates(record, recordsById.get(id)));
    else recordsById.delete(id);
  }
  return [...recordsById.values()];
}
