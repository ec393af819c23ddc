import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { isShift } from '../events/classification.js';
import { isNightShift } from '../shifts/hours.js';
import { addDaysToDate, listDates } from '../time/dates.js';
import { hasOverlap } from '../time/intervals.js';
import { getWindow } from '../time/zones.js';
import { findFreeSlots } from './freeSlots.js';

const SLEEP_DURATION_MS = 8 * millisecondsInHour;
const START_TIME_STEP_MS = 15 * millisecondsInMinute;

/** Extends `range` to the dates whose occurrences can affect its free slots. */
export function getFreeTimeInputRange({ startDate, endDate }) {
  // A free window can cross midnight at either end, and a night shift can end on the day before one.
  return { startDate: addDaysToDate(startDate, -2), endDate: addDaysToDate(endDate, 1) };
}

/** Rounds `nowMs` up to a quarter of an hour, the earliest start that is still worth suggesting. */
export function getEarliestStartMs(nowMs) {
  return Math.ceil(nowMs / START_TIME_STEP_MS) * START_TIME_STEP_MS;
}

/** Returns the 8 hours after each night shift among `occurrences`. */
export function listSleepIntervals(occurrences) {
  return occurrences
    .filter((occurrence) => occurrence.event.isBusy && isShift(occurrence.event) && isNightShift(occurrence))
    .map(({ endMs }) => ({ startMs: endMs, endMs: endMs + SLEEP_DURATION_MS }));
}

export function markSlotAfterNightShift(slot, sleepIntervals) {
  const containsSlotStart = ({ startMs, endMs }) => startMs <= slot.startMs && slot.startMs < endMs;
  return { ...slot, isAfterNightShift: sleepIntervals.some(containsSlotStart) };
}

/**
 * Returns the `{ date, startMs, endMs, isAfterNightShift }` slots that `occurrences`, of any number
 * of people, leave free on `dates`. `date` is that of the slot's free window. No slot starts before
 * `earliestStartMs`, if given. The remaining options are those of `findFreeSlots`.
 */
export function findCommonFreeSlots(occurrences, options) {
  const { dates, earliestStartMs = -Infinity, sleepAfterNightsEnabled, ...windowOptions } = options;
  const sleepIntervals = listSleepIntervals(occurrences);
  const busyIntervals = [
    { startMs: -Infinity, endMs: earliestStartMs },
    ...occurrences.filter(({ event }) => event.isBusy),
    ...(sleepAfterNightsEnabled ? sleepIntervals : []),
  ];

  return dates.flatMap((date) =>
    findFreeSlots(busyIntervals, { ...windowOptions, date }).map((slot) =>
      markSlotAfterNightShift({ date, ...slot }, sleepIntervals),
    ),
  );
}

/** Returns the common slots that overlap `range`, including those of the previous day's free window. */
export function findFreeSlotsInRange(occurrences, range, options) {
  const dates = listDates(addDaysToDate(range.startDate, -1), range.endDate);
  const window = getWindow(range, options.timeZone);
  return findCommonFreeSlots(occurrences, { ...options, dates }).filter((slot) => hasOverlap(slot, window));
}
