import { getMonth, getMonthRange, getWeekRange, MIN_DATE } from '@daymoon/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { Screen } from '../../components/Screen.js';
import { SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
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

  function showRange(range) {
    const defaultDate = getDefaultDate(range, today);
    setSelectedDate(defaultDate === today ? undefined : defaultDate);
  }

  const showMonth = (nextMonth) => showRange(getMonthRange(nextMonth));
  const showWeek = (startDate) => showRange(getWeekRange(startDate, weekStart));
  const showToday = () => setSelectedDate(undefined);
  const addEvent = () => navigation.navigate('EventEditor', { date: getDefaultDate(visibleRange, today) });

  return (
    <Screen
      isScrollable={false}
      header={<CalendarHeader month={month} onChangeMonth={showMonth} onPressToday={showToday} />}
      addAction={{ label: t('calendar.addEvent'), onPress: addEvent }}
    >
      <CalendarToolbar view={view} month={month} onChangeView={setView} />
      <Card style={styles.grid}>
        {view === 'month' ? (
          <MonthView month={month} onChangeMonth={showMonth} />
        ) : (
          <WeekView date={date} onChangeWeek={showWeek} />
        )}
      </Card>
      {view === 'month' && <MonthFooter month={month} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: SPACING.sm, marginVertical: SPACING.sm },
});
