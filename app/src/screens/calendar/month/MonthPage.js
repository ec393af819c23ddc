import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useIsNarrowScreen } from '../../../hooks/useTextWidth.js';
import { getCellLayout, GRID_PADDING } from './cellLayout.js';
import { DayCell } from './DayCell.js';
import { EventBars } from './EventBars.js';
import { useMonthWeeks } from './useMonthWeeks.js';

/** The grid of one month, whose rows share `height`. */
export const MonthPage = memo(function MonthPage({ month, height }) {
  const navigation = useNavigation();
  const theme = useTheme();
  const weeks = useMonthWeeks(month);
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowScreen();
  const layout = getCellLayout({ rowHeight: height / weeks.length, fontScale, isNarrow });
  const openDay = (date) => navigation.navigate('DayDetail', { date });

  return weeks.map(({ days, bars }, weekIndex) => (
    <View key={weekIndex} style={[styles.week, { borderColor: theme.colors.outlineVariant }]}>
      {days.map((day, dayIndex) => (
        <DayCell key={dayIndex} day={day} layout={layout} theme={theme} onPress={openDay} />
      ))}
      {bars.length > 0 && <EventBars bars={bars} hasTitledBars={layout.hasTitledBars} />}
    </View>
  ));
});

const styles = StyleSheet.create({
  week: { flex: 1, flexDirection: 'row', marginHorizontal: GRID_PADDING, borderTopWidth: 1 },
});
