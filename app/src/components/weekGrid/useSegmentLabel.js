import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

/** Returns the accessibility label of a segment from `layOutDay`. */
export function useSegmentLabel(title, { interval, startsEarlier }, date) {
  const { formatInstant } = useTimeFormat();
  return t(startsEarlier ? 'calendar.week.continuedBlock' : 'calendar.week.timedBlock', {
    title,
    date: formatDate(date, 'weekdayDayMonth'),
    start: formatInstant(interval.startMs),
    end: formatInstant(interval.endMs),
  });
}
