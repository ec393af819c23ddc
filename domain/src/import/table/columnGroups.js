// A list can repeat a group of columns: for the parts of a split shift, for months that stand side by
// side, or for each person. Only the user can tell which.
import { groupBy } from '../../collections.js';
import { hashValues } from '../importKeys.js';
import { getHeaderRole } from './headerRoles.js';
import { countFilledCells, getValue } from './sheetRows.js';
import { foldText } from './text.js';

const ALL_GROUPS = 'all';

/** Lists the groups, each an array of `{ index, name }` in the same order; none if no shift is repeated. */
function listColumnGroups(headerCells) {
  const columns = headerCells.map((text, index) => ({ index, name: foldText(text.replace(/\d/g, '')) }));
  const repetitions = [...groupBy(columns, ({ name }) => name).values()].filter(
    ([first, second]) => first.name && second,
  );
  const roles = new Set(repetitions.map(([{ name }]) => getHeaderRole(name)));
  const repeatsShift = (roles.has('start') && roles.has('end')) || (roles.has('date') && roles.has('title'));
  if (!repeatsShift) return [];
  const groupCount = Math.max(...repetitions.map(({ length }) => length));
  return Array.from({ length: groupCount }, (_, index) => repetitions.map((repetition) => repetition[index]));
}

function listGroupValues(row, group) {
  return group.map((column) => getValue(row, column));
}

/** Returns a copy of `row` that has the values of `group` in the first group's columns, and no other group's. */
function extractGroup(row, group, groups) {
  const values = [...row.values];
  for (const { index } of groups.flat().filter(Boolean)) values[index] = '';
  listGroupValues(row, group).forEach((value, position) => {
    values[groups[0][position].index] = value;
  });
  return { ...row, values };
}

/** Returns `rows` with one group of columns in each. `labelRow` stands above the header and may name the groups. */
export function selectColumnGroups({ headerCells, labelRow, rows, layoutKey }, questionnaire) {
  const groups = listColumnGroups(headerCells);
  if (groups.length === 0) return rows;

  const hasLabels = labelRow && countFilledCells(labelRow) >= groups.length;
  const labels = groups.map((group) => (hasLabels ? getValue(labelRow, group[0]) : ''));
  const hasValues = (row, group) => listGroupValues(row, group).some(Boolean);
  const options = groups.map((group, index) => {
    const exampleRow = rows.find((row) => hasValues(row, group));
    const examples = exampleRow ? listGroupValues(exampleRow, group).filter(Boolean) : [];
    return { value: index, label: labels[index], examples };
  });
  const answer = questionnaire.askQuestion({
    // A remembered position is wrong once the labels change.
    id: `columnGroup:${hashValues([layoutKey, labels])}`,
    kind: 'columnGroup',
    options: [{ value: ALL_GROUPS }, ...options],
  });

  const selectedGroups = groups[answer] ? [groups[answer]] : groups;
  return rows.flatMap((row) => {
    const filledGroups = selectedGroups.filter((group) => hasValues(row, group));
    const rowGroups = filledGroups.length > 0 ? filledGroups : [selectedGroups[0]];
    return rowGroups
      .map((group) => extractGroup(row, group, groups))
      .filter(({ values }) => values.some(Boolean));
  });
}
