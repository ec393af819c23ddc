import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TIME_ZONE } from '../../../test/support/clock.js';
import { buildEvent, buildShift, buildTimeOff } from '../../../test/support/records.js';
import {
  applyPlan,
  buildRotationRecords,
  describeShiftsOnDate,
  formatShiftInitials,
  listOccurrencesOnDate,
} from '../../../test/support/shifts.js';
import { getNoteText } from '../events/notes.js';
import { eventSchema } from '../records/eventSchema.js';
import { planTimeOff, planTimeOffDeletion, previewTimeOff } from './timeOffChanges.js';
import { getTimeOffValues } from './timeOffForm.js';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const WEEK_OFF = { kind: 'vacation', firstDate: MONDAY, lastDate: '2027-01-10', calendarId: 'work' };

const listTimeOff = ({ events }) => events.filter(({ timeOffKind }) => timeOffKind);
const getTimeOffOccurrence = (records) => ({ event: listTimeOff(records)[0], date: MONDAY });
const listReplacedDates = ({ timeOffDetails }) => timeOffDetails.replacedShifts.map(({ date }) => date);
const formatTwoCycles = ({ events }) => formatShiftInitials(events, MONDAY, 16);

function addTimeOff(records, fields, occurrence) {
  const draft = {
    timeOff: { ...WEEK_OFF, ...fields },
    events: records.events,
    timeZone: TIME_ZONE,
    occurrence,
  };
  return applyPlan(records, (context) => planTimeOff(draft, context));
}

function editTimeOff(records, fields) {
  return addTimeOff(records, fields, getTimeOffOccurrence(records));
}

function deleteTimeOff(records) {
  const deletion = { occurrence: getTimeOffOccurrence(records), events: records.events };
  return applyPlan(records, (context) => planTimeOffDeletion(deletion, context));
}

/** Returns "Title: note" for each event on `date` that has a note. */
function describeNotesOnDate({ events, notes }, date) {
  const notesById = new Map(notes.map((note) => [note.id, note]));
  return listOccurrencesOnDate(events, date)
    .filter((occurrence) => getNoteText(notesById, occurrence))
    .map((occurrence) => `${occurrence.event.title}: ${getNoteText(notesById, occurrence)}`);
}

function buildAnnotatedShiftRecords() {
  const shift = buildShift({ date: TUESDAY });
  return { events: [shift], notes: [{ id: shift.id, text: 'Bring badge' }] };
}

