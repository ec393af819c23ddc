import { isShift } from '../events/classification.js';
import { createShiftSpan, getEventSpan } from '../events/eventSpans.js';
import { addDaysToDate } from '../time/dates.js';
import { getZonedDate, getZonedTime } from '../time/zones.js';
import { findNextDate, planEditFromOccurrence } from './futureShifts.js';

/** Returns the date of the event's first shift that starts after `nowMs`, or `undefined`. */
function findFutureDate(event, nowMs) {
  const today = getZonedDate(nowMs, event.tz);
  const hasStartTimePassed = getEventSpan(event).startTime <= getZonedTime(nowMs, event.tz);
  return findNextDate(event, hasStartTimePassed ? addDaysToDate(today, 1) : today);
}

/** Passes on only what changed in the template. A custom title stays, and so does a rotation's calendar. */
function buildShiftEdit({ event, date }, template, previousTemplate) {
  const hasChanged = (field) => template[field] !== previousTemplate[field];
  const fields = {};
  if (hasChanged('label')) fields.shiftLabel = template.label;
  if (hasChanged('label') && event.title === event.shiftLabel) fields.title = template.label;
  if (hasChanged('breakMinutes')) fields.breakMinutes = template.breakMinutes;
  if (hasChanged('calendarId') && !event.rotationId) fields.calendarId = template.calendarId;
  const hasNewTimes = !event.allDay && (hasChanged('startTime') || hasChanged('endTime'));
  return { fields, span: hasNewTimes ? createShiftSpan(date, template, event.tz) : undefined };
}

/** Lists `{ occurrence, edit }` for each event whose future shifts the template's change would alter. */
export function listTemplateShiftEdits({ template, previousTemplate, events, nowMs }) {
  return events
    .filter((event) => event.shiftTemplateId === template.id && isShift(event))
    .map((event) => ({ event, date: findFutureDate(event, nowMs) }))
    .filter(({ date }) => date)
    .map((occurrence) => ({ occurrence, edit: buildShiftEdit(occurrence, template, previousTemplate) }))
    .filter(({ edit }) => edit.span || Object.keys(edit.fields).length > 0);
}

/** Applies a template's change to the shifts made from it that start after `nowMs`. */
export function planTemplateShiftEdits(templateChange, context) {
  return listTemplateShiftEdits(templateChange).flatMap(({ occurrence, edit }) =>
    planEditFromOccurrence(occurrence, edit, context),
  );
}
