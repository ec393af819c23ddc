import { assertFileSize, ImportError } from '../errors.js';
import { createParseContext } from '../parseContext.js';
import { RosterBuilder } from '../rosterBuilder.js';
import { runToCompletion } from '../runToCompletion.js';
import { addShiftRecords } from './addShiftRecords.js';
import { isDateText } from './cellKinds.js';
import { readGrid, selectHeaderReader } from './gridLayout.js';
import { countHeaderRoles, HEADER_SEARCH_ROW_COUNT, readList } from './listLayout.js';
import { normalizeSheet } from './sheetRows.js';
import { splitCsv } from './splitCsv.js';

// While the person or a column is undecided, this many records are read to collect further questions.
const PROVISIONAL_RECORD_COUNT = 1000;

function hasDates({ rows }) {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  return (
    firstRows.some((row) => row.cells.some(isDateText) || countHeaderRoles(row) > 0) ||
    Boolean(selectHeaderReader(rows))
  );
}

/** Returns the only sheet with dates, or the chosen one; `undefined` until there is an answer. */
function selectSheet(sheets, questionnaire) {
  if (sheets.every(({ rows }) => rows.length === 0)) {
    throw new ImportError('emptyFile', 'file must contain at least one cell');
  }
  const candidates = sheets.length > 1 ? sheets.filter(hasDates) : sheets;
  if (candidates.length <= 1) return candidates[0] ?? sheets[0];
  const options = candidates.map(({ name }) => ({ value: name, label: name }));
  const answer = questionnaire.askQuestion({ id: 'sheet', kind: 'sheet', options });
  return candidates.find(({ name }) => name === answer);
}

/**
 * Reads `sheets`, each `{ name, rows, mergedRanges? }` with rows of cell texts, into a roster. It yields
 * its progress, from 0 to 1. While the roster has ambiguities, it has no events.
 */
export function* parseSheetsInSteps(sheets, options) {
  const context = createParseContext(options);
  const { builder, questionnaire } = context;
  const isAmbiguous = () => questionnaire.listAmbiguities().length > 0;

  const sheet = selectSheet(sheets.map(normalizeSheet), questionnaire);
  if (sheet) {
    yield 0;
    const records = readGrid(sheet, context) ?? readList(sheet, context);
    if (!records) throw new ImportError('noRoster', 'table must have a column or a row of dates');
    yield 0;
    yield* addShiftRecords(isAmbiguous() ? records.slice(0, PROVISIONAL_RECORD_COUNT) : records, context);
  }
  const roster = (isAmbiguous() ? new RosterBuilder() : builder).buildRoster(questionnaire);
  roster.skippedEntries.sort((first, second) => first.rowNumber - second.rowNumber);
  return roster;
}

/**
 * Reads CSV or TSV text into a roster (see rosterBuilder.js). `options` is
 * `{ timeZone, today?, answers?, shiftTemplates? }`. Throws an `ImportError` if the whole file is rejected.
 */
export function parseRosterCsv(text, options) {
  assertFileSize(text.length);
  return runToCompletion(parseSheetsInSteps([{ name: '', rows: splitCsv(text) }], options));
}
