import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildPeriodLog, buildPeriods, buildPoopLog } from '../../../test/support/trackingRecords.js';
import { getMonthRange } from '../time/dates.js';
import { getHealthLogTypeIds, getPeriodMarks, listPredictedFlowDates } from './healthMarks.js';

const JANUARY = getMonthRange('2027-01');

describe('listPredictedFlowDates', () => {
  const logs = buildPeriods(['2027-01-01', '2027-01-29'], 2);

  test('repeats the average period at the average cycle', () => {
    assert.deepEqual(listPredictedFlowDates(logs, '2027-02-10').slice(0, 4), [
      '2027-02-26',
      '2027-02-27',
      '2027-03-26',
      '2027-03-27',
    ]);
  });

  test('includes the remaining days of a period in progress', () => {
    assert.equal(listPredictedFlowDates(logs.slice(0, 3), '2027-01-30')[0], '2027-01-30');
  });

  test('predicts nothing beyond an overdue period', () => {
    assert.deepEqual(listPredictedFlowDates(logs, '2027-02-27'), ['2027-02-27']);
  });

  test('predicts nothing from one period', () => {
    assert.deepEqual(listPredictedFlowDates(logs, '2027-01-20'), []);
  });
});

describe('getPeriodMarks', () => {
  test('marks logged and predicted dates within the range', () => {
    const periodLogs = buildPeriods(['2026-12-31'], 2);

    const marks = getPeriodMarks({ periodLogs, predictedDates: ['2027-01-31', '2027-02-01'] }, JANUARY);

    assert.deepEqual(Object.fromEntries(marks), { '2027-01-01': 'logged', '2027-01-31': 'predicted' });
  });

  test('a log without flow removes the prediction for its date', () => {
    const periodLogs = [buildPeriodLog('2027-01-08', { flow: 'none' })];

    assert.equal(getPeriodMarks({ periodLogs, predictedDates: ['2027-01-08'] }, JANUARY).size, 0);
  });
});

test('getHealthLogTypeIds lists each type once per date', () => {
  const periodLogs = [buildPeriodLog('2027-01-08')];
  const poopLogs = ['2027-01-08', '2027-01-08', '2027-01-09'].map((date) => buildPoopLog({ date }));

  assert.deepEqual(Object.fromEntries(getHealthLogTypeIds({ periodLogs, poopLogs }, JANUARY)), {
    '2027-01-08': ['period', 'poop'],
    '2027-01-09': ['poop'],
  });
});
