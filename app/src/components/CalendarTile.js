import { HABITS_CALENDAR_ID, WORK_CALENDAR_ID } from '@daymoon/domain';
import { useTheme } from 'react-native-paper';

import { getAccentColor } from '../constants/colors.js';
import { IconTile } from './IconTile.js';

const ICONS_BY_CALENDAR_ID = new Map([
  [WORK_CALENDAR_ID, 'briefcase'],
  ['personal', 'account-heart'],
  [HABITS_CALENDAR_ID, 'check-circle'],
]);

export function CalendarTile({ calendarId, color }) {
  const icon = ICONS_BY_CALENDAR_ID.get(calendarId) ?? 'calendar';
  return <IconTile icon={icon} color={getAccentColor(useTheme(), color)} />;
}
