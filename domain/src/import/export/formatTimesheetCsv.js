import Papa from 'papaparse';

import { getPaidMinutes, isNightShift } from '../../shifts/hours.js';
import { getZonedDate, getZonedTime } from '../../time/zones.js';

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
 * Returns CSV text with a row for each shift occurrence, in the shift's own zone, and a total.
 * `labels` has a text for each of `COLUMNS`, and for `day`, `night` and `total`.
 */
export function formatTimesheetCsv(occurrences, { calendarsById, labels }) {
  const paidMinutes = occurrences.reduce((sum, occurrence) => sum + getPaidMinutes(occurrence), 0);
  const rows = [
    labels,
    ...occurrences.map((occurrence) => createRow(occurrence, { calendarsById, labels })),
    { date: labels.total, paidHours: formatHours(paidMinutes) },
  ];
  const cells = rows.map((row) => COLUMNS.map((column) => row[column] ?? ''));
  // A spreadsheet that splits at semicolons or tabs must not find the start of a cell inside a title.
  const quotes = (value) => /[;\t]/.test(value);
  return `${BYTE_ORDER_MARK}${Papa.unparse(cells, { escapeFormulae: FORMULA_PATTERN, quotes })}\r\n`;
}
