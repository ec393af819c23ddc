import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TIME_ZONE } from '../../../test/support/clock.js';
import { createTestId } from '../../../test/support/records.js';
import {
  applyPlan,
  buildRotationDraft,
  buildRotationRecords,
  describeNotesOnDate,
  describeShiftsOnDate,
  formatShiftInitials,
  listOccurrencesOnDate,
  saveRotation,
} from '../../../test/support/shifts.js';
import { planEventNote, planOccurrenceNote } from '../events/notes.js';
import { planOccurrenceDeletion, planOccurrenceEdit } from '../events/occurrenceChanges.js';
import { MIN_DATE } from '../time/dates.js';
import { toInstantMs } from '../time/zones.js';
import { planRotationDeletion, planRotationEnd } from './rotationChanges.js';
import { getDefaultChangeDate } from './rotationDates.js';
import { previewRotation } from './rotationPreview.js';

// DDNN---- from 4 January. The pattern repeats on the 12th and the 20th.
const RECORDS = buildRotationRecords();
const FROM_DATE = '2027-01-12';
const LATE_PATTERN = { shiftTemplateIds: ['late', 'late', null, null] };

const formatThreeRepetitions = ({ events }) => formatShiftInitials(events, '2027-01-04', 24);

/** Applies `planChanges(occurrence, context)` to the shift on `date`. */
function updateShift(records, date, planChanges) {
  return applyPlan(records, (context) =>
    planChanges(listOccurrencesOnDate(records.events, date)[0], context),
  );
}

function editShift(records, date, fields) {
  return updateShift(records, date, (shift, context) => planOccurrenceEdit(shift, { fields }, context));
}

function addShiftNote(records, date, text) {
  return updateShift(records, date, (shift, context) => planOccurrenceNote(shift, text, context));
}

function addSeriesNote(records, date, text) {
  return updateShift(records, date, ({ event }) => planEventNote(event.id, text));
}

function changeRotation(records, fields, options) {
  return saveRotation(records, fields, { fromDate: FROM_DATE, ...options });
}

function applyFromDate(planChanges, records, date) {
  const { rotations, events } = records;
  return applyPlan(records, (context) => planChanges({ rotation: rotations[0], events, date }, context));
}

describe('changing the pattern from a date', () => {
  test('keeps the earlier shifts', () => {
    assert.equal(formatThreeRepetitions(changeRotation(RECORDS, LATE_PATTERN)), 'DDNN----LL--LL--LL--LL--');
  });

  test('counts the new pattern from the first date', () => {
    const records = changeRotation(RECORDS, LATE_PATTERN, { fromDate: '2027-01-13' });

    assert.equal(formatThreeRepetitions(records), 'DDNN----DL--LL--LL--LL--');
  });

  test('supersedes a change that was planned for a later date', () => {
    const planned = changeRotation(RECORDS, LATE_PATTERN, { fromDate: '2027-01-20' });

    const records = changeRotation(planned, { shiftTemplateIds: ['night', null] });

    assert.equal(formatThreeRepetitions(records), 'DDNN----N-N-N-N-N-N-N-N-');
  });

  test('leaves a gap when the new first date is later', () => {
    const records = changeRotation(RECORDS, { firstDate: '2027-01-18' });

    assert.equal(formatThreeRepetitions(records), 'DDNN----------DDNN----DD');
  });

  test('does not conflict with the shifts that it replaces', () => {
    const draft = buildRotationDraft(RECORDS, LATE_PATTERN, { fromDate: FROM_DATE });

    assert.deepEqual(previewRotation(draft, createTestId).conflicts, []);
  });

  test('keeps a swapped shift and adds none beside it', () => {
    const records = changeRotation(editShift(RECORDS, '2027-01-13', { title: 'Cover' }), LATE_PATTERN);

    assert.equal(formatThreeRepetitions(records), 'DDNN----LC--LL--LL--LL--');
  });

  test('keeps a day free whose shift was removed', () => {
    const records = changeRotation(updateShift(RECORDS, '2027-01-13', planOccurrenceDeletion), LATE_PATTERN);

    assert.equal(formatThreeRepetitions(records), 'DDNN----L---LL--LL--LL--');
  });

  test('replaces an unmodified single copy of a shift, as Undo creates', () => {
    const records = changeRotation(editShift(RECORDS, '2027-01-13', {}), LATE_PATTERN);

    assert.equal(formatThreeRepetitions(records), 'DDNN----LL--LL--LL--LL--');
  });

  test("keeps the rotation's zone on a device in another zone", () => {
    const { events } = changeRotation(RECORDS, LATE_PATTERN, { timeZone: 'Europe/Madrid' });

    assert.deepEqual(describeShiftsOnDate(events, FROM_DATE), ['Late 13:00-21:00']);
  });
});

