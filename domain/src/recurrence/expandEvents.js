import { millisecondsInDay } from 'date-fns/constants';

import { fromEpochDay } from '../time/dates.js';
import { hasOverlap } from '../time/intervals.js';
import { convertWallInterval, getZonedDate } from '../time/zones.js';
import { listRuleDays } from './ruleDays.js';
import { getSeries } from './series.js';

/** Returns the occurrence at the event's own `start` and `end`. */
export function getFirstOccurrence(event, timeZone) {
  const startMs = Date.parse(event.start);
  const endMs = Date.parse(event.end);
  return event.allDay
    ? { event, date: event.start, ...convertWallInterval(startMs, endMs, timeZone) }
    : { event, date: getZonedDate(startMs, event.tz), startMs, endMs };
}

function listSeriesOccurrences(event, { firstDay, lastDay, timeZone }) {
  const series = getSeries(event);
  const wallTimeZone = event.allDay ? timeZone : event.tz;
  const days = listRuleDays(series.rule, {
    startDay: series.startDay,
    firstDay: firstDay - Math.floor((series.timeOfDayMs + series.wallDurationMs) / millisecondsInDay),
    lastDay: Math.min(lastDay, series.lastDay),
  });

  const occurrences = [];
  for (const day of days) {
    const date = fromEpochDay(day);
    if (series.exceptionDates.has(date)) continue;
    const wallStartMs = day * millisecondsInDay + series.timeOfDayMs;
    const { startMs, endMs } = convertWallInterval(
      wallStartMs,
      wallStartMs + series.wallDurationMs,
      wallTimeZone,
    );
    occurrences.push({ event, date, startMs, endMs });
  }
  return occurrences;
}

/**
 * Returns the occurrences `{ event, date, startMs, endMs }` that overlap `window`, ordered by start.
 * `date` is the start date in `event.tz`. All-day events span midnight to midnight in `window.timeZone`.
 */
export function expandEvents(events, window) {
  // The margin of one day on each side covers every UTC offset.
  const firstDay = Math.floor(window.startMs / millisecondsInDay) - 1;
  const lastDay = Math.floor(window.endMs / millisecondsInDay) + 1;
  const startDate = fromEpochDay(firstDay);
  const endDate = fromEpochDay(lastDay + 1);

  const occurrences = [];
  const addIfOverlapping = (occurrence) => {
    if (hasOverlap(occurrence, window)) occurrences.push(occurrence);
  };
  for (const event of events) {
    if (event.deleted || event.start >= endDate) continue;
    if (event.recurrence) {
      listSeriesOccurrences(event, { firstDay, lastDay, timeZone: window.timeZone }).forEach(
        addIfOverlapping,
      );
    } else if (event.end >= startDate) {
      addIfOverlapping(getFirstOccurrence(event, window.timeZone));
    }
  }
  return occurrences.sort((first, second) => first.startMs - second.startMs || first.endMs - second.endMs);
}

/** Returns a string that identifies an occurrence among one owner's events. */
export function getOccurrenceKey({ event, date }) {
  return `${event.id}:${date}`;
}
