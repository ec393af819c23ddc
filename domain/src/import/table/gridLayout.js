// A grid has a row per person and a column per day. It can repeat its header for each week or month.
import { addDaysToDate, getModulus, getWeekday } from '../../time/dates.js';
import { groupBy } from '../../collections.js';
import { isDateText } from './cellKinds.js';
import { findTitleMonth, parseDateCell, parseWeekday } from './dateCells.js';
import { hasWeekdayInitials, isRepeatedHeader, listDateColumns, listWeekdayColumns } from './gridHeaders.js';
import { getHeaderRole } from './headerRoles.js';
import { countHeaderRoles, HEADER_SEARCH_ROW_COUNT } from './listLayout.js';
import { resolveDateOrder, resolveDates } from './resolveDates.js';
import { isTotalRow, selectPersonRows } from './selectPersonRows.js';
import { countFilledCells } from './sheetRows.js';
import { parseTime } from './timeCells.js';

const LAYOUT_KEY = 'grid';
const MIN_LIST_ROLE_COUNT = 3;
const WEEK_LABEL_PATTERN = /^.{0,60}?\b(commencing|beginning|starting|ending|week of|w\/?[ce])\b:?\s*/i;
const WEEK_END_PATTERN = /\b(ending|w\/e)\b/i;

function addWeekdays(dayColumns, weekdayRow) {
  if (!weekdayRow) return dayColumns;
  return dayColumns.map((column) => {
    const weekday = parseWeekday(weekdayRow.cells[column.index] ?? '');
    return { ...column, dateCell: column.dateCell && { ...column.dateCell, weekday } };
  });
}

/** Returns the date in a row such as "Week commencing 15/02/2027" as `{ text, dateCell }`. */
function findWeekDate({ cells }) {
  const text = cells.map((cell) => cell.replace(WEEK_LABEL_PATTERN, '')).find(isDateText);
  return text && { text, dateCell: parseDateCell(text) };
}

/** Returns the cells under name headers, or else all cells left of the days. */
function getName({ values }, header) {
  const labels = values.slice(0, header.dayColumns[0].index);
  const names = labels.filter((_, index) =>
    ['person', 'namePart'].includes(getHeaderRole(header.cells[index])),
  );
  const isName = (label) => !/^(week|wk)? ?[\d.,]*$/i.test(label) && !findWeekDate({ cells: [label] });
  return (names.length > 0 ? names : labels.filter(isName)).join(' ').trim();
}

/**
 * Returns the `shiftRows`, each with its `name`, `dayColumns` and `weekDate`, and the `dateSources`:
 * every day column or week date, with the `titleText` that names its month.
 */
function scanRows({ rows, name: sheetName }, listDayColumns) {
  const shiftRows = [];
  const dateSources = [];
  const isWeekdayRow = (row) => Boolean(row) && listWeekdayColumns(row).length > 0;
  let titleText = sheetName;
  let header;
  let weekDate;

  for (const [index, row] of rows.entries()) {
    const columns = listDayColumns(row);
    const isHeader = columns.length > 0 && (!header || isRepeatedHeader(row, columns, header));
    const labelText = row.cells.slice(0, columns[0]?.index).join(' ');
    const isTitle = !header || isHeader || countFilledCells(row) === 1;
    const namesMonth = isTitle && Boolean(findTitleMonth(labelText));
    if (namesMonth && (header || !findTitleMonth(titleText) || titleText === sheetName))
      titleText = labelText;
    else if (!header) titleText += ` ${labelText}`;

    const rowWeekDate = listDayColumns === listWeekdayColumns && findWeekDate(row);
    if (rowWeekDate) {
      weekDate = { ...rowWeekDate, titleText };
      dateSources.push(weekDate);
    }
    const namesPeriod = namesMonth || (isTitle && rowWeekDate);
    if (isHeader) {
      const weekdayRow = [rows[index - 1], rows[index + 1]].find(isWeekdayRow);
      header = {
        ...row,
        dayColumns: addWeekdays(columns, weekdayRow).map((column) => ({ ...column, titleText })),
      };
      dateSources.push(...header.dayColumns.filter(({ dateCell }) => dateCell));
    } else if (header && !namesPeriod && !isWeekdayRow(row) && !hasWeekdayInitials(row, header.dayColumns)) {
      shiftRows.push({ ...row, name: getName(row, header), dayColumns: header.dayColumns, weekDate });
    }
  }
  return { shiftRows, dateSources };
}

