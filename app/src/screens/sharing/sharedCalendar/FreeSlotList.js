import { isAfterLastEvent } from '@daymoon/domain';

import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/Section.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { t } from '../../../i18n/index.js';
import { FreeSlotRow } from '../freeTime/FreeSlotRow.js';

function getEmptyTexts({ startDate, endDate }, today) {
  if (endDate <= today) {
    return { title: t('sharing.freeSlots.weekOver'), subtitle: t('sharing.freeSlots.pastHint') };
  }
  return {
    title: t(startDate <= today ? 'sharing.freeSlots.noneLeft' : 'sharing.freeSlots.none'),
    subtitle: t('sharing.freeSlots.noneHint'),
  };
}

/** Lists the week's remaining common `slots`. */
export function FreeSlotList({ slots, schedule, range }) {
  const { today } = useClock();
  return (
    <RowGroup title={t('sharing.freeSlots.title')}>
      {slots.length === 0 && <ListRow icon="calendar-blank-outline" {...getEmptyTexts(range, today)} />}
      {slots.map((slot) => (
        <FreeSlotRow key={slot.startMs} slot={slot} isTentative={isAfterLastEvent(slot.date, schedule)} />
      ))}
    </RowGroup>
  );
}
