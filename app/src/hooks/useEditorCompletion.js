import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useFeedback } from '../contexts/FeedbackContext.js';
import { t } from '../i18n/index.js';

/** Returns the argument of `showDialog` that asks whether to discard unsaved input. */
export function createDiscardDialog(title = t('common.unsavedChanges.title')) {
  return {
    title,
    message: t('common.unsavedChanges.message'),
    cancelLabel: t('common.unsavedChanges.keepEditing'),
    actions: [{ label: t('common.unsavedChanges.discard'), value: true, isDestructive: true }],
  };
}

/**
 * Asks before the screen closes while `hasUnsavedChanges` is true. `finishEditing(runAction, exitAction?)`
 * runs a save or a deletion. If that resolves to true, it dispatches the navigation action `exitAction`,
 * by default "go back", without asking. Calls made while `isFinishing` is true are ignored.
 */
export function useEditorCompletion(hasUnsavedChanges) {
  const navigation = useNavigation();
  const { showDialog } = useFeedback();
  const [isFinishing, setIsFinishing] = useState(false);
  const [pendingExitAction, setPendingExitAction] = useState(null);
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges && !pendingExitAction, async ({ data }) => {
    if (await showDialog(createDiscardDialog())) navigation.dispatch(data.action);
  });

  // The action is dispatched after the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (pendingExitAction) navigation.dispatch(pendingExitAction);
  }, [pendingExitAction, navigation]);

  function setIsLocked(isLocked) {
    isLockedRef.current = isLocked;
    setIsFinishing(isLocked);
  }

  async function finishEditing(runAction, exitAction = CommonActions.goBack()) {
    if (isLockedRef.current) return;
    setIsLocked(true);
    if (await runAction()) setPendingExitAction(exitAction);
    else setIsLocked(false);
  }

  return { isFinishing, finishEditing };
}
