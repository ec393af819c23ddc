import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { SecondaryText } from '../../../components/SecondaryText.js';
import {
  GRID_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
} from '../../../constants/tokens.js';
import { joinDetails } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { getTemplateAppearance } from '../appearance.js';

const CELL_PADDING = 2;

/** Returns "2 × Day · 2 × Night · 4 off". */
function describePattern(pattern) {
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
      <View accessible role="img" aria-label={describePattern(pattern)} style={styles.grid}>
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
          aria-label={`${t('shifts.rotation.dayTitle', { number: index + 1 })}, ${template?.label ?? t('shifts.rotation.off')}`}
          onPress={() => onPressDay(index)}
          style={({ pressed }) => [cellStyle, pressed && styles.pressed]}
        >
          <PatternDay template={template} style={styles.pressableDay} />
        </Pressable>
      ))}
      <SecondaryText numberOfLines={3} style={styles.summary}>
        {describePattern(pattern)}
      </SecondaryText>
    </View>
  );
}

function PatternDay({ template, style }) {
  const theme = useTheme();
  const { surfaceVariant, onSurfaceVariant } = theme.colors;
  const appearance = template && getTemplateAppearance(theme, template);

  return (
    <View style={[styles.day, { backgroundColor: appearance?.backgroundColor ?? surfaceVariant }, style]}>
      {appearance ? (
        <Icon source={appearance.icon} size={16} color={appearance.textColor} />
      ) : (
        <Text
          variant="labelMedium"
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={{ color: onSurfaceVariant }}
        >
          {t('shifts.rotation.off')}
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
    marginBottom: SPACING.md,
  },
  cell: { padding: CELL_PADDING },
  pressed: { opacity: PRESSED_OPACITY },
  day: { height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.badge },
  pressableDay: { height: MIN_TOUCH_SIZE },
  summary: { width: '100%', marginTop: SPACING.sm, paddingHorizontal: CELL_PADDING },
});
