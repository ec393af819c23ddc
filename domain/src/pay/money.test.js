import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateAmount, toMinorUnits } from './money.js';

for (const [amount, currency, expected] of [
  [19.99, 'USD', 1999],
  [1500, 'JPY', 1500],
  [1.005, 'KWD', 1005],
]) {
  test(`${amount} ${currency} is ${expected} minor units`, () => {
    assert.equal(toMinorUnits(amount, currency), expected);
  });
}

test('half a minor unit rounds up where floating point would round down', () => {
  assert.equal(calculateAmount({ minutes: 60, rateMinorUnits: 1290, multiplier: 1.15 }), 1484);
});

test('a year at the highest rate and multiplier is exact', () => {
  assert.equal(
    calculateAmount({ minutes: 525_600, rateMinorUnits: 999_999_999, multiplier: 10 }),
    87_599_999_912_400,
  );
});
