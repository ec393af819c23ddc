import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TODAY } from '../../../test/support/clock.js';
import { buildReplacedShift, buildTimeOff } from '../../../test/support/records.js';
import { getUnitRange } from './statsRanges.js';
import { getTimeOffSummary } from './timeOffSummary.js';

const WEEK_OFF = buildTimeOff({ date: '2027-01-04', dayCount: 7 });

function summarizeYear(events, allowanceDays = 20) {
  return getTimeOffSummary(events, { yearRange: getUnitRange('year', TODAY), today: TODAY, allowanceDays });
}

test('vacation is taken up to today and planned after it', () => {
  const { takenDays, plannedDays } = summarizeYear([WEEK_OFF]);

  assert.deepEqual({ takenDays, plannedDays }, { takenDays: 5, plannedDays: 2 });
});

for (const [allowanceDays, expected] of [
  [20, 13],
  [5, -2],
  [0, -7],
  [null, null],
]) {
  test(`7 days of vacation leave ${expected} of an allowance of ${allowanceDays}`, () => {
    assert.equal(summarizeYear([WEEK_OFF], allowanceDays).remainingDays, expected);
  });
}

test('sick days use no allowance', () => {
  const { sickDays, remainingDays } = summarizeYear([buildTimeOff({ timeOffKind: 'sick', dayCount: 3 })]);

  assert.deepEqual({ sickDays, remainingDays }, { sickDays: 3, remainingDays: 20 });
});

test('countsShiftDaysOnly counts each date with a replaced shift once', () => {
  const replacedShifts = ['2027-01-04', '2027-01-04', '2027-01-06'].map((date) =>
    buildReplacedShift({ date }),
  );
  const timeOff = buildTimeOff({
    date: '2027-01-04',
    dayCount: 7,
    countsShiftDaysOnly: true,
    replacedShifts,
  });

  assert.equal(summarizeYear([timeOff]).remainingDays, 18);
});

test('time off across New Year counts only the days of the year', () => {
  assert.equal(summarizeYear([buildTimeOff({ date: '2026-12-28', dayCount: 7 })]).takenDays, 3);
});

test('time off that ends on 31 December is not listed in the next year', () => {
  assert.deepEqual(summarizeYear([buildTimeOff({ date: '2026-12-31' })]).entries, []);
});

test('a date with two vacations counts once', () => {
  assert.equal(summarizeYear([WEEK_OFF, buildTimeOff()]).remainingDays, 13);
});

test('a date that is vacation and sick uses no allowance', () => {
  assert.equal(summarizeYear([WEEK_OFF, buildTimeOff({ timeOffKind: 'sick' })]).remainingDays, 14);
});

test('each occurrence of recurring time off counts', () => {
  assert.equal(summarizeYear([buildTimeOff({ recurrence: 'FREQ=MONTHLY' })]).remainingDays, 8);
});
