import { isNightShift, isNightTemplate } from '@daymoon/domain';

import { getShiftAppearance } from '../constants/colors.js';
import { t } from '../i18n/index.js';

const TIME_OFF_ICONS = { vacation: 'beach', sick: 'medical-bag' };

export function getTemplateAppearance(theme, template) {
  return getShiftAppearance(theme, { isNight: isNightTemplate(template), color: template.color });
}

export function getTimeOffAppearance({ colors }, timeOffKind) {
  return {
    icon: TIME_OFF_ICONS[timeOffKind],
    backgroundColor: colors.freeTime,
    textColor: colors.onFreeTime,
  };
}

/** Returns `{ icon, backgroundColor, textColor }` for an occurrence of a shift or of time off. */
export function getWorkAppearance(theme, occurrence, templatesById) {
  const { timeOffKind, shiftTemplateId } = occurrence.event;
  if (timeOffKind) return getTimeOffAppearance(theme, timeOffKind);
  const color = templatesById.get(shiftTemplateId)?.color;
  return getShiftAppearance(theme, { isNight: isNightShift(occurrence), color });
}

/** Returns "Night shift" for a shift whose title is its label "Night", and any other title unchanged. */
export function getShiftName({ title, shiftLabel }) {
  return title === shiftLabel && !/shift/i.test(title) ? t('calendar.shiftName', { label: title }) : title;
}
