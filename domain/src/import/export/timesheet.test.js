import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import Papa from 'papaparse';

import { dateArbitrary, PROPERTY_OPTIONS, timeArbitrary } from '../../../../test/support/arbitraries.js';
import { buildEvent, buildShift, buildTimeOff } from '../../../../test/support/records.js';
import { parseCsvWithChoices } from '../../../../test/support/rosterImports.js';
import { getMonthRange } from '../../time/dates.js';
import { createTimesheet, formatTimesheetCsv } from './timesheet.js';

const JANUARY = getMonthRange('2027-01');
const FORMAT_OPTIONS = {
  calendarsById: new Map([
    ['work', { name: 'Work' }],
    ['agency', { name: '=Agency' }],
  ]),
  labels: {
    date: 'Date',
    title: 'Shift',
    calendar: 'Calendar',
    start: 'Start',
    endDate: 'End date',
    end: 'End',
    breakMinutes: 'Break (min)',
    paidHours: 'Paid hours',
    dayOrNight: 'Day or night',
    day: 'Day',
    night: 'Night',
    total: 'Total',
  },
};

function exportCsv(events, options) {
  return formatTimesheetCsv(
    createTimesheet(events, { range: JANUARY, calendarId: null, ...options }),
    FORMAT_OPTIONS,
  );
}

/** Lists the cells under `header`, without the total. */
function listColumn(csv, header) {
  return Papa.parse(csv.trim(), { header: true })
    .data.slice(0, -1)
    .map((row) => row[header]);
}

test('writes a row for each shift and a total', () => {
  const events = [
    buildShift({ date: '2027-01-31', title: 'ICU', startTime: '19:00', endTime: '07:00', breakMinutes: 30 }),
    buildShift(),
  ];

  assert.deepEqual(exportCsv(events).split('\r\n'), [
    '\uFEFFDate,Shift,Calendar,Start,End date,End,Break (min),Paid hours,Day or night',
    '2027-01-08,Day,Work,07:00,2027-01-08,19:00,0,12.00,Day',
    '2027-01-31,ICU,Work,19:00,2027-02-01,07:00,30,11.50,Night',
    'Total,,,,,,,23.50,',
    '',
  ]);
});

test('lists the occurrences that start in the range', () => {
  const series = buildShift({
    date: '2026-12-31',
    startTime: '22:00',
    recurrence: 'FREQ=MONTHLY;BYMONTHDAY=1,31',
  });

  assert.deepEqual(listColumn(exportCsv([series]), 'Date'), ['2027-01-01', '2027-01-31']);
});

test('lists only the shifts of the chosen calendar', () => {
  const events = [
    buildShift(),
    buildShift({ calendarId: 'agency' }),
    buildEvent({ calendarId: 'work' }),
    buildTimeOff(),
  ];

  assert.deepEqual(listColumn(exportCsv(events, { calendarId: 'work' }), 'Shift'), ['Day']);
});

for (const title of ['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=1\n+1']) {
  test(`the title ${JSON.stringify(title)} stays text`, () => {
    assert.deepEqual(listColumn(exportCsv([buildShift({ title })]), 'Shift'), [`'${title}`]);
  });
}

test('a calendar name that starts with = stays text', () => {
  assert.deepEqual(listColumn(exportCsv([buildShift({ calendarId: 'agency' })]), 'Calendar'), ["'=Agency"]);
});

test('quotes a title in which a semicolon could start a formula cell', () => {
  assert.match(exportCsv([buildShift({ title: 'Day;=1+1' })]), /,"Day;=1\+1",/);
});

for (const [rangeIssue, endDate] of [
  ['endBeforeStart', '2027-01-01'],
  ['tooLong', '2038-01-01'],
]) {
  test(`reports a range as ${rangeIssue}`, () => {
    assert.equal(createTimesheet([], { range: { ...JANUARY, endDate } }).rangeIssue, rangeIssue);
  });
}

test('importing an exported timesheet gives the same shift', () => {
  const range = { startDate: '2027-01-01', endDate: '2028-01-01' };
  const listFields = ({ title, start, end, breakMinutes }) => [title, start, end, breakMinutes];
  const optionsArbitrary = fc.record({
    date: dateArbitrary,
    startTime: timeArbitrary,
    endTime: timeArbitrary,
    breakMinutes: fc.nat(29),
  });
  fc.assert(
    fc.property(optionsArbitrary, (options) => {
      const shift = buildShift(options);
      const timeRange = `${options.startTime}-${options.endTime}`;

      const { events } = parseCsvWithChoices([exportCsv([shift], { range })], { timeRange });

      assert.deepEqual(events.map(listFields), [listFields(shift)]);
    }),
    PROPERTY_OPTIONS,
  );
});
