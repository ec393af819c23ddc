import { getPoopStats } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { StatCard } from '../../components/StatCard.js';
import { StatFigures } from '../../components/StatFigures.js';
import { StatPrompt } from '../../components/StatPrompt.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useRecords } from '../../contexts/StoreContext.js';
import { useTypeColor } from '../../hooks/useTypeColor.js';
import { t } from '../../i18n/index.js';
import { BristolChart } from './BristolChart.js';
import { createDaysFigure } from './formatStats.js';

export function PoopCard({ eventType }) {
  const navigation = useNavigation();
  const color = useTypeColor(eventType.id);
  const poopLogs = useRecords('poopLogs');
  const { today } = useClock();
  const stats = useMemo(() => getPoopStats(poopLogs, today), [poopLogs, today]);
  const openEditor = () => navigation.navigate('EventEditor', { typeId: eventType.id, date: today });

  return (
    <StatCard
      icon={eventType.icon}
      color={color}
      title={eventType.name}
      caption={t(stats ? 'stats.last30Days' : 'stats.staysOnDevice')}
    >
      {stats ? (
        <>
          <StatFigures
            figures={[
              {
                label: t('stats.poop.entriesPerDay'),
                value: stats.entriesPerDay.toFixed(stats.entriesPerDay < 0.1 ? 2 : 1),
              },
              createDaysFigure(t('stats.poop.streak'), stats.streakDays),
              { label: t('stats.poop.usualType'), value: stats.usualBristol },
            ]}
          />
          <BristolChart counts={stats.bristolCounts} color={color} />
        </>
      ) : (
        <StatPrompt
          message={t(poopLogs.length === 0 ? 'stats.poop.prompt' : 'stats.poop.noRecentEntries')}
          actions={[{ label: t('stats.poop.action'), icon: 'plus', onPress: openEditor }]}
        />
      )}
    </StatCard>
  );
}
