// Reads one cell as a date, without deciding what only the whole file can tell: the order of day and
// month, and a missing month or year.
import { minutesInDay } from 'date-fns/constants';

import { fromEpochDay, fromMinuteOfDay } from '../../time/dates.js';
import { parseUtcOffsetMs } from '../utcOffsets.js';
import { foldText } from './text.js';

const MAX_CELL_LENGTH = 64;
const UNIX_EPOCH_SERIAL = 25569;
const SERIAL_PATTERN = /^[3-6]\d{4}([.,]\d+)?$/;
const TIME_SUFFIX_PATTERN =
  /(?:(?<=\d)t| )(\d\d?(?::\d\d| ?[ap]\.?m\b|h\d\d).*)$|(?<=[./-]\d{4}) (\d\d?\.?\d\d)$/;
const OFFSET_PATTERN =
  /(?<=:\d\d) ?(z|utc|\+\d\d:?\d\d)$|(?<=:\d\d:[\d.]+|\dt\d\d:\d\d) ?(z|[+-]\d\d(?::?\d\d)?)$/;
// In "15-17 Feb" or "Feb 15-17", 17 is no year.
const DAY_RANGE_PATTERN =
  /\d[a-z]{0,2} ?[-–&/] ?\d\d?[a-z]{0,2} [a-z]{3}|[a-z]\.? \d\d?[a-z]{0,2} ?[-–&] ?\d\d?[a-z]{0,2}$/;
const IGNORED_WORDS = ['st', 'nd', 'rd', 'th', 'of', 'the', 'at', 'de'];

// English, German, French, Spanish and Dutch.
const MONTH_NAMES = [
  'january januar janvier enero januari',
  'february februar fevrier febrero februari',
  'march marz mrz mars marzo maart mrt',
  'april avril abril',
  'may mai mayo mei',
  'june juni juin junio',
  'july juli juillet julio',
  'august aout agosto augustus',
  'september septembre septiembre',
  'october oktober octobre octubre',
  'november novembre noviembre',
  'december dezember decembre diciembre',
];
const WEEKDAY_NAMES = [
  'sunday sonntag dimanche domingo zondag',
  'monday montag lundi lunes maandag',
  'tuesday dienstag mardi martes dinsdag',
  'wednesday weds mittwoch mercredi miercoles woensdag',
  'thursday donnerstag jeudi jueves donderdag',
  'friday freitag vendredi viernes vrijdag',
  'saturday samstag samedi sabado zaterdag',
];

/** Maps every prefix of at least `minLength` letters to the index of its name; the later name wins. */
function indexPrefixes(nameLists, minLength) {
  const indexesByPrefix = new Map();
  nameLists.forEach((names, index) => {
    for (const name of names.split(' ')) {
      for (let length = minLength; length <= name.length; length += 1) {
        indexesByPrefix.set(name.slice(0, length), index);
      }
    }
  });
  return indexesByPrefix;
}

const MONTH_INDEXES = indexPrefixes(MONTH_NAMES, 3);
const WEEKDAYS = indexPrefixes(WEEKDAY_NAMES, 2);

/** Returns the weekday for a cell that holds only its name; else `undefined`. */
export function parseWeekday(text) {
  return WEEKDAYS.get(foldText(text).replace(/\.$/, ''));
}

/** Converts a spreadsheet's day number, as shown in an unformatted cell, to ISO text. */
function convertSerialToText(serialText) {
  const [days, fraction] = serialText.split(/[.,]/);
  const date = fromEpochDay(Number(days) - UNIX_EPOCH_SERIAL);
  return fraction ? `${date} ${fromMinuteOfDay(Math.round(Number(`0.${fraction}`) * minutesInDay))}` : date;
}

function toYear(digits) {
  if (digits === undefined) return null;
  return digits.length === 2 ? 2000 + Number(digits) : Number(digits);
}

function createFields(year, month, day) {
  return { year: toYear(year), month: month && Number(month), day: Number(day) };
}

