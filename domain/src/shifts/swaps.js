// A swap is an edit of one shift, `{ fields?, span }`: to another template, or to another date.
import { buildSingleEvent, createShiftSpan } from '../events/eventSpans.js';
import {
  getOccurrenceSpan,
  planOccurrenceDeletion,
  planOccurrenceEdit,
} from '../events/occurrenceChanges.js';
import { listShiftsInRange } from '../pay/shiftOccurrences.js';
import { getTimeOffRange, planTimeOff } from '../pay/timeOffChanges.js';
import { expandEvents, getFirstOccurrence, getOccurrenceKey } from '../recurrence/expandEvents.js';
import { addDaysToDate, countDaysBetween } from '../time/dates.js';
import { getZonedDate } from '../time/zones.js';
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
      isBusy: true,
    },
    span: createShiftSpan(date, template, event.tz),
  };
}

/** `targetDate` is in the device's `timeZone`, in which the shift can start on another date than in its own. */
export function createDateSwap({ event, date, startMs }, targetDate, timeZone) {
  const offsetDays = countDaysBetween(getZonedDate(startMs, timeZone), targetDate);
  return { span: getOccurrenceSpan({ event, date: addDaysToDate(date, offsetDays) }) };
}

/**
 * Returns the swapped shift's conflict with the other occurrences of `events`, as a list of 0 or 1.
 * A shift that stays on its date does not conflict with the all-day events that were already there.
 */
export function findSwapConflicts({ occurrence, swap, events, timeZone }) {
  const shift = getFirstOccurrence(buildSingleEvent(occurrence.event, swap.span), timeZone);
  const { startMs, endMs } = shift;
  const otherOccurrences = expandEvents(events, { startMs, endMs, timeZone })
    .filter((other) => getOccurrenceKey(other) !== getOccurrenceKey(occurrence))
    .filter(({ event }) => !event.allDay || shift.date !== occurrence.date);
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

/** Replaces the shifts on the date of `occurrence` with time off. The shifts of other calendars stay. */
export function planDayOff({ occurrence: { event, date }, kind, isPaid, events, timeZone }, context) {
  const timeOff = { kind, isPaid, firstDate: date, lastDate: date, calendarId: event.calendarId };
  const keptShiftKeys = listShiftsInRange(events, getTimeOffRange(timeOff))
    .filter((shift) => shift.event.calendarId !== event.calendarId)
    .map(getOccurrenceKey);
  return planTimeOff({ timeOff: { ...timeOff, keptShiftKeys }, events, timeZone }, context);
}

/** Removes one shift without counting time off. */
export function planShiftRemoval(occurrence, context) {
  const removals = planOccurrenceDeletion(occurrence, context);
  return [
    ...removals,
    ...planNoteTransfer(listErasedNotes(removals, [occurrence.event], context), [], context),
  ];
}
