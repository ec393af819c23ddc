import { getPoopLogTime, isHabitCheckIn, listRecentActivity } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { ListRow } from '../../components/ListRow.js';
import { OccurrenceTile } from '../../components/OccurrenceTile.js';
import { RowGroup } from '../../components/Section.js';
import { TypeTile } from '../../components/TypeTile.js';
import { useClock, useNowMs } from '../../contexts/ClockContext.js';
import { useRecord, useRecords } from '../../contexts/StoreContext.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { joinDetails } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatPeriodLog, formatPoopLog } from '../tracking/formatLogs.js';
import { formatRelativeDate } from './formatStats.js';

export function RecentActivity() {
  const eventTypes = useRecords('eventTypes');
  const events = useRecords('events');
  const periodLogs = useRecords('periodLogs');
  const poopLogs = useRecords('poopLogs');
  const { today, timeZone } = useClock();
  const nowMs = useNowMs();
  const entries = useMemo(
    () => listRecentActivity({ eventTypes, events, periodLogs, poopLogs }, { today, nowMs, timeZone }),
    [eventTypes, events, periodLogs, poopLogs, today, nowMs, timeZone],
  );
  if (entries.length === 0) return null;

  return (
    <RowGroup title={t('stats.activity.title')}>
      {entries.map((entry) => (
        <ActivityRow key={entry.key} entry={entry} />
      ))}
    </RowGroup>
  );
}

function formatEntry(entry, eventType, { formatTime, formatInterval }) {
  const { event, periodLog, poopLog } = entry;
  if (periodLog) return formatPeriodLog(periodLog);
  if (poopLog) return joinDetails([formatTime(getPoopLogTime(poopLog)), formatPoopLog(poopLog)]);
  if (eventType?.isHabit && isHabitCheckIn(event)) return t('stats.activity.checkIn');
  return event.allDay ? t('stats.activity.allDay') : formatInterval(entry);
}

/** An event opens its day, and a health log opens its editor. */
function ActivityRow({ entry }) {
  const { typeId, date, event, poopLog } = entry;
  const navigation = useNavigation();
  const eventType = useRecord('eventTypes', typeId);
  const timeFormat = useTimeFormat();
  const { today } = useClock();

  function openEntry() {
    if (event) navigation.navigate('DayDetail', { date });
    else navigation.navigate('EventEditor', { typeId, date, poopLogId: poopLog?.id });
  }

  return (
    <ListRow
      left={event ? <OccurrenceTile occurrence={entry} /> : <TypeTile eventType={eventType} />}
      title={event?.title || eventType?.name}
      subtitle={joinDetails([
        formatRelativeDate('stats.activity.day', date, today),
        formatEntry(entry, eventType, timeFormat),
      ])}
      onPress={openEntry}
    />
  );
}
