import { minutesInDay } from 'date-fns/constants';

import { WORK_CALENDAR_ID } from '../records/builtInRecords.js';
import { getTemplateDurationMinutes, getTemplatePaidMinutes, isNightTemplate } from './templates.js';

/** One character per day: a key of `SHIFT_ROLES`, or `-` for a day off. */
const PATTERNS_BY_PRESET_ID = {
  twoTwoFour: 'DDNN----',
  fourOnFourOff: 'DDDD----',
  twentyFourFortyEight: 'F--',
  fortyEightNinetySix: 'FF----',
  pitman: 'DD--DDD--DD---',
  dupont: 'NNNN---DDD-NNN---DDDD-------',
};

export const ROTATION_PRESET_IDS = Object.keys(PATTERNS_BY_PRESET_ID);

/** Accepts 12 hours with the break inside them or on top of them. */
function isTwelveHours(template) {
  return [getTemplateDurationMinutes(template), getTemplatePaidMinutes(template)].includes(minutesInDay / 2);
}

const SHIFT_ROLES = {
  D: {
    isMatch: (template) => isTwelveHours(template) && !isNightTemplate(template),
    defaults: { label: 'Day 12 h', startTime: '07:00', endTime: '19:00', breakMinutes: 30, color: null },
  },
  N: {
    isMatch: (template) => isTwelveHours(template) && isNightTemplate(template),
    defaults: { label: 'Night 12 h', startTime: '19:00', endTime: '07:00', breakMinutes: 30, color: null },
  },
  F: {
    isMatch: (template) => getTemplateDurationMinutes(template) === minutesInDay,
    defaults: { label: '24 h', startTime: '07:00', endTime: '07:00', breakMinutes: 0, color: '#D32F2F' },
  },
};

/**
 * Returns `{ shiftTemplateIds, newTemplates }` for a preset. Existing `templates` are matched by
 * their times, never by id or label; `newTemplates` are the unsaved ones that the preset lacks.
 */
export function resolveRotationPreset(presetId, templates, createId) {
  const newTemplates = [];

  function resolveTemplateId({ isMatch, defaults }) {
    const matchingTemplate = [...templates, ...newTemplates].find(isMatch);
    if (matchingTemplate) return matchingTemplate.id;
    const id = createId();
    newTemplates.push({ ...defaults, id, calendarId: WORK_CALENDAR_ID });
    return id;
  }

  const shiftTemplateIds = Array.from(PATTERNS_BY_PRESET_ID[presetId], (code) =>
    code === '-' ? null : resolveTemplateId(SHIFT_ROLES[code]),
  );
  return { shiftTemplateIds, newTemplates };
}

/** Returns the id of the preset that `pattern` equals, or `undefined`. */
export function findRotationPresetId(pattern) {
  const findCode = (template) => Object.keys(SHIFT_ROLES).find((code) => SHIFT_ROLES[code].isMatch(template));
  const codes = pattern.map((template) => (template ? (findCode(template) ?? '?') : '-')).join('');
  return ROTATION_PRESET_IDS.find((presetId) => PATTERNS_BY_PRESET_ID[presetId] === codes);
}
