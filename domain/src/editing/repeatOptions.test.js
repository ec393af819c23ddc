import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import * as fc from 'fast-check';

import { buildSpan } from '../../../test/support/drafts.js';
import { buildEvent } from '../../../test/support/records.js';
import { listSeriesDates } from '../recurrence/series.js';
import { addDaysToDate } from '../time/dates.js';
import { listMonthlyModes } from './repeatDays.js';
import {
  createRepeatOptionsSchema,
  findFirstRepeatDate,
  formatRepeatOptions,
  getRepeatOptions,
  moveRecurrence,
  REPEAT_FREQUENCIES,
} from './repeatOptions.js';

const SUNDAY = 0;
const MONDAY = 1;
const FRIDAY_DATE = '2027-01-08';

function parseOptions(startDate, fields) {
  const span = buildSpan({ startDate });
  return createRepeatOptionsSchema(span).safeParse({ ...getRepeatOptions(null, span, MONDAY), ...fields });
}

function buildRecurrence(startDate, fields) {
  return formatRepeatOptions(parseOptions(startDate, fields).data, startDate);
}

function listFirstDates(date, fields) {
  return listSeriesDates(buildEvent({ date, recurrence: buildRecurrence(date, fields) }), { limit: 4 });
}

describe('formatRepeatOptions', () => {
  const cases = [
    [
      'monthly on the 31st takes the last day of shorter months',
      { frequency: 'MONTHLY' },
      ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
    ],
    [
      'monthly on the 30th takes the last day of February',
      { frequency: 'MONTHLY' },
      ['2028-01-30', '2028-02-29', '2028-03-30', '2028-04-30'],
    ],
    [
      'monthly on the 29th takes 28 February',
      { frequency: 'MONTHLY' },
      ['2027-01-29', '2027-02-28', '2027-03-29', '2027-04-29'],
    ],
    [
      'monthly on the second Friday',
      { frequency: 'MONTHLY', monthlyMode: 'nthWeekday' },
      ['2027-01-08', '2027-02-12', '2027-03-12', '2027-04-09'],
    ],
    [
      'yearly on 29 February takes 28 February',
      { frequency: 'YEARLY' },
      ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28'],
    ],
    [
      'every 2 weeks with weeks from Monday',
      { frequency: 'WEEKLY', interval: '2', weekdays: [5, 0], weekStart: MONDAY },
      ['2027-01-08', '2027-01-10', '2027-01-22', '2027-01-24'],
    ],
    [
      'every 2 weeks with weeks from Sunday',
      { frequency: 'WEEKLY', interval: '2', weekdays: [5, 0], weekStart: SUNDAY },
      ['2027-01-08', '2027-01-17', '2027-01-22', '2027-01-31'],
    ],
    [
      'the end date is inclusive',
      { frequency: 'DAILY', endMode: 'date', untilDate: '2027-01-09' },
      ['2027-01-08', '2027-01-09'],
    ],
    [
      'the count includes the first occurrence',
      { frequency: 'WEEKLY', endMode: 'count', count: '2' },
      ['2027-01-08', '2027-01-15'],
    ],
  ];
  for (const [name, fields, expectedDates] of cases) {
    test(name, () => {
      assert.deepEqual(listFirstDates(expectedDates[0], fields), expectedDates);
    });
  }
});

describe('createRepeatOptionsSchema', () => {
  const cases = [
    ['interval', { frequency: 'DAILY', interval: '' }],
    ['interval', { frequency: 'DAILY', interval: '367' }],
    ['interval', { frequency: 'DAILY', interval: '1.5' }],
    ['count', { frequency: 'DAILY', endMode: 'count', count: '0' }],
    ['weekdays', { frequency: 'WEEKLY', weekdays: [] }],
    ['untilDate', { frequency: 'WEEKLY', weekdays: [MONDAY], endMode: 'date', untilDate: '2027-01-10' }],
  ];
  for (const [fieldName, fields] of cases) {
    test(`rejects ${fieldName} in ${JSON.stringify(fields)}`, () => {
      assert.deepEqual(parseOptions(FRIDAY_DATE, fields).error.issues[0].path, [fieldName]);
    });
  }

  test('ignores an invalid count that is not in use', () => {
    assert.equal(buildRecurrence(FRIDAY_DATE, { frequency: 'DAILY', count: 'x' }), 'FREQ=DAILY');
  });
});

