import { BACKUP_COLLECTIONS, getMergeResult } from './mergeRecords.js';

function countChanges(store, mergeResult) {
  const counts = { addedCount: 0, updatedCount: 0, deletedCount: 0 };
  for (const collection of BACKUP_COLLECTIONS) {
    for (const { id, deleted } of mergeResult[collection]) {
      if (store.getRecord(collection, id)) counts[deleted ? 'deletedCount' : 'updatedCount'] += 1;
      else if (!deleted) counts.addedCount += 1;
    }
  }
  return counts;
}

/** A recipient sees a calendar's own record, its events and the types of those events. */
function getChangedCalendarIds(store, { calendars, eventTypes, events }) {
  const changedTypeIds = new Set(eventTypes.map(({ id }) => id));
  const affectedEvents = [
    ...events.filter(({ deleted }) => !deleted),
    ...events.flatMap(({ id }) => store.getRecord('events', id) ?? []),
    ...store.getRecords('events').filter(({ typeId }) => changedTypeIds.has(typeId)),
  ];
  return new Set([...calendars.map(({ id }) => id), ...affectedEvents.map(({ calendarId }) => calendarId)]);
}

/** Returns `{ addedCount, updatedCount, deletedCount, changedCalendarIds }` without changing `store`. */
export function previewRestore(store, records) {
  const mergeResult = getMergeResult(store, records);
  return {
    ...countChanges(store, mergeResult),
    changedCalendarIds: getChangedCalendarIds(store, mergeResult),
  };
}
