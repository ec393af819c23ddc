import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { StatCard } from '../../components/StatCard.js';
import { StatPrompt } from '../../components/StatPrompt.js';
import { t } from '../../i18n/index.js';
import { TypeCard } from './TypeCard.js';

const PAGE_SIZE = 8;

/** One card for each custom type and habit in `eventTypes`, a page at a time. */
export function TypeCards({ eventTypes }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const nextPageSize = Math.min(eventTypes.length - visibleCount, PAGE_SIZE);
  if (eventTypes.length === 0) return <FirstHabitCard />;

  return (
    <>
      {eventTypes.slice(0, visibleCount).map((eventType) => (
        <TypeCard key={eventType.id} eventType={eventType} />
      ))}
      {nextPageSize > 0 && (
        <Button mode="text" icon="chevron-down" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
          {t('common.showMore', { count: nextPageSize })}
        </Button>
      )}
    </>
  );
}

function FirstHabitCard() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openHabitEditor = () => navigation.navigate('EventTypeEditor', { isHabit: true });

  return (
    <StatCard icon="check-circle" color={colors.secondary} title={t('stats.habits.title')}>
      <StatPrompt
        message={t('stats.habits.prompt')}
        actions={[{ label: t('tracking.habits.createFirst'), icon: 'plus', onPress: openHabitEditor }]}
      />
    </StatCard>
  );
}
