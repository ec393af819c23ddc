import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Circle, G, Svg } from 'react-native-svg';

import { SecondaryText } from '../../components/SecondaryText.js';
import { getTintColor } from '../../constants/colors.js';
import { GRID_MAX_FONT_SCALE } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';

const SIZE = 124;
const CENTER = SIZE / 2;
const RING_RADIUS = 53;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RING_RADIUS, fill: 'none', strokeWidth: 10 };

/** One turn is the average cycle. The solid arc is the average period, and the marker is today. */
export function CycleRing({ insights: { cycleDay, averageCycleDays, averagePeriodDays }, color }) {
  const theme = useTheme();
  const averageDays = averageCycleDays && Math.round(averageCycleDays);
  const turnDays = Math.max(averageDays ?? 0, cycleDay);
  const elapsedFraction = (cycleDay - 1) / turnDays;
  const markerAngle = 2 * Math.PI * elapsedFraction;
  const title = t('stats.period.cycleDay', { cycleDay });
  const subtitle = averageDays ? t('stats.period.ofAverage', { averageDays }) : t('stats.period.ofThisCycle');

  return (
    <View accessible role="img" aria-label={`${title} ${subtitle}`} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={theme.colors.surfaceVariant} />
        {averageDays && (
          <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
            <Arc fraction={elapsedFraction} color={getTintColor(theme, color)} />
            <Arc fraction={averagePeriodDays / turnDays} color={color} />
            <Circle
              cx={CENTER + RING_RADIUS * Math.cos(markerAngle)}
              cy={CENTER + RING_RADIUS * Math.sin(markerAngle)}
              r={7}
              fill={theme.colors.surface}
              stroke={color}
              strokeWidth={3}
            />
          </G>
        )}
      </Svg>
      <Text variant="headlineSmall" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {title}
      </Text>
      <SecondaryText variant="labelMedium" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {subtitle}
      </SecondaryText>
    </View>
  );
}

function Arc({ fraction, color }) {
  return (
    <Circle
      {...RING_PROPS}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
    />
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
