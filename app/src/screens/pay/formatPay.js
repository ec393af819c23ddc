import { fromMinorUnits, getCurrencyDigits } from '@daymoon/domain';

import { formatDate, formatDateRange } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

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

/** Formats a `range` that is one day, week, month or year. */
export function formatUnitRange(unit, range, today) {
  if (unit === 'year') return formatDate(range.startDate, 'year');
  return unit === 'month' ? formatDate(range.startDate, 'monthYear') : formatDateRange(range, today);
}
