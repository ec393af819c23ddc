import { getSeries, listSeriesDates } from '../recurrence/series.js';
import { addDaysToDate, fromEpochDay } from '../time/dates.js';
import { getZonedDate } from '../time/zones.js';

/** Returns the date of `event.start` in the event's zone. */
export function getStartDate({ allDay, start, tz }) {
  return allDay ? start : getZonedDate(Date.parse(start), tz);
}

/** Returns the last date on which an occurrence of `event` can start. */
export function getLastDate(event) {
  return event.recurrence ? fromEpochDay(getSeries(event).lastDay) : getStartDate(event);
}

/** Returns `YYYY-MM-DD`, or `null` if the calendar has no such day. `month` is 1 to 12. */
export function createDate(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return isValid ? getZonedDate(date.getTime(), 'UTC') : null;
}

/** True if `event`, single or recurring, has an occurrence that starts on `date`. */
export function occursOnDate(event, date) {
  if (!event.recurrence) return getStartDate(event) === date;
  const ruleDates = listSeriesDates(event, { startDate: date, endDate: addDaysToDate(date, 1) });
  return ruleDates.length > 0 && !event.exceptionDates.includes(date);
}

/** True if an occurrence of `event` starts from `startDate` up to the exclusive `endDate`. */
export function occursInRange(event, { startDate, endDate }) {
  if (!event.recurrence) return getStartDate(event) >= startDate && getStartDate(event) < endDate;
  const ruleDates = listSeriesDates(event, { startDate, endDate, limit: event.exceptionDates.length + 1 });
  return ruleDates.some((date) => !event.exceptionDates.includes(date));
}
