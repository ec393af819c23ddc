import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { t } from '../../i18n/index.js';
import { listRejectedEntries } from '../../services/sync/syncState.js';
import { useBackupExport } from '../settings/useBackupExport.js';
import { getErrorText } from './errorTexts.js';
import { countPendingChanges } from './syncStatus.js';

function addUnsyncedWarning(message, store) {
  const count = countPendingChanges(store) + listRejectedEntries(store).length;
  return count === 0 ? message : `${t('account.signOut.unsynced', { count })}\n\n${message}`;
}

function buildSignOutDialog({ store, api }) {
  // Without a token the account may have been deleted elsewhere, and hidden data would be unreachable.
  const detachActions = api ? [] : [{ label: t('account.signOut.detach'), value: 'detach' }];
  return {
    title: t('account.signOut.title'),
    message: addUnsyncedWarning(t(api ? 'account.signOut.message' : 'account.signOut.expiredMessage'), store),
    actions: [
      { label: t('account.signOut.hide'), value: 'hide' },
      ...detachActions,
      { label: t('account.signOut.erase'), value: 'erase', isDestructive: true },
    ],
  };
}

function buildEraseDialog({ store }) {
  return {
    title: t('account.signOut.eraseTitle'),
    message: addUnsyncedWarning(t('account.signOut.eraseMessage'), store),
    actions: [
      { label: t('account.signOut.exportFirst'), value: 'export' },
      { label: t('account.signOut.confirmErase'), value: 'erase', isDestructive: true },
    ],
  };
}

/**
 * Returns `{ isExporting, confirmSignOut }`. `confirmSignOut` asks what to do with the account's data on
 * this device, then signs out. Choosing the export leaves the user signed in.
 */
export function useSignOut() {
  const { session } = useServices();
  const { showDialog, showSnackbar } = useFeedback();
  const { isExporting, startExport } = useBackupExport();

  async function submitSignOut(dataAction) {
    try {
      await session.signOut({ dataAction });
      showSnackbar({ message: t('account.signOut.success') });
    } catch (error) {
      showSnackbar({ message: getErrorText(error) });
    }
  }

  async function confirmSignOut() {
    let choice = await showDialog(buildSignOutDialog(session.getState()));
    if (choice === 'erase') choice = await showDialog(buildEraseDialog(session.getState()));
    if (choice === 'export') await startExport();
    else if (choice) await submitSignOut(choice);
  }

  return { isExporting, confirmSignOut };
}
