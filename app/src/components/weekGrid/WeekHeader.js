import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { FONT_FAMILIES, GRID_MAX_FONT_SCALE, SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { SecondaryText } from '../SecondaryText.js';
import { GridItem } from './GridItem.js';

function DayHeading({ date, onPress }) {
  const { colors } = useTheme();
  const isToday = date === useClock().today;
  const dateLabel = formatDate(date, 'weekdayDayMonth');

  return (
    <GridItem
      label={isToday ? `${dateLabel}, ${t('calendar.dayLabel.today')}` : dateLabel}
      onPress={onPress && (() => onPress(date))}
      style={styles.heading}
    >
      <SecondaryText variant="labelMedium" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {formatDate(date, 'shortWeekday')}
      </SecondaryText>
      <View style={[styles.circle, { backgroundColor: isToday ? colors.primary : colors.surface }]}>
        <Text
          variant="titleSmall"
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={isToday && { color: colors.onPrimary, fontFamily: FONT_FAMILIES.bold }}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    </GridItem>
  );
}

export function WeekHeader({ dates, onPressDate }) {
  return (
    <View style={styles.row}>
      {dates.map((date) => (
        <DayHeading key={date} date={date} onPress={onPressDate} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  heading: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  circle: { width: 26, height: 26, borderRadius: 13, alignItems: 'center', justifyContent: 'center' },
});
