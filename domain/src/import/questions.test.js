import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildCodeGrid } from '../../../test/support/rosterFiles.js';
import {
  describeOccurrences,
  parseCsvLines,
  parseCsvWithChoices,
} from '../../../test/support/rosterImports.js';
import { getReusableAnswers } from './questions.js';

const TEAM_GRID = buildCodeGrid({ Ann: 'D..', Bob: '.N.' });

function listQuestionKinds(lines, answers) {
  return parseCsvLines(lines, answers).ambiguities.map(({ kind }) => kind);
}

function rememberChoices(lines, choicesByKind) {
  return getReusableAnswers(parseCsvWithChoices(lines, choicesByKind).questions);
}

describe('an ambiguous file', () => {
  const CASES = [
    {
      kind: 'dateOrder',
      lines: ['Date,Shift', '02/03/2027,Day'],
      choices: { dateOrder: 'monthFirst' },
      expected: ['2027-02-03 07:00-19:00 Day'],
    },
    {
      kind: 'year',
      lines: ['Date,Shift', '15 Feb,Day'],
      choices: { year: '2028' },
      expected: ['2028-02-15 07:00-19:00 Day'],
    },
    {
      kind: 'month',
      lines: ['Name,30,31,1', 'Ann,,,Day'],
      choices: { month: '2027-03' },
      expected: ['2027-04-01 07:00-19:00 Day'],
    },
    {
      kind: 'person',
      lines: ['Date,Name,Shift', '2027-02-15,Ann,Day', '2027-02-15,Bob,Late'],
      choices: { person: 'Bob' },
      expected: ['2027-02-15 13:00-21:00 Late'],
    },
    {
      kind: 'column',
      lines: ['Date,Planned start,Actual start,End', '2027-02-15,07:00,07:10,15:00'],
      choices: { startColumn: 'Actual start' },
      expected: ['2027-02-15 07:10-15:00'],
    },
    {
      kind: 'columnGroup',
      lines: ['Date,Start 1,End 1,Start 2,End 2', '2027-02-15,07:00,11:00,16:00,20:00'],
      choices: { columnGroup: 'all' },
      expected: ['2027-02-15 07:00-11:00', '2027-02-15 16:00-20:00'],
    },
    {
      kind: 'code',
      lines: ['Date,Shift', '2027-02-15,D'],
      choices: { code: 'template:late' },
      expected: ['2027-02-15 13:00-21:00 Late'],
    },
    {
      kind: 'timeRange',
      lines: ['Date,Time', '2027-02-15,7-11'],
      choices: { timeRange: '19:00-23:00' },
      expected: ['2027-02-15 19:00-23:00'],
    },
    {
      kind: 'midnightRange',
      lines: ['Date,Start,End', '2027-02-15,00:00,00:00', '2027-02-16,16:00,00:00'],
      choices: { midnightRange: 'off' },
      expected: ['2027-02-16 16:00-00:00'],
    },
  ];
  for (const { kind, lines, choices, expected } of CASES) {
    test(`asks a ${kind} question and has no events until then`, () => {
      assert.deepEqual(listQuestionKinds(lines), [kind]);
      assert.deepEqual(parseCsvLines(lines).events, []);
    });

    test(`follows the answer to a ${kind} question`, () => {
      assert.deepEqual(describeOccurrences(parseCsvWithChoices(lines, choices)), expected);
    });
  }

  test('suggests a meaning for each familiar code', () => {
    const { ambiguities } = parseCsvLines([buildCodeGrid({ Ann: 'NOVQ' })]);

    assert.deepEqual(
      ambiguities.map(({ suggestedValue }) => suggestedValue),
      ['template:night', 'off', 'vacation', undefined],
    );
  });
});

describe('evidence in the file', () => {
  test('one day above 12 decides the date order', () => {
    const roster = parseCsvLines(['Date,Shift', '02/03/2027,Day', '02/13/2027,Day']);

    assert.equal(describeOccurrences(roster)[0], '2027-02-03 07:00-19:00 Day');
  });

  test('contradictory date orders raise a question', () => {
    assert.deepEqual(listQuestionKinds(['Date,Shift', '13/02/2027,Day', '02/14/2027,Day']), ['dateOrder']);
  });

  test("December days that lead into the title's January are in the year before", () => {
    const roster = parseCsvLines(['Roster January 2027', 'Date,Shift', '30 Dec,Day', '2 Jan,Day']);

    assert.deepEqual(roster.dateRange, { startDate: '2026-12-30', endDate: '2027-01-03' });
  });

  test('a title month that has none of the dates does not decide the year', () => {
    assert.deepEqual(listQuestionKinds(['Printed December 2026', 'Date,Shift', '2 Jan,Day']), ['year']);
  });
});

describe('remembered answers', () => {
  test('settle the person and the codes of a later file', () => {
    const answers = rememberChoices([TEAM_GRID], { person: 'Ann' });

    const roster = parseCsvLines([buildCodeGrid({ Cy: 'NNN', ANN: '..d' })], answers);

    assert.deepEqual(describeOccurrences(roster), ['2027-02-03 07:00-19:00 Day']);
  });

  test('hold nothing about a colleague', () => {
    assert.deepEqual(rememberChoices([TEAM_GRID], { person: 'Ann' }), {
      'person:grid': 'ann',
      'code:d': 'template:day',
    });
  });

  test("do not accept a file that has only a colleague's row", () => {
    const answers = rememberChoices([TEAM_GRID], { person: 'Ann' });

    assert.deepEqual(listQuestionKinds([buildCodeGrid({ Bob: 'DDD' })], answers), ['person']);
  });

  test('do not apply "all rows" to other names', () => {
    const [{ id, options }] = parseCsvLines([buildCodeGrid({ Cafe: 'D..', Bar: '.D.' })]).ambiguities;

    assert.equal(listQuestionKinds([TEAM_GRID], { [id]: options.at(-1).value })[0], 'person');
  });

  test('yield to a date order that the later file proves', () => {
    const answers = rememberChoices(['Date,Shift', '02/03/2027,Day'], { dateOrder: 'dayFirst' });

    const roster = parseCsvLines(['Date,Shift', '02/03/2027,Day', '02/13/2027,Day'], answers);

    assert.equal(roster.dateRange.startDate, '2027-02-03');
  });

  test('are dropped for a deleted template', () => {
    assert.deepEqual(listQuestionKinds(['Date,Shift', '2027-02-15,D'], { 'code:d': 'template:deleted' }), [
      'code',
    ]);
  });

  test('exclude the year', () => {
    assert.deepEqual(rememberChoices(['Date,Shift', '15 Feb,Day'], { year: '2027' }), {});
  });
});
