import { millisecondsInDay } from 'date-fns/constants';

import { fromEpochDay, MAX_DATE, MIN_DATE, toEpochDay } from '../time/dates.js';
import { convertInstantToWallMs, convertWallToInstantMs } from '../time/zones.js';
import { parseRule } from './rule.js';
import { applyStartDefaults, listRuleDays } from './ruleDays.js';

const MAX_EPOCH_DAY = toEpochDay(MAX_DATE);

// Event records are immutable, so the object identity is a valid cache key.
const seriesByEvent = new WeakMap();

/** Returns the event's start and length on the wall clock of `event.tz`. */
export function getWallSpan({ allDay, start, end, tz }) {
  const startMs = Date.parse(start);
  const endMs = Date.parse(end);
  if (allDay) return { wallStartMs: startMs, wallDurationMs: endMs - startMs };
  const wallStartMs = convertInstantToWallMs(startMs, tz);
  const wallDurationMs = convertInstantToWallMs(endMs, tz) - wallStartMs;
  // An event inside a repeated hour can end at an earlier wall time than it starts.
  return { wallStartMs, wallDurationMs: wallDurationMs > 0 ? wallDurationMs : endMs - startMs };
}

function resolveUntilDay(until, timeOfDayMs, timeZone) {
  if (!until.includes('T')) return toEpochDay(until);
  const untilMs = until.endsWith('Z')
    ? Date.parse(until)
    : convertWallToInstantMs(Date.parse(`${until}Z`), timeZone);
  const untilDay = Math.floor(convertInstantToWallMs(untilMs, timeZone) / millisecondsInDay);
  const startMs = convertWallToInstantMs(untilDay * millisecondsInDay + timeOfDayMs, timeZone);
  return startMs <= untilMs ? untilDay : untilDay - 1;
}

function resolveLastDay(rule, { startDay, timeOfDayMs, timeZone }) {
  if (rule.until !== null) return Math.min(resolveUntilDay(rule.until, timeOfDayMs, timeZone), MAX_EPOCH_DAY);
  if (rule.count === null) return MAX_EPOCH_DAY;
  const days = listRuleDays(rule, {
    startDay,
    firstDay: startDay,
    lastDay: MAX_EPOCH_DAY,
    limit: rule.count,
  });
  return days.at(-1) ?? startDay - 1;
}

function compileSeries(event) {
  const { wallStartMs, wallDurationMs } = getWallSpan(event);
  const startDay = Math.floor(wallStartMs / millisecondsInDay);
  const timeOfDayMs = wallStartMs - startDay * millisecondsInDay;
  const rule = applyStartDefaults(parseRule(event.recurrence), startDay);
  const lastDay = resolveLastDay(rule, { startDay, timeOfDayMs, timeZone: event.tz });
  return {
    rule,
    startDay,
    lastDay,
    timeOfDayMs,
    wallDurationMs,
    exceptionDates: new Set(event.exceptionDates),
  };
}

/** Returns the parsed form of a recurring event, with COUNT or UNTIL resolved to `lastDay`. */
export function getSeries(event) {
  if (!seriesByEvent.has(event)) seriesByEvent.set(event, compileSeries(event));
  return seriesByEvent.get(event);
}

/**
 * Lists at most `limit` dates that the event's rule generates from `startDate` up to the exclusive
 * `endDate`. Exception dates are included, as they are in COUNT.
 */
export function listSeriesDates(event, { startDate = MIN_DATE, endDate, limit }) {
  const { rule, startDay, lastDay } = getSeries(event);
  return listRuleDays(rule, {
    startDay,
    firstDay: toEpochDay(startDate),
    lastDay: endDate ? Math.min(lastDay, toEpochDay(endDate) - 1) : lastDay,
    limit,
  }).map(fromEpochDay);
}
