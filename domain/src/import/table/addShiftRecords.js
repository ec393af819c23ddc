// Turns the shift records of a list or a grid into events. A record has a `rowNumber`, a `date`, and
// any of the fields of `RECORD_DEFAULTS`.
import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { TIME_OFF_TITLES } from '../../pay/timeOffChanges.js';
import { MAX_BREAK_MINUTES } from '../../records/fields.js';
import { addDaysToDate, getModulus, listDates } from '../../time/dates.js';
import { getDurationMinutes } from '../../time/intervals.js';
import { convertWallInterval, convertWallToInstantMs, toWallMs } from '../../time/zones.js';
import { createTimeOffFields, findAbsenceKind } from '../absenceLabels.js';
import { EntryError } from '../errors.js';
import { findIanaTimeZone, findWindowsTimeZone, resolveUnknownTimeZone } from '../timeZoneNames.js';
import { isDateText } from './cellKinds.js';
import { resolveCode } from './resolveCode.js';
import { is24HourTime, isDayOffRange, resolveTimeRange } from './resolveTimeRange.js';
import { createTimeNormalizer, parseDurationMinutes, parseTime, parseTimeRanges } from './timeCells.js';

/** `shiftText` holds a code or time ranges. An offset is set when a date-time names its UTC offset. */
const RECORD_DEFAULTS = {
  endDate: null,
  startText: '',
  endText: '',
  startOffsetMs: undefined,
  endOffsetMs: undefined,
  shiftText: '',
  durationText: '',
  durationUnit: undefined,
  breakText: '',
  breakUnit: undefined,
  title: '',
  noteText: '',
  timeZoneName: '',
  isAllDay: false,
  isCancelled: false,
  isGridCell: false,
};

/** Adds `ranges`, each `{ start, end }` of clock times, and the `label` that stands beside them. */
function parseRecordTimes(partialRecord, normalizeTime) {
  const record = { ranges: [], label: '', ...RECORD_DEFAULTS, ...partialRecord };
  record.startText = normalizeTime(record.startText);
  record.endText = normalizeTime(record.endText);
  const [start, end] = [record.startText, record.endText].map(parseTime);
  const times =
    start && end
      ? { ranges: [{ start, end }], label: '' }
      : parseTimeRanges(record.shiftText || record.startText);
  return Object.assign(record, times);
}

function getTimeZone({ timeZoneName }, context) {
  if (!timeZoneName) return context.timeZone;
  return (
    findIanaTimeZone(timeZoneName) ??
    findWindowsTimeZone(timeZoneName) ??
    resolveUnknownTimeZone(timeZoneName, context)
  );
}

/** Reads a length or a range such as "12:30-1:00". A value that fills the shift is a time of day. */
function getBreakMinutes({ breakText, breakUnit }, interval) {
  if (!breakText) return null;
  const { ranges } = parseTimeRanges(breakText);
  const breakMinutes =
    ranges.length === 1
      ? getModulus(ranges[0].end.minuteOfDay - ranges[0].start.minuteOfDay, minutesInDay / 2)
      : parseDurationMinutes(breakText, breakUnit);
  if (breakMinutes === null || breakMinutes > Math.min(getDurationMinutes(interval) - 1, MAX_BREAK_MINUTES)) {
    throw new EntryError('invalidBreak', breakText);
  }
  return breakMinutes;
}

/** An end at or before the start is on the next day, also if the record repeats the start date. */
function getInterval(record, { startTime, endTime }, timeZone) {
  const { date, startOffsetMs, endOffsetMs = startOffsetMs } = record;
  const endDate = record.endDate ?? date;
  const wallStartMs = toWallMs(date, startTime);
  const wallEndMs =
    toWallMs(endDate, endTime) + (endDate === date && endTime <= startTime ? millisecondsInDay : 0);
  if (wallEndMs < wallStartMs) throw new EntryError('endBeforeStart');
  return startOffsetMs === undefined
    ? convertWallInterval(wallStartMs, wallEndMs, timeZone)
    : { startMs: wallStartMs - startOffsetMs, endMs: wallEndMs - endOffsetMs };
}

/** `getZonedInterval` takes the record's zone and returns `{ startMs, endMs }`. */
function addTimedEvent(record, getZonedInterval, fields, context) {
  const timeZone = getTimeZone(record, context);
  const interval = getZonedInterval(timeZone);
  const breakMinutes = getBreakMinutes(record, interval) ?? fields.breakMinutes ?? null;
  context.builder.addInterval(
    interval,
    { allDay: false, tz: timeZone === 'UTC' ? context.timeZone : timeZone, ...fields, breakMinutes },
    { identity: `start:${interval.startMs}`, rowNumber: record.rowNumber, noteText: record.noteText },
  );
}

/** The end date is the last day, except that calendar programs write the following midnight. */
function addAllDayEvent({ rowNumber, date, endDate, endText, noteText }, fields, { builder, timeZone }) {
  const isEndExclusive = endDate > date && parseTime(endText)?.minuteOfDay === 0;
  const exclusiveEndDate = isEndExclusive ? endDate : addDaysToDate(endDate ?? date, 1);
  if (exclusiveEndDate <= date) throw new EntryError('endBeforeStart');
  builder.addInterval(
    { startMs: Date.parse(date), endMs: Date.parse(exclusiveEndDate) },
    { ...fields, allDay: true, tz: timeZone },
    { identity: `date:${date}`, rowNumber, noteText },
  );
}

