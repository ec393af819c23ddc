import { daysInWeek, minutesInHour } from 'date-fns/constants';

export const HOUR_AXIS_WIDTH = 36;
export const BLOCK_RADIUS = 6;
export const BLOCK_LINE_HEIGHT = 13;

/** Returns the `{ left, width }` of a segment from `layOutDateSpans` in a row of one week. */
export function getSpanFrame({ start, end }) {
  return { left: `${(100 * start) / daysInWeek}%`, width: `${(100 * (end - start)) / daysInWeek}%` };
}

/** Returns the `{ top, height }` of a segment, with a gap of 1 point to the segment after it. */
export function getSegmentFrame({ start, end }, hourHeight) {
  return {
    top: (start / minutesInHour) * hourHeight + 1,
    height: ((end - start) / minutesInHour) * hourHeight - 1,
  };
}
