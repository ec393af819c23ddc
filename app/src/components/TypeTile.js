import { useTheme } from 'react-native-paper';

import { getAccentColor } from '../constants/colors.js';
import { IconTile } from './IconTile.js';

export function TypeTile({ eventType }) {
  return <IconTile icon={eventType.icon} color={getAccentColor(useTheme(), eventType.color)} />;
}
