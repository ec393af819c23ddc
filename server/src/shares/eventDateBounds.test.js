import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDaysToDate, fromMinuteOfDay, getZonedDate, MAX_DATE } from '@daymoon/domain';
import * as fc from 'fast-check';

import { buildShift, expandDateRange } from '../../../test/support/records.js';
import { getEventDateBounds } from './eventDateBounds.js';

for (const [description, options, expectedDate] of [
  ['a night shift', { startTime: '22:00', endTime: '06:00' }, '2027-01-08'],
  ['three all-day dates', { allDay: true, dayCount: 3 }, '2027-01-10'],
  ['a series with COUNT', { recurrence: 'FREQ=WEEKLY;COUNT=3' }, '2027-01-22'],
  ['a series with UNTIL', { recurrence: 'FREQ=WEEKLY;UNTIL=20270128' }, '2027-01-22'],
  ['an all-day series', { allDay: true, dayCount: 2, recurrence: 'FREQ=WEEKLY;COUNT=2' }, '2027-01-16'],
  [
    'a series without its last occurrence',
    { recurrence: 'FREQ=DAILY;COUNT=3', exceptionDates: ['2027-01-10'] },
    '2027-01-09',
  ],
  [
    'a series without occurrences',
    { recurrence: 'FREQ=DAILY;COUNT=1', exceptionDates: ['2027-01-08'] },
    null,
  ],
  ['a series that ends after 50 years', { recurrence: 'FREQ=DAILY;UNTIL=20770108' }, '2077-01-08'],
  ['an endless all-day series', { allDay: true, dayCount: 5, recurrence: 'FREQ=YEARLY' }, MAX_DATE],
  ['a COUNT that outlasts the search', { recurrence: 'FREQ=YEARLY;COUNT=100' }, MAX_DATE],
]) {
  test(`lastOccurrenceDate of ${description} from 2027-01-08 is ${expectedDate}`, () => {
    assert.equal(
      getEventDateBounds(buildShift({ date: '2027-01-08', ...options })).lastOccurrenceDate,
      expectedDate,
    );
  });
}

test('the bounds contain every occurrence in every time zone', () => {
  const timeZoneArbitrary = fc.constantFrom('Etc/GMT+12', 'America/New_York', 'UTC', 'Pacific/Kiritimati');
  const timeArbitrary = fc.nat(47).map((halfHours) => fromMinuteOfDay(halfHours * 30));
  const optionsArbitrary = fc.record({
    date: fc.nat(364).map((dayOffset) => addDaysToDate('2027-01-01', dayOffset)),
    startTime: timeArbitrary,
    endTime: timeArbitrary,
    tz: timeZoneArbitrary,
    allDay: fc.boolean(),
    dayCount: fc.integer({ min: 1, max: 10 }),
    recurrence: fc.constantFrom(null, 'FREQ=DAILY;COUNT=9', 'FREQ=WEEKLY;BYDAY=MO,FR;UNTIL=20280110T000000Z'),
  });

  const property = fc.property(optionsArbitrary, timeZoneArbitrary, (options, viewerTimeZone) => {
    const event = buildShift(options);
    const { minDate, maxDate } = getEventDateBounds(event);
    const occurrences = expandDateRange([event], '2026-12-01', '2028-03-01', viewerTimeZone);
    return (
      getZonedDate(occurrences[0].startMs, viewerTimeZone) >= minDate &&
      getZonedDate(occurrences.at(-1).endMs - 1, viewerTimeZone) <= maxDate
    );
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
