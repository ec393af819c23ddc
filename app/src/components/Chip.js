import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { getTintColor } from '../constants/colors.js';
import {
  CONTROL_MAX_FONT_SCALE,
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
} from '../constants/tokens.js';

/** `role` is `radio`, `checkbox` or `button`. `color` is an accent that is already resolved for the theme. */
export function Chip({ label, icon, iconColor, color, isSelected = false, role = 'radio', ...props }) {
  const theme = useTheme();
  const { colors } = theme;
  const accentColor = color ?? colors.primary;
  const surfaceStyle = isSelected
    ? { backgroundColor: getTintColor(theme, accentColor), borderColor: accentColor }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
      {...props}
    >
      <View style={[styles.chip, icon && styles.chipWithIcon, surfaceStyle]}>
        {icon && <Icon source={icon} size={18} color={iconColor ?? accentColor} />}
        <Text
          variant="labelLarge"
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={[styles.label, !isSelected && styles.unselectedLabel]}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Wraps chips onto several lines or, with `isScrollable`, scrolls one line from edge to edge. */
export function ChipGroup({ ref, isScrollable = false, children }) {
  if (!isScrollable) return <View style={styles.wrappingGroup}>{children}</View>;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingGroup}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: 240, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  chipWithIcon: { paddingLeft: SPACING.sm, paddingRight: 10 },
  label: { flexShrink: 1 },
  unselectedLabel: { fontFamily: FONT_FAMILIES.medium },
  wrappingGroup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrollingGroup: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollingContent: { gap: 6, paddingHorizontal: SPACING.lg },
});
