// Converts between a calendar's `payRules` and the values of the form that edits them, whose
// numbers are text in the user's units.
import { z } from 'zod';

import { createNumberInputSchema } from '../editing/inputSchemas.js';
import { payRulesSchema } from '../records/syncedSchemas.js';
import { fromMinorUnits, getCurrencyDigits, toMinorUnits } from './money.js';

const DEFAULT_OVERTIME_HOURS = 40;
const { shape } = payRulesSchema;

/** Returns an amount as the user types it, without a symbol or group separators. */
export function formatAmountInput(minorUnits, currency) {
  return fromMinorUnits(minorUnits, currency).toFixed(getCurrencyDigits(currency));
}

/** `defaults` is `{ currency, overtimeWindowStartDate }`. `payRules` is `null` for a calendar without pay. */
export function toPayFormValues(payRules, defaults) {
  const rules = payRules ?? payRulesSchema.parse({ ...defaults, hourlyRateMinorUnits: 0 });
  const { currency, overtimeThresholdMinutes } = rules;
  const formatAmount = (minorUnits) => (minorUnits === 0 ? '' : formatAmountInput(minorUnits, currency));
  const overtimeHours = overtimeThresholdMinutes ? overtimeThresholdMinutes / 60 : DEFAULT_OVERTIME_HOURS;
  return {
    currency,
    hourlyRate: formatAmount(rules.hourlyRateMinorUnits),
    nightPremium: formatAmount(rules.nightPremiumMinorUnits),
    weekendPremium: formatAmount(rules.weekendPremiumMinorUnits),
    hasOvertime: overtimeThresholdMinutes !== null,
    overtimeHours: String(Number(overtimeHours.toFixed(2))),
    overtimeWindowDays: String(rules.overtimeWindowDays),
    overtimeWindowStartDate: rules.overtimeWindowStartDate ?? defaults.overtimeWindowStartDate,
    overtimeMultiplier: String(rules.overtimeMultiplier),
  };
}

function createAmountSchema(minorUnitsSchema, currency) {
  const amountSchema = z
    .number()
    .nullable()
    .transform((amount) => toMinorUnits(amount ?? 0, currency));
  return createNumberInputSchema(amountSchema.pipe(minorUnitsSchema), getCurrencyDigits(currency));
}

const OVERTIME_FIELDS = {
  overtimeHours: createNumberInputSchema(z.number().min(1)),
  overtimeWindowDays: createNumberInputSchema(shape.overtimeWindowDays),
  overtimeWindowStartDate: shape.overtimeWindowStartDate,
  overtimeMultiplier: createNumberInputSchema(shape.overtimeMultiplier),
};

function toPayRules({ hourlyRate, nightPremium, weekendPremium, overtimeHours, ...fields }) {
  return payRulesSchema.parse({
    ...fields,
    hourlyRateMinorUnits: hourlyRate,
    nightPremiumMinorUnits: nightPremium,
    weekendPremiumMinorUnits: weekendPremium,
    overtimeThresholdMinutes: overtimeHours ? Math.round(overtimeHours * 60) : null,
  });
}

/** Returns the schema that parses form values into `payRules`. It ignores the overtime fields without `hasOvertime`. */
export function createPayFormSchema({ currency, hasOvertime }) {
  const rateSchema = z.object({
    currency: shape.currency,
    hourlyRate: createAmountSchema(shape.hourlyRateMinorUnits.min(1), currency),
    nightPremium: createAmountSchema(shape.nightPremiumMinorUnits, currency),
    weekendPremium: createAmountSchema(shape.weekendPremiumMinorUnits, currency),
  });
  const overtimeSchema = rateSchema
    .extend(OVERTIME_FIELDS)
    .refine(({ overtimeHours, overtimeWindowDays }) => overtimeHours <= overtimeWindowDays * 24, {
      path: ['overtimeHours'],
      message: 'must be at most 24 times overtimeWindowDays',
      when: ({ issues }) => issues.length === 0,
    });
  return (hasOvertime ? overtimeSchema : rateSchema).transform(toPayRules);
}
