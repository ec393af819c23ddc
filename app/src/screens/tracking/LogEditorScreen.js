import { createDeleteChange } from '@daymoon/domain';
import { useFormState } from 'react-hook-form';

import { DeleteButton } from '../../components/DeleteButton.js';
import { EditorScreen } from '../../components/EditorScreen.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useEditorCompletion } from '../../hooks/useEditorCompletion.js';
import { t } from '../../i18n/index.js';

/**
 * The frame of a health log's `form`. `onSave(values)` resolves to whether the log was stored.
 * `storedLogKey` is `{ collection, id }` when an existing log is edited. `renderTypeChips(isDirty)` is
 * rendered first. `hasHiddenInput` is true when closing would also discard text typed for an event.
 */
export function LogEditorScreen({
  title,
  form,
  storedLogKey,
  renderTypeChips,
  hasHiddenInput = false,
  onSave,
  children,
}) {
  const commit = useCommit();
  const { showDialog } = useFeedback();
  const { isDirty } = useFormState({ control: form.control });
  const { isFinishing, finishEditing } = useEditorCompletion(isDirty || hasHiddenInput);

  async function deleteLog() {
    const isConfirmed = await showDialog({
      title: t('tracking.entry.deleteTitle'),
      actions: [{ label: t('common.delete'), value: true, isDestructive: true }],
    });
    if (!isConfirmed) return false;
    return commit(() => [createDeleteChange(storedLogKey.collection, storedLogKey.id)], {
      message: t('tracking.entry.deleted'),
      canUndo: true,
    });
  }

  return (
    <EditorScreen
      title={title ?? t(storedLogKey ? 'tracking.entry.editTitle' : 'tracking.entry.newTitle')}
      isSaveDisabled={isFinishing}
      onSave={form.handleSubmit((values) => finishEditing(() => onSave(values)))}
    >
      {renderTypeChips?.(isDirty)}
      {children}
      {storedLogKey && (
        <DeleteButton disabled={isFinishing} onPress={() => finishEditing(deleteLog)}>
          {t('tracking.entry.delete')}
        </DeleteButton>
      )}
    </EditorScreen>
  );
}
