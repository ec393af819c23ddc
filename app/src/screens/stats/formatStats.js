import { countDaysBetween } from '@daymoon/domain';

import { formatWithOptionalYear } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const RECENT_DAY_KEYS = ['today', 'yesterday'];

/** Returns the `today`, `yesterday` or `earlier` text under `textKey`. */
export function formatRelativeDate(textKey, date, today) {
  const dayKey = RECENT_DAY_KEYS[countDaysBetween(date, today)] ?? 'earlier';
  return t(`${textKey}.${dayKey}`, { date: formatWithOptionalYear(date, 'shortDayMonth', today) });
}

/** Returns an item for `StatFigures`. `days` is `null` when unknown. */
export function createDaysFigure(label, days) {
  if (days === null) return { label, value: t('stats.unknownValue') };
  const count = Math.round(days);
  return { label, value: count, unit: t('stats.dayUnit', { count }) };
}
