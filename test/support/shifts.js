// Builders for the tests of templates, bulk shifts, rotations and swaps.
import {
  addDaysToDate,
  BUILT_IN_RECORDS,
  getNoteText,
  getTemplateFields,
  getZonedTime,
  listDates,
  planRotationSave,
} from '@daymoon/domain';

import { applyChanges } from './applyChanges.js';
import { TIME_ZONE, TODAY } from './clock.js';
import { buildShift, createTestId, expandDateRange } from './records.js';

export const TEMPLATES = BUILT_IN_RECORDS.shiftTemplates;
export const [DAY_TEMPLATE, LATE_TEMPLATE, NIGHT_TEMPLATE] = TEMPLATES;

export function buildTemplate(fields) {
  return { ...DAY_TEMPLATE, id: createTestId(), ...fields };
}

/** Builds a shift made from `template`. `options` are those of `buildShift`. */
export function buildTemplateShift(template, options) {
  const { startTime, endTime } = template;
  return buildShift({ ...getTemplateFields(template), startTime, endTime, ...options });
}

function indexNotes(notes) {
  return new Map(notes.map((note) => [note.id, note]));
}

/** Runs `plan(context)` on `{ events, notes, rotations }` and returns the resulting records. */
export function applyPlan({ events = [], notes = [], rotations = [] }, plan) {
  const changes = plan({ notesById: indexNotes(notes), createId: createTestId });
  return {
    events: applyChanges('events', events, changes),
    notes: applyChanges('notes', notes, changes),
    rotations: applyChanges('rotations', rotations, changes),
  };
}

/** Builds a rotation: by default 2 days, 2 nights and 4 off from Monday 4 January 2027. */
function buildRotation(fields) {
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

/** Builds the draft that gives the first rotation of `records` these `fields`, or that adds a rotation. */
export function buildRotationDraft({ events = [], rotations = [] }, fields, options) {
  const [previousRotation] = rotations;
  const rotation = buildRotation({ ...previousRotation, ...fields });
  return {
    rotation,
    previousRotation,
    events,
    templates: TEMPLATES,
    today: TODAY,
    timeZone: TIME_ZONE,
    ...options,
  };
}

/** Returns `records` after saving the draft of `buildRotationDraft`. */
export function saveRotation(records, fields, options) {
  return applyPlan(records, (context) =>
    planRotationSave(buildRotationDraft(records, fields, options), context),
  );
}

/** Returns `{ events, notes, rotations }` for a saved rotation. */
export function buildRotationRecords(fields, templates = TEMPLATES) {
  return saveRotation({}, fields, { templates });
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

/** Returns "Day: Bring lunch" for each event with a note that starts on `date`. */
export function describeNotesOnDate({ events, notes }, date) {
  return listOccurrencesOnDate(events, date).flatMap((occurrence) => {
    const text = getNoteText(indexNotes(notes), occurrence);
    return text ? [`${occurrence.event.title}: ${text}`] : [];
  });
}

/** Returns the initial of each shift in `dayCount` days, and `-` for a day without one: "DDNN----". */
export function formatShiftInitials(events, startDate, dayCount) {
  const getInitials = (date) => describeShiftsOnDate(events, date).map((text) => text[0]);
  return listDates(startDate, addDaysToDate(startDate, dayCount))
    .map((date) => getInitials(date).join('') || '-')
    .join('');
}
