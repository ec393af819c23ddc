import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyState } from '../../../components/EmptyState.js';
import { SPACING } from '../../../constants/tokens.js';
import { t } from '../../../i18n/index.js';

/** The loading or error state of shared events that are not cached. */
export function SchedulePlaceholder({ hasError, errorTitle }) {
  const queryClient = useQueryClient();
  if (!hasError) return <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />;

  return (
    <EmptyState
      icon="cloud-off-outline"
      title={errorTitle}
      message={t('sharing.loadFailed.message')}
      action={{
        label: t('common.retry'),
        onPress: () => queryClient.refetchQueries({ type: 'active', stale: true }),
      }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.xl } });
