import { isNightTemplate } from '@daymoon/domain';
import { useTheme } from 'react-native-paper';

import { IconTile } from '../../components/IconTile.js';
import { getShiftAppearance } from '../../constants/colors.js';
import { TIME_OFF_ICONS } from './useOccurrenceDisplay.js';

const ICONS_BY_VALUE = { ...TIME_OFF_ICONS, off: 'home-outline', allDay: 'briefcase-outline' };

/** The picture of one possible meaning of a shift code or a time range. */
export function OptionTile({ option }) {
  const theme = useTheme();
  if (option.value in ICONS_BY_VALUE) {
    return <IconTile icon={ICONS_BY_VALUE[option.value]} color={theme.colors.onSurfaceVariant} />;
  }
  const times = option.shiftTemplate ?? option;
  const { icon, textColor, backgroundColor } = getShiftAppearance(theme, {
    isNight: isNightTemplate(times),
    color: times.color,
  });
  return <IconTile icon={icon} color={textColor} backgroundColor={backgroundColor} />;
}
