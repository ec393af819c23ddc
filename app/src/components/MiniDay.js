import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { GRID_MAX_FONT_SCALE, PRESSED_OPACITY, RADIUS } from '../constants/tokens.js';
import { useClock } from '../contexts/ClockContext.js';
import { formatDate } from '../i18n/format.js';

/**
 * One day of a `MiniMonth`. `description` completes its accessibility label, `children` are small
 * marks under the number, and `isFlagged` adds a conflict badge.
 */
export function MiniDay({
  date,
  description,
  backgroundColor,
  textColor,
  isSelected,
  isFlagged = false,
  onPress,
  style,
  children,
}) {
  const { colors } = useTheme();
  const isToday = date === useClock().today;

  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      aria-label={[formatDate(date, 'weekdayDayMonth'), description].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.day,
        { backgroundColor, borderColor: isToday ? colors.primary : 'transparent' },
        pressed && onPress && styles.pressed,
        style,
      ]}
    >
      <Text
        variant="titleSmall"
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={textColor && { color: textColor }}
      >
        {Number(date.slice(8))}
      </Text>
      {children ? <View style={styles.marks}>{children}</View> : null}
      {isFlagged && (
        <View style={[styles.flag, { backgroundColor: colors.surface }]}>
          <Icon source="alert-circle" size={18} color={colors.error} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  day: {
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 2,
  },
  pressed: { opacity: PRESSED_OPACITY },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  flag: { position: 'absolute', top: -6, right: -6, borderRadius: RADIUS.pill },
});
