import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { applyChanges } from '../../../test/support/applyChanges.js';
import { TIME_ZONE } from '../../../test/support/clock.js';
import { buildNewDraft, BUILT_IN_TYPES_BY_ID } from '../../../test/support/drafts.js';
import { buildEvent, buildPlanContext, buildShift, expandDateRange } from '../../../test/support/records.js';
import {
  getDraftEdit,
  listEditScopes,
  planDraftCreation,
  planDraftEdit,
  planScopedDeletion,
} from './draftChanges.js';
import { findOccurrence } from './draftOccurrences.js';
import { setSpanStartDate, setSpanStartTime } from './draftSpans.js';
import { createDuplicateDraft, createOccurrenceDraft, setDraftRecurrence } from './eventDraft.js';

const EDITED_DATE = '2027-01-15';
const SERIES = buildEvent({ id: 'series', date: '2027-01-08', recurrence: 'FREQ=WEEKLY;BYDAY=FR;COUNT=3' });
const DRAFT_OPTIONS = { notesById: new Map(), timeZone: TIME_ZONE };

const setValues = (values) => (draft) => ({ ...draft, ...values });
const setRecurrence = (recurrence) => (draft) => setDraftRecurrence(draft, recurrence);
const setStartDate = (date) => (draft) => ({ ...draft, span: setSpanStartDate(draft.span, date) });
const setStartTime = (time) => (draft) => ({ ...draft, span: setSpanStartTime(draft.span, time) });

function editOccurrence(event, updateDraft) {
  const occurrence = findOccurrence(event, EDITED_DATE, TIME_ZONE);
  const initialDraft = createOccurrenceDraft(occurrence, DRAFT_OPTIONS);
  const draft = updateDraft(initialDraft);
  return { occurrence, draft, edit: getDraftEdit(draft, initialDraft, BUILT_IN_TYPES_BY_ID) };
}

function planEdit(event, updateDraft, scope = 'occurrence') {
  return planDraftEdit({ ...editOccurrence(event, updateDraft), scope }, buildPlanContext());
}

function saveEdit(event, updateDraft, scope) {
  return applyChanges('events', [event], planEdit(event, updateDraft, scope));
}

function createEvent(draft) {
  return applyChanges('events', [], planDraftCreation(draft, BUILT_IN_TYPES_BY_ID, buildPlanContext()))[0];
}

function listJanuaryDays(events) {
  return expandDateRange(events, '2027-01-01', '2027-02-01').map(({ date }) => Number(date.slice(8)));
}

describe('a new event', () => {
  test("takes the type's name for an empty title", () => {
    assert.equal(createEvent({ ...buildNewDraft(), title: '  ' }).title, 'Personal');
  });

  test('takes the shift label for an empty title', () => {
    assert.equal(createEvent({ ...buildNewDraft({ typeId: 'work' }), shiftLabel: 'ICU' }).title, 'ICU');
  });

  test('holds no part of the note', () => {
    assert.doesNotMatch(JSON.stringify(createEvent({ ...buildNewDraft(), note: 'secret' })), /secret/);
  });

  test("duplicated from a rotation's shift has no link to the rotation or an import", () => {
    const event = buildShift({
      recurrence: 'FREQ=DAILY;INTERVAL=7',
      rotationId: 'rotation',
      importKey: 'key',
    });

    const { recurrence, rotationId, importKey } = createEvent(
      createDuplicateDraft({ event, date: EDITED_DATE }, DRAFT_OPTIONS),
    );

    assert.deepEqual([recurrence, rotationId, importKey], [null, null, null]);
  });

  test('that replaces a missing occurrence does not repeat', () => {
    assert.equal(createEvent(editOccurrence(SERIES, setValues({ title: 'Physio' })).draft).recurrence, null);
  });
});

describe('editing a single event', () => {
  test('changes nothing for an unedited draft', () => {
    assert.deepEqual(planEdit(buildEvent({ title: ' Padded ' }), setValues({})), []);
  });

  test('keeps a start in the second instance of a repeated hour', () => {
    const event = buildEvent({
      tz: 'Europe/London',
      start: '2027-10-31T01:30:15Z',
      end: '2027-10-31T03:00:00Z',
    });

    assert.deepEqual(saveEdit(event, setValues({ title: 'Call' })), [{ ...event, title: 'Call' }]);
  });

  test("reads a new time in the event's own zone", () => {
    const [event] = saveEdit(buildEvent({ tz: 'Europe/London' }), setStartTime('15:00'));

    assert.deepEqual([event.start, event.tz], ['2027-01-08T15:00:00.000Z', 'Europe/London']);
  });

  test('keeps the zone of a moved all-day event', () => {
    const event = buildEvent({ allDay: true, tz: 'Asia/Tokyo' });

    assert.deepEqual(saveEdit(event, setStartDate('2027-01-20')), [
      { ...event, start: '2027-01-20', end: '2027-01-21' },
    ]);
  });

  test('keeps a field that another device changed while the editor was open', () => {
    const { occurrence, edit } = editOccurrence(buildEvent(), setValues({ title: 'Physio' }));
    const event = { ...occurrence.event, calendarId: 'work' };

    const changes = planDraftEdit({ occurrence: { ...occurrence, event }, edit }, buildPlanContext());

    assert.deepEqual(applyChanges('events', [event], changes), [{ ...event, title: 'Physio' }]);
  });

  test('clears the shift fields when the type is no longer Work', () => {
    const [event] = saveEdit(
      buildShift({ breakMinutes: 30, rotationId: 'rotation' }),
      setValues({ typeId: 'personal' }),
    );

    assert.deepEqual([event.shiftLabel, event.breakMinutes, event.rotationId], [null, null, null]);
  });

  test('can add a repeat', () => {
    assert.deepEqual(
      listJanuaryDays(saveEdit(buildEvent(), setRecurrence('FREQ=DAILY;COUNT=3'))),
      [8, 9, 10],
    );
  });
});

