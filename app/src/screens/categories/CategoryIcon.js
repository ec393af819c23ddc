import { useTheme } from 'react-native-paper';

import { IconTile } from '../../components/IconTile.js';
import { getAccentColor } from '../../constants/colors.js';

/** `category` is an event type or a calendar. */
export function CategoryIcon({ category }) {
  const theme = useTheme();
  return <IconTile icon={category.icon ?? 'calendar'} color={getAccentColor(theme, category.color)} />;
}
