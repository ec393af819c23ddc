import assert from 'node:assert/strict';
import { test } from 'node:test';

import { millisecondsInMinute } from 'date-fns/constants';
import * as fc from 'fast-check';

import { addDaysToDate, fromMinuteOfDay } from '../time/dates.js';
import { getDurationMinutes } from '../time/intervals.js';
import { toInstantMs } from '../time/zones.js';
import { findFreeSlots } from './freeSlots.js';

const DATE = '2027-01-12';
const OPTIONS = {
  date: DATE,
  timeZone: 'America/New_York',
  freeWindowStart: '08:00',
  freeWindowEnd: '22:00',
};

function buildInterval(startTime, endTime, date = DATE) {
  const endDate = endTime < startTime ? addDaysToDate(date, 1) : date;
  return {
    startMs: toInstantMs(date, startTime, OPTIONS.timeZone),
    endMs: toInstantMs(endDate, endTime, OPTIONS.timeZone),
  };
}

test('subtracts the union of the busy intervals from the window', () => {
  const slots = findFreeSlots([buildInterval('12:00', '20:00'), buildInterval('09:00', '17:00')], OPTIONS);

  assert.deepEqual(slots, [buildInterval('08:00', '09:00'), buildInterval('20:00', '22:00')]);
});

test('keeps a slot of exactly 30 minutes and drops a shorter one', () => {
  const busyIntervals = [buildInterval('22:00', '09:30', '2027-01-11'), buildInterval('10:00', '21:45')];

  assert.deepEqual(findFreeSlots(busyIntervals, OPTIONS), [buildInterval('09:30', '10:00')]);
});

test('a window that crosses midnight ends on the next day', () => {
  const options = { ...OPTIONS, freeWindowStart: '20:00', freeWindowEnd: '02:00' };

  const slots = findFreeSlots([buildInterval('01:00', '09:00', '2027-01-13')], options);

  assert.deepEqual(slots, [buildInterval('20:00', '01:00')]);
});

test('equal window times cover a whole day, 25 hours when the clocks go back', () => {
  const options = { ...OPTIONS, date: '2027-11-07', freeWindowStart: '00:00', freeWindowEnd: '00:00' };

  assert.deepEqual(findFreeSlots([], options).map(getDurationMinutes), [25 * 60]);
});

test('the window is in the given zone', () => {
  assert.deepEqual(findFreeSlots([], { ...OPTIONS, timeZone: 'Asia/Tokyo' }), [
    { startMs: Date.parse('2027-01-11T23:00Z'), endMs: Date.parse('2027-01-12T13:00Z') },
  ]);
});

function findFreeSlotsByMinute(busyIntervals, { date, timeZone, freeWindowStart, freeWindowEnd }) {
  const endDate = freeWindowEnd <= freeWindowStart ? addDaysToDate(date, 1) : date;
  const windowStartMs = toInstantMs(date, freeWindowStart, timeZone);
  const windowEndMs = toInstantMs(endDate, freeWindowEnd, timeZone);
  // A skipped hour can invert a short window; `convertWallInterval` has its own rule for that.
  fc.pre(windowEndMs > windowStartMs);

  const slots = [];
  for (let minuteMs = windowStartMs; minuteMs < windowEndMs; minuteMs += millisecondsInMinute) {
    if (busyIntervals.some(({ startMs, endMs }) => startMs <= minuteMs && minuteMs < endMs)) continue;
    if (slots.at(-1)?.endMs !== minuteMs) slots.push({ startMs: minuteMs, endMs: minuteMs });
    slots.at(-1).endMs += millisecondsInMinute;
  }
  return slots.filter((slot) => getDurationMinutes(slot) >= 30);
}

test('matches a minute-by-minute reference', () => {
  // Multiples of 15 minutes make touching intervals and 30-minute gaps likely.
  const createMinutesArbitrary = (max) =>
    fc.oneof(
      fc.nat(max),
      fc.nat(max / 15).map((quarterCount) => quarterCount * 15),
    );
  const optionsArbitrary = fc.record({
    date: fc.constantFrom(
      DATE,
      '2027-03-13',
      '2027-03-14',
      '2027-10-03',
      '2027-10-31',
      '2027-11-06',
      '2027-11-07',
    ),
    timeZone: fc.constantFrom('America/New_York', 'Europe/London', 'Asia/Kathmandu', 'Australia/Lord_Howe'),
    freeWindowStart: createMinutesArbitrary(1440).map(fromMinuteOfDay),
    freeWindowEnd: createMinutesArbitrary(1440).map(fromMinuteOfDay),
  });
  const spansArbitrary = fc.array(fc.tuple(createMinutesArbitrary(3600), createMinutesArbitrary(600)), {
    maxLength: 16,
  });

  const property = fc.property(optionsArbitrary, spansArbitrary, (options, spans) => {
    const originMs = toInstantMs(addDaysToDate(options.date, -1), '12:00', options.timeZone);
    const busyIntervals = spans.map(([offsetMinutes, durationMinutes]) => ({
      startMs: originMs + offsetMinutes * millisecondsInMinute,
      endMs: originMs + (offsetMinutes + durationMinutes) * millisecondsInMinute,
    }));

    const slots = findFreeSlots(Object.freeze(busyIntervals), options);

    assert.deepEqual(slots, findFreeSlotsByMinute(busyIntervals, options));
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
