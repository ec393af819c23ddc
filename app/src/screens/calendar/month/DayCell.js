import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { getTintColor } from '../../../constants/colors.js';
import { FONT_FAMILIES, RADIUS } from '../../../constants/tokens.js';
import { CellIcon } from './CellIcon.js';
import { DayBadges } from './DayBadges.js';

const MAX_MARK_COUNT = 5;

function getNumberAppearance({ isToday, isOutsideMonth, period }, theme) {
  const { colors } = theme;
  if (isToday)
    return { color: colors.onPrimary, fontFamily: FONT_FAMILIES.bold, backgroundColor: colors.primary };
  if (isOutsideMonth) return { color: colors.onSurfaceVariant, fontFamily: FONT_FAMILIES.regular };
  if (!period) return { color: colors.onSurface };
  return period.isPredicted
    ? { color: colors.onSurface, borderColor: period.color, borderStyle: 'dashed' }
    : { color: colors.onSurface, backgroundColor: getTintColor(theme, period.color) };
}

/** The circle has a fixed size, so `numberFontSize` is already scaled and the line height is not. */
function getNumberFrame({ numberSize: size, numberFontSize: fontSize, numberMargin: marginVertical }) {
  return {
    width: size,
    height: size,
    lineHeight: size - 2,
    borderRadius: size / 2,
    fontSize,
    marginVertical,
  };
}

const Dot = memo(function Dot({ color, size }) {
  return (
    <View
      testID="typeDot"
      style={{ width: size, height: size, borderRadius: size, backgroundColor: color }}
    />
  );
});

/** A drop for a period day, then one dot per type. A plus sign replaces the dots that do not fit. */
function TypeMarks({ day: { period, dotColors, isOutsideMonth }, layout: { dotSize, dotRowHeight }, theme }) {
  const maxDotCount = period ? MAX_MARK_COUNT - 1 : MAX_MARK_COUNT;
  const hasOverflow = dotColors.length > maxDotCount;
  const visibleColors = hasOverflow ? dotColors.slice(0, maxDotCount - 1) : dotColors;

  return (
    <View style={[styles.marks, { height: dotRowHeight }, isOutsideMonth && styles.outsideMonth]}>
      {period && (
        <CellIcon
          name={period.isPredicted ? 'water-outline' : 'water'}
          size={dotSize + 6}
          color={period.color}
          style={styles.markIcon}
        />
      )}
      {visibleColors.map((color, index) => (
        <Dot key={index} color={color} size={dotSize} />
      ))}
      {hasOverflow && (
        <CellIcon
          name="plus-thick"
          size={dotSize + 3}
          color={theme.colors.onSurfaceVariant}
          style={styles.markIcon}
        />
      )}
    </View>
  );
}

/** One day of the month grid. Three months of cells are mounted, so they take `theme` as a prop and use no hook. */
export function DayCell({ day, layout, theme, onPress }) {
  const { date, label, isToday, badges, dotColors, period } = day;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isToday}
      onPress={() => onPress(date)}
      style={({ pressed }) => [styles.cell, pressed && { backgroundColor: theme.colors.surfaceVariant }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.number, getNumberFrame(layout), getNumberAppearance(day, theme)]}
      >
        {Number(date.slice(8))}
      </Text>
      {badges.length > 0 && <DayBadges badges={badges} layout={layout} />}
      {(dotColors.length > 0 || period) && <TypeMarks day={day} layout={layout} theme={theme} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', borderRadius: RADIUS.badge },
  number: {
    fontFamily: FONT_FAMILIES.medium,
    letterSpacing: -0.3,
    textAlign: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
  },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // The glyphs have blank margins, which would make them wider than a dot.
  markIcon: { margin: -2 },
  outsideMonth: { opacity: 0.45 },
});
