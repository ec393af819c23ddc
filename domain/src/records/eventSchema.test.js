import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildEvent } from '../../../test/support/records.js';
import { eventSchema } from './eventSchema.js';

const EVENT = buildEvent();

function listInvalidFields(fields) {
  return eventSchema.safeParse({ ...EVENT, ...fields }).error?.issues.map(({ path }) => path[0]) ?? [];
}

test('a title of 80 emoji is valid', () => {
  assert.deepEqual(listInvalidFields({ title: '🌙'.repeat(80) }), []);
});

test('a note is dropped', () => {
  assert.deepEqual(eventSchema.parse({ ...EVENT, note: 'Private' }), EVENT);
});

test('an instant is normalized to milliseconds', () => {
  assert.equal(
    eventSchema.parse({ ...EVENT, updatedAt: '2027-01-08T10:00:00Z' }).updatedAt,
    '2027-01-08T10:00:00.000Z',
  );
});

const INVALID_CASES = [
  ['a title of 81 characters', 'title', { title: 'a'.repeat(81) }],
  ['a title with U+0000', 'title', { title: 'a\0' }],
  ['a title with a lone surrogate', 'title', { title: 'a\uD83C' }],
  ['an end equal to the start', 'end', { end: EVENT.start }],
  ['a duration above 24 hours', 'end', { end: '2027-01-09T15:01:00.000Z' }],
  [
    '25 wall hours across the spring clock change',
    'end',
    { start: '2027-03-13T12:00:00Z', end: '2027-03-14T12:00:00Z' },
  ],
  ['instants in an all-day event', 'start', { allDay: true }],
  ['a nonexistent date', 'start', { allDay: true, start: '2027-02-30', end: '2027-03-05' }],
  ['a year before 1900', 'start', { allDay: true, start: '1899-12-31', end: '1900-01-01' }],
  ['a year after 2200', 'end', { allDay: true, start: '2200-12-31', end: '2201-01-02' }],
  ['an unknown zone', 'tz', { tz: 'Mars/Olympus' }],
  ['an unsupported rule', 'recurrence', { recurrence: 'FREQ=HOURLY' }],
];

for (const [description, expectedField, fields] of INVALID_CASES) {
  test(`rejects ${description}`, () => {
    assert.deepEqual(listInvalidFields(fields), [expectedField]);
  });
}