describe('adding time off', () => {
  test('creates a valid all-day event that is not busy', () => {
    const [event] = addTimeOff({ events: [] }).events;

    const { allDay, start, end, isBusy } = eventSchema.parse({ ...event, updatedAt: '2027-01-01T00:00:00Z' });
    assert.deepEqual(
      { allDay, start, end, isBusy },
      { allDay: true, start: MONDAY, end: '2027-01-11', isBusy: false },
    );
  });

  test('replaces the shifts of a rotation on its dates only', () => {
    assert.equal(formatTwoCycles(addTimeOff(buildRotationRecords())), '--------DDNN----');
  });

  test('records the paid minutes of each replaced shift', () => {
    const records = addTimeOff({ events: [buildShift({ date: TUESDAY, breakMinutes: 30 })] });

    assert.equal(listTimeOff(records)[0].timeOffDetails.replacedShifts[0].paidMinutes, 690);
  });

  test('keeps the night shift that starts the evening before', () => {
    const night = buildShift({ date: '2027-01-03', startTime: '19:00', endTime: '07:00' });

    assert.ok(addTimeOff({ events: [night] }).events.includes(night));
  });

  test('finds a shift by its start date in its own zone', () => {
    const records = addTimeOff({
      events: [buildShift({ date: MONDAY, startTime: '00:30', endTime: '06:00', tz: 'Asia/Tokyo' })],
    });

    assert.deepEqual(listReplacedDates(listTimeOff(records)[0]), [MONDAY]);
  });

  test('keeps events that are not shifts', () => {
    const event = buildEvent({ date: TUESDAY });

    assert.ok(addTimeOff({ events: [event] }).events.includes(event));
  });

  test('keeps an all-day Work event of several days', () => {
    const course = buildShift({ date: '2027-01-10', allDay: true, dayCount: 5 });

    assert.ok(addTimeOff({ events: [course] }).events.includes(course));
  });

  test('keeps the shifts of keptShiftKeys', () => {
    const events = [buildShift({ date: MONDAY }), buildShift({ id: 'second-job', date: TUESDAY })];

    const records = addTimeOff({ events }, { keptShiftKeys: [`second-job:${TUESDAY}`] });

    assert.equal(formatShiftInitials(records.events, MONDAY, 2), '-D');
  });

  test('keeps the note of a replaced shift on its date', () => {
    assert.deepEqual(describeNotesOnDate(addTimeOff(buildAnnotatedShiftRecords()), TUESDAY), [
      'Shift note: Bring badge',
    ]);
  });

  test('puts no note text in a synced record', () => {
    const { events } = addTimeOff(buildAnnotatedShiftRecords(), { noteText: 'Lisbon' });

    assert.doesNotMatch(JSON.stringify(events), /Bring badge|Lisbon/);
  });

  test('counts only the days with a shift by default', () => {
    const { events } = buildRotationRecords();

    assert.equal(previewTimeOff({ timeOff: WEEK_OFF, events }).countedDayCount, 4);
  });

  test('counts every day by default when it replaces no shift', () => {
    assert.equal(previewTimeOff({ timeOff: WEEK_OFF, events: [] }).countedDayCount, 7);
  });

  for (const lastDate of ['2027-01-03', '2028-01-05']) {
    test(`rejects the lastDate ${lastDate} for the firstDate ${MONDAY}`, () => {
      assert.throws(() => addTimeOff({ events: [] }, { lastDate }), RangeError);
    });
  }
});

describe('time off over other time off', () => {
  const SICK_TUESDAY = { kind: 'sick', firstDate: TUESDAY, lastDate: TUESDAY };

  test('takes its dates and their shifts from the other', () => {
    const records = addTimeOff(addTimeOff(buildRotationRecords()), SICK_TUESDAY);

    assert.deepEqual(
      listTimeOff(records).map((event) => [
        event.timeOffKind,
        event.start,
        event.end,
        listReplacedDates(event),
      ]),
      [
        ['vacation', MONDAY, TUESDAY, [MONDAY]],
        ['vacation', '2027-01-06', '2027-01-11', ['2027-01-06', '2027-01-07']],
        ['sick', TUESDAY, '2027-01-06', [TUESDAY]],
      ],
    );
  });

  test('keeps the note of time off that it covers completely', () => {
    const records = addTimeOff(addTimeOff({ events: [] }, { ...SICK_TUESDAY, noteText: 'Flu' }));

    assert.deepEqual(describeNotesOnDate(records, TUESDAY), ['Shift note: Flu']);
  });
});

describe('editing time off', () => {
  test('restores the shifts of the dates that it gives up', () => {
    const records = editTimeOff(addTimeOff(buildRotationRecords()), { lastDate: TUESDAY });

    assert.equal(formatTwoCycles(records), '--NN----DDNN----');
  });

  test('replaces the shifts of the dates that it gains', () => {
    const records = editTimeOff(addTimeOff(buildRotationRecords()), { lastDate: '2027-01-12' });

    assert.equal(formatTwoCycles(records), '---------DNN----');
  });

  test('keeps the replaced shifts when its kind changes', () => {
    const records = editTimeOff(addTimeOff(buildRotationRecords()), { kind: 'sick', isPaid: false });

    assert.equal(formatTwoCycles(deleteTimeOff(records)), 'DDNN----DDNN----');
  });

  test('restores a replaced shift that is now kept', () => {
    const records = addTimeOff({ events: [buildShift({ id: 'shift', date: TUESDAY })] });

    const { events } = editTimeOff(records, { keptShiftKeys: [`shift:${TUESDAY}`] });

    assert.deepEqual(describeShiftsOnDate(events, TUESDAY), ['Day 07:00-19:00']);
  });

  test('leaves the event record as it is when only the note changes', () => {
    const records = addTimeOff(buildRotationRecords());

    assert.deepEqual(editTimeOff(records, { noteText: 'Lisbon' }).events, records.events);
  });

  test('keeps a shift that was entered on its dates since', () => {
    const events = [buildTimeOff({ date: MONDAY, dayCount: 7 }), buildShift({ date: TUESDAY })];
    const values = getTimeOffValues(getTimeOffOccurrence({ events }), { events, notesById: new Map() });

    assert.equal(formatShiftInitials(editTimeOff({ events }, values).events, MONDAY, 2), '-D');
  });

  test('detaches imported time off from its import once it replaces a shift', () => {
    const events = [buildTimeOff({ date: MONDAY, importKey: 'imported' }), buildShift({ date: TUESDAY })];

    assert.equal(listTimeOff(editTimeOff({ events }))[0].importKey, null);
  });

  test('changes one occurrence of imported recurring time off', () => {
    const events = [buildTimeOff({ date: MONDAY, recurrence: 'FREQ=WEEKLY' })];

    const [series, sickDay] = editTimeOff({ events }, { kind: 'sick', lastDate: MONDAY }).events;

    assert.deepEqual([series.exceptionDates, sickDay.timeOffKind], [[MONDAY], 'sick']);
  });
});

