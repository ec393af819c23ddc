// Finds the rows of a grid that name its days. A day column is `{ index, width, text, dateCell }`, or
// `{ index, width, weekday }` if the header has weekday names only.
import { getModulus } from '../../time/dates.js';
import { isDateText } from './cellKinds.js';
import { isPeriodLabel, parseDateCell, parseWeekday } from './dateCells.js';

const MIN_DAY_COLUMN_COUNT = 3;
const WORKWEEK_DAYS = 5;
const WEEKEND_GAP_DAYS = 3;
const EARLIEST_LAST_WORKDAY = 26;

/** True if `items` has enough consecutive ones for which `isNext(previous, item)` holds. */
function hasSequence(items, isNext) {
  let length = 1;
  return items.some((item, index) => {
    length = index > 0 && isNext(items[index - 1], item) ? length + 1 : 1;
    return length >= MIN_DAY_COLUMN_COUNT;
  });
}

function isNextDay(previous, next) {
  const isSameMonth = previous.month === next.month;
  if (isSameMonth && next.day > previous.day)
    return next.day - previous.day <= WEEKEND_GAP_DAYS && next.day <= 31;
  return (
    previous.day >= EARLIEST_LAST_WORKDAY &&
    previous.day <= 31 &&
    next.day >= 1 &&
    next.day <= WEEKEND_GAP_DAYS
  );
}

/** Shift cells such as "7-3" or "2" also parse as dates, so every day must follow the previous one. */
function areSuccessiveDays(columns) {
  return ['dayFirst', 'monthFirst', 'yearFirst'].some((dateOrder) => {
    const days = columns.map(
      ({ dateCell }) => dateCell.fieldsByOrder.any ?? dateCell.fieldsByOrder[dateOrder],
    );
    const isValid = (fields) => fields && fields.month !== 0 && fields.month <= 12;
    return days.every(
      (fields, index) => isValid(fields) && (index === 0 || isNextDay(days[index - 1], fields)),
    );
  });
}

/** A header cell is as wide as the empty cells after it, which is how a merged cell is saved. */
function listHeaderCells({ cells }) {
  const headerCells = cells.map((text, index) => ({ text, index })).filter(({ text }) => text);
  return headerCells.map((cell, position) => {
    const neighbor = headerCells[position + 1] ?? headerCells[position - 1] ?? cell;
    return { ...cell, width: Math.max(1, Math.abs(neighbor.index - cell.index)) };
  });
}

/** Lists the day columns of a row of dates or day numbers; none if `row` is no such header. */
export function listDateColumns(row) {
  const headerCells = listHeaderCells(row).map((cell) => ({
    ...cell,
    dateCell: parseDateCell(cell.text.replace(/^(\d\d?)[.,]0+$/, '$1')),
  }));
  if (!hasSequence(headerCells, (previous, next) => previous.dateCell && next.dateCell)) return [];
  const columns = headerCells.filter(({ dateCell }) => dateCell);
  if (areSuccessiveDays(columns)) return columns;
  // The first number can be a week number or a date that stands for the month.
  if (
    columns.length > MIN_DAY_COLUMN_COUNT &&
    columns[0].index === 0 &&
    areSuccessiveDays(columns.slice(1))
  ) {
    return columns.slice(1);
  }
  const fullDateColumns = columns.filter(({ text }) => isDateText(text));
  return new Set(fullDateColumns.map(({ text }) => text)).size >= MIN_DAY_COLUMN_COUNT ? fullDateColumns : [];
}

/** Lists the day columns of a row of weekday names; none if `row` is no such header. */
export function listWeekdayColumns(row) {
  const headerCells = listHeaderCells(row).map((cell) => ({ ...cell, weekday: parseWeekday(cell.text) }));
  const isHeader = hasSequence(
    headerCells,
    (previous, next) => getModulus(next.weekday - previous.weekday, 7) === 1,
  );
  return isHeader ? headerCells.filter(({ weekday }) => weekday !== undefined) : [];
}

/**
 * True if a row with `dayColumns` repeats `header` for other days. Shifts can look like dates too: the
 * codes 1, 2, 3, or "9-5" that a spreadsheet turned into 9 May. Their row starts with a person's name.
 */
export function isRepeatedHeader(row, dayColumns, header) {
  const [label, headerLabel] = [row, header].map(({ cells }) =>
    cells.slice(0, header.dayColumns[0].index).join(' ').trim(),
  );
  const hasName = label && label !== headerLabel && !isPeriodLabel(label) && !parseDateCell(label);
  if (!hasName || !dayColumns[0].dateCell) return true;
  return dayColumns.length >= WORKWEEK_DAYS && areSuccessiveDays(dayColumns);
}

/** True for a row such as M, T, W, T, F in `dayColumns`. */
export function hasWeekdayInitials({ cells }, dayColumns) {
  const initials = dayColumns.map(({ index }) => cells[index] || '?').join('');
  return 'MTWTFSS'.repeat(2).includes(initials.slice(0, 7).toUpperCase());
}
