import { createPutChange, SETTINGS_ID } from '@daymoon/domain';
import { useCallback } from 'react';
import { ZodError } from 'zod';

import { useFeedback } from '../contexts/FeedbackContext.js';
import { useStore } from '../contexts/StoreContext.js';
import { t } from '../i18n/index.js';

/**
 * Returns `commit(planChanges, { message?, canUndo? })`, which stores one user action and confirms
 * it with a snackbar. It resolves to `false`, after showing the error, when nothing was stored.
 */
export function useCommit() {
  const store = useStore();
  const { showSnackbar } = useFeedback();

  return useCallback(
    async (planChanges, { message, canUndo = false } = {}) => {
      function showError(error) {
        showSnackbar({
          message: t(error instanceof ZodError ? 'common.invalidChange' : 'common.saveFailed'),
        });
      }

      try {
        const appliedChanges = await store.commit(planChanges);
        const undoChanges = () =>
          store.undo(appliedChanges).then(() => showSnackbar({ message: t('common.undone') }), showError);
        const action = canUndo ? { label: t('common.undo'), onPress: undoChanges } : undefined;
        if (message) showSnackbar({ message, action });
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [store, showSnackbar],
  );
}

/** Returns `updateSettings(fields)`. */
export function useUpdateSettings() {
  const store = useStore();
  const commit = useCommit();
  return useCallback(
    (fields) =>
      commit(() => [createPutChange('settings', { ...store.getRecord('settings', SETTINGS_ID), ...fields })]),
    [store, commit],
  );
}
