import { z } from 'zod';

/**
 * Wraps `numberSchema` for typed text, with a decimal point or comma. Empty text is `null`.
 * The default of `maxDecimalPlaces` rejects three digits after the separator, which could be thousands.
 */
export function createNumberInputSchema(numberSchema, maxDecimalPlaces = 2) {
  const decimalPattern = new RegExp(`^\\d*([.,]\\d{0,${maxDecimalPlaces}})?$`);
  return z
    .string()
    .trim()
    .regex(decimalPattern, `must be a number with at most ${maxDecimalPlaces} decimal places`)
    .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
    .pipe(numberSchema);
}
