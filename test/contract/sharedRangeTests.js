import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDaysToDate, getZonedDate, MAX_DATE } from '@daymoon/domain';

import { buildShift } from '../support/records.js';

// Each case is a description, the options of a shift, and whether January 2027 includes it.
const RANGE_CASES = [
  [
    'a night shift that ends in the range',
    { date: '2026-12-31', startTime: '19:00', endTime: '07:00' },
    true,
  ],
  ['a shift on the last date', { date: '2027-01-31' }, true],
  ['a shift before the range', { date: '2026-12-29' }, false],
  ['a shift after the range', { date: '2027-02-02' }, false],
  ['an all-day event that spans the range', { date: '2026-11-01', allDay: true, dayCount: 200 }, true],
  ['an all-day event that ends at the start of the range', { date: '2026-12-31', allDay: true }, false],
  ['an endless series from 2017', { date: '2017-01-02', recurrence: 'FREQ=WEEKLY' }, true],
  ['a series whose COUNT reaches the range', { date: '2026-12-01', recurrence: 'FREQ=DAILY;COUNT=32' }, true],
  ['a series whose COUNT ends earlier', { date: '2026-12-01', recurrence: 'FREQ=DAILY;COUNT=20' }, false],
  ['a series whose UNTIL is earlier', { date: '2026-01-01', recurrence: 'FREQ=DAILY;UNTIL=20261201' }, false],
  ['a series that starts later', { date: '2027-03-01', recurrence: 'FREQ=DAILY' }, false],
];

export function defineSharedRangeTests(api) {
  async function shareEvents(events, query) {
    const { owner, recipient } = await api.createShare();
    assert.deepEqual(await owner.uploadBatch({ events }), []);
    return recipient.fetchSharedCalendar(query);
  }

  for (const [description, options, isIncluded] of RANGE_CASES) {
    test(`${isIncluded ? 'includes' : 'excludes'} ${description}`, async () => {
      const { events } = await shareEvents([buildShift(options)], 'from=2027-01-01&to=2027-01-31');

      assert.equal(events.length, isIncluded ? 1 : 0);
    });
  }

  test('the default range is last month to next month', async () => {
    const today = getZonedDate(Date.now(), 'UTC');
    const shifts = [-70, -25, 25, 70].map((dayOffset) =>
      buildShift({ id: String(dayOffset), date: addDaysToDate(today, dayOffset) }),
    );

    const { events } = await shareEvents(shifts, '');

    assert.deepEqual(
      events.map(({ id }) => id),
      ['-25', '25'],
    );
  });

  for (const [query, expectedStatus] of [
    ['from=2027-01-01&to=2027-04-11', 200],
    ['from=2027-01-01&to=2027-04-12', 400],
    ['from=2027-01-02&to=2027-01-01', 400],
    ['from=2027-02-30&to=2027-03-05', 400],
    ['from=2200-12-31', 200],
    ['to=1900-01-01', 200],
  ]) {
    test(`responds ${expectedStatus} to ${query}`, async () => {
      const { recipient } = await api.createShare();

      assert.equal(
        (await recipient.sendRequest('GET', `/shared/work/events?${query}`)).status,
        expectedStatus,
      );
    });
  }

  test('lastEventDate is that of the last event, also outside the range', async () => {
    const events = ['2027-01-10', '2027-09-20', '2027-03-15'].map((date) => buildShift({ date }));

    assert.equal((await shareEvents(events)).lastEventDate, '2027-09-20');
  });

  test('lastEventDate is MAX_DATE for an endless series', async () => {
    assert.equal((await shareEvents([buildShift({ recurrence: 'FREQ=WEEKLY' })])).lastEventDate, MAX_DATE);
  });
}
