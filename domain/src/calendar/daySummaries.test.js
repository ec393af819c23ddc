import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TIME_ZONE } from '../../../test/support/clock.js';
import { buildEvent, buildShift, expandDateRange } from '../../../test/support/records.js';
import { buildCheckIn, buildHabit } from '../../../test/support/trackingRecords.js';
import { getDayTypeIds, summarizeDays } from './daySummaries.js';

const TIME_OFF_FIELDS = { allDay: true, isBusy: false, timeOffKind: 'vacation' };

function summarizeEvents(
  events,
  { startDate = '2027-01-01', endDate = '2028-01-01', timeZone = TIME_ZONE } = {},
) {
  const occurrences = expandDateRange(events, startDate, endDate, timeZone);
  const eventTypesById = new Map([['gym', buildHabit()]]);
  return summarizeDays(occurrences, { startDate, endDate, timeZone, eventTypesById });
}

/** Lists "MM-DD category" for each date and category that holds `event`. */
function listCategories(event, options) {
  return [...summarizeEvents([event], options)].flatMap(([date, summary]) =>
    Object.entries(summary).flatMap(([category, occurrences]) =>
      occurrences.map(() => `${date.slice(5)} ${category}`),
    ),
  );
}

describe('summarizeDays', () => {
  const nightShift = buildShift({ date: '2027-01-31', startTime: '19:00', endTime: '07:00' });

  test('lists a night shift on its start date, and as continued on the next', () => {
    assert.deepEqual(listCategories(nightShift), ['01-31 shifts', '02-01 continuedShifts']);
  });

  test('lists a shift that starts before the range as continued', () => {
    assert.deepEqual(listCategories(nightShift, { startDate: '2027-02-01' }), ['02-01 continuedShifts']);
  });

  test('omits the part of a shift after the range', () => {
    assert.deepEqual(listCategories(nightShift, { endDate: '2027-02-01' }), ['01-31 shifts']);
  });

  test('leaves no mark on the next date for a shift that ends at midnight', () => {
    const shift = buildShift({ date: '2027-02-01', startTime: '16:00', endTime: '00:00' });

    assert.deepEqual(listCategories(shift), ['02-01 shifts']);
  });

  test('dates a timed shift in timeZone', () => {
    assert.deepEqual(listCategories(nightShift, { timeZone: 'Asia/Tokyo' }), ['02-01 shifts']);
  });

  test('keeps the date of an all-day event in another zone', () => {
    const event = buildEvent({ date: '2027-07-31', allDay: true });

    assert.deepEqual(listCategories(event, { timeZone: 'Asia/Tokyo' }), ['07-31 events']);
  });

  test('lists a multi-day event on each of its dates across a clock change', () => {
    const event = buildEvent({ date: '2027-11-06', allDay: true, dayCount: 3 });

    assert.deepEqual(listCategories(event), ['11-06 events', '11-07 events', '11-08 events']);
  });

  test('lists an all-day Work event as a shift on each of its dates', () => {
    assert.deepEqual(listCategories(buildShift({ allDay: true, dayCount: 2 })), [
      '01-08 shifts',
      '01-09 shifts',
    ]);
  });

  test('lists time off apart from shifts', () => {
    const timeOff = buildShift({ ...TIME_OFF_FIELDS, dayCount: 2 });

    assert.deepEqual(listCategories(timeOff), ['01-08 timeOff', '01-09 timeOff']);
  });

  test('lists a habit check-in apart from events', () => {
    assert.deepEqual(listCategories(buildCheckIn('2027-01-08')), ['01-08 checkIns']);
  });

  test('lists a recurring all-day habit event as an event', () => {
    const event = { ...buildCheckIn('2027-01-08'), recurrence: 'FREQ=WEEKLY;COUNT=2' };

    assert.deepEqual(listCategories(event), ['01-08 events', '01-15 events']);
  });

  test('lists the check-in of a deleted type as an event', () => {
    const checkIn = buildCheckIn('2027-01-08', buildHabit({ id: 'deletedType' }));

    assert.deepEqual(listCategories(checkIn), ['01-08 events']);
  });
});

describe('getDayTypeIds', () => {
  const listTypeIds = (events) => [...getDayTypeIds(summarizeEvents(events).get('2027-01-08'))];

  test('returns each type once, with Work first', () => {
    const events = [
      buildCheckIn('2027-01-08'),
      buildEvent(),
      buildEvent(),
      buildShift({ startTime: '15:00' }),
    ];

    assert.deepEqual(listTypeIds(events), ['work', 'personal', 'gym']);
  });

  test('omits a continued shift', () => {
    assert.deepEqual(
      listTypeIds([buildShift({ date: '2027-01-07', startTime: '19:00', endTime: '07:00' })]),
      [],
    );
  });

  test('omits time off', () => {
    assert.deepEqual(listTypeIds([buildShift(TIME_OFF_FIELDS)]), []);
  });
});
