import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildEvent, buildShift, expandDateRange } from '../../../test/support/records.js';
import { toIsoString } from '../time/zones.js';

/** Returns the `MM-DD` of each occurrence in 2027. */
function listMonthDays(options) {
  return expandDateRange([buildEvent(options)], '2027-01-01', '2028-01-01').map(({ date }) => date.slice(5));
}

test('an event that ends at midnight does not occur on the next day', () => {
  const event = buildShift({ date: '2027-02-01', startTime: '16:00', endTime: '00:00' });

  assert.deepEqual(expandDateRange([event], '2027-02-02', '2027-02-03'), []);
});

test('an overnight occurrence overlaps the next day and keeps its start date', () => {
  const event = buildShift({
    date: '2027-01-03',
    startTime: '19:00',
    endTime: '07:00',
    recurrence: 'FREQ=WEEKLY',
  });

  assert.deepEqual(
    expandDateRange([event], '2027-02-01', '2027-02-02').map(({ date }) => date),
    ['2027-01-31'],
  );
});

test('an all-day event covers its own date in any zone', () => {
  const event = buildEvent({ date: '2027-07-31', allDay: true });

  assert.deepEqual(expandDateRange([event], '2027-07-01', '2027-09-01', 'Asia/Tokyo'), [
    {
      event,
      date: '2027-07-31',
      startMs: Date.parse('2027-07-31T00:00+09:00'),
      endMs: Date.parse('2027-08-01T00:00+09:00'),
    },
  ]);
});

test('a multi-day occurrence that began before the window is included', () => {
  const event = buildEvent({ date: '2026-07-01', allDay: true, dayCount: 20, recurrence: 'FREQ=YEARLY' });

  assert.deepEqual(
    expandDateRange([event], '2027-07-20', '2027-07-21').map(({ date }) => date),
    ['2027-07-01'],
  );
});

test('a deleted event has no occurrence', () => {
  assert.deepEqual(listMonthDays({ deleted: true }), []);
});

test('a series keeps its wall time across a clock change', () => {
  const event = buildEvent({
    date: '2027-10-30',
    startTime: '08:30',
    tz: 'Europe/London',
    recurrence: 'FREQ=DAILY;COUNT=2',
  });

  const starts = expandDateRange([event], '2027-10-01', '2027-12-01').map(({ startMs }) =>
    toIsoString(startMs),
  );

  assert.deepEqual(starts, ['2027-10-30T07:30:00.000Z', '2027-10-31T08:30:00.000Z']);
});

test('weekdays are those of the zone of the event', () => {
  const options = { date: '2027-02-01', startTime: '19:00', endTime: '20:00', tz: 'America/Los_Angeles' };

  assert.deepEqual(listMonthDays({ ...options, recurrence: 'FREQ=WEEKLY;BYDAY=MO;COUNT=3' }), [
    '02-01',
    '02-08',
    '02-15',
  ]);
});

test('an exception date counts towards COUNT', () => {
  assert.deepEqual(listMonthDays({ recurrence: 'FREQ=DAILY;COUNT=3', exceptionDates: ['2027-01-09'] }), [
    '01-08',
    '01-10',
  ]);
});

const RULE_CASES = [
  ['2027-01-08', 'FREQ=DAILY;INTERVAL=3;UNTIL=20270114', ['01-08', '01-11', '01-14']],
  ['2027-01-08', 'FREQ=DAILY;UNTIL=20270109T150000Z', ['01-08', '01-09']],
  ['2027-01-08', 'FREQ=DAILY;UNTIL=20270109T145959Z', ['01-08']],
  ['2027-01-05', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=3', ['01-05', '01-10', '01-19']],
  ['2027-01-05', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=3;WKST=SU', ['01-05', '01-17', '01-19']],
  ['2027-01-31', 'FREQ=MONTHLY;COUNT=3', ['01-31', '03-31', '05-31']],
  ['2027-01-31', 'FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=4', ['01-31', '02-28', '03-31', '04-30']],
  ['2027-01-08', 'FREQ=MONTHLY;BYDAY=2FR,-1MO;COUNT=3', ['01-08', '01-25', '02-12']],
  ['2027-01-29', 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=3', ['01-29', '02-26', '03-31']],
  ['2020-11-26', 'FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', ['11-25']],
  ['2026-05-18', 'FREQ=YEARLY;BYDAY=20MO', ['05-17']],
  ['2024-02-29', 'FREQ=YEARLY', []],
  ['2026-01-30', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', []],
  ['2026-01-30', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=5', []],
];

for (const [date, recurrence, expectedMonthDays] of RULE_CASES) {
  test(`expands ${recurrence} from ${date}`, () => {
    assert.deepEqual(listMonthDays({ date, recurrence }), expectedMonthDays);
  });
}
