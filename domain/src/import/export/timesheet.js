import Papa from 'papaparse';

import { isShift } from '../../events/classification.js';
import { expandEvents } from '../../recurrence/expandEvents.js';
import { getPaidMinutes, isNightShift } from '../../shifts/hours.js';
import { addDaysToDate, countDaysBetween } from '../../time/dates.js';
import { getWindow, getZonedDate, getZonedTime } from '../../time/zones.js';

const MAX_RANGE_DAYS = 3653;
// Excel reads a CSV file as UTF-8 only if it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
const COLUMNS = [
  'date',
  'title',
  'calendar',
  'start',
  'endDate',
  'end',
  'breakMinutes',
  'paidHours',
  'dayOrNight',
];

function findRangeIssue({ startDate, endDate }) {
  if (endDate <= startDate) return 'endBeforeStart';
  return countDaysBetween(startDate, endDate) > MAX_RANGE_DAYS ? 'tooLong' : null;
}

/** A shift belongs to its start date in its own zone, which can be a day from its UTC date. */
function listShifts(events, { startDate, endDate }) {
  const window = getWindow(
    { startDate: addDaysToDate(startDate, -1), endDate: addDaysToDate(endDate, 1) },
    'UTC',
  );
  return expandEvents(events.filter(isShift), window).filter(
    ({ date }) => date >= startDate && date < endDate,
  );
}

/**
 * Returns `{ range, rangeIssue, shifts, paidMinutes }` for the shifts that start in `range`, whose
 * `endDate` is exclusive. A `calendarId` of `null` means all calendars.
 */
export function createTimesheet(events, { range, calendarId }) {
  const rangeIssue = findRangeIssue(range);
  const calendarEvents = calendarId ? events.filter((event) => event.calendarId === calendarId) : events;
  const shifts = rangeIssue ? [] : listShifts(calendarEvents, range);
  const paidMinutes = shifts.reduce((sum, shift) => sum + getPaidMinutes(shift), 0);
  return { range, rangeIssue, shifts, paidMinutes };
}

function formatHours(minutes) {
  return (minutes / 60).toFixed(2);
}

function createRow(occurrence, { calendarsById, labels }) {
  const { event, date, startMs, endMs } = occurrence;
  const row = {
    date,
    title: event.title,
    calendar: calendarsById.get(event.calendarId)?.name,
    paidHours: formatHours(getPaidMinutes(occurrence)),
  };
  if (event.allDay) return row;
  return {
    ...row,
    start: getZonedTime(startMs, event.tz),
    endDate: getZonedDate(endMs, event.tz),
    end: getZonedTime(endMs, event.tz),
    breakMinutes: event.breakMinutes ?? 0,
    dayOrNight: isNightShift(occurrence) ? labels.night : labels.day,
  };
}

/**
 * Returns CSV text with a row for each shift of a timesheet, in the shift's own zone, and a total.
 * `labels` has a text for each of `COLUMNS`, and for `day`, `night` and `total`.
 */
export function formatTimesheetCsv({ shifts, paidMinutes }, { calendarsById, labels }) {
  const rows = [
    labels,
    ...shifts.map((shift) => createRow(shift, { calendarsById, labels })),
    { date: labels.total, paidHours: formatHours(paidMinutes) },
  ];
  const cells = rows.map((row) => COLUMNS.map((column) => row[column] ?? ''));
  // A spreadsheet that splits at semicolons or tabs must not find the start of a cell inside a title.
  const quotes = (value) => /[;\t]/.test(value);
  return `${BYTE_ORDER_MARK}${Papa.unparse(cells, { escapeFormulae: FORMULA_PATTERN, quotes })}\r\n`;
}
