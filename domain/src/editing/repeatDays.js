// The days of a rule that the repeat form can express. A "day selection" is
// `{ frequency, weekdays, monthlyMode }`; "day parts" are the BY… fields of a parsed rule.
import { formatRule } from '../recurrence/rule.js';
import { applyStartDefaults } from '../recurrence/ruleDays.js';
import { addDaysToDate, getMonth, getWeekday, toEpochDay } from '../time/dates.js';

const MIN_MONTH_LENGTH = 28;
const MAX_MONTH_LENGTH = 31;
const EMPTY_DAY_PARTS = { byDay: [], byMonthDay: [], byMonth: [], bySetPosition: [] };
const FALLBACK_MONTHLY_MODES = { lastDay: 'monthDay', nthWeekday: 'lastWeekday', lastWeekday: 'nthWeekday' };

function getMonthDay(date) {
  return Number(date.slice(8));
}

function isInLastDaysOfMonth(date, dayCount) {
  return getMonth(addDaysToDate(date, dayCount)) !== getMonth(date);
}

/** Selects `monthDay`, or the last day of a month that is too short for it. */
function buildMonthDayParts(monthDay) {
  if (monthDay <= MIN_MONTH_LENGTH) return { byMonthDay: [monthDay] };
  if (monthDay === MAX_MONTH_LENGTH) return { byMonthDay: [-1] };
  return { byMonthDay: [28, 29, 30].filter((day) => day <= monthDay), bySetPosition: [-1] };
}

const MONTHLY_MODES = {
  monthDay: { isAvailable: () => true, buildParts: (date) => buildMonthDayParts(getMonthDay(date)) },
  lastDay: {
    isAvailable: (date) => isInLastDaysOfMonth(date, 1) && getMonthDay(date) < MAX_MONTH_LENGTH,
    buildParts: () => ({ byMonthDay: [-1] }),
  },
  nthWeekday: {
    isAvailable: (date) => getMonthDay(date) <= MIN_MONTH_LENGTH,
    buildParts: (date) => ({
      byDay: [{ weekday: getWeekday(date), ordinal: Math.ceil(getMonthDay(date) / 7) }],
    }),
  },
  lastWeekday: {
    isAvailable: (date) => isInLastDaysOfMonth(date, 7),
    buildParts: (date) => ({ byDay: [{ weekday: getWeekday(date), ordinal: -1 }] }),
  },
};

const DAY_PART_BUILDERS = {
  DAILY: () => ({}),
  WEEKLY: ({ weekdays }) => ({ byDay: [...weekdays].sort().map((weekday) => ({ weekday, ordinal: 0 })) }),
  MONTHLY: ({ monthlyMode }, startDate) => MONTHLY_MODES[monthlyMode].buildParts(startDate),
  YEARLY: (_selection, startDate) => (startDate.endsWith('-02-29') ? { byMonth: [2], byMonthDay: [-1] } : {}),
};

/** Lists the monthly modes whose rule includes `startDate`. */
export function listMonthlyModes(startDate) {
  return Object.keys(MONTHLY_MODES).filter((mode) => MONTHLY_MODES[mode].isAvailable(startDate));
}

export function buildDayParts(selection, startDate) {
  return { ...EMPTY_DAY_PARTS, ...DAY_PART_BUILDERS[selection.frequency](selection, startDate) };
}

/** Returns 29 or 30 for a rule that selects that day or the last day of a shorter month; otherwise `null`. */
export function findClampedMonthDay(rule) {
  const isMatch = (monthDay) =>
    formatRule(rule) ===
    formatRule({ ...rule, ...EMPTY_DAY_PARTS, ...buildMonthDayParts(monthDay), frequency: 'MONTHLY' });
  return [29, 30].find(isMatch) ?? null;
}

function formatCanonicalRule(rule, startDate) {
  const { byDay, ...otherFields } = applyStartDefaults(rule, toEpochDay(startDate));
  return formatRule({
    ...otherFields,
    byDay: [...byDay].sort((first, second) => first.weekday - second.weekday),
  });
}

/** Returns the day selection that reproduces `rule` from `startDate`, or `null` if there is none. */
export function findDaySelection(rule, startDate) {
  const { frequency, byDay } = rule;
  const hasWeekdays = frequency === 'WEEKLY' && byDay.length > 0;
  const weekdays = hasWeekdays ? byDay.map(({ weekday }) => weekday).sort() : [getWeekday(startDate)];
  const reproducesRule = (selection) =>
    formatCanonicalRule({ ...rule, ...buildDayParts(selection, startDate) }, startDate) ===
    formatCanonicalRule(rule, startDate);
  const selections = listMonthlyModes(startDate).map((monthlyMode) => ({ frequency, weekdays, monthlyMode }));
  return selections.find(reproducesRule) ?? null;
}

/** The weekday of `toDate` replaces that of `fromDate`, unless it is already selected. */
export function moveDaySelection({ frequency, weekdays, monthlyMode }, fromDate, toDate) {
  const fromWeekday = getWeekday(fromDate);
  const toWeekday = getWeekday(toDate);
  return {
    frequency,
    weekdays: weekdays.includes(toWeekday)
      ? weekdays
      : weekdays.map((weekday) => (weekday === fromWeekday ? toWeekday : weekday)),
    monthlyMode: MONTHLY_MODES[monthlyMode].isAvailable(toDate)
      ? monthlyMode
      : FALLBACK_MONTHLY_MODES[monthlyMode],
  };
}
