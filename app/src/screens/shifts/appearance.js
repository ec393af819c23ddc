import { isNightShift, isNightTemplate } from '@daymoon/domain';

import { getShiftAppearance } from '../../constants/colors.js';

export function getTemplateAppearance(theme, template) {
  return getShiftAppearance(theme, { isNight: isNightTemplate(template), color: template.color });
}

/** Returns `{ icon, backgroundColor, textColor }` for a shift or time off. */
export function getOccurrenceAppearance(theme, occurrence, templates) {
  const { timeOffKind, shiftTemplateId } = occurrence.event;
  if (timeOffKind) {
    return { icon: 'beach', backgroundColor: theme.colors.freeTime, textColor: theme.colors.onFreeTime };
  }
  const template = templates.find(({ id }) => id === shiftTemplateId);
  return getShiftAppearance(theme, { isNight: isNightShift(occurrence), color: template?.color });
}
