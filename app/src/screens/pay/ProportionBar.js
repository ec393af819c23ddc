import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/tokens.js';

/** Divides its width among `parts`, each `{ value, color }`. The text beside it states the values. */
export function ProportionBar({ parts }) {
  const { colors } = useTheme();
  const positiveParts = parts.filter(({ value }) => value > 0);
  const visibleParts =
    positiveParts.length > 0 ? positiveParts : [{ value: 1, color: colors.outlineVariant }];

  return (
    <View aria-hidden style={styles.bar}>
      {visibleParts.map(({ value, color }) => (
        <View key={color} style={[styles.part, { flex: value, backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  part: { height: SPACING.sm, minWidth: SPACING.sm, borderRadius: RADIUS.pill },
});
