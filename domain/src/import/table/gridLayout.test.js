import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCodeGrid } from '../../../../test/support/rosterFiles.js';
import {
  describeOccurrences,
  listSkipReasons,
  parseCsvLines,
  parseCsvWithChoices,
} from '../../../../test/support/rosterImports.js';

const DATE_HEADER = 'Name,15/02/2027,16/02/2027,17/02/2027';
const DAY_SHIFT = '2027-02-15 07:00-19:00 Day';

function parseGrid(...lines) {
  return parseCsvWithChoices(lines, { person: 'Ann' });
}

const HEADERS_BY_FORM = {
  'full dates': [DATE_HEADER],
  'day numbers under a title': ['Ward 4 February 2027', 'Name,15,16,17'],
  'dates whose weekdays give the year': ['Name,Mon 15 Feb,Tue 16 Feb,Wed 17 Feb'],
  'a row of weekday initials': ['Feb-27,15,16,17', ',M,T,W'],
  'weekdays after a week start': ['Week commencing 15/02/2027', 'Name,Mon,Tue,Wed'],
  'weekdays before a week end': ['Week ending 21/02/2027', 'Name,Mon,Tue,Wed'],
};
for (const [form, header] of Object.entries(HEADERS_BY_FORM)) {
  test(`reads a grid with ${form}`, () => {
    const roster = parseGrid(...header, 'Bob,N,D,D', 'Ann,D,OFF,N', 'Total,2,1,2');

    assert.deepEqual(describeOccurrences(roster), [DAY_SHIFT, '2027-02-17 19:00-07:00 Night']);
  });
}

test('reads a header that repeats for each week', () => {
  const roster = parseGrid(DATE_HEADER, 'Ann,D,,', 'Name,22/02/2027,23/02/2027,24/02/2027', 'Ann,,D,');

  assert.deepEqual(describeOccurrences(roster), [DAY_SHIFT, '2027-02-23 07:00-19:00 Day']);
});

test('does not offer a week title as a person', () => {
  const buildWeek = (date) => [`Week commencing ${date}`, 'Name,Mon,Tue,Wed', 'Ann,Day,,'];

  const roster = parseCsvLines([...buildWeek('15/02/2027'), ...buildWeek('22/02/2027')]);

  assert.deepEqual(describeOccurrences(roster), [DAY_SHIFT, '2027-02-22 07:00-19:00 Day']);
});

test('reads a split shift and a label in the cells', () => {
  const roster = parseGrid(DATE_HEADER, 'Ann,"06:00-10:00\n16:00-20:00",Bar 6pm-2am,');

  assert.deepEqual(describeOccurrences(roster), [
    '2027-02-15 06:00-10:00',
    '2027-02-15 16:00-20:00',
    '2027-02-16 18:00-02:00 Bar',
  ]);
});

test('reads a start cell and an end cell under each day', () => {
  const roster = parseGrid('Name,15/02/2027,,16/02/2027,,17/02/2027,', 'Ann,,,,,22:00,06:00');

  assert.deepEqual(describeOccurrences(roster), ['2027-02-17 22:00-06:00']);
});

test("gives a coded shift its template's break and id", () => {
  const [{ breakMinutes, shiftTemplateId }] = parseGrid(DATE_HEADER, 'Ann,L,,').events;

  assert.deepEqual([breakMinutes, shiftTemplateId], [30, 'late']);
});

test('reads leave and sickness as time off', () => {
  const { events } = parseGrid(DATE_HEADER, 'Ann,A/L,Sick,');

  assert.deepEqual(
    events.map(({ timeOffKind }) => timeOffKind),
    ['vacation', 'sick'],
  );
});

test("counts days off among the file's dates", () => {
  assert.deepEqual(parseGrid(buildCodeGrid({ Ann: '.D..' })).dateRange, {
    startDate: '2027-02-01',
    endDate: '2027-02-05',
  });
});

test('does not take the codes 1, 2, 3 for a header', () => {
  const [{ options }] = parseCsvLines([buildCodeGrid({ Ann: '123..', Bob: '22113' })]).ambiguities;

  assert.equal(options[0].label, 'Ann');
});

test('skips time ranges that a spreadsheet turned into dates', () => {
  const roster = parseGrid(DATE_HEADER, 'Ann,09-May,07-Mar,05-Sep', 'Bob,D,D,D');

  assert.deepEqual(listSkipReasons(roster), ['invalidTime', 'invalidTime', 'invalidTime']);
});

test('skips a shift on a day that the month lacks', () => {
  assert.deepEqual(listSkipReasons(parseGrid('February 2027', 'Name,27,28,29', 'Ann,,,D')), ['invalidDate']);
});
