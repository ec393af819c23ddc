import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TIME_ZONE, TODAY } from '../../../test/support/clock.js';
import { buildFourDayShifts, buildNightShift, buildPaidCalendar } from '../../../test/support/pay.js';
import { buildEvent, buildReplacedShift, buildShift, buildTimeOff } from '../../../test/support/records.js';
import { toInstantMs } from '../time/zones.js';
import { getWorkDetail, getWorkOverview } from './workStats.js';

const SUNDAY = 0;
const MONDAY = 1;

const buildRecords = (events) => ({ events, calendars: [buildPaidCalendar()] });
const listBarHours = ({ bars }) => bars.map(({ paidMinutes }) => paidMinutes / 60);

function buildClock({ today = TODAY, weekStart = MONDAY } = {}) {
  return { today, weekStart, nowMs: toInstantMs(today, '10:00', TIME_ZONE) };
}

function getOverview(events, clockFields) {
  return getWorkOverview(buildRecords(events), buildClock(clockFields));
}

function getDetail(events, unit, date = TODAY) {
  return getWorkDetail(buildRecords(events), { unit, date }, buildClock());
}

describe('getWorkOverview', () => {
  test('four shifts of 07:00 to 19:00 with a 30-minute break are 46 hours', () => {
    assert.equal(getOverview([buildFourDayShifts()]).thisWeek.paidMinutes, 46 * 60);
  });

  for (const [weekStart, expectedHours] of [
    [MONDAY, 8],
    [SUNDAY, 16],
  ]) {
    test(`8 hours on Sunday and on Monday are ${expectedHours} this week when weekStart is ${weekStart}`, () => {
      const events = ['2027-02-07', '2027-02-08'].map((date) => buildShift({ date, endTime: '15:00' }));

      assert.equal(
        getOverview(events, { today: '2027-02-10', weekStart }).thisWeek.paidMinutes,
        expectedHours * 60,
      );
    });
  }

  for (const [today, expectedHours] of [
    ['2027-01-31', 11.5],
    ['2027-02-01', 0],
  ]) {
    test(`the night of 31 January adds ${expectedHours} hours to the month of ${today}`, () => {
      const night = buildNightShift({ date: '2027-01-31', breakMinutes: 30 });

      assert.equal(getOverview([night], { today }).thisMonth.paidMinutes, expectedHours * 60);
    });
  }

  for (const [date, startTime, expectedHours] of [
    ['2027-03-13', '19:00', 11],
    ['2027-11-06', '19:00', 13],
    ['2027-11-06', '07:00', 25],
  ]) {
    test(`${startTime} to 07:00 across the clock change after ${date} is ${expectedHours} hours`, () => {
      const { thisWeek } = getOverview([buildNightShift({ date, startTime })], { today: date });

      assert.equal(thisWeek.paidMinutes, expectedHours * 60);
    });
  }

  test('a shift counts on its start date in its own zone', () => {
    const shift = buildShift({
      date: '2027-01-01',
      startTime: '00:30',
      endTime: '08:30',
      tz: 'Pacific/Auckland',
    });

    assert.equal(getOverview([shift]).thisMonth.paidMinutes, 8 * 60);
  });

  test('upcoming time is the later shifts and the rest of the running one', () => {
    const shifts = buildShift({ date: '2027-01-07', recurrence: 'FREQ=DAILY;COUNT=3' });

    assert.equal(getOverview([shifts]).thisWeek.upcomingMinutes, (9 + 12) * 60);
  });

  test('the average ignores all-day Work events, time off and other types', () => {
    const events = [
      buildShift({ endTime: '15:00' }),
      buildNightShift(),
      buildShift({ allDay: true }),
      buildTimeOff({ replacedShifts: [buildReplacedShift()] }),
      buildEvent(),
    ];

    assert.equal(getOverview(events).recent.averageMinutes, 10 * 60);
  });

  test('the average is null without shifts', () => {
    assert.equal(getOverview([]).recent.averageMinutes, null);
  });

  test('a shift counts wholly as day or as night', () => {
    const { day, night } = getOverview([buildFourDayShifts(), buildNightShift()]).thisWeek;

    assert.deepEqual(
      { day, night },
      { day: { shiftCount: 4, paidMinutes: 2760 }, night: { shiftCount: 1, paidMinutes: 720 } },
    );
  });

  test('the bars are the 12 weeks up to this one', () => {
    const events = ['2026-10-18', '2026-10-19', '2027-01-10', '2027-01-11'].map((date) =>
      buildShift({ date }),
    );

    assert.deepEqual(listBarHours(getOverview(events)), [12, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 12]);
  });
});

describe('getWorkDetail', () => {
  const DAILY_HOUR = buildShift({ date: '2026-01-01', endTime: '08:00', recurrence: 'FREQ=DAILY' });

  test('a week has a bar for each day', () => {
    assert.deepEqual(
      listBarHours(getDetail([buildFourDayShifts()], 'week')),
      [11.5, 11.5, 11.5, 11.5, 0, 0, 0],
    );
  });

  test('a month has a bar for each week, cut to the month', () => {
    assert.deepEqual(listBarHours(getDetail([DAILY_HOUR], 'month', '2027-04-15')), [4, 7, 7, 7, 5]);
  });

  test('a year has a bar for each month', () => {
    assert.deepEqual(
      listBarHours(getDetail([DAILY_HOUR], 'year')),
      [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31],
    );
  });

  test('24/48 from 1 January 2027 has 122 shifts in 2027', () => {
    const tours = buildShift({ date: '2027-01-01', endTime: '07:00', recurrence: 'FREQ=DAILY;INTERVAL=3' });

    assert.equal(getDetail([tours], 'year').summary.shiftCount, 122);
  });

  test('splits the time into standard, overtime, night, weekend and time off', () => {
    const events = [
      buildFourDayShifts(),
      buildNightShift(),
      buildTimeOff({ date: '2027-01-10', replacedShifts: [buildReplacedShift({ date: '2027-01-10' })] }),
    ];

    assert.deepEqual(getDetail(events, 'week').minutesByKind, {
      standard: 40 * 60,
      overtime: 18 * 60,
      night: 10 * 60,
      weekend: 7 * 60,
      timeOff: 12 * 60,
    });
  });

  test('totals each calendar, the largest first', () => {
    const events = [buildShift({ date: '2027-01-01', calendarId: 'agency' }), buildFourDayShifts()];

    assert.deepEqual(getDetail(events, 'month').totalsByCalendar, [
      { key: 'work', shiftCount: 4, paidMinutes: 2760 },
      { key: 'agency', shiftCount: 1, paidMinutes: 720 },
    ]);
  });

  test('totals each label, and the shifts without one together', () => {
    const events = [
      buildFourDayShifts(),
      buildShift({ shiftLabel: null }),
      buildNightShift({ shiftLabel: '' }),
    ];

    assert.deepEqual(getDetail(events, 'month').totalsByLabel, [
      { key: 'Day', shiftCount: 4, paidMinutes: 2760 },
      { key: null, shiftCount: 2, paidMinutes: 1440 },
    ]);
  });
});
