import Papa from 'papaparse';

import { ImportError } from '../errors.js';
import { getCellKind } from './cellKinds.js';
import { getHeaderRole } from './headerRoles.js';
import { cleanCell } from './text.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 8192;

/**
 * Counts the dates, times and known headers that `delimiter` separates. Papa Parse's own guess compares
 * row lengths, which title rows and decimal commas mislead.
 */
function countKnownCells(sampleText, delimiter) {
  const rows = Papa.parse(sampleText, { delimiter, newline: '\n' }).data.filter((cells) => cells.length > 1);
  return rows
    .flat()
    .map(cleanCell)
    .filter((cell) => cell && (getCellKind(cell) !== 'text' || getHeaderRole(cell))).length;
}

/** Splits comma-, semicolon-, tab- or pipe-separated text into rows of cell texts. */
export function splitCsv(text) {
  const normalizedText = text.replace(/\r{1,2}\n|\r/g, '\n');
  const counts = DELIMITERS.map((delimiter) =>
    countKnownCells(normalizedText.slice(0, SAMPLE_LENGTH), delimiter),
  );
  const delimiter = DELIMITERS[counts.indexOf(Math.max(...counts))];

  // Papa Parse reads a quote that follows padding as text, and would split the quoted cell.
  const unpaddedText = normalizedText.replace(
    new RegExp(`([${delimiter}]) +"(?=[^"\n${delimiter}])`, 'g'),
    '$1"',
  );
  const { data, errors } = Papa.parse(unpaddedText, { delimiter, newline: '\n' });
  // After a stray quote, later rows become part of one cell and would be lost.
  const quoteError = errors.find(({ row }) => data[row]?.some((cell) => cell.trim().includes('\n')));
  if (quoteError) {
    const rowNumber = quoteError.row + 1;
    throw new ImportError('unclosedQuote', `row ${rowNumber}: ${quoteError.message}`, {
      details: { rowNumber },
    });
  }
  return data;
}
