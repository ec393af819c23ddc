import {
  addDaysToDate,
  findUpcomingOccurrence,
  getCountdown,
  getWeekPaidMinutes,
  getWeekRange,
  getZonedDate,
} from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { IconTile } from '../../../components/IconTile.js';
import { OccurrenceTile } from '../../../components/OccurrenceTile.js';
import { getShiftName } from '../../../components/workAppearance.js';
import { useClock, useNowMs } from '../../../contexts/ClockContext.js';
import { useOccurrences } from '../../../hooks/useOccurrences.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { formatDate, formatDuration } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { SummaryButton } from './SummaryButton.js';

const LOOKAHEAD_DAYS = 62;

function formatCountdown({ status, minutes, dayCount }, today) {
  if (status !== 'later') return t(`calendar.upcoming.${status}`, { duration: formatDuration(minutes) });
  const date = formatDate(addDaysToDate(today, dayCount), dayCount < 7 ? 'weekday' : 'shortDayMonth');
  return t('calendar.upcoming.later', { count: dayCount, date });
}

/** The current or next shift and this week's hours. Without shifts it shows the next event. */
export const UpcomingSummary = memo(function UpcomingSummary() {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { today, timeZone, weekStart } = useClock();
  const { formatInterval } = useTimeFormat();
  const weekRange = getWeekRange(today, weekStart);
  const occurrences = useOccurrences({
    // A shift counts on its date in its own zone, which can begin a day before the device's.
    startDate: addDaysToDate(weekRange.startDate, -1),
    endDate: addDaysToDate(today, LOOKAHEAD_DAYS),
  });
  const occurrence = findUpcomingOccurrence(occurrences, nowMs);
  const weekMinutes = getWeekPaidMinutes(occurrences, weekRange);
  const weekHours =
    weekMinutes > 0 && t('calendar.upcoming.weekHours', { duration: formatDuration(weekMinutes) });
  const openDay = (date) => navigation.navigate('DayDetail', { date });

  if (!occurrence) {
    return (
      <SummaryButton
        tile={<IconTile icon="calendar-check" />}
        name={t('calendar.upcoming.none')}
        details={[weekHours || t('calendar.upcoming.noneHint')]}
        onPress={() => openDay(today)}
      />
    );
  }

  const { event, startMs } = occurrence;
  return (
    <SummaryButton
      tile={<OccurrenceTile occurrence={occurrence} />}
      name={getShiftName(event)}
      countdown={formatCountdown(getCountdown(occurrence, { nowMs, timeZone }), today)}
      details={[event.allDay ? t('calendar.allDay') : formatInterval(occurrence), weekHours].filter(Boolean)}
      onPress={() => openDay(getZonedDate(event.allDay ? Math.max(startMs, nowMs) : startMs, timeZone))}
    />
  );
});
