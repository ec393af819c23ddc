import { countDaysBetween, fromEpochDay } from '../time/dates.js';
import { groupDatesIntoRuns } from './streaks.js';

/** The flows that start or continue a period. */
export const PERIOD_FLOWS = ['light', 'medium', 'heavy'];

// Two consecutive days without flow end a period.
const MAX_PERIOD_GAP_DAYS = 1;

export function hasPeriodFlow({ flow, symptomsOnly }) {
  return !symptomsOnly && PERIOD_FLOWS.includes(flow);
}

/** Lists `{ startDate, lastDate, periodDays }` for each period, oldest first. `lastDate` is inclusive. */
export function listPeriods(periodLogs) {
  const flowDates = periodLogs.filter(hasPeriodFlow).map(({ date }) => date);
  return groupDatesIntoRuns(flowDates, MAX_PERIOD_GAP_DAYS).map(({ firstDay, lastDay }) => ({
    startDate: fromEpochDay(firstDay),
    lastDate: fromEpochDay(lastDay),
    periodDays: lastDay - firstDay + 1,
  }));
}

/** Returns whether flow on `today` would still belong to `period`. */
export function canPeriodContinue(period, today) {
  return countDaysBetween(period.lastDate, today) - 1 <= MAX_PERIOD_GAP_DAYS;
}

/** Returns the 1-based position of `date` in its period, or `null` outside every period. */
export function getPeriodDayNumber(periodLogs, date) {
  const period = listPeriods(periodLogs).find(
    ({ startDate, lastDate }) => startDate <= date && date <= lastDate,
  );
  return period ? countDaysBetween(period.startDate, date) + 1 : null;
}
