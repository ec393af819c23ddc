import { addDaysToDate, toEpochDay } from '../time/dates.js';

export const RECENT_DAY_COUNT = 30;

/** Returns the `RECENT_DAY_COUNT` days that end with `today`, with an exclusive `endDate`. */
export function getRecentRange(today) {
  return { startDate: addDaysToDate(today, 1 - RECENT_DAY_COUNT), endDate: addDaysToDate(today, 1) };
}

/**
 * Groups `dates`, in any order, into ascending runs `{ firstDay, lastDay }` of inclusive epoch days.
 * A run continues across at most `maxGapDays` consecutive missing days.
 */
export function groupDatesIntoRuns(dates, maxGapDays) {
  const runs = [];
  for (const day of Int32Array.from(dates.map(toEpochDay)).sort()) {
    const run = runs.at(-1);
    if (run && day - run.lastDay - 1 <= maxGapDays) run.lastDay = day;
    else runs.push({ firstDay: day, lastDay: day });
  }
  return runs;
}

/** Returns `{ currentDays, longestDays }`. The current streak ends today or yesterday; later dates are ignored. */
export function getStreaks(dates, today) {
  const elapsedDates = dates.filter((date) => date <= today);
  const runs = groupDatesIntoRuns(elapsedDates, 0);
  const runLengths = runs.map(({ firstDay, lastDay }) => lastDay - firstDay + 1);
  const isLastRunCurrent = runs.length > 0 && runs.at(-1).lastDay >= toEpochDay(today) - 1;
  return {
    currentDays: isLastRunCurrent ? runLengths.at(-1) : 0,
    longestDays: runLengths.reduce((longest, length) => Math.max(longest, length), 0),
  };
}
