import { listRestorableShifts, planTimeOff, planTimeOffDeletion } from '@daymoon/domain';

import { useClock } from '../../../contexts/ClockContext.js';
import { useFeedback } from '../../../contexts/FeedbackContext.js';
import { useStore } from '../../../contexts/StoreContext.js';
import { useCommit } from '../../../hooks/useCommit.js';
import { t } from '../../../i18n/index.js';

/** `occurrence` is the stored time off, or `null`. Each action resolves to true if it changed the store. */
export function useTimeOffActions(occurrence) {
  const store = useStore();
  const commit = useCommit();
  const { timeZone } = useClock();
  const { showDialog } = useFeedback();
  const readEvents = () => store.getRecords('events');

  function saveTimeOff(timeOff) {
    const planChanges = (context) =>
      planTimeOff({ timeOff, occurrence, events: readEvents(), timeZone }, context);
    return commit(planChanges, { message: t('pay.timeOff.saved'), canUndo: true });
  }

  async function deleteTimeOff() {
    const count = listRestorableShifts(occurrence.event, readEvents()).length;
    const isConfirmed = await showDialog({
      title: t('pay.timeOff.deleteTitle'),
      message: t('pay.timeOff.restoredShifts', { count }),
      actions: [{ label: t('common.delete'), value: true, isDestructive: true }],
    });
    if (!isConfirmed) return false;
    const planChanges = (context) => planTimeOffDeletion({ occurrence, events: readEvents() }, context);
    return commit(planChanges, { message: t('pay.timeOff.deleted'), canUndo: true });
  }

  return { saveTimeOff, deleteTimeOff };
}
