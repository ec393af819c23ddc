import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useFeedback } from '../contexts/FeedbackContext.js';
import { t } from '../i18n/index.js';

/**
 * Asks before the screen closes while `hasUnsavedChanges` is true. Returns `closeScreen`, which
 * closes it without asking; call it after a save or a deletion.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const { showDialog } = useFeedback();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isClosing, async ({ data }) => {
    const shouldDiscard = await showDialog({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      actions: [{ label: t('common.unsavedChanges.discard'), value: true, isDestructive: true }],
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
