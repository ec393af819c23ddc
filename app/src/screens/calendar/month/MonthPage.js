import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getCellLayout, GRID_PADDING } from './cellLayout.js';
import { DayCell } from './DayCell.js';
import { EventBars } from './EventBars.js';
import { useMonthWeeks } from './useMonthWeeks.js';

/** The grid of one month, whose rows share `height`. */
export const MonthPage = memo(function MonthPage({ month, height }) {
  const navigation = useNavigation();
  const theme = useTheme();
  const weeks = useMonthWeeks(month);
  const layout = getCellLayout(height / weeks.length);
  const openDay = (date) => navigation.navigate('DayDetail', { date });

  return weeks.map(({ days, bars }, weekIndex) => (
    <View key={weekIndex} style={[styles.week, { borderColor: theme.colors.outlineVariant }]}>
      {days.map((day, dayIndex) => (
        <DayCell key={dayIndex} day={day} layout={layout} theme={theme} onPress={openDay} />
      ))}
      {bars.length > 0 && <EventBars bars={bars} height={layout.barAreaHeight} />}
    </View>
  ));
});

const styles = StyleSheet.create({
  week: { flex: 1, flexDirection: 'row', marginHorizontal: GRID_PADDING, borderTopWidth: 1 },
});
