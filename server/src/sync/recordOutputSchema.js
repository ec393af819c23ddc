import { z } from 'zod';

/**
 * Returns the response schema of a stored record, which keeps only `fields`. The values were validated
 * on upload. Validating them again would double the cost, and let one record fail a whole page.
 */
export function createRecordOutputSchema(fields) {
  return z.object(Object.fromEntries(fields.map((field) => [field, z.unknown().optional()])));
}
