// A `unit` is `'day'`, `'week'`, `'month'` or `'year'`. A range has an exclusive `endDate`.
import { addDaysToDate, getMonth, getMonthRange, getWeekRange } from '../time/dates.js';

const RANGE_GETTERS = {
  day: (date) => ({ startDate: date, endDate: addDaysToDate(date, 1) }),
  week: getWeekRange,
  month: (date) => getMonthRange(getMonth(date)),
  year(date) {
    const year = Number(date.slice(0, 4));
    return { startDate: `${year}-01-01`, endDate: `${year + 1}-01-01` };
  },
};

/** The unit of one bar in the chart of a week, a month and a year. */
export const SUBRANGE_UNITS = { week: 'day', month: 'week', year: 'month' };

export function getUnitRange(unit, date, weekStart) {
  return RANGE_GETTERS[unit](date, weekStart);
}

/** Splits `range`, which is one `unit`. The first and last weeks of a month are cut to the month. */
export function listSubranges(unit, range, weekStart) {
  const subranges = [];
  let { startDate } = range;
  while (startDate < range.endDate) {
    const { endDate } = getUnitRange(SUBRANGE_UNITS[unit], startDate, weekStart);
    subranges.push({ startDate, endDate: endDate < range.endDate ? endDate : range.endDate });
    startDate = endDate;
  }
  return subranges;
}

/** Lists `weekCount` weeks in order; the last one contains `today`. */
export function listRecentWeeks(today, weekCount, weekStart) {
  return Array.from({ length: weekCount }, (_, index) =>
    getWeekRange(addDaysToDate(today, 7 * (index + 1 - weekCount)), weekStart),
  );
}
