import { getPeriodMarks, listPredictedFlowDates, PERIOD_TYPE_ID } from '@daymoon/domain';
import { useMemo } from 'react';

import { useClock } from '../../contexts/ClockContext.js';
import { useEnabledLogs } from './useEnabledLogs.js';

/** Returns a Map of date to `'logged'` or `'predicted'`, from `startDate` up to the exclusive `endDate`. */
export function usePeriodMarks({ startDate, endDate }) {
  const periodLogs = useEnabledLogs(PERIOD_TYPE_ID);
  const { today } = useClock();
  const predictedDates = useMemo(() => listPredictedFlowDates(periodLogs, today), [periodLogs, today]);

  return useMemo(
    () => getPeriodMarks({ periodLogs, predictedDates }, { startDate, endDate }),
    [periodLogs, predictedDates, startDate, endDate],
  );
}
