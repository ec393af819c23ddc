import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';

import { buildIcs, buildIcsEvent } from '../../../../test/support/rosterFiles.js';
import {
  describeOccurrences,
  PARSE_OPTIONS,
  parseRosterBytes,
} from '../../../../test/support/rosterImports.js';
import { decodeRosterFile, parseRosterInSteps } from './rosterFile.js';

async function readShifts(bytes, answers) {
  return describeOccurrences(await parseRosterBytes(bytes, answers));
}

describe('encodings', () => {
  const EXPECTED_SHIFTS = ['2027-02-15 06:00-14:00 Früh'];
  const TEXTS_BY_FORMAT = {
    CSV: 'Date;Shift;Time\r\n15.02.2027;Früh;06:00-14:00\r\n',
    ICS: buildIcs(buildIcsEvent('SUMMARY:Früh', 'DTSTART:20270215T060000', 'DURATION:PT8H')),
  };
  const ENCODERS = {
    'UTF-8': (text) => Buffer.from(text),
    'UTF-8 with a byte order mark': (text) => Buffer.from(`\uFEFF${text}`),
    'UTF-16LE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
    'UTF-16BE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
    'Windows-1252': (text) => Buffer.from(text, 'latin1'),
  };
  for (const [format, text] of Object.entries(TEXTS_BY_FORMAT)) {
    for (const [encoding, encodeText] of Object.entries(ENCODERS)) {
      test(`reads ${format} in ${encoding}`, async () => {
        assert.deepEqual(await readShifts(encodeText(text)), EXPECTED_SHIFTS);
      });
    }
  }

  test('reads an ICS line that is folded inside a character', async () => {
    const bytes = Buffer.from(TEXTS_BY_FORMAT.ICS.replace('ü', '\xC3\r\n \xBC'), 'latin1');

    assert.deepEqual(await readShifts(bytes), EXPECTED_SHIFTS);
  });
});

describe('XLSX', () => {
  const SHEET_PATH = 'xl/worksheets/sheet1.xml';
  const createDateCell = (isoText) => ({ value: new Date(isoText), format: 'dd/mm/yyyy' });
  const createHourCell = (hours) => ({ value: hours / 24, format: 'h:mm' });
  const DATE_CELL = createDateCell('2027-03-02');
  const GRID_HEADER = ['Name', ...['2027-03-01', '2027-03-02', '2027-03-03'].map(createDateCell)];

  function writeWorkbook(rows) {
    return writeXlsxFile(rows).toBuffer();
  }

  function replaceInPart(bytes, path, pattern, replacement) {
    const parts = unzipSync(bytes);
    const xml = strFromU8(parts[path]);
    assert.match(xml, pattern);
    return zipSync({ ...parts, [path]: strToU8(xml.replace(pattern, replacement)) });
  }

  const ROWS_BY_CELL_KIND = {
    'date and time cells': [
      ['Date', 'Start', 'End'],
      [DATE_CELL, createHourCell(22), createHourCell(7)],
    ],
    'a time past 24 hours': [
      ['Date', 'Start', 'End'],
      [DATE_CELL, createHourCell(22), createHourCell(31)],
    ],
    'a duration cell': [
      ['Date', 'Start', 'Hours'],
      [DATE_CELL, createHourCell(22), createHourCell(9)],
    ],
    'date-time cells': [['Start', 'End'], ['2027-03-02T22:00Z', '2027-03-03T07:00Z'].map(createDateCell)],
    'times as numbers': [
      ['Date', 'Start', 'End'],
      [DATE_CELL, 2200, 700],
    ],
  };
  for (const [cellKind, rows] of Object.entries(ROWS_BY_CELL_KIND)) {
    test(`reads ${cellKind}`, async () => {
      assert.deepEqual(await readShifts(await writeWorkbook(rows)), ['2027-03-02 22:00-07:00']);
    });
  }

  test('reads a duration of 24 hours', async () => {
    const bytes = await writeWorkbook([
      ['Date', 'Start', 'Hours'],
      [DATE_CELL, '07:00', createHourCell(24)],
    ]);

    assert.deepEqual(await readShifts(bytes), ['2027-03-02 07:00-07:00']);
  });

  test('applies a merged cell to each of its days', async () => {
    const bytes = await writeWorkbook([
      GRID_HEADER,
      ['Ann', null, { value: 'Vacation', columnSpan: 2 }, null],
    ]);

    assert.deepEqual(await readShifts(bytes), ['2027-03-02 all-day Vacation', '2027-03-03 all-day Vacation']);
  });

  test('applies a merged date to each of its rows', async () => {
    const bytes = await writeWorkbook([
      ['Date', 'Shift'],
      [{ ...DATE_CELL, rowSpan: 2 }, 'Day'],
      [null, 'Night'],
    ]);

    assert.deepEqual(await readShifts(bytes), ['2027-03-02 07:00-19:00 Day', '2027-03-02 19:00-07:00 Night']);
  });

  test('lists an error cell as skipped', async () => {
    const workbook = await writeWorkbook([GRID_HEADER, ['Ann', 'Day']]);
    const bytes = replaceInPart(
      workbook,
      SHEET_PATH,
      /<c r="B2".*?<\/c>/,
      '<c r="B2" t="e"><v>#REF!</v></c>',
    );

    assert.equal((await parseRosterBytes(bytes)).skippedEntries[0].value, '#REF!');
  });

  test('reads the ISO time cell of a strict workbook', async () => {
    const workbook = await writeWorkbook([
      ['Date', 'Start', 'End'],
      [DATE_CELL, 0, '15:00'],
    ]);
    const bytes = replaceInPart(
      workbook,
      SHEET_PATH,
      /<c r="B2".*?<\/c>/,
      '<c r="B2" t="d"><v>06:59:59.999</v></c>',
    );

    assert.deepEqual(await readShifts(bytes), ['2027-03-02 07:00-15:00']);
  });

  for (const flag of ['1', 'true']) {
    test(`reads the 1904 date system declared as "${flag}"`, async () => {
      const workbook = await writeWorkbook([
        ['Date', 'Shift'],
        [{ ...DATE_CELL, value: 44986 }, 'Day'],
      ]);
      const bytes = replaceInPart(
        workbook,
        'xl/workbook.xml',
        /<workbookPr/,
        `<workbookPr date1904="${flag}"`,
      );

      assert.deepEqual(await readShifts(bytes), ['2027-03-02 07:00-19:00 Day']);
    });
  }

  function writeSeveralSheets() {
    const createSheet = (title) => ({
      sheet: title,
      data: [
        ['Date', 'Shift'],
        [DATE_CELL, title],
      ],
    });
    return writeWorkbook([{ sheet: 'Key', data: [['D', 'Day']] }, createSheet('Day'), createSheet('Night')]);
  }

  test('asks which of the sheets with dates to read', async () => {
    const { ambiguities } = await parseRosterBytes(await writeSeveralSheets());

    assert.deepEqual(
      ambiguities[0].options.map(({ value }) => value),
      ['Day', 'Night'],
    );
  });

  test('reads the chosen sheet', async () => {
    assert.deepEqual(await readShifts(await writeSeveralSheets(), { sheet: 'Night' }), [
      '2027-03-02 19:00-07:00 Night',
    ]);
  });

  test('rejects a truncated workbook', async () => {
    const bytes = await writeWorkbook([GRID_HEADER]);

    await assert.rejects(parseRosterBytes(bytes.subarray(0, 500)), { code: 'incompleteFile' });
  });
});

