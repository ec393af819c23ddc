import { ensureString } from 'ensure-string';
import { strFromU8, strToU8 } from 'fflate';

import { assertFileSize, ImportError } from '../errors.js';
import { isIcsText } from '../ics/components.js';
import { parseIcsInSteps } from '../ics/parseIcs.js';
import { parseSheetsInSteps } from '../table/parseRosterTable.js';
import { splitCsv } from '../table/splitCsv.js';
import { readXlsxSheets } from './readXlsxSheets.js';

const SIGNATURE_LENGTH = 20;

const SIGNATURES_BY_FILE_KIND = {
  archive: /^PK[^ -~]{2}/,
  pdf: /^%PDF/,
  image: /^(\x89PNG|\xFF\xD8\xFF|GIF8|RIFF.{4}WEBP|.{4}ftyp(hei|mif|avif))/s,
  legacyOffice: /^\xD0\xCF.\xE0/,
  document: /^{\\rtf/,
  markup: /^(\xEF\xBB\xBF)?\s*<(\?xml|!doctype|html|table)/i,
  json: /^\s*(\[\s*)?{\s*"/,
  contact: /^BEGIN:VCARD/i,
};

const ARCHIVE_KINDS_BY_EXTENSION = new Map([
  ['docx', 'document'],
  ['odt', 'document'],
  ['pages', 'document'],
  ['numbers', 'otherSpreadsheet'],
  ['ods', 'otherSpreadsheet'],
  ['xlsb', 'otherSpreadsheet'],
]);

function createFileKindError(fileKind) {
  const message = `file must be ICS, CSV, TSV or XLSX; received kind "${fileKind}"`;
  return new ImportError('unsupportedFile', message, { details: { fileKind } });
}

/** Some producers fold an iCalendar line inside a multi-byte character, which makes it undecodable. */
function unfoldBytes(bytes) {
  return strToU8(strFromU8(bytes, true).replace(/\r?\n[\t ](?=[\x80-\xBF])/g, ''), true);
}

/**
 * Returns the content of `{ name, bytes }` as `{ icsText }` or `{ sheets }`. The content decides the
 * format, whatever the file's name. Throws an `ImportError` that names any other kind of file.
 */
export async function decodeRosterFile({ name, bytes }) {
  assertFileSize(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const fileKind = Object.keys(SIGNATURES_BY_FILE_KIND).find((kind) =>
    SIGNATURES_BY_FILE_KIND[kind].test(signature),
  );
  if (fileKind === 'archive') {
    const sheets = await readXlsxSheets(bytes);
    if (sheets) return { sheets };
    throw createFileKindError(
      ARCHIVE_KINDS_BY_EXTENSION.get(name.toLowerCase().split('.').at(-1)) ?? fileKind,
    );
  }
  if (fileKind) throw createFileKindError(fileKind);

  const text = ensureString(signature.includes('BEGIN:VCALENDAR') ? unfoldBytes(bytes) : bytes);
  if (isIcsText(text)) return { icsText: text };
  if (text.includes('\0')) throw createFileKindError('binary');
  return { sheets: [{ name: '', rows: splitCsv(text) }] };
}

/** Returns a generator that yields its progress, from 0 to 1, and returns the roster in `content`. */
export function parseRosterInSteps(content, options) {
  return content.sheets
    ? parseSheetsInSteps(content.sheets, options)
    : parseIcsInSteps(content.icsText, options);
}
