import { addDaysToDate, fromEpochDay, MAX_DATE, MIN_DATE, toEpochDay } from '@daymoon/domain';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { IconButton } from '../../../components/IconButton.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { SwipePager } from '../../../components/SwipePager.js';
import { SPACING } from '../../../constants/tokens.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useTextWidth } from '../../../hooks/useTextWidth.js';
import { formatDate, formatShortDate } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { useRouteDate } from '../useRouteDate.js';
import { DayPage } from './DayPage.js';

const HEADER_BUTTONS_WIDTH = 188;
const TITLE_CHARACTER_WIDTH = 10;

/** Returns the full date if the header has room for it, else the short one. */
function useDayTitle(date) {
  const { today } = useClock();
  const maxLength = (useTextWidth() - HEADER_BUTTONS_WIDTH) / TITLE_CHARACTER_WIDTH;
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const fullDate = formatDate(date, isCurrentYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
  return fullDate.length < maxLength ? fullDate : formatShortDate(date, today);
}

export function DayDetailScreen({ navigation, route }) {
  const { colors } = useTheme();
  const { today } = useClock();
  const [date, setDate] = useRouteDate(route);

  const header = (
    <ScreenHeader exit="back" title={useDayTitle(date)}>
      <View style={styles.actions}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.day.previous')}
          disabled={date <= MIN_DATE}
          onPress={() => setDate(addDaysToDate(date, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('calendar.day.next')}
          disabled={date >= MAX_DATE}
          onPress={() => setDate(addDaysToDate(date, 1))}
        />
        <IconButton
          icon="calendar-today"
          label={t('common.today')}
          color={colors.primary}
          onPress={() => setDate(today)}
        />
      </View>
    </ScreenHeader>
  );

  return (
    <Screen
      isScrollable={false}
      header={header}
      addAction={{
        label: t('calendar.addEvent'),
        onPress: () => navigation.navigate('EventEditor', { date }),
      }}
      contentStyle={styles.content}
    >
      <SwipePager
        index={toEpochDay(date)}
        minIndex={toEpochDay(MIN_DATE)}
        maxIndex={toEpochDay(MAX_DATE)}
        onChangeIndex={(epochDay) => setDate(fromEpochDay(epochDay))}
        renderPage={(epochDay) => <DayPage key={epochDay} date={fromEpochDay(epochDay)} />}
        style={styles.pager}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -SPACING.md },
  // Each page scrolls under the bottom inset and pads its own content.
  content: { paddingBottom: 0 },
  pager: { flex: 1 },
});
