import { millisecondsInMinute } from 'date-fns/constants';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { getZonedDate, getZonedTime } from '../../time/zones.js';
import { ImportError } from '../errors.js';

const MAX_UNPACKED_MEGABYTES = 50;
// A cell with only a time lies on the first day of the workbook's 1900 or 1904 date system.
const FIRST_REAL_DATE = '1905-01-01';

/** Returns the archive's XML parts by path. The sizes are checked before anything is inflated. */
function unpackXmlParts(bytes) {
  let unpackedByteCount = 0;
  return unzipSync(bytes, {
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
}

function convertCellToText(value) {
  if (!(value instanceof Date)) return String(value ?? '');
  // A time is stored as a fraction of a day, so 07:00 can arrive as 06:59:59.999.
  const wallMs = Math.round(value.getTime() / millisecondsInMinute) * millisecondsInMinute;
  const date = getZonedDate(wallMs, 'UTC');
  const time = getZonedTime(wallMs, 'UTC');
  return date < FIRST_REAL_DATE ? time : `${date} ${time}`;
}

/** Returns `{ name, rows }` for each sheet, with cells as text; `null` if the archive is no workbook. */
export async function readXlsxSheets(bytes) {
  try {
    const parts = unpackXmlParts(bytes);
    if (!parts['xl/workbook.xml']) return null;
    // read-excel-file inflates a part above 512 KB in a Worker, which Hermes lacks, so it receives
    // an archive without compression.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(convertCellToText)),
    }));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('incompleteFile', `workbook is unreadable: ${error.message}`, { cause: error });
  }
}
