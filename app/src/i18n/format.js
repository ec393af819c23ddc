import { UTCDate } from '@date-fns/utc';
import { addDaysToDate, getMonth } from '@daymoon/domain';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';

import { t } from './index.js';

const DATE_PATTERNS = t('common.datePatterns');

/** Formats a `YYYY-MM-DD` date or a `YYYY-MM` month. `patternName` is a key of `common.datePatterns`. */
export function formatDate(date, patternName) {
  return format(new UTCDate(date), DATE_PATTERNS[patternName]);
}

/** Returns "Fri 8 Jan" in the year of `today`, and "8 Jan 2028" in any other. */
export function formatShortDate(date, today) {
  return formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? 'shortWeekdayDayMonth' : 'shortDayMonthYear',
  );
}

/** Formats a date or month with `patternName`, and adds the year unless it is the year of `today`. */
export function formatWithOptionalYear(date, patternName, today) {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? patternName : `${patternName}Year`);
}

/** Returns "Fri 8 Jan", "4 – 10 Jan" or "28 Dec – 3 Jan". Outside the year of `today` it ends with the year. */
export function formatDateRange({ startDate, endDate }, today) {
  const lastDate = addDaysToDate(endDate, -1);
  if (lastDate === startDate) return formatShortDate(startDate, today);
  const startText = formatDate(
    startDate,
    getMonth(startDate) === getMonth(lastDate) ? 'day' : 'shortDayMonth',
  );
  return `${startText} – ${formatWithOptionalYear(lastDate, 'shortDayMonth', today)}`;
}

/** Formats an `HH:mm` time. */
export function formatClockTime(time, uses24HourClock) {
  return uses24HourClock ? time : lightFormat(new UTCDate(`1970-01-01T${time}Z`), 'h:mm\u00A0a');
}

export function formatDuration(totalMinutes) {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  if (minutes === 0) return t('common.duration.hours', { hours });
  return t(hours === 0 ? 'common.duration.minutes' : 'common.duration.hoursAndMinutes', { hours, minutes });
}

/** Returns "1,240". */
export function formatCount(count) {
  return count.toLocaleString('en');
}

/** Returns "Los Angeles" for `America/Los_Angeles`. */
export function formatTimeZone(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** Returns "a, b and c". */
export function formatList(items) {
  if (items.length <= 1) return items.join('');
  return t('common.listPair', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}

/** Joins the non-empty `parts` of a secondary line. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
