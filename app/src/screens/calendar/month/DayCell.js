import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { getTintColor } from '../../../constants/colors.js';
import { FONT_FAMILIES, GRID_MAX_FONT_SCALE, RADIUS } from '../../../constants/tokens.js';
import { DayBadges } from './DayBadges.js';

const MAX_DOT_COUNT = 4;

function getCircleStyle({ isToday, period }, theme) {
  if (isToday) return { backgroundColor: theme.colors.primary };
  return period.isPredicted
    ? { borderColor: period.color, borderWidth: 1, borderStyle: 'dashed' }
    : { backgroundColor: getTintColor(theme, period.color) };
}

function getNumberStyle({ isToday, isOutsideMonth }, { colors }) {
  if (isToday) return { color: colors.onPrimary, fontFamily: FONT_FAMILIES.bold };
  if (isOutsideMonth) return { color: colors.onSurfaceVariant, fontFamily: FONT_FAMILIES.regular };
  return { color: colors.onSurface, fontFamily: FONT_FAMILIES.medium };
}

function DayNumber({ day, layout, theme }) {
  const { isToday, period } = day;
  const { isCompact, numberSize: size, numberMargin } = layout;
  const frameStyle = { width: size, height: size, borderRadius: size / 2, marginVertical: numberMargin };

  return (
    <View style={[styles.circle, frameStyle, (isToday || period) && getCircleStyle(day, theme)]}>
      <Text
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={[isCompact ? styles.compactNumber : styles.number, getNumberStyle(day, theme)]}
      >
        {Number(day.date.slice(8))}
      </Text>
      {period && (
        <View style={styles.periodIcon}>
          <Icon source={period.isPredicted ? 'water-outline' : 'water'} size={12} color={period.color} />
        </View>
      )}
    </View>
  );
}

function TypeDots({ dotColors, layout, theme, style }) {
  const size = layout.isCompact ? 5 : 7;
  return (
    <View style={[styles.dots, { height: layout.dotRowHeight }, style]}>
      {dotColors.slice(0, MAX_DOT_COUNT).map((backgroundColor, index) => (
        <View
          key={index}
          testID="typeDot"
          style={{ width: size, height: size, borderRadius: size, backgroundColor }}
        />
      ))}
      {dotColors.length > MAX_DOT_COUNT && (
        <Icon source="plus-thick" size={size + 2} color={theme.colors.onSurfaceVariant} />
      )}
    </View>
  );
}

/** One day of the month grid. Three months of cells are mounted, so they take `theme` as a prop and use no hook. */
export function DayCell({ day, layout, theme, onPress }) {
  const { date, label, isToday, isOutsideMonth, badges, dotColors } = day;
  const markStyle = isOutsideMonth && styles.outsideMonth;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isToday}
      onPress={() => onPress(date)}
      style={({ pressed }) => [styles.cell, pressed && { backgroundColor: theme.colors.surfaceVariant }]}
    >
      <DayNumber day={day} layout={layout} theme={theme} />
      {badges.length > 0 && <DayBadges badges={badges} layout={layout} style={markStyle} />}
      {dotColors.length > 0 && (
        <TypeDots dotColors={dotColors} layout={layout} theme={theme} style={markStyle} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', borderRadius: RADIUS.badge },
  outsideMonth: { opacity: 0.45 },
  circle: { alignItems: 'center', justifyContent: 'center' },
  number: { fontSize: 15 },
  compactNumber: { fontSize: 12, letterSpacing: -0.3 },
  periodIcon: { position: 'absolute', top: 0, right: -11 },
  dots: { flexDirection: 'row', alignItems: 'center', gap: 2.5 },
});
