import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildShift, createTestId } from '../../../test/support/records.js';
import {
  buildRotationDraft,
  buildRotationRecords,
  buildTemplate,
  describeShiftsOnDate,
  formatShiftInitials,
  listOccurrencesOnDate,
  saveRotation,
} from '../../../test/support/shifts.js';
import { listDates } from '../time/dates.js';
import { getPaidMinutes } from './hours.js';
import { previewRotation } from './rotationPreview.js';

test('each working day is a daily series that carries the rotation and its calendar', () => {
  const { events } = buildRotationRecords({ id: 'rotation', calendarId: 'agency' });

  assert.deepEqual(
    events.map(({ recurrence, rotationId, calendarId }) => [recurrence, rotationId, calendarId]),
    Array(4).fill(['FREQ=DAILY;INTERVAL=8', 'rotation', 'agency']),
  );
});

test('shifts run from the first date to the inclusive last date', () => {
  const { events } = buildRotationRecords({ lastDate: '2027-01-14' });

  assert.equal(formatShiftInitials(events, '2026-12-27', 32), '--------DDNN----DDN-------------');
});

test('a rotation can end before its pattern has run once', () => {
  const { events } = buildRotationRecords({ lastDate: '2027-01-04' });

  assert.equal(formatShiftInitials(events, '2027-01-04', 9), 'D--------');
});

describe('across both clock changes', () => {
  test('every shift of the year keeps its clock times', () => {
    const { events } = buildRotationRecords({ shiftTemplateIds: ['night', 'day'], firstDate: '2027-01-02' });

    const shifts = listDates('2027-01-02', '2028-01-01').flatMap((date) =>
      describeShiftsOnDate(events, date),
    );

    assert.deepEqual(shifts, Array(182).fill(['Night 19:00-07:00', 'Day 07:00-19:00']).flat());
  });

  test('the two affected nights count their elapsed time', () => {
    const { events } = buildRotationRecords({ shiftTemplateIds: ['night', null], firstDate: '2027-01-02' });
    const getPaidHours = (date) => getPaidMinutes(listOccurrencesOnDate(events, date)[0]) / 60;

    assert.deepEqual(['2027-03-13', '2027-11-06'].map(getPaidHours), [10.5, 12.5]);
  });

  for (const { firstDate, startTime, endTime } of [
    { firstDate: '2027-03-13', startTime: '07:00', endTime: '07:00' },
    { firstDate: '2027-03-13', startTime: '18:00', endTime: '02:30' },
    { firstDate: '2027-03-14', startTime: '02:30', endTime: '10:30' },
    { firstDate: '2027-11-06', startTime: '07:00', endTime: '07:00' },
    { firstDate: '2027-11-07', startTime: '01:30', endTime: '09:30' },
  ]) {
    test(`a first shift of ${startTime} to ${endTime} on ${firstDate} does not move the later ones`, () => {
      const template = buildTemplate({ startTime, endTime });

      const { events } = buildRotationRecords({ shiftTemplateIds: [template.id, template.id], firstDate }, [
        template,
      ]);

      const shifts = ['2027-12-01', '2027-12-02'].flatMap((date) => describeShiftsOnDate(events, date));
      assert.deepEqual(shifts, Array(2).fill(`Day ${startTime}-${endTime}`));
    });
  }
});

describe('a new rotation over existing events', () => {
  const buildTraining = (options) =>
    buildShift({ title: 'Training', startTime: '09:00', endTime: '17:00', ...options });
  const formatSavedShifts = (events, resolution) =>
    formatShiftInitials(saveRotation({ events }, {}, { resolution }).events, '2027-01-04', 16);

  test('Skip leaves the overlapped shift', () => {
    assert.equal(formatSavedShifts([buildTraining({ date: '2027-01-12' })], 'skip'), 'DDNN----TDNN----');
  });

  test('Replace removes the overlapped shift', () => {
    assert.equal(formatSavedShifts([buildTraining({ date: '2027-01-12' })], 'replace'), 'DDNN----DDNN----');
  });

  test('Replace takes only the overlapped occurrences from a series', () => {
    const mondays = buildTraining({ date: '2027-01-04', recurrence: 'FREQ=WEEKLY' });

    assert.equal(formatSavedShifts([mondays], 'replace'), 'DDNN---TDDNN--T-');
  });

  test('conflicts cover the next 12 months', () => {
    const events = ['2028-01-08', '2028-01-09'].map((date) => buildTraining({ date }));
    const draft = buildRotationDraft(
      { events },
      { shiftTemplateIds: ['day', 'day'], firstDate: '2026-06-01' },
    );

    const { conflicts } = previewRotation(draft, createTestId);

    assert.deepEqual(
      conflicts.map(({ shift }) => shift.date),
      ['2028-01-08'],
    );
  });
});
