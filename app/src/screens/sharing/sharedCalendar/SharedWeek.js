import { addDaysToDate, getWindow, hasOverlap } from '@daymoon/domain';
import { memo } from 'react';
import { useTheme } from 'react-native-paper';

import { WeekGrid } from '../../../components/weekGrid/WeekGrid.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { t } from '../../../i18n/index.js';
import { SchedulePlaceholder } from '../freeTime/SchedulePlaceholder.js';
import { useCommonFreeTime } from '../freeTime/useCommonFreeTime.js';
import { useOpenSlotEditor } from '../freeTime/useOpenSlotEditor.js';
import { createSharedBlock } from './sharedOccurrences.js';

export const SharedWeek = memo(function SharedWeek({ owner, startDate, isOverlayEnabled, onPressBlock }) {
  const theme = useTheme();
  const { timeZone } = useClock();
  const openSlotEditor = useOpenSlotEditor();
  const range = { startDate, endDate: addDaysToDate(startDate, 7) };
  const { schedule, ownOccurrences, freeSlots, hasError } = useCommonFreeTime(owner, range);

  if (!schedule) {
    const placeholder = (
      <SchedulePlaceholder hasError={hasError} errorTitle={t('sharing.view.weekUnavailable')} />
    );
    return <WeekGrid startDate={startDate} placeholder={placeholder} />;
  }

  const window = getWindow(range, timeZone);
  const blocks = schedule.occurrences
    .filter((occurrence) => hasOverlap(occurrence, window))
    .map((occurrence) => createSharedBlock(theme, occurrence));
  const overlayProps = isOverlayEnabled && {
    overlayIntervals: ownOccurrences.filter(({ event }) => event.isBusy),
    freeSlots,
    onPressFreeSlot: openSlotEditor,
  };
  return <WeekGrid startDate={startDate} blocks={blocks} onPressBlock={onPressBlock} {...overlayProps} />;
});
