import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Card } from '../../../components/Card.js';
import { SecondaryText } from '../../../components/SecondaryText.js';
import { SPACING } from '../../../constants/tokens.js';
import { t } from '../../../i18n/index.js';

/** Lies over a week without events. Touches pass through it to the empty slots. */
export function EmptyWeekHint() {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Card style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>
        <Text variant="titleSmall" style={styles.text}>
          {t('calendar.week.empty.title')}
        </Text>
        <SecondaryText style={styles.text}>{t('calendar.week.empty.message')}</SecondaryText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl, pointerEvents: 'none' },
  card: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  text: { textAlign: 'center' },
});
