// Compares a file's events with the events that the user entered.
import { expandEvents, getFirstOccurrence } from '../../recurrence/expandEvents.js';
import { addDaysToDate } from '../../time/dates.js';
import { getWindow } from '../../time/zones.js';
import { isShift } from '../../events/classification.js';
import { getStartDate } from '../eventDates.js';

/** Two shifts at the same time are the same shift, whatever their titles. */
function getDuplicateKey({ event, startMs, endMs }) {
  return `${startMs}:${endMs}:${isShift(event) ? '' : event.title}`;
}

function getSeriesKey(event) {
  return `${getDuplicateKey(getFirstOccurrence(event, 'UTC'))}:${event.recurrence}`;
}

/** Returns `isDuplicate(event)` for `newEvents`: true if `ownEvents` already contain the event. */
export function createDuplicateCheck(newEvents, ownEvents) {
  const dates = newEvents.map(getStartDate).sort();
  if (dates.length === 0 || ownEvents.length === 0) return () => false;
  const range = { startDate: addDaysToDate(dates[0], -1), endDate: addDaysToDate(dates.at(-1), 2) };
  const occurrenceKeys = new Set(expandEvents(ownEvents, getWindow(range, 'UTC')).map(getDuplicateKey));
  const seriesKeys = new Set(ownEvents.filter(({ recurrence }) => recurrence).map(getSeriesKey));
  return (event) =>
    event.recurrence
      ? seriesKeys.has(getSeriesKey(event))
      : occurrenceKeys.has(getDuplicateKey(getFirstOccurrence(event, 'UTC')));
}

/** Returns the Set of dates on which time off replaced a shift of the calendar. */
export function getTimeOffDates(storedEvents, calendarId) {
  const replacedShifts = storedEvents.flatMap(({ timeOffDetails }) => timeOffDetails?.replacedShifts ?? []);
  return new Set(replacedShifts.filter((shift) => shift.calendarId === calendarId).map(({ date }) => date));
}
