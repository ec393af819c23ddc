// Time off keeps a copy of each shift that it removes, so that the shift can be restored.
import { buildSingleEvent } from '../events/eventSpans.js';
import { planEventNote } from '../events/notes.js';
import { getOccurrenceSpan, planEventDeletion, planOccurrenceDeletion } from '../events/occurrenceChanges.js';
import { WORK_TYPE_ID } from '../records/builtInRecords.js';
import { createPutChange } from '../records/changes.js';
import { EVENT_DEFAULTS, replacedShiftSchema } from '../records/eventSchema.js';
import { getFirstOccurrence } from '../recurrence/expandEvents.js';
import { findShiftConflicts } from '../shifts/conflicts.js';
import { getPaidMinutes } from '../shifts/hours.js';
import { listErasedNotes, planNoteTransfer } from '../shifts/noteTransfer.js';
import { addDaysToDate } from '../time/dates.js';
import { listShiftsInRange } from './shiftOccurrences.js';

/** Lists an occurrence for each shift that `event` replaced, with its stored copy as `replacedShift`. */
export function listReplacedShifts(event) {
  return (event.timeOffDetails?.replacedShifts ?? []).map((replacedShift) => {
    const { fields, calendarId, date } = replacedShift;
    const shiftEvent = { ...EVENT_DEFAULTS, ...fields, calendarId, typeId: WORK_TYPE_ID };
    return { ...getFirstOccurrence(shiftEvent, fields.tz), date, replacedShift };
  });
}

/**
 * Leaves out a replaced shift that overlaps one of `events`, which was entered since, or that is
 * in `events` again because another device edited it later.
 */
export function listRestorableShifts(event, events) {
  const replacedShifts = listReplacedShifts(event).filter(
    (shift) => !events.some(({ id }) => id === shift.event.id),
  );
  if (replacedShifts.length === 0) return [];
  const range = { startDate: addDaysToDate(event.start, -1), endDate: addDaysToDate(event.end, 1) };
  const conflicts = findShiftConflicts(replacedShifts, listShiftsInRange(events, range));
  return replacedShifts.filter((shift) => !conflicts.some((conflict) => conflict.shift === shift));
}

/** Returns the `changes` that remove the shift `occurrence` and keep its note, and its `replacedShift`. */
export function planShiftReplacement(occurrence, context) {
  const { event, date } = occurrence;
  const removal = planOccurrenceDeletion(occurrence, context);
  const noteTransfer = planNoteTransfer(listErasedNotes(removal, [event], context), [], context);
  // The id is chosen now, so that two devices that restore the shift create the same event.
  const fields = event.recurrence
    ? buildSingleEvent(
        { ...event, id: context.createId(), recurrenceParentId: event.id },
        getOccurrenceSpan(occurrence),
      )
    : event;
  const replacedShift = replacedShiftSchema.parse({
    date,
    calendarId: event.calendarId,
    paidMinutes: getPaidMinutes(occurrence),
    fields,
    noteEventId: noteTransfer.find(({ collection }) => collection === 'events')?.id,
  });
  return { changes: [...removal, ...noteTransfer], replacedShift };
}

/** Restores an item of `listReplacedShifts` with its note. A note event that was moved stays where it is. */
export function planShiftRestoration({ event, date, replacedShift }, events, context) {
  const { notesById } = context;
  const noteEvent = events.find(
    ({ id, start }) => id === replacedShift.noteEventId && start === date && notesById.has(id),
  );
  const noteText = notesById.get(noteEvent?.id ?? event.recurrenceParentId)?.text;
  return [
    createPutChange('events', event),
    ...(noteEvent ? planEventDeletion(noteEvent, context) : []),
    ...(noteText ? planEventNote(event.id, noteText) : []),
  ];
}
