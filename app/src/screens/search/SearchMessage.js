import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState.js';
import { SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';

/** An empty state at the top of the screen, where the keyboard does not cover it. */
export function SearchMessage({ icon, textKey }) {
  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      <EmptyState icon={icon} title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.xxl } });
