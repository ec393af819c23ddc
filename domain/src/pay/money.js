// Amounts are integer minor units. The digits follow ISO 4217 and not `Intl`, whose data differs
// between devices.
const ZERO_DIGIT_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

const MULTIPLIER_SCALE = 10_000;

/** Returns the number of decimal places of an amount in `currency`. */
export function getCurrencyDigits(currency) {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

export function toMinorUnits(amount, currency) {
  return Math.round(amount * 10 ** getCurrencyDigits(currency));
}

/** For display only. */
export function fromMinorUnits(minorUnits, currency) {
  return minorUnits / 10 ** getCurrencyDigits(currency);
}

/** Returns the pay for `minutes` at an hourly rate, rounded half up. The product can exceed 2^53. */
export function calculateAmount({ minutes, rateMinorUnits, multiplier }) {
  const dividend =
    BigInt(minutes) * BigInt(rateMinorUnits) * BigInt(Math.round(multiplier * MULTIPLIER_SCALE));
  const divisor = BigInt(60 * MULTIPLIER_SCALE);
  return Number((dividend + divisor / 2n) / divisor);
}
