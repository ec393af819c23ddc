import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { applyChanges } from '../../../../test/support/applyChanges.js';
import { TIME_ZONE, TODAY } from '../../../../test/support/clock.js';
import {
  buildReplacedShift,
  buildShift,
  buildTimeOff,
  createTestId,
  expandDateRange,
} from '../../../../test/support/records.js';
import { buildCodeGrid, buildIcs, buildIcsEvent } from '../../../../test/support/rosterFiles.js';
import {
  describeOccurrences,
  listSkipReasons,
  PARSE_OPTIONS,
  parseCsvWithChoices,
} from '../../../../test/support/rosterImports.js';
import { getNoteText } from '../../events/notes.js';
import { BUILT_IN_RECORDS } from '../../records/builtInRecords.js';
import { getMonthRange } from '../../time/dates.js';
import { parseIcs } from '../ics/parseIcs.js';
import { planImport } from './planImport.js';
import { getDifferencesByDate, getPreviewMonth } from './previewImport.js';

const { shiftTemplates, eventTypes } = BUILT_IN_RECORDS;
const [WORK_TYPE, PERSONAL_TYPE] = eventTypes;
const DEFAULT_TARGET = { calendarId: 'work', eventType: WORK_TYPE, shouldReplace: true };

/** `codes` has one character for each day from 1 February 2027. */
function parseCodes(codes) {
  return parseCsvWithChoices([buildCodeGrid({ Ann: codes })]);
}

function parseEvents(...events) {
  return parseIcs(buildIcs(...events), PARSE_OPTIONS);
}

function buildEntry(uid, start, ...lines) {
  return buildIcsEvent(`UID:${uid}`, `DTSTART:${start}00`, 'DURATION:PT8H', ...lines);
}

/** Returns the `plan`, and the `events` and `notes` that are stored after it. */
function importRoster(roster, { events = [], notes = [] } = {}, target = {}) {
  const notesById = new Map(notes.map((note) => [note.id, note]));
  const context = { events, notesById, shiftTemplates, createId: createTestId, today: TODAY };
  const plan = planImport(roster, { ...DEFAULT_TARGET, ...target }, context);
  return {
    plan,
    events: applyChanges('events', events, plan.changes),
    notes: applyChanges('notes', notes, plan.changes),
  };
}

function addOwnNote({ events }, idSuffix = '') {
  return { events, notes: [{ id: `${events[0].id}${idSuffix}`, text: 'Bring keys' }] };
}

function listNoteTexts({ events, notes }) {
  const notesById = new Map(notes.map((note) => [note.id, note]));
  return expandDateRange(events, '2027-02-01', '2027-03-01').map((occurrence) =>
    getNoteText(notesById, occurrence),
  );
}

function listTitles({ events }) {
  return expandDateRange(events, '2027-02-01', '2027-03-01').map(({ event }) => event.title);
}

describe('a first import', () => {
  test('adds the events to the target calendar and type', () => {
    const { events } = importRoster(
      parseCodes('D..'),
      {},
      { calendarId: 'habits', eventType: PERSONAL_TYPE },
    );

    assert.deepEqual(
      [events[0].calendarId, events[0].typeId, events[0].breakMinutes],
      ['habits', 'personal', null],
    );
  });

  test('names an untitled shift after the template with its times', () => {
    assert.deepEqual(listTitles(importRoster(parseEvents(buildEntry('a', '20270201T1300')))), ['Late']);
  });

  test('skips an all-day "Off" event', () => {
    const { plan } = importRoster(parseEvents(buildIcsEvent('DTSTART:20270201', 'SUMMARY:Off')));

    assert.deepEqual(listSkipReasons(plan), ['dayOff']);
  });

  test('skips a shift that the user already entered', () => {
    const { plan } = importRoster(parseCodes('D..'), { events: [buildShift({ date: '2027-02-01' })] });

    assert.deepEqual(listSkipReasons(plan), ['alreadyEntered']);
  });

  test('skips a shift that time off replaced', () => {
    const date = '2027-02-01';
    const events = [buildTimeOff({ date, replacedShifts: [buildReplacedShift({ date })] })];

    assert.deepEqual(listSkipReasons(importRoster(parseCodes('D..'), { events }).plan), [
      'replacedByTimeOff',
    ]);
  });
});

