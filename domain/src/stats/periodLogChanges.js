// `logsByDate` is a Map of the stored period logs. `firstDate` and `lastDate` are both inclusive.
import { z } from 'zod';

import { createDeleteChange, createPutChange } from '../records/changes.js';
import { createTextInputSchema, dateSchema, noteTextSchema } from '../records/fields.js';
import { periodLogSchema } from '../records/privateSchemas.js';
import { addDaysToDate, countDaysBetween, listDates } from '../time/dates.js';
import { hasPeriodFlow, listPeriods, PERIOD_FLOWS } from './periods.js';

export const MAX_PERIOD_RANGE_DAYS = 14;

const MAX_FILLED_GAP_DAYS = 4;

function hasContent({ flow, symptomsOnly, moods, symptoms, note }) {
  return (flow !== null && !symptomsOnly) || moods.length > 0 || symptoms.length > 0 || note !== '';
}

export const periodLogFormSchema = periodLogSchema
  .omit({ id: true, updatedAt: true })
  .extend({ note: createTextInputSchema(noteTextSchema) })
  .refine(hasContent, { path: ['flow'], message: 'must be set when moods, symptoms and note are empty' });

export const periodRangeFormSchema = z.object({
  range: z
    .object({ firstDate: dateSchema, lastDate: dateSchema })
    .refine(
      ({ firstDate, lastDate }) => countDaysBetween(firstDate, lastDate) < MAX_PERIOD_RANGE_DAYS,
      `must span at most ${MAX_PERIOD_RANGE_DAYS} days`,
    ),
  flow: z.enum(PERIOD_FLOWS),
});

/** Returns the range after a tap on `date`: a second tap completes a range, and a third starts a new one. */
export function selectPeriodRangeDate(range, date) {
  if (!range || range.firstDate !== range.lastDate) return { firstDate: date, lastDate: date };
  const [firstDate, lastDate] = [range.firstDate, date].sort();
  return { firstDate, lastDate };
}

export function listPeriodRangeDates({ firstDate, lastDate }) {
  return listDates(firstDate, addDaysToDate(lastDate, 1));
}

/** Stores `values`, which match `periodLogFormSchema`, and deletes the log of `movedFromDate`, if given. */
export function planPeriodLogSave({ values, movedFromDate }) {
  const { date, flow, symptomsOnly, note } = values;
  const log = { ...values, id: date, flow: symptomsOnly ? null : flow, note: note || null };
  const deletions = movedFromDate ? [createDeleteChange('periodLogs', movedFromDate)] : [];
  return [...deletions, createPutChange('periodLogs', log)];
}

/** Sets `flow` on those of `dates` that are not flow days yet. Their moods, symptoms and notes stay. */
export function planFlowFill({ dates, flow, logsByDate }) {
  return dates
    .map((date) => logsByDate.get(date) ?? { id: date, date })
    .filter((log) => !hasPeriodFlow(log))
    .map((log) => createPutChange('periodLogs', { ...log, flow, symptomsOnly: false }));
}

function createFlowLog(date) {
  return { date, flow: 'medium' };
}

/** Lists the dates without a stated flow between two periods, if filling them in joins the two. */
function listJoiningDates({ lastDate }, { startDate }, logsByDate) {
  if (countDaysBetween(lastDate, startDate) - 1 > MAX_FILLED_GAP_DAYS) return [];
  const unloggedDates = listDates(addDaysToDate(lastDate, 1), startDate).filter((date) => {
    const log = logsByDate.get(date);
    return !log?.flow && !log?.symptomsOnly;
  });
  const filledPeriods = listPeriods([lastDate, ...unloggedDates, startDate].map(createFlowLog));
  return filledPeriods.length === 1 ? unloggedDates : [];
}

/**
 * Lists the unlogged dates that would separate new flow on `flowDates` from a period 2 to 4 days
 * before or after it. The log of `movedFromDate`, if given, counts as deleted.
 */
export function listFlowGapDates({ flowDates, movedFromDate, logsByDate }) {
  const newDates = flowDates.filter((date) => !hasPeriodFlow(logsByDate.get(date) ?? {}));
  const updatedLogsByDate = new Map(logsByDate);
  updatedLogsByDate.delete(movedFromDate);
  for (const date of newDates) updatedLogsByDate.set(date, createFlowLog(date));

  const periods = listPeriods([...updatedLogsByDate.values()]);
  return periods.slice(1).flatMap((period, index) => {
    const previousPeriod = periods[index];
    const isNewGap = newDates.includes(period.startDate) || newDates.includes(previousPeriod.lastDate);
    return isNewGap ? listJoiningDates(previousPeriod, period, updatedLogsByDate) : [];
  });
}
