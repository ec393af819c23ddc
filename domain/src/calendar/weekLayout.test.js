import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TIME_ZONE, TODAY } from '../../../test/support/clock.js';
import { buildShiftOccurrence } from '../../../test/support/records.js';
import { listDates } from '../time/dates.js';
import { layOutDateSpans, layOutDay } from './weekLayout.js';

const formatLane = ({ laneIndex, laneCount }) => `${laneIndex + 1} of ${laneCount}`;

describe('layOutDay', () => {
  const buildInterval = (startTime, endTime, date = TODAY) =>
    buildShiftOccurrence({ date, startTime, endTime });
  const getHours = ({ start, end }) => [start / 60, end / 60];

  function listSegments(intervals, date = TODAY) {
    return layOutDay(intervals, { date, timeZone: TIME_ZONE, minDurationMinutes: 30 });
  }

  test('draws a night shift on both of its dates', () => {
    const intervals = [buildInterval('19:00', '07:00', '2027-01-31')];

    const segments = ['2027-01-31', '2027-02-01'].flatMap((date) => listSegments(intervals, date));

    assert.deepEqual(segments.map(getHours), [
      [19, 24],
      [0, 7],
    ]);
  });

  test('sets endsLater on the first part of a night shift', () => {
    const [{ startsEarlier, endsLater }] = listSegments([buildInterval('19:00', '07:00')]);

    assert.deepEqual({ startsEarlier, endsLater }, { startsEarlier: false, endsLater: true });
  });

  test('sets startsEarlier on the second part of a night shift', () => {
    const [{ startsEarlier, endsLater }] = listSegments([buildInterval('19:00', '07:00', '2027-01-07')]);

    assert.deepEqual({ startsEarlier, endsLater }, { startsEarlier: true, endsLater: false });
  });

  test('draws nothing on the next date for a shift that ends at midnight', () => {
    assert.deepEqual(listSegments([buildInterval('16:00', '00:00', '2027-02-01')], '2027-02-02'), []);
  });

  for (const date of ['2027-03-14', '2027-11-07']) {
    test(`follows the wall clock on ${date}, when the clocks change`, () => {
      assert.deepEqual(listSegments([buildInterval('07:00', '19:00', date)], date).map(getHours), [[7, 19]]);
    });
  }

  test('keeps a positive length when a repeated hour puts the end before the start', () => {
    const interval = { startMs: Date.parse('2027-11-07T05:45Z'), endMs: Date.parse('2027-11-07T06:15Z') };

    assert.deepEqual(listSegments([interval], '2027-11-07').map(getHours), [[1.75, 2.25]]);
  });

  test('extends a short interval to minDurationMinutes', () => {
    assert.deepEqual(listSegments([buildInterval('10:00', '10:05')]).map(getHours), [[10, 10.5]]);
  });

  test('keeps an extended interval inside the date', () => {
    assert.deepEqual(listSegments([buildInterval('23:50', '23:55')]).map(getHours), [[23.5, 24]]);
  });

  test('puts overlapping intervals side by side', () => {
    const segments = listSegments([buildInterval('07:00', '15:00'), buildInterval('14:00', '23:00')]);

    assert.deepEqual(segments.map(formatLane), ['1 of 2', '2 of 2']);
  });

  test('gives intervals that only touch the full width', () => {
    const segments = listSegments([buildInterval('07:00', '15:00'), buildInterval('15:00', '23:00')]);

    assert.deepEqual(segments.map(formatLane), ['1 of 1', '1 of 1']);
  });

  test('puts intervals side by side when only their extensions overlap', () => {
    const segments = listSegments([buildInterval('10:00', '10:05'), buildInterval('10:10', '10:15')]);

    assert.deepEqual(segments.map(formatLane), ['1 of 2', '2 of 2']);
  });

  test('reuses a lane after its interval ends', () => {
    const intervals = [
      buildInterval('11:00', '12:00'),
      buildInterval('10:00', '11:00'),
      buildInterval('07:00', '19:00'),
    ];

    assert.deepEqual(listSegments(intervals).map(formatLane), ['1 of 2', '2 of 2', '2 of 2']);
  });
});

describe('layOutDateSpans', () => {
  const buildSpan = (date, dayCount) => buildShiftOccurrence({ date, dayCount, allDay: true });
  const getIndexes = ({ start, end }) => [start, end];

  function listSegments(intervals) {
    return layOutDateSpans(intervals, { dates: listDates('2027-01-04', '2027-01-11'), timeZone: TIME_ZONE });
  }

  test('returns indexes into dates, with an exclusive end', () => {
    assert.deepEqual(listSegments([buildSpan('2027-01-05', 3)]).map(getIndexes), [[1, 4]]);
  });

  test('clips a span to dates', () => {
    assert.deepEqual(listSegments([buildSpan('2026-12-20', 60)]).map(getIndexes), [[0, 7]]);
  });

  test('omits spans that only touch dates', () => {
    assert.deepEqual(listSegments([buildSpan('2027-01-03', 1), buildSpan('2027-01-11', 1)]), []);
  });

  test('gives the first lane to the longer of two spans with the same start', () => {
    const longerSpan = buildSpan('2027-01-05', 4);

    const segments = listSegments([buildSpan('2027-01-05', 2), longerSpan]);

    assert.equal(segments.find(({ laneIndex }) => laneIndex === 0).interval, longerSpan);
  });
});
