// A draft is `{ rotation, templates, events, today, timeZone, resolution? }`. `events` holds at
// least all series and the single events from the first affected date on. A change to a stored
// rotation adds `previousRotation` and `fromDate`, the first date that takes the new pattern.
import { expandEvents } from '../recurrence/expandEvents.js';
import { addDaysToDate, listDates } from '../time/dates.js';
import { getWindow } from '../time/zones.js';
import { findShiftConflicts, isWorkOccurrence } from './conflicts.js';
import { getLaterDate, getSplitDate } from './rotationDates.js';
import { buildRotationEvents, classifyRotationEvents, excludeShiftDates } from './rotationEvents.js';

const CONFLICT_HORIZON_DAYS = 366;

function listTimeOffDates(events) {
  return events
    .filter(({ timeOffKind, allDay }) => timeOffKind && allDay)
    .flatMap(({ start, end }) => listDates(start, end));
}

/**
 * Returns what saving `draft` would do, before its conflicts are resolved:
 * - `newEvents`, which leave out time off and overridden dates;
 * - `replacedEvents`, which end before `splitDate`;
 * - `conflicts` up to 12 months after today or the first new shift, whichever is later;
 * - `isOccurrenceKept`, which is false for the stored occurrences that the new events supersede.
 */
export function previewRotation(draft, createId) {
  const { rotation, templates, events = [], today = rotation.firstDate, timeZone } = draft;
  const splitDate = getSplitDate(draft);
  const startDate = getLaterDate(splitDate, rotation.firstDate);
  const { patternEvents, overriddenDates } = classifyRotationEvents(rotation.id, events);
  const newEvents = excludeShiftDates(
    buildRotationEvents({ rotation, templates, timeZone, startDate }, createId),
    [...overriddenDates, ...listTimeOffDates(events)].filter((date) => date >= startDate),
  );

  const replacedEventIds = new Set(patternEvents.map(({ id }) => id));
  const isOccurrenceKept = ({ event, date }) => date < splitDate || !replacedEventIds.has(event.id);

  const endDate = addDaysToDate(getLaterDate(startDate, today), CONFLICT_HORIZON_DAYS);
  const window = getWindow({ startDate, endDate }, timeZone);
  const workEvents = events.filter((event) => isWorkOccurrence({ event }));
  const keptOccurrences = expandEvents(workEvents, window).filter(isOccurrenceKept);
  const conflicts = findShiftConflicts(expandEvents(newEvents, window), keptOccurrences);
  return { newEvents, replacedEvents: patternEvents, splitDate, conflicts, isOccurrenceKept };
}
