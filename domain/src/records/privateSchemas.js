// The records that never leave the device, except in a backup file.
import { z } from 'zod';

import {
  createNullableSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteTextSchema,
  timeZoneSchema,
} from './fields.js';

export const FLOWS = ['none', 'spotting', 'light', 'medium', 'heavy'];
export const MOODS = ['calm', 'happy', 'energetic', 'tired', 'irritable', 'anxious', 'low'];

/**
 * `id` is the event's id, or `<eventId>:<date>` for a note on one occurrence of a series.
 * `isImported` marks text from a roster file, which a later import may replace.
 */
const noteSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}(:\d{4}-\d{2}-\d{2})?$/),
  updatedAt: instantSchema,
  text: noteTextSchema,
  isImported: z.boolean().optional(),
});

/** `id` equals `date`, which allows one log per date. */
export const periodLogSchema = z.object({
  id: dateSchema,
  updatedAt: instantSchema,
  date: dateSchema,
  flow: createNullableSchema(z.enum(FLOWS)),
  moods: z.array(z.enum(MOODS)).max(MOODS.length).default([]),
  symptoms: z.array(nameSchema).max(100).default([]),
  symptomsOnly: z.boolean().default(false),
  note: createNullableSchema(noteTextSchema),
});

/** `tz` is the zone in which the entry was made; it decides the entry's date. */
export const poopLogSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  at: instantSchema,
  tz: timeZoneSchema,
  bristol: z.int().min(1).max(7),
  note: createNullableSchema(noteTextSchema),
});

/** A remembered value, such as the custom symptoms or the answers of a roster import. */
const preferenceSchema = z.object({ id: idSchema, updatedAt: instantSchema, value: z.json() });

export const PRIVATE_COLLECTION_SCHEMAS = {
  notes: noteSchema,
  periodLogs: periodLogSchema,
  poopLogs: poopLogSchema,
  preferences: preferenceSchema,
};
