import { useMemo } from 'react';

import { useClock } from '../../../contexts/ClockContext.js';
import { useSettings } from '../../../contexts/StoreContext.js';

/** Returns the options of `findCommonFreeSlots`, without `dates`. */
export function useFreeTimeOptions(earliestStartMs) {
  const { timeZone } = useClock();
  const { freeWindowStart, freeWindowEnd, sleepAfterNightsEnabled } = useSettings();
  return useMemo(
    () => ({ timeZone, freeWindowStart, freeWindowEnd, sleepAfterNightsEnabled, earliestStartMs }),
    [timeZone, freeWindowStart, freeWindowEnd, sleepAfterNightsEnabled, earliestStartMs],
  );
}
