import { isNightShift, PERIOD_TYPE_ID, POOP_TYPE_ID } from '@daymoon/domain';

import { formatDate } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

function describeShift(occurrence, formatInstant) {
  const { event, startMs, endMs } = occurrence;
  if (event.allDay) return t('calendar.dayLabel.workDay');
  const kind = t(isNightShift(occurrence) ? 'calendar.dayLabel.nightShift' : 'calendar.dayLabel.dayShift');
  const label = event.shiftLabel ?? event.title;
  const shift = kind.startsWith(label.toLowerCase()) ? kind : `${kind} ${label}`;
  return t('calendar.dayLabel.shiftTimes', {
    shift,
    start: formatInstant(startMs),
    end: formatInstant(endMs),
  });
}

/** Returns a day's accessibility label, such as "Friday 8 January, night shift 19:00 to 07:00, 2 events". */
export function describeDay({ date, isToday, summary, periodMark, healthTypeIds }, formatInstant) {
  const { shifts, timeOff, events, checkIns } = summary;
  return [
    formatDate(date, 'weekdayDayMonth'),
    ...shifts.map((occurrence) => describeShift(occurrence, formatInstant)),
    ...timeOff.map(({ event }) => t(`calendar.dayLabel.timeOff.${event.timeOffKind}`)),
    events.length > 0 && t('calendar.dayLabel.eventCount', { count: events.length }),
    checkIns.length > 0 && t('calendar.dayLabel.checkInCount', { count: checkIns.length }),
    periodMark && t(`calendar.dayLabel.period.${periodMark}`),
    periodMark !== 'logged' && healthTypeIds.includes(PERIOD_TYPE_ID) && t('calendar.dayLabel.symptoms'),
    healthTypeIds.includes(POOP_TYPE_ID) && t('calendar.dayLabel.poop'),
    isToday && t('calendar.dayLabel.today'),
  ]
    .filter(Boolean)
    .join(', ');
}
