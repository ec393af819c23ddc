// Reads the properties of one VEVENT. A date-time is `{ wallMs, instantMs, zone, isDate, isFloating }`;
// a date is its UTC midnight. `context` is `{ getZone, floatingZone, isCancellation }`.
import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import ICAL from 'ical.js';

import { EntryError } from '../errors.js';
import { createDate } from '../eventDates.js';
import { parseUtcOffsetMs } from '../utcOffsets.js';
import { createIanaZone } from './zoneResolver.js';

const UTC_ZONE = createIanaZone('UTC');
const DATE_TIME_PATTERN =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-4]):?([0-5]\d):?([0-6]\d)?(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/i;

function createDateTime(wallMs, zone, { isDate = false, isFloating = false } = {}) {
  return { wallMs, instantMs: zone.toInstantMs(wallMs), zone, isDate, isFloating };
}

export function parseDateTime(text, { tzid }, { getZone, floatingZone }) {
  const [, year, month, day, hour, minute, second = 0, offset] = DATE_TIME_PATTERN.exec(text.trim()) ?? [];
  if (!createDate(Number(year), Number(month), Number(day))) throw new EntryError('invalidDate', text);
  if (!hour) return createDateTime(Date.UTC(year, month - 1, day), UTC_ZONE, { isDate: true });

  const wallMs = Date.UTC(year, month - 1, day, hour, minute, second);
  if (offset) return createDateTime(wallMs - parseUtcOffsetMs(offset), UTC_ZONE);
  if (tzid) return createDateTime(wallMs, getZone(tzid, Number(year)));
  return createDateTime(wallMs, floatingZone, { isFloating: true });
}

/** RFC 5545 adds a duration's days on the wall clock and its hours as elapsed time. */
function addDuration(start, text) {
  if (!/^[+-]?P(?=.*\d)(\d{1,5}W)?(\d{1,5}D)?(T(\d{1,9}[HMS])*)?$/.test(text)) {
    throw new EntryError('invalidTime', text);
  }
  const duration = ICAL.Duration.fromString(text);
  const totalMs = duration.toSeconds() * millisecondsInSecond;
  const daysMs = Math.sign(totalMs) * (duration.weeks * 7 + duration.days) * millisecondsInDay;
  const instantMs = start.zone.toInstantMs(start.wallMs + daysMs) + totalMs - daysMs;
  return { ...start, wallMs: start.wallMs + totalMs, instantMs };
}

/** Reads a DTEND, a DURATION or the second half of a period. A floating end is in the start's zone. */
function parseEnd(start, text, parameters, context) {
  return text.includes('P')
    ? addDuration(start, text)
    : parseDateTime(text, parameters, { ...context, floatingZone: start.zone });
}

function roundToDate(dateTime, roundDays) {
  const wallMs = roundDays(dateTime.wallMs / millisecondsInDay) * millisecondsInDay;
  return createDateTime(wallMs, UTC_ZONE, { isDate: true });
}

function findProperty(properties, name) {
  return properties.find((property) => property.name === name);
}

export function getPropertyValue(properties, name) {
  return findProperty(properties, name)?.value ?? '';
}

/** Returns the date in DTSTART as written, or `null`. It identifies an entry that cannot be read. */
export function findStartDate(properties) {
  const [, year, month, day] = DATE_TIME_PATTERN.exec(getPropertyValue(properties, 'dtstart')) ?? [];
  return createDate(Number(year), Number(month), Number(day));
}

function listProperties(properties, name) {
  return properties.filter((property) => property.name === name);
}

function parsePeriod(properties, context) {
  const startProperty = findProperty(properties, 'dtstart') ?? findProperty(properties, 'recurrence-id');
  if (!startProperty) throw new EntryError('missingDate');
  const start = parseDateTime(startProperty.value, startProperty.parameters, context);
  const endProperty = findProperty(properties, 'dtend') ?? findProperty(properties, 'duration');
  const end = endProperty ? parseEnd(start, endProperty.value, endProperty.parameters, context) : start;

  // Outlook can write an all-day event as zoned midnights with this flag.
  const hasAllDayFlag = getPropertyValue(properties, 'x-microsoft-cdo-alldayevent') === 'TRUE';
  const isAllDay = start.isDate || (hasAllDayFlag && start.wallMs % millisecondsInDay === 0);
  return isAllDay
    ? { start: roundToDate(start, Math.floor), end: roundToDate(end, Math.ceil) }
    : { start, end };
}

/** Lists `{ start, end }` for each value of the EXDATE or RDATE properties; only a period has an `end`. */
function parseDateList(properties, name, context) {
  return listProperties(properties, name).flatMap(({ value, parameters }) =>
    value
      .split(',')
      .filter(Boolean)
      .map((item) => {
        const [startText, endText] = item.split('/');
        const start = parseDateTime(startText, parameters, context);
        return { start, end: endText && parseEnd(start, endText, parameters, context) };
      }),
  );
}

export function parseEntry(properties, context) {
  const { start, end } = parsePeriod(properties, context);
  const seriesContext = { ...context, floatingZone: start.zone };
  const recurrenceId = findProperty(properties, 'recurrence-id');
  return {
    uid: getPropertyValue(properties, 'uid') || `start:${start.instantMs}`,
    sequence: Number(getPropertyValue(properties, 'sequence')) || 0,
    title: getPropertyValue(properties, 'summary'),
    noteText: getPropertyValue(properties, 'description'),
    isCancelled: context.isCancellation || /^CANCELL?ED$/i.test(getPropertyValue(properties, 'status')),
    // Only an all-day event has a busy switch in the editor, so a timed event is always busy.
    isBusy: !start.isDate || getPropertyValue(properties, 'transp').toUpperCase() !== 'TRANSPARENT',
    start,
    end,
    recurrenceId: recurrenceId && parseDateTime(recurrenceId.value, recurrenceId.parameters, seriesContext),
    appliesToFuture: recurrenceId?.parameters.range === 'THISANDFUTURE',
    rules: listProperties(properties, 'rrule').map(({ value }) => value),
    exclusionRules: listProperties(properties, 'exrule').map(({ value }) => value),
    exclusions: parseDateList(properties, 'exdate', seriesContext).map((period) => period.start),
    additions: parseDateList(properties, 'rdate', seriesContext),
  };
}
