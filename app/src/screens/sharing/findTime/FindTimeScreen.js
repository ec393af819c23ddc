import { getMonth, MAX_COMPARED_OWNERS } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';

import { Button } from '../../../components/Button.js';
import { Chip, ChipGroup } from '../../../components/Chip.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useFeedback } from '../../../contexts/FeedbackContext.js';
import { useShareOwners } from '../../../hooks/useShares.js';
import { useSyncRefreshControl } from '../../../hooks/useSyncRefreshControl.js';
import { t } from '../../../i18n/index.js';
import { FreeWindowButton } from '../freeTime/FreeWindowButton.js';
import { ShareListBoundary } from '../ShareListBoundary.js';
import { GroupAvailability } from './GroupAvailability.js';

/** Starts with everyone selected, up to the limit. An owner whose shares end leaves the selection. */
function useOwnerSelection(owners) {
  const { showSnackbar } = useFeedback();
  const [selectedIds, setSelectedIds] = useState(() =>
    owners.slice(0, MAX_COMPARED_OWNERS).map(({ id }) => id),
  );
  const selectedOwners = useMemo(
    () => owners.filter(({ id }) => selectedIds.includes(id)),
    [owners, selectedIds],
  );

  function toggleOwner(ownerId) {
    const otherIds = selectedOwners.map(({ id }) => id).filter((id) => id !== ownerId);
    if (otherIds.length >= MAX_COMPARED_OWNERS) {
      showSnackbar({ message: t('sharing.findTime.limit', { count: MAX_COMPARED_OWNERS }) });
      return;
    }
    selectionAsync();
    setSelectedIds(selectedIds.includes(ownerId) ? otherIds : [...otherIds, ownerId]);
  }

  return { selectedOwners, toggleOwner };
}

function OwnerComparison({ owners, month, onChangeMonth }) {
  const { colors } = useTheme();
  const { selectedOwners, toggleOwner } = useOwnerSelection(owners);

  function renderChip(owner) {
    const isSelected = selectedOwners.includes(owner);
    return (
      <Chip
        key={owner.id}
        role="checkbox"
        label={owner.name}
        icon={isSelected ? 'check' : 'plus'}
        iconColor={isSelected ? colors.primary : colors.onSurfaceVariant}
        isSelected={isSelected}
        onPress={() => toggleOwner(owner.id)}
      />
    );
  }

  return (
    <>
      <ChipGroup>
        {owners.map(renderChip)}
        <FreeWindowButton />
      </ChipGroup>
      {selectedOwners.length > 0 ? (
        <GroupAvailability owners={selectedOwners} month={month} onChangeMonth={onChangeMonth} />
      ) : (
        <EmptyState
          icon="account-multiple-plus"
          title={t('sharing.findTime.noSelectionTitle')}
          message={t('sharing.findTime.noSelectionMessage', { count: MAX_COMPARED_OWNERS })}
        />
      )}
    </>
  );
}

export function FindTimeScreen() {
  const navigation = useNavigation();
  const refreshControl = useSyncRefreshControl();
  const owners = useShareOwners('accepted');
  const currentMonth = getMonth(useClock().today);
  const [month, setMonth] = useState(currentMonth);

  const header = (
    <ScreenHeader exit="back" title={t('sharing.findTime.title')}>
      <Button mode="contained-tonal" onPress={() => setMonth(currentMonth)}>
        {t('common.today')}
      </Button>
    </ScreenHeader>
  );

  return (
    <Screen header={header} scrollViewProps={{ refreshControl }}>
      <ShareListBoundary>
        {owners.length > 0 ? (
          <OwnerComparison owners={owners} month={month} onChangeMonth={setMonth} />
        ) : (
          <EmptyState
            icon="account-multiple"
            title={t('sharing.owners.emptyTitle')}
            message={t('sharing.owners.emptyMessage')}
            action={{ label: t('sharing.view.backToSharing'), onPress: () => navigation.goBack() }}
          />
        )}
      </ShareListBoundary>
    </Screen>
  );
}
