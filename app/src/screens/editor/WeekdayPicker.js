import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import {
  FONT_FAMILIES,
  GRID_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
} from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { formatWeekday } from './describeRecurrence.js';

/** `value` is an array of weekdays. */
export function WeekdayPicker({ value, onChange }) {
  const { colors } = useTheme();
  const { weekStart } = useClock();
  const weekdays = Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);
  const selectedTextStyle = { color: colors.onPrimary, fontFamily: FONT_FAMILIES.bold };

  return (
    <View style={styles.row}>
      {weekdays.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'weekday')}
            aria-checked={isSelected}
            onPress={() =>
              onChange(isSelected ? value.filter((item) => item !== weekday) : [...value, weekday])
            }
            style={({ pressed }) => [
              styles.day,
              { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant },
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="labelMedium"
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              style={isSelected && selectedTextStyle}
            >
              {formatWeekday(weekday, 'shortWeekday')}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  day: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
