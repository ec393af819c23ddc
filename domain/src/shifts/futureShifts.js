// Treats single events and series alike, from a date on.
import { getEventSpan } from '../events/eventSpans.js';
import { planFutureEdit } from '../events/futureChanges.js';
import { planOccurrenceEdit } from '../events/occurrenceChanges.js';
import { listSeriesDates } from '../recurrence/series.js';

/** Returns the first date from `startDate` on which `event` starts, or `undefined`. */
export function findNextDate(event, startDate) {
  const dates = event.recurrence
    ? listSeriesDates(event, { startDate, limit: event.exceptionDates.length + 1 })
    : [getEventSpan(event).startDate];
  return dates.find((date) => date >= startDate && !event.exceptionDates.includes(date));
}

/** True when the series' rule generates `date`, even if `date` is an exception date. */
export function isSeriesDate(event, date) {
  return listSeriesDates(event, { startDate: date, limit: 1 })[0] === date;
}

/** Applies `edit` to a single event, or to a series from `occurrence` on. */
export function planEditFromOccurrence(occurrence, edit, context) {
  const planEdit = occurrence.event.recurrence ? planFutureEdit : planOccurrenceEdit;
  return planEdit(occurrence, edit, context);
}
