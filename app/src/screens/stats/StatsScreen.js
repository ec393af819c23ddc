import { PERIOD_TYPE_ID, POOP_TYPE_ID, WORK_TYPE_ID } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useRecords } from '../../contexts/StoreContext.js';
import { t } from '../../i18n/index.js';
import { WorkCard } from '../pay/work/WorkCard.js';
import { FocusedStoreProvider } from './FocusedStoreProvider.js';
import { PeriodCard } from './PeriodCard.js';
import { PoopCard } from './PoopCard.js';
import { RecentActivity } from './RecentActivity.js';
import { TypeCards } from './TypeCards.js';
import { useScrollToFocusedCard } from './useScrollToFocusedCard.js';

export function StatsScreen() {
  const { scrollViewRef, storeCardOffset } = useScrollToFocusedCard(PERIOD_TYPE_ID);

  return (
    <Screen header={<ScreenHeader title={t('common.tabs.stats')} />} scrollViewProps={{ ref: scrollViewRef }}>
      <FocusedStoreProvider>
        <EnabledCards onPeriodCardLayout={storeCardOffset} />
        <RecentActivity />
      </FocusedStoreProvider>
    </Screen>
  );
}

function EnabledCards({ onPeriodCardLayout }) {
  const navigation = useNavigation();
  const enabledTypes = useRecords('eventTypes').filter(({ enabled }) => enabled);
  const [workType, periodType, poopType] = [WORK_TYPE_ID, PERIOD_TYPE_ID, POOP_TYPE_ID].map((typeId) =>
    enabledTypes.find(({ id }) => id === typeId),
  );
  const customTypes = enabledTypes.filter(({ kind }) => kind === 'custom');

  if (!workType && !periodType && !poopType && customTypes.length === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t('stats.allDisabled.title')}
        message={t('stats.allDisabled.message')}
        action={{
          label: t('stats.allDisabled.action'),
          onPress: () => navigation.navigate('TypesAndCalendars'),
        }}
      />
    );
  }
  return (
    <>
      {workType && <WorkCard eventType={workType} />}
      <TypeCards eventTypes={customTypes} />
      {periodType && (
        <View onLayout={onPeriodCardLayout}>
          <PeriodCard eventType={periodType} />
        </View>
      )}
      {poopType && <PoopCard eventType={poopType} />}
    </>
  );
}
