import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  describeOccurrences,
  listSkipReasons,
  parseCsvLines,
  parseCsvWithChoices,
} from '../../../../test/support/rosterImports.js';

const HEADER = 'Date,Start,End';
const EARLY_ROW = '2027-02-15,07:00,15:00';
const EARLY_SHIFT = '2027-02-15 07:00-15:00';

function readShifts(...lines) {
  return describeOccurrences(parseCsvLines(lines));
}

describe('layouts that need no question', () => {
  const LINES_BY_LAYOUT = {
    commas: [HEADER, EARLY_ROW],
    'semicolons and decimal commas': ['Date;Start;End;Hours', '15.02.2027;07.00;15.00;8,0'],
    tabs: ['Date\tStart\tEnd', 'Feb 15, 2027\t7am\t3pm'],
    pipes: ['Date | Start | End', '2027-02-15 | 07:00 | 15:00'],
    'a byte order mark and CRLF': [`\uFEFF${HEADER}\r`, `${EARLY_ROW}\r`],
    'title, empty and total rows': ['Ward 4 roster', ',,', HEADER, '', EARLY_ROW, 'Total,,8'],
    'a repeated header': [HEADER, EARLY_ROW, HEADER],
    'other wording, case and order': ['CLOCK OUT,shift_date,timeIn', '15:00,2027-02-15,07:00'],
    'German headers': ['Datum;Von;Bis', 'Mo, 15. Februar 2027;7:00 Uhr;15:00 Uhr'],
    'a time range': ['Date,Time', '2027-02-15,0700-1500'],
    'date-times': ['Start,End', '2/15/2027 7:00 AM,2/15/2027 3:00 PM'],
    'date-times in UTC': ['Start,End', '2027-02-15T12:00:00Z,2027-02-15T20:00:00Z'],
    'date-times with an offset': ['Start,End', '2027-02-15T04:00-08:00,2027-02-15T12:00-08:00'],
    'a time zone column': [`${HEADER},Time zone`, '2027-02-15,12:00,20:00,Europe/London'],
    'a length instead of an end': ['Date,Start,Hours', '2027-02-15,07:00,8'],
    'AM and PM in their own columns': ['Date,Start,AM/PM,End,AM/PM', '2027-02-15,7:00,AM,3:00,PM'],
    'unformatted spreadsheet numbers': [HEADER, '46433,0.291666667,0.625'],
  };
  for (const [layout, lines] of Object.entries(LINES_BY_LAYOUT)) {
    test(`reads ${layout}`, () => {
      assert.deepEqual(readShifts(...lines), [EARLY_SHIFT]);
    });
  }

  test('reads one column of AM and PM as the title', () => {
    assert.deepEqual(readShifts(`${HEADER},Shift`, `${EARLY_ROW},AM`), [`${EARLY_SHIFT} AM`]);
  });

  test('reads a quoted note with a line break', () => {
    const { events, detailsByEventId } = parseCsvLines([`${HEADER},Notes`, `${EARLY_ROW},"Ward 4,\nbay 2"`]);

    assert.equal(detailsByEventId.get(events[0].id).noteText, 'Ward 4,\nbay 2');
  });
});

describe('times', () => {
  test('ends an overnight shift without an end date on the next day', () => {
    assert.equal(parseCsvLines([HEADER, '2027-03-13,19:00,07:00']).events[0].end, '2027-03-14T11:00:00.000Z');
  });

  test('reads equal times as 24 hours', () => {
    assert.equal(parseCsvLines([HEADER, '2027-02-15,07:00,07:00']).events[0].end, '2027-02-16T12:00:00.000Z');
  });

  test('completes a missing pm from the other time', () => {
    assert.deepEqual(readShifts('Date,Time', '2027-02-15,1-9pm'), ['2027-02-15 13:00-21:00']);
  });

  test('reads decimal hours if one time proves them', () => {
    assert.deepEqual(readShifts(HEADER, '2027-02-15,7.25,15.5'), ['2027-02-15 07:15-15:30']);
  });

  test('restores the zeros that a spreadsheet dropped from 0015', () => {
    assert.deepEqual(readShifts(HEADER, '2027-02-15,1600,15'), ['2027-02-15 16:00-00:15']);
  });

  test("repeats a template's shift through its end date", () => {
    assert.deepEqual(readShifts('Start date,End date,Shift', '2027-02-15,2027-02-16,Day'), [
      '2027-02-15 07:00-19:00 Day',
      '2027-02-16 07:00-19:00 Day',
    ]);
  });

  test('keeps the later days of a row that overlaps another', () => {
    const rows = ['2027-02-15,2027-02-16,Day', '2027-02-16,2027-02-17,Day'];

    assert.equal(readShifts('Start date,End date,Shift', ...rows).length, 3);
  });

  test('includes the end date of an all-day row', () => {
    assert.equal(
      parseCsvLines(['Start date,End date,All day', '2027-02-15,2027-02-17,True']).events[0].end,
      '2027-02-18',
    );
  });
});

