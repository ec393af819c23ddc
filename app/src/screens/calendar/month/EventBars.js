import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getSpanFrame } from '../../../components/weekGrid/dimensions.js';
import { GridItemText } from '../../../components/weekGrid/GridItem.js';
import { getTintColor } from '../../../constants/colors.js';
import { SPACING } from '../../../constants/tokens.js';
import { LINE_BAR_HEIGHT, TITLED_BAR_HEIGHT } from './cellLayout.js';

/**
 * Draws multi-day events along the bottom of a week row: one lane as lines and, with `hasTitledBars`,
 * one lane with titles above it. An event in a further lane is shown by its dots alone.
 */
export function EventBars({ bars, hasTitledBars }) {
  const theme = useTheme();
  const lineLaneIndex = hasTitledBars ? 1 : 0;

  return bars
    .filter(({ laneIndex }) => laneIndex <= lineLaneIndex)
    .map((bar, index) => (
      <View key={index} aria-hidden style={[styles.frame, getSpanFrame(bar)]}>
        {bar.laneIndex === lineLaneIndex ? (
          <View style={[styles.line, { backgroundColor: bar.color }]} />
        ) : (
          <View style={[styles.titledBar, { backgroundColor: getTintColor(theme, bar.color) }]}>
            <GridItemText color={theme.colors.onSurface}>{bar.title}</GridItemText>
          </View>
        )}
      </View>
    ));
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', bottom: 0.5, paddingHorizontal: 1.5, pointerEvents: 'none' },
  titledBar: {
    height: TITLED_BAR_HEIGHT,
    justifyContent: 'center',
    marginBottom: LINE_BAR_HEIGHT + 1,
    paddingHorizontal: SPACING.xs + 2,
    borderRadius: 5,
  },
  line: { height: LINE_BAR_HEIGHT, borderRadius: LINE_BAR_HEIGHT },
});
