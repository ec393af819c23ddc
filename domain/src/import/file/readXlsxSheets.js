import { millisecondsInMinute } from 'date-fns/constants';
import readXlsxFile from 'read-excel-file/universal';

import { countDaysBetween } from '../../time/dates.js';
import { getZonedDate, getZonedTime } from '../../time/zones.js';
import { ImportError } from '../errors.js';
import { listMergedRangesBySheet, packWorkbook, unpackWorkbook } from './workbookParts.js';

// A time or a duration counts from day 0 of the workbook's 1900 or 1904 date system.
const EPOCH_1900_DATE = '1899-12-30';
const EPOCH_1904_DATE = '1904-01-01';
const FIRST_REAL_DATE = '1905-01-01';

/** Returns a date cell as `YYYY-MM-DD HH:mm`, a time as `HH:mm`, and 30 hours as `06:00+1`. */
function convertCellToText(value) {
  if (!(value instanceof Date)) return String(value ?? '');
  // A time is stored as a fraction of a day, so 07:00 can arrive as 06:59:59.999.
  const wallMs = Math.round(value.getTime() / millisecondsInMinute) * millisecondsInMinute;
  const date = getZonedDate(wallMs, 'UTC');
  const time = getZonedTime(wallMs, 'UTC');
  if (date >= FIRST_REAL_DATE) return `${date} ${time}`;
  const dayCount = countDaysBetween(date < EPOCH_1904_DATE ? EPOCH_1900_DATE : EPOCH_1904_DATE, date);
  return dayCount === 0 ? time : `${time}+${dayCount}`;
}

/** Returns `{ name, rows, mergedRanges }` for each sheet, with cells as text; `null` for another archive. */
export async function readXlsxSheets(bytes) {
  try {
    const parts = unpackWorkbook(bytes);
    if (!parts) return null;
    const sheets = await readXlsxFile(packWorkbook(parts));
    const mergedRangesBySheet = listMergedRangesBySheet(parts);
    // A chart sheet has no `data`.
    const worksheets = sheets.filter(({ data }) => data);
    return worksheets.map(({ sheet, data }, index) => ({
      name: sheet,
      rows: data.map((row) => row.map(convertCellToText)),
      mergedRanges: mergedRangesBySheet[index],
    }));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('incompleteFile', `workbook is unreadable: ${error.message}`, { cause: error });
  }
}
