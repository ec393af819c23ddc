import { buildSingleEvent, createShiftSpan } from '../events/eventSpans.js';
import { WORK_TYPE_ID } from '../records/builtInRecords.js';
import { getFirstOccurrence } from '../recurrence/expandEvents.js';
import { getDurationMinutes } from '../time/intervals.js';
import { getPaidMinutes, isNightShift } from './hours.js';

/** Returns the event fields that a shift takes from `template`. `createShiftSpan` gives its times. */
export function getTemplateFields({ id, label, breakMinutes, calendarId }) {
  return {
    typeId: WORK_TYPE_ID,
    calendarId,
    title: label,
    shiftLabel: label,
    breakMinutes,
    shiftTemplateId: id,
  };
}

/** Returns the occurrence of an unsaved shift on `date`; its event has no id. */
export function buildTemplateOccurrence({ template, date }, timeZone) {
  const event = buildSingleEvent(getTemplateFields(template), createShiftSpan(date, template, timeZone));
  return { ...getFirstOccurrence(event, timeZone), date };
}

/** Positions the template on a day without a clock change. */
function buildNominalOccurrence(template) {
  return buildTemplateOccurrence({ template, date: '2000-01-01' }, 'UTC');
}

export function isNightTemplate(template) {
  return isNightShift(buildNominalOccurrence(template));
}

export function getTemplateDurationMinutes(template) {
  return getDurationMinutes(buildNominalOccurrence(template));
}

export function getTemplatePaidMinutes(template) {
  return getPaidMinutes(buildNominalOccurrence(template));
}
