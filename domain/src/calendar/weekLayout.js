// A segment is `{ interval, start, end, laneIndex, laneCount }`: the position of an interval on one
// axis, with an exclusive `end`. Overlapping segments lie side by side in `laneCount` lanes.
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { addDaysToDate, countDaysBetween } from '../time/dates.js';
import { hasOverlap } from '../time/intervals.js';
import { convertInstantToWallMs, getWindow, getZonedDate, toWallMs } from '../time/zones.js';

/** Splits segments, ordered by start, into groups that do not overlap each other. */
function groupOverlappingSegments(segments) {
  const groups = [];
  let groupEnd = -Infinity;
  for (const segment of segments) {
    if (segment.start >= groupEnd) groups.push([]);
    groups.at(-1).push(segment);
    groupEnd = Math.max(groupEnd, segment.end);
  }
  return groups;
}

function assignGroupLanes(segments) {
  const laneEnds = [];
  const laneIndexes = segments.map(({ start, end }) => {
    const freeIndex = laneEnds.findIndex((laneEnd) => laneEnd <= start);
    const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
    laneEnds[laneIndex] = end;
    return laneIndex;
  });
  return segments.map((segment, index) => ({
    ...segment,
    laneIndex: laneIndexes[index],
    laneCount: laneEnds.length,
  }));
}

function assignLanes(segments) {
  const sortedSegments = [...segments].sort(
    (first, second) => first.start - second.start || second.end - first.end,
  );
  return groupOverlappingSegments(sortedSegments).flatMap(assignGroupLanes);
}

function clipToDay(interval, { date, window, minDurationMinutes }) {
  const getWallMinute = (instantMs) =>
    (convertInstantToWallMs(instantMs, window.timeZone) - toWallMs(date, '00:00')) / millisecondsInMinute;
  const startMinute = interval.startMs <= window.startMs ? 0 : getWallMinute(interval.startMs);
  const endMinute = interval.endMs >= window.endMs ? minutesInDay : getWallMinute(interval.endMs);
  const start = Math.min(startMinute, minutesInDay - minDurationMinutes);
  return {
    interval,
    start,
    // In a repeated hour, `endMinute` can also be less than `startMinute`.
    end: Math.max(endMinute, start + minDurationMinutes),
    startsEarlier: interval.startMs < window.startMs,
    endsLater: interval.endMs > window.endMs,
  };
}

/**
 * Returns the segments of `intervals` on `date`, in wall-clock minutes from midnight, each at least
 * `minDurationMinutes` long. `startsEarlier` and `endsLater` mark an interval that exceeds the date.
 */
export function layOutDay(intervals, { date, timeZone, minDurationMinutes }) {
  const window = getWindow({ startDate: date, endDate: addDaysToDate(date, 1) }, timeZone);
  return assignLanes(
    intervals
      .filter((interval) => hasOverlap(interval, window))
      .map((interval) => clipToDay(interval, { date, window, minDurationMinutes })),
  );
}

/** Returns the segments of `intervals` across the consecutive `dates`, as indexes into `dates`. */
export function layOutDateSpans(intervals, { dates, timeZone }) {
  const getDateIndex = (instantMs) => countDaysBetween(dates[0], getZonedDate(instantMs, timeZone));
  const segments = intervals.map((interval) => ({
    interval,
    start: Math.max(0, getDateIndex(interval.startMs)),
    end: Math.min(dates.length, getDateIndex(interval.endMs - 1) + 1),
  }));
  return assignLanes(segments.filter(({ start, end }) => start < end));
}
