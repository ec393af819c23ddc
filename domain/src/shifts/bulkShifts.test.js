import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TIME_ZONE } from '../../../test/support/clock.js';
import { buildEvent, buildReplacedShift, buildShift, buildTimeOff } from '../../../test/support/records.js';
import {
  applyPlan,
  buildTemplate,
  DAY_TEMPLATE,
  describeNotesOnDate,
  describeShiftsOnDate,
  formatShiftInitials,
  LATE_TEMPLATE,
  NIGHT_TEMPLATE,
} from '../../../test/support/shifts.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { listDates } from '../time/dates.js';
import { planBulkShifts, previewBulkShifts, toggleAssignment } from './bulkShifts.js';
import { listReplacedOccurrences } from './conflicts.js';

const DATE = '2027-01-13';
const WEEKDAY_DATES = listDates('2027-01-11', '2027-01-16');
const TRAINING = { title: 'Training', startTime: '09:00', endTime: '17:00' };
const DAY = { date: DATE, template: DAY_TEMPLATE };
const LATE = { date: DATE, template: LATE_TEMPLATE };
const NIGHT = { date: DATE, template: NIGHT_TEMPLATE };

const buildAssignments = (template, dates) => dates.map((date) => ({ date, template }));
const FULL_BATCH = buildAssignments(DAY_TEMPLATE, listDates('2027-01-01', '2027-03-04'));

function previewBatch(assignments, events, resolution) {
  return previewBulkShifts({ assignments, events, resolution, timeZone: TIME_ZONE });
}

function saveBatch(assignments, records = {}, resolution = 'skip') {
  const batch = { assignments, events: records.events, resolution, timeZone: TIME_ZONE };
  return applyPlan(records, (context) => planBulkShifts(batch, context));
}

describe('selecting days', () => {
  test('a second tap deselects', () => {
    assert.deepEqual(toggleAssignment([DAY, NIGHT], DAY, TIME_ZONE), { assignments: [NIGHT] });
  });

  test('a day takes two templates that only touch', () => {
    assert.deepEqual(toggleAssignment([DAY], NIGHT, TIME_ZONE), { assignments: [DAY, NIGHT] });
  });

  test('a template replaces those that it overlaps on its day', () => {
    assert.deepEqual(toggleAssignment([DAY, NIGHT], LATE, TIME_ZONE), { assignments: [LATE] });
  });

  test('a shift that starts before the selected previous night ends is rejected', () => {
    const early = { date: '2027-01-14', template: buildTemplate({ startTime: '06:59' }) };

    assert.deepEqual(toggleAssignment([NIGHT], early, TIME_ZONE), {
      rejection: { reason: 'overlap', assignment: NIGHT },
    });
  });
});

describe('the limit of 62 days', () => {
  test('accepts the 62nd day', () => {
    assert.equal(toggleAssignment(FULL_BATCH.slice(1), FULL_BATCH[0], TIME_ZONE).assignments.length, 62);
  });

  test('rejects the 63rd day', () => {
    assert.deepEqual(toggleAssignment(FULL_BATCH, { ...DAY, date: '2027-03-04' }, TIME_ZONE), {
      rejection: { reason: 'dayLimit' },
    });
  });

  test('counts days, not shifts', () => {
    assert.equal(toggleAssignment(FULL_BATCH, NIGHT, TIME_ZONE).assignments.length, 63);
  });

  test('counts selected days, not the range that they span', () => {
    assert.equal(saveBatch([DAY, { ...DAY, date: '2027-12-24' }]).events.length, 2);
  });

  test('also applies when saving', () => {
    assert.throws(() => saveBatch([...FULL_BATCH, { ...DAY, date: '2027-03-04' }]), /62 dates; received 63/);
  });
});

