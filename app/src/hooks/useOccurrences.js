import { expandEvents, filterVisibleEvents, getWindow } from '@daymoon/domain';
import { useMemo } from 'react';

import { useClock } from '../contexts/ClockContext.js';
import { useRecords, useSnapshot } from '../contexts/StoreContext.js';

/** Returns the occurrences of enabled types from `startDate` up to the exclusive `endDate`. */
export function useOccurrences({ startDate, endDate }) {
  const { findEvents } = useSnapshot('events');
  const eventTypes = useRecords('eventTypes');
  const { timeZone } = useClock();

  return useMemo(() => {
    const range = { startDate, endDate };
    return expandEvents(filterVisibleEvents(findEvents(range), eventTypes), getWindow(range, timeZone));
  }, [findEvents, eventTypes, startDate, endDate, timeZone]);
}
