import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildShiftOccurrence } from '../../../test/support/records.js';
import { getPaidMinutes, isNightShift } from './hours.js';

function getPaidHours(options) {
  return getPaidMinutes(buildShiftOccurrence(options)) / 60;
}

test('paid time excludes the break', () => {
  assert.equal(getPaidHours({ startTime: '22:00', endTime: '06:00', breakMinutes: 30 }), 7.5);
});

test('paid time is 0 when the break exceeds the shift', () => {
  assert.equal(getPaidHours({ startTime: '09:00', endTime: '09:30', breakMinutes: 45 }), 0);
});

test('a night across the spring clock change is an hour shorter', () => {
  assert.equal(getPaidHours({ date: '2027-03-13', startTime: '19:00', endTime: '07:00' }), 11);
});

test('a night across the autumn clock change is an hour longer', () => {
  assert.equal(getPaidHours({ date: '2027-11-06', startTime: '19:00', endTime: '07:00' }), 13);
});

test('equal times across the autumn clock change count 25 hours', () => {
  assert.equal(getPaidHours({ date: '2027-11-06', startTime: '07:00', endTime: '07:00' }), 25);
});

test('an all-day Work event adds no hours', () => {
  assert.equal(getPaidHours({ allDay: true }), 0);
});

const NIGHT_RULE_CASES = [
  { startTime: '17:00', endTime: '23:00', expected: true },
  { startTime: '16:59', endTime: '23:00', expected: false },
  { startTime: '02:00', endTime: '10:00', expected: true },
  { startTime: '02:00', endTime: '10:01', expected: false },
  { startTime: '22:00', endTime: '06:00', expected: true },
  { startTime: '07:00', endTime: '07:00', expected: false },
];

for (const { startTime, endTime, expected } of NIGHT_RULE_CASES) {
  test(`isNightShift is ${expected} for ${startTime} to ${endTime}`, () => {
    assert.equal(isNightShift(buildShiftOccurrence({ startTime, endTime })), expected);
  });
}

test('the night rule uses the zone of the event', () => {
  assert.equal(
    isNightShift(buildShiftOccurrence({ startTime: '22:00', endTime: '04:00', tz: 'Asia/Tokyo' })),
    true,
  );
});
