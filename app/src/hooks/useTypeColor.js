import { useTheme } from 'react-native-paper';

import { getAccentColor } from '../constants/colors.js';
import { useRecord } from '../contexts/StoreContext.js';

/** Returns the accent colour of a type, resolved for the theme. */
export function useTypeColor(typeId) {
  const theme = useTheme();
  const eventType = useRecord('eventTypes', typeId);
  return eventType ? getAccentColor(theme, eventType.color) : theme.colors.primary;
}
