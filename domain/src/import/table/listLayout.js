// A list has one row per shift.
import { assertEventCount, EntryError } from '../errors.js';
import { hashValues } from '../importKeys.js';
import { isDateText } from './cellKinds.js';
import { selectColumnGroups } from './columnGroups.js';
import { isDayOnly, parseDateCell } from './dateCells.js';
import { getHeaderRole, getHeaderUnit } from './headerRoles.js';
import { assignSections } from './listSections.js';
import { resolveColumns } from './resolveColumns.js';
import { resolveDateOrder, resolveDates } from './resolveDates.js';
import { isTotalRow, selectPersonRows } from './selectPersonRows.js';
import { countFilledCells, getValue } from './sheetRows.js';
import { foldText } from './text.js';

export const HEADER_SEARCH_ROW_COUNT = 50;

/** Counts the different roles in a row that could be the header of a list. */
export function countHeaderRoles(row) {
  const roles = new Set(row.cells.map(getHeaderRole).filter(Boolean));
  const hasKeyRole = roles.has('date') || roles.has('start');
  return hasKeyRole && countFilledCells(row) > 1 && !row.cells.some(isDateText) ? roles.size : 0;
}

/** Splits `rows` at the header: the row with the most known wording, or else the one above the data. */
function splitAtHeader(rows) {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const hasSeveralCells = (row) => Boolean(row) && countFilledCells(row) > 1;
  const roleCounts = firstRows.map(countHeaderRoles);
  const maxRoleCount = Math.max(...roleCounts);
  const dataIndex =
    maxRoleCount > 0
      ? roleCounts.indexOf(maxRoleCount) + 1
      : Math.max(
          0,
          firstRows.findIndex((row) => hasSeveralCells(row) && row.cells.some(isDateText)),
        );
  return {
    titleRows: rows.slice(0, dataIndex),
    headerCells: hasSeveralCells(rows[dataIndex - 1]) ? rows[dataIndex - 1].cells : [],
    dataRows: rows.slice(dataIndex),
  };
}

/** Returns `{ dateText, dateCell, timeText }` for a shift's start or end. Either cell may hold both parts. */
function readBoundary(dateText, timeText) {
  const combinedCell = parseDateCell(timeText);
  if (combinedCell?.timeText)
    return { dateText: timeText, dateCell: combinedCell, timeText: combinedCell.timeText };
  const dateCell = parseDateCell(dateText);
  // Beside a time column, the time and offset of a date cell are only a spreadsheet's formatting.
  if (timeText) return { dateText, dateCell: dateCell && { ...dateCell, offsetMs: undefined }, timeText };
  return { dateText, dateCell, timeText: dateCell?.timeText ?? '' };
}

function readBoundaries(row, columns) {
  const [start, end] = [
    [columns.date, columns.start, columns.startMeridiem],
    [columns.endDate, columns.end, columns.endMeridiem],
  ].map(([dateColumn, timeColumn, meridiemColumn]) => {
    const timeText = getValue(row, timeColumn) + getValue(row, meridiemColumn);
    const boundary = readBoundary(getValue(row, dateColumn), timeText);
    const hasEmptyTimeCell = (timeColumn ?? columns.shift) && !getValue(row, timeColumn);
    return hasEmptyTimeCell ? { ...boundary, timeText: '' } : boundary;
  });
  return { start, end, ...row };
}

function createRecord(row, { date, endDate }, columns) {
  const { start, end } = row;
  if (!date) throw new EntryError(start.dateText ? 'invalidDate' : 'missingDate', start.dateText);
  if (!endDate && /\d/.test(end.dateText)) throw new EntryError('invalidDate', end.dateText);
  return {
    rowNumber: row.rowNumber,
    date,
    endDate,
    startText: start.timeText,
    endText: end.timeText,
    startOffsetMs: start.dateCell.offsetMs,
    endOffsetMs: end.dateCell?.offsetMs,
    shiftText: getValue(row, columns.shift),
    durationText: getValue(row, columns.duration),
    durationUnit: getHeaderUnit(columns.duration?.header ?? ''),
    breakText: getValue(row, columns.break),
    breakUnit: getHeaderUnit(columns.break?.header ?? ''),
    title: getValue(row, columns.title),
    noteText: getValue(row, columns.note),
    timeZoneName: getValue(row, columns.timeZone),
    isAllDay: /^(true|t|yes|y|x|1|wahr|vrai|verdadero|waar)$/i.test(getValue(row, columns.allDay)),
    isCancelled: /^(cancell?ed|deleted|declined)$/i.test(getValue(row, columns.status)),
  };
}

