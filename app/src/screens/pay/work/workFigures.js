// Items for `StatFigures`, from a summary of shifts.
import { t } from '../../../i18n/index.js';
import { formatHours, roundToHours } from '../formatPay.js';

export function createHoursFigure(label, { paidMinutes, upcomingMinutes }) {
  return {
    label,
    value: roundToHours(paidMinutes),
    unit: t('pay.hourUnit'),
    detail:
      roundToHours(upcomingMinutes) > 0 && t('pay.work.upcoming', { hours: formatHours(upcomingMinutes) }),
  };
}

export function createAverageFigure({ averageMinutes }) {
  const label = t('pay.work.averageShift');
  if (averageMinutes === null) return { label, value: t('stats.unknownValue') };
  return { label, value: roundToHours(averageMinutes), unit: t('pay.hourUnit') };
}
