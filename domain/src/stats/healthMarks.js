// What the calendar draws for health logs. A `range` has an exclusive `endDate`.
import { PERIOD_TYPE_ID, POOP_TYPE_ID } from '../records/builtInRecords.js';
import { addDaysToDate, isDateInRange, listDates } from '../time/dates.js';
import { getCycleInsights } from './cycleInsights.js';
import { hasPeriodFlow } from './periods.js';
import { getPoopLogDate, listPoopLogsInRange } from './poopLogs.js';

const PREDICTED_PERIOD_COUNT = 6;

function listPredictedStartDates({ predictedStartDate, daysUntilPrediction, averageCycleDays }) {
  // Later starts depend on the overdue one, so they are unknown.
  const length = daysUntilPrediction < 0 ? 1 : PREDICTED_PERIOD_COUNT;
  return Array.from({ length }, (_, index) =>
    addDaysToDate(predictedStartDate, index * Math.round(averageCycleDays)),
  );
}

/** Lists the expected flow dates from `today` on: the rest of a period in progress, then the next periods. */
export function listPredictedFlowDates(periodLogs, today) {
  const insights = getCycleInsights(periodLogs, today);
  if (!insights.predictedStartDate) return [];
  const startDates = listPredictedStartDates(insights);
  if (insights.isPeriodInProgress) startDates.unshift(insights.lastStartDate);
  return startDates
    .flatMap((startDate) =>
      listDates(startDate, addDaysToDate(startDate, Math.round(insights.averagePeriodDays))),
    )
    .filter((date) => date >= today);
}

/** Returns a Map of date to `'logged'` or `'predicted'`. A log overrides the prediction for its date. */
export function getPeriodMarks({ periodLogs, predictedDates }, range) {
  const marksByDate = new Map(
    predictedDates.filter((date) => isDateInRange(date, range)).map((date) => [date, 'predicted']),
  );
  for (const log of periodLogs.filter(({ date }) => isDateInRange(date, range))) {
    if (hasPeriodFlow(log)) marksByDate.set(log.date, 'logged');
    else marksByDate.delete(log.date);
  }
  return marksByDate;
}

/** Returns a Map of date to the ids of the health types that have a log on it. */
export function getHealthLogTypeIds({ periodLogs, poopLogs }, range) {
  const typeIdsByDate = new Map(
    periodLogs.filter(({ date }) => isDateInRange(date, range)).map(({ date }) => [date, [PERIOD_TYPE_ID]]),
  );
  for (const date of new Set(listPoopLogsInRange(poopLogs, range).map(getPoopLogDate))) {
    typeIdsByDate.set(date, [...(typeIdsByDate.get(date) ?? []), POOP_TYPE_ID]);
  }
  return typeIdsByDate;
}
