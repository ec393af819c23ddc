import { z } from 'zod';

// Three digits after the separator could be thousands.
const DECIMAL_PATTERN = /^\d*([.,]\d{0,2})?$/;

/** Wraps `numberSchema` for typed text, with a decimal point or comma. Empty text is `null`. */
export function createNumberInputSchema(numberSchema) {
  return z
    .string()
    .trim()
    .regex(DECIMAL_PATTERN, 'must be a number with at most 2 decimal places')
    .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
    .pipe(numberSchema);
}
