// Builders for the tests of templates, bulk shifts and rotations.
import { BUILT_IN_RECORDS, getZonedTime, listDates, addDaysToDate, planRotationSave } from '@daymoon/domain';

import { applyChanges } from './applyChanges.js';
import { TIME_ZONE } from './clock.js';
import { createTestId, expandDateRange } from './records.js';

export const TEMPLATES = BUILT_IN_RECORDS.shiftTemplates;
export const [DAY_TEMPLATE, LATE_TEMPLATE, NIGHT_TEMPLATE] = TEMPLATES;

export function buildTemplate(fields) {
  return { ...DAY_TEMPLATE, id: createTestId(), ...fields };
}

/** Runs `plan(context)` on `{ events, notes, rotations }` and returns the resulting records. */
export function applyPlan({ events = [], notes = [], rotations = [] }, plan) {
  const changes = plan({ notesById: new Map(notes.map((note) => [note.id, note])), createId: createTestId });
  return {
    events: applyChanges('events', events, changes),
    notes: applyChanges('notes', notes, changes),
    rotations: applyChanges('rotations', rotations, changes),
  };
}

/** Builds a rotation: by default 2 days, 2 nights and 4 off from Monday 4 January 2027. */
export function buildRotation(fields) {
  return {
    id: createTestId(),
    name: '2 days, 2 nights, 4 off',
    calendarId: 'work',
    shiftTemplateIds: ['day', 'day', 'night', 'night', null, null, null, null],
    firstDate: '2027-01-04',
    lastDate: null,
    ...fields,
  };
}

/** Returns `{ events, notes, rotations }` for a saved rotation. */
export function buildRotationRecords(fields, templates = TEMPLATES) {
  const draft = { rotation: buildRotation(fields), templates, timeZone: TIME_ZONE };
  return applyPlan({}, (context) => planRotationSave(draft, context));
}

export function listOccurrencesOnDate(events, date) {
  return expandDateRange(events, date, addDaysToDate(date, 1)).filter(
    (occurrence) => occurrence.date === date,
  );
}

/** Returns "Day 07:00-19:00" for each timed event that starts on `date`. */
export function describeShiftsOnDate(events, date) {
  return listOccurrencesOnDate(events, date)
    .filter(({ event }) => !event.allDay)
    .map(
      ({ event, startMs, endMs }) =>
        `${event.title} ${getZonedTime(startMs, TIME_ZONE)}-${getZonedTime(endMs, TIME_ZONE)}`,
    );
}

/** Returns the initial of each shift in `dayCount` days, and `-` for a day without one: "DDNN----". */
export function formatShiftInitials(events, startDate, dayCount) {
  const getInitials = (date) => describeShiftsOnDate(events, date).map((text) => text[0]);
  return listDates(startDate, addDaysToDate(startDate, dayCount))
    .map((date) => getInitials(date).join('') || '-')
    .join('');
}
