import { summarizeDays } from '@daymoon/domain';
import { useMemo } from 'react';

import { useClock } from '../../contexts/ClockContext.js';
import { useRecordsById } from '../../contexts/StoreContext.js';
import { useOccurrences } from '../../hooks/useOccurrences.js';

/** Returns the result of `summarizeDays` from `startDate` up to the exclusive `endDate`. */
export function useDaySummaries({ startDate, endDate }) {
  const occurrences = useOccurrences({ startDate, endDate });
  const eventTypesById = useRecordsById('eventTypes');
  const { timeZone } = useClock();

  return useMemo(
    () => summarizeDays(occurrences, { startDate, endDate, timeZone, eventTypesById }),
    [occurrences, startDate, endDate, timeZone, eventTypesById],
  );
}
