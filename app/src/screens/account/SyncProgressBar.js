import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';

export function SyncProgressBar({ progress }) {
  if (!progress) return null;
  return (
    <View style={styles.container}>
      <ProgressBar
        aria-label={t('account.sync.syncing')}
        progress={progress.completedCount / progress.totalCount}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: SPACING.xs, marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  bar: { borderRadius: RADIUS.pill },
});
