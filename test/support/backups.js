import { serializeBackup } from '../../app/src/services/backup/backupFile.js';
import { readRecords } from '../../app/src/services/backup/mergeRecords.js';
import { NOW, TIME_ZONE, TODAY } from './clock.js';
import { openTestStore } from './openTestStore.js';
import { buildShift, createTestId } from './records.js';

/** Every record of `buildPrivateRecords` contains this text, so that a test can search for a leak. */
export const PRIVATE_TEXT = 'Locker code 4471';

/** Builds a note on `event`, a period log and a poop log, by collection. */
export function buildPrivateRecords(event) {
  return {
    notes: [{ id: event.id, text: PRIVATE_TEXT }],
    periodLogs: [{ id: TODAY, date: TODAY, flow: 'medium', note: PRIVATE_TEXT }],
    poopLogs: [{ id: createTestId(), at: NOW.toISOString(), tz: TIME_ZONE, bristol: 4, note: PRIVATE_TEXT }],
  };
}

/** Returns the backup file of a device that holds `records`, by collection. */
export async function buildBackupText(records) {
  const { store } = await openTestStore({ records });
  return serializeBackup({ records: readRecords(store), serverExport: null, nowMs: NOW.getTime() });
}

/** Returns `text` in the shape that `fileGateway.pickFile` resolves to. */
export function buildPickedFile(text) {
  const bytes = new TextEncoder().encode(text);
  return { size: bytes.length, bytes };
}

export const SAMPLE_SHIFT = buildShift({ title: 'Ward 7' });
const PRIVATE_RECORDS = buildPrivateRecords(SAMPLE_SHIFT);
export const SAMPLE_RECORDS = { events: [SAMPLE_SHIFT], ...PRIVATE_RECORDS };

/** Matches `SAMPLE_RECORDS` after a store has set their `updatedAt`. */
export const EXPECTED_SAMPLE_RECORDS = { events: [{ title: 'Ward 7' }], ...PRIVATE_RECORDS };
