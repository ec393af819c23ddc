import { layOutDateSpans } from '@daymoon/domain';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { BLOCK_RADIUS, getSpanFrame } from './dimensions.js';
import { GridItem, GridItemText } from './GridItem.js';

const LANE_HEIGHT = 24;
// The half lane shows that the row scrolls.
const MAX_VISIBLE_LANES = 3.5;

function describeBlock({ title }, dates) {
  const [firstDate, lastDate] = [dates[0], dates.at(-1)].map((date) => formatDate(date, 'weekdayDayMonth'));
  return t('calendar.week.allDayBlock', { count: dates.length, title, firstDate, lastDate });
}

/** Draws each all-day block as one bar across its `dates`. */
export function AllDayRow({ dates, blocks, onPressBlock }) {
  const { timeZone } = useClock();
  const spans = layOutDateSpans(blocks, { dates, timeZone });
  const laneCount = Math.max(0, ...spans.map((span) => span.laneCount));

  return (
    <ScrollView nestedScrollEnabled alwaysBounceVertical={false} style={styles.row}>
      <View style={{ height: laneCount * LANE_HEIGHT }}>
        {spans.map(({ interval: block, start, end, laneIndex }) => (
          <GridItem
            key={block.key}
            label={describeBlock(block, dates.slice(start, end))}
            onPress={onPressBlock && (() => onPressBlock(block))}
            style={[styles.frame, getSpanFrame({ start, end }), { top: laneIndex * LANE_HEIGHT }]}
          >
            <View style={[styles.bar, { backgroundColor: block.backgroundColor }]}>
              <GridItemText color={block.textColor}>{block.title}</GridItemText>
            </View>
          </GridItem>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, maxHeight: MAX_VISIBLE_LANES * LANE_HEIGHT, marginTop: SPACING.xs },
  frame: { position: 'absolute', height: LANE_HEIGHT, padding: 1 },
  bar: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: BLOCK_RADIUS,
  },
});
