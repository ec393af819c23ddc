import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { applyChanges } from '../../../test/support/applyChanges.js';
import { buildPeriodLog, buildPeriods } from '../../../test/support/trackingRecords.js';
import { getCycleInsights } from './cycleInsights.js';
import {
  listFlowGapDates,
  periodLogFormSchema,
  periodRangeFormSchema,
  planFlowFill,
  planPeriodLogSave,
  selectPeriodRangeDate,
} from './periodLogChanges.js';

const EMPTY_VALUES = {
  date: '2027-01-08',
  flow: null,
  moods: [],
  symptoms: [],
  symptomsOnly: false,
  note: '',
};

function indexByDate(logs) {
  return new Map(logs.map((log) => [log.date, log]));
}

describe('validation', () => {
  test('rejects a log without content', () => {
    assert.equal(periodLogFormSchema.safeParse({ ...EMPTY_VALUES, note: ' ' }).success, false);
  });

  test('accepts a log with only a mood', () => {
    assert.equal(periodLogFormSchema.safeParse({ ...EMPTY_VALUES, moods: ['calm'] }).success, true);
  });

  for (const [lastDate, isValid] of [
    ['2027-01-14', true],
    ['2027-01-15', false],
  ]) {
    test(`${isValid ? 'accepts' : 'rejects'} a range from 2027-01-01 to ${lastDate}`, () => {
      const values = { range: { firstDate: '2027-01-01', lastDate }, flow: 'medium' };

      assert.equal(periodRangeFormSchema.safeParse(values).success, isValid);
    });
  }
});

describe('selectPeriodRangeDate', () => {
  test('an earlier second date becomes the first date', () => {
    const range = selectPeriodRangeDate(null, '2027-01-05');

    assert.deepEqual(selectPeriodRangeDate(range, '2027-01-01'), {
      firstDate: '2027-01-01',
      lastDate: '2027-01-05',
    });
  });

  test('a third date starts a new range', () => {
    const range = { firstDate: '2027-01-01', lastDate: '2027-01-05' };

    assert.deepEqual(selectPeriodRangeDate(range, '2027-01-03'), {
      firstDate: '2027-01-03',
      lastDate: '2027-01-03',
    });
  });
});

describe('planPeriodLogSave', () => {
  test('symptoms only clears the flow', () => {
    const [{ record }] = planPeriodLogSave({
      values: { ...EMPTY_VALUES, flow: 'heavy', symptomsOnly: true },
    });

    assert.equal(record.flow, null);
  });

  test('a move leaves no log on the previous date', () => {
    const changes = planPeriodLogSave({
      values: { ...EMPTY_VALUES, flow: 'light' },
      movedFromDate: '2027-01-07',
    });

    const logs = applyChanges('periodLogs', [buildPeriodLog('2027-01-07')], changes);

    assert.deepEqual(
      logs.map(({ id }) => id),
      ['2027-01-08'],
    );
  });
});

describe('planFlowFill', () => {
  test('keeps the moods, symptoms and note of a filled date', () => {
    const log = buildPeriodLog('2027-01-02', {
      symptomsOnly: true,
      moods: ['low'],
      symptoms: ['cramps'],
      note: 'Ibuprofen',
    });

    const [{ record }] = planFlowFill({ dates: [log.date], flow: 'medium', logsByDate: indexByDate([log]) });

    assert.deepEqual(record, { ...log, flow: 'medium', symptomsOnly: false });
  });

  test('leaves a date that already has flow unchanged', () => {
    const logsByDate = indexByDate([buildPeriodLog('2027-01-02', { flow: 'heavy' })]);

    assert.deepEqual(planFlowFill({ dates: ['2027-01-02'], flow: 'light', logsByDate }), []);
  });
});

describe('listFlowGapDates after flow on 1 and 2 January', () => {
  const firstLogs = buildPeriods(['2027-01-01'], 2);

  function listGapDates(date, otherLogs = []) {
    return listFlowGapDates({ flowDates: [date], logsByDate: indexByDate([...firstLogs, ...otherLogs]) });
  }

  for (const [date, expectedCount] of [
    ['2027-01-04', 0],
    ['2027-01-05', 2],
    ['2027-01-07', 4],
    ['2027-01-08', 0],
  ]) {
    test(`lists ${expectedCount} dates for flow on ${date}`, () => {
      assert.equal(listGapDates(date).length, expectedCount);
    });
  }

  test('lists the gap that follows a log added before the period', () => {
    assert.deepEqual(listGapDates('2026-12-29'), ['2026-12-30', '2026-12-31']);
  });

  test('omits a date whose flow is stated', () => {
    assert.deepEqual(listGapDates('2027-01-05', [buildPeriodLog('2027-01-03', { flow: 'spotting' })]), [
      '2027-01-04',
    ]);
  });

  test('lists nothing when two consecutive dates are logged without flow', () => {
    const logs = [
      buildPeriodLog('2027-01-03', { flow: 'none' }),
      buildPeriodLog('2027-01-04', { symptomsOnly: true }),
    ];

    assert.deepEqual(listGapDates('2027-01-05', logs), []);
  });

  test('lists nothing when the date already had flow', () => {
    assert.deepEqual(listGapDates('2027-01-05', [buildPeriodLog('2027-01-05')]), []);
  });

  test('a moved log leaves no gap to its own previous date', () => {
    const logsByDate = indexByDate([...firstLogs, buildPeriodLog('2027-01-20')]);

    assert.deepEqual(
      listFlowGapDates({ flowDates: ['2027-01-23'], movedFromDate: '2027-01-20', logsByDate }),
      [],
    );
  });

  test('filling the gap before 5 January makes the cycle 28 days, not 24', () => {
    const dates = [...listGapDates('2027-01-05'), '2027-01-05', '2027-01-29'];
    const changes = planFlowFill({ dates, flow: 'medium', logsByDate: indexByDate(firstLogs) });

    const logs = applyChanges('periodLogs', firstLogs, changes);

    assert.equal(getCycleInsights(logs, '2027-02-01').averageCycleDays, 28);
  });
});
