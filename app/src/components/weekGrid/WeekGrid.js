import { addDaysToDate, listDates } from '@daymoon/domain';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/tokens.js';
import { AllDayRow } from './AllDayRow.js';
import { DayColumn } from './DayColumn.js';
import { HOUR_AXIS_WIDTH } from './dimensions.js';
import { HourAxis } from './HourAxis.js';
import { WeekHeader } from './WeekHeader.js';

/**
 * A time grid of the seven days from `startDate`, to be placed on a card. Intervals are
 * `{ startMs, endMs }` and may cross midnight. Every handler is optional.
 *
 * - `blocks`: results of `createOccurrenceBlock`; `onPressBlock(block)`.
 * - `overlayIntervals`: a second person's busy intervals, drawn as narrow bars beside the blocks.
 * - `freeSlots`: intervals drawn in the free-time colours; `onPressFreeSlot(slot)`.
 * - `onPressDate(date)` for a column heading, and `onPressEmptySlot(date, time)`.
 * - `placeholder`: an element that replaces the columns while the week's content is unknown.
 * - `scrollViewProps`: makes the hours scroll under the headings, inside the parent's height.
 */
export function WeekGrid({
  startDate,
  blocks = [],
  hourHeight = 18,
  placeholder,
  footer,
  scrollViewProps,
  onPressDate,
  onPressBlock,
  ...columnProps
}) {
  const { colors } = useTheme();
  const dates = listDates(startDate, addDaysToDate(startDate, 7));
  const allDayBlocks = blocks.filter(({ isAllDay }) => isAllDay);
  const timedBlocks = blocks.filter(({ isAllDay }) => !isAllDay);

  const timeGrid = (
    <View style={[styles.timeGrid, { height: 24 * hourHeight }]}>
      <HourAxis hourHeight={hourHeight} />
      {placeholder ? (
        <View style={[styles.placeholder, { backgroundColor: colors.surfaceVariant }]}>{placeholder}</View>
      ) : (
        dates.map((date) => (
          <DayColumn
            key={date}
            date={date}
            blocks={timedBlocks}
            hourHeight={hourHeight}
            onPressBlock={onPressBlock}
            {...columnProps}
          />
        ))
      )}
    </View>
  );

  return (
    <View style={scrollViewProps && styles.fill}>
      <View
        style={[
          styles.headings,
          scrollViewProps && styles.fixedHeadings,
          { borderColor: colors.outlineVariant },
        ]}
      >
        <WeekHeader dates={dates} onPressDate={onPressDate} />
        {allDayBlocks.length > 0 && (
          <AllDayRow dates={dates} blocks={allDayBlocks} onPressBlock={onPressBlock} />
        )}
      </View>
      {scrollViewProps ? <ScrollView {...scrollViewProps}>{timeGrid}</ScrollView> : timeGrid}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headings: { paddingLeft: HOUR_AXIS_WIDTH, paddingRight: SPACING.xs },
  fixedHeadings: { paddingBottom: 3, borderBottomWidth: 1 },
  timeGrid: {
    flexDirection: 'row',
    marginVertical: SPACING.sm,
    marginRight: SPACING.xs,
    paddingLeft: HOUR_AXIS_WIDTH,
  },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.badge },
});