describe('the same file again', () => {
  const ROSTERS_BY_KIND = {
    'a grid': parseCodes('DNV.L'),
    'a series with a note and a moved occurrence': parseEvents(
      buildEntry('a', '20270201T0700', 'RRULE:FREQ=DAILY', 'DESCRIPTION:Ward 4'),
      buildEntry('a', '20270202T0900', 'RECURRENCE-ID:20270202T070000'),
    ),
    'a split event without a UID': parseEvents(buildIcsEvent('DTSTART:20270201T070000', 'DURATION:P2D')),
  };
  for (const [kind, roster] of Object.entries(ROSTERS_BY_KIND)) {
    test(`changes nothing for ${kind}`, () => {
      assert.deepEqual(importRoster(roster, importRoster(roster)).plan.changes, []);
    });
  }

  test('changes nothing if only the UIDs are new', () => {
    const stored = importRoster(parseEvents(buildEntry('a', '20270201T0700')));

    assert.deepEqual(importRoster(parseEvents(buildEntry('b', '20270201T0700')), stored).plan.changes, []);
  });

  test("keeps the user's edit of an imported shift", () => {
    const [event] = importRoster(parseCodes('D..')).events;

    assert.deepEqual(listTitles(importRoster(parseCodes('D..'), { events: [{ ...event, title: 'ICU' }] })), [
      'ICU',
    ]);
  });

  test('adds the same UID to another calendar as another event', () => {
    const roster = parseEvents(buildEntry('a', '20270201T0700'));

    const { events } = importRoster(roster, importRoster(roster), { calendarId: 'personal' });

    assert.deepEqual(
      events.map(({ calendarId }) => calendarId),
      ['work', 'personal'],
    );
  });
});

describe('a revised roster', () => {
  test('adds, changes and removes shifts', () => {
    const revised = importRoster(parseCodes('DN.L'), importRoster(parseCodes('DDD.')));

    assert.deepEqual(revised.plan.counts, { added: 1, changed: 1, removed: 1, unchanged: 1 });
    assert.deepEqual(listTitles(revised), ['Day', 'Night', 'Late']);
  });

  test("leaves the shifts outside the file's dates", () => {
    assert.deepEqual(listTitles(importRoster(parseCodes('...'), importRoster(parseCodes('DDDN')))), [
      'Night',
    ]);
  });

  test('leaves an event that the user entered', () => {
    const events = [
      ...importRoster(parseCodes('D..')).events,
      buildShift({ date: '2027-02-02', title: 'Extra' }),
    ];

    assert.deepEqual(listTitles(importRoster(parseCodes('...'), { events })), ['Extra']);
  });

  test('leaves the shift of a row that it cannot read', () => {
    const roster = parseCsvWithChoices(['Date,Shift', '2027-02-01,Day', '2027-02-02,#REF!']);

    assert.deepEqual(listTitles(importRoster(roster, importRoster(parseCodes('DN.')))), ['Day', 'Night']);
  });

  test('is added beside the earlier import without shouldReplace', () => {
    const revised = importRoster(parseCodes('N..'), importRoster(parseCodes('D..')), {
      shouldReplace: false,
    });

    assert.deepEqual(listTitles(revised), ['Day', 'Night']);
  });

  test('follows a UID to another date', () => {
    const stored = importRoster(parseEvents(buildEntry('a', '20270201T0700')));

    const revised = importRoster(parseEvents(buildEntry('a', '20270220T0700')), stored);

    assert.deepEqual(describeOccurrences(revised), ['2027-02-20 07:00-15:00 Work']);
  });

  test('keeps the previous month if a producer numbers the UIDs of each file from 1', () => {
    const parseMonth = (month) =>
      parseEvents(...[1, 2, 3].map((day) => buildEntry(day, `${month}0${day}T0700`)));

    assert.equal(importRoster(parseMonth('202703'), importRoster(parseMonth('202702'))).events.length, 6);
  });

  test('removes a cancelled event', () => {
    const stored = importRoster(parseEvents(buildEntry('a', '20270201T0700')));

    const revised = importRoster(parseEvents(buildEntry('a', '20270201T0700', 'STATUS:CANCELLED')), stored);

    assert.deepEqual(revised.events, []);
  });

  test('removes nothing else if the file only cancels events', () => {
    const buildDays = (days, ...lines) => days.map((day) => buildEntry(day, `2027020${day}T0700`, ...lines));
    const stored = importRoster(parseEvents(...buildDays([1, 2, 3])));

    const revised = importRoster(parseEvents(...buildDays([1, 3], 'STATUS:CANCELLED')), stored);

    assert.deepEqual(describeOccurrences(revised), ['2027-02-02 07:00-15:00 Work']);
  });

  test('restores an occurrence that is no longer excluded', () => {
    const parseSeries = (...lines) =>
      parseEvents(buildEntry('a', '20270201T0700', 'RRULE:FREQ=DAILY;COUNT=3', ...lines));

    const revised = importRoster(parseSeries(), importRoster(parseSeries('EXDATE:20270202T070000')));

    assert.equal(describeOccurrences(revised).length, 3);
  });

  test("cuts only the file's dates out of an earlier series", () => {
    const stored = importRoster(parseEvents(buildEntry('a', '20270131T0700', 'RRULE:FREQ=DAILY;COUNT=5')));

    assert.deepEqual(describeOccurrences(importRoster(parseCodes('...'), stored)), [
      '2027-01-31 07:00-15:00 Work',
      '2027-02-04 07:00-15:00 Work',
    ]);
  });
});