describe('breaks', () => {
  for (const text of ['30', '0.5', '0:30', '0.30', '30 min', '12:45-1:15', '0.020833333']) {
    test(`reads "${text}" as 30 minutes`, () => {
      assert.equal(parseCsvLines([`${HEADER},Break`, `${EARLY_ROW},${text}`]).events[0].breakMinutes, 30);
    });
  }

  test('ignores a paid break', () => {
    const { events } = parseCsvLines([`${HEADER},Paid break,Unpaid break`, `${EARLY_ROW},15,30`]);

    assert.equal(events[0].breakMinutes, 30);
  });

  test('deducts the break of a split 48-hour shift once', () => {
    const { events } = parseCsvLines(['Start,End,Break', '2027-02-15 07:00,2027-02-17 07:00,60']);

    assert.deepEqual(
      events.map(({ breakMinutes }) => breakMinutes),
      [60, null],
    );
  });
});

describe('skipped rows', () => {
  const ROWS_BY_REASON = {
    cancelled: '2027-02-16,07:00,15:00,,Cancelled',
    dayOff: '2027-02-16,OFF,',
    duplicate: EARLY_ROW,
    invalidBreak: '2027-02-16,07:00,15:00,12:00',
    invalidDate: '2027-02-30,07:00,15:00',
    invalidTime: '2027-02-16,07:00,25.03',
    missingDate: ',07:00,15:00',
    missingTime: '2027-02-16,07:00,',
    totalRow: 'Total,,8',
  };
  for (const [reason, row] of Object.entries(ROWS_BY_REASON)) {
    test(`skips one row as ${reason} and keeps the other`, () => {
      const roster = parseCsvLines([`${HEADER},Break,Status`, EARLY_ROW, row]);

      assert.deepEqual(listSkipReasons(roster), [reason]);
      assert.deepEqual(describeOccurrences(roster), [EARLY_SHIFT]);
    });
  }

  test('names the row by its number in the file, and its value', () => {
    const [{ rowNumber, value }] = parseCsvLines([HEADER, '', EARLY_ROW, 'TBC,07:00,15:00']).skippedEntries;

    assert.deepEqual([rowNumber, value], [4, 'TBC']);
  });

  test('reads a row with only a date as a day off', () => {
    assert.deepEqual(listSkipReasons(parseCsvLines([HEADER, EARLY_ROW, '2027-02-16,,'])), ['dayOff']);
  });

  for (const text of ['Tue 15 Feb 2027', '15-17 Feb', 'Feb 15-17']) {
    test(`does not guess a date for "${text}"`, () => {
      assert.deepEqual(listSkipReasons(parseCsvLines([HEADER, EARLY_ROW, `${text},08:00,16:00`])), [
        'invalidDate',
      ]);
    });
  }
});

describe("a team's list", () => {
  const LINES_BY_LAYOUT = {
    'a name column': [`${HEADER},Employee`, `${EARLY_ROW},Ann Lee`, '2027-02-16,15:00,23:00,Bob Ray'],
    'first and last names': [
      `${HEADER},First name,Last name`,
      `${EARLY_ROW},Ann,Lee`,
      '2027-02-16,15:00,23:00,Ann,Ray',
    ],
    'unknown wording for the names': [
      `${HEADER},Officer`,
      `${EARLY_ROW},Ann Lee`,
      '2027-02-16,15:00,23:00,Bob Ray',
    ],
    'a heading per person': [HEADER, 'Ann Lee', EARLY_ROW, 'Bob Ray', '2027-02-16,15:00,23:00'],
    'a table per person': ['Ann Lee', HEADER, EARLY_ROW, 'Bob Ray', HEADER, '2027-02-16,15:00,23:00'],
    'a column per person': ['Date,Bob Ray,Ann Lee', '2027-02-15,15:00-23:00,07:00-15:00'],
    'two columns per person': [
      ',Bob Ray,,Ann Lee,',
      `${HEADER},Start,End`,
      '2027-02-15,15:00,23:00,07:00,15:00',
    ],
  };
  const CHOICES = {
    person: 'Ann Lee',
    columnGroup: 'Ann Lee',
    shiftColumn: 'Ann Lee',
    personColumn: 'Officer',
  };
  for (const [layout, lines] of Object.entries(LINES_BY_LAYOUT)) {
    test(`takes only the chosen person's shifts from ${layout}`, () => {
      assert.deepEqual(describeOccurrences(parseCsvWithChoices(lines, CHOICES)), [EARLY_SHIFT]);
    });
  }

  test("offers a column of codes beside a colleague's column of times", () => {
    const roster = parseCsvWithChoices(['Date,Bob Ray,Ann Lee', '2027-02-15,15:00-23:00,N'], CHOICES);

    assert.deepEqual(describeOccurrences(roster), ['2027-02-15 19:00-07:00 Night']);
  });

  test('skips a row without a name', () => {
    const roster = parseCsvLines([`${HEADER},Name`, `${EARLY_ROW},Ann`, '2027-02-16,07:00,15:00,']);

    assert.deepEqual(listSkipReasons(roster), ['missingPerson']);
  });

  test('does not take week headings for people', () => {
    assert.equal(readShifts(HEADER, 'Week 1', EARLY_ROW, 'Week 2', '2027-02-22,07:00,15:00').length, 2);
  });
});

describe('rejected files', () => {
  const LINES_BY_CODE = {
    emptyFile: [',,', ''],
    noRoster: ['Name,Phone', 'Ann,555 0100'],
    unclosedQuote: [`${HEADER},Notes`, `${EARLY_ROW},"Ward 4`, '2027-02-16,07:00,15:00,'],
  };
  for (const [code, lines] of Object.entries(LINES_BY_CODE)) {
    test(`rejects a file as ${code}`, () => {
      assert.throws(() => parseCsvLines(lines), { code });
    });
  }
});
