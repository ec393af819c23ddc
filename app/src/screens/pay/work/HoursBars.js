import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Rect, Svg } from 'react-native-svg';

import { SecondaryText } from '../../../components/SecondaryText.js';
import { GRID_MAX_FONT_SCALE, PRESSED_OPACITY, RADIUS, SPACING } from '../../../constants/tokens.js';
import { t } from '../../../i18n/index.js';

const PLOT_HEIGHT = 124;
const AXIS_WIDTH = 30;
const AXIS_LABEL_HEIGHT = 20;
const BAR_RADIUS = 6;
const UNSELECTED_OPACITY = 0.35;
const MIN_SCALE_HOURS = 8;
const MAX_GRID_INTERVAL_COUNT = 3;

/** Lists the multiples of a round step from 0 up to `scaleHours`. */
function listGridHours(scaleHours) {
  const magnitude = 10 ** Math.floor(Math.log10(scaleHours / MAX_GRID_INTERVAL_COUNT));
  const countIntervals = (stepHours) => Math.floor(scaleHours / stepHours);
  const step = [1, 2, 5, 10]
    .map((factor) => factor * magnitude)
    .find((stepHours) => countIntervals(stepHours) <= MAX_GRID_INTERVAL_COUNT);
  return Array.from({ length: countIntervals(step) + 1 }, (_, index) => index * step);
}

/**
 * Bars of day hours under night hours, each a summary with an accessibility `label`.
 * `ticks` is `[{ text, textAlign }]`; they share the width under the bars equally.
 */
export function HoursBars({ bars, ticks, selectedIndex, onPressBar }) {
  const { colors } = useTheme();
  const scaleHours = Math.max(MIN_SCALE_HOURS, ...bars.map(({ paidMinutes }) => paidMinutes / 60));
  const getHeight = (minutes) => Math.round((minutes / 60 / scaleHours) * PLOT_HEIGHT);

  return (
    <View role="group" aria-label={t('pay.work.chart')}>
      <View style={styles.plot}>
        {listGridHours(scaleHours).map((hours) => (
          <View
            key={hours}
            aria-hidden
            style={[styles.gridRow, { bottom: getHeight(hours * 60) - AXIS_LABEL_HEIGHT / 2 }]}
          >
            <AxisText style={styles.axisLabel}>{hours}</AxisText>
            <View style={[styles.gridLine, { backgroundColor: colors.outlineVariant }]} />
          </View>
        ))}
        {bars.map(({ range, label, paidMinutes, night }, index) => (
          <Pressable
            key={range.startDate}
            role="button"
            aria-label={label}
            aria-selected={index === selectedIndex}
            onPress={() => onPressBar(index)}
            style={({ pressed }) => [
              styles.column,
              index === selectedIndex && { backgroundColor: colors.surfaceVariant },
              selectedIndex !== null && index !== selectedIndex && styles.unselected,
              pressed && styles.pressed,
            ]}
          >
            <StackedBar height={getHeight(paidMinutes)} nightHeight={getHeight(night.paidMinutes)} />
          </Pressable>
        ))}
      </View>
      <View aria-hidden style={styles.ticks}>
        {ticks.map(({ text, textAlign }, index) => (
          <AxisText key={index} style={[styles.tick, { textAlign }]}>
            {text}
          </AxisText>
        ))}
      </View>
    </View>
  );
}

function StackedBar({ height, nightHeight }) {
  const { colors } = useTheme();
  if (height === 0) return null;
  return (
    <View pointerEvents="none" style={styles.bar}>
      <Svg width="100%" height={height}>
        <Rect width="100%" height={nightHeight} fill={colors.nightAccent} />
        <Rect y={nightHeight} width="100%" height={height - nightHeight} fill={colors.dayAccent} />
      </Svg>
    </View>
  );
}

function AxisText(props) {
  return (
    <SecondaryText
      variant="labelSmall"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + SPACING.sm, flexDirection: 'row', paddingLeft: AXIS_WIDTH },
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: AXIS_LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  axisLabel: { width: AXIS_WIDTH },
  gridLine: { flex: 1, height: 1 },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderTopLeftRadius: RADIUS.badge,
    borderTopRightRadius: RADIUS.badge,
  },
  unselected: { opacity: UNSELECTED_OPACITY },
  pressed: { opacity: PRESSED_OPACITY },
  bar: {
    width: '66%',
    overflow: 'hidden',
    borderTopLeftRadius: BAR_RADIUS,
    borderTopRightRadius: BAR_RADIUS,
  },
  ticks: { flexDirection: 'row', marginLeft: AXIS_WIDTH, marginTop: SPACING.xs },
  tick: { flex: 1 },
});
