import { findFreeSlotsInRange, getFreeTimeInputRange } from '@daymoon/domain';
import { useMemo } from 'react';

import { useOccurrences } from '../../../hooks/useOccurrences.js';
import { useFreeTimeOptions } from './useFreeTimeOptions.js';
import { useSharedSchedules } from './useSharedSchedules.js';

/**
 * Compares the user's calendar with one owner's. Returns `{ schedule, ownOccurrences, freeSlots }`
 * and the status of `useSharedSchedules`. While `schedule` is unknown there are no free slots.
 */
export function useCommonFreeTime(owner, range, earliestStartMs) {
  const { startDate, endDate } = range;
  const owners = useMemo(() => [owner], [owner]);
  const { schedules, ...status } = useSharedSchedules(owners, range);
  const ownOccurrences = useOccurrences(getFreeTimeInputRange(range));
  const options = useFreeTimeOptions(earliestStartMs);
  const schedule = schedules?.[0];

  const freeSlots = useMemo(() => {
    if (!schedule) return [];
    return findFreeSlotsInRange(
      [...ownOccurrences, ...schedule.occurrences],
      { startDate, endDate },
      options,
    );
  }, [schedule, ownOccurrences, startDate, endDate, options]);

  return { schedule, ownOccurrences, freeSlots, ...status };
}
