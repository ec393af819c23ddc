import { addMonthsToMonth, getMonth, listMonthGridWeeks, MAX_DATE, MIN_DATE } from '@daymoon/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../constants/tokens.js';
import { useClock } from '../contexts/ClockContext.js';
import { formatDate } from '../i18n/format.js';
import { t } from '../i18n/index.js';
import { IconButton } from './IconButton.js';
import { WeekdayRow } from './WeekdayRow.js';

/** A compact month with previous and next buttons. `renderDay(date)` normally returns a `MiniDay`. */
export function MiniMonth({ month, onChangeMonth, renderDay }) {
  const weeks = listMonthGridWeeks(month, useClock().weekStart);

  return (
    <View style={styles.month}>
      <View style={styles.header}>
        <Text role="heading" variant="titleMedium" style={styles.title}>
          {formatDate(month, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          disabled={month <= getMonth(MIN_DATE)}
          onPress={() => onChangeMonth(addMonthsToMonth(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          disabled={month >= getMonth(MAX_DATE)}
          onPress={() => onChangeMonth(addMonthsToMonth(month, 1))}
        />
      </View>
      <WeekdayRow style={styles.weekdayRow} />
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <View key={date} style={styles.cell}>
              {getMonth(date) === month && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  month: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: SPACING.sm },
  week: { flexDirection: 'row', gap: SPACING.xs },
  weekdayRow: { gap: SPACING.xs, marginBottom: SPACING.xs },
  cell: { flex: 1 },
});
