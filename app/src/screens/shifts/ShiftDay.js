import { getOccurrenceKey } from '@daymoon/domain';
import { dequal } from 'dequal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { MiniDay } from '../../components/MiniDay.js';
import { getWorkAppearance } from '../../components/workAppearance.js';
import { RADIUS } from '../../constants/tokens.js';
import { useShiftText } from '../../hooks/useShiftText.js';
import { t } from '../../i18n/index.js';

const MAX_MARK_COUNT = 2;

/**
 * Selected shifts fill the whole day. Other shifts and time off are small badges, unless the day is flagged.
 * The props are compared by value, so that a tap renders only the days that it changes.
 */
export const ShiftDay = memo(function ShiftDay({
  selectedShifts,
  existingOccurrences,
  templatesById,
  onPressDate,
  ...dayProps
}) {
  const theme = useTheme();
  const { describeOccurrence } = useShiftText();
  const getAppearance = (occurrence) => getWorkAppearance(theme, occurrence, templatesById);
  const { backgroundColor, textColor } = selectedShifts.length > 0 ? getAppearance(selectedShifts[0]) : {};
  const markedShifts = selectedShifts.slice(0, MAX_MARK_COUNT);
  const badgeCount = dayProps.isFlagged ? 0 : MAX_MARK_COUNT - markedShifts.length;
  const markedOccurrences = existingOccurrences.slice(0, badgeCount);
  const hasSingleMark = markedShifts.length + markedOccurrences.length === 1;

  const description = [
    ...selectedShifts.map(describeOccurrence),
    ...existingOccurrences.map((shift) => t('shifts.day.existing', { shift: describeOccurrence(shift) })),
    ...(dayProps.isFlagged ? [t('shifts.day.conflict')] : []),
  ].join(', ');

  return (
    <MiniDay
      description={description}
      backgroundColor={backgroundColor}
      textColor={textColor}
      onPress={onPressDate && (() => onPressDate(dayProps.date))}
      {...dayProps}
    >
      <View style={styles.marks}>
        {markedShifts.map((shift) => (
          <Icon key={shift.startMs} source={getAppearance(shift).icon} size={13} color={textColor} />
        ))}
        {markedOccurrences.map((occurrence) => (
          <OccurrenceBadge
            key={getOccurrenceKey(occurrence)}
            appearance={getAppearance(occurrence)}
            isWide={hasSingleMark}
          />
        ))}
      </View>
    </MiniDay>
  );
}, dequal);

function OccurrenceBadge({ appearance: { icon, backgroundColor, textColor }, isWide }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, isWide && styles.wideBadge, { backgroundColor, borderColor: colors.surface }]}
    >
      <Icon source={icon} size={11} color={textColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { height: 17, flexDirection: 'row', alignItems: 'center', gap: 1 },
  badge: {
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  wideBadge: { width: 28 },
});