describe('deleting time off', () => {
  test('restores the shifts of a rotation', () => {
    assert.equal(formatTwoCycles(deleteTimeOff(addTimeOff(buildRotationRecords()))), 'DDNN----DDNN----');
  });

  test('restores every field of a single shift', () => {
    const shift = buildShift({
      date: TUESDAY,
      calendarId: 'agency',
      breakMinutes: 45,
      payMultiplier: 2,
      shiftTemplateId: 'day',
      importKey: 'imported',
    });

    const { events } = deleteTimeOff(addTimeOff({ events: [shift] }));

    assert.deepEqual(
      events.map((event) => ({ ...event, updatedAt: shift.updatedAt })),
      [shift],
    );
  });

  test('returns the note to a single shift', () => {
    const records = deleteTimeOff(addTimeOff(buildAnnotatedShiftRecords()));

    assert.deepEqual(describeNotesOnDate(records, TUESDAY), ['Day: Bring badge']);
  });

  test('returns the notes of a series and of its occurrences', () => {
    const events = [buildShift({ id: 'series', date: MONDAY, recurrence: 'FREQ=DAILY' })];
    const notes = [
      { id: 'series', text: 'Ward 7' },
      { id: `series:${TUESDAY}`, text: 'Bring badge' },
    ];

    const records = deleteTimeOff(addTimeOff({ events, notes }));

    assert.deepEqual(
      [MONDAY, TUESDAY].flatMap((date) => describeNotesOnDate(records, date)),
      ['Day: Ward 7', 'Day: Bring badge'],
    );
  });

  test('keeps the note event when the note is on another device', () => {
    const { events } = addTimeOff(buildAnnotatedShiftRecords());

    const titles = deleteTimeOff({ events, notes: [] }).events.map(({ title }) => title);

    assert.deepEqual(titles, ['Shift note', 'Day']);
  });

  test('gives a restored shift the same id on every device', () => {
    const records = addTimeOff(buildRotationRecords());

    assert.deepEqual(deleteTimeOff(records).events, deleteTimeOff(records).events);
  });

  test('does not overwrite a replaced shift that another device moved later', () => {
    const { events } = addTimeOff({ events: [buildShift({ id: 'shift', date: TUESDAY })] });
    const movedShift = buildShift({ id: 'shift', date: '2027-01-20' });

    assert.deepEqual(deleteTimeOff({ events: [...events, movedShift] }).events, [movedShift]);
  });

  test('restores no shift over one that was entered since', () => {
    const { events } = addTimeOff({ events: [buildShift({ date: TUESDAY })] });
    const laterShift = buildShift({ date: TUESDAY, title: 'Cover', startTime: '09:00', endTime: '17:00' });

    const records = deleteTimeOff({ events: [...events, laterShift] });

    assert.deepEqual(describeShiftsOnDate(records.events, TUESDAY), ['Cover 09:00-17:00']);
  });
});