/** Returns `{ year, month, day }` by date order; `any` if the order does not matter. */
function getFieldsByOrder(numbers, namedMonth) {
  const [first, second, third] = numbers;
  const startsWithYear = first.length === 4;
  if (namedMonth) {
    if (third) return null;
    if (startsWithYear) return second ? { any: createFields(first, namedMonth, second) } : null;
    return { any: createFields(second, namedMonth, first) };
  }
  if (startsWithYear) return third ? { any: createFields(first, second, third) } : null;
  if (first.length > 2 || second?.length > 2) return null;
  if (!second) return { any: createFields(undefined, null, first) };
  return {
    dayFirst: createFields(third, second, first),
    monthFirst: createFields(third, first, second),
    yearFirst: third?.length === 2 ? createFields(first, second, third) : undefined,
  };
}

/** Returns `{ month, weekday }` for the words in `dateText`, or `null` if one is unknown. */
function parseWords(dateText) {
  const words = (dateText.match(/[a-z]+/g) ?? []).filter((word) => !IGNORED_WORDS.includes(word));
  // In "mar 16/02", the word is the French or Spanish Tuesday.
  const hasNumericMonth = /\d[./]\d|\d-\d+-\d/.test(dateText);
  const monthWord = words.findLast((word) => !hasNumericMonth && MONTH_INDEXES.has(word));
  const otherWords = words.filter((word) => word !== monthWord);
  if (otherWords.length > 1 || !otherWords.every((word) => WEEKDAYS.has(word))) return null;
  return { month: monthWord && MONTH_INDEXES.get(monthWord) + 1, weekday: WEEKDAYS.get(otherWords[0]) };
}

/** Returns `{ fieldsByOrder, weekday?, timeText, offsetMs? }`, or `null` if `cellText` is no date. */
export function parseDateCell(cellText) {
  if (cellText.length > MAX_CELL_LENGTH || !/\d/.test(cellText)) return null;
  const text = SERIAL_PATTERN.test(cellText) ? convertSerialToText(cellText) : foldText(cellText);
  const timeMatch = TIME_SUFFIX_PATTERN.exec(text);
  const dateText = text.slice(0, timeMatch?.index).replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');

  const numbers = dateText.match(/\d+/g) ?? [];
  const words = parseWords(dateText);
  if (!words || numbers.length === 0 || numbers.length > 3 || dateText.includes(':')) return null;
  if (words.month && DAY_RANGE_PATTERN.test(dateText)) return null;
  const fieldsByOrder = getFieldsByOrder(numbers, words.month);
  if (!fieldsByOrder) return null;

  const timeText = timeMatch?.[1] ?? timeMatch?.[2] ?? '';
  const offsetText = OFFSET_PATTERN.exec(text)?.[0] ?? '';
  return {
    fieldsByOrder,
    weekday: words.weekday,
    timeText: timeText.slice(0, timeText.length - offsetText.length),
    offsetMs: offsetText ? parseUtcOffsetMs(offsetText.trim()) : undefined,
  };
}

/** True for a cell such as `15` or `Mon 15`. */
export function isDayOnly(dateCell) {
  return dateCell?.fieldsByOrder.any?.month === null;
}

/** Returns the `YYYY-MM` that a title such as "Roster February 2027" names, or `undefined`. */
export function findTitleMonth(titleText) {
  const text = foldText(titleText);
  const formatMonth = (year, month) => `${toYear(year)}-${String(month).padStart(2, '0')}`;
  for (const [, word, longYear, shortYear] of text.matchAll(
    /\b([a-z]{3,10})(?:[ .,/-]{0,3}(20\d\d)|(?:-| ')(\d\d))\b/g,
  )) {
    if (MONTH_INDEXES.has(word)) return formatMonth(longYear ?? shortYear, MONTH_INDEXES.get(word) + 1);
  }
  const [, year, month] = /\b(20\d\d)-(0[1-9]|1[0-2])(-01)?(?![\d-])/.exec(text) ?? [];
  return year && formatMonth(year, month);
}

/** True for a label such as "Week 2", "March" or "Roster March 2027". */
export function isPeriodLabel(labelText) {
  const text = foldText(labelText);
  const isMonthName = MONTH_NAMES.some((names) => names.split(' ').includes(text));
  return isMonthName || /\b(week|wk|w\/[ce])\b/.test(text) || Boolean(findTitleMonth(text));
}
