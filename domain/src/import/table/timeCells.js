// Reads times, time ranges and durations. A clock time is `{ minuteOfDay, hasMeridiem, isPadded }`.
import { minutesInDay } from 'date-fns/constants';

import { toMinuteOfDay } from '../../time/dates.js';
import { foldText } from './text.js';

const MAX_CELL_LENGTH = 200;
const MAX_BREAK_HOURS = 4;
// As hours, a smaller number would be under 5 minutes, so it is a spreadsheet's fraction of a day.
const MIN_DECIMAL_HOURS = 0.08;
const NAMED_TIMES = new Map([
  ['noon', '12pm'],
  ['midday', '12pm'],
  ['midnight', '12am'],
]);
const TIME_PATTERN =
  /^(\d\d?)(?:[:.,h]?([0-5]\d)(?:[:.](\d\d)(?:\.\d+)?)?)? ?(?:([ap])\.?(?: ?m\.?)?|h|hrs?|uhr)?$/;
// A spreadsheet's time in an unformatted cell.
const DAY_FRACTION_PATTERN = /^0[.,](\d{3,}|25|5|75)$/;
const NEXT_DAY_MARK_PATTERN = / ?\(?\+1\)?$/;

const TIME_SOURCE = String.raw`\d\d?(?:[:.h]?\d\d(?::\d\d)?)?(?:\s?(?:[ap]\.?(?:m\.?)?|hrs|h|uhr)(?![a-z]))?|noon|midnight`;
const RANGE_PATTERN = new RegExp(
  String.raw`(?<![\w.-]|\d:)(${TIME_SOURCE})\s*(?:[-‐‑‒–—−~]|to|until|bis)\s*(${TIME_SOURCE})(?![\w:-]|\.\d)`,
  'gi',
);

function parseDecimal(text) {
  return Number(text.replace(',', '.'));
}

/** Returns a clock time, or `null` if `cellText` is none. */
export function parseTime(cellText) {
  const text = foldText(cellText).replace(NEXT_DAY_MARK_PATTERN, '');
  if (DAY_FRACTION_PATTERN.test(text)) {
    return { minuteOfDay: Math.round(parseDecimal(text) * minutesInDay), hasMeridiem: false, isPadded: true };
  }
  // A spreadsheet that reads 7.30 as a number drops its last zero.
  const match = TIME_PATTERN.exec(NAMED_TIMES.get(text) ?? text.replace(/^(\d\d?[.,][03])$/, '$10'));
  if (!match) return null;
  const [, hourText, minuteText = 0, secondText = 0, meridiem] = match;
  const hour = Number(hourText);
  if (meridiem === 'a' && hour > 12) return null;
  const hourOfDay = meridiem && hour <= 12 ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  const minuteOfDay = hourOfDay * 60 + Number(minuteText) + Math.round(secondText / 60);
  if (minuteOfDay > minutesInDay) return null;
  return { minuteOfDay, hasMeridiem: Boolean(meridiem), isPadded: hourText.startsWith('0') };
}

/** Returns the `ranges`, each `{ start, end }`, and the remaining `label` of a cell such as `Late 1-9pm`. */
export function parseTimeRanges(cellText) {
  const noRanges = { ranges: [], label: cellText };
  if (cellText.length > MAX_CELL_LENGTH) return noRanges;
  const matches = [...cellText.matchAll(RANGE_PATTERN)];
  const ranges = matches.map(([, start, end]) => ({ start: parseTime(start), end: parseTime(end) }));
  if (ranges.length === 0 || ranges.some(({ start, end }) => !start || !end)) return noRanges;

  const label = cellText
    .replace(NEXT_DAY_MARK_PATTERN, '')
    .replace(RANGE_PATTERN, '')
    .replace(/\(\s*\)|^[\s,;:/&+|@-]+|[\s,;:/&+|@-]+$/g, '')
    .trim();
  // Bare numbers beside a label, as in "Beds 4-12", need not be times.
  const hasBareNumbers = matches.some(([, start, end]) => /^\d\d?$/.test(start) && /^\d\d?$/.test(end));
  return label && hasBareNumbers ? noRanges : { ranges, label };
}

function convertDecimalHours(text) {
  if (!/^\d\d?[.,]\d\d?$/.test(text)) return text;
  const minutes = Math.round(parseDecimal(text) * 60);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/**
 * Returns `normalizeTime(text)` for a file whose starts and ends are `timeTexts`. Only all of them
 * together tell that 7.25 is 07:15, beside 15.75, or that 15 is 00:15, beside 1600.
 */
export function createTimeNormalizer(timeTexts) {
  const hasMatch = (pattern) => timeTexts.some((text) => pattern.test(text));
  if (hasMatch(/^[1-9]\d?[.,](5|75)$/) && !hasMatch(/[.,](15|30?|45)$|^0[.,]\d{3}/))
    return convertDecimalHours;
  if (hasMatch(/^\d\d?00$/)) return (text) => text.replace(/^(15|30|45)$/, '00$1');
  return (text) => text;
}

/** Without a `unit`, `value` is hours if that is a plausible break. */
function convertNumberToMinutes(value, unit) {
  if (value < MIN_DECIMAL_HOURS) return Math.round(value * minutesInDay);
  const isHours = unit ? unit === 'hours' : value <= MAX_BREAK_HOURS;
  return Math.round(isHours ? value * 60 : value);
}

/** Returns the minutes in `0:30`, `0.30`, `30 min`, `1h 15m` or a number of `unit` (`hours` or `minutes`); else `null`. */
export function parseDurationMinutes(cellText, unit) {
  const text = foldText(cellText);
  if (/^(-|no|none|n\/a)$/.test(text)) return 0;
  if (/^\d\d:\d\d\+1$/.test(text)) return minutesInDay + toMinuteOfDay(text);
  const [, hours, minutes] =
    /^(\d\d?)[:h](\d\d)(?::\d\d(?:\.\d+)?)?$/.exec(text) ??
    /^(\d\d?)[.,](15|30|45)$/.exec(text) ??
    /^(?:(\d{1,2}(?:[.,]\d+)?) ?h[a-z]*)? ?(?:(\d{1,4}) ?m[a-z]*\.?)?$/.exec(text) ??
    [];
  if (hours || minutes) return Math.round(parseDecimal(hours ?? '0') * 60) + Number(minutes ?? 0);
  return /^\d{0,4}[.,]?\d{1,20}$/.test(text) ? convertNumberToMinutes(parseDecimal(text), unit) : null;
}
