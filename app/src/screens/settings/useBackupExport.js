import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js';
import { t } from '../../i18n/index.js';
import { exportBackup } from '../../services/backup/exportBackup.js';

/** Returns `{ isExporting, startExport }`. A failed or partial export shows a snackbar. */
export function useBackupExport() {
  const services = useServices();
  const { showSnackbar } = useFeedback();
  const { isRunning, runTask } = useExclusiveTask();

  async function shareBackup() {
    try {
      const { isServerExportMissing } = await exportBackup(services);
      if (isServerExportMissing) showSnackbar({ message: t('settings.export.withoutServer') });
    } catch {
      showSnackbar({ message: t('settings.export.failed') });
    }
  }

  return { isExporting: isRunning, startExport: () => runTask(shareBackup) };
}
