import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TODAY } from '../../../test/support/clock.js';
import { buildPeriodLog } from '../../../test/support/trackingRecords.js';
import {
  BUILT_IN_SYMPTOMS,
  findMatchingSymptom,
  getLatestSymptomMonth,
  getMonthlySymptomSummary,
  listSymptomOptions,
  parseCustomSymptoms,
} from './symptoms.js';

describe('custom symptoms', () => {
  test('typed text matches a remembered symptom in any case', () => {
    assert.equal(findMatchingSymptom(['Übelkeit'], 'üBELKEIT'), 'Übelkeit');
  });

  test('the label of a built-in symptom matches its key', () => {
    assert.equal(findMatchingSymptom(BUILT_IN_SYMPTOMS, 'Back pain'), 'backPain');
  });

  test('the options include a selected symptom that is no longer remembered', () => {
    assert.deepEqual(listSymptomOptions(['Acne'], ['Dizzy']), [...BUILT_IN_SYMPTOMS, 'Acne', 'Dizzy']);
  });

  test('the options hold two spellings once, as selected', () => {
    assert.deepEqual(listSymptomOptions(['Acne'], ['acne']), [...BUILT_IN_SYMPTOMS, 'acne']);
  });

  test('a preference of another shape is read as an empty list', () => {
    assert.deepEqual(parseCustomSymptoms({ value: 7 }), []);
  });
});

describe('the monthly summary', () => {
  const logs = [
    buildPeriodLog('2026-12-31', { symptoms: ['nausea'] }),
    buildPeriodLog('2027-01-01', { symptoms: ['headache', 'cramps'], moods: ['tired'] }),
    buildPeriodLog('2027-01-08', { symptoms: ['cramps'], symptomsOnly: true }),
    buildPeriodLog('2027-01-09', { symptoms: ['bloating'] }),
  ];

  test('counts the days of each symptom up to today, most frequent first', () => {
    assert.deepEqual(getMonthlySymptomSummary(logs, '2027-01', TODAY).symptoms, [
      { name: 'cramps', dayCount: 2 },
      { name: 'headache', dayCount: 1 },
    ]);
  });

  test('counts moods separately', () => {
    assert.deepEqual(getMonthlySymptomSummary(logs, '2027-01', TODAY).moods, [
      { name: 'tired', dayCount: 1 },
    ]);
  });

  test('reports no earlier logs in the first logged month', () => {
    assert.equal(getMonthlySymptomSummary(logs, '2026-12', TODAY).hasEarlierLogs, false);
  });

  test('opens on the latest month that has a symptom', () => {
    assert.equal(getLatestSymptomMonth([...logs, buildPeriodLog('2027-02-01')], '2027-03-01'), '2027-01');
  });
});
