import { createDeleteChange, createPutChange } from '../records/changes.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { planOccurrenceCopy } from './occurrenceChanges.js';

function listRemovedOccurrences({ collection, previousRecord, record }) {
  if (collection !== 'events' || !previousRecord?.recurrence) return [];
  return record.exceptionDates
    .filter((date) => !previousRecord.exceptionDates.includes(date))
    .map((date) => ({ event: previousRecord, date }));
}

function getPreviousNotesById(appliedChanges, notesById) {
  const previousNotesById = new Map(notesById);
  for (const { id, previousRecord } of appliedChanges.filter(({ collection }) => collection === 'notes')) {
    if (previousRecord) previousNotesById.set(id, previousRecord);
    else previousNotesById.delete(id);
  }
  return previousNotesById;
}

/**
 * Plans the reversal of `appliedChanges`, each `{ collection, id, previousRecord, record }`.
 * An exception date is never removed, so a deleted occurrence returns as a single event.
 */
export function planUndo(appliedChanges, { notesById, createId }) {
  const previousContext = { notesById: getPreviousNotesById(appliedChanges, notesById), createId };
  const reversals = appliedChanges.map(({ collection, id, previousRecord }) =>
    previousRecord ? createPutChange(collection, previousRecord) : createDeleteChange(collection, id),
  );
  const restorations = appliedChanges
    .flatMap(listRemovedOccurrences)
    .flatMap((occurrence) => [
      ...planOccurrenceCopy(occurrence, {}, previousContext),
      createDeleteChange('notes', getOccurrenceKey(occurrence)),
    ]);
  return [...reversals, ...restorations];
}