describe('editing a series', () => {
  test('moves one occurrence', () => {
    assert.deepEqual(listJanuaryDays(saveEdit(SERIES, setStartDate('2027-01-16'))), [8, 16, 22]);
  });

  test('moves future occurrences to the new weekday', () => {
    assert.deepEqual(listJanuaryDays(saveEdit(SERIES, setStartDate('2027-01-16'), 'future')), [8, 16, 23]);
  });

  test('removing the repeat keeps the edited and earlier occurrences', () => {
    assert.deepEqual(listJanuaryDays(saveEdit(SERIES, setRecurrence(null), 'future')), [8, 15]);
  });

  test('keeps a rule that the form cannot express', () => {
    const recurrence = 'BYMONTHDAY=8,15;FREQ=MONTHLY';

    const events = saveEdit(buildEvent({ recurrence }), setStartTime('15:00'), 'future');

    assert.equal(events.at(-1).recurrence, recurrence);
  });

  test('a note for one occurrence changes only that note', () => {
    const id = `series:${EDITED_DATE}`;

    assert.deepEqual(planEdit(SERIES, setValues({ note: 'Room 4' })), [
      { collection: 'notes', id, record: { id, text: 'Room 4' } },
    ]);
  });

  test('a note for the series changes no event', () => {
    const changes = planEdit(SERIES, setValues({ note: 'Room 4' }), 'series');

    assert.deepEqual(changes, [
      { collection: 'notes', id: 'series', record: { id: 'series', text: 'Room 4' } },
      { collection: 'notes', id: `series:${EDITED_DATE}`, record: null },
    ]);
  });
});

describe('listEditScopes', () => {
  const customSeries = buildEvent({ recurrence: 'FREQ=MONTHLY;BYMONTHDAY=8,15' });
  const endingSeries = buildEvent({ recurrence: 'FREQ=WEEKLY;UNTIL=20270115' });
  const cases = [
    ['a single event', buildEvent(), setStartTime('15:00'), []],
    ['an unedited draft', SERIES, setValues({}), []],
    ['a new time', SERIES, setStartTime('15:00'), ['occurrence', 'future']],
    ['a new weekday', SERIES, setStartDate('2027-01-16'), ['occurrence', 'future']],
    ['only a note', SERIES, setValues({ note: 'Room 4' }), ['occurrence', 'series']],
    ['a new rule', SERIES, setRecurrence('FREQ=DAILY'), ['future']],
    ['a date outside a custom rule', customSeries, setStartDate('2027-01-16'), ['occurrence']],
    ['a date past the end of the series', endingSeries, setStartDate('2027-01-16'), ['occurrence']],
  ];
  for (const [description, event, updateDraft, expectedScopes] of cases) {
    test(`returns [${expectedScopes}] for ${description}`, () => {
      assert.deepEqual(listEditScopes(editOccurrence(event, updateDraft)), expectedScopes);
    });
  }
});

describe('a rotation', () => {
  const rotation = {
    id: 'rotation',
    firstDate: '2027-01-08',
    lastDate: null,
    shiftTemplateIds: ['day', 'day', null, null, null, null, null],
  };
  const events = ['2027-01-08', '2027-01-09'].map((date) =>
    buildShift({ date, recurrence: 'FREQ=DAILY;INTERVAL=7', rotationId: 'rotation', shiftTemplateId: 'day' }),
  );
  const editShift = (updateDraft) => ({
    ...editOccurrence(events[0], updateDraft),
    rotation,
    events,
    scope: 'rotation',
  });

  test('is offered for a new time', () => {
    assert.deepEqual(listEditScopes(editShift(setStartTime('08:00'))), ['occurrence', 'future', 'rotation']);
  });

  test('is not offered for a new date', () => {
    assert.deepEqual(listEditScopes(editShift(setStartDate('2027-01-17'))), ['occurrence', 'future']);
  });

  test('takes an edit in all its series from the edited date', () => {
    const changes = planDraftEdit(editShift(setValues({ title: 'ICU' })), buildPlanContext());

    const editedEvents = applyChanges('events', events, changes).filter(({ title }) => title === 'ICU');
    assert.deepEqual(listJanuaryDays(editedEvents), [15, 16, 22, 23, 29, 30]);
  });

  test('ends before the deleted occurrence', () => {
    const changes = planScopedDeletion(editShift(setValues({})), buildPlanContext());

    assert.deepEqual(listJanuaryDays(applyChanges('events', events, changes)), [8, 9]);
  });
});
