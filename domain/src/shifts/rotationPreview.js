// A draft is `{ rotation, templates, events, today, timeZone, resolution? }`. `events` holds at
// least all series and the single events from the first affected date on. A change to a stored
// rotation adds `previousRotation` and `fromDate`, the first date that takes the new pattern.
import { expandEvents } from '../recurrence/expandEvents.js';
import { addDaysToDate } from '../time/dates.js';
import { getWindow } from '../time/zones.js';
import { findShiftConflicts, isWorkOccurrence } from './conflicts.js';
import { getLaterDate, getSplitDate } from './rotationDates.js';
import { buildRotationEvents, classifyRotationEvents, excludeShiftDates } from './rotationEvents.js';
import { isTimeOffRange, listShiftsInTimeOff } from './rotationTimeOff.js';

const CONFLICT_HORIZON_DAYS = 366;

/**
 * Returns what saving `draft` would do, before its conflicts are resolved:
 * - `newEvents`, which leave out overridden dates and the `timeOffShifts`;
 * - `patternEvents` and `timeOffCopyIds`, the stored shifts that end before `splitDate`;
 * - `conflicts` up to 12 months after today or the first new shift, whichever is later;
 * - `isOccurrenceKept`, which is false for the stored occurrences that the new events supersede.
 */
export function previewRotation(draft, createId) {
  const { rotation, templates, events, today } = draft;
  const splitDate = getSplitDate(draft);
  const startDate = getLaterDate(splitDate, rotation.firstDate);
  const { patternEvents, timeOffCopyIds, overriddenDates } = classifyRotationEvents(rotation.id, events);
  // A change made while travelling must not move the rotation to another zone.
  const timeZone = patternEvents[0]?.tz ?? draft.timeZone;
  const plannedEvents = excludeShiftDates(
    buildRotationEvents({ rotation, templates, timeZone, startDate }, createId),
    overriddenDates.filter((date) => date >= startDate),
  );

  // Time off from another job can leave this rotation's shifts in place.
  const workedDates = listShiftsInTimeOff(patternEvents, events).map(({ date }) => date);
  const timeOffShifts = listShiftsInTimeOff(plannedEvents, events).filter(
    ({ date }) => !workedDates.includes(date),
  );
  const newEvents = excludeShiftDates(
    plannedEvents,
    timeOffShifts.map(({ date }) => date),
  );

  const patternEventIds = new Set(patternEvents.map(({ id }) => id));
  const isOccurrenceKept = ({ event, date }) => date < splitDate || !patternEventIds.has(event.id);

  const endDate = addDaysToDate(getLaterDate(startDate, today), CONFLICT_HORIZON_DAYS);
  const window = getWindow({ startDate, endDate }, timeZone);
  const workEvents = events.filter((event) => isWorkOccurrence({ event }) && !isTimeOffRange(event));
  const keptOccurrences = expandEvents(workEvents, window).filter(isOccurrenceKept);
  const conflicts = findShiftConflicts(expandEvents(newEvents, window), keptOccurrences);
  return { newEvents, timeOffShifts, patternEvents, timeOffCopyIds, splitDate, conflicts, isOccurrenceKept };
}
