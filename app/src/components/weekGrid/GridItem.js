import { Pressable, StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILIES, GRID_MAX_FONT_SCALE, PRESSED_OPACITY } from '../../constants/tokens.js';
import { BLOCK_LINE_HEIGHT } from './dimensions.js';

/** A labelled element of the grid: a button with `onPress`, and a static graphic without it. */
export function GridItem({ label, onPress, hitSlop, style, children }) {
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={hitSlop}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

/** Text inside a `GridItem`, clipped after `lineCount` lines. */
export function GridItemText({ color, isSecondary = false, lineCount = 1, children }) {
  return (
    <Text
      numberOfLines={lineCount}
      ellipsizeMode="clip"
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      style={[
        styles.text,
        isSecondary && styles.secondaryText,
        lineCount > 1 && styles.wrappedText,
        { color },
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  text: {
    maxWidth: '100%',
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 10.5,
    lineHeight: BLOCK_LINE_HEIGHT,
    letterSpacing: -0.2,
  },
  wrappedText: { textAlign: 'center' },
  secondaryText: { fontFamily: FONT_FAMILIES.medium, fontSize: 10 },
});
