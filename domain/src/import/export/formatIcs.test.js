import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import ICAL from 'ical.js';

import { PROPERTY_OPTIONS, seriesArbitrary } from '../../../../test/support/arbitraries.js';
import { TODAY } from '../../../../test/support/clock.js';
import { buildShift, expandDateRange } from '../../../../test/support/records.js';
import { PARSE_OPTIONS } from '../../../../test/support/rosterImports.js';
import { listSeriesDates } from '../../recurrence/series.js';
import { toIsoString } from '../../time/zones.js';
import { parseIcs } from '../ics/parseIcs.js';
import { formatIcs } from './formatIcs.js';

const END_DATE = '2029-01-01';

const eventArbitrary = fc.oneof(
  seriesArbitrary.map((series) => ({ ...series, recurrence: null })),
  seriesArbitrary,
  seriesArbitrary.chain((series) =>
    fc
      .subarray(listSeriesDates(series, { limit: 5 }))
      .map((exceptionDates) => ({ ...series, exceptionDates })),
  ),
);

function exportEvent(event) {
  return formatIcs([event], { calendarName: 'Work', today: TODAY });
}

function formatInterval({ startMs, endMs }) {
  return `${toIsoString(startMs)}/${toIsoString(endMs)}`;
}

function listIntervals(events) {
  return expandDateRange(events, '2026-12-01', END_DATE, 'UTC').map(formatInterval);
}

/** Expands the file's first event with ical.js alone. */
function listIntervalsWithIcalJs(text) {
  const component = ICAL.Component.fromString(text).getFirstSubcomponent('vevent');
  if (!component) return [];
  const event = new ICAL.Event(component);
  const toMs = (time) => (time.isDate ? Date.parse(time.toString()) : time.toUnixTime() * 1000);
  const iterator = event.iterator();
  const intervals = [];
  for (let time = iterator.next(); time && toMs(time) < Date.parse(END_DATE); time = iterator.next()) {
    const { startDate, endDate } = event.getOccurrenceDetails(time);
    intervals.push(formatInterval({ startMs: toMs(startDate), endMs: toMs(endDate) }));
  }
  return intervals;
}

const CLOCK_CHANGE_EXAMPLES = [
  { date: '2027-03-12', startTime: '19:00', endTime: '07:00' },
  { date: '2027-03-12', startTime: '02:30', endTime: '10:00' },
  { date: '2027-11-05', startTime: '01:30', endTime: '01:30' },
].map((times) => [buildShift({ ...times, recurrence: 'FREQ=DAILY;COUNT=5' })]);

test('ical.js reads an exported event back to the same occurrences', () => {
  fc.assert(
    fc.property(eventArbitrary, (event) => {
      assert.deepEqual(listIntervalsWithIcalJs(exportEvent(event)), listIntervals([event]));
    }),
    { ...PROPERTY_OPTIONS, examples: CLOCK_CHANGE_EXAMPLES },
  );
});

test('importing an exported event gives the same occurrences', () => {
  fc.assert(
    fc.property(eventArbitrary, (event) => {
      assert.deepEqual(
        listIntervals(parseIcs(exportEvent(event), PARSE_OPTIONS).events),
        listIntervals([event]),
      );
    }),
    { ...PROPERTY_OPTIONS, examples: CLOCK_CHANGE_EXAMPLES },
  );
});

test('a long title with reserved characters survives export and import', () => {
  const title = `Ward 4, bay 2; C:\\new ${'🌙'.repeat(50)}`;

  assert.equal(parseIcs(exportEvent(buildShift({ title })), PARSE_OPTIONS).events[0].title, title);
});

test('a line break in a title cannot start a property', () => {
  assert.doesNotMatch(exportEvent(buildShift({ title: 'Day\rSTATUS:CANCELLED' })), /^STATUS/m);
});

test('writes no property that could hold a note', () => {
  const event = ICAL.Component.fromString(exportEvent(buildShift())).getFirstSubcomponent('vevent');

  assert.deepEqual(
    event.getAllProperties().map(({ name }) => name),
    ['uid', 'dtstamp', 'summary', 'transp', 'dtstart', 'dtend'],
  );
});

test('writes an endless series as a rule', () => {
  assert.match(
    exportEvent(buildShift({ recurrence: 'FREQ=DAILY;INTERVAL=8' })),
    /^RRULE:FREQ=DAILY;INTERVAL=8$/m,
  );
});
