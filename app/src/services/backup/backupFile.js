// Writes and reads the file that docs/privacy-and-data.md describes.
import { instantSchema, SETTINGS_ID, toIsoString } from '@daymoon/domain';
import { z } from 'zod';

import { SCHEMAS_BY_COLLECTION } from '../store/collections.js';
import { mapCollections, mergeCopies } from './mergeRecords.js';

const FORMAT_NAME = 'daymoon-backup';
const FORMAT_VERSION = 1;
const FILE_PREFIX = `{"format":"${FORMAT_NAME}"`;

export const MAX_BACKUP_MEGABYTES = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** `code` is `too_large`, `wrong_format`, `truncated`, `newer_version` or `invalid_content`. */
export class BackupError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}

const backupSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  exportedAt: instantSchema,
  records: z.object(mapCollections(() => z.array(z.unknown()))),
});

function mergeDuplicates(records) {
  const recordsById = new Map();
  for (const record of records) recordsById.set(record.id, mergeCopies(recordsById.get(record.id), record));
  return [...recordsById.values()];
}

/** Covers the changes that this device has not pulled yet. */
function addServerRecords(records, serverExport) {
  const serverRecords = {
    ...serverExport,
    settings: serverExport.settings && [{ ...serverExport.settings, id: SETTINGS_ID }],
  };
  return mapCollections((collection) =>
    mergeDuplicates([...records[collection], ...(serverRecords[collection] ?? [])]),
  );
}

function omitPushToken({ pushToken, ...settings }) {
  return settings;
}

/** `serverExport` is the response of `GET /export`, or `null`. */
export function serializeBackup({ records, serverExport, nowMs }) {
  const allRecords = serverExport ? addServerRecords(records, serverExport) : records;
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: toIsoString(nowMs),
    records: { ...allRecords, settings: allRecords.settings.map(omitPushToken) },
    serverExport: serverExport && {
      ...serverExport,
      settings: serverExport.settings && omitPushToken(serverExport.settings),
    },
  });
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    const isTruncated = FILE_PREFIX.startsWith(text) || text.includes(`"${FORMAT_NAME}"`);
    throw new BackupError(isTruncated ? 'truncated' : 'wrong_format', error.message);
  }
}

/** One invalid record, such as an event in a zone that this device lacks, must not block the others. */
function parseRecords(items) {
  const results = mapCollections((collection) =>
    items[collection].map((item) => SCHEMAS_BY_COLLECTION[collection].safeParse(item)),
  );
  return {
    records: mapCollections((collection) =>
      mergeDuplicates(results[collection].flatMap(({ data }) => data ?? [])),
    ),
    invalidCount: Object.values(results)
      .flat()
      .filter(({ success }) => !success).length,
  };
}

/**
 * Takes the result of `fileGateway.pickFile`. Returns `{ exportedAt, records, invalidCount }`, where
 * `invalidCount` counts the records left out, or throws a `BackupError`.
 */
export function parseBackup({ size, bytes }) {
  if (size > MAX_BACKUP_BYTES) {
    throw new BackupError('too_large', `size must be at most ${MAX_BACKUP_BYTES} bytes; received ${size}`);
  }
  const content = parseJson(new TextDecoder().decode(bytes));
  if (content?.format !== FORMAT_NAME) {
    throw new BackupError('wrong_format', `format must be "${FORMAT_NAME}"`);
  }
  if (content.version > FORMAT_VERSION) {
    throw new BackupError(
      'newer_version',
      `version must be at most ${FORMAT_VERSION}; received ${content.version}`,
    );
  }
  const { data, error } = backupSchema.safeParse(content);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new BackupError('invalid_content', `${path.join('.')}: ${message}`);
  }
  return { exportedAt: data.exportedAt, ...parseRecords(data.records) };
}
