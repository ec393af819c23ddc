import { getDurationMinutes, getZonedDate, isNightShift } from '@daymoon/domain';
import { useTheme } from 'react-native-paper';

import { CalendarTile } from '../../../components/CalendarTile.js';
import { IconTile } from '../../../components/IconTile.js';
import { ListRow } from '../../../components/ListRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { getAccentColor } from '../../../constants/colors.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { formatDate, formatDuration, formatShortDate, joinDetails } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { getSharedTitle, getShiftIcon, isTimedShift } from './sharedOccurrences.js';

function TimeRow({ occurrence }) {
  const { colors } = useTheme();
  const { today, timeZone } = useClock();
  const { formatInterval } = useTimeFormat();
  const firstDate = getZonedDate(occurrence.startMs, timeZone);
  const lastDate = getZonedDate(occurrence.endMs - 1, timeZone);
  const dates =
    firstDate === lastDate
      ? formatDate(firstDate, 'weekdayDayMonth')
      : `${formatShortDate(firstDate, today)} – ${formatShortDate(lastDate, today)}`;
  const times = occurrence.event.allDay
    ? t('sharing.view.allDay')
    : joinDetails([formatInterval(occurrence), formatDuration(getDurationMinutes(occurrence))]);

  return (
    <ListRow
      left={<IconTile icon="clock-outline" color={colors.onSurfaceVariant} />}
      title={dates}
      subtitle={times}
    />
  );
}

function TypeRow({ occurrence }) {
  const theme = useTheme();
  const { event, eventType } = occurrence;
  const shiftKind = t(isNightShift(occurrence) ? 'sharing.view.nightShift' : 'sharing.view.dayShift');
  const icon = getShiftIcon(theme, occurrence) ?? eventType.icon;

  return (
    <ListRow
      left={<IconTile icon={icon} color={getAccentColor(theme, eventType.color)} />}
      title={isTimedShift(occurrence) ? shiftKind : eventType.name}
      subtitle={event.shiftLabel !== event.title && event.shiftLabel}
    />
  );
}

export function SharedEventSheet({ isVisible, occurrence, ownerName, onClose }) {
  const { calendar, eventType } = occurrence;
  const hasDetails = Boolean(eventType.name);

  return (
    <Sheet isVisible={isVisible} isPadded={false} title={getSharedTitle(occurrence)} onClose={onClose}>
      <TimeRow occurrence={occurrence} />
      {hasDetails && <TypeRow occurrence={occurrence} />}
      <ListRow
        left={<CalendarTile calendarId={calendar.id} color={calendar.color} />}
        title={calendar.name}
        subtitle={joinDetails([
          t('sharing.view.calendarOwner', { name: ownerName }),
          !hasDetails && t('sharing.detailLevels.busy'),
        ])}
      />
    </Sheet>
  );
}
