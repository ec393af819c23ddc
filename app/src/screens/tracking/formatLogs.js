import { BUILT_IN_SYMPTOMS, truncateText } from '@daymoon/domain';

import { joinDetails } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const MAX_NOTE_PREVIEW_LENGTH = 200;

function getNotePreview({ note }) {
  return note && truncateText(note.split('\n')[0], MAX_NOTE_PREVIEW_LENGTH);
}

export function formatSymptom(symptom) {
  return BUILT_IN_SYMPTOMS.includes(symptom) ? t(`tracking.symptoms.${symptom}`) : symptom;
}

export function formatMood(mood) {
  return t(`tracking.moods.${mood}`);
}

/** Returns a line such as "Medium flow · Cramps, Tired", followed by the first line of the note. */
export function formatPeriodLog(log) {
  return joinDetails([
    log.symptomsOnly ? t('tracking.period.symptomsOnly') : log.flow && t(`tracking.flowDetails.${log.flow}`),
    [...log.symptoms.map(formatSymptom), ...log.moods.map(formatMood)].join(', '),
    getNotePreview(log),
  ]);
}

/** Returns a line such as "Type 4", followed by the first line of the note. */
export function formatPoopLog(log) {
  return joinDetails([t('tracking.poop.type', { bristol: log.bristol }), getNotePreview(log)]);
}
