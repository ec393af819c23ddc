import { z } from 'zod';

import { createPutChange } from '../records/changes.js';
import { createTextInputSchema, dateSchema, noteTextSchema, timeSchema } from '../records/fields.js';
import { poopLogSchema } from '../records/privateSchemas.js';
import { addDaysToDate, countDaysBetween } from '../time/dates.js';
import { getZonedDate, getZonedTime, toInstantMs, toIsoString } from '../time/zones.js';
import { getRecentRange, getStreaks, RECENT_DAY_COUNT } from './streaks.js';

export const BRISTOL_TYPES = [1, 2, 3, 4, 5, 6, 7];

export const poopLogFormSchema = z.object({
  date: dateSchema,
  time: timeSchema,
  bristol: poopLogSchema.shape.bristol,
  note: createTextInputSchema(noteTextSchema),
});

/** Returns the log's date in the zone where it was made. */
export function getPoopLogDate({ at, tz }) {
  return getZonedDate(Date.parse(at), tz);
}

/** Returns the log's wall time in the zone where it was made. */
export function getPoopLogTime({ at, tz }) {
  return getZonedTime(Date.parse(at), tz);
}

/** Lists the logs dated from `startDate` up to the exclusive `endDate`, oldest first. */
export function listPoopLogsInRange(poopLogs, { startDate, endDate }) {
  // The margin of one day covers every UTC offset, and avoids a zone conversion for most logs.
  const minInstant = addDaysToDate(startDate, -1);
  const maxInstant = addDaysToDate(endDate, 1);
  return poopLogs
    .filter((log) => {
      if (log.at < minInstant || log.at >= maxInstant) return false;
      const date = getPoopLogDate(log);
      return date >= startDate && date < endDate;
    })
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

/**
 * Returns the Poop card's figures, or `null` without a log in the last 30 days. `bristolCounts` has
 * one count per Bristol type. `usualBristol` is the most frequent type; a tie takes the latest one used.
 */
export function getPoopStats(poopLogs, today) {
  const recentTypes = listPoopLogsInRange(poopLogs, getRecentRange(today)).map(({ bristol }) => bristol);
  if (recentTypes.length === 0) return null;

  const dates = poopLogs.map(getPoopLogDate);
  const firstDate = dates.reduce((earliest, date) => (date < earliest ? date : earliest));
  const trackedDayCount = Math.min(countDaysBetween(firstDate, today) + 1, RECENT_DAY_COUNT);
  const bristolCounts = BRISTOL_TYPES.map((type) => recentTypes.filter((bristol) => bristol === type).length);
  const maxCount = Math.max(...bristolCounts);

  return {
    entriesPerDay: recentTypes.length / trackedDayCount,
    streakDays: getStreaks(dates, today).currentDays,
    bristolCounts,
    usualBristol: recentTypes.findLast((bristol) => bristolCounts[bristol - 1] === maxCount) ?? null,
  };
}

/**
 * Stores `values`, which match `poopLogFormSchema`. An edit of `storedLog` stays in that log's zone,
 * and keeps its instant unless the date or time changed, because a repeated hour has two instants.
 */
export function planPoopLogSave({ values, storedLog, timeZone }, { createId }) {
  const { date, time, bristol, note } = values;
  const tz = storedLog?.tz ?? timeZone;
  const hasSameTime = storedLog && date === getPoopLogDate(storedLog) && time === getPoopLogTime(storedLog);
  const at = hasSameTime ? storedLog.at : toIsoString(toInstantMs(date, time, tz));
  return [
    createPutChange('poopLogs', { id: storedLog?.id ?? createId(), at, tz, bristol, note: note || null }),
  ];
}
