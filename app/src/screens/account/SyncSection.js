import { getZonedDate } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { Section } from '../../components/Section.js';
import { SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { formatShortDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { RejectedChanges } from './RejectedChanges.js';
import { SyncProgressBar } from './SyncProgressBar.js';
import { useSyncStatus } from './useSyncStatus.js';

const ICONS_BY_KIND = {
  synced: { icon: 'cloud-check', colorRole: 'secondary' },
  syncing: { icon: 'cloud-sync', colorRole: 'primary' },
  pending: { icon: 'cloud-upload', colorRole: 'primary' },
  offline: { icon: 'cloud-off-outline', colorRole: 'tertiary' },
  unreachable: { icon: 'cloud-off-outline', colorRole: 'tertiary' },
  unauthorized: { icon: 'cloud-lock', colorRole: 'tertiary' },
  serverError: { icon: 'cloud-alert', colorRole: 'error' },
  deviceError: { icon: 'cloud-alert', colorRole: 'error' },
  rejected: { icon: 'cloud-alert', colorRole: 'error' },
};

function useLastSyncText(lastSyncedAtMs) {
  const { today, timeZone } = useClock();
  const { formatInstant } = useTimeFormat();
  if (lastSyncedAtMs === null) return null;
  const date = getZonedDate(lastSyncedAtMs, timeZone);
  return date === today
    ? t('account.sync.lastSyncedAt', { time: formatInstant(lastSyncedAtMs) })
    : t('account.sync.lastSyncedOn', { date: formatShortDate(date, today) });
}

export function SyncSection() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { sync } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const { kind, title, detail, syncState, rejectedEntries } = useSyncStatus();
  const lastSyncText = useLastSyncText(syncState.lastSyncedAtMs);
  const { icon, colorRole } = ICONS_BY_KIND[kind];

  return (
    <>
      <Section title={t('account.sync.title')}>
        <Card style={styles.card}>
          <ListRow
            left={<IconTile icon={icon} color={colors[colorRole]} />}
            title={title}
            subtitle={[detail, lastSyncText].filter(Boolean).join('\n')}
          />
          <SyncProgressBar progress={syncState.progress} />
          {kind === 'unauthorized' ? (
            <Button onPress={() => navigation.navigate('SignIn')} style={styles.button}>
              {t('account.modes.signIn')}
            </Button>
          ) : (
            <Button
              mode="contained-tonal"
              icon="sync"
              loading={isRunning}
              onPress={() => runTask(sync.requestSync)}
              style={styles.button}
            >
              {t('account.sync.syncNow')}
            </Button>
          )}
        </Card>
      </Section>
      {rejectedEntries.length > 0 && <RejectedChanges entries={rejectedEntries} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  button: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs },
});
