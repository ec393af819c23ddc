import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { getTemplateAppearance } from '../../../components/workAppearance.js';
import {
  GRID_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
} from '../../../constants/tokens.js';
import { joinDetails } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

const CELL_PADDING = 2;

function getDayLabel(template) {
  return template?.label ?? t('shifts.rotation.off');
}

/** Returns "2 × Day · 2 × Night · 4 off". */
export function describePattern(pattern) {
  const countDays = (template) => pattern.filter((dayTemplate) => dayTemplate === template).length;
  const templateTexts = [...new Set(pattern.filter(Boolean))].map((template) =>
    t('shifts.rotation.templateDayCount', { count: countDays(template), label: template.label }),
  );
  const count = countDays(null);
  return joinDetails([...templateTexts, count > 0 && t('shifts.rotation.offDayCount', { count })]);
}

/** Draws each day of a rotation's pattern. With `onPressDay(index)` the days are buttons. */
export function PatternGrid({ pattern, onPressDay }) {
  const columnCount = pattern.length % 7 === 0 ? 7 : 8;
  // Rounding down keeps the last column from wrapping.
  const cellStyle = [styles.cell, { width: `${Math.floor(10000 / columnCount) / 100}%` }];

  if (!onPressDay) {
    return (
      <View
        accessible
        role="img"
        aria-label={describePattern(pattern)}
        style={[styles.grid, styles.staticGrid]}
      >
        {pattern.map((template, index) => (
          <View key={index} style={cellStyle}>
            <PatternDay template={template} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      {pattern.map((template, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={`${t('shifts.rotation.dayTitle', { number: index + 1 })}, ${getDayLabel(template)}`}
          onPress={() => onPressDay(index)}
          style={({ pressed }) => [cellStyle, pressed && styles.pressed]}
        >
          <PatternDay template={template} hasLabel />
        </Pressable>
      ))}
    </View>
  );
}

function PatternDay({ template, hasLabel = false }) {
  const theme = useTheme();
  const { icon, backgroundColor, textColor } = template
    ? getTemplateAppearance(theme, template)
    : { backgroundColor: theme.colors.surfaceVariant, textColor: theme.colors.onSurfaceVariant };

  return (
    <View style={[styles.day, hasLabel && styles.labelledDay, { backgroundColor }]}>
      {icon && <Icon source={icon} size={16} color={textColor} />}
      {(hasLabel || !template) && (
        <Text
          variant={template ? 'labelSmall' : 'labelMedium'}
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={[template && styles.templateLabel, { color: textColor }]}
        >
          {getDayLabel(template)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: SPACING.lg - CELL_PADDING,
  },
  staticGrid: { marginBottom: SPACING.md },
  cell: { padding: CELL_PADDING },
  pressed: { opacity: PRESSED_OPACITY },
  day: { height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.badge },
  labelledDay: { height: MIN_TOUCH_SIZE },
  templateLabel: { fontSize: 10, letterSpacing: -0.3, paddingHorizontal: 1 },
});
