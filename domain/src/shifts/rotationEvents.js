// A rotation's shifts are one series for each working day of its pattern.
import { buildEvents, buildSingleEvent, createShiftSpan, getEventSpan } from '../events/eventSpans.js';
import { getOccurrenceSpan } from '../events/occurrenceChanges.js';
import { listReplacedShifts } from '../pay/replacedShifts.js';
import { mergeExceptionDates } from '../records/changes.js';
import { formatRule } from '../recurrence/rule.js';
import { getSeries } from '../recurrence/series.js';
import { addDaysToDate, countDaysBetween, getModulus, MAX_DATE, toEpochDay } from '../time/dates.js';
import { isSeriesDate } from './futureShifts.js';
import { getRotationPattern } from './rotationPattern.js';
import { getTemplateFields } from './templates.js';

const COMPARED_FIELDS = [
  'start',
  'end',
  'title',
  'typeId',
  'calendarId',
  'shiftLabel',
  'breakMinutes',
  'payMultiplier',
];

/** Returns the events for the rotation's shifts from `startDate`, which defaults to its first date. */
export function buildRotationEvents(
  { rotation, templates, timeZone, startDate = rotation.firstDate },
  createId,
) {
  const { id: rotationId, calendarId, shiftTemplateIds, firstDate, lastDate } = rotation;
  const rotationLengthDays = shiftTemplateIds.length;
  const recurrence = formatRule({ frequency: 'DAILY', interval: rotationLengthDays, until: lastDate });
  const startIndex = countDaysBetween(firstDate, startDate);

  return getRotationPattern(shiftTemplateIds, templates).flatMap((template, index) => {
    const date = addDaysToDate(startDate, getModulus(index - startIndex, rotationLengthDays));
    if (!template || date > (lastDate ?? MAX_DATE)) return [];
    const fields = { ...getTemplateFields(template), id: createId(), calendarId, rotationId, recurrence };
    return buildEvents(fields, createShiftSpan(date, template, timeZone), createId);
  });
}

/** Returns unsaved `events` without their shifts on `dates`. */
export function excludeShiftDates(events, dates) {
  return events
    .filter((event) => event.recurrence || !dates.includes(getEventSpan(event).startDate))
    .map((event) => {
      const exceptionDates = event.recurrence ? dates.filter((date) => isSeriesDate(event, date)) : [];
      return mergeExceptionDates(event, { exceptionDates });
    });
}

/** Undo and time off turn an occurrence into a single event. Such a copy still follows the pattern. */
function isUnmodifiedCopy(event, series) {
  const date = getEventSpan(event).startDate;
  const day = toEpochDay(date);
  const { rule, startDay, lastDay } = getSeries(series);
  if (day > lastDay || getModulus(day - startDay, rule.interval) !== 0) return false;
  const expectedEvent = buildSingleEvent(series, getOccurrenceSpan({ event: series, date }));
  return COMPARED_FIELDS.every((field) => event[field] === expectedEvent[field]);
}

/**
 * Returns, for the rotation:
 * - `patternEvents`, the stored events that follow its pattern;
 * - `timeOffCopyIds`, the ids of the shifts that follow it but that time off has replaced;
 * - `overriddenDates`, on which one of its shifts was changed, added by a move, or removed.
 */
export function classifyRotationEvents(rotationId, events) {
  const isInRotation = (event) => event.rotationId === rotationId;
  const storedEvents = events.filter(isInRotation);
  const timeOffCopies = events
    .flatMap(listReplacedShifts)
    .map(({ event }) => event)
    .filter(isInRotation);
  const seriesEvents = storedEvents.filter(({ recurrence }) => recurrence);
  const singleEvents = [...storedEvents.filter(({ recurrence }) => !recurrence), ...timeOffCopies];

  const isUnmodified = (event) => seriesEvents.some((series) => isUnmodifiedCopy(event, series));
  const getDate = (event) => getEventSpan(event).startDate;
  const copyDates = new Set(singleEvents.filter(isUnmodified).map(getDate));
  const swapDates = singleEvents.filter((event) => !isUnmodified(event)).map(getDate);
  const removedDates = seriesEvents.flatMap((series) =>
    series.exceptionDates.filter((date) => !copyDates.has(date) && isSeriesDate(series, date)),
  );
  return {
    patternEvents: storedEvents.filter((event) => event.recurrence || isUnmodified(event)),
    timeOffCopyIds: timeOffCopies.filter(isUnmodified).map(({ id }) => id),
    overriddenDates: [...swapDates, ...removedDates],
  };
}