describe('a shift of 07:00 to 15:00', () => {
  const assignment = { date: DATE, template: buildTemplate({ startTime: '07:00', endTime: '15:00' }) };
  const previousNight = { date: '2027-01-12', startTime: '22:00' };
  const countConflicts = (event) => previewBatch([assignment], [event]).conflicts.length;

  const conflictingEvents = {
    'a shift that it overlaps by one minute': buildShift({ date: DATE, startTime: '14:59' }),
    'a recurring shift': buildShift({ date: '2026-01-14', recurrence: 'FREQ=WEEKLY' }),
    "the previous night's shift": buildShift({ ...previousNight, endTime: '07:30' }),
    'a shift in another calendar': buildShift({ date: DATE, calendarId: 'cafe' }),
    'a shift in another zone': buildShift({ date: '2027-01-14', startTime: '01:00', tz: 'Asia/Tokyo' }),
    'an all-day Work event': buildShift({ date: DATE, allDay: true }),
    'time off': buildTimeOff({ date: '2027-01-11', dayCount: 5 }),
  };
  const compatibleEvents = {
    'a shift of 15:00 to 23:00': buildShift({ date: DATE, startTime: '15:00', endTime: '23:00' }),
    'a night that ends at 07:00': buildShift({ ...previousNight, endTime: '07:00' }),
    'a Personal event': buildEvent({ date: DATE }),
    'a deleted occurrence': buildShift({ recurrence: 'FREQ=DAILY', exceptionDates: [DATE] }),
  };

  for (const [description, event] of Object.entries(conflictingEvents)) {
    test(`conflicts with ${description}`, () => assert.equal(countConflicts(event), 1));
  }
  for (const [description, event] of Object.entries(compatibleEvents)) {
    test(`does not conflict with ${description}`, () => assert.equal(countConflicts(event), 0));
  }
});

describe('a night shift', () => {
  test("conflicts with the next morning's shift", () => {
    const early = buildShift({ date: '2027-01-14', startTime: '06:00' });

    assert.equal(previewBatch([NIGHT], [early]).conflicts.length, 1);
  });

  test('does not conflict with time off that starts the next day', () => {
    const timeOff = buildTimeOff({ date: '2027-01-14' });

    assert.deepEqual(previewBatch([NIGHT], [timeOff]).conflicts, []);
  });

  for (const [date, paidHours] of [
    ['2027-03-13', 10.5],
    ['2027-11-06', 12.5],
  ]) {
    test(`keeps its clock times across the clock change after ${date}`, () => {
      const { events } = saveBatch([{ ...NIGHT, date }]);

      assert.deepEqual(describeShiftsOnDate(events, date), ['Night 19:00-07:00']);
    });

    test(`counts ${paidHours} paid hours from ${date}`, () => {
      assert.equal(previewBatch([{ ...NIGHT, date }]).paidMinutes, paidHours * 60);
    });
  }
});

test('a shift takes the label, break and calendar of its template', () => {
  const template = buildTemplate({ label: 'Café', breakMinutes: 15, calendarId: 'cafe' });

  const [event] = saveBatch([{ date: DATE, template }]).events;

  assert.deepEqual(
    [event.typeId, event.title, event.shiftLabel, event.breakMinutes, event.calendarId],
    ['work', 'Café', 'Café', 15, 'cafe'],
  );
});

describe('5 days of which 2 overlap a shift', () => {
  const assignments = buildAssignments(DAY_TEMPLATE, WEEKDAY_DATES);
  const events = [DATE, '2027-01-14'].map((date) => buildShift({ date, ...TRAINING }));
  const formatWeek = (records) => formatShiftInitials(records.events, '2027-01-11', 5);

  test('Skip adds 3 shifts', () => {
    assert.equal(formatWeek(saveBatch(assignments, { events }, 'skip')), 'DDTTD');
  });

  test('Skip counts the hours of 3 shifts', () => {
    assert.equal(previewBatch(assignments, events, 'skip').paidMinutes, 3 * 690);
  });

  test('Replace adds 5 shifts and removes 2', () => {
    assert.equal(formatWeek(saveBatch(assignments, { events }, 'replace')), 'DDDDD');
  });
});

