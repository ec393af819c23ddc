import { addDaysToDate, findSwapConflicts, listReplacedOccurrences, planShiftSwap } from '@daymoon/domain';

import { useClock } from '../../../contexts/ClockContext.js';
import { useFeedback } from '../../../contexts/FeedbackContext.js';
import { useStore } from '../../../contexts/StoreContext.js';
import { useCommit } from '../../../hooks/useCommit.js';
import { useShiftText } from '../../../hooks/useShiftText.js';
import { t } from '../../../i18n/index.js';

/** Returns `saveSwap(swap, message)`, which asks before it replaces another shift or time off. */
export function useShiftSwap(occurrence) {
  const store = useStore();
  const commit = useCommit();
  const { timeZone } = useClock();
  const { showDialog } = useFeedback();
  const { describeDatedOccurrence } = useShiftText();

  function readSwapInput(swap) {
    const { startDate, endDate } = swap.span;
    const event = store.getRecord('events', occurrence.event.id) ?? occurrence.event;
    const events = store.findEvents({ startDate, endDate: addDaysToDate(endDate, 1) });
    return { occurrence: { event, date: occurrence.date }, swap, events, timeZone };
  }

  function confirmReplacement(conflicts) {
    const lines = listReplacedOccurrences(conflicts).map(describeDatedOccurrence);
    return showDialog({
      title: t('shifts.swap.conflictTitle'),
      message: [t('shifts.conflicts.removes'), ...lines].join('\n'),
      actions: [{ label: t('shifts.conflicts.replace'), value: true, isDestructive: true }],
    });
  }

  return async function saveSwap(swap, message) {
    const conflicts = findSwapConflicts(readSwapInput(swap));
    if (conflicts.length > 0 && !(await confirmReplacement(conflicts))) return;
    await commit((context) => planShiftSwap(readSwapInput(swap), context), { message, canUndo: true });
  };
}
