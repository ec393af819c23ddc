import {
  createTextInputSchema,
  dateSchema,
  findPatternOverlapIndex,
  findRotationPresetId,
  getRotationPattern,
  rotationSchema,
  titleSchema,
} from '@daymoon/domain';

import { t } from '../../../i18n/index.js';

const fieldsSchema = rotationSchema
  .pick({ calendarId: true, shiftTemplateIds: true, firstDate: true, lastDate: true })
  .extend({ customName: createTextInputSchema(titleSchema).nullable(), fromDate: dateSchema.nullable() });

function findPatternError(pattern) {
  if (!pattern.some(Boolean)) return t('shifts.rotation.noShiftError');
  const index = findPatternOverlapIndex(pattern);
  if (index === -1) return null;
  return t('shifts.rotation.overlapError', {
    number: index + 1,
    nextNumber: ((index + 1) % pattern.length) + 1,
  });
}

/** `customName` is `null` while the name follows the pattern, and `fromDate` until the user selects one. */
export function createRotationFormSchema(templates) {
  return fieldsSchema.superRefine(({ shiftTemplateIds, firstDate, lastDate }, context) => {
    const message = findPatternError(getRotationPattern(shiftTemplateIds, templates));
    if (message) context.addIssue({ code: 'custom', path: ['shiftTemplateIds'], message });
    if (lastDate && lastDate < firstDate) {
      context.addIssue({ code: 'custom', path: ['lastDate'], message: t('shifts.rotation.lastDateError') });
    }
  });
}

export function getDefaultRotationName(pattern) {
  const presetId = findRotationPresetId(pattern);
  return presetId
    ? t(`shifts.rotation.presets.${presetId}.name`)
    : t('shifts.rotation.defaultName', { count: pattern.length });
}
