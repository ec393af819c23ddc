import { addDaysToDate, planDayOff, planShiftRemoval, TIME_OFF_KINDS } from '@daymoon/domain';
import { useState } from 'react';
import { Divider, useTheme } from 'react-native-paper';

import { IconTile } from '../../../components/IconTile.js';
import { ListRow } from '../../../components/ListRow.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { getTimeOffAppearance } from '../../../components/workAppearance.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useStore } from '../../../contexts/StoreContext.js';
import { useCommit } from '../../../hooks/useCommit.js';
import { formatShortDate } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

/** `onSelect` receives the function that saves the choice. */
export function DayOffOptions({ occurrence, onSelect }) {
  const theme = useTheme();
  const store = useStore();
  const commit = useCommit();
  const { today, timeZone } = useClock();
  const [isPaid, setIsPaid] = useState(true);
  const { date } = occurrence;

  function saveDayOff(kind) {
    const findEvents = () => store.findEvents({ startDate: date, endDate: addDaysToDate(date, 1) });
    commit((context) => planDayOff({ occurrence, kind, isPaid, events: findEvents(), timeZone }, context), {
      message: t(`shifts.swap.${kind}.saved`, { date: formatShortDate(date, today) }),
      canUndo: true,
    });
  }

  function removeShift() {
    commit((context) => planShiftRemoval(occurrence, context), {
      message: t('shifts.swap.removed'),
      canUndo: true,
    });
  }

  function renderKind(kind) {
    const { icon, textColor, backgroundColor } = getTimeOffAppearance(theme, kind);
    return (
      <ListRow
        key={kind}
        left={<IconTile icon={icon} color={textColor} backgroundColor={backgroundColor} />}
        title={t(`shifts.swap.${kind}.title`)}
        subtitle={t(`shifts.swap.${kind}.hint`)}
        accessory={null}
        onPress={() => onSelect(() => saveDayOff(kind))}
      />
    );
  }

  return (
    <>
      <SwitchRow
        title={t('shifts.swap.keepPaid')}
        subtitle={t('shifts.swap.keepPaidHint')}
        isOn={isPaid}
        onChange={setIsPaid}
      />
      {TIME_OFF_KINDS.map(renderKind)}
      <Divider horizontalInset />
      <ListRow
        left={<IconTile icon="calendar-remove-outline" color={theme.colors.onSurfaceVariant} />}
        title={t('shifts.swap.remove')}
        subtitle={t('shifts.swap.removeHint')}
        accessory={null}
        onPress={() => onSelect(removeShift)}
      />
    </>
  );
}
