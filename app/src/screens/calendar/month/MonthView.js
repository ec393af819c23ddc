import {
  fromMonthIndex,
  getMonth,
  getWeekRange,
  listDates,
  MAX_DATE,
  MIN_DATE,
  toMonthIndex,
} from '@daymoon/domain';
import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SecondaryText } from '../../../components/SecondaryText.js';
import { SwipePager } from '../../../components/SwipePager.js';
import { GRID_MAX_FONT_SCALE } from '../../../constants/tokens.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { formatDate } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { GRID_PADDING } from './cellLayout.js';
import { MonthPage } from './MonthPage.js';

const WEEKDAY_ROW_HEIGHT = 30;

const WeekdayRow = memo(function WeekdayRow() {
  const { today, weekStart } = useClock();
  const { startDate, endDate } = getWeekRange(today, weekStart);

  return (
    <View aria-hidden style={styles.weekdayRow}>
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

export function MonthView({ month, onChangeMonth }) {
  const estimatedHeight = useWindowDimensions().height * 0.6;
  const [height, setHeight] = useState(estimatedHeight);

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)} style={styles.fill}>
      <WeekdayRow />
      <SwipePager
        index={toMonthIndex(month)}
        minIndex={toMonthIndex(getMonth(MIN_DATE))}
        maxIndex={toMonthIndex(getMonth(MAX_DATE))}
        onChangeIndex={(index) => onChangeMonth(fromMonthIndex(index))}
        renderPage={(index) => (
          <MonthPage month={fromMonthIndex(index)} height={height - WEEKDAY_ROW_HEIGHT} />
        )}
        previousLabel={t('common.previousMonth')}
        nextLabel={t('common.nextMonth')}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  weekdayRow: {
    height: WEEKDAY_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GRID_PADDING,
  },
  weekday: { flex: 1, textAlign: 'center' },
});
