// A row is `{ rowNumber, cells, values }` and is never empty. `cells` has the text of a merged range in
// its first cell only, which shows the layout. `values` has that text in every cell of the range.
import { cleanCell } from './text.js';

function fillMergedRanges(cellRows, mergedRanges) {
  const valueRows = cellRows.map((cells) => [...cells]);
  for (const { firstRowIndex, lastRowIndex, firstColumnIndex, lastColumnIndex } of mergedRanges) {
    for (const values of valueRows.slice(firstRowIndex, lastRowIndex + 1)) {
      values.fill(cellRows[firstRowIndex][firstColumnIndex], firstColumnIndex, lastColumnIndex + 1);
    }
  }
  return valueRows;
}

/** Returns `{ name, rows }` for a sheet whose `rows` are arrays of cell texts. */
export function normalizeSheet({ name, rows, mergedRanges = [] }) {
  const cellRows = rows.map((cells) => cells.map(cleanCell));
  const valueRows = fillMergedRanges(cellRows, mergedRanges);
  const numberedRows = cellRows.map((cells, index) => ({
    rowNumber: index + 1,
    cells,
    values: valueRows[index],
  }));
  return { name, rows: numberedRows.filter(({ cells }) => cells.some(Boolean)) };
}

export function countFilledCells({ cells }) {
  return cells.filter(Boolean).length;
}

/** Returns the row's text in `column`; an empty string if the table has no such column. */
export function getValue(row, column) {
  return (column && row.values[column.index]) ?? '';
}
