import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { hasOverlap } from '../time/intervals.js';
import { convertWallInterval, toWallMs } from '../time/zones.js';

export const MIN_FREE_SLOT_MS = 30 * millisecondsInMinute;

/** A `freeWindowEnd` at or before `freeWindowStart` falls on the next day. */
function getFreeWindow({ date, timeZone, freeWindowStart, freeWindowEnd }) {
  const rolloverMs = freeWindowEnd <= freeWindowStart ? millisecondsInDay : 0;
  const wallEndMs = toWallMs(date, freeWindowEnd) + rolloverMs;
  return convertWallInterval(toWallMs(date, freeWindowStart), wallEndMs, timeZone);
}

/**
 * Returns the free window of `options.date` minus `busyIntervals`, as ordered `{ startMs, endMs }`
 * slots of at least 30 minutes. `busyIntervals` may overlap and be in any order. `options` is
 * `{ date, timeZone, freeWindowStart, freeWindowEnd }`.
 */
export function findFreeSlots(busyIntervals, options) {
  const freeWindow = getFreeWindow(options);
  const sortedIntervals = busyIntervals
    .filter((interval) => interval.endMs > interval.startMs && hasOverlap(interval, freeWindow))
    .sort((first, second) => first.startMs - second.startMs);

  const gaps = [];
  let gapStartMs = freeWindow.startMs;
  for (const { startMs, endMs } of sortedIntervals) {
    gaps.push({ startMs: gapStartMs, endMs: startMs });
    gapStartMs = Math.max(gapStartMs, endMs);
  }
  gaps.push({ startMs: gapStartMs, endMs: freeWindow.endMs });
  return gaps.filter(({ startMs, endMs }) => endMs - startMs >= MIN_FREE_SLOT_MS);
}
