import { getHealthLogTypeIds, PERIOD_TYPE_ID, POOP_TYPE_ID } from '@daymoon/domain';
import { useMemo } from 'react';

import { useEnabledLogs } from './useEnabledLogs.js';

/** Returns a Map of date to the ids of the enabled health types that have a log on it. */
export function useHealthLogTypeIds({ startDate, endDate }) {
  const periodLogs = useEnabledLogs(PERIOD_TYPE_ID);
  const poopLogs = useEnabledLogs(POOP_TYPE_ID);

  return useMemo(
    () => getHealthLogTypeIds({ periodLogs, poopLogs }, { startDate, endDate }),
    [periodLogs, poopLogs, startDate, endDate],
  );
}
