import { getTypeStats } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { StatCard } from '../../components/StatCard.js';
import { StatFigures } from '../../components/StatFigures.js';
import { StatPrompt } from '../../components/StatPrompt.js';
import { useClock, useNowMs } from '../../contexts/ClockContext.js';
import { useRecords } from '../../contexts/StoreContext.js';
import { useTypeColor } from '../../hooks/useTypeColor.js';
import { t } from '../../i18n/index.js';
import { createDaysFigure, formatRelativeDate } from './formatStats.js';
import { StreakGrid } from './StreakGrid.js';

export function TypeCard({ eventType }) {
  const color = useTypeColor(eventType.id);
  const events = useRecords('events');
  const { today, timeZone } = useClock();
  const nowMs = useNowMs();
  const { currentDays, longestDays, recentCount, recentDays, lastEntryDate } = useMemo(
    () => getTypeStats(events, eventType, { today, nowMs, timeZone }),
    [events, eventType, today, nowMs, timeZone],
  );
  const caption = lastEntryDate && formatRelativeDate('stats.type.lastEntry', lastEntryDate, today);

  return (
    <StatCard icon={eventType.icon} color={color} title={eventType.name} caption={caption}>
      {lastEntryDate ? (
        <>
          <StatFigures
            figures={[
              createDaysFigure(t('stats.type.currentStreak'), currentDays),
              createDaysFigure(t('stats.type.longestStreak'), longestDays),
              { label: t('stats.last30Days'), value: recentCount },
            ]}
          />
          <StreakGrid days={recentDays} color={color} />
        </>
      ) : (
        <FirstEntryPrompt eventType={eventType} />
      )}
    </StatCard>
  );
}

function FirstEntryPrompt({ eventType }) {
  const navigation = useNavigation();
  const { today } = useClock();
  const openToday = () => navigation.navigate('DayDetail', { date: today });
  const openEditor = () => navigation.navigate('EventEditor', { date: today, typeId: eventType.id });

  return eventType.isHabit ? (
    <StatPrompt
      message={t('stats.type.habitPrompt')}
      actions={[{ label: t('stats.type.habitAction'), icon: 'calendar-today', onPress: openToday }]}
    />
  ) : (
    <StatPrompt
      message={t('stats.type.eventPrompt')}
      actions={[{ label: t('stats.type.eventAction'), icon: 'plus', onPress: openEditor }]}
    />
  );
}
