import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import {
  CONTROL_MAX_FONT_SCALE,
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADIUS,
} from '../constants/tokens.js';

/** Shows a field's current value as `text`, and opens its picker. `label` names the field. */
export function ValueButton({ label, text, ...props }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
      {...props}
    >
      <View style={[styles.fill, { backgroundColor: colors.surfaceVariant }]}>
        <Text
          variant="labelLarge"
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 170,
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
  fill: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
  },
  text: { fontFamily: FONT_FAMILIES.medium },
});
