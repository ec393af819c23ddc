// Edits the span of an event draft. An all-day span keeps its times, so that they return when
// `allDay` is cleared.
import { millisecondsInDay } from 'date-fns/constants';

import { createShiftSpan, moveSpanToDate } from '../events/eventSpans.js';
import { addDaysToDate, fromMinuteOfDay, toMinuteOfDay } from '../time/dates.js';
import { getZonedDate, getZonedTime, toWallMs } from '../time/zones.js';

export const DEFAULT_TIMES = { startTime: '09:00', endTime: '10:00' };

const DEFAULT_DURATION_MINUTES = 60;
const LAST_HOUR = 23;

function getWallDurationMs({ startDate, startTime, endDate, endTime }) {
  return toWallMs(endDate, endTime) - toWallMs(startDate, startTime);
}

function getDefaultStartTime(date, nowMs, timeZone) {
  if (date !== getZonedDate(nowMs, timeZone)) return DEFAULT_TIMES.startTime;
  const nextHour = Math.floor(toMinuteOfDay(getZonedTime(nowMs, timeZone)) / 60) + 1;
  return fromMinuteOfDay(Math.min(nextHour, LAST_HOUR) * 60);
}

/** Omitted times default to one hour from the next full hour today, and from 09:00 on other dates. */
export function createDefaultSpan(date, times, { nowMs, timeZone }) {
  const startTime = times.startTime ?? getDefaultStartTime(date, nowMs, timeZone);
  const endTime = times.endTime ?? fromMinuteOfDay(toMinuteOfDay(startTime) + DEFAULT_DURATION_MINUTES);
  return createShiftSpan(date, { startTime, endTime }, timeZone);
}

/** Returns `endNotAfterStart`, `exceedsMaxDuration` or `null`. */
export function findSpanErrorCode(span) {
  if (span.allDay) return span.endDate > span.startDate ? null : 'endNotAfterStart';
  const durationMs = getWallDurationMs(span);
  if (durationMs <= 0) return 'endNotAfterStart';
  return durationMs > millisecondsInDay ? 'exceedsMaxDuration' : null;
}

/** Returns the end date as users read it: inclusive for an all-day span. */
export function getSpanLastDate({ allDay, endDate }) {
  return allDay ? addDaysToDate(endDate, -1) : endDate;
}

export function setSpanLastDate(span, lastDate) {
  return { ...span, endDate: span.allDay ? addDaysToDate(lastDate, 1) : lastDate };
}

/** Keeps the length of a valid span. An invalid span keeps its end, so that the move can correct it. */
export function setSpanStartDate(span, startDate) {
  return findSpanErrorCode(span) ? { ...span, startDate } : moveSpanToDate(span, startDate);
}

/** Keeps the length or the end, as `setSpanStartDate` does. */
export function setSpanStartTime(span, startTime) {
  if (findSpanErrorCode(span)) return { ...span, startTime };
  const wallEndMs = toWallMs(span.startDate, startTime) + getWallDurationMs(span);
  return {
    ...span,
    startTime,
    endDate: getZonedDate(wallEndMs, 'UTC'),
    endTime: getZonedTime(wallEndMs, 'UTC'),
  };
}

/** An overnight span returns to its start date when `endTime` moves past its start time. */
export function setSpanEndTime(span, endTime) {
  const endsOnStartDate = !findSpanErrorCode(span) && endTime > span.startTime;
  return { ...span, endTime, endDate: endsOnStartDate ? span.startDate : span.endDate };
}

/** A span of up to one day converts to one day. A longer span keeps its dates. */
export function setSpanAllDay(span, allDay) {
  const lastDate = getSpanLastDate(span);
  if (allDay) {
    const isMultiDay = getWallDurationMs(span) > millisecondsInDay;
    return setSpanLastDate({ ...span, allDay }, isMultiDay ? lastDate : span.startDate);
  }
  return lastDate > span.startDate
    ? { ...span, allDay, endDate: lastDate }
    : createShiftSpan(span.startDate, span, span.tz);
}

/** Moves an end that is at or before the start time on the same date to the next date. */
export function rollOverSpanEnd(span) {
  return span.allDay || span.endDate !== span.startDate
    ? span
    : createShiftSpan(span.startDate, span, span.tz);
}