/** Lists the start and end date cell of each row in turn. Among full dates, a bare number is no date. */
function listDateCells(rows) {
  const dateCells = rows.flatMap(({ start, end }) => [start.dateCell, end.dateCell]);
  const hasFullDates = dateCells.some((cell) => cell && !isDayOnly(cell));
  return hasFullDates ? dateCells.map((cell) => (isDayOnly(cell) ? null : cell)) : dateCells;
}

function isSummaryRow(row) {
  return isTotalRow(row) && !row.cells.some(isDateText);
}

/** Lists a row for each shift, without totals, headings and repeated headers. */
function listShiftRows({ titleRows, headerCells, dataRows, layoutKey }, questionnaire) {
  const headerText = headerCells.join();
  const bodyRows = dataRows.filter((row) => !isSummaryRow(row) && row.cells.join() !== headerText);
  const rows = assignSections(bodyRows, titleRows);
  return selectColumnGroups({ headerCells, labelRow: titleRows.at(-2), rows, layoutKey }, questionnaire);
}

function getPersonName(row, nameColumns) {
  if (nameColumns.length === 0) return row.sectionName;
  const nameParts = nameColumns.map((column) => getValue(row, column));
  return nameParts.join(' ').trim();
}

/** Returns the user's shift records (see addShiftRecords.js), or `null` if the sheet has no dates. */
export function readList(sheet, context) {
  const { builder, questionnaire } = context;
  const { titleRows, headerCells, dataRows } = splitAtHeader(sheet.rows);
  const layoutKey = hashValues(headerCells.map(foldText));
  const shiftRows = listShiftRows({ titleRows, headerCells, dataRows, layoutKey }, questionnaire);
  const columns = resolveColumns({ headerCells, rows: shiftRows, layoutKey }, questionnaire);
  if (!columns) return null;
  for (const { rowNumber } of dataRows.filter(isSummaryRow))
    builder.addSkippedEntry({ reason: 'totalRow', rowNumber });

  const getName = (row) => getPersonName(row, columns.names);
  const personRows = selectPersonRows({ rows: shiftRows, getName, layoutKey }, context);
  if (questionnaire.listAmbiguities().length === 0) assertEventCount(personRows.length);

  // Everyone's rows count as evidence for the date order.
  const dateColumns = [columns.date, columns.endDate, columns.start, columns.end];
  const dateTexts = new Set(dateColumns.flatMap((column) => shiftRows.map((row) => getValue(row, column))));
  const rows = personRows.map((row) => readBoundaries(row, columns));
  const texts = [
    ...new Set([...rows.map(({ start }) => start.dateText), ...[...dateTexts].filter(isDateText)]),
  ];
  const titleText = [...titleRows.flatMap(({ cells }) => cells), sheet.name].join(' ');
  const dateOrder = resolveDateOrder(
    { dateCells: texts.map(parseDateCell), texts, titleText, layoutKey },
    context,
  );
  const dates = resolveDates({ dateCells: listDateCells(rows), dateOrder, titleText, sectionId: 0 }, context);

  return rows.flatMap((row, index) => {
    const [date, endDate] = dates.slice(index * 2, index * 2 + 2);
    const source = { rowNumber: row.rowNumber, title: getValue(row, columns.title), date };
    return builder.readOrSkip(source, () => createRecord(row, { date, endDate }, columns)) ?? [];
  });
}
