import { isNightTemplate, TIME_OFF_KINDS } from '@daymoon/domain';
import { useTheme } from 'react-native-paper';

import { IconTile } from '../../components/IconTile.js';
import { getTimeOffAppearance } from '../../components/workAppearance.js';
import { getShiftAppearance } from '../../constants/colors.js';

const ICONS_BY_VALUE = { off: 'home-outline', allDay: 'briefcase-outline' };

function getOptionAppearance(theme, option) {
  const { value, shiftTemplate } = option;
  if (value in ICONS_BY_VALUE)
    return { icon: ICONS_BY_VALUE[value], textColor: theme.colors.onSurfaceVariant };
  if (TIME_OFF_KINDS.includes(value)) return getTimeOffAppearance(theme, value);
  return getShiftAppearance(theme, {
    isNight: isNightTemplate(shiftTemplate ?? option),
    color: shiftTemplate?.color,
  });
}

/** The picture of one possible meaning of a shift code or a time range. */
export function OptionTile({ option }) {
  const { icon, textColor, backgroundColor } = getOptionAppearance(useTheme(), option);
  return <IconTile icon={icon} color={textColor} backgroundColor={backgroundColor} />;
}
