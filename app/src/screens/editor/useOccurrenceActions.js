import {
  findOccurrence,
  getDraftEdit,
  listDeletionScopes,
  listEditScopes,
  MAX_DATE,
  planDraftCreation,
  planDraftEdit,
  planScopedDeletion,
} from '@daymoon/domain';

import { useClock } from '../../contexts/ClockContext.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useRecordsById, useStore } from '../../contexts/StoreContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { t } from '../../i18n/index.js';

/** Returns `saveDraft` and `deleteOccurrence`, which ask for a scope and resolve to true once stored. */
export function useOccurrenceActions({ eventId, date, initialDraft }) {
  const store = useStore();
  const commit = useCommit();
  const { showDialog } = useFeedback();
  const { timeZone } = useClock();
  const eventTypesById = useRecordsById('eventTypes');

  /** A sync can change these records at any time, so each step reads them again. */
  function readTarget() {
    const event = store.getRecord('events', eventId);
    return {
      occurrence: findOccurrence(event, date, timeZone),
      rotation: store.getRecord('rotations', event?.rotationId),
      events: event?.rotationId ? store.findEvents({ startDate: date, endDate: MAX_DATE }) : [],
    };
  }

  /** The message explains the widest of `scopes`. */
  function requestScope(textKey, scopes, { rotation, isDestructive }) {
    return showDialog({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.${scopes.at(-1)}`, { name: rotation?.name }),
      actions: scopes.map((scope) => ({ label: t(`editor.scope.${scope}`), value: scope, isDestructive })),
    });
  }

  function requestEditScope(edit, draft) {
    const target = readTarget();
    const scopes = target.occurrence ? listEditScopes({ ...target, edit, draft }) : [];
    return scopes.length > 0 ? requestScope('editor.saveScope', scopes, target) : 'occurrence';
  }

  function requestDeletionScope() {
    const target = readTarget();
    const scopes = listDeletionScopes(target);
    if (scopes.length > 0)
      return requestScope('editor.deleteScope', scopes, { ...target, isDestructive: true });
    return showDialog({
      title: t('editor.deleteTitle', { title: target.occurrence.event.title }),
      actions: [{ label: t('common.delete'), value: 'occurrence', isDestructive: true }],
    });
  }

  async function saveDraft(draft) {
    const edit = getDraftEdit(draft, initialDraft, eventTypesById);
    const scope = await requestEditScope(edit, draft);
    if (!scope) return false;

    function planSave(context) {
      const target = readTarget();
      return target.occurrence
        ? planDraftEdit({ ...target, edit, scope }, context)
        : planDraftCreation(draft, eventTypesById, context);
    }
    return commit(planSave, { message: t('editor.saved'), canUndo: true });
  }

  async function deleteOccurrence() {
    const scope = await requestDeletionScope();
    if (!scope) return false;

    function planDeletion(context) {
      const target = readTarget();
      return target.occurrence ? planScopedDeletion({ ...target, scope }, context) : [];
    }
    return commit(planDeletion, { message: t(`editor.deleted.${scope}`), canUndo: true });
  }

  return { saveDraft, deleteOccurrence };
}
