import { StyleSheet, View } from 'react-native';
import { Divider, Icon, Text, useTheme } from 'react-native-paper';

import { Card } from '../../components/Card.js';
import { MiniDay } from '../../components/MiniDay.js';
import { MiniMonth } from '../../components/MiniMonth.js';
import { SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';
import { CHANGE_STATUSES, StatusBadge } from './StatusBadge.js';
import { useOccurrenceDisplay } from './useOccurrenceDisplay.js';

const MAX_ICON_COUNT = 2;

function PreviewDay({ date, differences, hasBadge, isSelected, onPress }) {
  const { colors } = useTheme();
  const { getAppearance, formatTimes } = useOccurrenceDisplay();
  const statuses = CHANGE_STATUSES.filter((status) => differences.some((item) => item.status === status));
  const isEmptied = differences.every(({ status }) => status === 'removed');
  const { backgroundColor, textColor } = isEmptied
    ? { textColor: colors.onSurfaceVariant }
    : getAppearance(differences[0].occurrence);
  const descriptions = differences.map(
    ({ status, occurrence }) =>
      `${t(`roster.preview.statuses.${status}`)}: ${occurrence.event.title} ${formatTimes(occurrence)}`,
  );

  return (
    <View>
      <MiniDay
        date={date}
        description={descriptions.join(', ')}
        backgroundColor={backgroundColor}
        textColor={textColor}
        isSelected={isSelected}
        onPress={onPress}
        style={[
          isEmptied && [styles.emptiedDay, { borderColor: colors.error }],
          isSelected && { borderColor: colors.onSurface },
        ]}
      >
        {differences.slice(0, MAX_ICON_COUNT).map(({ occurrence }, index) => (
          <Icon key={index} source={getAppearance(occurrence).icon} size={13} color={textColor} />
        ))}
      </MiniDay>
      {hasBadge && statuses.length > 0 && (
        <StatusBadge status={statuses.length > 1 ? 'changed' : statuses[0]} style={styles.dayBadge} />
      )}
    </View>
  );
}

/** The imported shifts of one month after the import. `counts` covers the whole file and is the legend. */
export function PreviewMonth({
  month,
  counts,
  differencesByDate,
  selectedDate,
  onChangeMonth,
  onSelectDate,
}) {
  const hasOnlyAdditions = counts.changed + counts.removed + counts.unchanged === 0;

  function renderDay(date) {
    if (!differencesByDate.has(date)) return <MiniDay date={date} />;
    return (
      <PreviewDay
        date={date}
        differences={differencesByDate.get(date)}
        hasBadge={!hasOnlyAdditions}
        isSelected={date === selectedDate}
        onPress={() => onSelectDate(date === selectedDate ? undefined : date)}
      />
    );
  }

  return (
    <Card>
      <View style={styles.legend}>
        {Object.entries(counts)
          .filter(([, count]) => count > 0)
          .map(([status, count]) => (
            <View key={status} style={styles.legendItem}>
              <StatusBadge status={status} />
              <Text variant="labelLarge">{t(`roster.preview.counts.${status}`, { count })}</Text>
            </View>
          ))}
      </View>
      <Divider />
      <MiniMonth month={month} onChangeMonth={onChangeMonth} renderDay={renderDay} />
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  emptiedDay: { borderStyle: 'dashed' },
  dayBadge: { position: 'absolute', top: -SPACING.xs, right: -SPACING.xs },
});
