// A team's list can have no name column, and a heading with the name above each person's rows instead.
import { isDateText } from './cellKinds.js';
import { isPeriodLabel } from './dateCells.js';
import { countFilledCells } from './sheetRows.js';

function findHeading(row) {
  const text = row.cells.find(Boolean);
  const isHeading =
    countFilledCells(row) === 1 && !/^\d/.test(text) && !isDateText(text) && !isPeriodLabel(text);
  return isHeading ? text : undefined;
}

/**
 * If `rows` fall under several headings, returns them without the headings and with a `sectionName`
 * each; else returns them unchanged. The first heading can be among `titleRows`, above the header.
 */
export function assignSections(rows, titleRows) {
  let sectionName = titleRows.map(findHeading).findLast(Boolean);
  const sectionRows = [];
  for (const row of rows) {
    const heading = findHeading(row);
    if (heading) sectionName = heading;
    else sectionRows.push({ sectionName, ...row });
  }
  const sectionNames = new Set(sectionRows.map((row) => row.sectionName).filter(Boolean));
  return sectionNames.size > 1 ? sectionRows : rows;
}
