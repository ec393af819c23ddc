import { addDaysToDate, countDaysBetween } from '../time/dates.js';
import { canPeriodContinue, listPeriods } from './periods.js';

export const MIN_CYCLE_DAYS = 15;
export const MAX_CYCLE_DAYS = 60;

const AVERAGED_CYCLE_COUNT = 6;

function getRecentAverage(values) {
  const recentValues = values.slice(-AVERAGED_CYCLE_COUNT);
  if (recentValues.length === 0) return null;
  return recentValues.reduce((sum, value) => sum + value) / recentValues.length;
}

function listCompletedCycles(periods) {
  return periods.slice(0, -1).map(({ startDate, periodDays }, index) => {
    const cycleDays = countDaysBetween(startDate, periods[index + 1].startDate);
    return {
      startDate,
      periodDays,
      cycleDays,
      isOutlier: cycleDays < MIN_CYCLE_DAYS || cycleDays > MAX_CYCLE_DAYS,
    };
  });
}

/**
 * Summarizes the logs up to `today`. The averages are not rounded, and an unknown value is `null`.
 * `cycleDay` is 1 on `lastStartDate`. `daysUntilPrediction` is negative once the prediction has passed.
 * `recentCycles` lists `{ startDate, periodDays, cycleDays, isOutlier }`, newest first.
 */
export function getCycleInsights(periodLogs, today) {
  const periods = listPeriods(periodLogs.filter(({ date }) => date <= today));
  const completedPeriods = periods.filter((period) => !canPeriodContinue(period, today));
  const cycles = listCompletedCycles(periods);
  const averageCycleDays = getRecentAverage(
    cycles.filter(({ isOutlier }) => !isOutlier).map(({ cycleDays }) => cycleDays),
  );
  const lastStartDate = periods.at(-1)?.startDate ?? null;
  const predictedStartDate = averageCycleDays && addDaysToDate(lastStartDate, Math.round(averageCycleDays));

  return {
    averageCycleDays,
    averagePeriodDays: getRecentAverage(completedPeriods.map(({ periodDays }) => periodDays)),
    predictedStartDate,
    daysUntilPrediction: predictedStartDate && countDaysBetween(today, predictedStartDate),
    lastStartDate,
    cycleDay: lastStartDate && countDaysBetween(lastStartDate, today) + 1,
    isPeriodInProgress: completedPeriods.length < periods.length,
    recentCycles: cycles.slice(-AVERAGED_CYCLE_COUNT).reverse(),
  };
}