describe('limits', () => {
  const EVENT_LIMIT_ERROR = { code: 'tooManyEvents', details: { limit: 20_000 } };

  test('rejects a file over 10 MB', async () => {
    const bytes = new Uint8Array(10 * 1024 * 1024 + 1);

    await assert.rejects(parseRosterBytes(bytes), { code: 'fileTooLarge', details: { limit: 10 } });
  });

  test('rejects 20,001 ICS events in the first step', () => {
    const icsText = buildIcs(...Array(20_001).fill(buildIcsEvent('DTSTART:20270215')));

    assert.throws(() => parseRosterInSteps({ icsText }, PARSE_OPTIONS).next(), EVENT_LIMIT_ERROR);
  });

  test('starts to read 20,000 ICS events', () => {
    const icsText = buildIcs(...Array(20_000).fill(buildIcsEvent('DTSTART:20270215')));

    assert.deepEqual(parseRosterInSteps({ icsText }, PARSE_OPTIONS).next(), { value: 0, done: false });
  });

  test('rejects 20,001 rows', async () => {
    const bytes = Buffer.from(`Date,Shift${'\n2027-02-15,Day'.repeat(20_001)}`);

    await assert.rejects(parseRosterBytes(bytes), EVENT_LIMIT_ERROR);
  });

  test('rejects a workbook that unpacks to more than 50 MB', async () => {
    const bytes = zipSync({ 'xl/workbook.xml': new Uint8Array(51 * 1024 * 1024) }, { level: 1 });

    await assert.rejects(parseRosterBytes(bytes), { code: 'workbookTooLarge', details: { limit: 50 } });
  });
});

describe('other kinds of file', () => {
  const ARCHIVE = zipSync({ 'content.xml': strToU8('<a/>') });
  const CASES = [
    ['pdf', 'roster.csv', '%PDF-1.7'],
    ['image', 'roster.png', '\x89PNG\r\n'],
    ['legacyOffice', 'roster.xls', '\xD0\xCF\x11\xE0'],
    ['markup', 'roster.xls', '<html><table>'],
    ['json', 'backup.json', '{"events":[]}'],
    ['contact', 'ann.vcf', 'BEGIN:VCARD'],
    ['binary', 'roster.db', 'SQLite format 3\0'],
    ['document', 'roster.docx', ARCHIVE],
    ['otherSpreadsheet', 'roster.ods', ARCHIVE],
    ['archive', 'roster.zip', ARCHIVE],
  ];
  for (const [fileKind, name, content] of CASES) {
    test(`names the kind ${fileKind}`, async () => {
      const file = { name, bytes: Buffer.from(content, 'latin1') };

      await assert.rejects(decodeRosterFile(file), { code: 'unsupportedFile', details: { fileKind } });
    });
  }
});
