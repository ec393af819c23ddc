import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildReplacedShift, buildShift } from '../support/records.js';
import { editRecord, getBuiltInRecord } from '../support/server/createTestClient.js';

const WORK_CALENDAR = getBuiltInRecord('calendars', 'work');
const WORK_TYPE = getBuiltInRecord('eventTypes', 'work');

const SHIFT = buildShift({
  id: 'shift',
  breakMinutes: 30,
  shiftTemplateId: 'day',
  rotationId: 'rotation',
  payMultiplier: 2,
  importKey: 'imported',
});

const EXPECTED_BUSY_EVENT = {
  id: 'shift',
  calendarId: 'work',
  typeId: 'work',
  allDay: false,
  start: '2027-01-08T12:00:00.000Z',
  end: '2027-01-09T00:00:00.000Z',
  tz: 'America/New_York',
  recurrence: null,
  recurrenceParentId: null,
  exceptionDates: [],
  isBusy: true,
};

const TIME_OFF = buildShift({
  allDay: true,
  title: 'Sick day',
  shiftLabel: 'Sick',
  timeOffKind: 'sick',
  timeOffDetails: { isPaid: true, replacedShifts: [buildReplacedShift({ payMultiplier: 2 })] },
});

export function defineSharedContentTests(api) {
  /** Uploads `batch` as an owner and returns what the recipient of the Work calendar receives. */
  async function shareBatch(batch, detailLevel) {
    const { owner, recipient } = await api.createShare({ detailLevel });
    assert.deepEqual(await owner.uploadBatch(batch), []);
    return recipient.fetchSharedCalendar();
  }

  test('an event has only the allowlisted fields', async () => {
    const { events } = await shareBatch({ events: [{ ...SHIFT, note: 'Private' }] });

    assert.deepEqual(events, [{ ...EXPECTED_BUSY_EVENT, title: 'Day', shiftLabel: 'Day' }]);
  });

  test('the calendar has no pay rules', async () => {
    const payRules = { currency: 'USD', hourlyRateMinorUnits: 2000 };

    const { calendar } = await shareBatch({ calendars: [editRecord(WORK_CALENDAR, { payRules })] });

    assert.deepEqual(calendar, { id: 'work', name: 'Work', color: WORK_CALENDAR.color });
  });

  test('returns only the types that the returned events use', async () => {
    const laterEvent = buildShift({ date: '2027-06-01', typeId: 'personal' });

    const { eventTypes } = await shareBatch({ events: [SHIFT, laterEvent] });

    assert.deepEqual(eventTypes, [
      { id: 'work', kind: 'work', name: 'Work', color: WORK_TYPE.color, icon: WORK_TYPE.icon },
    ]);
  });

  test('the busy level removes titles and labels', async () => {
    assert.deepEqual((await shareBatch({ events: [SHIFT] }, 'busy')).events, [EXPECTED_BUSY_EVENT]);
  });

  test('the busy level removes type names and icons', async () => {
    const { eventTypes } = await shareBatch({ events: [SHIFT] }, 'busy');

    assert.deepEqual(eventTypes, [{ id: 'work', kind: 'work', color: WORK_TYPE.color }]);
  });

  test('time off has the title "Time off", no label and is not busy', async () => {
    const [{ title, shiftLabel, isBusy }] = (await shareBatch({ events: [TIME_OFF] })).events;

    assert.deepEqual({ title, shiftLabel, isBusy }, { title: 'Time off', shiftLabel: null, isBusy: false });
  });

  test('time off reveals neither its kind nor its pay', async () => {
    assert.doesNotMatch(
      JSON.stringify(await shareBatch({ events: [TIME_OFF] })),
      /sick|timeOff|paid|pay|replaced/i,
    );
  });

  for (const [description, batch, detailLevel] of [
    ['a deleted event', { events: [{ ...SHIFT, deleted: true }] }],
    ['an event of another calendar', { events: [{ ...SHIFT, calendarId: 'personal' }] }],
    [
      'an event of a disabled type',
      { events: [SHIFT], eventTypes: [editRecord(WORK_TYPE, { enabled: false })] },
    ],
    [
      'an event of a deleted type',
      { events: [SHIFT], eventTypes: [editRecord(WORK_TYPE, { deleted: true })] },
    ],
    ['an event that is not busy at the busy level', { events: [{ ...SHIFT, isBusy: false }] }, 'busy'],
    ['time off at the busy level', { events: [TIME_OFF] }, 'busy'],
  ]) {
    test(`reveals nothing of ${description}`, async () => {
      const { calendar, ...content } = await shareBatch(batch, detailLevel);

      assert.deepEqual(content, { eventTypes: [], events: [], lastEventDate: null });
    });
  }

  test('hides the events of a type that became a health type', async () => {
    const { owner, recipient } = await api.createShare();
    await owner.uploadBatch({ events: [SHIFT] });

    await owner.uploadBatch({ eventTypes: [editRecord(WORK_TYPE, { kind: 'period' })] });

    assert.deepEqual((await recipient.fetchSharedCalendar()).events, []);
  });

  for (const path of ['/sync', '/export']) {
    test(`${path} gives a recipient none of the owner's records`, async () => {
      const { owner, recipient } = await api.createShare();
      await owner.uploadBatch({ events: [SHIFT] });

      const { body } = await recipient.sendRequest('GET', path);

      assert.deepEqual([...body.calendars, ...body.eventTypes, ...body.events], []);
    });
  }
}
