// The records that devices exchange with the server.
import { z } from 'zod';

import { eventSchema } from './eventSchema.js';
import {
  breakMinutesSchema,
  colorSchema,
  createNullableSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  syncedRecordFields,
  timeSchema,
} from './fields.js';

export const MAX_BATCH_RECORDS = 500;
export const MAX_BODY_BYTES = 1024 * 1024;
export const MIN_ROTATION_LENGTH_DAYS = 2;
export const MAX_ROTATION_LENGTH_DAYS = 56;
export const MAX_OVERTIME_WINDOW_DAYS = 28;

const minorUnitsSchema = z.int().min(0).max(1_000_000_000);

/** Amounts are integer minor units of `currency`, per hour. */
export const payRulesSchema = z.object({
  currency: z.string().regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code'),
  hourlyRateMinorUnits: minorUnitsSchema,
  nightPremiumMinorUnits: minorUnitsSchema.default(0),
  weekendPremiumMinorUnits: minorUnitsSchema.default(0),
  overtimeThresholdMinutes: createNullableSchema(
    z
      .int()
      .min(1)
      .max(MAX_OVERTIME_WINDOW_DAYS * 24 * 60),
  ),
  overtimeWindowDays: z.int().min(7).max(MAX_OVERTIME_WINDOW_DAYS).default(7),
  overtimeWindowStartDate: createNullableSchema(dateSchema),
  overtimeMultiplier: z.number().min(1).max(10).default(1.5),
});

export const calendarSchema = z.object({
  ...syncedRecordFields,
  name: nameSchema,
  color: colorSchema,
  isDefault: z.boolean().default(false),
  payRules: createNullableSchema(payRulesSchema),
});

export const eventTypeSchema = z.object({
  ...syncedRecordFields,
  kind: z.enum(['work', 'personal', 'period', 'poop', 'custom']),
  name: nameSchema,
  color: colorSchema,
  icon: createTextSchema(64).min(1),
  enabled: z.boolean().default(true),
  isHabit: z.boolean().default(false),
});

export const shiftTemplateSchema = z.object({
  ...syncedRecordFields,
  label: nameSchema,
  startTime: timeSchema,
  endTime: timeSchema,
  breakMinutes: breakMinutesSchema,
  color: createNullableSchema(colorSchema),
  calendarId: idSchema.default('work'),
});

/** `shiftTemplateIds` has one item per day, `null` for a day off. `lastDate` is inclusive. */
export const rotationSchema = z.object({
  ...syncedRecordFields,
  name: nameSchema,
  calendarId: idSchema,
  shiftTemplateIds: z.array(idSchema.nullable()).min(MIN_ROTATION_LENGTH_DAYS).max(MAX_ROTATION_LENGTH_DAYS),
  firstDate: dateSchema,
  lastDate: createNullableSchema(dateSchema),
});

/** `weekStart` is a weekday, or `null` to follow the device. */
export const settingsSchema = z.object({
  updatedAt: instantSchema,
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  quoteEnabled: z.boolean().default(false),
  quoteTime: timeSchema.default('09:00'),
  cycleInsightEnabled: z.boolean().default(false),
  shareNotifications: z.boolean().default(false),
  freeWindowStart: timeSchema.default('08:00'),
  freeWindowEnd: timeSchema.default('22:00'),
  pushToken: createNullableSchema(createTextSchema(256)),
  weekStart: createNullableSchema(z.int().min(0).max(6)),
  shiftReminderMinutes: createNullableSchema(z.int().min(0).max(1440)),
  sleepAfterNightsEnabled: z.boolean().default(false),
  timeOffAllowanceDays: createNullableSchema(z.int().min(0).max(366)),
});

/** In upload order: a record follows the records that it references. */
export const SYNCED_COLLECTION_SCHEMAS = {
  calendars: calendarSchema,
  eventTypes: eventTypeSchema,
  shiftTemplates: shiftTemplateSchema,
  rotations: rotationSchema,
  events: eventSchema,
};
