import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { NOW, TIME_ZONE, TODAY } from '../../../test/support/clock.js';
import { buildEvent, buildPlanContext, expandDateRange } from '../../../test/support/records.js';
import { buildCheckIn, buildHabit } from '../../../test/support/trackingRecords.js';
import { BUILT_IN_RECORDS } from '../records/builtInRecords.js';
import { idSchema } from '../records/fields.js';
import { getHabitDayEntries, planHabitCheckIn } from './habitCheckIns.js';

describe('planHabitCheckIn', () => {
  function createCheckIn(overrides) {
    const { calendars } = BUILT_IN_RECORDS;
    const input = {
      habit: buildHabit(),
      date: '2027-01-07',
      timeZone: TIME_ZONE,
      calendars,
      hasEventId: () => false,
    };
    return planHabitCheckIn({ ...input, ...overrides }, buildPlanContext())[0].record;
  }

  test('creates an all-day, not-busy event on the given date in the Habits calendar', () => {
    const { allDay, isBusy, start, end, calendarId } = createCheckIn();

    assert.deepEqual(
      { allDay, isBusy, start, end, calendarId },
      { allDay: true, isBusy: false, start: '2027-01-07', end: '2027-01-08', calendarId: 'habits' },
    );
  });

  test('two devices derive the same id', () => {
    assert.equal(createCheckIn({ timeZone: 'Asia/Tokyo' }).id, createCheckIn().id);
  });

  test('does not reuse the id of a check-in that was moved to another date', () => {
    const movedId = createCheckIn().id;

    assert.notEqual(createCheckIn({ hasEventId: (id) => id === movedId }).id, movedId);
  });

  test('derives a valid id from the longest type id', () => {
    const { id } = createCheckIn({ habit: buildHabit({ id: 'a'.repeat(64) }) });

    assert.equal(idSchema.safeParse(id).success, true);
  });
});

describe('getHabitDayEntries at 09:41', () => {
  function getTodayEntries(events) {
    const occurrences = expandDateRange(events, '2027-01-07', '2027-01-10');
    return getHabitDayEntries(occurrences, { habitId: 'gym', date: TODAY, nowMs: NOW.getTime() });
  }

  test('finds only the check-ins of that habit and date', () => {
    const expectedCheckIn = buildCheckIn(TODAY);
    const otherCheckIns = [buildCheckIn('2027-01-07'), buildCheckIn(TODAY, buildHabit({ id: 'reading' }))];

    assert.deepEqual(getTodayEntries([expectedCheckIn, ...otherCheckIns]).checkIns, [expectedCheckIn]);
  });

  test('finds an event of the habit that has started', () => {
    const event = buildEvent({ typeId: 'gym', startTime: '09:41' });

    assert.equal(getTodayEntries([event]).startedOccurrence.event, event);
  });

  test('ignores an event of the habit that has not started', () => {
    assert.equal(
      getTodayEntries([buildEvent({ typeId: 'gym', startTime: '09:42' })]).startedOccurrence,
      undefined,
    );
  });
});
