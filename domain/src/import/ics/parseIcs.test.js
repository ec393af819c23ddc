import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildIcs, buildIcsEvent } from '../../../../test/support/rosterFiles.js';
import {
  describeOccurrences,
  listSkipReasons,
  PARSE_OPTIONS,
} from '../../../../test/support/rosterImports.js';
import { getFirstOccurrence } from '../../recurrence/expandEvents.js';
import { isNightShift } from '../../shifts/hours.js';
import { parseIcs } from './parseIcs.js';

const DAY_SHIFT = ['DTSTART:20270215T070000', 'DTEND:20270215T190000'];

function parseComponents(...components) {
  return parseIcs(buildIcs(...components), PARSE_OPTIONS);
}

function parseEvent(...lines) {
  return parseComponents(buildIcsEvent(...lines));
}

function buildNoonEvent(tzid) {
  return buildIcsEvent(`DTSTART;TZID=${tzid}:20270715T120000`, 'DURATION:PT1H');
}

/** Returns a VTIMEZONE whose clocks change on the European dates. */
function buildCustomZone(standardOffset, daylightOffset) {
  const buildObservance = (name, month, fromOffset, toOffset) => [
    `BEGIN:${name}`,
    'DTSTART:16010101T020000',
    `TZOFFSETFROM:${fromOffset}`,
    `TZOFFSETTO:${toOffset}`,
    `RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}`,
    `END:${name}`,
  ];
  return [
    'BEGIN:VTIMEZONE',
    'TZID:Site time',
    ...buildObservance('STANDARD', 10, daylightOffset, standardOffset),
    ...buildObservance('DAYLIGHT', 3, standardOffset, daylightOffset),
    'END:VTIMEZONE',
  ];
}

describe('time zones', () => {
  for (const tzid of [
    'Europe/Berlin',
    '/mozilla.org/20050126_1/Europe/Berlin',
    '"W. Europe Standard Time"',
  ]) {
    test(`reads TZID ${tzid} without a VTIMEZONE`, () => {
      const [{ start, tz }] = parseComponents(buildNoonEvent(tzid)).events;

      assert.deepEqual([start, tz], ['2027-07-15T10:00:00.000Z', 'Europe/Berlin']);
    });
  }

  test('prefers an IANA name to its outdated VTIMEZONE', () => {
    const zone = buildCustomZone('+0200', '+0200').with(1, 'TZID:Europe/Istanbul');

    const [{ start }] = parseComponents(zone, buildNoonEvent('Europe/Istanbul')).events;

    assert.equal(start, '2027-07-15T09:00:00.000Z');
  });

  test('maps a custom zone to the IANA zone with the same offsets', () => {
    const [{ start, tz }] = parseComponents(
      buildCustomZone('+0100', '+0200'),
      buildNoonEvent('Site time'),
    ).events;

    assert.deepEqual([start, tz], ['2027-07-15T10:00:00.000Z', 'Europe/Berlin']);
  });

  test('applies the offsets of a custom zone that equals no IANA zone', () => {
    const [{ start }] = parseComponents(
      buildCustomZone('+0115', '+0215'),
      buildNoonEvent('Site time'),
    ).events;

    assert.equal(start, '2027-07-15T09:45:00.000Z');
  });

  test('asks about an undefined zone and skips its events meanwhile', () => {
    const roster = parseComponents(buildNoonEvent('Site time'));

    assert.equal(roster.ambiguities[0].kind, 'timeZone');
    assert.deepEqual(listSkipReasons(roster), ['unknownTimeZone']);
  });

  test('reads an undefined zone as the device zone once the user says so', () => {
    const answers = { 'timeZone:Site time': 'device' };

    const roster = parseIcs(buildIcs(buildNoonEvent('Site time')), { ...PARSE_OPTIONS, answers });

    assert.deepEqual(describeOccurrences(roster), ['2027-07-15 12:00-13:00']);
  });

  test('reads a floating time in the device zone', () => {
    assert.equal(parseEvent(...DAY_SHIFT).events[0].start, '2027-02-15T12:00:00.000Z');
  });

  test('reads a floating time in X-WR-TIMEZONE if the file has one', () => {
    const { events } = parseComponents('X-WR-TIMEZONE:Europe/London', buildIcsEvent(...DAY_SHIFT));

    assert.equal(events[0].start, '2027-02-15T07:00:00.000Z');
  });

  test('gives a single UTC event the device zone, so that the night rule holds', () => {
    const text = buildIcs(buildIcsEvent('DTSTART:20270215T110000Z', 'DTEND:20270215T190000Z'));

    const [event] = parseIcs(text, { timeZone: 'Australia/Sydney' }).events;

    assert.equal(isNightShift(getFirstOccurrence(event)), true);
  });
});

