import { z } from 'zod';

const DECIMAL_PATTERN = /^\d*[.,]?\d*$/;

/** Wraps `numberSchema` for typed text, with a decimal point or comma. Empty text is `null`. */
export function createNumberInputSchema(numberSchema) {
  return z
    .string()
    .trim()
    .regex(DECIMAL_PATTERN, 'must be a decimal number')
    .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
    .pipe(numberSchema);
}
