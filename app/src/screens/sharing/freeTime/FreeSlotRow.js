import { getDurationMinutes, getZonedDate } from '@daymoon/domain';
import { useTheme } from 'react-native-paper';

import { Button } from '../../../components/Button.js';
import { IconTile } from '../../../components/IconTile.js';
import { ListRow } from '../../../components/ListRow.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { formatDate, formatDuration, joinDetails } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { useOpenSlotEditor } from './useOpenSlotEditor.js';

function SlotTile({ isAfterNightShift, isTentative }) {
  const { colors } = useTheme();
  if (isTentative) return <IconTile icon="calendar-question" color={colors.onSurfaceVariant} />;
  const icon = isAfterNightShift ? 'sleep' : 'calendar-check';
  return <IconTile icon={icon} color={colors.onFreeTime} backgroundColor={colors.freeTime} />;
}

/** `isTentative` marks a slot after an owner's last entry. */
export function FreeSlotRow({ slot, isTentative }) {
  const { today, timeZone } = useClock();
  const { formatInterval } = useTimeFormat();
  const openSlotEditor = useOpenSlotEditor();
  const startDate = getZonedDate(slot.startMs, timeZone);
  const date = startDate === today ? t('common.today') : formatDate(startDate, 'weekdayDayMonth');
  const times = formatInterval(slot);

  return (
    <ListRow
      left={<SlotTile isAfterNightShift={slot.isAfterNightShift} isTentative={isTentative} />}
      title={date}
      subtitle={joinDetails([
        times,
        formatDuration(getDurationMinutes(slot)),
        slot.isAfterNightShift && t('sharing.freeSlots.afterNight'),
        isTentative && t('sharing.freeSlots.tentative'),
      ])}
    >
      <Button
        mode="contained-tonal"
        accessibilityLabel={t('sharing.freeSlots.planLabel', { date, times })}
        onPress={() => openSlotEditor(slot)}
      >
        {t('sharing.freeSlots.plan')}
      </Button>
    </ListRow>
  );
}
