import { isNightShift, isShift } from '@daymoon/domain';
import { useTheme } from 'react-native-paper';

import { getBadgeColors, getShiftAppearance } from '../../constants/colors.js';
import { useRecordsById } from '../../contexts/StoreContext.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { t } from '../../i18n/index.js';

export const TIME_OFF_ICONS = { vacation: 'beach', sick: 'thermometer' };

/** Returns `getAppearance(occurrence)`, which is `{ icon, backgroundColor, textColor }`, and `formatTimes`. */
export function useOccurrenceDisplay() {
  const theme = useTheme();
  const templatesById = useRecordsById('shiftTemplates');
  const typesById = useRecordsById('eventTypes');
  const { formatInterval } = useTimeFormat();

  function getAppearance(occurrence) {
    const { event } = occurrence;
    if (isShift(event)) {
      const color = templatesById.get(event.shiftTemplateId)?.color;
      return getShiftAppearance(theme, { isNight: isNightShift(occurrence), color });
    }
    if (event.timeOffKind) {
      const { freeTime, onFreeTime } = theme.colors;
      return { icon: TIME_OFF_ICONS[event.timeOffKind], backgroundColor: freeTime, textColor: onFreeTime };
    }
    const { icon = 'calendar', color = theme.colors.primary } = typesById.get(event.typeId) ?? {};
    return { icon, ...getBadgeColors(theme, color) };
  }

  return {
    getAppearance,
    formatTimes: (occurrence) => (occurrence.event.allDay ? t('roster.allDay') : formatInterval(occurrence)),
  };
}