/** Rows for the same days with the same name, or with none at all, can belong to different people. */
function numberRepeatedNames(rows) {
  const hasNames = rows.some(({ name }) => name);
  const blocks = [...groupBy(rows, ({ weekDate, dayColumns }) => weekDate ?? dayColumns).values()];
  return blocks
    .flatMap((blockRows) => [...groupBy(blockRows, ({ name }) => name)])
    .flatMap(([name, namedRows]) =>
      namedRows.length === 1 || (hasNames && !name)
        ? namedRows
        : namedRows.map((row, index) => ({ ...row, name: `${name} #${index + 1}`.trim() })),
    );
}

/** Returns a Map of the date of each of `dateSources`. */
function resolveSourceDates(dateSources, context) {
  const listCells = (sources) => sources.map(({ dateCell }) => dateCell);
  const texts = dateSources.map(({ text }) => text);
  const dateOrder = resolveDateOrder(
    { dateCells: listCells(dateSources), texts, titleText: dateSources[0].titleText, layoutKey: LAYOUT_KEY },
    context,
  );
  const sections = [...groupBy(dateSources, ({ titleText }) => titleText)];
  return new Map(
    sections.flatMap(([titleText, sources], sectionId) => {
      const dates = resolveDates({ dateCells: listCells(sources), dateOrder, titleText, sectionId }, context);
      return sources.map((source, index) => [source, dates[index]]);
    }),
  );
}

/** Joins a start and an end that stand in two cells under one day. */
function getShiftText({ values }, { index, width }) {
  const [first = '', second = ''] = values.slice(index, index + width);
  return parseTime(first) && parseTime(second) ? `${first} - ${second}` : first;
}

/** Returns the function that recognizes the sheet's header rows, or `undefined` if it is no grid. */
export function selectHeaderReader(rows) {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const listHeaderIndex = firstRows.findIndex((row) => countHeaderRoles(row) >= MIN_LIST_ROLE_COUNT);
  const candidateRows = listHeaderIndex < 0 ? firstRows : firstRows.slice(0, listHeaderIndex);
  return [listDateColumns, listWeekdayColumns].find((listDayColumns) =>
    candidateRows.some((row) => listDayColumns(row).length > 0),
  );
}

/** Returns the user's shift records (see addShiftRecords.js), or `null` if the sheet is no grid. */
export function readGrid(sheet, context) {
  const listDayColumns = selectHeaderReader(sheet.rows);
  if (!listDayColumns) return null;
  const { shiftRows, dateSources } = scanRows(sheet, listDayColumns);
  if (dateSources.length === 0) return null;

  const rows = numberRepeatedNames(shiftRows.filter((row) => !isTotalRow(row)));
  const personRows = selectPersonRows({ rows, getName: ({ name }) => name, layoutKey: LAYOUT_KEY }, context);
  const datesBySource = resolveSourceDates(dateSources, context);
  const titleRows = sheet.rows.filter(({ rowNumber }) => rowNumber < shiftRows[0]?.rowNumber);
  const weekOffsetDays = titleRows.some(({ cells }) => WEEK_END_PATTERN.test(cells.join(' '))) ? -6 : 0;

  function getDate({ weekDate }, column) {
    const date = datesBySource.get(column.dateCell ? column : weekDate);
    if (!date || column.dateCell) return date;
    const weekStartDate = addDaysToDate(date, weekOffsetDays);
    return addDaysToDate(weekStartDate, getModulus(column.weekday - getWeekday(weekStartDate), 7));
  }

  return personRows.flatMap((row) =>
    row.dayColumns.flatMap((column) => {
      const record = {
        rowNumber: row.rowNumber,
        date: getDate(row, column),
        shiftText: getShiftText(row, column),
      };
      if (record.date) return { ...record, isGridCell: true };
      if (record.shiftText) {
        context.builder.addSkippedEntry({
          reason: 'invalidDate',
          rowNumber: row.rowNumber,
          value: column.text,
        });
      }
      return [];
    }),
  );
}
