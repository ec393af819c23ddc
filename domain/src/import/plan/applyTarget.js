import { getEventSpan } from '../../events/eventSpans.js';
import { createTimeOffFields, findAbsenceKind } from '../absenceLabels.js';

const NON_WORK_FIELDS = {
  breakMinutes: null,
  shiftTemplateId: null,
  timeOffKind: null,
  timeOffDetails: null,
};

/** Calendar feeds list a day off as an all-day event, which as Work would mark a work day. */
export function isDayOffMarker(event, eventType) {
  return eventType.kind === 'work' && event.allDay && findAbsenceKind(event.title) === 'off';
}

function findTemplateByTimes(event, shiftTemplates) {
  if (event.allDay) return undefined;
  const { startTime, endTime } = getEventSpan(event);
  return shiftTemplates.find((template) => template.startTime === startTime && template.endTime === endTime);
}

/** Returns a parsed event as an event of the target. A shift with a template's times takes its colour. */
export function applyTarget(event, { calendarId, eventType }, shiftTemplates) {
  const fields = { ...event, calendarId, typeId: eventType.id };
  if (eventType.kind !== 'work')
    return { ...fields, ...NON_WORK_FIELDS, title: event.title || eventType.name };

  const timeOffKind = event.allDay && findAbsenceKind(event.title);
  if (timeOffKind) return { ...fields, ...createTimeOffFields(timeOffKind) };

  const template = findTemplateByTimes(event, shiftTemplates);
  const shiftLabel = event.title || (template?.label ?? null);
  const shiftTemplateId = event.shiftTemplateId ?? template?.id ?? null;
  return { ...fields, title: shiftLabel ?? eventType.name, shiftLabel, shiftTemplateId };
}
