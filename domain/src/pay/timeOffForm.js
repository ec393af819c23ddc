// The values of the time off form are the `timeOff` of a draft; see timeOffChanges.js.
import { z } from 'zod';

import { createNumberInputSchema } from '../editing/inputSchemas.js';
import { getNoteText } from '../events/notes.js';
import { getOccurrenceSpan } from '../events/occurrenceChanges.js';
import { createTextInputSchema, dateSchema, noteTextSchema } from '../records/fields.js';
import { settingsSchema } from '../records/syncedSchemas.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { addDaysToDate, countDaysBetween } from '../time/dates.js';
import { listShiftsInRange } from './shiftOccurrences.js';

export const MAX_TIME_OFF_DAYS = 366;

export function hasValidTimeOffDates({ firstDate, lastDate }) {
  return lastDate >= firstDate && countDaysBetween(firstDate, lastDate) < MAX_TIME_OFF_DAYS;
}

export const timeOffFormSchema = z
  .looseObject({
    firstDate: dateSchema,
    lastDate: dateSchema,
    noteText: createTextInputSchema(noteTextSchema),
  })
  .refine(hasValidTimeOffDates, {
    path: ['lastDate'],
    message: `must be 0 to ${MAX_TIME_OFF_DAYS - 1} days after firstDate`,
  });

export const allowanceFormSchema = z.object({
  timeOffAllowanceDays: createNumberInputSchema(settingsSchema.shape.timeOffAllowanceDays),
});

export function createTimeOffValues({ date, calendarId }) {
  return {
    kind: 'vacation',
    firstDate: date,
    lastDate: date,
    calendarId,
    isPaid: true,
    countsShiftDaysOnly: null,
    keptShiftKeys: [],
    noteText: '',
  };
}

/** Returns the values of stored time off. The shifts of `events` that are still on its dates are kept. */
export function getTimeOffValues(occurrence, { events, notesById }) {
  const { timeOffKind, timeOffDetails, calendarId } = occurrence.event;
  const span = getOccurrenceSpan(occurrence);
  return {
    kind: timeOffKind,
    firstDate: span.startDate,
    lastDate: addDaysToDate(span.endDate, -1),
    calendarId,
    isPaid: Boolean(timeOffDetails?.isPaid),
    countsShiftDaysOnly: Boolean(timeOffDetails?.countsShiftDaysOnly),
    keptShiftKeys: listShiftsInRange(events, span).map(getOccurrenceKey),
    noteText: getNoteText(notesById, occurrence),
  };
}
