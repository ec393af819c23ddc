// The only module that converts between wall time and instants. A `wallMs` value is a wall-clock
// reading encoded as the epoch milliseconds of the same reading in UTC.
import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { fromEpochDay, fromMinuteOfDay, toMinuteOfDay } from './dates.js';

// Consecutive transitions in the IANA database are more than 6 days apart, so equal offsets at
// both ends of this interval mean that the offset is constant inside it.
const OFFSET_SAMPLE_INTERVAL_MS = 6 * millisecondsInDay;
const MAX_CACHED_ZONES = 1000;
const IANA_NAME_PATTERN = /^[A-Za-z][\w+-]*(\/[\w+-]+){0,2}$/;

const cachesByTimeZone = new Map();

function isSupportedByIntl(timeZone) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function getZoneCache(timeZone) {
  let cache = cachesByTimeZone.get(timeZone);
  if (cache === undefined) {
    if (cachesByTimeZone.size >= MAX_CACHED_ZONES) cachesByTimeZone.clear();
    cache = { timeZone, isSupported: isSupportedByIntl(timeZone), offsetsByEpochMinute: new Map() };
    cachesByTimeZone.set(timeZone, cache);
  }
  return cache;
}

function readCachedOffsetMs({ timeZone, offsetsByEpochMinute }, instantMs) {
  const epochMinute = Math.floor(instantMs / millisecondsInMinute);
  let offsetMs = offsetsByEpochMinute.get(epochMinute);
  if (offsetMs === undefined) {
    const offsetMinutes = tzOffset(timeZone, new Date(epochMinute * millisecondsInMinute));
    offsetMs = Number.isNaN(offsetMinutes) ? 0 : Math.round(offsetMinutes * millisecondsInMinute);
    offsetsByEpochMinute.set(epochMinute, offsetMs);
  }
  return offsetMs;
}

/** A synced zone that this runtime does not know is read as UTC, so its events remain visible. */
function getUtcOffsetMs(instantMs, timeZone) {
  const cache = getZoneCache(timeZone);
  if (!cache.isSupported) return 0;
  const sampleMs = Math.floor(instantMs / OFFSET_SAMPLE_INTERVAL_MS) * OFFSET_SAMPLE_INTERVAL_MS;
  const offsetMs = readCachedOffsetMs(cache, sampleMs);
  const isConstant = offsetMs === readCachedOffsetMs(cache, sampleMs + OFFSET_SAMPLE_INTERVAL_MS);
  return isConstant ? offsetMs : readCachedOffsetMs(cache, instantMs);
}

export function isValidTimeZone(timeZone) {
  return IANA_NAME_PATTERN.test(timeZone) && getZoneCache(timeZone).isSupported;
}

export function toWallMs(date, time) {
  return Date.parse(date) + toMinuteOfDay(time) * millisecondsInMinute;
}

export function convertInstantToWallMs(instantMs, timeZone) {
  return instantMs + getUtcOffsetMs(instantMs, timeZone);
}

/** A skipped wall time moves forward by the gap. A repeated wall time takes its first instant. */
export function convertWallToInstantMs(wallMs, timeZone) {
  const previousOffsetMs = getUtcOffsetMs(wallMs - millisecondsInDay, timeZone);
  const instantMs = wallMs - previousOffsetMs;
  const nextOffsetMs = getUtcOffsetMs(instantMs, timeZone);
  if (nextOffsetMs === previousOffsetMs) return instantMs;
  const isSkipped = getUtcOffsetMs(wallMs - nextOffsetMs, timeZone) !== nextOffsetMs;
  return isSkipped ? instantMs : wallMs - nextOffsetMs;
}

/** Returns `{ startMs, endMs }`. An interval that a skipped hour would invert keeps its wall length. */
export function convertWallInterval(wallStartMs, wallEndMs, timeZone) {
  const startMs = convertWallToInstantMs(wallStartMs, timeZone);
  const endMs = convertWallToInstantMs(wallEndMs, timeZone);
  return { startMs, endMs: endMs > startMs ? endMs : startMs + wallEndMs - wallStartMs };
}

export function toInstantMs(date, time, timeZone) {
  return convertWallToInstantMs(toWallMs(date, time), timeZone);
}

export function getZonedDate(instantMs, timeZone) {
  return fromEpochDay(Math.floor(convertInstantToWallMs(instantMs, timeZone) / millisecondsInDay));
}

export function getZonedTime(instantMs, timeZone) {
  return fromMinuteOfDay(Math.floor(convertInstantToWallMs(instantMs, timeZone) / millisecondsInMinute));
}

/** Converts a date range with an exclusive `endDate` to the window that `expandEvents` takes. */
export function getWindow({ startDate, endDate }, timeZone) {
  return {
    startMs: toInstantMs(startDate, '00:00', timeZone),
    endMs: toInstantMs(endDate, '00:00', timeZone),
    timeZone,
  };
}

export function toIsoString(instantMs) {
  return new Date(instantMs).toISOString();
}
