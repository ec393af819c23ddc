import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TIME_ZONE, TODAY } from '../../../test/support/clock.js';
import { buildEvent, buildPlanContext, buildShift } from '../../../test/support/records.js';
import { buildSearchIndex, findSearchEntries } from './searchIndex.js';
import { getMatchExcerpt, parseSearchTerms } from './searchText.js';

const PERIOD_LOG = { id: '2027-01-02', date: '2027-01-02', note: 'Took ibuprofen' };

function listResultDates(query, { events = [], notes, periodLogs = [], poopLogs = [], eventTypes = [] }) {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const { notesById } = buildPlanContext(notes);
  const searchIndex = buildSearchIndex(
    { eventsById, notesById, periodLogs, poopLogs, eventTypes },
    { today: TODAY, timeZone: TIME_ZONE },
  );
  return findSearchEntries(searchIndex, parseSearchTerms(query)).map(({ date }) => date);
}

describe('matching', () => {
  const cases = [
    ['CAFE', 'Café'],
    ['café', 'Cafe'],
    ['lodz', 'Łódź'],
    ['strasse', 'Straße'],
    ['ca dem', 'Ca Đêm'],
    ['izmir', 'İzmir'],
    ["mum's", 'Mum’s birthday'],
    ['(a+b)', 'Ward (A+B)'],
  ];
  for (const [query, title] of cases) {
    test(`"${query}" finds "${title}"`, () => {
      assert.deepEqual(listResultDates(query, { events: [buildEvent({ title })] }), [TODAY]);
    });
  }

  test('terms can be spread over the title, label and note', () => {
    const events = [buildShift({ id: 'shift', title: 'Cover', shiftLabel: 'ICU' })];

    assert.deepEqual(listResultDates('sam icu cover', { events, notes: { shift: 'For Sam' } }), [TODAY]);
  });

  test('every term must match', () => {
    assert.deepEqual(listResultDates('dentist lunch', { events: [buildEvent()] }), []);
  });

  test('finds the notes of health logs', () => {
    const poopLogs = [{ id: 'log', at: '2027-01-05T02:00:00.000Z', tz: TIME_ZONE, note: 'After ibuprofen' }];

    assert.deepEqual(listResultDates('ibuprofen', { periodLogs: [PERIOD_LOG], poopLogs }), [
      '2027-01-04',
      '2027-01-02',
    ]);
  });

  test('omits the entries of disabled types', () => {
    const eventTypes = ['personal', 'period'].map((id) => ({ id, enabled: false }));
    const records = {
      events: [buildEvent({ title: 'Buy ibuprofen' })],
      periodLogs: [PERIOD_LOG],
      eventTypes,
    };

    assert.deepEqual(listResultDates('ibuprofen', records), []);
  });
});

test('lists upcoming entries forwards, then past entries backwards', () => {
  const events = ['2026-03-01', '2027-01-07', TODAY, '2027-06-01'].map((date) => buildEvent({ date }));

  assert.deepEqual(listResultDates('dentist', { events }), [TODAY, '2027-06-01', '2027-01-07', '2026-03-01']);
});

describe('a series', () => {
  const series = buildEvent({ id: 'series', date: '2026-12-07', recurrence: 'FREQ=WEEKLY' });

  test('appears once, at its next occurrence', () => {
    const notes = { 'series:2026-12-14': 'Filling' };

    assert.deepEqual(listResultDates('dentist', { events: [series], notes }), ['2027-01-11']);
  });

  test('skips a deleted next occurrence', () => {
    assert.deepEqual(
      listResultDates('dentist', { events: [{ ...series, exceptionDates: ['2027-01-11'] }] }),
      ['2027-01-18'],
    );
  });

  test('appears at its last occurrence once it has ended', () => {
    assert.deepEqual(
      listResultDates('dentist', { events: [{ ...series, recurrence: 'FREQ=WEEKLY;COUNT=3' }] }),
      ['2026-12-21'],
    );
  });

  test('in another zone skips an occurrence that is dated today but ended yesterday', () => {
    const events = [buildEvent({ date: TODAY, tz: 'Asia/Tokyo', recurrence: 'FREQ=WEEKLY' })];

    assert.deepEqual(listResultDates('dentist', { events }), ['2027-01-14']);
  });

  test('appears at the occurrence whose note matches', () => {
    assert.deepEqual(
      listResultDates('filling', { events: [series], notes: { 'series:2026-12-14': 'Filling' } }),
      ['2026-12-14'],
    );
  });

  test('lists an occurrence once when its title and its own note match', () => {
    const notes = { 'series:2027-01-11': 'New dentist' };

    assert.deepEqual(listResultDates('dentist', { events: [series], notes }), ['2027-01-11']);
  });
});

test('an excerpt starts three words before the first match', () => {
  assert.equal(getMatchExcerpt('one two three\nfour five Café six', ['cafe']), '…three four five Café six');
});
