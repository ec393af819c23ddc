import { serializeBackup } from '../../app/src/services/backup/backupFile.js';
import { readRecords } from '../../app/src/services/backup/mergeRecords.js';
import { openStore } from '../../app/src/services/store/openStore.js';
import { createFakeKeyValueStorage } from '../../dev/fakes/createFakeKeyValueStorage.js';
import { NOW, TIME_ZONE, TODAY } from './clock.js';
import { planRecordInserts } from './deviceStorage.js';
import { createTestId } from './records.js';

/** Builds a note on `event`, a period log and a poop log, by collection. */
export function buildPrivateRecords(event) {
  return {
    notes: [{ id: event.id, text: 'Locker code 4471' }],
    periodLogs: [{ id: TODAY, date: TODAY, flow: 'medium' }],
    poopLogs: [{ id: createTestId(), at: NOW.toISOString(), tz: TIME_ZONE, bristol: 4 }],
  };
}

export async function createStoreWithRecords(records = {}) {
  const store = await openStore({
    storage: createFakeKeyValueStorage(),
    namespace: 'test',
    createId: createTestId,
  });
  await store.commit(() => planRecordInserts(records));
  return store;
}

/** Returns the backup file of a device that holds `records`, by collection. */
export async function buildBackupText(records) {
  const store = await createStoreWithRecords(records);
  return serializeBackup({ records: readRecords(store), serverExport: null, nowMs: NOW.getTime() });
}