describe('notes', () => {
  const parseDescribedShift = (text) => parseEvents(buildEntry('a', '20270201T0700', `DESCRIPTION:${text}`));

  test("a changed shift keeps the user's note", () => {
    const stored = addOwnNote(importRoster(parseCodes('D..')));

    assert.deepEqual(listNoteTexts(importRoster(parseCodes('N..'), stored)), ['Bring keys']);
  });

  test("a changed series keeps the user's note on one occurrence", () => {
    const parseSeries = (start) => parseEvents(buildEntry('a', start, 'RRULE:FREQ=DAILY;COUNT=2'));
    const stored = addOwnNote(importRoster(parseSeries('20270201T0700')), ':2027-02-02');

    assert.deepEqual(listNoteTexts(importRoster(parseSeries('20270201T0900'), stored)), ['', 'Bring keys']);
  });

  test('an imported note follows the file', () => {
    const stored = importRoster(parseDescribedShift('Ward 4'));

    assert.deepEqual(listNoteTexts(importRoster(parseDescribedShift('Ward 5'), stored)), ['Ward 5']);
  });

  test("the file never replaces the user's note", () => {
    const stored = addOwnNote(importRoster(parseDescribedShift('Ward 4')));

    assert.deepEqual(listNoteTexts(importRoster(parseDescribedShift('Ward 5'), stored)), ['Bring keys']);
  });

  test('the plan counts a note that goes with a removed shift', () => {
    assert.equal(
      importRoster(parseCodes('...'), addOwnNote(importRoster(parseCodes('D..')))).plan.lostNoteCount,
      1,
    );
  });
});

describe('the preview', () => {
  test('has the status of each date', () => {
    const { plan } = importRoster(parseCodes('DN.L'), importRoster(parseCodes('DDD.')));

    const differences = [...getDifferencesByDate(plan, getMonthRange('2027-02'), TIME_ZONE).values()].flat();

    assert.deepEqual(
      differences.map(({ status }) => status),
      ['unchanged', 'changed', 'removed', 'added'],
    );
  });

  test('opens on the month of the next change', () => {
    const roster = parseEvents(buildEntry('a', '20261201T0700'), buildEntry('b', '20270301T0700'));

    assert.equal(getPreviewMonth(importRoster(roster).plan, roster.events, TODAY), '2027-03');
  });
});
