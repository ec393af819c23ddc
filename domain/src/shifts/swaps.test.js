import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TIME_ZONE } from '../../../test/support/clock.js';
import { buildShift, buildTimeOff } from '../../../test/support/records.js';
import {
  applyPlan,
  buildRotationRecords,
  buildTemplate,
  buildTemplateShift,
  DAY_TEMPLATE,
  describeNotesOnDate,
  describeShiftsOnDate,
  formatShiftInitials,
  LATE_TEMPLATE,
  listOccurrencesOnDate,
  NIGHT_TEMPLATE,
  TEMPLATES,
} from '../../../test/support/shifts.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { getZonedDate } from '../time/zones.js';
import { createDateSwap, createTemplateSwap, planDayOff, planShiftRemoval, planShiftSwap } from './swaps.js';

// DDNN---- from 4 January. The pattern repeats on the 12th.
const RECORDS = buildRotationRecords();

const getShift = ({ events }, date) => listOccurrencesOnDate(events, date)[0];
const formatTwoRepetitions = ({ events }) => formatShiftInitials(events, '2027-01-04', 16);
const addNote = (date) => ({
  ...RECORDS,
  notes: [{ id: getOccurrenceKey(getShift(RECORDS, date)), text: 'Ward 7' }],
});

function saveSwap(records, occurrence, swap) {
  const input = { occurrence, swap, events: records.events, timeZone: TIME_ZONE };
  return applyPlan(records, (context) => planShiftSwap(input, context));
}

function changeTemplate(records, date, template) {
  const occurrence = getShift(records, date);
  return saveSwap(records, occurrence, createTemplateSwap(occurrence, template, TEMPLATES));
}

function moveShift(records, date, targetDate, timeZone = TIME_ZONE) {
  const occurrence = getShift(records, date);
  return saveSwap(records, occurrence, createDateSwap(occurrence, targetDate, timeZone));
}

describe('changing to another template', () => {
  test('changes one shift of a rotation', () => {
    assert.equal(
      formatTwoRepetitions(changeTemplate(RECORDS, '2027-01-05', LATE_TEMPLATE)),
      'DLNN----DDNN----',
    );
  });

  test('gives a single shift the times of the template', () => {
    const { events } = changeTemplate({ events: [buildShift()] }, '2027-01-08', NIGHT_TEMPLATE);

    assert.deepEqual(describeShiftsOnDate(events, '2027-01-08'), ['Night 19:00-07:00']);
  });

  test('keeps the note', () => {
    const records = changeTemplate(addNote('2027-01-05'), '2027-01-05', LATE_TEMPLATE);

    assert.deepEqual(describeNotesOnDate(records, '2027-01-05'), ['Late: Ward 7']);
  });

  test("keeps the rotation's calendar between templates of one calendar", () => {
    const records = changeTemplate(
      buildRotationRecords({ calendarId: 'agency' }),
      '2027-01-05',
      LATE_TEMPLATE,
    );

    assert.equal(getShift(records, '2027-01-05').event.calendarId, 'agency');
  });

  test('moves the shift to the calendar of a template of another job', () => {
    const records = changeTemplate(RECORDS, '2027-01-05', buildTemplate({ calendarId: 'cafe' }));

    assert.equal(getShift(records, '2027-01-05').event.calendarId, 'cafe');
  });

  test('removes a shift that the new times overlap', () => {
    const events = [buildTemplateShift(DAY_TEMPLATE), buildTemplateShift(NIGHT_TEMPLATE)];

    assert.equal(
      formatShiftInitials(changeTemplate({ events }, '2027-01-08', LATE_TEMPLATE).events, '2027-01-08', 1),
      'L',
    );
  });

  test('keeps time off from another job on that day', () => {
    const timeOff = buildTimeOff({ date: '2027-01-07', dayCount: 3, calendarId: 'cafe' });

    const { events } = changeTemplate({ events: [timeOff, buildShift()] }, '2027-01-08', LATE_TEMPLATE);

    assert.deepEqual(events[0], timeOff);
  });

  test('makes an all-day Work event busy', () => {
    const events = [buildShift({ allDay: true, isBusy: false })];

    assert.equal(changeTemplate({ events }, '2027-01-08', DAY_TEMPLATE).events[0].isBusy, true);
  });
});

