import { createDeleteChange } from '@daymoon/domain';
import { useRef, useState } from 'react';

import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { t } from '../../i18n/index.js';

/**
 * The frame of a health log's `form`. `onSave(values)` resolves to whether the log was stored.
 * `storedLogKey` is `{ collection, id }` when an existing log is edited.
 */
export function LogEditorScreen({ title, form, storedLogKey, typeSelector, onSave, children }) {
  const commit = useCommit();
  const { showDialog } = useFeedback();
  const { isDirty, isSubmitting } = form.formState;
  const closeScreen = useUnsavedChangesGuard(isDirty);
  const [isFinished, setIsFinished] = useState(false);
  const isSaveLockedRef = useRef(false);

  function finishEditing() {
    setIsFinished(true);
    closeScreen();
  }

  async function saveLog(values) {
    if (isSaveLockedRef.current) return;
    isSaveLockedRef.current = true;
    if (await onSave(values)) finishEditing();
    else isSaveLockedRef.current = false;
  }

  async function deleteLog() {
    const isConfirmed = await showDialog({
      title: t('tracking.entry.deleteTitle'),
      actions: [{ label: t('common.delete'), value: true, isDestructive: true }],
    });
    if (!isConfirmed) return;
    const isDeleted = await commit(() => [createDeleteChange(storedLogKey.collection, storedLogKey.id)], {
      message: t('tracking.entry.deleted'),
      canUndo: true,
    });
    if (isDeleted) finishEditing();
  }

  const header = (
    <ScreenHeader
      exit="close"
      title={title ?? t(storedLogKey ? 'tracking.entry.editTitle' : 'tracking.entry.newTitle')}
    >
      <Button disabled={isSubmitting || isFinished} onPress={() => form.handleSubmit(saveLog)()}>
        {t('common.save')}
      </Button>
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {typeSelector?.(isDirty)}
      {children}
      {storedLogKey && (
        <Button mode="text" icon="trash-can-outline" isDestructive disabled={isFinished} onPress={deleteLog}>
          {t('tracking.entry.delete')}
        </Button>
      )}
    </Screen>
  );
}
