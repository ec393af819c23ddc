import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildPaidCalendar } from '../../../test/support/pay.js';
import { createPayFormSchema, toPayFormValues } from './payRulesForm.js';

const DEFAULTS = { currency: 'USD', overtimeWindowStartDate: '2027-01-04' };

function parseValues(fields) {
  const values = { ...toPayFormValues(null, DEFAULTS), hourlyRate: '20', hasOvertime: true, ...fields };
  return createPayFormSchema(values).safeParse(values);
}

test('stored pay rules pass through the form unchanged', () => {
  const { payRules } = buildPaidCalendar({
    ...DEFAULTS,
    nightPremiumMinorUnits: 115,
    overtimeThresholdMinutes: 2240,
  });

  assert.deepEqual(parseValues(toPayFormValues(payRules, DEFAULTS)).data, payRules);
});

for (const [currency, hourlyRate, expected] of [
  ['EUR', ' 18,75 ', 1875],
  ['JPY', '1500', 1500],
  ['KWD', '2.125', 2125],
]) {
  test(`the ${currency} rate "${hourlyRate}" is ${expected} minor units`, () => {
    assert.equal(parseValues({ currency, hourlyRate }).data.hourlyRateMinorUnits, expected);
  });
}

test('an empty premium is 0', () => {
  assert.equal(parseValues({ nightPremium: '' }).data.nightPremiumMinorUnits, 0);
});

test('the overtime fields are ignored without hasOvertime', () => {
  assert.equal(parseValues({ hasOvertime: false, overtimeHours: 'x' }).data.overtimeThresholdMinutes, null);
});

for (const [name, text, currency = 'USD'] of [
  ['hourlyRate', ''],
  ['hourlyRate', '0'],
  ['hourlyRate', '.'],
  ['hourlyRate', '-5'],
  ['hourlyRate', '1,500'],
  ['hourlyRate', '1,50', 'JPY'],
  ['hourlyRate', '99999999999'],
  ['weekendPremium', '10%'],
  ['overtimeHours', ''],
  ['overtimeHours', '169'],
  ['overtimeWindowDays', ''],
  ['overtimeWindowDays', '1'],
  ['overtimeWindowDays', '6'],
  ['overtimeWindowDays', '29'],
  ['overtimeWindowDays', '7.5'],
  ['overtimeMultiplier', '0.9'],
]) {
  test(`rejects the ${name} "${text}" in ${currency}`, () => {
    assert.deepEqual(
      parseValues({ currency, [name]: text }).error.issues.map(({ path }) => path[0]),
      [name],
    );
  });
}
