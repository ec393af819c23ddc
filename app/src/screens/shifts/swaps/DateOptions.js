import { createDateSwap, getMonth, getMonthRange, getOccurrenceKey, getZonedDate } from '@daymoon/domain';
import { useState } from 'react';

import { useClock } from '../../../contexts/ClockContext.js';
import { useRecords } from '../../../contexts/StoreContext.js';
import { useOccurrences } from '../../../hooks/useOccurrences.js';
import { formatShortDate } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { ShiftMonth } from '../ShiftMonth.js';
import { useShiftSwap } from './useShiftSwap.js';

/** `onSelect` receives the function that saves the choice, or nothing for the shift's own date. */
export function DateOptions({ occurrence, onSelect }) {
  const { today, timeZone } = useClock();
  const templates = useRecords('shiftTemplates');
  const saveSwap = useShiftSwap(occurrence);
  const [month, setMonth] = useState(getMonth(occurrence.date));
  const otherOccurrences = useOccurrences(getMonthRange(month)).filter(
    (other) => getOccurrenceKey(other) !== getOccurrenceKey(occurrence),
  );

  function selectDate(date) {
    const message = t('shifts.swap.moved', { date: formatShortDate(date, today) });
    if (date === getZonedDate(occurrence.startMs, timeZone)) onSelect();
    else onSelect(() => saveSwap(createDateSwap(occurrence, date, timeZone), message));
  }

  return (
    <ShiftMonth
      month={month}
      onChangeMonth={setMonth}
      selectedShifts={[occurrence]}
      occurrences={otherOccurrences}
      templates={templates}
      onPressDate={selectDate}
    />
  );
}
