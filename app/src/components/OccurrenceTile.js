import { isShift } from '@daymoon/domain';
import { useTheme } from 'react-native-paper';

import { getAccentColor } from '../constants/colors.js';
import { useRecord, useRecordsById } from '../contexts/StoreContext.js';
import { IconTile } from './IconTile.js';
import { getWorkAppearance } from './workAppearance.js';

/** The icon of a shift, of time off or of an event's type. */
export function OccurrenceTile({ occurrence }) {
  const theme = useTheme();
  const { event } = occurrence;
  const eventType = useRecord('eventTypes', event.typeId);
  const templatesById = useRecordsById('shiftTemplates');

  if (isShift(event) || event.timeOffKind) {
    const { icon, backgroundColor, textColor } = getWorkAppearance(theme, occurrence, templatesById);
    return <IconTile icon={icon} color={textColor} backgroundColor={backgroundColor} />;
  }
  if (!eventType) return <IconTile icon="calendar" color={theme.colors.onSurfaceVariant} />;
  return <IconTile icon={eventType.icon} color={getAccentColor(theme, eventType.color)} />;
}
