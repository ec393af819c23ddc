import { millisecondsInMinute } from 'date-fns/constants';

import { isShift } from '../events/classification.js';
import { getPaidMinutes } from '../shifts/hours.js';
import { countDaysBetween, isDateInRange } from '../time/dates.js';
import { getZonedDate } from '../time/zones.js';

// A start on a later date is counted down in minutes only when it is this close.
const MAX_OVERNIGHT_COUNTDOWN_MINUTES = 12 * 60;

/**
 * Returns the running or next shift among `occurrences`, which are ordered by start. Without one,
 * returns the running or next timed event, or `undefined`. A timed shift takes precedence over the
 * all-day work day on which it starts.
 */
export function findUpcomingOccurrence(occurrences, nowMs) {
  const remainingOccurrences = occurrences.filter(({ endMs }) => endMs > nowMs);
  const shifts = remainingOccurrences.filter(({ event }) => isShift(event));
  if (shifts.length === 0) return remainingOccurrences.find(({ event }) => !event.allDay);
  return shifts.find(({ event, startMs }) => !event.allDay && startMs < shifts[0].endMs) ?? shifts[0];
}

/**
 * Returns how far an occurrence that has not ended is from `nowMs`: `{ status, minutes }` with the
 * status `'running'` (until its end) or `'imminent'` (until its start), or `{ status: 'later', dayCount }`.
 */
export function getCountdown({ event, startMs, endMs }, { nowMs, timeZone }) {
  const countMinutesUntil = (instantMs) => Math.ceil((instantMs - nowMs) / millisecondsInMinute);
  const dayCount = Math.max(
    0,
    countDaysBetween(getZonedDate(nowMs, timeZone), getZonedDate(startMs, timeZone)),
  );
  if (event.allDay) return { status: 'later', dayCount };
  if (startMs <= nowMs) return { status: 'running', minutes: countMinutesUntil(endMs) };
  const minutes = countMinutesUntil(startMs);
  const isImminent = dayCount === 0 || minutes <= MAX_OVERNIGHT_COUNTDOWN_MINUTES;
  return isImminent ? { status: 'imminent', minutes } : { status: 'later', dayCount };
}

/** Sums the paid minutes of the shifts whose start date, in their own zone, is in `weekRange`. */
export function getWeekPaidMinutes(occurrences, weekRange) {
  return occurrences
    .filter(({ event, date }) => isShift(event) && isDateInRange(date, weekRange))
    .reduce((totalMinutes, occurrence) => totalMinutes + getPaidMinutes(occurrence), 0);
}
