import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import { RRuleTemporal } from 'rrule-temporal';

import {
  dateArbitrary,
  PROPERTY_OPTIONS,
  seriesArbitrary,
  timeZoneArbitrary,
} from '../../../test/support/arbitraries.js';
import { expandDateRange } from '../../../test/support/records.js';
import { getFirstOccurrence } from './expandEvents.js';

const START_DATE = '2026-12-01';
const END_DATE = '2028-06-01';

function expandInProcessZone(event, processTimeZone) {
  process.env.TZ = processTimeZone;
  // The copy bypasses the cache of parsed series.
  return expandDateRange([{ ...event }], START_DATE, END_DATE);
}

test('the result does not depend on the time zone of the process', () => {
  const property = fc.property(seriesArbitrary, timeZoneArbitrary, (event, processTimeZone) => {
    assert.deepEqual(expandInProcessZone(event, processTimeZone), expandInProcessZone(event, 'UTC'));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('two adjacent windows give the same occurrences as their union', () => {
  const property = fc.property(
    seriesArbitrary,
    dateArbitrary,
    timeZoneArbitrary,
    (event, middleDate, timeZone) => {
      const occurrences = [
        ...expandDateRange([event], START_DATE, middleDate, timeZone),
        ...expandDateRange([event], middleDate, END_DATE, timeZone),
      ];
      const uniqueOccurrences = [
        ...new Map(occurrences.map((occurrence) => [occurrence.date, occurrence])).values(),
      ];

      assert.deepEqual(uniqueOccurrences, expandDateRange([event], START_DATE, END_DATE, timeZone));
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the dates equal those of an independent RFC 5545 implementation', () => {
  const eventArbitrary = seriesArbitrary.filter(({ recurrence }) => !recurrence.includes('UNTIL'));
  const property = fc.property(eventArbitrary, (event) => {
    const startDate = getFirstOccurrence(event, event.tz).date.replaceAll('-', '');
    const rule = new RRuleTemporal({
      rruleString: `DTSTART:${startDate}T120000Z\nRRULE:${event.recurrence}`,
    });
    const expectedDates = rule
      .between(new Date(START_DATE), new Date(END_DATE))
      .map((start) => start.toString().slice(0, 10));

    assert.deepEqual(
      expandDateRange([event], START_DATE, END_DATE, event.tz).map(({ date }) => date),
      expectedDates,
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
