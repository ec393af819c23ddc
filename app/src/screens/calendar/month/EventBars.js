import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { GridItemText } from '../../../components/weekGrid/GridItem.js';
import { getTintColor } from '../../../constants/colors.js';
import { SPACING } from '../../../constants/tokens.js';

const MIN_TITLED_HEIGHT = 15;
const LINE_HEIGHT = 3;

const toPercentage = (dayCount) => `${(100 * dayCount) / 7}%`;

/** Draws multi-day events along the bottom of a week row: with their titles where `height` allows, else as lines. */
export function EventBars({ bars, height }) {
  const theme = useTheme();

  return bars.map(({ title, color, start, end, laneIndex, laneCount }, index) => {
    const laneHeight = height / laneCount;
    const frame = {
      left: toPercentage(start),
      width: toPercentage(end - start),
      bottom: (laneCount - laneIndex - 1) * laneHeight,
      height: laneHeight,
    };
    return (
      <View key={index} aria-hidden style={[styles.lane, frame]}>
        {laneHeight >= MIN_TITLED_HEIGHT ? (
          <View style={[styles.titledBar, { backgroundColor: getTintColor(theme, color) }]}>
            <GridItemText color={theme.colors.onSurface}>{title}</GridItemText>
          </View>
        ) : (
          <View style={[styles.line, { backgroundColor: color }]} />
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', paddingHorizontal: 1.5, pointerEvents: 'none' },
  titledBar: {
    height: MIN_TITLED_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs + 2,
    borderRadius: 5,
  },
  line: { flex: 1, maxHeight: LINE_HEIGHT, borderRadius: LINE_HEIGHT },
});