/** Adds the template's shift on the record's date, and daily after it until a shift ends on its end date. */
function addTemplateEvents(record, shiftTemplate, context) {
  const { id: shiftTemplateId, label: title, startTime, endTime, breakMinutes } = shiftTemplate;
  const endDate = record.endDate ?? record.date;
  if (endDate < record.date) throw new EntryError('endBeforeStart');
  const hasShiftOnEndDate = endTime > startTime || endDate === record.date;
  for (const date of listDates(record.date, hasShiftOnEndDate ? addDaysToDate(endDate, 1) : endDate)) {
    const getZonedInterval = (timeZone) => getInterval({ date }, shiftTemplate, timeZone);
    addTimedEvent(record, getZonedInterval, { title, breakMinutes, shiftTemplateId }, context);
  }
}

/** `meaning` is a result of `resolveCode`. A grid's days off are too many to list as skipped. */
function addCodedEvent(record, { value, shiftTemplate }, context) {
  if (shiftTemplate) {
    addTemplateEvents(record, shiftTemplate, context);
  } else if (value === 'allDay') {
    addAllDayEvent(record, { title: record.title || record.shiftText }, context);
  } else if (value !== 'off') {
    addAllDayEvent(record, { title: TIME_OFF_TITLES[value], ...createTimeOffFields(value) }, context);
  } else if (!record.isGridCell) {
    throw new EntryError('dayOff');
  }
}

function addRangeEvent(record, range, context) {
  const endsOnLaterDate = record.endDate > record.date;
  if (!endsOnLaterDate && isDayOffRange(range, context)) {
    addCodedEvent(record, { value: 'off' }, context);
    return;
  }
  const times = resolveTimeRange(range, context);
  // A start at 24:00 is the end of its date.
  const date = range.start.minuteOfDay === minutesInDay ? addDaysToDate(record.date, 1) : record.date;
  const getZonedInterval = (timeZone) => getInterval({ ...record, date }, times, timeZone);
  addTimedEvent(record, getZonedInterval, { title: record.title || record.label }, context);
}

function addDurationEvent(record, context) {
  const durationMinutes = parseDurationMinutes(record.durationText, record.durationUnit ?? 'hours');
  if (durationMinutes === null) throw new EntryError('invalidTime', record.durationText);
  const wallStartMs =
    Date.parse(record.date) + parseTime(record.startText).minuteOfDay * millisecondsInMinute;
  function getZonedInterval(timeZone) {
    const startMs = convertWallToInstantMs(wallStartMs, timeZone);
    return { startMs, endMs: startMs + durationMinutes * millisecondsInMinute };
  }
  addTimedEvent(record, getZonedInterval, { title: record.title }, context);
}

/** False for a damaged time, a time that a spreadsheet turned into a date, and an error such as `#REF!`. */
function isCodeText(text) {
  return Boolean(text) && !/\d[:.]\d\d|\d{4}|^#(.+[!?]|N\/A|#+)$/.test(text) && !isDateText(text);
}

function addShiftRecord(record, context) {
  const { title, shiftText, startText, endText, ranges } = record;
  if (record.isCancelled) throw new EntryError('cancelled');
  // Beside times, a dash in the title cell means "no title" and not "day off".
  const labels = ranges.length > 0 ? [title.replace(/^\W+$/, '')] : [title, startText];
  const absenceKind = labels.map(findAbsenceKind).find(Boolean);

  if (absenceKind || record.isAllDay) {
    addCodedEvent(record, { value: absenceKind ?? 'allDay' }, context);
  } else if (ranges.length > 0) {
    for (const range of ranges) addRangeEvent(record, range, context);
  } else if (record.durationText && parseTime(startText)) {
    addDurationEvent(record, context);
  } else if (isCodeText(shiftText)) {
    const meaning = resolveCode(shiftText, context);
    if (meaning) addCodedEvent(record, meaning, context);
  } else {
    const invalidText = shiftText || [startText, endText].find((text) => text && !parseTime(text));
    if (invalidText) throw new EntryError('invalidTime', invalidText);
    const isEmpty =
      !title && !startText && !endText && !record.noteText && !/[1-9]/.test(record.durationText);
    if (!record.isGridCell) throw new EntryError(isEmpty ? 'dayOff' : 'missingTime');
  }
}

/** Adds `partialRecords` to `context.builder`, and yields the progress, from 0 to 1, after each. */
export function* addShiftRecords(partialRecords, context) {
  const timeTexts = new Set(
    partialRecords.flatMap(({ startText = '', endText = '' }) => [startText, endText]),
  );
  const normalizeTime = createTimeNormalizer([...timeTexts]);
  const records = partialRecords.map((record) => parseRecordTimes(record, normalizeTime));
  const uses24HourClock = records.some(({ ranges }) =>
    ranges.some(({ start, end }) => is24HourTime(start) || is24HourTime(end)),
  );
  const recordContext = { ...context, uses24HourClock };
  for (const [index, record] of records.entries()) {
    const { rowNumber, title, date } = record;
    context.builder.includeDate(date);
    context.builder.readOrSkip({ rowNumber, title, date }, () => addShiftRecord(record, recordContext));
    yield index / records.length;
  }
}
