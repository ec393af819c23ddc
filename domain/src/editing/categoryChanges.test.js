import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { applyChanges } from '../../../test/support/applyChanges.js';
import {
  buildEvent,
  buildPlanContext,
  buildReplacedShift,
  buildShift,
} from '../../../test/support/records.js';
import { BUILT_IN_RECORDS } from '../records/builtInRecords.js';
import {
  createCategoryFormSchema,
  planCalendarDeletion,
  planCalendarSave,
  planTypeDeletion,
} from './categoryChanges.js';

const { calendars, shiftTemplates } = BUILT_IN_RECORDS;

function listDeletedKeys(changes) {
  return changes.filter(({ record }) => !record).map(({ collection, id }) => `${collection}/${id}`);
}

function listDefaultCalendarIds(changes) {
  return applyChanges('calendars', calendars, changes)
    .filter(({ isDefault }) => isDefault)
    .map(({ id }) => id);
}

describe('createCategoryFormSchema', () => {
  test('rejects a blank name', () => {
    assert.equal(createCategoryFormSchema(calendars, '').safeParse({ name: '  ' }).success, false);
  });

  test('rejects a name that is taken, ignoring case', () => {
    const { error } = createCategoryFormSchema(calendars, '').safeParse({ name: ' WORK ' });

    assert.equal(error.issues[0].message, 'duplicateName');
  });

  test('accepts the current name even when another record has it', () => {
    const schema = createCategoryFormSchema([...calendars, { name: 'work' }], 'Work');

    assert.equal(schema.safeParse({ name: 'Work' }).success, true);
  });
});

describe('planTypeDeletion', () => {
  const events = [buildEvent({ id: 'lesson', typeId: 'school', recurrence: 'FREQ=DAILY' }), buildEvent()];
  const context = buildPlanContext({ lesson: 'Room 4', 'lesson:2027-01-09': 'Exam' });

  test('moves events to the target type within their calendar', () => {
    const changes = planTypeDeletion({ typeId: 'school', targetTypeId: 'work', events }, context);

    assert.deepEqual(applyChanges('events', events, changes), [{ ...events[0], typeId: 'work' }, events[1]]);
  });

  test('without a target deletes its events and their notes', () => {
    const changes = planTypeDeletion({ typeId: 'school', targetTypeId: null, events }, context);

    assert.deepEqual(listDeletedKeys(changes), [
      'events/lesson',
      'notes/lesson',
      'notes/lesson:2027-01-09',
      'eventTypes/school',
    ]);
  });
});

test('planCalendarSave leaves one default calendar', () => {
  const changes = planCalendarSave({ calendar: calendars[0], becomesDefault: true, calendars });

  assert.deepEqual(listDefaultCalendarIds(changes), ['work']);
});

describe('planCalendarDeletion', () => {
  const records = {
    calendars,
    events: [buildShift({ id: 'shift' })],
    shiftTemplates: shiftTemplates.slice(0, 1),
    rotations: [{ id: 'rotation', calendarId: 'work' }],
  };

  function planDeletion(input) {
    return planCalendarDeletion(
      { calendarId: 'work', targetCalendarId: null, records, shares: [], ...input },
      buildPlanContext(),
    );
  }

  for (const collection of ['events', 'shiftTemplates', 'rotations']) {
    test(`moves ${collection} to the target calendar`, () => {
      const [record] = applyChanges(
        collection,
        records[collection],
        planDeletion({ targetCalendarId: 'habits' }),
      );

      assert.deepEqual(record, { ...records[collection][0], calendarId: 'habits' });
    });
  }

  test('moves the replaced shifts of time off in another calendar', () => {
    const replacedShifts = [buildReplacedShift()];
    const events = [
      buildEvent({ allDay: true, timeOffKind: 'sick', timeOffDetails: { isPaid: true, replacedShifts } }),
    ];

    const changes = planDeletion({ targetCalendarId: 'habits', records: { ...records, events } });

    const [{ calendarId, timeOffDetails }] = applyChanges('events', events, changes);
    assert.deepEqual([calendarId, timeOffDetails.replacedShifts[0].calendarId], ['personal', 'habits']);
  });

  test('without a target deletes the contents', () => {
    assert.deepEqual(listDeletedKeys(planDeletion()), [
      'events/shift',
      'notes/shift',
      'shiftTemplates/day',
      'rotations/rotation',
      'calendars/work',
    ]);
  });

  test('replaces a deleted default with a calendar that is not shared', () => {
    const changes = planDeletion({
      calendarId: 'personal',
      targetCalendarId: 'work',
      shares: [{ calendarId: 'work' }],
    });

    assert.deepEqual(listDefaultCalendarIds(changes), ['habits']);
  });

  test('rejects the last calendar', () => {
    assert.throws(
      () => planDeletion({ records: { ...records, calendars: calendars.slice(0, 1) } }),
      /last calendar/,
    );
  });
});