describe('getRepeatOptions', () => {
  for (const recurrence of [
    'FREQ=MONTHLY;BYMONTHDAY=8,22',
    'FREQ=DAILY;BYDAY=FR,SA',
    'FREQ=WEEKLY;BYMONTH=1',
  ]) {
    test(`reports ${recurrence} as custom`, () => {
      assert.equal(getRepeatOptions(recurrence, buildSpan(), MONDAY).frequency, 'CUSTOM');
    });
  }

  test("reads a UTC UNTIL as a date in the event's zone", () => {
    const options = getRepeatOptions('FREQ=DAILY;UNTIL=20270201T045959Z', buildSpan(), MONDAY);

    assert.equal(options.untilDate, '2027-01-31');
  });

  test("keeps the rule's own week start", () => {
    assert.equal(getRepeatOptions('FREQ=WEEKLY;INTERVAL=2;WKST=SU', buildSpan(), MONDAY).weekStart, SUNDAY);
  });
});

describe('moveRecurrence', () => {
  test("replaces the start's weekday", () => {
    assert.equal(
      moveRecurrence('FREQ=WEEKLY;BYDAY=MO,FR;COUNT=6', FRIDAY_DATE, '2027-01-09'),
      'FREQ=WEEKLY;BYDAY=MO,SA;COUNT=6',
    );
  });

  test('keeps the weekdays when the new start is one of them', () => {
    assert.equal(
      moveRecurrence('FREQ=WEEKLY;BYDAY=MO,FR', FRIDAY_DATE, '2027-01-11'),
      'FREQ=WEEKLY;BYDAY=MO,FR',
    );
  });

  test('leaves a custom rule unchanged', () => {
    const recurrence = 'BYMONTHDAY=8,22;FREQ=MONTHLY';

    assert.equal(moveRecurrence(recurrence, FRIDAY_DATE, '2027-01-09'), recurrence);
  });
});

describe('every rule that the form writes', () => {
  const dateArbitrary = fc.nat(1460).map((dayCount) => addDaysToDate('2027-01-01', dayCount));
  const seriesArbitrary = dateArbitrary.chain((startDate) =>
    fc
      .record({
        frequency: fc.constantFrom(...REPEAT_FREQUENCIES),
        interval: fc.constantFrom('1', '2', '7'),
        monthlyMode: fc.constantFrom(...listMonthlyModes(startDate)),
        weekStart: fc.nat(6),
        endMode: fc.constantFrom('never', 'count'),
      })
      .map((fields) => ({ startDate, recurrence: buildRecurrence(startDate, fields) })),
  );
  const parameters = { seed: 1, numRuns: 2000 };

  test('is unchanged by reading and writing it again', () => {
    const property = fc.property(seriesArbitrary, ({ startDate, recurrence }) => {
      const options = getRepeatOptions(recurrence, buildSpan({ startDate }), MONDAY);

      assert.equal(buildRecurrence(startDate, options), recurrence);
    });

    fc.assert(property, parameters);
  });

  test('includes the date that its start moves to', () => {
    const property = fc.property(seriesArbitrary, dateArbitrary, ({ startDate, recurrence }, toDate) => {
      const movedRecurrence = moveRecurrence(recurrence, startDate, toDate);

      assert.equal(findFirstRepeatDate(movedRecurrence, buildSpan({ startDate: toDate })), toDate);
    });

    fc.assert(property, parameters);
  });
});
