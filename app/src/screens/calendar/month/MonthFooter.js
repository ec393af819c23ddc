import { getMonthRange, getMonth } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { IconTile } from '../../../components/IconTile.js';
import { FAB_SIZE } from '../../../components/Screen.js';
import { getShiftAppearance } from '../../../constants/colors.js';
import { CONTROL_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../constants/tokens.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useSession } from '../../../contexts/ServicesContext.js';
import { useSnapshot, useStore } from '../../../contexts/StoreContext.js';
import { t } from '../../../i18n/index.js';
import { getCursor } from '../../../services/sync/syncState.js';
import { useSyncStatus } from '../../account/useSyncStatus.js';
import { useIsWorkEnabled } from '../useIsWorkEnabled.js';
import { SummaryButton } from './SummaryButton.js';
import { UpcomingSummary } from './UpcomingSummary.js';

// Below this window height the illustrated empty state would leave the rows too short to tap.
const MIN_ILLUSTRATED_HEIGHT = 780;

function useHasEntries() {
  const events = useSnapshot('events');
  const snapshots = [events, useSnapshot('periodLogs'), useSnapshot('poopLogs')];
  const currentRange = getMonthRange(getMonth(useClock().today));
  // The indexed look-up usually answers, so an edit does not list the whole history.
  return (
    events.findEvents(currentRange).length > 0 || snapshots.some(({ getRecords }) => getRecords().length > 0)
  );
}

function useIsAwaitingFirstSync() {
  const store = useStore();
  const hasCursor = useSyncExternalStore(store.subscribe, () => getCursor(store) !== null);
  return Boolean(useSession().user) && !hasCursor;
}

function ShiftTile({ isNight, style }) {
  const { icon, backgroundColor, textColor } = getShiftAppearance(useTheme(), { isNight });
  return (
    <View style={[styles.tile, { backgroundColor }, style]}>
      <Icon source={icon} size={30} color={textColor} />
    </View>
  );
}

function EmptyCalendar({ onAddShifts }) {
  const isWorkEnabled = useIsWorkEnabled();
  const action = { label: t('calendar.addShifts'), icon: 'calendar-multiselect', onPress: onAddShifts };

  return (
    <EmptyState
      illustration={
        <View aria-hidden style={styles.tiles}>
          <ShiftTile isNight={false} style={styles.dayTile} />
          <ShiftTile isNight style={styles.nightTile} />
        </View>
      }
      title={t('calendar.empty.title')}
      message={isWorkEnabled && t('calendar.empty.message')}
      action={isWorkEnabled && action}
      style={styles.emptyState}
    />
  );
}

/** Replaces the empty state until an account's records arrive, so that they do not look lost. */
function FirstSyncSummary() {
  const navigation = useNavigation();
  const { kind, title } = useSyncStatus();
  const isSyncing = kind === 'syncing';

  return (
    <SummaryButton
      tile={<IconTile icon={isSyncing ? 'cloud-download-outline' : 'cloud-off-outline'} />}
      name={t(isSyncing ? 'calendar.firstSync.loading' : 'calendar.firstSync.failed')}
      details={[title]}
      onPress={() => navigation.navigate('Account')}
    />
  );
}

function CompactEmptyCalendar() {
  return (
    <Card style={styles.card}>
      <Text variant="titleSmall" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.emptyText}>
        {t('calendar.empty.title')}
      </Text>
    </Card>
  );
}

/** What stands under the month, beside the "+" button: the next shift, the first sync or the empty state. */
export const MonthFooter = memo(function MonthFooter({ onAddShifts }) {
  const hasEntries = useHasEntries();
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  const { height, fontScale } = useWindowDimensions();

  if (hasEntries || isAwaitingFirstSync) {
    return <Card style={styles.card}>{hasEntries ? <UpcomingSummary /> : <FirstSyncSummary />}</Card>;
  }
  return height / fontScale >= MIN_ILLUSTRATED_HEIGHT ? (
    <EmptyCalendar onAddShifts={onAddShifts} />
  ) : (
    <CompactEmptyCalendar />
  );
});

const styles = StyleSheet.create({
  card: {
    minHeight: FAB_SIZE + SPACING.sm,
    justifyContent: 'center',
    marginLeft: SPACING.sm,
    marginRight: SPACING.lg + FAB_SIZE + SPACING.sm,
    marginBottom: SPACING.sm,
  },
  emptyText: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  emptyState: { flexGrow: 0, paddingBottom: FAB_SIZE },
  tiles: { flexDirection: 'row', marginBottom: SPACING.md },
  tile: { width: 52, height: 52, borderRadius: RADIUS.card, alignItems: 'center', justifyContent: 'center' },
  dayTile: { transform: [{ rotate: '-8deg' }] },
  nightTile: { marginLeft: -6, transform: [{ rotate: '8deg' }] },
});
