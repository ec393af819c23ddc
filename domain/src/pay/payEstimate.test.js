import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildFourDayShifts, buildNightShift, buildPaidCalendar } from '../../../test/support/pay.js';
import { buildReplacedShift, buildShift, buildTimeOff } from '../../../test/support/records.js';
import { getMonthRange } from '../time/dates.js';
import { estimatePay } from './payEstimate.js';

const SUNDAY = 0;
const MONDAY = 1;
const PREMIUMS = { nightPremiumMinorUnits: 300, weekendPremiumMinorUnits: 200 };

function estimateMonth(
  events,
  { payRules, calendars = [buildPaidCalendar(payRules)], month = '2027-01', weekStart = MONDAY } = {},
) {
  return estimatePay({ events, calendars }, getMonthRange(month), weekStart);
}

/** Returns `[kind, hours, amountMinorUnits]` for each line. */
function listLines(events, options) {
  return estimateMonth(events, options)
    .calendarTotals.flatMap(({ lines }) => lines)
    .map(({ kind, minutes, amountMinorUnits }) => [kind, minutes / 60, amountMinorUnits]);
}

function getLineHours(kind, events, options) {
  return listLines(events, options).find(([lineKind]) => lineKind === kind)?.[1] ?? 0;
}

function listCurrencyTotals(events, options) {
  return estimateMonth(events, options).currencyTotals.map(({ currency, amountMinorUnits }) => [
    currency,
    amountMinorUnits,
  ]);
}

describe('overtime', () => {
  test('46 hours at 20.00, with overtime above 40 at 1.5, pay 980.00', () => {
    assert.deepEqual(listCurrencyTotals([buildFourDayShifts()]), [['USD', 98000]]);
  });

  test('is the time above the threshold', () => {
    assert.deepEqual(listLines([buildFourDayShifts()]), [
      ['standard', 40, 80000],
      ['overtime', 6, 18000],
    ]);
  });

  test('is 0 at exactly the threshold', () => {
    assert.equal(getLineHours('overtime', [buildFourDayShifts({ breakMinutes: 120 })]), 0);
  });

  test('is 0 without a threshold', () => {
    assert.equal(
      getLineHours('overtime', [buildFourDayShifts()], { payRules: { overtimeThresholdMinutes: null } }),
      0,
    );
  });

  for (const [weekStart, expectedHours] of [
    [MONDAY, 6],
    [SUNDAY, 0],
  ]) {
    test(`is ${expectedHours} hours for Thursday to Sunday when weekStart is ${weekStart}`, () => {
      assert.equal(
        getLineHours('overtime', [buildFourDayShifts({ date: '2027-01-07' })], { weekStart }),
        expectedHours,
      );
    });
  }

  test('is the time above 212 hours in a 28-day window of 24/48', () => {
    const tours = buildShift({ date: '2027-01-01', endTime: '07:00', recurrence: 'FREQ=DAILY;INTERVAL=3' });
    const payRules = {
      overtimeThresholdMinutes: 212 * 60,
      overtimeWindowDays: 28,
      overtimeWindowStartDate: '2027-01-01',
    };

    assert.equal(getLineHours('overtime', [tours], { payRules }), 28);
  });

  test('windows also repeat backwards from their start date', () => {
    const payRules = { overtimeWindowStartDate: '2027-06-02' };

    assert.equal(getLineHours('overtime', [buildFourDayShifts()], { payRules }), 0);
  });

  test('counts the hours of the window that fall in the previous month', () => {
    assert.deepEqual(listLines([buildFourDayShifts({ date: '2026-12-29' })]), [
      ['standard', 5.5, 11000],
      ['overtime', 6, 18000],
    ]);
  });
});

describe('premiums', () => {
  test('the night premium applies from 20:00 to 06:00', () => {
    assert.equal(getLineHours('night', [buildNightShift()], { payRules: PREMIUMS }), 10);
  });

  test('the night premium applies to the last hour of a late day shift', () => {
    assert.equal(
      getLineHours('night', [buildShift({ startTime: '13:00', endTime: '21:00' })], { payRules: PREMIUMS }),
      1,
    );
  });

  for (const [weekday, date, expectedHours] of [
    ['Thursday', '2027-01-07', 0],
    ['Friday', '2027-01-08', 7],
    ['Saturday', '2027-01-09', 12],
    ['Sunday', '2027-01-10', 5],
  ]) {
    test(`the weekend premium applies to ${expectedHours} hours of a ${weekday} night`, () => {
      assert.equal(
        getLineHours('weekend', [buildNightShift({ date })], { payRules: PREMIUMS }),
        expectedHours,
      );
    });
  }

  test('a break reduces premium hours in proportion', () => {
    assert.equal(getLineHours('night', [buildNightShift({ breakMinutes: 72 })], { payRules: PREMIUMS }), 9);
  });

  test('the repeated hour of the autumn clock change earns both premiums', () => {
    const lines = listLines([buildNightShift({ date: '2027-11-06' })], {
      payRules: PREMIUMS,
      month: '2027-11',
    });

    assert.deepEqual(lines, [
      ['standard', 13, 26000],
      ['night', 11, 3300],
      ['weekend', 13, 2600],
    ]);
  });

  test('an all-day Work event earns nothing', () => {
    assert.deepEqual(
      listLines([buildShift({ date: '2027-01-09', allDay: true })], { payRules: PREMIUMS }),
      [],
    );
  });
});

