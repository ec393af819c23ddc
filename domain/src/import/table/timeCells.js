// Reads times, time ranges and durations. A clock time is `{ minuteOfDay, hasMeridiem, isPadded }`.
import { minutesInDay } from 'date-fns/constants';

import { foldText } from './text.js';

const MAX_CELL_LENGTH = 200;
const MAX_BREAK_HOURS = 4;
const NAMED_TIMES = new Map([
  ['noon', '12pm'],
  ['midday', '12pm'],
  ['midnight', '12am'],
]);
const TIME_PATTERN =
  /^(\d\d?)(?:[:.,h]?([0-5]\d)(?:[:.]\d\d(?:\.\d+)?)?)? ?(?:([ap])\.?(?: ?m\.?)?|h|hrs?|uhr)?$/;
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
  const [, hourText, minuteText = 0, meridiem] = match;
  const hour = Number(hourText);
  if (meridiem === 'a' && hour > 12) return null;
  const hourOfDay = meridiem && hour <= 12 ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  const minuteOfDay = hourOfDay * 60 + Number(minuteText);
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

/**
 * Returns the minutes in `0:30`, `30 min`, `1h 15m` or a bare number, or `null`. A bare number is in
 * `unit` (`hours` or `minutes`); without one, it is hours if that is a plausible break.
 */
export function parseDurationMinutes(cellText, unit) {
  const text = foldText(cellText);
  if (/^(-|no|none|n\/a)$/.test(text)) return 0;
  if (/^\d{0,4}[.,]?\d{1,17}$/.test(text)) {
    const value = parseDecimal(text);
    const isHours = unit ? unit === 'hours' : value <= MAX_BREAK_HOURS;
    return Math.round(isHours ? value * 60 : value);
  }
  const [, hours, minutes] =
    /^(\d\d?)[:h](\d\d)(?::\d\d)?$/.exec(text) ??
    /^(?:(\d{1,2}(?:[.,]\d+)?) ?h[a-z]*)? ?(?:(\d{1,4}) ?m[a-z]*\.?)?$/.exec(text) ??
    [];
  return hours || minutes ? Math.round(parseDecimal(hours ?? '0') * 60) + Number(minutes ?? 0) : null;
}
