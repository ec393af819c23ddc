import { ActivityIndicator } from 'react-native-paper';

import { ListRow } from '../../components/ListRow.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useRecord } from '../../contexts/StoreContext.js';
import { formatShortDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { LAST_EXPORT_DATE_ID } from '../../services/backup/exportBackup.js';
import { useBackupExport } from './useBackupExport.js';

/** Shares a backup file, and shows the date of the last one. */
export function ExportRow() {
  const { today } = useClock();
  const { isExporting, startExport } = useBackupExport();
  const lastExportDate = useRecord('metadata', LAST_EXPORT_DATE_ID)?.value;

  return (
    <ListRow
      icon="export-variant"
      title={t('settings.export.title')}
      subtitle={
        lastExportDate
          ? t('settings.export.lastDate', { date: formatShortDate(lastExportDate, today) })
          : t('settings.export.never')
      }
      accessory={isExporting ? <ActivityIndicator size={20} aria-label={t('common.loading')} /> : undefined}
      disabled={isExporting}
      onPress={startExport}
    />
  );
}
