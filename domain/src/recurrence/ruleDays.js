// Evaluates a parsed rule on epoch days, without time zones, COUNT or UNTIL. A "unit" is one day,
// week, month or year, according to FREQ; INTERVAL selects every nth unit.
import { millisecondsInDay } from 'date-fns/constants';

import { getEpochDayWeekday, getModulus } from '../time/dates.js';

const FIRST_SUNDAY_EPOCH_DAY = 3;

function getDateFields(epochDay) {
  const date = new Date(epochDay * millisecondsInDay);
  return { year: date.getUTCFullYear(), monthIndex: date.getUTCMonth(), monthDay: date.getUTCDate() };
}

function getMonthStartDay(year, monthIndex) {
  return Date.UTC(year, monthIndex, 1) / millisecondsInDay;
}

const UNITS_BY_FREQUENCY = {
  DAILY: { getIndex: (epochDay) => epochDay, getStartDay: (index) => index },
  WEEKLY: {
    getIndex: (epochDay, weekStart) => Math.floor((epochDay - FIRST_SUNDAY_EPOCH_DAY - weekStart) / 7),
    getStartDay: (index, weekStart) => index * 7 + FIRST_SUNDAY_EPOCH_DAY + weekStart,
  },
  MONTHLY: {
    getIndex: (epochDay) => {
      const { year, monthIndex } = getDateFields(epochDay);
      return (year - 1970) * 12 + monthIndex;
    },
    getStartDay: (index) => getMonthStartDay(1970, index),
  },
  YEARLY: {
    getIndex: (epochDay) => getDateFields(epochDay).year,
    getStartDay: (year) => getMonthStartDay(year, 0),
  },
};

/** RFC 5545 takes the day of a rule without BYDAY and BYMONTHDAY from the series start. */
export function applyStartDefaults(rule, startDay) {
  if (rule.frequency === 'DAILY' || rule.byDay.length > 0 || rule.byMonthDay.length > 0) return rule;
  if (rule.frequency === 'WEEKLY') {
    return { ...rule, byDay: [{ weekday: getEpochDayWeekday(startDay), ordinal: 0 }] };
  }
  const { monthIndex, monthDay } = getDateFields(startDay);
  const usesStartMonth = rule.frequency === 'YEARLY' && rule.byMonth.length === 0;
  return { ...rule, byMonthDay: [monthDay], byMonth: usesStartMonth ? [monthIndex + 1] : rule.byMonth };
}

function matchesWeekdayOrdinal(rule, epochDay, ordinal) {
  const isYearScoped = rule.frequency === 'YEARLY' && rule.byMonth.length === 0;
  const unit = isYearScoped ? UNITS_BY_FREQUENCY.YEARLY : UNITS_BY_FREQUENCY.MONTHLY;
  const unitIndex = unit.getIndex(epochDay);
  return ordinal > 0
    ? Math.floor((epochDay - unit.getStartDay(unitIndex)) / 7) + 1 === ordinal
    : Math.floor((epochDay - unit.getStartDay(unitIndex + 1)) / 7) === ordinal;
}

function matchesByDay(rule, epochDay) {
  if (rule.byDay.length === 0) return true;
  const actualWeekday = getEpochDayWeekday(epochDay);
  return rule.byDay.some(
    ({ weekday, ordinal }) =>
      weekday === actualWeekday && (ordinal === 0 || matchesWeekdayOrdinal(rule, epochDay, ordinal)),
  );
}

function matchesMonthParts({ byMonth, byMonthDay }, epochDay) {
  if (byMonth.length === 0 && byMonthDay.length === 0) return true;
  const { year, monthIndex, monthDay } = getDateFields(epochDay);
  if (byMonth.length > 0 && !byMonth.includes(monthIndex + 1)) return false;
  const monthDayFromEnd = epochDay - getMonthStartDay(year, monthIndex + 1);
  return byMonthDay.length === 0 || byMonthDay.includes(monthDay) || byMonthDay.includes(monthDayFromEnd);
}

function listUnitDays(rule, unit, unitIndex) {
  const days = [];
  const endDay = unit.getStartDay(unitIndex + 1, rule.weekStart);
  for (let day = unit.getStartDay(unitIndex, rule.weekStart); day < endDay; day += 1) {
    if (matchesByDay(rule, day) && matchesMonthParts(rule, day)) days.push(day);
  }
  const positions = rule.bySetPosition;
  if (positions.length === 0) return days;
  return days.filter((_, index) => positions.includes(index + 1) || positions.includes(index - days.length));
}

/**
 * Lists at most `limit` matching epoch days from `firstDay` to `lastDay`, both inclusive. It starts
 * at the unit that contains `firstDay`, so its cost does not depend on `startDay`.
 */
export function listRuleDays(rule, { startDay, firstDay, lastDay, limit = Infinity }) {
  const unit = UNITS_BY_FREQUENCY[rule.frequency];
  const minimumDay = Math.max(startDay, firstDay);
  const minimumIndex = unit.getIndex(minimumDay, rule.weekStart);
  const lastIndex = unit.getIndex(lastDay, rule.weekStart);
  const indexOffset = getModulus(unit.getIndex(startDay, rule.weekStart) - minimumIndex, rule.interval);

  const days = [];
  for (let index = minimumIndex + indexOffset; index <= lastIndex; index += rule.interval) {
    for (const day of listUnitDays(rule, unit, index)) {
      if (day >= minimumDay && day <= lastDay) days.push(day);
      if (days.length >= limit) return days;
    }
  }
  return days;
}
