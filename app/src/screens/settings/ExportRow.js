import { createPutChange } from '@daymoon/domain';
import { ActivityIndicator } from 'react-native-paper';

import { ListRow } from '../../components/ListRow.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useServices, useSession } from '../../contexts/ServicesContext.js';
import { useRecord } from '../../contexts/StoreContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js';
import { formatShortDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { serializeBackup } from '../../services/backup/backupFile.js';
import { readRecords } from '../../services/backup/mergeRecords.js';

const LAST_EXPORT_DATE_ID = 'lastExportDate';

/** Shares a backup file, and shows the date of the last one. */
export function ExportRow() {
  const { fileGateway } = useServices().adapters;
  const { user, api, store } = useSession();
  const { today } = useClock();
  const { showSnackbar } = useFeedback();
  const { isRunning, runTask } = useExclusiveTask();
  const commit = useCommit();
  const lastExportDate = useRecord('metadata', LAST_EXPORT_DATE_ID)?.value;

  async function shareBackup() {
    // The export must work offline. The snackbar below reports the missing server part.
    const serverExport = api && (await api.request('GET', '/export').catch(() => null));
    await fileGateway.shareFile({
      name: `daymoon-backup-${today}.json`,
      mimeType: 'application/json',
      text: serializeBackup({ records: readRecords(store), serverExport, nowMs: Date.now() }),
    });
    await commit(() => [createPutChange('metadata', { id: LAST_EXPORT_DATE_ID, value: today })], {
      message: user && !serverExport ? t('settings.export.withoutServer') : undefined,
    });
  }

  function startExport() {
    runTask(shareBackup).catch(() => showSnackbar({ message: t('settings.export.failed') }));
  }

  return (
    <ListRow
      icon="export-variant"
      title={t('settings.export.title')}
      subtitle={
        lastExportDate
          ? t('settings.export.lastDate', { date: formatShortDate(lastExportDate, today) })
          : t('settings.export.never')
      }
      accessory={isRunning ? <ActivityIndicator size={20} aria-label={t('common.loading')} /> : undefined}
      disabled={isRunning}
      onPress={startExport}
    />
  );
}
