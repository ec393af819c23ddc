import { isNightShift, PERIOD_TYPE_ID, POOP_TYPE_ID } from '@daymoon/domain';

import { formatDate } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

// Texts without placeholders are looked up once, because every swipe describes up to 42 days.
const LABELS = t('calendar.dayLabel');

function describeShift(occurrence, formatInstant) {
  const { event, startMs, endMs } = occurrence;
  if (event.allDay) return LABELS.workDay;
  const kind = isNightShift(occurrence) ? LABELS.nightShift : LABELS.dayShift;
  const label = event.shiftLabel || event.title;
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
    ...timeOff.map(({ event }) => LABELS.timeOff[event.timeOffKind]),
    events.length > 0 && t('calendar.dayLabel.eventCount', { count: events.length }),
    checkIns.length > 0 && t('calendar.dayLabel.checkInCount', { count: checkIns.length }),
    periodMark && LABELS.period[periodMark],
    periodMark !== 'logged' && healthTypeIds.includes(PERIOD_TYPE_ID) && LABELS.symptoms,
    healthTypeIds.includes(POOP_TYPE_ID) && LABELS.poop,
    isToday && LABELS.today,
  ]
    .filter(Boolean)
    .join(', ');
}
