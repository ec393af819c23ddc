import { fromMinuteOfDay, getZonedTime, layOutDay, toMinuteOfDay } from '@daymoon/domain';
import { minutesInHour } from 'date-fns/constants';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useClock, useNowMs } from '../../contexts/ClockContext.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { BLOCK_LINE_HEIGHT, BLOCK_RADIUS, getSegmentFrame } from './dimensions.js';
import { FreeSlot } from './FreeSlot.js';
import { TimedBlock } from './TimedBlock.js';

const OVERLAY_BAR_WIDTH = 6;
const MIN_BLOCK_HEIGHT = BLOCK_LINE_HEIGHT + 1;
const MIN_MARK_HEIGHT = 4;
const DEFAULT_HOUR = 9;

function NowLine({ hourHeight }) {
  const { colors } = useTheme();
  const minuteOfDay = toMinuteOfDay(getZonedTime(useNowMs(), useClock().timeZone));
  const top = (minuteOfDay / minutesInHour) * hourHeight;
  return (
    <View style={[styles.nowLine, { top, backgroundColor: colors.error }]}>
      <View style={[styles.nowDot, { backgroundColor: colors.error, borderColor: colors.surface }]} />
    </View>
  );
}

function EmptySlots({ date, hourHeight, onPress }) {
  const { colors } = useTheme();
  const [hour, setHour] = useState(DEFAULT_HOUR);
  const highlightStyle = {
    top: hour * hourHeight,
    height: hourHeight,
    backgroundColor: colors.primaryContainer,
  };

  // A click, such as a screen reader's, has no `locationY`.
  function getTouchedHour({ nativeEvent: { locationY } }) {
    return locationY === undefined ? hour : Math.min(23, Math.max(0, Math.floor(locationY / hourHeight)));
  }

  return (
    <Pressable
      role="button"
      aria-label={t('calendar.week.addOnDate', { date: formatDate(date, 'weekdayDayMonth') })}
      onPressIn={(event) => setHour(getTouchedHour(event))}
      onPress={(event) => onPress(date, fromMinuteOfDay(getTouchedHour(event) * minutesInHour))}
      style={StyleSheet.absoluteFill}
    >
      {({ pressed }) => pressed && <View style={[styles.highlight, highlightStyle]} />}
    </Pressable>
  );
}

export function DayColumn({
  date,
  blocks,
  overlayIntervals = [],
  freeSlots = [],
  hourHeight,
  onPressBlock,
  onPressFreeSlot,
  onPressEmptySlot,
}) {
  const { colors } = useTheme();
  const { today, timeZone } = useClock();
  const listSegments = (intervals, minHeight) =>
    layOutDay(intervals, { date, timeZone, minDurationMinutes: (minHeight / hourHeight) * minutesInHour });
  const overlaySegments = listSegments(overlayIntervals, MIN_MARK_HEIGHT);

  return (
    <View style={[styles.column, { borderColor: colors.outlineVariant }]}>
      {onPressEmptySlot && <EmptySlots date={date} hourHeight={hourHeight} onPress={onPressEmptySlot} />}
      {listSegments(freeSlots, MIN_MARK_HEIGHT).map((segment) => (
        <FreeSlot
          key={segment.interval.startMs}
          segment={segment}
          date={date}
          hourHeight={hourHeight}
          onPress={onPressFreeSlot}
        />
      ))}
      <View style={[styles.blocks, overlaySegments.length > 0 && styles.blocksBesideOverlay]}>
        {listSegments(blocks, MIN_BLOCK_HEIGHT).map((segment) => (
          <TimedBlock
            key={segment.interval.key}
            segment={segment}
            date={date}
            hourHeight={hourHeight}
            onPress={onPressBlock}
          />
        ))}
      </View>
      {overlaySegments.map((segment, index) => (
        <View
          key={index}
          style={[
            styles.overlayBar,
            getSegmentFrame(segment, hourHeight),
            { backgroundColor: colors.switchTrack },
          ]}
        />
      ))}
      {date === today && <NowLine hourHeight={hourHeight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth },
  blocks: { flex: 1, pointerEvents: 'box-none' },
  blocksBesideOverlay: { marginRight: OVERLAY_BAR_WIDTH },
  overlayBar: {
    position: 'absolute',
    right: 0,
    width: OVERLAY_BAR_WIDTH,
    borderRadius: 3,
    pointerEvents: 'none',
  },
  highlight: { borderRadius: BLOCK_RADIUS, pointerEvents: 'none' },
  nowLine: { position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none' },
  nowDot: { top: -3, left: -3, width: 8, height: 8, borderRadius: 4, borderWidth: 1 },
});
