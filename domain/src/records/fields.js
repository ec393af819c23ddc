// Field schemas shared by records, request bodies and forms.
import { z } from 'zod';

import { MAX_DATE, MIN_DATE } from '../time/dates.js';
import { isValidTimeZone } from '../time/zones.js';

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_BREAK_MINUTES = 1440;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;

// PostgreSQL cannot store U+0000 or a lone surrogate. With the `u` flag a valid pair does not match.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Counts code points, not UTF-16 units. */
export function countCharacters(text) {
  return Array.from(text).length;
}

export function truncateText(text, maxLength) {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

export function sanitizeText(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function createTextSchema(maxLength) {
  return z
    .string()
    .refine((text) => countCharacters(text) <= maxLength, `must be at most ${maxLength} characters`)
    .refine((text) => sanitizeText(text) === text, 'must not contain U+0000 or a lone surrogate');
}

/** Wraps `textSchema` for form input: the text is sanitized and trimmed before validation. */
export function createTextInputSchema(textSchema) {
  return z.string().overwrite(sanitizeText).trim().pipe(textSchema);
}

export function isSupportedDate(date) {
  return date >= MIN_DATE && date <= MAX_DATE;
}

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'must be 1 to 64 characters of A-Za-z0-9_-');
export const colorSchema = z.string().regex(/^#[\dA-Fa-f]{6}$/, 'must have the format #RRGGBB');
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must have the format HH:mm');
export const dateSchema = z.iso.date().refine(isSupportedDate, 'must be in the years 1900 to 2200');
export const timeZoneSchema = z
  .string()
  .max(64, { abort: true })
  .refine(isValidTimeZone, 'must be an IANA time zone name');
export const titleSchema = createTextSchema(MAX_TITLE_LENGTH);
export const nameSchema = titleSchema.min(1, 'must not be empty');
export const noteTextSchema = createTextSchema(MAX_NOTE_LENGTH);
export const breakMinutesSchema = z.int().min(0).max(MAX_BREAK_MINUTES);

/** Normalizes to millisecond precision, so that instants compare correctly as strings. */
export const instantSchema = z.iso
  .datetime({ abort: true })
  .overwrite((text) => new Date(text).toISOString())
  .refine((text) => text >= '0001', 'must be in the year 1 or later');

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const displayNameSchema = z.string().trim().pipe(nameSchema);
export const passwordSchema = z.string().refine((password) => {
  const length = countCharacters(password);
  return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
}, `must be ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`);

export const syncedRecordFields = {
  id: idSchema,
  updatedAt: instantSchema,
  deleted: z.boolean().default(false),
};

export function createNullableSchema(schema) {
  return schema.nullable().default(null);
}
