import { isHealthType, MAX_EXCEPTION_DATES, mergeExceptionDates } from '@daymoon/domain';

import { mapCollections } from './collections.js';

export const MAX_EVENTS_PER_ACCOUNT = 200_000;

/** Returns `storedRecord` itself when the upload changes nothing. */
function mergeRecord(collection, storedRecord, uploadedRecord) {
  if (storedRecord && storedRecord.updatedAt >= uploadedRecord.updatedAt) {
    return mergeExceptionDates(storedRecord, uploadedRecord);
  }
  const record = mergeExceptionDates(uploadedRecord, storedRecord);
  return collection === 'events' && record.deleted ? { ...record, title: '' } : record;
}

function countLiveRecord(record) {
  return record && !record.deleted ? 1 : 0;
}

/** `eventCount` is the number of events that the account would have with `event`. */
function findEventRejection(event, { calendars, eventTypes }, eventCount) {
  const { calendarId, typeId, exceptionDates } = event;
  if (!calendars.has(calendarId)) {
    return { code: 'unknown_calendar', message: `calendarId: no calendar has the id "${calendarId}"` };
  }
  if (!eventTypes.has(typeId)) {
    return { code: 'unknown_type', message: `typeId: no event type has the id "${typeId}"` };
  }
  if (isHealthType(eventTypes.get(typeId))) {
    return { code: 'private_type', message: 'typeId: must not be a type of the kind period or poop' };
  }
  if (exceptionDates.length > MAX_EXCEPTION_DATES) {
    const message = `exceptionDates: must hold at most ${MAX_EXCEPTION_DATES} dates, stored ones included`;
    return { code: 'invalid_record', message };
  }
  if (eventCount > MAX_EVENTS_PER_ACCOUNT) {
    const message = `events: an account holds at most ${MAX_EVENTS_PER_ACCOUNT} events`;
    return { code: 'event_limit_exceeded', message };
  }
  return null;
}

/**
 * Merges the result of `parseBatch` into `storedRecords`, which has a Map by id for each collection
 * with at least the records that the batch names or references. It is not modified.
 *
 * Returns `mergedRecords` in the same shape, `changedRecords` with an array for each collection,
 * all `rejectedRecords`, and the new `eventCount`.
 */
export function mergeBatch(batch, storedRecords, storedEventCount) {
  const mergedRecords = mapCollections((collection) => new Map(storedRecords[collection]));
  const rejectedRecords = [...batch.rejectedRecords];
  let eventCount = storedEventCount;

  for (const { collection, record: uploadedRecord } of batch.uploads) {
    const { id } = uploadedRecord;
    const previousRecord = mergedRecords[collection].get(id);
    const record = mergeRecord(collection, previousRecord, uploadedRecord);
    if (record === previousRecord) continue;

    if (collection === 'events') {
      const newEventCount = eventCount + countLiveRecord(record) - countLiveRecord(previousRecord);
      const rejection = findEventRejection(record, mergedRecords, newEventCount);
      if (rejection) {
        rejectedRecords.push({ collection, id, ...rejection });
        continue;
      }
      eventCount = newEventCount;
    }
    mergedRecords[collection].set(id, record);
  }

  const changedRecords = mapCollections((collection) =>
    [...mergedRecords[collection].values()].filter(
      (record) => record !== storedRecords[collection].get(record.id),
    ),
  );
  return { mergedRecords, changedRecords, rejectedRecords, eventCount };
}
