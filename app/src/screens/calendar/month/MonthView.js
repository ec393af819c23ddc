import { fromMonthIndex, getMonth, MAX_DATE, MIN_DATE, toMonthIndex } from '@daymoon/domain';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SwipePager } from '../../../components/SwipePager.js';
import { WeekdayRow } from '../../../components/WeekdayRow.js';
import { t } from '../../../i18n/index.js';
import { GRID_PADDING } from './cellLayout.js';
import { MonthPage } from './MonthPage.js';

const WEEKDAY_ROW_HEIGHT = 30;

export function MonthView({ month, onChangeMonth }) {
  const estimatedHeight = useWindowDimensions().height * 0.6;
  const [height, setHeight] = useState(estimatedHeight);

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)} style={styles.fill}>
      <WeekdayRow style={styles.weekdayRow} />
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
  weekdayRow: { height: WEEKDAY_ROW_HEIGHT, paddingHorizontal: GRID_PADDING },
});
