// A swap is an edit of one shift, `{ fields?, span }`: to another template, or to another date.
import { buildSingleEvent, createShiftSpan } from '../events/eventSpans.js';
import { getOccurrenceSpan, planOccurrenceEdit } from '../events/occurrenceChanges.js';
import { expandEvents, getFirstOccurrence, getOccurrenceKey } from '../recurrence/expandEvents.js';
import { findShiftConflicts, planConflictRemoval } from './conflicts.js';
import { listErasedNotes, planNoteTransfer } from './noteTransfer.js';
import { getTemplateFields } from './templates.js';

/** Between two templates of one calendar the shift keeps its own calendar, such as its rotation's. */
export function createTemplateSwap({ event, date }, template, templates) {
  const previousTemplate = templates.find(({ id }) => id === event.shiftTemplateId);
  const isSameJob = previousTemplate?.calendarId === template.calendarId;
  return {
    fields: {
      ...getTemplateFields(template),
      calendarId: isSameJob ? event.calendarId : template.calendarId,
    },
    span: createShiftSpan(date, template, event.tz),
  };
}

export function createDateSwap({ event }, date) {
  return { span: getOccurrenceSpan({ event, date }) };
}

/** Returns the swapped shift's conflict with the other occurrences of `events`, as a list of 0 or 1. */
export function findSwapConflicts({ occurrence, swap, events, timeZone }) {
  const shift = getFirstOccurrence(buildSingleEvent(occurrence.event, swap.span), timeZone);
  const otherOccurrences = expandEvents(events, {
    startMs: shift.startMs,
    endMs: shift.endMs,
    timeZone,
  }).filter((other) => getOccurrenceKey(other) !== getOccurrenceKey(occurrence));
  return findShiftConflicts([shift], otherOccurrences);
}

/** Applies `swap` to `occurrence` and removes what the result overlaps. */
export function planShiftSwap({ occurrence, swap, events, timeZone }, context) {
  const removals = planConflictRemoval(findSwapConflicts({ occurrence, swap, events, timeZone }), context);
  return [
    ...removals,
    ...planOccurrenceEdit(occurrence, swap, context),
    ...planNoteTransfer(listErasedNotes(removals, events, context), [], context),
  ];
}
