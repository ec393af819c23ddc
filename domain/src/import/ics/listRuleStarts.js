// Expands the rules that an event record cannot hold. The iterator of ical.js is no alternative: it
// ignores BYWEEKNO and never returns from a rule that matches no day.
import { UTCDate } from '@date-fns/utc';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { getDaysInYear } from 'date-fns/getDaysInYear';
import { getISOWeeksInYear } from 'date-fns/getISOWeeksInYear';
import { getWeek } from 'date-fns/getWeek';

import { applyStartDefaults, listRuleDays } from '../../recurrence/ruleDays.js';
import { toEpochDay } from '../../time/dates.js';
import { assertEventCount, EntryError } from '../errors.js';
import { parseDateTime } from './entries.js';
import { convertPartsToRule, parseRuleParts } from './ruleParts.js';

const UNIT_MINUTES_BY_FREQUENCY = { HOURLY: 60, MINUTELY: 1 };
const EVERY_WEEKDAY = listIntegers(7).map((weekday) => ({ weekday, ordinal: 0 }));

function listIntegers(count) {
  return Array.from({ length: count }, (_, index) => index);
}

/** True if the list `text` is absent, or has `position` counted from the start or from the end of `total`. */
function includesPosition(text, position, total) {
  return !text || text.split(',').some((item) => [position, position - total - 1].includes(Number(item)));
}

function matchesYearParts({ BYYEARDAY, BYWEEKNO }, epochDay, weekStartsOn) {
  if (!BYYEARDAY && !BYWEEKNO) return true;
  const date = new UTCDate(epochDay * millisecondsInDay);
  const weekNumber = getWeek(date, { weekStartsOn, firstWeekContainsDate: 4 });
  return (
    includesPosition(BYYEARDAY, getDayOfYear(date), getDaysInYear(date)) &&
    includesPosition(BYWEEKNO, weekNumber, getISOWeeksInYear(date))
  );
}

/** Returns the rule for the days on which `parts` can occur, or `null` if `parts` is unreadable. */
function createDayRule(parts, startDay) {
  const { COUNT = 1, INTERVAL = 1, UNTIL, BYHOUR, BYMINUTE, BYYEARDAY, BYWEEKNO, ...dayParts } = parts;
  const isSubDaily = parts.FREQ in UNIT_MINUTES_BY_FREQUENCY;
  const rule = convertPartsToRule(isSubDaily ? { ...dayParts, FREQ: 'DAILY' } : dayParts);
  const hasLaterFilter = isSubDaily || BYHOUR || BYMINUTE || BYYEARDAY || BYWEEKNO;
  const hasValidNumbers = [COUNT, INTERVAL].every((text) => /^0*[1-9]\d*$/.test(text));
  if (!rule || !hasValidNumbers || (parts.BYSETPOS && hasLaterFilter)) return null;

  const dayRule = { ...rule, interval: isSubDaily ? 1 : Number(INTERVAL) };
  if (parts.BYDAY || parts.BYMONTHDAY) return dayRule;
  if (BYYEARDAY) return { ...dayRule, byDay: EVERY_WEEKDAY };
  if (BYWEEKNO)
    return { ...dayRule, byDay: applyStartDefaults({ ...rule, frequency: 'WEEKLY' }, startDay).byDay };
  return applyStartDefaults(dayRule, startDay);
}

function listMinutesOfDay({ FREQ, BYHOUR, BYMINUTE }, wallStartMs) {
  const start = new Date(wallStartMs);
  const listValues = (text, count, defaults) =>
    text ? listIntegers(count).filter((value) => text.split(',').map(Number).includes(value)) : defaults;
  const isSubDaily = FREQ in UNIT_MINUTES_BY_FREQUENCY;
  const hours = listValues(BYHOUR, 24, isSubDaily ? listIntegers(24) : [start.getUTCHours()]);
  const minutes = listValues(BYMINUTE, 60, FREQ === 'MINUTELY' ? listIntegers(60) : [start.getUTCMinutes()]);
  return hours.flatMap((hour) => minutes.map((minute) => hour * 60 + minute));
}

function matchesSubDailyInterval({ FREQ, INTERVAL = 1 }, wallMs, wallStartMs) {
  if (!(FREQ in UNIT_MINUTES_BY_FREQUENCY)) return true;
  const unitMs = UNIT_MINUTES_BY_FREQUENCY[FREQ] * millisecondsInMinute;
  return (Math.floor(wallMs / unitMs) - Math.floor(wallStartMs / unitMs)) % Number(INTERVAL) === 0;
}

/** Lists the wall-clock starts that `ruleText` generates from the date-time `start` through `lastDate`. */
export function listRuleStarts(ruleText, start, lastDate) {
  const parts = parseRuleParts(ruleText, start);
  const startDay = Math.floor(start.wallMs / millisecondsInDay);
  const dayRule = createDayRule(parts, startDay);
  if (!dayRule) throw new EntryError('invalidRule', ruleText);

  const until = parts.UNTIL?.replace(/^\d{8}$/, '$&T235959');
  const untilMs = until ? parseDateTime(until, {}, { floatingZone: start.zone }).instantMs : Infinity;
  const minutesOfDay = listMinutesOfDay(parts, start.wallMs);
  const secondsMs = start.wallMs % millisecondsInMinute;

  const wallStarts = [];
  for (const day of listRuleDays(dayRule, { startDay, firstDay: startDay, lastDay: toEpochDay(lastDate) })) {
    if (!matchesYearParts(parts, day, dayRule.weekStart)) continue;
    for (const minuteOfDay of minutesOfDay) {
      const wallMs = day * millisecondsInDay + minuteOfDay * millisecondsInMinute + secondsMs;
      if (wallMs < start.wallMs || !matchesSubDailyInterval(parts, wallMs, start.wallMs)) continue;
      if (start.zone.toInstantMs(wallMs) > untilMs || wallStarts.length === Number(parts.COUNT))
        return wallStarts;
      wallStarts.push(wallMs);
      assertEventCount(wallStarts.length);
    }
  }
  return wallStarts;
}
