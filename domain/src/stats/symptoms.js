// A symptom is stored as one of `BUILT_IN_SYMPTOMS`, or as the text that the user typed.
import { z } from 'zod';

import { createPutChange } from '../records/changes.js';
import { nameSchema } from '../records/fields.js';
import { getMonth } from '../time/dates.js';

export const BUILT_IN_SYMPTOMS = ['cramps', 'headache', 'bloating', 'backPain', 'nausea'];
export const CUSTOM_SYMPTOMS_PREFERENCE_ID = 'customSymptoms';

// A restored backup can hold any JSON value as a preference.
const customSymptomsSchema = z.array(nameSchema).catch([]);

/** Ignores case and whitespace, so that "Back pain" equals the built-in `backPain`. */
function getComparisonKey(name) {
  return name.normalize().toLowerCase().replace(/\s/g, '');
}

/** Returns the item of `symptoms` that `text` spells, or `undefined`. */
export function findMatchingSymptom(symptoms, text) {
  return symptoms.find((symptom) => getComparisonKey(symptom) === getComparisonKey(text));
}

/** Reads the remembered symptoms from their preference record, which may be `undefined`. */
export function parseCustomSymptoms(preference) {
  return customSymptomsSchema.parse(preference?.value);
}

export function planCustomSymptomsSave(customSymptoms) {
  return [createPutChange('preferences', { id: CUSTOM_SYMPTOMS_PREFERENCE_ID, value: customSymptoms })];
}

/** Lists the built-in, remembered and selected symptoms once each, in the spelling of the selection. */
export function listSymptomOptions(customSymptoms, selectedSymptoms) {
  const symptoms = [...BUILT_IN_SYMPTOMS, ...customSymptoms, ...selectedSymptoms];
  return [...new Map(symptoms.map((symptom) => [getComparisonKey(symptom), symptom])).values()];
}

function countDaysByName(names) {
  const countsByKey = new Map();
  for (const name of names) {
    const key = getComparisonKey(name);
    countsByKey.set(key, { name, dayCount: (countsByKey.get(key)?.dayCount ?? 0) + 1 });
  }
  return [...countsByKey.values()].sort((first, second) => second.dayCount - first.dayCount);
}

/**
 * Summarizes the logs of `month` up to `today`. `symptoms` and `moods` list `{ name, dayCount }`,
 * most frequent first.
 */
export function getMonthlySymptomSummary(periodLogs, month, today) {
  const monthLogs = periodLogs.filter(({ date }) => date.startsWith(month) && date <= today);
  return {
    symptoms: countDaysByName(monthLogs.flatMap(({ symptoms }) => symptoms)),
    moods: countDaysByName(monthLogs.flatMap(({ moods }) => moods)),
    hasEarlierLogs: periodLogs.some(({ date }) => date < month),
  };
}

/** Returns the latest month with a symptom or mood up to `today`, or the month of `today` if there is none. */
export function getLatestSymptomMonth(periodLogs, today) {
  const dates = periodLogs
    .filter(({ date, symptoms, moods }) => date <= today && (symptoms.length > 0 || moods.length > 0))
    .map(({ date }) => date);
  return getMonth(dates.sort().at(-1) ?? today);
}
