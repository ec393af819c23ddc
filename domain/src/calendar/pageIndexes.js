// Consecutive months and weeks have consecutive integer indexes, which a pager steps through.
import { monthsInYear } from 'date-fns/constants';

import { fromEpochDay, getWeekRange, toEpochDay } from '../time/dates.js';

export function toMonthIndex(month) {
  return Number(month.slice(0, 4)) * monthsInYear + Number(month.slice(5, 7)) - 1;
}

export function fromMonthIndex(monthIndex) {
  const monthNumber = (monthIndex % monthsInYear) + 1;
  return `${Math.floor(monthIndex / monthsInYear)}-${String(monthNumber).padStart(2, '0')}`;
}

export function toWeekIndex(date, weekStart) {
  return Math.ceil(toEpochDay(getWeekRange(date, weekStart).startDate) / 7);
}

/** Returns the first date of the week. */
export function fromWeekIndex(weekIndex, weekStart) {
  return getWeekRange(fromEpochDay(weekIndex * 7), weekStart).startDate;
}