describe('lengths', () => {
  test('adds the hours of a DURATION as elapsed time', () => {
    const roster = parseEvent('DTSTART:20270313T190000', 'DURATION:PT12H');

    assert.deepEqual(describeOccurrences(roster), ['2027-03-13 19:00-08:00']);
  });

  test('adds the days of a DURATION on the wall clock', () => {
    const roster = parseEvent('DTSTART:20271106T070000', 'DURATION:P1D');

    assert.deepEqual(describeOccurrences(roster), ['2027-11-06 07:00-07:00']);
  });

  test('splits a timed event over 24 hours and says so', () => {
    const roster = parseEvent('DTSTART:20270215T080000', 'DTEND:20270216T200000');

    assert.deepEqual(describeOccurrences(roster), ['2027-02-15 08:00-08:00', '2027-02-16 08:00-20:00']);
    assert.equal(roster.notices[0].kind, 'split');
  });

  test('gives an event of zero length 30 minutes and says so', () => {
    const roster = parseEvent('DTSTART:20270215T080000');

    assert.deepEqual(describeOccurrences(roster), ['2027-02-15 08:00-08:30']);
    assert.equal(roster.notices[0].kind, 'zeroLength');
  });

  const ALL_DAY_LINES_BY_FORM = {
    'an exclusive end': ['DTSTART;VALUE=DATE:20270215', 'DTEND;VALUE=DATE:20270216'],
    'no end': ['DTSTART;VALUE=DATE:20270215'],
    'an end equal to its start': ['DTSTART:20270215', 'DTEND:20270215'],
    "Outlook's flag": [
      'DTSTART;TZID=Asia/Tokyo:20270215T000000',
      'DURATION:P1D',
      'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    ],
  };
  for (const [form, lines] of Object.entries(ALL_DAY_LINES_BY_FORM)) {
    test(`reads an all-day event with ${form}`, () => {
      const [{ start, end }] = parseEvent(...lines).events;

      assert.deepEqual([start, end], ['2027-02-15', '2027-02-16']);
    });
  }
});

describe('texts', () => {
  test('unfolds and unescapes DESCRIPTION into the note', () => {
    const { events, detailsByEventId } = parseEvent(...DAY_SHIFT, 'DESCRIPTION:Ward 4\\, b', ' ay 2\\nKeys');

    assert.equal(detailsByEventId.get(events[0].id).noteText, 'Ward 4, bay 2\nKeys');
  });

  test('leaves no trace of DESCRIPTION in the event record, which syncs', () => {
    assert.deepEqual(
      parseEvent(...DAY_SHIFT, 'DESCRIPTION:Locker 12').events,
      parseEvent(...DAY_SHIFT).events,
    );
  });

  test('ignores the properties of an alarm', () => {
    const roster = parseEvent('BEGIN:VALARM', 'SUMMARY:Reminder', 'END:VALARM', 'SUMMARY:Day', ...DAY_SHIFT);

    assert.deepEqual(describeOccurrences(roster), ['2027-02-15 07:00-19:00 Day']);
  });

  test('truncates a title to 80 characters', () => {
    assert.equal(parseEvent(...DAY_SHIFT, `SUMMARY:${'🌙'.repeat(81)}`).events[0].title, '🌙'.repeat(80));
  });

  test('truncates a note to 2,000 characters and says so', () => {
    const { events, detailsByEventId, notices } = parseEvent(...DAY_SHIFT, `DESCRIPTION:${'a'.repeat(2001)}`);

    assert.equal(detailsByEventId.get(events[0].id).noteText.length, 2000);
    assert.equal(notices[0].kind, 'noteTruncated');
  });
});

describe('skipped events', () => {
  const LINES_BY_REASON = {
    cancelled: ['DTSTART:20270216T070000', 'STATUS:CANCELLED'],
    duplicate: DAY_SHIFT,
    endBeforeStart: ['DTSTART:20270216T070000', 'DTEND:20270215T070000'],
    invalidDate: ['DTSTART:20270230T070000'],
    invalidLine: ['DTSTART;TZID'],
    invalidRule: ['DTSTART:20270216T070000', 'RRULE:FREQ=SOMETIMES'],
    invalidTime: ['DTSTART:20270216T070000', 'DURATION:P8X'],
    missingDate: ['SUMMARY:Day'],
    unsupportedYear: ['DTSTART:16010101T070000'],
  };
  for (const [reason, lines] of Object.entries(LINES_BY_REASON)) {
    test(`skips one event as ${reason} and keeps the other`, () => {
      const roster = parseComponents(buildIcsEvent(...lines), buildIcsEvent(...DAY_SHIFT));

      assert.deepEqual(listSkipReasons(roster), [reason]);
      assert.deepEqual(describeOccurrences(roster), ['2027-02-15 07:00-19:00']);
    });
  }

  test('keeps only the highest SEQUENCE of a UID', () => {
    const roster = parseComponents(
      buildIcsEvent('UID:a', 'SEQUENCE:2', ...DAY_SHIFT),
      buildIcsEvent('UID:a', 'SEQUENCE:1', 'DTSTART:20270216T070000'),
    );

    assert.deepEqual(describeOccurrences(roster), ['2027-02-15 07:00-19:00']);
  });

  test('keeps every event of a producer that reuses one UID', () => {
    const { events } = parseComponents(
      buildIcsEvent('UID:a', ...DAY_SHIFT),
      buildIcsEvent('UID:a', 'DTSTART:20270216'),
    );

    assert.equal(new Set(events.map(({ id }) => id)).size, 2);
  });
});

describe('rejected files', () => {
  test('rejects a truncated file, which as a revision would remove shifts', () => {
    const text = buildIcs(buildIcsEvent(...DAY_SHIFT)).replace('END:VCALENDAR', '');

    assert.throws(() => parseIcs(text, PARSE_OPTIONS), { code: 'incompleteFile' });
  });

  test('rejects text that is no calendar', () => {
    assert.throws(() => parseIcs('Hello', PARSE_OPTIONS), { code: 'noRoster' });
  });
});
