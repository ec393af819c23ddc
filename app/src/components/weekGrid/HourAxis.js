import { fromMinuteOfDay } from '@daymoon/domain';
import { minutesInHour } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { BLOCK_LINE_HEIGHT, HOUR_AXIS_WIDTH } from './dimensions.js';
import { GridItemText } from './GridItem.js';

const LABELLED_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];

/** The hour labels and their lines, drawn behind the columns. */
export function HourAxis({ hourHeight }) {
  const { colors } = useTheme();
  const { formatTime } = useTimeFormat();

  return LABELLED_HOURS.map((hour) => (
    <View key={hour} aria-hidden style={[styles.row, { top: hour * hourHeight - BLOCK_LINE_HEIGHT }]}>
      <View style={styles.label}>
        <GridItemText isSecondary color={colors.onSurfaceVariant}>
          {formatTime(fromMinuteOfDay(hour * minutesInHour)).replace(':00', '')}
        </GridItemText>
      </View>
      <View style={[styles.line, { backgroundColor: colors.outlineVariant }]} />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2 * BLOCK_LINE_HEIGHT + 1,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: { width: HOUR_AXIS_WIDTH, alignItems: 'center' },
  line: { flex: 1, height: 1 },
});
