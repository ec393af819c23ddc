import { useTheme } from 'react-native-paper';

import { IconTile } from '../../components/IconTile.js';
import { getAccentColor } from '../../constants/colors.js';

export function TypeIconTile({ eventType }) {
  const theme = useTheme();
  return <IconTile icon={eventType.icon} color={getAccentColor(theme, eventType.color)} />;
}
