import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildEvent } from '../../../test/support/records.js';
import { BUILT_IN_RECORDS } from '../records/builtInRecords.js';
import { filterVisibleEvents, getCalendarIdForType, getDefaultCalendar } from './classification.js';

const { calendars } = BUILT_IN_RECORDS;

test('an event of a disabled type is hidden', () => {
  assert.deepEqual(filterVisibleEvents([buildEvent()], [{ id: 'personal', enabled: false }]), []);
});

test('an event whose type was deleted stays visible', () => {
  const events = [buildEvent({ typeId: 'deleted-type' })];

  assert.deepEqual(filterVisibleEvents(events, [{ id: 'personal', enabled: false }]), events);
});

test('the type decides the calendar of a new event', () => {
  const eventTypes = [
    { kind: 'work' },
    { kind: 'custom', isHabit: true },
    { kind: 'custom', isHabit: false },
  ];

  assert.deepEqual(
    eventTypes.map((eventType) => getCalendarIdForType(eventType, calendars)),
    ['work', 'habits', 'personal'],
  );
});

test('the later of two default calendars is the default', () => {
  const familyCalendar = { id: 'family', isDefault: true, updatedAt: '2027-01-01T00:00:00.000Z' };

  assert.equal(getDefaultCalendar([...calendars, familyCalendar]), familyCalendar);
});