describe('after a change of pattern', () => {
  for (const [description, date, expectedNote] of [
    ['a note on a past shift stays', '2027-01-05', 'Day: Ward 7'],
    ['a note on a replaced shift moves to the new shift', '2027-01-13', 'Late: Ward 7'],
    ['a note on a date that is now free becomes an event', '2027-01-14', 'Shift note: Ward 7'],
  ]) {
    test(description, () => {
      const records = changeRotation(addShiftNote(RECORDS, date, 'Ward 7'), LATE_PATTERN);

      assert.deepEqual(describeNotesOnDate(records, date), [expectedNote]);
    });
  }

  test('the note of a series continues on the series that succeeds it', () => {
    const records = changeRotation(addSeriesNote(RECORDS, '2027-01-05', 'Ward 7'), { calendarId: 'agency' });

    const notes = ['2027-01-05', '2027-01-20', '2027-01-21'].map((date) =>
      describeNotesOnDate(records, date),
    );
    assert.deepEqual(notes, [['Day: Ward 7'], [], ['Day: Ward 7']]);
  });

  test('the note of a wholly replaced series is not duplicated', () => {
    const noted = addSeriesNote(RECORDS, '2027-01-04', 'Ward 7');

    const records = changeRotation(noted, { firstDate: '2027-01-12' }, { fromDate: null });

    assert.equal(records.notes.length, 1);
  });

  test('a note that equals the note of another series stays', () => {
    const noted = addShiftNote(addSeriesNote(RECORDS, '2027-01-04', 'Ward 7'), '2027-01-14', 'Ward 7');

    const records = changeRotation(noted, { calendarId: 'agency' });

    assert.deepEqual(describeNotesOnDate(records, '2027-01-14'), ['Night: Ward 7']);
  });
});

test('a change without a date replaces every shift', () => {
  const records = changeRotation(RECORDS, { firstDate: '2027-01-06' }, { fromDate: null });

  assert.equal(formatThreeRepetitions(records), '--DDNN----DDNN----DDNN--');
});

test('a new name changes no event', () => {
  assert.deepEqual(changeRotation(RECORDS, { name: 'Ward 7' }).events, RECORDS.events);
});

test('a new last date removes only the later shifts', () => {
  assert.equal(
    formatThreeRepetitions(changeRotation(RECORDS, { lastDate: '2027-01-20' })),
    'DDNN----DDNN----D-------',
  );
});

test('removing the last date continues the pattern where it ended', () => {
  const records = changeRotation(buildRotationRecords({ lastDate: '2027-01-13' }), { lastDate: null });

  assert.equal(formatThreeRepetitions(records), 'DDNN----DDNN----DDNN----');
});

describe('ending from a date', () => {
  test('keeps the earlier shifts', () => {
    assert.equal(
      formatThreeRepetitions(applyFromDate(planRotationEnd, RECORDS, '2027-01-15')),
      'DDNN----DDN-------------',
    );
  });

  test('stores the day before as the last date', () => {
    assert.equal(applyFromDate(planRotationEnd, RECORDS, FROM_DATE).rotations[0].lastDate, '2027-01-11');
  });

  test('keeps a later swapped shift', () => {
    const records = applyFromDate(
      planRotationEnd,
      editShift(RECORDS, '2027-01-20', { title: 'Cover' }),
      FROM_DATE,
    );

    assert.equal(formatThreeRepetitions(records), 'DDNN------------C-------');
  });

  for (const [description, date, expectedNote] of [
    ['keeps the note of an earlier shift', '2027-01-05', 'Day: Ward 7'],
    ['keeps the note of a removed shift as an event', '2027-01-13', 'Shift note: Ward 7'],
  ]) {
    test(description, () => {
      const records = applyFromDate(planRotationEnd, addShiftNote(RECORDS, date, 'Ward 7'), FROM_DATE);

      assert.deepEqual(describeNotesOnDate(records, date), [expectedNote]);
    });
  }

  test('deletes the rotation if that date is its first', () => {
    assert.deepEqual(applyFromDate(planRotationEnd, RECORDS, '2027-01-04'), {
      events: [],
      notes: [],
      rotations: [],
    });
  });
});

describe('deleting', () => {
  test('from a date keeps the earlier shifts', () => {
    assert.equal(
      formatThreeRepetitions(applyFromDate(planRotationDeletion, RECORDS, FROM_DATE)),
      'DDNN--------------------',
    );
  });

  test("entirely leaves only another rotation's shifts", () => {
    const otherEvents = buildRotationRecords(LATE_PATTERN).events;
    const records = { ...RECORDS, events: [...RECORDS.events, ...otherEvents] };

    assert.deepEqual(applyFromDate(planRotationDeletion, records, MIN_DATE).events, otherEvents);
  });
});

describe('getDefaultChangeDate', () => {
  for (const [description, date, time, expectedDate] of [
    ['is null before the first shift starts', '2027-01-04', '06:59', null],
    ["is today before today's shift starts", '2027-01-12', '06:59', '2027-01-12'],
    ["is tomorrow once today's shift has started", '2027-01-12', '07:00', '2027-01-13'],
    ["is today during yesterday's night shift", '2027-01-08', '03:00', '2027-01-08'],
  ]) {
    test(description, () => {
      const { rotations, events } = RECORDS;
      const nowMs = toInstantMs(date, time, TIME_ZONE);

      assert.equal(
        getDefaultChangeDate({ rotationId: rotations[0].id, events, nowMs, timeZone: TIME_ZONE }),
        expectedDate,
      );
    });
  }
});
