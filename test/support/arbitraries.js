import { addDaysToDate, fromMinuteOfDay } from '@daymoon/domain';
import * as fc from 'fast-check';

import { buildEvent } from './records.js';

export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };

export const timeArbitrary = fc.integer({ min: 0, max: 47 }).map((index) => fromMinuteOfDay(index * 30));

export const dateArbitrary = fc
  .integer({ min: 0, max: 364 })
  .map((offset) => addDaysToDate('2027-01-01', offset));

export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

const recurrenceArbitrary = fc
  .tuple(
    fc.constantFrom(
      'FREQ=DAILY',
      'FREQ=DAILY;BYMONTH=3,11',
      'FREQ=WEEKLY',
      'FREQ=WEEKLY;BYDAY=SA,SU,WE',
      'FREQ=WEEKLY;BYDAY=SU,MO;WKST=SU',
      'FREQ=MONTHLY',
      'FREQ=MONTHLY;BYDAY=2SU,-1SA',
      'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
      'FREQ=YEARLY',
      'FREQ=YEARLY;BYMONTH=3,10;BYDAY=SU',
    ),
    fc.constantFrom('', ';INTERVAL=2', ';INTERVAL=5'),
    fc.constantFrom('', ';COUNT=7', ';COUNT=90', ';UNTIL=20280320', ';UNTIL=20280312T070000Z'),
  )
  .map((parts) => parts.join(''));

/** A recurring event that starts in 2027. */
export const seriesArbitrary = fc
  .record({
    date: dateArbitrary,
    startTime: timeArbitrary,
    endTime: timeArbitrary,
    tz: timeZoneArbitrary,
    allDay: fc.constantFrom(false, false, true),
    dayCount: fc.integer({ min: 1, max: 4 }),
    recurrence: recurrenceArbitrary,
  })
  .map(buildEvent);
