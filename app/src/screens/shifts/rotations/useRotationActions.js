import {
  createPutChange,
  getDefaultChangeDate,
  getSplitDate,
  MIN_DATE,
  planRotationDeletion,
  planRotationSave,
} from '@daymoon/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useClock } from '../../../contexts/ClockContext.js';
import { useFeedback } from '../../../contexts/FeedbackContext.js';
import { useStore } from '../../../contexts/StoreContext.js';
import { useCommit } from '../../../hooks/useCommit.js';
import { t } from '../../../i18n/index.js';
import { findEventsFrom } from '../useEventsFrom.js';

/** Each action's value is the first date whose shifts it deletes. */
function listDeleteActions(changeDate) {
  if (!changeDate) return [{ label: t('common.delete'), value: MIN_DATE, isDestructive: true }];
  return [
    { label: t('shifts.rotation.deleteFuture'), value: changeDate, isDestructive: true },
    { label: t('shifts.rotation.deleteAll'), value: MIN_DATE, isDestructive: true },
  ];
}

/** Each action resolves to whether it stored anything. */
export function useRotationActions() {
  const store = useStore();
  const commit = useCommit();
  const { today, timeZone } = useClock();
  const { showDialog } = useFeedback();

  async function saveRotation(draft, newTemplates) {
    const { shiftTemplateIds, calendarId } = draft.rotation;
    const templateChanges = newTemplates
      .filter(({ id }) => shiftTemplateIds.includes(id))
      .map((template) => createPutChange('shiftTemplates', { ...template, calendarId }));
    const planSave = (context) => [
      ...templateChanges,
      ...planRotationSave({ ...draft, events: findEventsFrom(store, getSplitDate(draft)) }, context),
    ];
    const message = t(draft.previousRotation ? 'shifts.rotation.changed' : 'shifts.rotation.added');
    const isSaved = await commit(planSave, { message, canUndo: true });
    if (isSaved) notificationAsync(NotificationFeedbackType.Success);
    return isSaved;
  }

  async function deleteRotation(rotation) {
    const events = findEventsFrom(store, today);
    const changeDate = getDefaultChangeDate({ rotationId: rotation.id, events, nowMs: Date.now(), timeZone });
    const date = await showDialog({
      title: t('shifts.rotation.deleteTitle', { name: rotation.name }),
      message: t('shifts.rotation.deleteMessage'),
      actions: listDeleteActions(changeDate),
    });
    if (!date) return false;
    return commit(
      (context) => planRotationDeletion({ rotation, events: findEventsFrom(store, date), date }, context),
      {
        message: t('shifts.rotation.deleted'),
        canUndo: true,
      },
    );
  }

  return { saveRotation, deleteRotation };
}
