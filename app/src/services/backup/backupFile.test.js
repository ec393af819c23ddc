import backupV1 from '../../../../test/fixtures/backup-v1.json';
import { buildBackupText, buildPickedFile } from '../../../../test/support/backups.js';
import { MAX_BACKUP_BYTES, parseBackup } from './backupFile.js';

const parseText = (text) => parseBackup(buildPickedFile(text));
const matchErrorCode = (code) => expect.objectContaining({ name: 'BackupError', code });
const serializeVariant = (fields) => JSON.stringify({ ...backupV1, ...fields });
const serializeWithEvents = (events) => serializeVariant({ records: { ...backupV1.records, events } });

test.each([
  ['a CSV file', 'wrong_format', 'Date,Shift\n2027-01-08,Day'],
  ['binary data', 'wrong_format', 'PK\u0003\u0004\u0000'],
  ['JSON null', 'wrong_format', 'null'],
  ["the server's export alone", 'wrong_format', JSON.stringify(backupV1.serverExport)],
  ['a later version', 'newer_version', serializeVariant({ version: 2, records: [] })],
  ['a missing version', 'invalid_content', serializeVariant({ version: undefined })],
  ['a missing collection', 'invalid_content', serializeWithEvents(undefined)],
  ['a collection that is not an array', 'invalid_content', serializeWithEvents({})],
])('rejects %s with %s', (_name, code, text) => {
  expect(() => parseText(text)).toThrow(matchErrorCode(code));
});

test.each([0, 1, 15, 500, -1])('rejects a file that ends at index %i as truncated', async (endIndex) => {
  const text = (await buildBackupText({})).slice(0, endIndex);

  expect(() => parseText(text)).toThrow(matchErrorCode('truncated'));
});

test('rejects a file above the size limit without its bytes', () => {
  expect(() => parseBackup({ size: MAX_BACKUP_BYTES + 1, bytes: null })).toThrow(matchErrorCode('too_large'));
});

test('accepts a file with a byte order mark and CRLF line endings', () => {
  const text = `\uFEFF${JSON.stringify(backupV1, null, 2).replaceAll('\n', '\r\n')}`;

  expect(parseText(text).records).toMatchObject(backupV1.records);
});

test('omits and counts invalid records, and keeps the others', () => {
  const [event, ...otherEvents] = backupV1.records.events;

  const backup = parseText(serializeWithEvents([{ ...event, tz: 'Mars/Olympus' }, null, ...otherEvents]));

  expect(backup).toMatchObject({ invalidCount: 2, records: { ...backupV1.records, events: otherEvents } });
});

test('keeps the later copy of a repeated id', () => {
  const [event] = backupV1.records.events;
  const laterCopy = { ...event, title: 'Later title', updatedAt: '2027-02-01T00:00:00.000Z' };

  expect(parseText(serializeWithEvents([laterCopy, event])).records.events).toMatchObject([laterCopy]);
});
