import { getMonth, getMonthRange, getWeekRange, MIN_DATE } from '@daymoon/domain';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Card } from '../../components/Card.js';
import { Screen } from '../../components/Screen.js';
import { SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { CalendarHeader } from './CalendarHeader.js';
import { CalendarToolbar } from './CalendarToolbar.js';
import { MonthFooter } from './month/MonthFooter.js';
import { MonthView } from './month/MonthView.js';
import { useRouteDate } from './useRouteDate.js';
import { WeekView } from './week/WeekView.js';

/** Returns the date that represents a month or week: `today` if it is inside, else the first date. */
function getDefaultDate({ startDate, endDate }, today) {
  if (today >= startDate && today < endDate) return today;
  return startDate < MIN_DATE ? MIN_DATE : startDate;
}

export function CalendarScreen({ navigation, route }) {
  const { today, weekStart } = useClock();
  const [view, setView] = useState('month');
  // Without a selected date the calendar follows today, also across midnight.
  const [selectedDate, setSelectedDate] = useRouteDate(route);
  const date = selectedDate ?? today;
  const month = getMonth(date);
  const visibleRange = view === 'month' ? getMonthRange(month) : getWeekRange(date, weekStart);

  function showRange(range, title) {
    const defaultDate = getDefaultDate(range, today);
    setSelectedDate(defaultDate === today ? undefined : defaultDate);
    AccessibilityInfo.announceForAccessibility(title);
  }

  function showWeek(startDate) {
    showRange(
      getWeekRange(startDate, weekStart),
      t('calendar.week.title', { date: formatDate(startDate, 'dayMonth') }),
    );
  }

  // These keep their identity, so that a swipe does not render the memoized buttons that receive them.
  const showMonth = useLatestCallback((nextMonth) =>
    showRange(getMonthRange(nextMonth), formatDate(nextMonth, 'monthYear')),
  );
  const showToday = useLatestCallback(() => setSelectedDate(undefined));
  const addShifts = useLatestCallback(() => navigation.navigate('BulkShifts', { month }));
  const addEvent = useLatestCallback(() =>
    navigation.navigate('EventEditor', { date: getDefaultDate(visibleRange, today) }),
  );

  return (
    <Screen
      isScrollable={false}
      header={<CalendarHeader month={month} onChangeMonth={showMonth} onPressToday={showToday} />}
      addAction={{ label: t('calendar.addEvent'), onPress: addEvent }}
    >
      <CalendarToolbar view={view} onChangeView={setView} onAddShifts={addShifts} />
      <Card style={styles.grid}>
        {view === 'month' ? (
          <MonthView month={month} onChangeMonth={showMonth} />
        ) : (
          <WeekView date={date} onChangeWeek={showWeek} />
        )}
      </Card>
      {view === 'month' && <MonthFooter onAddShifts={addShifts} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: SPACING.sm, marginVertical: SPACING.sm },
});
