import { getWeekRange, listDates } from '@daymoon/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_MAX_FONT_SCALE } from '../constants/tokens.js';
import { useClock } from '../contexts/ClockContext.js';
import { formatDate } from '../i18n/format.js';
import { SecondaryText } from './SecondaryText.js';

/** The column headings of a month grid. */
export const WeekdayRow = memo(function WeekdayRow({ style }) {
  const { today, weekStart } = useClock();
  const { startDate, endDate } = getWeekRange(today, weekStart);

  return (
    <View aria-hidden style={[styles.row, style]}>
      {listDates(startDate, endDate).map((date) => (
        <SecondaryText
          key={date}
          variant="labelMedium"
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={styles.weekday}
        >
          {formatDate(date, 'shortWeekday')}
        </SecondaryText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekday: { flex: 1, textAlign: 'center' },
});
