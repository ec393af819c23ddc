import { WORK_TYPE_ID } from '@daymoon/domain';
import { useTheme } from 'react-native-paper';

import { getWorkAppearance } from '../../components/workAppearance.js';
import { getBadgeColors } from '../../constants/colors.js';
import { useRecordsById } from '../../contexts/StoreContext.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { t } from '../../i18n/index.js';

/** Returns `getAppearance(occurrence)`, which is `{ icon, backgroundColor, textColor }`, and `formatTimes`. */
export function useOccurrenceDisplay() {
  const theme = useTheme();
  const templatesById = useRecordsById('shiftTemplates');
  const typesById = useRecordsById('eventTypes');
  const { formatInterval } = useTimeFormat();

  function getAppearance(occurrence) {
    const { event } = occurrence;
    if (event.typeId === WORK_TYPE_ID) return getWorkAppearance(theme, occurrence, templatesById);
    const { icon = 'calendar', color = theme.colors.primary } = typesById.get(event.typeId) ?? {};
    return { icon, ...getBadgeColors(theme, color) };
  }

  return {
    getAppearance,
    formatTimes: (occurrence) => (occurrence.event.allDay ? t('roster.allDay') : formatInterval(occurrence)),
  };
}
