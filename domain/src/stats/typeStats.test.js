import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NOW, TIME_ZONE, TODAY } from '../../../test/support/clock.js';
import { buildEvent } from '../../../test/support/records.js';
import { buildCheckIn, buildHabit } from '../../../test/support/trackingRecords.js';
import { getTypeStats } from './typeStats.js';

const CLOCK = { today: TODAY, nowMs: NOW.getTime(), timeZone: TIME_ZONE };

function buildGymEvent(options) {
  return buildEvent({ typeId: 'gym', startTime: '07:00', endTime: '08:00', ...options });
}

function getGymStats(events, clock = CLOCK) {
  return getTypeStats(events, buildHabit(), clock);
}

test('an entry counts on its date in the zone where it was made', () => {
  const events = [
    { date: '2027-02-01' },
    { date: '2027-02-02', startTime: '20:00', endTime: '21:00' },
    { date: '2027-02-03' },
  ].map((options) => buildGymEvent({ ...options, tz: 'Europe/London' }));
  const clock = {
    today: '2027-02-03',
    nowMs: Date.parse('2027-02-03T20:00Z'),
    timeZone: 'America/Los_Angeles',
  };

  assert.equal(getGymStats(events, clock).currentDays, 3);
});

test('a series counts only the occurrences that have started', () => {
  const series = buildGymEvent({
    date: '2027-01-05',
    startTime: '18:00',
    endTime: '19:00',
    recurrence: 'FREQ=DAILY',
  });

  assert.equal(getGymStats([series]).recentCount, 3);
});

test('a deleted occurrence ends a streak', () => {
  const series = buildGymEvent({
    date: '2027-01-01',
    recurrence: 'FREQ=DAILY',
    exceptionDates: ['2027-01-06'],
  });

  const { currentDays, longestDays } = getGymStats([series]);

  assert.deepEqual({ currentDays, longestDays }, { currentDays: 2, longestDays: 5 });
});

test('an all-day event counts on each of its days up to today', () => {
  assert.equal(
    getGymStats([buildGymEvent({ date: '2027-01-06', allDay: true, dayCount: 5 })]).currentDays,
    3,
  );
});

test('an overnight event counts only on its start date', () => {
  const event = buildGymEvent({ date: '2027-01-06', startTime: '23:00', endTime: '01:00' });

  assert.equal(getGymStats([event]).lastEntryDate, '2027-01-06');
});

test('the 30-day count starts 29 days before today', () => {
  assert.equal(getGymStats([buildCheckIn('2026-12-09'), buildCheckIn('2026-12-10')]).recentCount, 1);
});

test('a streak continues across the start of the last 30 days', () => {
  const events = [
    buildGymEvent({ date: '2026-12-08', allDay: true, dayCount: 2 }),
    buildCheckIn('2026-12-10'),
  ];

  assert.equal(getGymStats(events).longestDays, 3);
});

test('two events on one date count twice', () => {
  assert.equal(getGymStats([buildGymEvent(), buildGymEvent()]).recentCount, 2);
});

test('two check-ins on one date count once', () => {
  assert.equal(getGymStats([buildCheckIn(TODAY), buildCheckIn(TODAY)]).recentCount, 1);
});

test('a check-in adds nothing to a date that has an event', () => {
  assert.equal(getGymStats([buildCheckIn(TODAY), buildGymEvent()]).recentCount, 1);
});

test('the recent days end with today', () => {
  assert.deepEqual(getGymStats([buildCheckIn('2027-01-07')]).recentDays.slice(28), [
    { date: '2027-01-07', hasEntry: true },
    { date: '2027-01-08', hasEntry: false },
  ]);
});

test('ignores the events of other types', () => {
  assert.equal(getGymStats([buildEvent({ date: '2027-01-07' })]).lastEntryDate, null);
});
