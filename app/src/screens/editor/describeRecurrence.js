// Describes every supported RRULE value in plain words.
import {
  addDaysToDate,
  findClampedMonthDay,
  findFirstRepeatDate,
  getModulus,
  resolveRule,
} from '@daymoon/domain';
import { enUS } from 'date-fns/locale/en-US';

import { formatDate, formatList } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const REFERENCE_SUNDAY = '2023-01-01';
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export function formatWeekday(weekday, patternName) {
  return formatDate(addDaysToDate(REFERENCE_SUNDAY, weekday), patternName);
}

function formatMonthNumber(monthNumber) {
  return formatDate(`2023-${String(monthNumber).padStart(2, '0')}`, 'month');
}

/** A negative `position` counts from the end. */
function formatPosition(position) {
  const ordinal = enUS.localize.ordinalNumber(Math.abs(position));
  if (position > 0) return ordinal;
  return position === -1 ? t('editor.summary.last') : t('editor.summary.nthToLast', { ordinal });
}

function describeWeekdays(byDay, weekStart) {
  const plainWeekdays = byDay.filter(({ ordinal }) => ordinal === 0).map(({ weekday }) => weekday);
  const isMondayToFriday =
    byDay.length === MONDAY_TO_FRIDAY.length &&
    MONDAY_TO_FRIDAY.every((weekday) => plainWeekdays.includes(weekday));
  if (isMondayToFriday) return t('editor.summary.mondayToFriday');

  const getColumnIndex = ({ weekday }) => getModulus(weekday - weekStart, 7);
  const sortedDays = [...byDay].sort((first, second) => getColumnIndex(first) - getColumnIndex(second));
  return formatList(
    sortedDays.map(({ weekday, ordinal }) => {
      const name = formatWeekday(weekday, byDay.length > 2 ? 'shortWeekday' : 'weekday');
      return ordinal
        ? t('editor.summary.nthWeekday', { position: formatPosition(ordinal), weekday: name })
        : name;
    }),
  );
}

function describeMonthDays(byMonthDay) {
  const days = byMonthDay.map((day) =>
    day > 0 ? formatPosition(day) : t('editor.summary.monthDayFromEnd', { position: formatPosition(day) }),
  );
  return days.length > 0 ? t('editor.summary.monthDays', { days: formatList(days) }) : '';
}

/** Returns text such as "the 2nd Friday", or an empty string when the rule selects every day. */
export function describeRuleDays(rule, weekStart) {
  const clampedMonthDay = findClampedMonthDay(rule);
  if (clampedMonthDay) return t('editor.summary.clampedMonthDay', { day: formatPosition(clampedMonthDay) });
  const weekdays = describeWeekdays(rule.byDay, weekStart);
  const monthDays = describeMonthDays(rule.byMonthDay);
  return weekdays && monthDays
    ? t('editor.summary.intersection', { weekdays, monthDays })
    : weekdays || monthDays;
}

function describePattern(rule, weekStart) {
  const { frequency, interval, byDay, byMonthDay, byMonth } = rule;
  const months = formatList(byMonth.map(formatMonthNumber));
  const isSingleDate =
    byDay.length === 0 && byMonth.length === 1 && byMonthDay.length === 1 && byMonthDay[0] > 0;
  const days = isSingleDate
    ? t('editor.summary.dayOfMonth', { day: byMonthDay[0], month: months })
    : describeRuleDays(rule, weekStart);
  return [
    t(`editor.summary.every.${frequency}`, { count: interval }),
    days && t('editor.summary.onDays', { days }),
    months && !isSingleDate && t('editor.summary.inMonths', { months }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeRecurrence(recurrence, span, weekStart) {
  if (!recurrence) return t('editor.summary.none');
  const rule = resolveRule(recurrence, span);
  const positions = findClampedMonthDay(rule) ? '' : formatList(rule.bySetPosition.map(formatPosition));
  const firstDate = findFirstRepeatDate(recurrence, span) ?? span.startDate;
  return [
    describePattern(rule, weekStart),
    positions && t('editor.summary.positions', { positions }),
    firstDate !== span.startDate &&
      t('editor.summary.firstDate', { date: formatDate(firstDate, 'shortDayMonth') }),
    rule.untilDate && t('editor.summary.until', { date: formatDate(rule.untilDate, 'shortDayMonthYear') }),
    rule.count && t('editor.summary.count', { count: rule.count }),
  ]
    .filter(Boolean)
    .join(', ');
}
