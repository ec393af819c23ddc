import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildSpan } from '../../../test/support/drafts.js';
import {
  createDefaultSpan,
  findSpanErrorCode,
  getSpanLastDate,
  setSpanAllDay,
  setSpanEndTime,
  setSpanLastDate,
  setSpanStartDate,
  setSpanStartTime,
} from './draftSpans.js';

const NIGHT_SPAN = buildSpan({ startTime: '22:00', endDate: '2027-01-09', endTime: '06:00' });

function formatSpan({ startDate, startTime, endDate, endTime }) {
  return `${startDate} ${startTime}/${endDate} ${endTime}`;
}

describe('createDefaultSpan', () => {
  function formatDefaultSpan(date, currentTime, times = {}) {
    const nowMs = Date.parse(`2027-01-08T${currentTime}+09:00`);
    return formatSpan(createDefaultSpan(date, times, { nowMs, timeZone: 'Asia/Tokyo' }));
  }

  test('starts at the next full hour today', () => {
    assert.equal(formatDefaultSpan('2027-01-08', '05:41'), '2027-01-08 06:00/2027-01-08 07:00');
  });

  test('stays on today during its last hour', () => {
    assert.equal(formatDefaultSpan('2027-01-08', '23:30'), '2027-01-08 23:00/2027-01-09 00:00');
  });

  test('starts at 09:00 on another date', () => {
    assert.equal(formatDefaultSpan('2027-01-09', '15:00'), '2027-01-09 09:00/2027-01-09 10:00');
  });

  test('ends on the next date when the given times cross midnight', () => {
    const times = { startTime: '22:00', endTime: '02:00' };

    assert.equal(formatDefaultSpan('2027-01-09', '15:00', times), '2027-01-09 22:00/2027-01-10 02:00');
  });
});

describe('findSpanErrorCode', () => {
  test('rejects an end equal to the start', () => {
    assert.equal(findSpanErrorCode(buildSpan({ endTime: '10:00' })), 'endNotAfterStart');
  });

  test('rejects 24 hours and one minute', () => {
    assert.equal(
      findSpanErrorCode(buildSpan({ endDate: '2027-01-09', endTime: '10:01' })),
      'exceedsMaxDuration',
    );
  });

  test('accepts 24 wall-clock hours that last 25 hours', () => {
    const span = buildSpan({ startDate: '2027-11-06', endDate: '2027-11-07', endTime: '10:00' });

    assert.equal(findSpanErrorCode(span), null);
  });

  test('accepts an all-day span of several days', () => {
    assert.equal(findSpanErrorCode(buildSpan({ allDay: true, endDate: '2027-01-20' })), null);
  });

  test('rejects an all-day span whose last date precedes its start', () => {
    const span = setSpanLastDate(buildSpan({ allDay: true }), '2027-01-07');

    assert.equal(findSpanErrorCode(span), 'endNotAfterStart');
  });
});

describe('moving a boundary', () => {
  test('a new start date keeps the length', () => {
    assert.equal(formatSpan(setSpanStartDate(NIGHT_SPAN, '2027-01-31')), '2027-01-31 22:00/2027-02-01 06:00');
  });

  test('a new start time keeps the length across midnight', () => {
    assert.equal(formatSpan(setSpanStartTime(buildSpan(), '23:30')), '2027-01-08 23:30/2027-01-09 00:30');
  });

  test('a new start time keeps the end of an invalid span', () => {
    const span = setSpanStartTime(buildSpan({ endTime: '08:00' }), '07:30');

    assert.equal(formatSpan(span), '2027-01-08 07:30/2027-01-08 08:00');
  });

  test('an end time after the start time returns an overnight span to its start date', () => {
    assert.equal(formatSpan(setSpanEndTime(NIGHT_SPAN, '23:00')), '2027-01-08 22:00/2027-01-08 23:00');
  });
});

describe('setSpanAllDay', () => {
  test('converts an overnight span to one day', () => {
    assert.equal(getSpanLastDate(setSpanAllDay(NIGHT_SPAN, true)), '2027-01-08');
  });

  test('keeps the dates of a span that exceeds 24 hours', () => {
    assert.equal(getSpanLastDate(setSpanAllDay(buildSpan({ endDate: '2027-01-12' }), true)), '2027-01-12');
  });

  test('restores the times when cleared again', () => {
    assert.deepEqual(setSpanAllDay(setSpanAllDay(NIGHT_SPAN, true), false), NIGHT_SPAN);
  });
});