test('Skip still adds the other shift of a flagged day', () => {
  const { events } = saveBatch([DAY, NIGHT], { events: [buildShift({ date: DATE, ...TRAINING })] });

  assert.equal(formatShiftInitials(events, DATE, 1), 'TN');
});

describe('Replace', () => {
  test('takes only the overlapped occurrences from a series', () => {
    const series = buildShift({ date: '2027-01-11', recurrence: 'FREQ=DAILY', ...TRAINING });
    const assignments = buildAssignments(DAY_TEMPLATE, ['2027-01-12', '2027-01-14']);

    const { events } = saveBatch(assignments, { events: [series] }, 'replace');

    assert.equal(formatShiftInitials(events, '2027-01-11', 6), 'TDTDTT');
  });

  test('names a shift once when two new shifts overlap it', () => {
    const event = buildShift({ id: 'late', date: DATE, startTime: '13:00', endTime: '21:00' });

    const { conflicts } = previewBatch([DAY, NIGHT], [event], 'replace');

    assert.deepEqual(listReplacedOccurrences(conflicts).map(getOccurrenceKey), ['late:2027-01-13']);
  });

  test('leaves a shift of the same day that it does not overlap', () => {
    const { events } = saveBatch([NIGHT], { events: [buildShift({ date: DATE, ...TRAINING })] }, 'replace');

    assert.equal(formatShiftInitials(events, DATE, 1), 'TN');
  });
});

describe('Replace inside a week of time off', () => {
  const replacedShifts = WEEKDAY_DATES.map((date) => buildReplacedShift({ date }));
  const timeOff = buildTimeOff({ date: '2027-01-11', dayCount: 5, replacedShifts });
  const listRemainingTimeOff = (assignments) =>
    saveBatch(assignments, { events: [timeOff] }, 'replace').events.filter((event) => event.timeOffKind);

  test('keeps the other days', () => {
    assert.deepEqual(
      listRemainingTimeOff([DAY]).map(({ start, end }) => `${start}/${end}`),
      ['2027-01-11/2027-01-13', '2027-01-14/2027-01-16'],
    );
  });

  test('no longer pays the replaced day as time off', () => {
    const paidShifts = listRemainingTimeOff([DAY]).flatMap((event) => event.timeOffDetails.replacedShifts);

    assert.deepEqual(paidShifts, replacedShifts.toSpliced(2, 1));
  });

  test('deletes it when every day is replaced', () => {
    assert.deepEqual(listRemainingTimeOff(buildAssignments(DAY_TEMPLATE, WEEKDAY_DATES)), []);
  });
});

describe('the note of a replaced shift', () => {
  const morning = buildShift({ date: DATE, startTime: '08:00', endTime: '12:00' });
  const afternoon = buildShift({ date: DATE, startTime: '14:00', endTime: '18:00' });

  function replaceShifts(events, texts) {
    const notes = events.map(({ id }, index) => ({ id, text: texts[index] }));
    return saveBatch([DAY], { events, notes }, 'replace');
  }

  test('moves to the new shift', () => {
    assert.deepEqual(describeNotesOnDate(replaceShifts([morning], ['Ward 7']), DATE), ['Day: Ward 7']);
  });

  test('is joined with the note of a second replaced shift', () => {
    const records = replaceShifts([morning, afternoon], ['Ward 7', 'Ward 9']);

    assert.deepEqual(describeNotesOnDate(records, DATE), ['Day: Ward 7\nWard 9']);
  });

  test('becomes an event when the joined note would exceed the length limit', () => {
    const records = replaceShifts([morning, afternoon], ['x'.repeat(2000), 'Ward 9']);

    assert.deepEqual(describeNotesOnDate(records, DATE), ['Shift note: Ward 9', `Day: ${'x'.repeat(2000)}`]);
  });

  test('becomes an event when its date gets no new shift', () => {
    const night = buildShift({ date: '2027-01-12', startTime: '22:00', endTime: '08:00' });

    const records = replaceShifts([night], ['Ward 7']);

    assert.deepEqual(describeNotesOnDate(records, '2027-01-12'), ['Shift note: Ward 7']);
  });
});
