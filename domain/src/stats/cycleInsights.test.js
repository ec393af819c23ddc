import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildPeriods } from '../../../test/support/trackingRecords.js';
import { addDaysToDate } from '../time/dates.js';
import { getCycleInsights } from './cycleInsights.js';

const JANUARY_PERIODS = buildPeriods(['2027-01-01', '2027-01-29']);

/** Returns the insights on the last start of consecutive cycles that begin on 1 January 2027. */
function getInsightsAfterCycles(cycleLengths) {
  const startDates = ['2027-01-01'];
  for (const cycleDays of cycleLengths) startDates.push(addDaysToDate(startDates.at(-1), cycleDays));
  return getCycleInsights(buildPeriods(startDates), startDates.at(-1));
}

describe('the average cycle', () => {
  test('needs two starts', () => {
    assert.equal(getInsightsAfterCycles([]).averageCycleDays, null);
  });

  test('is 28 days for starts on 1 and 29 January', () => {
    assert.equal(getCycleInsights(JANUARY_PERIODS, '2027-02-10').averageCycleDays, 28);
  });

  for (const [cycleDays, expectedAverage] of [
    [14, null],
    [15, 15],
    [60, 60],
    [61, null],
  ]) {
    test(`is ${expectedAverage} after one cycle of ${cycleDays} days`, () => {
      assert.equal(getInsightsAfterCycles([cycleDays]).averageCycleDays, expectedAverage);
    });
  }

  test('uses the last 6 cycles', () => {
    assert.equal(getInsightsAfterCycles([50, 34, 28, 28, 28, 28, 28]).averageCycleDays, 29);
  });

  test('drops outliers before it takes the last 6', () => {
    assert.equal(getInsightsAfterCycles([34, 28, 28, 28, 28, 28, 90]).averageCycleDays, 29);
  });

  test('ignores future logs', () => {
    assert.equal(getCycleInsights(JANUARY_PERIODS, '2027-01-28').averageCycleDays, null);
  });

  test('accepts unsorted and duplicate logs without optional fields', () => {
    const logs = [
      { date: '2027-01-29', flow: 'heavy' },
      { date: '2027-01-15' },
      { date: '2027-01-01', flow: 'light' },
      { date: '2027-01-29', flow: 'heavy' },
    ];

    assert.equal(getCycleInsights(logs, '2027-02-10').averageCycleDays, 28);
  });
});

describe('the average period', () => {
  const logs = [...buildPeriods(['2027-01-01'], 5), ...buildPeriods(['2027-01-29'], 1)];

  test('omits a period that flow today would continue', () => {
    assert.equal(getCycleInsights(logs, '2027-01-31').averagePeriodDays, 5);
  });

  test('includes a period once two days without flow have passed', () => {
    assert.equal(getCycleInsights(logs, '2027-02-01').averagePeriodDays, 3);
  });

  test('is null without logs', () => {
    assert.equal(getCycleInsights([], '2027-02-01').averagePeriodDays, null);
  });
});

describe('the prediction', () => {
  test('is 26 February after starts on 1 and 29 January', () => {
    assert.equal(getCycleInsights(JANUARY_PERIODS, '2027-02-10').predictedStartDate, '2027-02-26');
  });

  test('adds the rounded average to the last start', () => {
    const { lastStartDate, predictedStartDate } = getInsightsAfterCycles([28, 29]);

    assert.equal(predictedStartDate, addDaysToDate(lastStartDate, 29));
  });

  test('is 5 days ago on 3 March', () => {
    assert.equal(getCycleInsights(JANUARY_PERIODS, '2027-03-03').daysUntilPrediction, -5);
  });

  test('is null without an average', () => {
    assert.equal(getInsightsAfterCycles([65]).predictedStartDate, null);
  });
});

test('the cycle day is 1 on the last start', () => {
  assert.equal(getCycleInsights(JANUARY_PERIODS, '2027-01-29').cycleDay, 1);
});

test('lists cycles of 65 days as outliers, newest first', () => {
  const logs = buildPeriods(['2027-01-01', '2027-03-07', '2027-05-11']);

  assert.deepEqual(getCycleInsights(logs, '2027-05-20').recentCycles, [
    { startDate: '2027-03-07', periodDays: 5, cycleDays: 65, isOutlier: true },
    { startDate: '2027-01-01', periodDays: 5, cycleDays: 65, isOutlier: true },
  ]);
});
