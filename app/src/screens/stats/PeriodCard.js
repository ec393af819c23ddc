import { getCycleInsights } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { SecondaryText } from '../../components/SecondaryText.js';
import { StatCard } from '../../components/StatCard.js';
import { StatPrompt } from '../../components/StatPrompt.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useRecords } from '../../contexts/StoreContext.js';
import { useTypeColor } from '../../hooks/useTypeColor.js';
import { t } from '../../i18n/index.js';
import { CycleOverview } from './CycleOverview.js';
import { MonthlySymptoms } from './MonthlySymptoms.js';
import { RecentCycles } from './RecentCycles.js';

export function PeriodCard({ eventType }) {
  const navigation = useNavigation();
  const color = useTypeColor(eventType.id);
  const periodLogs = useRecords('periodLogs');
  const { today } = useClock();
  const insights = useMemo(() => getCycleInsights(periodLogs, today), [periodLogs, today]);
  const hasCycles = insights.recentCycles.length > 0;
  const openPastPeriod = () => navigation.navigate('PastPeriod');
  const openEditor = () => navigation.navigate('EventEditor', { typeId: eventType.id, date: today });

  return (
    <StatCard icon={eventType.icon} color={color} title={eventType.name} caption={t('stats.staysOnDevice')}>
      {hasCycles ? (
        <CycleOverview insights={insights} color={color} />
      ) : (
        <StatPrompt
          message={t('stats.period.needsTwoPeriods')}
          actions={[
            { label: t('tracking.pastPeriod.add'), icon: 'plus', onPress: openPastPeriod },
            { label: t('stats.period.logToday'), onPress: openEditor },
          ]}
        />
      )}
      {periodLogs.some(({ date }) => date > today) && (
        <SecondaryText>{t('stats.period.futureLogs')}</SecondaryText>
      )}
      {periodLogs.length > 0 && <MonthlySymptoms periodLogs={periodLogs} color={color} />}
      {hasCycles && (
        <RecentCycles cycles={insights.recentCycles} color={color} onAddPeriod={openPastPeriod} />
      )}
    </StatCard>
  );
}
