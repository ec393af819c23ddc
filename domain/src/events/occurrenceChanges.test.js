import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { applyChanges } from '../../../test/support/applyChanges.js';
import { PROPERTY_OPTIONS, seriesArbitrary } from '../../../test/support/arbitraries.js';
import { buildEvent, buildPlanContext, expandDateRange } from '../../../test/support/records.js';
import { planFutureDeletion, planFutureEdit } from './futureChanges.js';
import { getNoteText, planOccurrenceNote } from './notes.js';
import {
  getOccurrenceSpan,
  planEventDeletion,
  planOccurrenceDeletion,
  planOccurrenceEdit,
} from './occurrenceChanges.js';

const SERIES = buildEvent({
  id: 'series',
  title: 'Old',
  date: '2027-01-01',
  recurrence: 'FREQ=DAILY;COUNT=10',
});
const FIFTH_OCCURRENCE = { event: SERIES, date: '2027-01-05' };
const TITLE_EDIT = { fields: { title: 'New' } };

function expandAfterChanges(event, changes) {
  return expandDateRange(applyChanges('events', [event], changes), '2026-12-01', '2029-01-01');
}

function listIntervalsAfterChanges(event, changes) {
  return expandAfterChanges(event, changes).map(({ date, startMs, endMs }) => ({ date, startMs, endMs }));
}

function listDaysAfterChanges(event, changes) {
  return expandAfterChanges(event, changes).map(({ date }) => Number(date.slice(8)));
}

function listNoteTextsAfterChanges({ notesById }, changes) {
  const notes = applyChanges('notes', [...notesById.values()], changes);
  const updatedNotesById = new Map(notes.map((note) => [note.id, note]));
  return expandAfterChanges(SERIES, changes).map((occurrence) => getNoteText(updatedNotesById, occurrence));
}

test('deleting one occurrence keeps the others', () => {
  const changes = planOccurrenceDeletion(FIFTH_OCCURRENCE, buildPlanContext());

  assert.deepEqual(listDaysAfterChanges(SERIES, changes), [1, 2, 3, 4, 6, 7, 8, 9, 10]);
});

test('deleting this and future occurrences keeps the earlier ones', () => {
  assert.deepEqual(
    listDaysAfterChanges(SERIES, planFutureDeletion(FIFTH_OCCURRENCE, buildPlanContext())),
    [1, 2, 3, 4],
  );
});

test('deleting from the first occurrence deletes the event', () => {
  const changes = planFutureDeletion({ event: SERIES, date: '2027-01-01' }, buildPlanContext());

  assert.deepEqual(applyChanges('events', [SERIES], changes), []);
});

test('ending a series after its last occurrence does not extend it', () => {
  assert.deepEqual(planFutureDeletion({ event: SERIES, date: '2027-02-01' }, buildPlanContext()), []);
});

test('deleting a series erases all its notes', () => {
  const context = buildPlanContext({ series: 'Series note', 'series:2027-01-03': 'Occurrence note' });

  assert.deepEqual(
    applyChanges('notes', [...context.notesById.values()], planEventDeletion(SERIES, context)),
    [],
  );
});

test('editing one occurrence changes only that occurrence', () => {
  const occurrences = expandAfterChanges(
    SERIES,
    planOccurrenceEdit(FIFTH_OCCURRENCE, TITLE_EDIT, buildPlanContext()),
  );

  assert.deepEqual(
    occurrences.map(({ event }) => event.title),
    Array(10).fill('Old').with(4, 'New'),
  );
});

test('a split keeps the total count', () => {
  const occurrences = expandAfterChanges(
    SERIES,
    planFutureEdit(FIFTH_OCCURRENCE, TITLE_EDIT, buildPlanContext()),
  );

  assert.deepEqual(
    occurrences.map(({ event }) => event.title),
    [...Array(4).fill('Old'), ...Array(6).fill('New')],
  );
});

test('a split keeps the later exceptions', () => {
  const event = { ...SERIES, exceptionDates: ['2027-01-02', '2027-01-07'] };

  const changes = planFutureEdit({ event, date: '2027-01-05' }, TITLE_EDIT, buildPlanContext());

  assert.deepEqual(listDaysAfterChanges(event, changes), [1, 3, 4, 5, 6, 8, 9, 10]);
});

test('a split keeps the notes', () => {
  const context = buildPlanContext({ series: 'Series note', 'series:2027-01-07': 'Occurrence note' });

  const noteTexts = listNoteTextsAfterChanges(context, planFutureEdit(FIFTH_OCCURRENCE, TITLE_EDIT, context));

  assert.deepEqual(noteTexts, Array(10).fill('Series note').with(6, 'Occurrence note'));
});

test('moving a weekly series by a day moves its later exceptions', () => {
  const event = { ...SERIES, recurrence: 'FREQ=WEEKLY;COUNT=4', exceptionDates: ['2027-01-15'] };
  const span = getOccurrenceSpan({ event, date: '2027-01-09' });

  const changes = planFutureEdit({ event, date: '2027-01-08' }, { span }, buildPlanContext());

  assert.deepEqual(listDaysAfterChanges(event, changes), [1, 9, 23]);
});

test('a note on a date that the new rule skips moves to the next occurrence', () => {
  const context = buildPlanContext({ 'series:2027-01-06': 'Sixth', 'series:2027-01-07': 'Seventh' });
  const fields = { recurrence: 'FREQ=DAILY;INTERVAL=2;COUNT=2' };

  const noteTexts = listNoteTextsAfterChanges(context, planFutureEdit(FIFTH_OCCURRENCE, { fields }, context));

  assert.equal(noteTexts.at(-1), 'Sixth\nSeventh');
});

test('an empty occurrence note hides the note of the series', () => {
  const context = buildPlanContext({ series: 'Series note' });

  const noteTexts = listNoteTextsAfterChanges(context, planOccurrenceNote(FIFTH_OCCURRENCE, '', context));

  assert.deepEqual(noteTexts, Array(10).fill('Series note').with(4, ''));
});

for (const times of [
  { startTime: '02:30', endTime: '10:00' },
  { startTime: '18:30', endTime: '02:30' },
]) {
  for (const date of ['2027-03-13', '2027-03-14']) {
    test(`a split on ${date} keeps the wall times ${times.startTime} to ${times.endTime}`, () => {
      const event = buildEvent({ date: '2027-03-10', ...times, recurrence: 'FREQ=DAILY;COUNT=10' });

      const changes = planFutureEdit({ event, date }, {}, buildPlanContext());

      assert.deepEqual(listIntervalsAfterChanges(event, changes), listIntervalsAfterChanges(event, []));
    });
  }
}

test('splitting a series changes no occurrence', () => {
  const property = fc.property(seriesArbitrary, fc.nat(), (event, index) => {
    const expectedIntervals = listIntervalsAfterChanges(event, []);
    fc.pre(expectedIntervals.length > 0);
    const { date } = expectedIntervals[index % expectedIntervals.length];

    const changes = planFutureEdit({ event, date }, {}, buildPlanContext());

    assert.deepEqual(listIntervalsAfterChanges(event, changes), expectedIntervals);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
