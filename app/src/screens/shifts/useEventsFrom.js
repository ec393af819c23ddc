import { MAX_DATE } from '@daymoon/domain';
import { useMemo } from 'react';

import { useSnapshot } from '../../contexts/StoreContext.js';

/** Returns every series and at least the single events from `startDate` on. `source` has `findEvents`. */
export function findEventsFrom(source, startDate) {
  return source.findEvents({ startDate, endDate: MAX_DATE });
}

export function useEventsFrom(startDate) {
  const snapshot = useSnapshot('events');
  return useMemo(() => findEventsFrom(snapshot, startDate), [snapshot, startDate]);
}
