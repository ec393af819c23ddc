import { countDaysBetween, getNoteText, getZonedDate } from '@daymoon/domain';

import { useClock } from '../../../contexts/ClockContext.js';
import { useRecordsById } from '../../../contexts/StoreContext.js';
import { t } from '../../../i18n/index.js';

/**
 * Returns an occurrence's `firstDate` and `lastDate` on this device, its `allDayText` on `date`
 * ("All day" or "Day 2 of 5") and the first line of its note.
 */
export function useOccurrenceDetails(occurrence, date) {
  const { timeZone } = useClock();
  const notesById = useRecordsById('notes');
  const firstDate = getZonedDate(occurrence.startMs, timeZone);
  const lastDate = getZonedDate(occurrence.endMs - 1, timeZone);
  const dayNumber = countDaysBetween(firstDate, date) + 1;
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;

  return {
    firstDate,
    lastDate,
    allDayText: dayCount > 1 ? t('calendar.day.dayOfSpan', { dayNumber, dayCount }) : t('calendar.allDay'),
    noteLine: getNoteText(notesById, occurrence)
      .trim()
      .split(/[\r\n]/, 1)[0],
  };
}
