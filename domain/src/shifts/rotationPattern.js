// A pattern has one item per day of a rotation: a template, or `null` for a day off.
import { getEventSpan } from '../events/eventSpans.js';
import { getTemplatePaidMinutes } from './templates.js';

/** An id that none of `templates` has is a day off. */
export function getRotationPattern(shiftTemplateIds, templates) {
  return shiftTemplateIds.map((templateId) => templates.find(({ id }) => id === templateId) ?? null);
}

/** Rebuilds, from the rotation's series, each template that it uses and that `templates` lack. */
export function recoverDeletedTemplates(rotation, templates, events) {
  const deletedIds = [...new Set(rotation.shiftTemplateIds)].filter(
    (templateId) => templateId && !templates.some(({ id }) => id === templateId),
  );
  return deletedIds.flatMap((id) => {
    const [latestSeries] = events
      .filter((event) => event.recurrence && event.rotationId === rotation.id && event.shiftTemplateId === id)
      .sort((first, second) => Date.parse(second.start) - Date.parse(first.start));
    if (!latestSeries) return [];
    const { title, shiftLabel, breakMinutes, calendarId } = latestSeries;
    const { startTime, endTime } = getEventSpan(latestSeries);
    return [{ id, label: shiftLabel ?? title, startTime, endTime, breakMinutes, color: null, calendarId }];
  });
}

/** Returns the paid minutes of an average week, ignoring clock changes. */
export function getAverageWeeklyMinutes(pattern) {
  const paidMinutes = pattern.filter(Boolean).map(getTemplatePaidMinutes);
  return (paidMinutes.reduce((sum, minutes) => sum + minutes, 0) * 7) / pattern.length;
}

/** Returns the index of the first day whose shift runs into the next day's, or -1. The pattern wraps. */
export function findPatternOverlapIndex(pattern) {
  return pattern.findIndex((template, index) => {
    const nextTemplate = pattern[(index + 1) % pattern.length];
    const endsNextDay = template && template.endTime <= template.startTime;
    return endsNextDay && nextTemplate && template.endTime > nextTemplate.startTime;
  });
}
