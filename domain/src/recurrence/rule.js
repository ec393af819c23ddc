// Parses and formats the supported subset of RFC 5545 RRULE values.
import { z } from 'zod';

export const MAX_RECURRENCE_INTERVAL = 366;
export const MAX_RECURRENCE_COUNT = 5000;

const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const UNTIL_PATTERN = /^(\d{4})(\d{2})(\d{2})(?:T(\d{2})(\d{2})(\d{2})(Z?))?$/;
const untilSchema = z.union([z.iso.date(), z.iso.datetime({ local: true })]);

/**
 * `until` is an inclusive ISO date, UTC date-time or floating date-time. A `byDay` item is
 * `{ weekday, ordinal }`, where `ordinal` 0 means every such weekday.
 */
const DEFAULT_RULE = {
  frequency: null,
  interval: 1,
  count: null,
  until: null,
  weekStart: 1,
  byDay: [],
  byMonthDay: [],
  byMonth: [],
  bySetPosition: [],
};

function parseInteger(name, text, minimum, maximum) {
  const value = /^[+-]?\d+$/.test(text) ? Number(text) : NaN;
  if (value >= minimum && value <= maximum && value !== 0) return value;
  throw new RangeError(
    `${name} must be a non-zero integer from ${minimum} to ${maximum}; received "${text}"`,
  );
}

function parseIntegerList(name, text, minimum, maximum) {
  return text.split(',').map((item) => parseInteger(name, item, minimum, maximum));
}

function parseEnumValue(name, text, allowedValues) {
  if (allowedValues.includes(text)) return text;
  throw new RangeError(`${name} must be one of ${allowedValues.join(', ')}; received "${text}"`);
}

function parseWeekday(name, text) {
  return WEEKDAY_CODES.indexOf(parseEnumValue(name, text, WEEKDAY_CODES));
}

function parseByDayItem(text) {
  const ordinalText = text.slice(0, -2);
  return {
    weekday: parseWeekday('BYDAY', text.slice(-2)),
    ordinal: ordinalText ? parseInteger('BYDAY ordinal', ordinalText, -53, 53) : 0,
  };
}

function parseUntil(text) {
  const [, year, month, day, hour, minute, second, utcSuffix] = UNTIL_PATTERN.exec(text) ?? [];
  const date = `${year}-${month}-${day}`;
  const until = hour ? `${date}T${hour}:${minute}:${second}${utcSuffix}` : date;
  if (untilSchema.safeParse(until).success) return until;
  throw new RangeError(`UNTIL must be YYYYMMDD or YYYYMMDDTHHMMSSZ; received "${text}"`);
}

const PART_PARSERS = {
  FREQ: (text) => ({ frequency: parseEnumValue('FREQ', text, FREQUENCIES) }),
  INTERVAL: (text) => ({ interval: parseInteger('INTERVAL', text, 1, MAX_RECURRENCE_INTERVAL) }),
  COUNT: (text) => ({ count: parseInteger('COUNT', text, 1, MAX_RECURRENCE_COUNT) }),
  UNTIL: (text) => ({ until: parseUntil(text) }),
  WKST: (text) => ({ weekStart: parseWeekday('WKST', text) }),
  BYDAY: (text) => ({ byDay: text.split(',').map(parseByDayItem) }),
  BYMONTHDAY: (text) => ({ byMonthDay: parseIntegerList('BYMONTHDAY', text, -31, 31) }),
  BYMONTH: (text) => ({ byMonth: parseIntegerList('BYMONTH', text, 1, 12) }),
  BYSETPOS: (text) => ({ bySetPosition: parseIntegerList('BYSETPOS', text, -366, 366) }),
};

function assertValidCombination({ frequency, count, until, byDay, byMonthDay, byMonth, bySetPosition }) {
  if (frequency === null) throw new RangeError('FREQ is required');
  if (count !== null && until !== null) throw new RangeError('COUNT and UNTIL must not occur together');
  if (frequency === 'WEEKLY' && byMonthDay.length > 0) {
    throw new RangeError('BYMONTHDAY is not allowed with FREQ=WEEKLY');
  }
  if (['DAILY', 'WEEKLY'].includes(frequency) && byDay.some(({ ordinal }) => ordinal !== 0)) {
    throw new RangeError(`BYDAY must have no ordinal with FREQ=${frequency}`);
  }
  if (bySetPosition.length > 0 && byDay.length + byMonthDay.length + byMonth.length === 0) {
    throw new RangeError('BYSETPOS requires BYDAY, BYMONTHDAY or BYMONTH');
  }
}

/** Returns an object shaped like `DEFAULT_RULE`. Throws a `RangeError` that names the invalid part. */
export function parseRule(recurrence) {
  const rule = { ...DEFAULT_RULE };
  const parsedNames = new Set();
  for (const part of recurrence.toUpperCase().split(';')) {
    const [name, ...valueParts] = part.split('=');
    parseEnumValue('RRULE part', name, Object.keys(PART_PARSERS));
    if (parsedNames.has(name)) throw new RangeError(`${name} must occur at most once`);
    parsedNames.add(name);
    Object.assign(rule, PART_PARSERS[name](valueParts.join('=')));
  }
  assertValidCombination(rule);
  return rule;
}

/** Returns the RRULE value for `ruleFields`; omitted fields take their defaults. */
export function formatRule(ruleFields) {
  const rule = { ...DEFAULT_RULE, ...ruleFields };
  const valuesByName = {
    FREQ: rule.frequency,
    INTERVAL: rule.interval === DEFAULT_RULE.interval ? null : rule.interval,
    WKST: rule.weekStart === DEFAULT_RULE.weekStart ? null : WEEKDAY_CODES[rule.weekStart],
    BYMONTH: rule.byMonth.join(),
    BYMONTHDAY: rule.byMonthDay.join(),
    BYDAY: rule.byDay.map(({ weekday, ordinal }) => `${ordinal || ''}${WEEKDAY_CODES[weekday]}`).join(),
    BYSETPOS: rule.bySetPosition.join(),
    COUNT: rule.count,
    UNTIL: rule.until?.replace(/[-:]/g, ''),
  };
  return Object.entries(valuesByName)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
    .join(';');
}
