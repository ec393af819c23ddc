// Converts between RRULE values and the fields of the repeat form. `span` is the event's span.
import { z } from 'zod';

import { convertSpanToFields } from '../events/eventSpans.js';
import { formatRule, MAX_RECURRENCE_COUNT, MAX_RECURRENCE_INTERVAL, parseRule } from '../recurrence/rule.js';
import { getSeries, listSeriesDates } from '../recurrence/series.js';
import { addDaysToDate, fromEpochDay, getWeekday } from '../time/dates.js';
import { createNumberInputSchema } from './inputSchemas.js';
import { buildDayParts, findDaySelection, moveDaySelection } from './repeatDays.js';

export const REPEAT_FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];

const DEFAULT_COUNT = 10;
const DEFAULT_UNTIL_OFFSET_DAYS = 28;

function buildSeriesEvent(recurrence, span) {
  return { ...convertSpanToFields(span), recurrence, exceptionDates: [] };
}

/** Returns the first date that `recurrence` generates from the start of `span`, or `null`. */
export function findFirstRepeatDate(recurrence, span) {
  return listSeriesDates(buildSeriesEvent(recurrence, span), { limit: 1 })[0] ?? null;
}

/** Returns the parsed rule with the days that its start implies, and UNTIL as the inclusive `untilDate`. */
export function resolveRule(recurrence, span) {
  const { rule, lastDay } = getSeries(buildSeriesEvent(recurrence, span));
  return { ...rule, untilDate: rule.until && fromEpochDay(lastDay) };
}

function getEndMode({ count, untilDate }) {
  if (count) return 'count';
  return untilDate ? 'date' : 'never';
}

/** `frequency` is `NONE` without a rule, and `CUSTOM` for a rule that the form cannot express. */
export function getRepeatOptions(recurrence, span, weekStart) {
  const rule = recurrence ? resolveRule(recurrence, span) : { interval: 1 };
  return {
    frequency: recurrence ? 'CUSTOM' : 'NONE',
    weekdays: [getWeekday(span.startDate)],
    monthlyMode: 'monthDay',
    ...(recurrence && findDaySelection(rule, span.startDate)),
    interval: String(rule.interval),
    weekStart: dependsOnWeekStart(rule) ? rule.weekStart : weekStart,
    endMode: getEndMode(rule),
    untilDate: rule.untilDate ?? addDaysToDate(span.startDate, DEFAULT_UNTIL_OFFSET_DAYS),
    count: String(rule.count ?? DEFAULT_COUNT),
  };
}

function dependsOnWeekStart({ frequency, interval }) {
  return frequency === 'WEEKLY' && interval > 1;
}

/** Returns the RRULE value for `options` that `createRepeatOptionsSchema` has parsed, or `null`. */
export function formatRepeatOptions(options, startDate) {
  const { frequency, interval, weekStart, endMode, untilDate, count } = options;
  if (!REPEAT_FREQUENCIES.includes(frequency)) return null;
  return formatRule({
    frequency,
    interval,
    ...buildDayParts(options, startDate),
    ...(dependsOnWeekStart(options) && { weekStart }),
    until: endMode === 'date' ? untilDate : null,
    count: endMode === 'count' ? count : null,
  });
}

/** Invalid text in a field that the form hides must not block it. */
function resetUnusedInputs(options) {
  const isRepeating = REPEAT_FREQUENCIES.includes(options.frequency);
  return {
    ...options,
    interval: isRepeating ? options.interval : '1',
    count: isRepeating && options.endMode === 'count' ? options.count : '1',
  };
}

export function createRepeatOptionsSchema(span) {
  function hasOccurrence(options) {
    const recurrence = formatRepeatOptions(options, span.startDate);
    return recurrence === null || findFirstRepeatDate(recurrence, span) !== null;
  }

  const fieldsSchema = z.looseObject({
    interval: createNumberInputSchema(z.int().min(1).max(MAX_RECURRENCE_INTERVAL)),
    count: createNumberInputSchema(z.int().min(1).max(MAX_RECURRENCE_COUNT)),
  });
  const combinationSchema = z
    .any()
    .refine(({ frequency, weekdays }) => frequency !== 'WEEKLY' || weekdays.length > 0, {
      path: ['weekdays'],
      message: 'must not be empty when frequency is WEEKLY',
    })
    .refine(hasOccurrence, { path: ['untilDate'], message: 'must not precede the first occurrence' });
  return z.preprocess(resetUnusedInputs, fieldsSchema).pipe(combinationSchema);
}

/** Adapts a rule's days to a start that moved from `fromDate`. A rule that the form cannot express is unchanged. */
export function moveRecurrence(recurrence, fromDate, toDate) {
  if (!recurrence || fromDate === toDate) return recurrence;
  const rule = parseRule(recurrence);
  const selection = findDaySelection(rule, fromDate);
  if (!selection) return recurrence;
  return formatRule({ ...rule, ...buildDayParts(moveDaySelection(selection, fromDate, toDate), toDate) });
}
