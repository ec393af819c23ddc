import { fromWeekIndex, MAX_DATE, MIN_DATE, toWeekIndex } from '@daymoon/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SwipePager } from '../../../components/SwipePager.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { t } from '../../../i18n/index.js';
import { WeekPage } from './WeekPage.js';

// The header, the toolbar, the day headings, the margins and the tab bar.
const HEIGHT_AROUND_HOURS = 260;
const MIN_HOUR_HEIGHT = 20;
// The first visible hour on a screen that is too short for a whole day.
const FIRST_VISIBLE_HOUR = 6;

/** `onChangeWeek` receives the first date of the week. */
export function WeekView({ date, onChangeWeek }) {
  const { weekStart } = useClock();
  const { top, bottom } = useSafeAreaInsets();
  const fittingHourHeight = (useSafeAreaFrame().height - top - bottom - HEIGHT_AROUND_HOURS) / 24;
  const hourHeight = Math.max(MIN_HOUR_HEIGHT, fittingHourHeight);
  const [scrollY, setScrollY] = useState(
    hourHeight > fittingHourHeight ? FIRST_VISIBLE_HOUR * hourHeight : 0,
  );

  return (
    <SwipePager
      index={toWeekIndex(date, weekStart)}
      minIndex={toWeekIndex(MIN_DATE, weekStart)}
      maxIndex={toWeekIndex(MAX_DATE, weekStart)}
      onChangeIndex={(index) => onChangeWeek(fromWeekIndex(index, weekStart))}
      renderPage={(index, isCurrent) => (
        <WeekPage
          key={index}
          startDate={fromWeekIndex(index, weekStart)}
          hourHeight={hourHeight}
          isCurrent={isCurrent}
          scrollY={scrollY}
          onScrollEnd={setScrollY}
        />
      )}
      previousLabel={t('calendar.week.previous')}
      nextLabel={t('calendar.week.next')}
      style={styles.pager}
    />
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
