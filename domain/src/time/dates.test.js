import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addDaysToDate,
  addMonthsToMonth,
  fromMinuteOfDay,
  getWeekday,
  getWeekRange,
  listMonthGridWeeks,
} from './dates.js';

test('adding days passes through a leap day', () => {
  assert.equal(addDaysToDate('2028-02-28', 2), '2028-03-01');
});

test('subtracting months passes into the previous year', () => {
  assert.equal(addMonthsToMonth('2027-01', -2), '2026-11');
});

test('a date before 1970 has the correct weekday', () => {
  assert.equal(getWeekday('1900-01-01'), 1);
});

test('Sunday ends a week that starts on Monday', () => {
  assert.deepEqual(getWeekRange('2027-02-07', 1), { startDate: '2027-02-01', endDate: '2027-02-08' });
});

test('Sunday begins a week that starts on Sunday', () => {
  assert.deepEqual(getWeekRange('2027-02-07', 0), { startDate: '2027-02-07', endDate: '2027-02-14' });
});

test('a month grid has four to six weeks', () => {
  const weekCounts = ['2027-02', '2027-01', '2027-05'].map((month) => listMonthGridWeeks(month, 1).length);

  assert.deepEqual(weekCounts, [4, 5, 6]);
});

test('a negative minute of day wraps to the previous evening', () => {
  assert.equal(fromMinuteOfDay(-30), '23:30');
});
