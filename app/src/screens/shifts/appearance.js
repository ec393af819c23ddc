import { isNightTemplate } from '@daymoon/domain';

import { getShiftAppearance } from '../../constants/colors.js';

export function getTemplateAppearance(theme, template) {
  return getShiftAppearance(theme, { isNight: isNightTemplate(template), color: template.color });
}
