import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/tokens.js';

export function Card({ isPadded = false, style, ...props }) {
  const { colors, cardShadow } = useTheme();
  const surfaceStyle = { backgroundColor: colors.surface, boxShadow: cardShadow };
  return <View style={[styles.card, surfaceStyle, isPadded && styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
