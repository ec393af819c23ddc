import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { addDaysToDate } from '../time/dates.js';
import { getStreaks } from './streaks.js';

const TODAY = '2027-01-08';

test('returns zeros without dates', () => {
  assert.deepEqual(getStreaks([], TODAY), { currentDays: 0, longestDays: 0 });
});

test('counts a streak that ends today', () => {
  assert.equal(getStreaks(['2027-01-07', '2027-01-08'], TODAY).currentDays, 2);
});

test('counts a streak that ends yesterday', () => {
  assert.equal(getStreaks(['2027-01-06', '2027-01-07'], TODAY).currentDays, 2);
});

test('a streak that ended two days ago is only the longest', () => {
  assert.deepEqual(getStreaks(['2027-01-05', '2027-01-06'], TODAY), { currentDays: 0, longestDays: 2 });
});

test('ignores future dates', () => {
  const dates = ['2027-01-08', '2027-01-09', '2027-01-10'];

  assert.deepEqual(getStreaks(dates, TODAY), { currentDays: 1, longestDays: 1 });
});

test('accepts unsorted and duplicate dates', () => {
  const dates = ['2027-01-01', '2026-12-30', '2027-01-01', '2026-12-31'];

  assert.equal(getStreaks(dates, TODAY).longestDays, 3);
});

test('agrees with counting backwards day by day', () => {
  const dateArbitrary = fc.integer({ min: -15, max: 3 }).map((offset) => addDaysToDate(TODAY, offset));
  const property = fc.property(fc.array(dateArbitrary, { maxLength: 40, size: 'max' }), (dates) => {
    const countBackwards = (date) => (dates.includes(date) ? 1 + countBackwards(addDaysToDate(date, -1)) : 0);

    assert.deepEqual(getStreaks(dates, TODAY), {
      currentDays: countBackwards(TODAY) || countBackwards(addDaysToDate(TODAY, -1)),
      longestDays: Math.max(0, ...dates.filter((date) => date <= TODAY).map(countBackwards)),
    });
  });

  fc.assert(property, { seed: 1 });
});
