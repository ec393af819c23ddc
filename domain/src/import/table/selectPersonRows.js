import { groupBy } from '../../collections.js';
import { hashValues } from '../importKeys.js';
import { foldText } from './text.js';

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

  const id = `person:${layoutKey}`;
  // If the user chose another name before, the only name in this file may be a colleague's.
  const givenAnswer = questionnaire.getGivenAnswer(id);
  if (rowsByName.size === 1 && (!givenAnswer || rowsByName.has(givenAnswer))) return rows.filter(getName);

  const options = [...rowsByName].map(([value, [firstRow]]) => ({ value, label: getName(firstRow) }));
  // The hash keeps a remembered "all rows" from applying to a file with other names.
  if (options.length > 1) options.push({ value: `all:${hashValues([...rowsByName.keys()].sort())}` });
  const answer = questionnaire.askQuestion({ id, kind: 'person', options });
  return rowsByName.get(answer) ?? rows.filter(getName);
}
