import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildIcs, buildIcsEvent } from '../../../../test/support/rosterFiles.js';
import { describeOccurrences, PARSE_OPTIONS } from '../../../../test/support/rosterImports.js';
import { parseIcs } from './parseIcs.js';

/** Parses a series of 07:00 to 15:00 from Monday 1 March 2027. Each override is an array of lines. */
function parseSeries(lines, ...overrides) {
  const eventLines = [
    [...lines, 'DTSTART;TZID=America/New_York:20270301T070000', 'DURATION:PT8H'],
    ...overrides,
  ];
  return parseIcs(buildIcs(...eventLines.map((event) => buildIcsEvent('UID:a', ...event))), PARSE_OPTIONS);
}

function listDates(roster) {
  return describeOccurrences(roster).map((description) => description.split(' ')[0]);
}

describe('a rule that an event can hold', () => {
  test('stays one series', () => {
    const { events } = parseSeries(['RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TU']);

    assert.deepEqual(
      events.map(({ recurrence }) => recurrence),
      ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TU'],
    );
  });

  test('stays a series if BYHOUR and BYMINUTE only repeat the start', () => {
    assert.equal(parseSeries(['RRULE:FREQ=DAILY;BYHOUR=7;BYMINUTE=0']).events[0].recurrence, 'FREQ=DAILY');
  });

  test('keeps its wall times across a clock change', () => {
    const roster = parseSeries(['RRULE:FREQ=MONTHLY;UNTIL=20270401T110000Z']);

    assert.deepEqual(describeOccurrences(roster), ['2027-03-01 07:00-15:00', '2027-04-01 07:00-15:00']);
  });

  test('keeps its instants if it starts in UTC', () => {
    const roster = parseSeries(['DTSTART:20270301T120000Z', 'RRULE:FREQ=MONTHLY;COUNT=2']);

    assert.deepEqual(describeOccurrences(roster), ['2027-03-01 07:00-15:00', '2027-04-01 08:00-16:00']);
  });

  test('counts a DTSTART that the rule does not generate', () => {
    assert.deepEqual(listDates(parseSeries(['RRULE:FREQ=WEEKLY;BYDAY=WE;COUNT=2'])), [
      '2027-03-01',
      '2027-03-03',
    ]);
  });
});

describe('exceptions', () => {
  const THREE_DAYS = 'RRULE:FREQ=DAILY;COUNT=3';
  const SECOND_OCCURRENCE = 'RECURRENCE-ID:20270302T120000Z';

  for (const line of [
    'EXDATE:20270302T120000Z',
    'EXDATE;TZID=Pacific/Auckland:20270303T010000',
    'EXDATE;VALUE=DATE:20270302',
  ]) {
    test(`${line} removes an occurrence`, () => {
      assert.deepEqual(listDates(parseSeries([THREE_DAYS, line])), ['2027-03-01', '2027-03-03']);
    });
  }

  test('RDATE adds dates, date-times and periods', () => {
    const roster = parseSeries(['RDATE;VALUE=DATE:20270305', 'RDATE:20270306T090000,20270307T100000/PT2H']);

    assert.deepEqual(describeOccurrences(roster), [
      '2027-03-01 07:00-15:00',
      '2027-03-05 07:00-15:00',
      '2027-03-06 09:00-17:00',
      '2027-03-07 10:00-12:00',
    ]);
  });

  test('an RDATE that the rule generates adds nothing', () => {
    assert.equal(listDates(parseSeries([THREE_DAYS, 'RDATE:20270302T070000'])).length, 3);
  });

  test('a moved occurrence replaces the original', () => {
    const override = [SECOND_OCCURRENCE, 'DTSTART:20270305T190000', 'DURATION:PT12H', 'SUMMARY:Swap'];

    assert.deepEqual(describeOccurrences(parseSeries([THREE_DAYS], override)), [
      '2027-03-01 07:00-15:00',
      '2027-03-03 07:00-15:00',
      '2027-03-05 19:00-07:00 Swap',
    ]);
  });

  test('a cancelled occurrence is removed', () => {
    const roster = parseSeries([THREE_DAYS], [SECOND_OCCURRENCE, 'STATUS:CANCELLED']);

    assert.deepEqual(listDates(roster), ['2027-03-01', '2027-03-03']);
  });

  test('RANGE=THISANDFUTURE moves the later occurrences too', () => {
    const override = [
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270302T120000Z',
      'DTSTART:20270302T090000',
      'DURATION:PT4H',
    ];

    assert.deepEqual(describeOccurrences(parseSeries([THREE_DAYS], override)), [
      '2027-03-01 07:00-15:00',
      '2027-03-02 09:00-13:00',
      '2027-03-03 09:00-13:00',
    ]);
  });
});

describe('a rule that an event cannot hold', () => {
  test('becomes single events', () => {
    const roster = parseSeries(['RRULE:FREQ=HOURLY;INTERVAL=36;COUNT=3']);

    assert.deepEqual(describeOccurrences(roster), [
      '2027-03-01 07:00-15:00',
      '2027-03-02 19:00-03:00',
      '2027-03-04 07:00-15:00',
    ]);
  });

  test('ends two years ahead and says so', () => {
    const roster = parseSeries(['DTSTART:20270101T070000', 'RRULE:FREQ=DAILY;BYHOUR=7,19', 'SUMMARY:Rounds']);

    assert.equal(listDates(roster).at(-1), '2029-01-07');
    assert.deepEqual(roster.notices, [{ kind: 'seriesExpanded', title: 'Rounds', date: '2029-01-07' }]);
  });

  test('applies BYWEEKNO', () => {
    assert.deepEqual(listDates(parseSeries(['RRULE:FREQ=YEARLY;BYWEEKNO=9;COUNT=2'])), [
      '2027-03-01',
      '2028-02-28',
    ]);
  });

  test('applies BYYEARDAY', () => {
    assert.deepEqual(listDates(parseSeries(['RRULE:FREQ=YEARLY;BYYEARDAY=60'])), [
      '2027-03-01',
      '2028-02-29',
    ]);
  });

  test('applies EXRULE', () => {
    const roster = parseSeries(['RRULE:FREQ=DAILY;COUNT=3', 'EXRULE:FREQ=WEEKLY;BYDAY=TU']);

    assert.deepEqual(listDates(roster), ['2027-03-01', '2027-03-03']);
  });

  test('splits each occurrence of a 48-hour series', () => {
    const roster = parseSeries(['DURATION:P2D', 'RRULE:FREQ=WEEKLY;COUNT=2']);

    assert.deepEqual(listDates(roster), ['2027-03-01', '2027-03-02', '2027-03-08', '2027-03-09']);
  });

  test('rejects the file if the rule generates more than 20,000 events', () => {
    assert.throws(() => parseSeries(['RRULE:FREQ=MINUTELY']), { code: 'tooManyEvents' });
  });
});
