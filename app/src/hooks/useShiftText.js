import { useClock } from '../contexts/ClockContext.js';
import { formatDuration, formatShortDate, joinDetails } from '../i18n/format.js';
import { t } from '../i18n/index.js';
import { useTimeFormat } from './useTimeFormat.js';

/** Returns formatters for templates and Work occurrences. */
export function useShiftText() {
  const { today } = useClock();
  const { formatInterval, formatTimeRange } = useTimeFormat();

  function describeTemplate({ startTime, endTime, breakMinutes }) {
    const breakText = t('shifts.breakDuration', { duration: formatDuration(breakMinutes) });
    const nonBreakingText = breakText.replaceAll(' ', '\u00A0');
    return joinDetails([formatTimeRange(startTime, endTime), breakMinutes > 0 && nonBreakingText]);
  }

  function describeOccurrence(occurrence) {
    const { title, allDay } = occurrence.event;
    return joinDetails([title, !allDay && formatInterval(occurrence)]);
  }

  function describeDatedOccurrence(occurrence) {
    return joinDetails([formatShortDate(occurrence.date, today), describeOccurrence(occurrence)]);
  }

  return { describeTemplate, describeOccurrence, describeDatedOccurrence };
}
