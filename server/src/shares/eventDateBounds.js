import {
  addDaysToDate,
  countDaysBetween,
  formatRule,
  fromEpochDay,
  getFirstOccurrence,
  getSeries,
  getZonedDate,
  listSeriesDates,
  MAX_DATE,
  parseRule,
} from '@daymoon/domain';

const HOUR_MS = 60 * 60 * 1000;
const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

// A 24-hour occurrence, seen from a zone 26 hours ahead, ends at most this many dates after its own.
const MAX_ZONE_SHIFT_DAYS = 3;

// Bounds the work for one series. A rule that matches rarely or never would be evaluated up to MAX_DATE.
const MAX_SEARCH_DAYS = 15 * 366;

const EMPTY_BOUNDS = { minDate: null, maxDate: null, lastOccurrenceDate: null };

/** Returns `undefined` for a series without occurrences, and an upper bound for one that outlasts the search. */
function findLastStartDate(event) {
  const { count, ...rule } = parseRule(event.recurrence);
  const seriesWithoutCount = { ...event, recurrence: formatRule(rule) };
  const { startDay, lastDay } = getSeries(seriesWithoutCount);
  const searchEndDay = startDay + MAX_SEARCH_DAYS;
  if (count === null && (rule.until === null || lastDay >= searchEndDay)) return fromEpochDay(lastDay);

  const dates = listSeriesDates(seriesWithoutCount, {
    endDate: fromEpochDay(searchEndDay),
    limit: count ?? Infinity,
  });
  if (count !== null && dates.length < count) return MAX_DATE;
  const exceptionDates = new Set(event.exceptionDates);
  return dates.findLast((date) => !exceptionDates.has(date));
}

function getFirstOccurrenceBounds(event) {
  if (event.allDay) {
    const lastDate = addDaysToDate(event.end, -1);
    return { minDate: event.start, maxDate: lastDate, lastOccurrenceDate: lastDate };
  }
  const { date, startMs, endMs } = getFirstOccurrence(event, event.tz);
  return {
    minDate: getZonedDate(startMs + MIN_UTC_OFFSET_MS, 'UTC'),
    maxDate: getZonedDate(endMs - 1 + MAX_UTC_OFFSET_MS, 'UTC'),
    lastOccurrenceDate: date,
  };
}

function addDaysUpToMaxDate(date, dayCount) {
  return addDaysToDate(date, Math.min(dayCount, countDaysBetween(date, MAX_DATE)));
}

/**
 * In every time zone, the event's occurrences lie within `minDate` to `maxDate`, both inclusive.
 * `lastOccurrenceDate` is the start date of the last timed occurrence in `event.tz`, or the last day
 * of the last all-day one. All three are `null` for an event without occurrences.
 */
export function getEventDateBounds(event) {
  if (event.deleted) return EMPTY_BOUNDS;
  const firstBounds = getFirstOccurrenceBounds(event);
  if (!event.recurrence) return firstBounds;

  const lastStartDate = findLastStartDate(event);
  if (!lastStartDate) return EMPTY_BOUNDS;
  const { minDate } = firstBounds;
  const extraDays = event.allDay ? countDaysBetween(minDate, firstBounds.maxDate) : MAX_ZONE_SHIFT_DAYS;
  const maxDate = addDaysUpToMaxDate(lastStartDate, extraDays);
  return { minDate, maxDate, lastOccurrenceDate: event.allDay ? maxDate : lastStartDate };
}
