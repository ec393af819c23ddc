import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TIME_ZONE } from '../../../test/support/clock.js';
import { buildNewDraft } from '../../../test/support/drafts.js';
import { buildEvent, buildShiftOccurrence } from '../../../test/support/records.js';
import { findOccurrence, listDraftOverlaps } from './draftOccurrences.js';

describe('findOccurrence', () => {
  const series = buildEvent({ tz: 'Asia/Tokyo', recurrence: 'FREQ=DAILY', exceptionDates: ['2027-01-10'] });

  test("reads the date in the event's zone", () => {
    assert.equal(findOccurrence(series, '2027-01-09', TIME_ZONE).startMs, Date.parse('2027-01-09T01:00Z'));
  });

  test('returns null for an exception date', () => {
    assert.equal(findOccurrence(series, '2027-01-10', TIME_ZONE), null);
  });
});

describe('listDraftOverlaps', () => {
  const draft = buildNewDraft({ startTime: '06:00', endTime: '07:00' });
  const previousNight = buildShiftOccurrence({ date: '2027-01-07', startTime: '19:00', endTime: '07:00' });

  test("lists the previous night's shift", () => {
    assert.deepEqual(listDraftOverlaps(draft, [previousNight]), [previousNight]);
  });

  test('omits an event that only touches the draft', () => {
    assert.deepEqual(listDraftOverlaps(draft, [buildShiftOccurrence({ startTime: '07:00' })]), []);
  });

  test('omits an event that is not busy', () => {
    assert.deepEqual(listDraftOverlaps(draft, [buildShiftOccurrence({ allDay: true, isBusy: false })]), []);
  });

  test('omits the edited occurrence', () => {
    assert.deepEqual(listDraftOverlaps(draft, [previousNight], previousNight), []);
  });
});
