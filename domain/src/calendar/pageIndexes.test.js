import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDaysToDate, getWeekRange, listDates, MAX_DATE, MIN_DATE } from '../time/dates.js';
import { fromMonthIndex, fromWeekIndex, toMonthIndex, toWeekIndex } from './pageIndexes.js';

// The dates around 1970-01-01 have epoch days of both signs.
const DATES = [MIN_DATE, ...listDates('1969-12-24', '1970-01-09'), MAX_DATE];
const WEEK_CASES = [0, 1, 2, 3, 4, 5, 6].flatMap((weekStart) => DATES.map((date) => ({ date, weekStart })));

test('the month index after December is January of the next year', () => {
  assert.equal(fromMonthIndex(toMonthIndex('2026-12') + 1), '2027-01');
});

test('fromMonthIndex inverts toMonthIndex', () => {
  const months = ['1900-01', '2027-09', '2200-12'];

  assert.deepEqual(months.map(toMonthIndex).map(fromMonthIndex), months);
});

test('fromWeekIndex returns the first date of the week for every weekStart', () => {
  for (const { date, weekStart } of WEEK_CASES) {
    assert.equal(
      fromWeekIndex(toWeekIndex(date, weekStart), weekStart),
      getWeekRange(date, weekStart).startDate,
    );
  }
});

test('consecutive weeks have consecutive indexes for every weekStart', () => {
  for (const { date, weekStart } of WEEK_CASES) {
    assert.equal(toWeekIndex(addDaysToDate(date, 7), weekStart) - toWeekIndex(date, weekStart), 1);
  }
});
