import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Rect, Svg } from 'react-native-svg';

import { SecondaryText } from '../../components/SecondaryText.js';
import { CONTROL_MAX_FONT_SCALE, SPACING } from '../../constants/tokens.js';

const BAR_HEIGHT = 8;

/**
 * One row of a horizontal bar chart. `bars` is `[{ fraction, color }]`, drawn on top of each other.
 * `caption` stands under the label; `description` completes the accessibility label.
 */
export function BarRow({ label, caption, value, description, bars }) {
  return (
    <View
      accessible
      role="img"
      aria-label={[label, value, caption, description].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.label}>
        <Text variant="bodySmall" numberOfLines={2} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {label}
        </Text>
        {caption ? (
          <SecondaryText variant="labelSmall" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {caption}
          </SecondaryText>
        ) : null}
      </View>
      <View style={styles.track}>
        <Svg width="100%" height={BAR_HEIGHT}>
          {bars.map(({ fraction, color }) => (
            <Rect
              key={color}
              width={`${fraction * 100}%`}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={color}
            />
          ))}
        </Svg>
      </View>
      <SecondaryText maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.value}>
        {value}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 3 },
  label: { width: 88 },
  track: { flex: 1 },
  value: { minWidth: 52, textAlign: 'right' },
});
