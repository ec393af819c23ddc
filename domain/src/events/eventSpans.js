// A span is an event's position as the user enters it:
// `{ allDay, startDate, startTime, endDate, endTime, tz }`. An all-day span has an exclusive
// `endDate` and ignores the times.
import { formatRule, parseRule } from '../recurrence/rule.js';
import { getWallSpan, listSeriesDates } from '../recurrence/series.js';
import { EVENT_DEFAULTS } from '../records/eventSchema.js';
import { addDaysToDate, countDaysBetween } from '../time/dates.js';
import { convertWallInterval, getZonedDate, getZonedTime, toIsoString, toWallMs } from '../time/zones.js';

/** Returns the span of the event's first occurrence, in `event.tz`. */
export function getEventSpan(event) {
  const { wallStartMs, wallDurationMs } = getWallSpan(event);
  return {
    allDay: event.allDay,
    startDate: getZonedDate(wallStartMs, 'UTC'),
    startTime: getZonedTime(wallStartMs, 'UTC'),
    endDate: getZonedDate(wallStartMs + wallDurationMs, 'UTC'),
    endTime: getZonedTime(wallStartMs + wallDurationMs, 'UTC'),
    tz: event.tz,
  };
}

/** An `endTime` at or before `startTime` falls on the next day. */
export function createShiftSpan(date, { startTime, endTime }, timeZone) {
  const endDate = endTime <= startTime ? addDaysToDate(date, 1) : date;
  return { allDay: false, startDate: date, startTime, endDate, endTime, tz: timeZone };
}

export function moveSpanToDate(span, startDate) {
  return {
    ...span,
    startDate,
    endDate: addDaysToDate(startDate, countDaysBetween(span.startDate, span.endDate)),
  };
}

/** Returns the event fields `{ allDay, start, end, tz }` for a span. */
export function convertSpanToFields({ allDay, startDate, startTime, endDate, endTime, tz }) {
  if (allDay) return { allDay, start: startDate, end: endDate, tz };
  const { startMs, endMs } = convertWallInterval(
    toWallMs(startDate, startTime),
    toWallMs(endDate, endTime),
    tz,
  );
  return { allDay, start: toIsoString(startMs), end: toIsoString(endMs), tz };
}

/** Returns a non-recurring event with `fields`, positioned at `span`. */
export function buildSingleEvent(fields, span) {
  return { ...EVENT_DEFAULTS, ...fields, ...convertSpanToFields(span), recurrence: null, exceptionDates: [] };
}

function preservesWallTimes(event, span) {
  const { startTime, endTime } = getEventSpan(event);
  return span.allDay || (startTime === span.startTime && endTime === span.endTime);
}

/**
 * Returns the events that represent `fields` at `span`: normally one, with `fields.id`.
 *
 * A series reads its wall times from its stored instants. If a skipped hour moves the first
 * occurrence, it would move all later ones too, so that occurrence becomes a separate single event
 * and the series starts at the next one.
 */
export function buildEvents(fields, span, createId) {
  const event = { ...EVENT_DEFAULTS, ...fields, ...convertSpanToFields(span) };
  if (!event.recurrence || preservesWallTimes(event, span)) return [event];

  const firstDates = listSeriesDates(event, { limit: 2 });
  const nextDate = firstDates.find((date) => date > span.startDate);
  if (!nextDate) return [event];
  const series = { ...event, ...convertSpanToFields(moveSpanToDate(span, nextDate)) };
  if (firstDates[0] === nextDate) return [series];

  const rule = parseRule(event.recurrence);
  const remainingSeries = {
    ...series,
    recurrence: formatRule({ ...rule, count: rule.count && rule.count - 1 }),
  };
  if (event.exceptionDates.includes(span.startDate)) return [remainingSeries];
  return [
    remainingSeries,
    buildSingleEvent({ ...fields, id: createId(), recurrenceParentId: event.id }, span),
  ];
}
