import { convertSpanToFields } from '../events/eventSpans.js';
import { expandEvents, getFirstOccurrence, getOccurrenceKey } from '../recurrence/expandEvents.js';
import { addDaysToDate } from '../time/dates.js';
import { hasOverlap } from '../time/intervals.js';
import { getWindow } from '../time/zones.js';
import { findSpanErrorCode } from './draftSpans.js';

const MAX_OVERLAP_RANGE_DAYS = 62;

/** Returns the occurrence of a series that starts on `date`, the only one of a single event, or `null`. */
export function findOccurrence(event, date, timeZone) {
  if (!event) return null;
  if (!event.recurrence) return getFirstOccurrence(event, timeZone);
  const range = { startDate: date, endDate: addDaysToDate(date, 1) };
  const occurrences = expandEvents([event], getWindow(range, event.allDay ? timeZone : event.tz));
  return occurrences.find((occurrence) => occurrence.date === date) ?? null;
}

/** Returns the occurrence that an event with `fields` would have at `span`. */
export function getSpanOccurrence(span, fields) {
  return getFirstOccurrence({ ...fields, ...convertSpanToFields(span) }, span.tz);
}

/** Returns a date range that contains the first 62 days of `span` in every time zone. */
export function getOverlapRange({ startDate, endDate }) {
  const maxEndDate = addDaysToDate(startDate, MAX_OVERLAP_RANGE_DAYS);
  return {
    startDate: addDaysToDate(startDate, -2),
    endDate: addDaysToDate(endDate < maxEndDate ? endDate : maxEndDate, 3),
  };
}

/** Lists the busy `occurrences` that a busy draft overlaps, other than the one being edited. */
export function listDraftOverlaps({ span, isBusy }, occurrences, editedOccurrence) {
  if (!isBusy || findSpanErrorCode(span)) return [];
  const interval = getSpanOccurrence(span);
  const editedKey = editedOccurrence && getOccurrenceKey(editedOccurrence);
  return occurrences.filter(
    (occurrence) =>
      occurrence.event.isBusy &&
      hasOverlap(occurrence, interval) &&
      getOccurrenceKey(occurrence) !== editedKey,
  );
}
