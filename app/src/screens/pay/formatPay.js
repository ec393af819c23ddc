import { addDaysToDate, fromMinorUnits, getCurrencyDigits, getMonth } from '@daymoon/domain';

import { formatDate, formatShortDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatWithOptionalYear } from '../stats/formatStats.js';

// Constructing a formatter calls platform code on Hermes.
const formattersByCurrency = new Map();

export function formatMoney(minorUnits, currency) {
  if (!formattersByCurrency.has(currency)) {
    const digits = getCurrencyDigits(currency);
    const options = {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    };
    formattersByCurrency.set(currency, new Intl.NumberFormat('en', options));
  }
  return formattersByCurrency.get(currency).format(fromMinorUnits(minorUnits, currency));
}

/** Returns `minutes` as hours with at most one decimal place, and with none from 1,000 hours. */
export function roundToHours(minutes) {
  const hours = minutes / 60;
  return Number(hours.toFixed(hours < 1000 ? 1 : 0));
}

export function formatHours(minutes) {
  return t('common.duration.hours', { hours: roundToHours(minutes) });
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

/** Formats a `range` that is one day, week, month or year. */
export function formatUnitRange(unit, range, today) {
  if (unit === 'year') return formatDate(range.startDate, 'year');
  return unit === 'month' ? formatDate(range.startDate, 'monthYear') : formatDateRange(range, today);
}
