// Calendar arithmetic without time zones. A `date` is `YYYY-MM-DD`, a `month` is `YYYY-MM`,
// a `time` is `HH:mm`, and a `weekday` is 0 (Sunday) to 6 (Saturday).
import { UTCDate } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay, minutesInDay } from 'date-fns/constants';

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2200-12-31';

const EPOCH_WEEKDAY = 4;
const datesByEpochDay = new Map();

/** Returns the remainder in the range [0, divisor), also for a negative `dividend`. */
export function getModulus(dividend, divisor) {
  return ((dividend % divisor) + divisor) % divisor;
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date) {
  return Date.parse(date) / millisecondsInDay;
}

export function fromEpochDay(epochDay) {
  let date = datesByEpochDay.get(epochDay);
  if (date === undefined) {
    date = new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10);
    datesByEpochDay.set(epochDay, date);
  }
  return date;
}

export function addDaysToDate(date, dayCount) {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** `endDate` is exclusive. */
export function isDateInRange(date, { startDate, endDate }) {
  return date >= startDate && date < endDate;
}

/** Lists the dates from `startDate` up to the exclusive `endDate`. */
export function listDates(startDate, endDate) {
  const startDay = toEpochDay(startDate);
  return Array.from({ length: toEpochDay(endDate) - startDay }, (_, index) => fromEpochDay(startDay + index));
}

export function getEpochDayWeekday(epochDay) {
  return getModulus(epochDay + EPOCH_WEEKDAY, 7);
}

export function getWeekday(date) {
  return getEpochDayWeekday(toEpochDay(date));
}

/** Returns the week that contains `date`, with an exclusive `endDate`. `weekStart` is a weekday. */
export function getWeekRange(date, weekStart) {
  const startDate = addDaysToDate(date, -getModulus(getWeekday(date) - weekStart, 7));
  return { startDate, endDate: addDaysToDate(startDate, 7) };
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonthsToMonth(month, monthCount) {
  return addMonths(new UTCDate(`${month}-01`), monthCount)
    .toISOString()
    .slice(0, 7);
}

/** Returns the dates of `month`, with an exclusive `endDate`. */
export function getMonthRange(month) {
  return { startDate: `${month}-01`, endDate: `${addMonthsToMonth(month, 1)}-01` };
}

/** Returns `month` extended to whole weeks, with an exclusive `endDate`. */
export function getMonthGridRange(month, weekStart) {
  const { startDate, endDate } = getMonthRange(month);
  return {
    startDate: getWeekRange(startDate, weekStart).startDate,
    endDate: getWeekRange(addDaysToDate(endDate, -1), weekStart).endDate,
  };
}

/** Lists the four to six rows of a month grid, each an array of seven dates. */
export function listMonthGridWeeks(month, weekStart) {
  const { startDate, endDate } = getMonthGridRange(month, weekStart);
  const dates = listDates(startDate, endDate);
  return Array.from({ length: dates.length / 7 }, (_, index) => dates.slice(index * 7, index * 7 + 7));
}

export function toMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Returns the time for `minuteOfDay`, wrapping values outside one day. */
export function fromMinuteOfDay(minuteOfDay) {
  const minute = getModulus(minuteOfDay, minutesInDay);
  return [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
