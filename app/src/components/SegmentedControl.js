import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import {
  CONTROL_MAX_FONT_SCALE,
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
} from '../constants/tokens.js';

/** `options` is `[{ value, label }]`. */
export function SegmentedControl({ options, value, onChange, style }) {
  const { colors, cardShadow } = useTheme();
  const selectedStyle = { backgroundColor: colors.segmentThumb, boxShadow: cardShadow };
  const unselectedLabelStyle = { color: colors.onSurfaceVariant, fontFamily: FONT_FAMILIES.medium };

  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.segmentTrack }, style]}>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
        >
          <View style={[styles.segment, option.value === value && selectedStyle]}>
            <Text
              variant="labelLarge"
              numberOfLines={1}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              style={option.value !== value && unselectedLabelStyle}
            >
              {option.label}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  pressed: { opacity: PRESSED_OPACITY },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
