// An interval is `{ startMs, endMs }` in epoch milliseconds, with an exclusive end.
import { millisecondsInMinute } from 'date-fns/constants';

export function getDurationMinutes({ startMs, endMs }) {
  return Math.floor((endMs - startMs) / millisecondsInMinute);
}

/** Intervals that only touch do not overlap. */
export function hasOverlap(first, second) {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

export function getOverlapMinutes(first, second) {
  const overlapMs = Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
  return Math.max(0, overlapMs / millisecondsInMinute);
}
