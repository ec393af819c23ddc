import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TIME_ZONE } from '../../../test/support/clock.js';
import {
  applyPlan,
  buildRotationRecords,
  DAY_TEMPLATE,
  describeNotesOnDate,
  formatShiftInitials,
  LATE_TEMPLATE,
  listOccurrencesOnDate,
  saveRotation,
} from '../../../test/support/shifts.js';
import { planDraftEdit, planScopedDeletion } from '../editing/draftChanges.js';
import { createShiftSpan } from '../events/eventSpans.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';

// DDNN---- from 4 January. The edited shift is the first of the second repetition.
const RECORDS = buildRotationRecords();
const EDITED_DATE = '2027-01-12';
const LATE_EDIT = {
  fields: { title: 'Late', shiftLabel: 'Late', shiftTemplateId: 'late' },
  span: createShiftSpan(EDITED_DATE, LATE_TEMPLATE, TIME_ZONE),
};

const getShift = ({ events }, date) => listOccurrencesOnDate(events, date)[0];
const formatPattern = ({ rotations }) =>
  rotations[0].shiftTemplateIds.map((id) => id?.[0].toUpperCase() ?? '-').join('');

function applyToShift(records, planChanges, options) {
  const { rotations, events } = records;
  const target = { occurrence: getShift(records, EDITED_DATE), rotation: rotations[0], events };
  return applyPlan(records, (context) => planChanges({ ...target, ...options }, context));
}

describe('an edit of the whole rotation', () => {
  const editRotation = (records, edit) => applyToShift(records, planDraftEdit, { edit, scope: 'rotation' });

  test('changes the shifts of that template from the edited date', () => {
    const { events } = editRotation(RECORDS, LATE_EDIT);

    assert.equal(formatShiftInitials(events, '2027-01-04', 24), 'DDNN----LLNN----LLNN----');
  });

  test('updates the stored pattern', () => {
    assert.equal(formatPattern(editRotation(RECORDS, LATE_EDIT)), 'LLNN----');
  });

  test('keeps the note of a later shift', () => {
    const notes = [{ id: getOccurrenceKey(getShift(RECORDS, '2027-01-21')), text: 'Ward 7' }];

    assert.deepEqual(describeNotesOnDate(editRotation({ ...RECORDS, notes }, LATE_EDIT), '2027-01-21'), [
      'Late: Ward 7',
    ]);
  });

  test('gives a new note to the shifts that have none of their own', () => {
    const notes = [{ id: getOccurrenceKey(getShift(RECORDS, '2027-01-13')), text: 'Ward 7' }];

    const records = editRotation({ ...RECORDS, notes }, { ...LATE_EDIT, noteText: 'Ward 9' });

    assert.deepEqual(
      [EDITED_DATE, '2027-01-13', '2027-01-21'].flatMap((date) => describeNotesOnDate(records, date)),
      ['Late: Ward 9', 'Late: Ward 7', 'Late: Ward 9'],
    );
  });
});

describe('after "this and future" on one shift, the stored pattern', () => {
  for (const [description, edit, expectedPattern] of [
    ['has a new template on that day', LATE_EDIT, 'LDNN----'],
    [
      'follows a move',
      { fields: {}, span: createShiftSpan('2027-01-17', DAY_TEMPLATE, TIME_ZONE) },
      '-DNN-D--',
    ],
    ['loses a shift that takes another repeat', { fields: { recurrence: 'FREQ=WEEKLY' } }, '-DNN----'],
    ['is the same for a new title', { fields: { title: 'ICU' } }, 'DDNN----'],
  ]) {
    test(description, () => {
      assert.equal(
        formatPattern(applyToShift(RECORDS, planDraftEdit, { edit, scope: 'future' })),
        expectedPattern,
      );
    });
  }

  test('has a day off for a deletion', () => {
    assert.equal(formatPattern(applyToShift(RECORDS, planScopedDeletion, { scope: 'future' })), '-DNN----');
  });

  test('is the same when the shift belongs to an earlier pattern', () => {
    const records = saveRotation(RECORDS, { shiftTemplateIds: ['day', null] }, { fromDate: '2027-02-01' });

    assert.equal(formatPattern(applyToShift(records, planScopedDeletion, { scope: 'future' })), 'D-');
  });
});
