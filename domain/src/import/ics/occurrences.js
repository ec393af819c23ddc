// Adds single events for an entry or for the occurrences of a recurring entry.
// `context` is `{ builder, timeZone }`.
import { millisecondsInDay } from 'date-fns/constants';

import { getModulus } from '../../time/dates.js';
import { convertInstantToWallMs, getZonedDate } from '../../time/zones.js';
import { getMidnightDate } from './ruleParts.js';

/** Returns the date, in the zone of the series that starts at `start`, that `dateTime` refers to. */
export function getSeriesDate(dateTime, start) {
  const wallDate = getZonedDate(dateTime.wallMs, 'UTC');
  if (dateTime.isDate || dateTime.isFloating) return wallDate;
  if (start.isDate) return dateTime.zone.name === 'UTC' ? getMidnightDate(dateTime.instantMs) : wallDate;
  return start.zone.name ? getZonedDate(dateTime.instantMs, start.zone.name) : wallDate;
}

/** Returns the entry's length on the wall clock of its start. */
export function getWallDurationMs({ start, end }) {
  if (end.zone.name === start.zone.name) return end.wallMs - start.wallMs;
  if (!start.zone.name) return end.instantMs - start.instantMs;
  return convertInstantToWallMs(end.instantMs, start.zone.name) - start.wallMs;
}

/** Returns the entry's own start and end. A skipped hour that would invert them keeps the wall length. */
export function getEntryInterval(entry) {
  const { start, end } = entry;
  const endMs = end.instantMs > start.instantMs ? end.instantMs : start.instantMs + getWallDurationMs(entry);
  return { startMs: start.instantMs, endMs };
}

/** Returns a copy of `entry` that starts at `wallMs` in `zone` and has the same wall length. */
export function moveEntry(entry, wallMs, zone = entry.start.zone) {
  const [start, end] = [wallMs, wallMs + getWallDurationMs(entry)].map((boundaryMs) => ({
    ...entry.start,
    wallMs: boundaryMs,
    instantMs: zone.toInstantMs(boundaryMs),
    zone,
    isFloating: false,
  }));
  return { ...entry, start, end };
}

export function moveEntryToDate(entry, date) {
  return moveEntry(entry, Date.parse(date) + getModulus(entry.start.wallMs, millisecondsInDay));
}

/** Returns the occurrence of `entry` that an RDATE value adds. A bare date takes the entry's time. */
export function resolveAddition(entry, { start, end }) {
  if (entry.start.isDate || start.isDate) return moveEntryToDate(entry, getSeriesDate(start, entry.start));
  return end ? { ...entry, start, end } : moveEntry(entry, start.wallMs, start.zone);
}

/** Adds `entry` at its own start. `originalDate` is set for an occurrence of a series. */
export function addSingleEntry(entry, originalDate, { builder, timeZone }) {
  const { uid, title, noteText, isBusy, start } = entry;
  // UTC says nothing about where the work is done, and the night rule needs the local clock.
  const tz = start.zone.name === 'UTC' ? timeZone : (start.zone.name ?? timeZone);
  const date = getZonedDate(start.instantMs, start.isDate ? 'UTC' : tz);
  const identity = originalDate ? `${uid}:${originalDate}` : uid;
  if (entry.isCancelled) {
    builder.addCancellation({ identity, title, date });
    return;
  }
  const details = { identity, noteText, originalDate };
  builder.readOrSkip({ title, date }, () =>
    builder.addInterval(getEntryInterval(entry), { title, allDay: start.isDate, tz, isBusy }, details),
  );
}
