import { formatDate } from '../../app/src/i18n/format.js';

/** Matches an accessibility label that is `label`, or `label` followed by a comma and details. */
export function createLabelPattern(label) {
  if (label instanceof RegExp) return label;
  return new RegExp(`^${label.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(,|$)`);
}

/** Returns the accessibility label of each of `days` in January 2027. */
export function listJanuaryLabels(days) {
  return days.map((day) => formatDate(`2027-01-${String(day).padStart(2, '0')}`, 'weekdayDayMonth'));
}
