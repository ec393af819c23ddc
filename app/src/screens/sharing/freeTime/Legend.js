import { StyleSheet, View } from 'react-native';

import { SecondaryText } from '../../../components/SecondaryText.js';
import { CONTROL_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../constants/tokens.js';

/** `items` is `[{ color, label }]`. */
export function Legend({ items }) {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ color, label }) => (
        <View key={color} style={styles.item}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <SecondaryText
            variant="labelMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </SecondaryText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  label: { maxWidth: 120 },
});
