import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NOW, TIME_ZONE } from '../../../test/support/clock.js';
import { buildEvent, buildShift, expandDateRange } from '../../../test/support/records.js';
import { BUILT_IN_RECORDS } from '../records/builtInRecords.js';
import { toIsoString } from '../time/zones.js';
import { buildNotificationSchedule, getNotificationRange } from './schedule.js';

function buildSchedule({ events = [], isPeriodEnabled = true, nowMs = NOW.getTime(), ...settings }) {
  const { startDate, endDate } = getNotificationRange(nowMs, TIME_ZONE);
  return buildNotificationSchedule({
    settings: { ...BUILT_IN_RECORDS.settings[0], ...settings },
    occurrences: expandDateRange(events, startDate, endDate),
    isPeriodEnabled,
    nowMs,
    timeZone: TIME_ZONE,
  });
}

function listInstants(schedule) {
  return schedule.map(({ atMs }) => toIsoString(atMs));
}

test('the default settings schedule nothing', () => {
  assert.deepEqual(buildSchedule({ events: [buildShift({ date: '2027-01-09' })] }), []);
});

test('a reminder precedes its shift by shiftReminderMinutes', () => {
  const schedule = buildSchedule({ events: [buildShift({ date: '2027-01-09' })], shiftReminderMinutes: 90 });

  assert.deepEqual(listInstants(schedule), ['2027-01-09T10:30:00.000Z']);
});

test('a reminder in the past is omitted', () => {
  assert.deepEqual(
    buildSchedule({ events: [buildShift({ startTime: '10:00' })], shiftReminderMinutes: 30 }),
    [],
  );
});

test('only timed shifts have a reminder', () => {
  const date = '2027-01-12';
  const events = [
    buildEvent({ date }),
    buildShift({ date, allDay: true }),
    buildShift({ date, allDay: true, timeOffKind: 'sick' }),
  ];

  assert.deepEqual(buildSchedule({ events, shiftReminderMinutes: 30 }), []);
});

test('the quote keeps its wall time across a clock change', () => {
  const schedule = buildSchedule({ quoteEnabled: true, nowMs: Date.parse('2027-03-13T05:00Z') });

  assert.deepEqual(listInstants(schedule.slice(0, 2)), [
    '2027-03-13T14:00:00.000Z',
    '2027-03-14T13:00:00.000Z',
  ]);
});

test('the cycle insight falls on the 1st', () => {
  assert.deepEqual(
    buildSchedule({ cycleInsightEnabled: true }).map(({ date }) => date),
    ['2027-02-01'],
  );
});

test('the cycle insight requires the Period type', () => {
  assert.deepEqual(buildSchedule({ cycleInsightEnabled: true, isPeriodEnabled: false }), []);
});

test('the 60 slots go to reminders, then the cycle insight, then quotes', () => {
  const events = [buildShift({ date: '2027-01-09', recurrence: 'FREQ=DAILY' })];

  const schedule = buildSchedule({
    events,
    shiftReminderMinutes: 60,
    cycleInsightEnabled: true,
    quoteEnabled: true,
  });

  const expectedKinds = [...Array(39).fill('shiftReminder'), 'cycleInsight', ...Array(20).fill('quote')];
  assert.deepEqual(
    schedule.map(({ kind }) => kind),
    expectedKinds,
  );
});
