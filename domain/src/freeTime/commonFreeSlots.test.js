import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildEvent, buildShift, expandDateRange } from '../../../test/support/records.js';
import { getZonedTime, toInstantMs } from '../time/zones.js';
import { findFreeSlotsInRange, getEarliestStartMs, getFreeTimeInputRange } from './commonFreeSlots.js';

const DATE = '2027-01-12';
const TIME_ZONE = 'America/New_York';
const NIGHT_SHIFT = buildShift({ date: '2027-01-11', startTime: '19:00', endTime: '07:00' });

function findSlots(events, options) {
  const range = { startDate: DATE, endDate: '2027-01-13' };
  const { startDate, endDate } = getFreeTimeInputRange(range);
  return findFreeSlotsInRange(expandDateRange(events, startDate, endDate), range, {
    timeZone: TIME_ZONE,
    freeWindowStart: '08:00',
    freeWindowEnd: '22:00',
    ...options,
  });
}

const formatSlot = ({ startMs, endMs }) =>
  `${getZonedTime(startMs, TIME_ZONE)}-${getZonedTime(endMs, TIME_ZONE)}`;

test('an event that is not busy leaves the time free', () => {
  const slots = findSlots([buildEvent({ date: DATE, allDay: true, isBusy: false })]);

  assert.deepEqual(slots.map(formatSlot), ['08:00-22:00']);
});

test('a busy all-day event takes the whole day', () => {
  assert.deepEqual(findSlots([buildEvent({ date: DATE, allDay: true })]), []);
});

for (const [startTime, expected] of [
  ['14:59', true],
  ['15:00', false],
]) {
  test(`isAfterNightShift is ${expected} at ${startTime} after a night that ends at 07:00`, () => {
    const [slot] = findSlots([NIGHT_SHIFT], { freeWindowStart: startTime });

    assert.equal(slot.isAfterNightShift, expected);
  });
}

test('a Personal event at night is not a night shift', () => {
  const [slot] = findSlots([buildEvent({ date: '2027-01-11', startTime: '21:00', endTime: '03:00' })]);

  assert.equal(slot.isAfterNightShift, false);
});

test('sleepAfterNightsEnabled removes the 8 hours after a night shift', () => {
  const slots = findSlots([NIGHT_SHIFT], { sleepAfterNightsEnabled: true });

  assert.deepEqual(slots.map(formatSlot), ['15:00-22:00']);
});

test('sleep after a shift that ended on the previous day reaches into the window', () => {
  const shift = buildShift({ date: '2027-01-11', startTime: '18:00', endTime: '23:30' });

  const slots = findSlots([shift], { sleepAfterNightsEnabled: true, freeWindowStart: '06:00' });

  assert.deepEqual(slots.map(formatSlot), ['07:30-22:00']);
});

test('a slot in progress starts at the next quarter of an hour', () => {
  const earliestStartMs = getEarliestStartMs(toInstantMs(DATE, '09:41', TIME_ZONE));

  assert.deepEqual(findSlots([], { earliestStartMs }).map(formatSlot), ['09:45-22:00']);
});

test("includes the previous day's slot when the window crosses midnight", () => {
  const slots = findSlots([], { freeWindowStart: '20:00', freeWindowEnd: '02:00' });

  assert.deepEqual(
    slots.map(({ date }) => date),
    ['2027-01-11', DATE],
  );
});
