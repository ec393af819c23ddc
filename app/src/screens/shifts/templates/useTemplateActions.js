import {
  createDeleteChange,
  createPutChange,
  isRotationEnded,
  listTemplateShiftEdits,
  planTemplateShiftEdits,
} from '@daymoon/domain';

import { useClock } from '../../../contexts/ClockContext.js';
import { useFeedback } from '../../../contexts/FeedbackContext.js';
import { useStore } from '../../../contexts/StoreContext.js';
import { useCommit } from '../../../hooks/useCommit.js';
import { formatList } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { findEventsFrom } from '../useEventsFrom.js';

/** Each action asks what it needs to, and resolves to whether it stored anything. */
export function useTemplateActions() {
  const store = useStore();
  const commit = useCommit();
  const { today } = useClock();
  const { showDialog } = useFeedback();

  function createTemplate(fields) {
    return commit(({ createId }) => [createPutChange('shiftTemplates', { ...fields, id: createId() })], {
      message: t('shifts.template.saved', { label: fields.label }),
    });
  }

  function readTemplateChange(previousTemplate, fields) {
    const template = { ...previousTemplate, ...fields };
    return { template, previousTemplate, events: findEventsFrom(store, today), nowMs: Date.now() };
  }

  function askToUpdateShifts({ label }) {
    return showDialog({
      title: t('shifts.template.updateShifts.title'),
      message: t('shifts.template.updateShifts.message', { label }),
      actions: [
        { label: t('shifts.template.updateShifts.confirm'), value: true },
        { label: t('shifts.template.updateShifts.decline'), value: false },
      ],
    });
  }

  async function updateTemplate(previousTemplate, fields) {
    const hasFutureShifts = listTemplateShiftEdits(readTemplateChange(previousTemplate, fields)).length > 0;
    const shouldUpdateShifts = hasFutureShifts && (await askToUpdateShifts(previousTemplate));
    if (shouldUpdateShifts === null) return false;

    function planUpdate(context) {
      const change = readTemplateChange(previousTemplate, fields);
      const shiftEdits = shouldUpdateShifts ? planTemplateShiftEdits(change, context) : [];
      return [createPutChange('shiftTemplates', change.template), ...shiftEdits];
    }

    const messageKey = shouldUpdateShifts ? 'shifts.template.savedWithShifts' : 'shifts.template.saved';
    const label = fields.label ?? previousTemplate.label;
    return commit(planUpdate, { message: t(messageKey, { label }), canUndo: true });
  }

  function describeDeletion(templateId) {
    const names = store
      .getRecords('rotations')
      .filter(
        (rotation) => rotation.shiftTemplateIds.includes(templateId) && !isRotationEnded(rotation, today),
      )
      .map(({ name }) => t('shifts.quotedName', { name }));
    const message = t('shifts.template.deleteMessage');
    if (names.length === 0) return message;
    return `${message} ${t('shifts.template.deleteRotationMessage', { count: names.length, names: formatList(names) })}`;
  }

  async function deleteTemplate({ id, label }) {
    const isConfirmed = await showDialog({
      title: t('shifts.template.deleteTitle', { label }),
      message: describeDeletion(id),
      actions: [{ label: t('common.delete'), value: true, isDestructive: true }],
    });
    if (!isConfirmed) return false;
    const message = t('shifts.template.deleted', { label });
    return commit(() => [createDeleteChange('shiftTemplates', id)], { message, canUndo: true });
  }

  return { createTemplate, updateTemplate, deleteTemplate };
}
