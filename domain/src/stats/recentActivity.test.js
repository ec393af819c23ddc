import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NOW, TIME_ZONE, TODAY } from '../../../test/support/clock.js';
import { buildEvent, buildShift } from '../../../test/support/records.js';
import { buildBuiltInTypes, buildPeriodLog, buildPoopLog } from '../../../test/support/trackingRecords.js';
import { listDates } from '../time/dates.js';
import { listRecentActivity } from './recentActivity.js';

const RECORDS_OF_EACH_TYPE = {
  events: [buildEvent({ date: '2027-01-05' }), buildShift({ date: '2027-01-07' })],
  periodLogs: [buildPeriodLog('2027-01-06')],
  poopLogs: [buildPoopLog({ date: '2027-01-08' })],
};

function listActivityValues(fieldName, records) {
  const entries = listRecentActivity(
    { eventTypes: buildBuiltInTypes(), events: [], periodLogs: [], poopLogs: [], ...records },
    { today: TODAY, nowMs: NOW.getTime(), timeZone: TIME_ZONE },
  );
  return entries.map((entry) => entry[fieldName]);
}

test('merges events and logs, newest first', () => {
  assert.deepEqual(listActivityValues('typeId', RECORDS_OF_EACH_TYPE), [
    'poop',
    'work',
    'period',
    'personal',
  ]);
});

test('omits disabled types', () => {
  const eventTypes = buildBuiltInTypes(['work', 'period', 'poop']);

  assert.deepEqual(listActivityValues('typeId', { ...RECORDS_OF_EACH_TYPE, eventTypes }), ['personal']);
});

test('omits entries that have not started', () => {
  const records = {
    events: [buildEvent({ startTime: '09:42' })],
    periodLogs: [buildPeriodLog('2027-01-09')],
    poopLogs: [buildPoopLog({ time: '09:42' })],
  };

  assert.deepEqual(listActivityValues('typeId', records), []);
});

test('lists the latest 8 occurrences of a series', () => {
  const events = [buildEvent({ date: '2020-01-01', recurrence: 'FREQ=DAILY' })];

  assert.deepEqual(listActivityValues('date', { events }), listDates('2026-12-31', TODAY).reverse());
});

test('finds an entry that is years old', () => {
  assert.deepEqual(listActivityValues('date', { events: [buildEvent({ date: '2020-01-01' })] }), [
    '2020-01-01',
  ]);
});

test('dates an event in the device zone, as the calendar does', () => {
  const events = [buildEvent({ date: '2027-01-08', tz: 'Asia/Tokyo' })];

  assert.deepEqual(listActivityValues('date', { events }), ['2027-01-07']);
});
