import { addDaysToDate, getOccurrenceKey } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { Fragment, memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconTile } from '../../../components/IconTile.js';
import { ListRow } from '../../../components/ListRow.js';
import { FAB_SIZE } from '../../../components/Screen.js';
import { RowGroup } from '../../../components/Section.js';
import { SPACING } from '../../../constants/tokens.js';
import { useSyncRefreshControl } from '../../../hooks/useSyncRefreshControl.js';
import { t } from '../../../i18n/index.js';
import { ShiftActions } from '../../shifts/ShiftActions.js';
import { HabitSection } from '../../tracking/HabitSection.js';
import { HealthSection } from '../../tracking/HealthSection.js';
import { useDaySummaries } from '../useDaySummaries.js';
import { useIsWorkEnabled } from '../useIsWorkEnabled.js';
import { EventList, OccurrenceRow } from './EventList.js';
import { QuickShifts } from './QuickShifts.js';
import { ShiftCard } from './ShiftCard.js';

/** Everything on one date. */
export const DayPage = memo(function DayPage({ date }) {
  const navigation = useNavigation();
  const summariesByDate = useDaySummaries({ startDate: date, endDate: addDaysToDate(date, 1) });
  const { shifts, continuedShifts, timeOff, events } = summariesByDate.get(date);
  const isWorkEnabled = useIsWorkEnabled();
  const paddingBottom = useSafeAreaInsets().bottom + FAB_SIZE + SPACING.xl;
  const hasWork = shifts.length > 0 || timeOff.length > 0;
  const isEmpty = !hasWork && continuedShifts.length === 0 && events.length === 0;

  return (
    <ScrollView
      refreshControl={useSyncRefreshControl()}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {isEmpty && (
        <RowGroup>
          <ListRow
            left={<IconTile icon="calendar-plus" />}
            title={t('calendar.day.empty.title')}
            subtitle={t('calendar.day.empty.message')}
            onPress={() => navigation.navigate('EventEditor', { date })}
          />
        </RowGroup>
      )}
      {continuedShifts.length > 0 && (
        <RowGroup>
          {continuedShifts.map((occurrence) => (
            <OccurrenceRow key={getOccurrenceKey(occurrence)} occurrence={occurrence} date={date} />
          ))}
        </RowGroup>
      )}
      {timeOff.map((occurrence) => (
        <ShiftCard key={getOccurrenceKey(occurrence)} occurrence={occurrence} date={date} />
      ))}
      {shifts.map((occurrence) => (
        <Fragment key={getOccurrenceKey(occurrence)}>
          <ShiftCard occurrence={occurrence} date={date} />
          <ShiftActions occurrence={occurrence} />
        </Fragment>
      ))}
      {events.length > 0 && <EventList occurrences={events} date={date} />}
      {isWorkEnabled && !hasWork && <QuickShifts date={date} />}
      <HabitSection date={date} />
      <HealthSection date={date} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
