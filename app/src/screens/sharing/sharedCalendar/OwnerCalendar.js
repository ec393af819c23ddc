import {
  fromWeekIndex,
  getEarliestStartMs,
  getOccurrenceKey,
  getWeekRange,
  toWeekIndex,
} from '@daymoon/domain';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Footnote } from '../../../components/Footnote.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { SwipePager } from '../../../components/SwipePager.js';
import { SPACING } from '../../../constants/tokens.js';
import { useClock, useNowMs } from '../../../contexts/ClockContext.js';
import { useSyncRefreshControl } from '../../../hooks/useSyncRefreshControl.js';
import { formatDateRange } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { LastEntryNotice, LastUpdatedNotice } from '../freeTime/ScheduleNotices.js';
import { useCommonFreeTime } from '../freeTime/useCommonFreeTime.js';
import { FreeSlotList } from './FreeSlotList.js';
import { IncomingShareList } from './IncomingShareList.js';
import { OverlayControls, OverlayLegend, useIsOverlayEnabled } from './OverlayControls.js';
import { SharedEventSheet } from './SharedEventSheet.js';
import { SharedWeek } from './SharedWeek.js';

/** All calendars that one owner shares with the user, week by week. */
export function OwnerCalendar({ owner }) {
  const { today, weekStart } = useClock();
  const refreshControl = useSyncRefreshControl();
  const isOverlayEnabled = useIsOverlayEnabled();
  const [visibleDate, setVisibleDate] = useState(today);
  const [selection, setSelection] = useState({ key: null, isOpen: false });
  const selectBlock = useCallback(({ key }) => setSelection({ key, isOpen: true }), []);

  const range = getWeekRange(visibleDate, weekStart);
  const earliestStartMs = getEarliestStartMs(useNowMs());
  const { schedule, freeSlots, hasError, updatedAtMs } = useCommonFreeTime(owner, range, earliestStartMs);
  // Looked up on each render, so that the sheet follows an edit and closes after a revocation.
  const selectedOccurrence = schedule?.occurrences.find((item) => getOccurrenceKey(item) === selection.key);

  const header = (
    <ScreenHeader exit="back" title={owner.name} subtitle={formatDateRange(range, today)}>
      <Button mode="contained-tonal" onPress={() => setVisibleDate(today)}>
        {t('common.today')}
      </Button>
    </ScreenHeader>
  );

  return (
    <Screen header={header} scrollViewProps={{ refreshControl }} contentStyle={styles.content}>
      <OverlayControls />
      {schedule && <LastUpdatedNotice updatedAtMs={updatedAtMs} hasError={hasError} />}
      {schedule && <LastEntryNotice schedules={[schedule]} endDate={range.endDate} />}
      <Card>
        <SwipePager
          index={toWeekIndex(visibleDate, weekStart)}
          previousLabel={t('calendar.week.previous')}
          nextLabel={t('calendar.week.next')}
          onChangeIndex={(weekIndex) => setVisibleDate(fromWeekIndex(weekIndex, weekStart))}
          renderPage={(weekIndex) => (
            <SharedWeek
              owner={owner}
              startDate={fromWeekIndex(weekIndex, weekStart)}
              isOverlayEnabled={isOverlayEnabled}
              onPressBlock={selectBlock}
            />
          )}
        />
        {isOverlayEnabled && <OverlayLegend ownerName={owner.name} />}
      </Card>
      {!isOverlayEnabled && <Footnote icon="lightbulb-outline">{t('sharing.view.overlayHint')}</Footnote>}
      {isOverlayEnabled && schedule && <FreeSlotList slots={freeSlots} schedule={schedule} range={range} />}
      <IncomingShareList owner={owner} />
      {selectedOccurrence && (
        <SharedEventSheet
          isVisible={selection.isOpen}
          occurrence={selectedOccurrence}
          ownerName={owner.name}
          onClose={() => setSelection({ ...selection, isOpen: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingTop: 0 },
});
