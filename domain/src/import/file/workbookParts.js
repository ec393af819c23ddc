// Unpacks an XLSX archive for read-excel-file, and reads what that library leaves out. `parts` is an
// object of XML bytes by path.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { ImportError } from '../errors.js';

const MAX_UNPACKED_MEGABYTES = 50;
const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const ERROR_OR_ISO_DATE_TYPE_PATTERN = /(<(?:\w+:)?c(?: [^<>]*?)? t=)"[de]"/g;
const MERGED_RANGE_PATTERN = /mergeCell ref="([A-Z]+)(\d+):([A-Z]+)(\d+)"/g;

/** Returns `parts`, or `null` if the archive is no workbook. A part's size is checked before it is inflated. */
export function unpackWorkbook(bytes) {
  let unpackedByteCount = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedByteCount += originalSize;
      if (unpackedByteCount > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
        const message = `workbook must unpack to at most ${MAX_UNPACKED_MEGABYTES} MB`;
        throw new ImportError('workbookTooLarge', message, { details: { limit: MAX_UNPACKED_MEGABYTES } });
      }
      return true;
    },
  });
  return parts[WORKBOOK_PATH] ? parts : null;
}

/**
 * read-excel-file reads an error such as `#REF!` as an empty cell and an ISO date in the device's zone,
 * so both become text. It also overlooks the 1904 date system as LibreOffice declares it.
 */
function normalizePart(bytes) {
  const xml = strFromU8(bytes);
  const normalizedXml = xml
    .replace(ERROR_OR_ISO_DATE_TYPE_PATTERN, '$1"str"')
    .replace('date1904="true"', 'date1904="1"');
  return normalizedXml === xml ? bytes : strToU8(normalizedXml);
}

/** Uses no compression: read-excel-file inflates a part above 512 KB in a Worker, which Hermes lacks. */
export function packWorkbook(parts) {
  const entries = Object.entries(parts).map(([path, bytes]) => [path, normalizePart(bytes)]);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}

function listTags(bytes, tagName) {
  return strFromU8(bytes).match(new RegExp(String.raw`<(\w+:)?${tagName}\s[^<]*`, 'g')) ?? [];
}

function getAttribute(tag, attributeName) {
  return new RegExp(String.raw`[\s:]${attributeName}="([^"]*)"`).exec(tag)?.[1];
}

function toColumnIndex(letters) {
  return [...letters].reduce((columnNumber, letter) => columnNumber * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

function listMergedRanges(sheetBytes) {
  return Array.from(strFromU8(sheetBytes).matchAll(MERGED_RANGE_PATTERN), ([, left, top, right, bottom]) => ({
    firstRowIndex: top - 1,
    lastRowIndex: bottom - 1,
    firstColumnIndex: toColumnIndex(left),
    lastColumnIndex: toColumnIndex(right),
  }));
}

/** Returns an array of merged cell ranges for each worksheet, in the workbook's order. */
export function listMergedRangesBySheet(parts) {
  const pathsById = new Map(
    listTags(parts[RELATIONSHIPS_PATH], 'Relationship')
      .filter((tag) => getAttribute(tag, 'Type')?.endsWith('/worksheet'))
      .map((tag) => [getAttribute(tag, 'Id'), getAttribute(tag, 'Target').replace(/^(\/xl\/)?/, 'xl/')]),
  );
  return listTags(parts[WORKBOOK_PATH], 'sheet')
    .map((tag) => parts[pathsById.get(getAttribute(tag, 'id'))])
    .filter(Boolean)
    .map(listMergedRanges);
}
