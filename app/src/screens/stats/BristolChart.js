import { BRISTOL_TYPES } from '@daymoon/domain';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Rect, Svg } from 'react-native-svg';

import { SecondaryText } from '../../components/SecondaryText.js';
import { CONTROL_MAX_FONT_SCALE, SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 6;

/** `counts` holds the number of entries of each Bristol type; at least one is positive. */
export function BristolChart({ counts, color }) {
  const { colors } = useTheme();
  const maxCount = Math.max(...counts);
  const bars = BRISTOL_TYPES.map((bristol, index) => ({ bristol, count: counts[index] }));
  const barLabels = bars.map(({ bristol, count }) => `${t('tracking.poop.type', { bristol })}: ${count}`);

  return (
    <View
      accessible
      role="img"
      aria-label={[t('stats.poop.chart'), ...barLabels].join(', ')}
      style={styles.chart}
    >
      <View style={styles.bars}>
        {bars.map(({ bristol, count }) => {
          const height = Math.max(Math.round((count / maxCount) * MAX_BAR_HEIGHT), MIN_BAR_HEIGHT);
          return (
            <View key={bristol} style={styles.column}>
              <SecondaryText maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>{count}</SecondaryText>
              {/* The canvas clips the rectangle's lower corners. */}
              <Svg width="100%" height={height}>
                <Rect
                  width="100%"
                  height={height + 2 * BAR_RADIUS}
                  rx={BAR_RADIUS}
                  fill={count > 0 ? color : colors.outlineVariant}
                />
              </Svg>
              <Text variant="labelMedium" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
                {bristol}
              </Text>
            </View>
          );
        })}
      </View>
      <SecondaryText style={styles.axisTitle}>{t('stats.poop.axis')}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  axisTitle: { textAlign: 'center' },
});
