import { createPutChange, getZonedDate } from '@daymoon/domain';

import { readDeviceClock } from '../readDeviceClock.js';
import { serializeBackup } from './backupFile.js';
import { readRecords } from './mergeRecords.js';

/** The id of the `metadata` record that holds the date of this store's last export. */
export const LAST_EXPORT_DATE_ID = 'lastExportDate';

/**
 * Opens the share sheet with a backup file of the current store. Resolves to
 * `{ isServerExportMissing }`, which is true when there is an account and its export failed.
 */
export async function exportBackup({ session, adapters }) {
  const { user, api, store } = session.getState();
  const serverExport = api && (await api.request('GET', '/export').catch(() => null));
  const { nowMs, timeZone } = readDeviceClock();
  const today = getZonedDate(nowMs, timeZone);

  await adapters.fileGateway.shareFile({
    name: `daymoon-backup-${today}.json`,
    mimeType: 'application/json',
    text: serializeBackup({ records: readRecords(store), serverExport, nowMs }),
  });
  await store.commit(() => [createPutChange('metadata', { id: LAST_EXPORT_DATE_ID, value: today })]);
  return { isServerExportMissing: Boolean(user) && !serverExport };
}
