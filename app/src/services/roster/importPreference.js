// What the user chose in earlier imports. It is private, because an answer can hold a person's name.
import { createPutChange } from '@daymoon/domain';
import { getReusableAnswers } from '@daymoon/domain/import';

const PREFERENCE_ID = 'rosterImport';
const MAX_ANSWER_COUNT = 300;

/** Returns `{ answers, calendarId?, typeId? }`. */
export function getImportPreference(store) {
  return { answers: {}, ...store.getRecord('preferences', PREFERENCE_ID)?.value };
}

export function planImportPreference(store, { questions }, { calendarId, eventType }) {
  const allAnswers = { ...getImportPreference(store).answers, ...getReusableAnswers(questions) };
  const answers = Object.fromEntries(Object.entries(allAnswers).slice(-MAX_ANSWER_COUNT));
  const value = { answers, calendarId, typeId: eventType.id };
  return [createPutChange('preferences', { id: PREFERENCE_ID, value })];
}
