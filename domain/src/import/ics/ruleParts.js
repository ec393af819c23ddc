// Rule parts are the values of an RRULE by upper-case name, such as `{ FREQ: 'DAILY', COUNT: '3' }`.
import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';

import { parseRule } from '../../recurrence/rule.js';
import { addDaysToDate } from '../../time/dates.js';
import { getZonedDate } from '../../time/zones.js';
import { parseDateTime } from './entries.js';

const MAX_UTC_OFFSET_MS = 13 * millisecondsInHour;

/** Returns the date whose local midnight a producer wrote as the UTC instant `instantMs`. */
export function getMidnightDate(instantMs) {
  return getZonedDate(instantMs + MAX_UTC_OFFSET_MS, 'UTC');
}

/** An all-day series can end at a UTC instant: the first or the last second of its last local day. */
function convertUntilToDate(until) {
  const { instantMs } = parseDateTime(until, {}, {});
  const date = until.endsWith('59Z')
    ? addDaysToDate(getMidnightDate(instantMs + millisecondsInSecond), -1)
    : getMidnightDate(instantMs);
  return date.replaceAll('-', '');
}

/** Splits an RRULE value and drops the parts that have no effect on a series from `start`. */
export function parseRuleParts(ruleText, start) {
  const startFields = new Date(start.wallMs);
  const pairs = ruleText
    .toUpperCase()
    .replace(/\s/g, '')
    .split(';')
    .map((part) => part.split('='));
  const parts = Object.fromEntries(pairs.filter(([name, value]) => value && !name.startsWith('X-')));

  if (!['HOURLY', 'MINUTELY'].includes(parts.FREQ)) {
    if (Number(parts.BYHOUR) === startFields.getUTCHours()) delete parts.BYHOUR;
    if (Number(parts.BYMINUTE) === startFields.getUTCMinutes()) delete parts.BYMINUTE;
  }
  if (Number(parts.BYSECOND) === startFields.getUTCSeconds()) delete parts.BYSECOND;
  if (parts.RSCALE === 'GREGORIAN') delete parts.RSCALE;
  if (start.isDate && parts.UNTIL?.endsWith('Z')) parts.UNTIL = convertUntilToDate(parts.UNTIL);
  return parts;
}

/** Returns the parsed rule, or `null` if an event record cannot hold `parts`. */
export function convertPartsToRule(parts) {
  try {
    return parseRule(
      Object.entries(parts)
        .map((pair) => pair.join('='))
        .join(';'),
    );
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
