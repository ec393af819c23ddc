import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { t } from '../../i18n/index.js';
import { BLOCK_LINE_HEIGHT, BLOCK_RADIUS, getSegmentFrame } from './dimensions.js';
import { GridItem, GridItemText } from './GridItem.js';
import { useSegmentLabel } from './useSegmentLabel.js';

const MAX_LANES_WITH_CONTENT = 2;

/** Lists the lines under the title. "7:30 PM" becomes "7:30p", which fits the narrowest column. */
function useTimeLines({ interval, startsEarlier, endsLater }) {
  const { uses24HourClock } = useClock();
  const { formatInstant } = useTimeFormat();
  const [startTime, endTime] = [interval.startMs, interval.endMs]
    .map(formatInstant)
    .map((time) => (uses24HourClock ? time : time.replace(/\s([AP])M$/, '$1').toLowerCase()));
  if (startsEarlier) return [t('calendar.week.until'), endTime];
  return endsLater ? [startTime] : [startTime, endTime];
}

/** The part of a block that falls on `date`. It shows as many lines as its size allows. */
export function TimedBlock({ segment, date, hourHeight, onPress }) {
  const label = useSegmentLabel(segment.interval.title, segment, date);
  const { interval: block, laneIndex, laneCount, startsEarlier } = segment;
  const { title, icon, backgroundColor, textColor } = block;
  const frame = getSegmentFrame(segment, hourHeight);
  const lineCount = Math.max(1, Math.floor((frame.height - 4) / BLOCK_LINE_HEIGHT));
  const hasContent = laneCount <= MAX_LANES_WITH_CONTENT;
  const hasIcon = hasContent && Boolean(icon) && lineCount > 1;
  const textLineCount = hasIcon ? lineCount - 1 : lineCount;
  const timeLines = useTimeLines(segment).slice(0, laneCount > 1 ? 0 : textLineCount - 1);
  // One line per word at most, so that a single long word is clipped instead of broken.
  const titleLineCount =
    laneCount > 1 ? 1 : Math.min(textLineCount - timeLines.length, title.split(' ').length);
  // Later blocks are drawn on top, so extending the touch target downwards never covers one.
  const hitSlop = { bottom: Math.max(0, (MIN_TOUCH_SIZE - frame.height) / 2) };

  return (
    <GridItem
      label={label}
      hitSlop={hitSlop}
      onPress={onPress && (() => onPress(block))}
      style={[
        styles.frame,
        frame,
        { left: `${(100 * laneIndex) / laneCount}%`, width: `${100 / laneCount}%` },
      ]}
    >
      <View
        style={[
          styles.block,
          startsEarlier && styles.continued,
          lineCount === 1 ? styles.singleLine : styles.multiLine,
          { backgroundColor },
        ]}
      >
        {hasIcon && <Icon source={icon} size={BLOCK_LINE_HEIGHT} color={textColor} />}
        {hasContent && (
          <GridItemText color={textColor} lineCount={titleLineCount}>
            {title}
          </GridItemText>
        )}
        {timeLines.map((line, index) => (
          <GridItemText key={index} isSecondary color={textColor}>
            {line}
          </GridItemText>
        ))}
      </View>
    </GridItem>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingHorizontal: 1 },
  block: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 1,
    borderRadius: BLOCK_RADIUS,
    overflow: 'hidden',
  },
  singleLine: { justifyContent: 'center' },
  multiLine: { paddingVertical: 2 },
  // The text stands at the end time, which stays in view when the early hours are scrolled away.
  continued: { justifyContent: 'flex-end' },
});
