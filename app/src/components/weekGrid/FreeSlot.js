import { getDurationMinutes } from '@daymoon/domain';
import { minutesInHour } from 'date-fns/constants';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { t } from '../../i18n/index.js';
import { BLOCK_LINE_HEIGHT, BLOCK_RADIUS, getSegmentFrame } from './dimensions.js';
import { GridItem, GridItemText } from './GridItem.js';
import { useSegmentLabel } from './useSegmentLabel.js';

function formatShortDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = String(totalMinutes % minutesInHour).padStart(2, '0');
  if (minutes === '00') return t('common.duration.hours', { hours });
  return t(hours === 0 ? 'calendar.week.minutes' : 'calendar.week.hoursAndMinutes', { hours, minutes });
}

/** The part of a free slot that falls on `date`. */
export function FreeSlot({ segment, date, hourHeight, onPress }) {
  const { colors } = useTheme();
  const label = useSegmentLabel(t('calendar.week.free'), segment, date);
  const { interval: slot, startsEarlier } = segment;
  const frame = getSegmentFrame(segment, hourHeight);

  return (
    <GridItem
      label={label}
      onPress={onPress && (() => onPress(slot))}
      style={[styles.slot, frame, { backgroundColor: colors.freeTime, borderColor: colors.secondary }]}
    >
      {!startsEarlier && frame.height >= BLOCK_LINE_HEIGHT && (
        <GridItemText color={colors.onFreeTime}>{formatShortDuration(getDurationMinutes(slot))}</GridItemText>
      )}
    </GridItem>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    left: 1,
    right: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BLOCK_RADIUS,
    borderWidth: 1,
  },
});
