import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildPeriodLog, buildPeriods } from '../../../test/support/trackingRecords.js';
import { getPeriodDayNumber, listPeriods } from './periods.js';

function listStartDates(periodLogs) {
  return listPeriods(periodLogs).map(({ startDate }) => startDate);
}

test('one day without flow does not end a period', () => {
  const logs = buildPeriods(['2027-01-01', '2027-01-03'], 1);

  assert.deepEqual(listPeriods(logs), [{ startDate: '2027-01-01', lastDate: '2027-01-03', periodDays: 3 }]);
});

test('flow after two days without flow starts a cycle', () => {
  const startDates = ['2027-01-01', '2027-01-04'];

  assert.deepEqual(listStartDates(buildPeriods(startDates, 1)), startDates);
});

for (const flow of ['spotting', 'none', null]) {
  test(`a log with flow ${flow} does not start a cycle`, () => {
    const logs = [buildPeriodLog('2027-01-01', { flow }), buildPeriodLog('2027-01-02', { flow: 'medium' })];

    assert.deepEqual(listStartDates(logs), ['2027-01-02']);
  });
}

test('light flow starts a cycle', () => {
  assert.deepEqual(listStartDates([buildPeriodLog('2027-01-01', { flow: 'light' })]), ['2027-01-01']);
});

test('a symptoms-only log does not start a cycle, even with a stored flow', () => {
  assert.deepEqual(listPeriods([buildPeriodLog('2027-01-01', { flow: 'heavy', symptomsOnly: true })]), []);
});

test('numbers the days of a period from its start', () => {
  assert.equal(getPeriodDayNumber(buildPeriods(['2027-01-01']), '2027-01-05'), 5);
});

test('a date after the last flow day has no day number', () => {
  assert.equal(getPeriodDayNumber(buildPeriods(['2027-01-01']), '2027-01-06'), null);
});
