import { addDaysToDate, isShift } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FAB_SIZE } from '../../../components/Screen.js';
import { createOccurrenceBlock } from '../../../components/weekGrid/createOccurrenceBlock.js';
import { WeekGrid } from '../../../components/weekGrid/WeekGrid.js';
import { getWorkAppearance } from '../../../components/workAppearance.js';
import { SPACING } from '../../../constants/tokens.js';
import { useRecordsById } from '../../../contexts/StoreContext.js';
import { openOccurrence } from '../openOccurrence.js';
import { useDaySummaries } from '../useDaySummaries.js';
import { EmptyWeekHint } from './EmptyWeekHint.js';

/** Returns the week's blocks. Habit check-ins take no time, so they have none. */
function useWeekBlocks(startDate) {
  const theme = useTheme();
  const eventTypesById = useRecordsById('eventTypes');
  const templatesById = useRecordsById('shiftTemplates');
  const summaries = [...useDaySummaries({ startDate, endDate: addDaysToDate(startDate, 7) }).values()];
  const occurrences = new Set(
    summaries.flatMap(({ timeOff, continuedShifts, shifts, events }) => [
      ...timeOff,
      ...continuedShifts,
      ...shifts,
      ...events,
    ]),
  );

  return [...occurrences].map((occurrence) => {
    const { event } = occurrence;
    const colorSource = isShift(event)
      ? templatesById.get(event.shiftTemplateId)
      : eventTypesById.get(event.typeId);
    const block = createOccurrenceBlock(theme, occurrence, {
      isShift: isShift(event),
      color: colorSource?.color,
    });
    return event.timeOffKind ? { ...block, ...getWorkAppearance(theme, occurrence, templatesById) } : block;
  });
}

const OwnWeekGrid = memo(function OwnWeekGrid({
  startDate,
  hourHeight,
  scrollViewRef,
  initialScrollY,
  onScrollEnd,
}) {
  const navigation = useNavigation();
  const blocks = useWeekBlocks(startDate);
  const reportScrollY = ({ nativeEvent }) => onScrollEnd(nativeEvent.contentOffset.y);

  return (
    <>
      <WeekGrid
        startDate={startDate}
        blocks={blocks}
        hourHeight={hourHeight}
        scrollViewProps={{
          ref: scrollViewRef,
          contentContainerStyle: styles.scrollContent,
          onContentSizeChange: () => scrollViewRef.current?.scrollTo({ y: initialScrollY, animated: false }),
          onScrollEndDrag: reportScrollY,
          onMomentumScrollEnd: reportScrollY,
        }}
        onPressDate={(date) => navigation.navigate('DayDetail', { date })}
        onPressBlock={({ occurrence }) => openOccurrence(navigation, occurrence)}
        onPressEmptySlot={(date, startTime) => navigation.navigate('EventEditor', { date, startTime })}
      />
      {blocks.length === 0 && <EmptyWeekHint />}
    </>
  );
});

/** One week of the user's own calendar. A neighbour follows `scrollY`, so a swipe keeps the visible hours. */
export function WeekPage({ isCurrent, scrollY, ...gridProps }) {
  const scrollViewRef = useRef(null);
  const [initialScrollY] = useState(scrollY);

  useEffect(() => {
    if (!isCurrent) scrollViewRef.current.scrollTo({ y: scrollY, animated: false });
  }, [isCurrent, scrollY]);

  return <OwnWeekGrid scrollViewRef={scrollViewRef} initialScrollY={initialScrollY} {...gridProps} />;
}

const styles = StyleSheet.create({ scrollContent: { paddingBottom: FAB_SIZE + SPACING.xs } });
