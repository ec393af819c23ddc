import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components/EmptyState.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { useShareOwners } from '../../../hooks/useShares.js';
import { t } from '../../../i18n/index.js';
import { ShareListBoundary } from '../ShareListBoundary.js';
import { OwnerCalendar } from './OwnerCalendar.js';

export function SharedCalendarScreen({ route }) {
  const navigation = useNavigation();
  const owner = useShareOwners('accepted').find(({ id }) => id === route.params.ownerId);
  if (owner) return <OwnerCalendar key={owner.id} owner={owner} />;

  return (
    <Screen header={<ScreenHeader exit="back" title={t('sharing.view.endedHeader')} />}>
      <ShareListBoundary>
        <EmptyState
          icon="calendar-remove"
          title={t('sharing.view.endedTitle')}
          message={t('sharing.view.endedMessage')}
          action={{
            label: t('sharing.view.backToSharing'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Sharing' }),
          }}
        />
      </ShareListBoundary>
    </Screen>
  );
}