describe('the multiplier of a shift', () => {
  function buildWeekWithThursdayMultiplier(payMultiplier) {
    return [
      buildFourDayShifts({ recurrence: 'FREQ=DAILY;COUNT=3' }),
      buildShift({ date: '2027-01-07', breakMinutes: 30, payMultiplier }),
    ];
  }

  test('multiplies the hourly rate and not the premiums', () => {
    const lines = listLines([buildNightShift({ date: '2027-01-04', payMultiplier: 2 })], {
      payRules: PREMIUMS,
    });

    assert.deepEqual(lines, [
      ['holiday', 12, 48000],
      ['night', 10, 3000],
    ]);
  });

  test('replaces a lower overtime multiplier', () => {
    assert.deepEqual(listLines(buildWeekWithThursdayMultiplier(2)).at(-1), ['overtime', 6, 24000]);
  });

  test('yields to a higher overtime multiplier', () => {
    assert.deepEqual(listLines(buildWeekWithThursdayMultiplier(1.25)).at(-1), ['overtime', 6, 18000]);
  });

  test('of 0 earns no premium and causes no overtime', () => {
    const events = [
      buildNightShift({ date: '2027-01-04', payMultiplier: 0 }),
      buildShift({ date: '2027-01-06', recurrence: 'FREQ=DAILY;COUNT=3' }),
    ];

    assert.deepEqual(listLines(events, { payRules: PREMIUMS }), [['standard', 36, 72000]]);
  });
});

describe('time off', () => {
  const buildDayOff = (date, fields) =>
    buildTimeOff({ date, replacedShifts: [buildReplacedShift({ date, payMultiplier: 2 })], ...fields });

  test('pays the replaced hours at the hourly rate alone', () => {
    assert.deepEqual(listLines([buildDayOff('2027-01-09')], { payRules: PREMIUMS }), [
      ['timeOff', 12, 24000],
    ]);
  });

  test('pays nothing when it is unpaid', () => {
    assert.deepEqual(listLines([buildDayOff('2027-01-09', { isPaid: false })]), []);
  });

  test('does not count towards overtime', () => {
    assert.equal(
      getLineHours('overtime', [buildDayOff('2027-01-04'), buildFourDayShifts({ date: '2027-01-05' })]),
      6,
    );
  });

  test('is paid in the month of each replaced shift', () => {
    const replacedShifts = ['2027-01-31', '2027-02-01'].map((date) => buildReplacedShift({ date }));

    assert.equal(
      getLineHours('timeOff', [buildTimeOff({ date: '2027-01-31', dayCount: 2, replacedShifts })]),
      12,
    );
  });

  test('is paid by the calendar of the replaced shift', () => {
    assert.equal(getLineHours('timeOff', [buildDayOff('2027-01-04', { calendarId: 'personal' })]), 12);
  });
});

describe('two calendars', () => {
  const events = [buildFourDayShifts(), buildShift({ date: '2027-01-08', calendarId: 'agency' })];
  const buildCalendars = (agencyRules) => [
    buildPaidCalendar(),
    buildPaidCalendar(agencyRules, { id: 'agency' }),
  ];

  test('have their own rates and overtime', () => {
    const { calendarTotals } = estimateMonth(events, {
      calendars: buildCalendars({ hourlyRateMinorUnits: 3000 }),
    });

    assert.deepEqual(
      calendarTotals.map(({ amountMinorUnits }) => amountMinorUnits),
      [98000, 36000],
    );
  });

  test('of one currency share their subtotals', () => {
    const [{ subtotals }] = estimateMonth(events, { calendars: buildCalendars() }).currencyTotals;

    assert.deepEqual(subtotals[0], { kind: 'standard', minutes: 52 * 60, amountMinorUnits: 104000 });
  });

  test('of different currencies are never added', () => {
    assert.deepEqual(listCurrencyTotals(events, { calendars: buildCalendars({ currency: 'EUR' }) }), [
      ['USD', 98000],
      ['EUR', 24000],
    ]);
  });

  test('pay only where there are pay rules', () => {
    assert.deepEqual(listCurrencyTotals(events), [['USD', 98000]]);
  });
});

test('a line is rounded once, not for each shift', () => {
  const shifts = buildShift({ date: '2027-01-04', endTime: '07:20', recurrence: 'FREQ=DAILY;COUNT=3' });

  assert.deepEqual(listLines([shifts]), [['standard', 1, 2000]]);
});
