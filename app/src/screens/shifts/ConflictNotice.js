import { getOccurrenceKey, listReplacedOccurrences } from '@daymoon/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { blendColors } from '../../constants/colors.js';
import { SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useShiftText } from '../../hooks/useShiftText.js';
import { formatList, formatShortDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const MAX_LISTED_COUNT = 4;
const TRACK_OPACITY = 0.08;

const RESOLUTION_OPTIONS = ['skip', 'replace'].map((value) => ({
  value,
  label: t(`shifts.conflicts.${value}`),
}));

function getTitleKey(occurrences) {
  const timeOffCount = occurrences.filter(({ event }) => event.timeOffKind).length;
  if (timeOffCount === 0) return 'shifts.conflicts.shiftTitle';
  return timeOffCount === occurrences.length
    ? 'shifts.conflicts.timeOffTitle'
    : 'shifts.conflicts.mixedTitle';
}

function formatDates(dates, today) {
  const texts = dates.slice(0, MAX_LISTED_COUNT).map((date) => formatShortDate(date, today));
  const count = dates.length - texts.length;
  return formatList(count > 0 ? [...texts, t('shifts.conflicts.moreDates', { count })] : texts);
}

/** Lists the dates of `conflicts` and offers to skip or replace them. */
export function ConflictNotice({ conflicts, resolution, onChangeResolution }) {
  const { colors } = useTheme();
  const { today } = useClock();
  if (conflicts.length === 0) return null;

  const dates = [...new Set(conflicts.map(({ shift }) => shift.date))];
  const occurrences = listReplacedOccurrences(conflicts);

  return (
    <Notice title={t(getTitleKey(occurrences), { count: dates.length })} message={formatDates(dates, today)}>
      <SegmentedControl
        options={RESOLUTION_OPTIONS}
        value={resolution}
        onChange={onChangeResolution}
        style={{ backgroundColor: blendColors(colors.onWarning, colors.warning, TRACK_OPACITY) }}
      />
      {resolution === 'replace' && <RemovalList occurrences={occurrences} />}
    </Notice>
  );
}

function RemovalList({ occurrences }) {
  const { colors } = useTheme();
  const { describeDatedOccurrence } = useShiftText();
  const [isExpanded, setIsExpanded] = useState(false);
  const listedOccurrences = isExpanded ? occurrences : occurrences.slice(0, MAX_LISTED_COUNT);
  const textStyle = { color: colors.onWarning };

  return (
    <View style={styles.removals}>
      <Text variant="labelLarge" style={textStyle}>
        {t('shifts.conflicts.removes')}
      </Text>
      {listedOccurrences.map((occurrence) => (
        <Text key={getOccurrenceKey(occurrence)} variant="bodyMedium" style={textStyle}>
          {describeDatedOccurrence(occurrence)}
        </Text>
      ))}
      {listedOccurrences.length < occurrences.length && (
        <Button mode="text" textColor={colors.onWarning} onPress={() => setIsExpanded(true)}>
          {t('shifts.conflicts.showAll', { count: occurrences.length })}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ removals: { gap: SPACING.xs } });
