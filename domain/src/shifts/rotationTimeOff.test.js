import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TIME_ZONE } from '../../../test/support/clock.js';
import { buildShift } from '../../../test/support/records.js';
import {
  applyPlan,
  buildRotationRecords,
  formatShiftInitials,
  listOccurrencesOnDate,
  saveRotation,
} from '../../../test/support/shifts.js';
import { planTimeOff, planTimeOffDeletion } from '../pay/timeOffChanges.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { planRotationEnd } from './rotationChanges.js';

// DDNN---- from 4 January, so the week off holds the shifts of the 12th to the 15th.
const RECORDS = buildRotationRecords();
const WEEK_OFF = { kind: 'vacation', firstDate: '2027-01-11', lastDate: '2027-01-17', calendarId: 'work' };

const formatWeekOff = ({ events }) => formatShiftInitials(events, WEEK_OFF.firstDate, 7);
const findTimeOff = ({ events }) => events.find(({ timeOffKind }) => timeOffKind);
const listPaidDays = (records) =>
  findTimeOff(records).timeOffDetails.replacedShifts.map(({ date }) => Number(date.slice(8)));

function takeWeekOff(records, fields) {
  const draft = { timeOff: { ...WEEK_OFF, ...fields }, events: records.events, timeZone: TIME_ZONE };
  return applyPlan(records, (context) => planTimeOff(draft, context));
}

function deleteWeekOff(records) {
  const occurrence = { event: findTimeOff(records), date: WEEK_OFF.firstDate };
  return applyPlan(records, (context) =>
    planTimeOffDeletion({ occurrence, events: records.events }, context),
  );
}

function changeToLateShifts(records, fromDate) {
  return saveRotation(records, { shiftTemplateIds: ['late', 'late', null, null] }, { fromDate });
}

describe('a rotation added over time off', () => {
  const records = saveRotation(takeWeekOff({ events: [] }), {}, { resolution: 'replace' });

  test('has no shifts in it, also with Replace', () => {
    assert.equal(formatWeekOff(records), '-------');
  });

  test('gets those shifts when the time off is deleted', () => {
    assert.equal(formatWeekOff(deleteWeekOff(records)), '-DDNN--');
  });

  test('is not paid beside an overlapping shift that the time off had replaced', () => {
    const shift = buildShift({ date: '2027-01-12' });

    assert.deepEqual(listPaidDays(saveRotation(takeWeekOff({ events: [shift] }))), [12, 13, 14, 15]);
  });
});

describe('a pattern changed in the middle of time off', () => {
  const records = changeToLateShifts(takeWeekOff(RECORDS), '2027-01-13');

  test('has no shifts in it', () => {
    assert.equal(formatWeekOff(records), '-------');
  });

  test('applies from that date when the time off is deleted', () => {
    assert.equal(formatWeekOff(deleteWeekOff(records)), '-DL--LL');
  });
});

test('a day that is worked during time off takes the new pattern', () => {
  const keptShiftKeys = listOccurrencesOnDate(RECORDS.events, '2027-01-13').map(getOccurrenceKey);

  const records = changeToLateShifts(takeWeekOff(RECORDS, { keptShiftKeys }), '2027-01-08');

  assert.equal(formatWeekOff(records), '--L----');
});

test('time off pays no shifts after the end of their rotation', () => {
  const records = takeWeekOff(RECORDS);
  const input = { rotation: records.rotations[0], events: records.events, date: '2027-01-14' };

  assert.deepEqual(listPaidDays(applyPlan(records, (context) => planRotationEnd(input, context))), [12, 13]);
});
