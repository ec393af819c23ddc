import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { parseRule } from '../recurrence/rule.js';
import { convertInstantToWallMs, convertWallToInstantMs, toIsoString } from '../time/zones.js';
import {
  breakMinutesSchema,
  createNullableSchema,
  dateSchema,
  idSchema,
  instantSchema,
  isSupportedDate,
  syncedRecordFields,
  timeZoneSchema,
  titleSchema,
} from './fields.js';

export const MAX_EXCEPTION_DATES = 2000;
export const MAX_REPLACED_SHIFTS = 400;
export const TIME_OFF_KINDS = ['vacation', 'sick'];

const DATE_LENGTH = 'YYYY-MM-DD'.length;

const recurrenceSchema = z
  .string()
  .max(500, { abort: true })
  .superRefine((recurrence, context) => {
    try {
      parseRule(recurrence);
    } catch (error) {
      context.addIssue({ code: 'custom', message: error.message });
    }
  });

const boundarySchema = z.union([z.iso.date(), instantSchema], 'must be a date or a UTC ISO instant');

const requiredEventFields = {
  title: titleSchema,
  allDay: z.boolean(),
  start: boundarySchema,
  end: boundarySchema,
  tz: timeZoneSchema,
};

const optionalShiftFields = {
  recurrenceParentId: createNullableSchema(idSchema),
  shiftLabel: createNullableSchema(titleSchema),
  breakMinutes: createNullableSchema(breakMinutesSchema),
  shiftTemplateId: createNullableSchema(idSchema),
  isBusy: z.boolean().default(true),
  rotationId: createNullableSchema(idSchema),
  payMultiplier: createNullableSchema(z.number().min(0).max(10)),
  importKey: createNullableSchema(idSchema),
};

/** `fields` restore the shift as a single event. `noteEventId` is the event that holds its note until then. */
export const replacedShiftSchema = z.object({
  date: dateSchema,
  calendarId: idSchema,
  paidMinutes: z.int().min(0).max(2880),
  fields: z.object({ id: idSchema, ...requiredEventFields, ...optionalShiftFields }),
  noteEventId: createNullableSchema(idSchema),
});

/** With `countsShiftDaysOnly`, only the dates of `replacedShifts` count against the allowance. */
const timeOffDetailsSchema = z.object({
  isPaid: z.boolean(),
  countsShiftDaysOnly: z.boolean().default(false),
  replacedShifts: z.array(replacedShiftSchema).max(MAX_REPLACED_SHIFTS),
});

/** The 24-hour limit applies to the wall clock, so a 25-hour shift across a clock change is valid. */
export function exceedsMaxDuration({ startMs, endMs }, timeZone) {
  const maxWallEndMs = convertInstantToWallMs(startMs, timeZone) + millisecondsInDay;
  return (
    convertInstantToWallMs(endMs, timeZone) > maxWallEndMs &&
    endMs > convertWallToInstantMs(maxWallEndMs, timeZone)
  );
}

function findSpanIssue(event) {
  const mistypedField = ['start', 'end'].find(
    (field) => (event[field].length === DATE_LENGTH) !== event.allDay,
  );
  if (mistypedField) {
    const expectedFormat = event.allDay ? 'a date' : 'a UTC ISO instant';
    return { path: [mistypedField], message: `must be ${expectedFormat} when allDay is ${event.allDay}` };
  }
  const startMs = Date.parse(event.start);
  const endMs = Date.parse(event.end);
  if (endMs <= startMs) return { path: ['end'], message: 'must be after start' };
  if (!isSupportedDate(event.start.slice(0, DATE_LENGTH))) {
    return { path: ['start'], message: 'must be in the years 1900 to 2200' };
  }
  if (!isSupportedDate(toIsoString(endMs - 1).slice(0, DATE_LENGTH))) {
    return { path: ['end'], message: 'must be in the years 1900 to 2200' };
  }
  if (!event.allDay && exceedsMaxDuration({ startMs, endMs }, event.tz)) {
    return { path: ['end'], message: 'must be at most 24 hours after start unless allDay is true' };
  }
  return null;
}

const optionalEventFields = {
  recurrence: createNullableSchema(recurrenceSchema),
  exceptionDates: z.array(dateSchema).max(MAX_EXCEPTION_DATES).default([]),
  ...optionalShiftFields,
  timeOffKind: createNullableSchema(z.enum(TIME_OFF_KINDS)),
  timeOffDetails: createNullableSchema(timeOffDetailsSchema),
};

export const EVENT_DEFAULTS = { deleted: false, ...z.object(optionalEventFields).parse({}) };

/** `start` and `end` are UTC instants, or dates with an exclusive end when `allDay` is true. */
export const eventSchema = z
  .object({
    ...syncedRecordFields,
    calendarId: idSchema,
    typeId: idSchema,
    ...requiredEventFields,
    ...optionalEventFields,
  })
  .superRefine((event, context) => {
    const issue = context.issues.length === 0 && findSpanIssue(event);
    if (issue) context.addIssue({ code: 'custom', ...issue });
  });
