import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { NOW, TODAY } from '../../../test/support/clock.js';
import {
  applyPlan,
  buildRotationRecords,
  buildTemplateShift,
  DAY_TEMPLATE,
  describeNotesOnDate,
  describeShiftsOnDate,
  formatShiftInitials,
  LATE_TEMPLATE,
  listOccurrencesOnDate,
} from '../../../test/support/shifts.js';
import { planOccurrenceDeletion } from '../events/occurrenceChanges.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { listTemplateShiftEdits, planTemplateShiftEdits } from './templateChanges.js';

const FUTURE_DATE = '2027-01-12';
const NEW_END = { endTime: '18:00' };

function buildChange(events, fields, previousTemplate = DAY_TEMPLATE) {
  return { template: { ...previousTemplate, ...fields }, previousTemplate, events, nowMs: NOW.getTime() };
}

function editTemplate(records, fields, previousTemplate) {
  const change = buildChange(records.events, fields, previousTemplate);
  return applyPlan(records, (context) => planTemplateShiftEdits(change, context));
}

/** Returns a future Day shift with `shiftFields` after the template has taken `templateFields`. */
function getEditedShift(templateFields, shiftFields) {
  const events = [buildTemplateShift(DAY_TEMPLATE, { date: FUTURE_DATE, ...shiftFields })];
  return editTemplate({ events }, templateFields).events[0];
}

describe('new times at 09:41', () => {
  for (const [description, template, date, expectedShift] of [
    ['leave a past shift', DAY_TEMPLATE, '2027-01-07', 'Day 07:00-19:00'],
    ['leave a shift that has started', DAY_TEMPLATE, TODAY, 'Day 07:00-19:00'],
    ['change a shift that starts later today', LATE_TEMPLATE, TODAY, 'Late 13:00-18:00'],
    ['change a future shift', DAY_TEMPLATE, FUTURE_DATE, 'Day 07:00-18:00'],
  ]) {
    test(description, () => {
      const { events } = editTemplate(
        { events: [buildTemplateShift(template, { date })] },
        NEW_END,
        template,
      );

      assert.deepEqual(describeShiftsOnDate(events, date), [expectedShift]);
    });
  }

  test("apply in the shift's own zone", () => {
    assert.equal(getEditedShift(NEW_END, { tz: 'Europe/London' }).end, '2027-01-12T18:00:00.000Z');
  });

  test('leave a break that was set on the shift', () => {
    assert.equal(getEditedShift(NEW_END, { breakMinutes: 60 }).breakMinutes, 60);
  });
});

describe('a future shift', () => {
  test('takes a new label as its title', () => {
    assert.equal(getEditedShift({ label: 'Long day' }).title, 'Long day');
  });

  test('keeps a title of its own under a new label', () => {
    const { title, shiftLabel } = getEditedShift({ label: 'Long day' }, { title: 'Cover for Sam' });

    assert.deepEqual([title, shiftLabel], ['Cover for Sam', 'Long day']);
  });

  test('takes a new break', () => {
    assert.equal(getEditedShift({ breakMinutes: 45 }).breakMinutes, 45);
  });

  test('takes a new calendar', () => {
    assert.equal(getEditedShift({ calendarId: 'cafe' }).calendarId, 'cafe');
  });

  test('needs no edit for a new colour', () => {
    const events = [buildTemplateShift(DAY_TEMPLATE, { date: FUTURE_DATE })];

    assert.deepEqual(listTemplateShiftEdits(buildChange(events, { color: '#D32F2F' })), []);
  });
});

describe('a rotation that uses the template', () => {
  const records = buildRotationRecords();
  const getShift = (date) => listOccurrencesOnDate(records.events, date)[0];

  test('changes only the future shifts of that template', () => {
    const { events } = editTemplate(records, NEW_END);

    assert.deepEqual(
      ['2027-01-05', '2027-01-12', '2027-01-21', '2027-01-22'].flatMap((date) =>
        describeShiftsOnDate(events, date),
      ),
      ['Day 07:00-19:00', 'Day 07:00-18:00', 'Day 07:00-18:00', 'Night 19:00-07:00'],
    );
  });

  test('keeps past and future notes', () => {
    const dates = ['2027-01-04', '2027-01-12', '2027-01-20'];
    const notes = dates.map((date) => ({ id: getOccurrenceKey(getShift(date)), text: date }));

    const editedRecords = editTemplate({ ...records, notes }, NEW_END);

    assert.deepEqual(
      dates.flatMap((date) => describeNotesOnDate(editedRecords, date)),
      ['Day: 2027-01-04', 'Day: 2027-01-12', 'Day: 2027-01-20'],
    );
  });

  test('restores no removed shift', () => {
    const reducedRecords = applyPlan(records, (context) =>
      ['2027-01-12', '2027-01-21'].flatMap((date) => planOccurrenceDeletion(getShift(date), context)),
    );

    assert.equal(
      formatShiftInitials(editTemplate(reducedRecords, NEW_END).events, FUTURE_DATE, 18),
      '-DNN----D-NN----DD',
    );
  });

  test('stays in its own calendar', () => {
    assert.deepEqual(editTemplate(records, { calendarId: 'cafe' }).events, records.events);
  });
});
