import { groupBy } from '../../collections.js';
import { foldText } from './text.js';

const EVERYONE = '*';
const TOTAL_PATTERN =
  /^((grand|weekly|monthly|daily|sub)[ -]?)?(totals?|sum$|summe|gesamt|totaal|headcount)\b/i;

export function isTotalRow({ cells }) {
  return cells.some((cell) => TOTAL_PATTERN.test(cell));
}

/**
 * Returns the user's rows, and asks whose they are if `getName(row)` gives several names. Beside named
 * rows, a row without a name is skipped. Until there is an answer, every named row is returned.
 */
export function selectPersonRows({ rows, getName, layoutKey }, { questionnaire, builder }) {
  const rowsByName = groupBy(rows.filter(getName), (row) => foldText(getName(row)));
  if (rowsByName.size === 0) return rows;
  for (const { rowNumber } of rows.filter((row) => !getName(row))) {
    builder.addSkippedEntry({ reason: 'missingPerson', rowNumber });
  }
  if (rowsByName.size === 1) return rows.filter(getName);

  const options = [...rowsByName].map(([value, [firstRow]]) => ({ value, label: getName(firstRow) }));
  const answer = questionnaire.askQuestion({
    id: `person:${layoutKey}`,
    kind: 'person',
    options: [...options, { value: EVERYONE }],
  });
  return rowsByName.get(answer) ?? rows.filter(getName);
}