describe('moving to another day', () => {
  test('moves one shift of a rotation', () => {
    assert.equal(formatTwoRepetitions(moveShift(RECORDS, '2027-01-05', '2027-01-10')), 'D-NN--D-DDNN----');
  });

  test('keeps the clock times across a clock change', () => {
    const { events } = moveShift(
      { events: [buildTemplateShift(NIGHT_TEMPLATE)] },
      '2027-01-08',
      '2027-03-13',
    );

    assert.deepEqual(describeShiftsOnDate(events, '2027-03-13'), ['Night 19:00-07:00']);
  });

  test('moves the note', () => {
    const records = moveShift(addNote('2027-01-05'), '2027-01-05', '2027-01-10');

    assert.deepEqual(describeNotesOnDate(records, '2027-01-10'), ['Day: Ward 7']);
  });

  test('keeps a shift of that day that it does not overlap', () => {
    assert.equal(
      formatShiftInitials(moveShift(RECORDS, '2027-01-04', '2027-01-06').events, '2027-01-06', 1),
      'DN',
    );
  });

  test('replaces another occurrence of the same series', () => {
    assert.equal(formatTwoRepetitions(moveShift(RECORDS, '2027-01-04', '2027-01-12')), '-DNN----DDNN----');
  });

  test('keeps the note of the shift that it replaces', () => {
    const records = moveShift(addNote('2027-01-12'), '2027-01-04', '2027-01-12');

    assert.deepEqual(describeNotesOnDate(records, '2027-01-12'), ['Shift note: Ward 7']);
  });

  test("reads the date in the device's zone", () => {
    const records = { events: [buildTemplateShift(NIGHT_TEMPLATE)] };

    const [event] = moveShift(records, '2027-01-08', '2027-01-20', 'Asia/Tokyo').events;

    assert.equal(getZonedDate(Date.parse(event.start), 'Asia/Tokyo'), '2027-01-20');
  });

  test("an all-day Work event keeps the previous night's shift", () => {
    const events = [buildShift({ date: '2027-01-04', allDay: true }), buildTemplateShift(NIGHT_TEMPLATE)];

    assert.equal(
      formatShiftInitials(moveShift({ events }, '2027-01-04', '2027-01-09').events, '2027-01-08', 1),
      'N',
    );
  });
});

describe('taking the day off', () => {
  function takeDayOff(records, date) {
    const input = {
      occurrence: getShift(records, date),
      kind: 'sick',
      events: records.events,
      timeZone: TIME_ZONE,
    };
    return applyPlan(records, (context) => planDayOff(input, context));
  }

  test("takes one shift from a rotation and keeps the previous night's", () => {
    assert.equal(formatTwoRepetitions(takeDayOff(RECORDS, '2027-01-07')), 'DDN-----DDNN----');
  });

  test("replaces both parts of a split shift but not another job's shift", () => {
    const events = [
      buildShift({ endTime: '11:00' }),
      buildShift({ startTime: '15:00' }),
      buildTemplateShift(NIGHT_TEMPLATE, { calendarId: 'cafe' }),
    ];

    const occurrences = listOccurrencesOnDate(takeDayOff({ events }, '2027-01-08').events, '2027-01-08');

    assert.deepEqual(
      occurrences.map(({ event }) => event.title),
      ['Sick day', 'Night'],
    );
  });
});

describe('removing a shift', () => {
  const removeShift = (records, date) =>
    applyPlan(records, (context) => planShiftRemoval(getShift(records, date), context));

  test('takes one shift from a rotation', () => {
    assert.equal(formatTwoRepetitions(removeShift(RECORDS, '2027-01-05')), 'D-NN----DDNN----');
  });

  test('keeps its note as an event', () => {
    assert.deepEqual(describeNotesOnDate(removeShift(addNote('2027-01-05'), '2027-01-05'), '2027-01-05'), [
      'Shift note: Ward 7',
    ]);
  });
});
