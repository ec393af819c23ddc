import assert from 'node:assert/strict';
import { test } from 'node:test';

import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { nl } from 'date-fns/locale/nl';
import * as fc from 'fast-check';

import { dateArbitrary, PROPERTY_OPTIONS } from '../../../../test/support/arbitraries.js';
import {
  describeOccurrences,
  parseCsvLines,
  parseCsvWithChoices,
} from '../../../../test/support/rosterImports.js';
import { eventSchema } from '../../records/eventSchema.js';
import { fromMinuteOfDay } from '../../time/dates.js';

const LOCALES = { de, enUS, es, fr, nl };
const DATE_PATTERNS_BY_ORDER = {
  dayFirst: [
    'dd/MM/yyyy',
    'd.M.yyyy',
    'dd-MM-yy',
    'd MMM yyyy',
    'dd-MMM-yy',
    'EEEE, d MMMM yyyy',
    'EEE d MMM yyyy',
  ],
  monthFirst: ['MM/dd/yyyy', 'M/d/yy', 'MMMM d, yyyy', 'EEE M/d/yyyy'],
  yearFirst: ['yyyy-MM-dd', 'yyyy/M/d', 'yyyyMMdd', 'yy-MM-dd', 'yyyy-MM-dd HH:mm:ss'],
};
const TIME_PATTERNS = [
  'HH:mm',
  'HH:mm:ss',
  'HH.mm',
  'HHmm',
  "HH'h'mm",
  'h:mm a',
  'hh:mm:ss a',
  'h.mmaaa',
  'h:mm aaaa',
  'h:mmaaaaa',
];

const datesArbitrary = fc.uniqueArray(dateArbitrary, { minLength: 1, maxLength: 5 });
const languageArbitrary = fc.constantFrom(...Object.keys(LOCALES));
const minuteArbitrary = fc.integer({ min: 0, max: 1439 }).map(fromMinuteOfDay);
const timePairArbitrary = fc.uniqueArray(minuteArbitrary, { minLength: 2, maxLength: 2 });

for (const [dateOrder, patterns] of Object.entries(DATE_PATTERNS_BY_ORDER)) {
  test(`reads back ${dateOrder} dates in any spelling and language`, () => {
    fc.assert(
      fc.property(
        datesArbitrary,
        fc.constantFrom(...patterns),
        languageArbitrary,
        (dates, pattern, language) => {
          const locale = LOCALES[language];
          const rows = dates.map((date) => `"${format(new UTCDate(date), pattern, { locale })}",07:00,15:00`);

          const roster = parseCsvWithChoices(['Date,Start,End', ...rows], { dateOrder });

          assert.deepEqual(describeOccurrences(roster), dates.map((date) => `${date} 07:00-15:00`).sort());
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
}

for (const [header, separators] of [
  ['Start,End', [',']],
  ['Time', ['-', ' – ', ' to ']],
]) {
  test(`reads back times in any spelling under "${header}"`, () => {
    fc.assert(
      fc.property(
        timePairArbitrary,
        fc.constantFrom(...TIME_PATTERNS),
        fc.constantFrom(...separators),
        (times, pattern, separator) => {
          const text = times
            .map((time) => format(new UTCDate(`2027-02-15T${time}Z`), pattern))
            .join(separator);
          const timeRange = times.join('-');

          const roster = parseCsvWithChoices([`Date,${header}`, `2027-02-15,${text}`], { timeRange });

          assert.deepEqual(describeOccurrences(roster), [`2027-02-15 ${timeRange}`]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
}

test('a row with one arbitrary cell gives a valid event, a reason or a question', () => {
  const cellArbitrary = fc.stringMatching(/^[\d:./ apmT+-]{0,12}$/);
  fc.assert(
    fc.property(fc.nat(3), cellArbitrary, (columnIndex, cell) => {
      const row = ['2027-02-16', '08:00', '16:00', '30'].with(columnIndex, cell).join();

      const { events, skippedEntries, ambiguities } = parseCsvLines([
        'Date,Start,End,Break',
        '2027-02-15,07:00,15:00,',
        row,
      ]);

      assert.ok(events.every((event) => eventSchema.safeParse(event).success));
      assert.ok(ambiguities.length > 0 || events.length + skippedEntries.length === 2);
    }),
    PROPERTY_OPTIONS,
  );
});
