import { BUILT_IN_RECORDS } from '../records/builtInRecords.js';
import { getZonedDate } from '../time/zones.js';
import { createQuestionnaire } from './questions.js';
import { RosterBuilder } from './rosterBuilder.js';

/**
 * Returns the state of one parser run. `timeZone` is the device's zone, and `answers` is an object
 * of option values by question id.
 */
export function createParseContext({
  timeZone,
  today = getZonedDate(Date.now(), timeZone),
  answers = {},
  shiftTemplates = BUILT_IN_RECORDS.shiftTemplates,
}) {
  return {
    timeZone,
    today,
    shiftTemplates,
    questionnaire: createQuestionnaire(answers),
    builder: new RosterBuilder(),
  };
}
