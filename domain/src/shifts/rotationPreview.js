// A draft is `{ rotation, templates, events, today, timeZone, resolution? }`. `events` holds at
// least all series and the single events from the first affected date on. A change to a stored
// rotation adds `previousRotation` and `fromDate`, the first date that takes the new pattern.
import { expandEvents } from '../recurrence/expandEvents.js';
import { addDaysToDate, listDates, MAX_DATE } from '../time/dates.js';
import { getWindow, getZonedDate } from '../time/zones.js';
import { findShiftConflicts, isWorkOccurrence } from './conflicts.js';
import { buildRotationEvents, classifyRotationEvents, excludeShiftDates } from './rotationEvents.js';

const CONFLICT_HORIZON_DAYS = 366;

const getEarlierDate = (first, second) => (first < second ? first : second);
const getLaterDate = (first, second) => (first > second ? first : second);
const getEndDate = ({ lastDate }) => addDaysToDate(lastDate ?? MAX_DATE, 1);

/** True when the change needs new shifts; a new name or last date alone does not. */
export function hasPatternChanged(rotation, previousRotation) {
  return (
    rotation.firstDate !== previousRotation.firstDate ||
    rotation.calendarId !== previousRotation.calendarId ||
    rotation.shiftTemplateIds.join() !== previousRotation.shiftTemplateIds.join()
  );
}

/** Returns today, or tomorrow if today's shift of the rotation has already started. */
export function getFirstUnworkedDate({ rotationId, events, nowMs, timeZone }) {
  const today = getZonedDate(nowMs, timeZone);
  const tomorrow = addDaysToDate(today, 1);
  const shifts = expandEvents(
    events.filter((event) => event.rotationId === rotationId),
    getWindow({ startDate: today, endDate: tomorrow }, timeZone),
  );
  return shifts.some(({ date, startMs }) => date === today && startMs <= nowMs) ? tomorrow : today;
}

/** Returns the date from which the stored shifts give way to the draft's. */
function getSplitDate({ rotation, previousRotation, fromDate }) {
  if (!previousRotation) return rotation.firstDate;
  const changeDate = hasPatternChanged(rotation, previousRotation) ? fromDate : getEndDate(previousRotation);
  return getEarlierDate(changeDate, getEndDate(rotation));
}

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
 * - `listKeptOccurrences(range)`, the stored Work occurrences that the new events do not supersede.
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
  const workEvents = events.filter((event) => isWorkOccurrence({ event }));
  const listKeptOccurrences = (range) =>
    expandEvents(workEvents, getWindow(range, timeZone)).filter(
      ({ event, date }) => date < splitDate || !replacedEventIds.has(event.id),
    );

  const range = { startDate, endDate: addDaysToDate(getLaterDate(startDate, today), CONFLICT_HORIZON_DAYS) };
  const newShifts = expandEvents(newEvents, getWindow(range, timeZone));
  const conflicts = findShiftConflicts(newShifts, listKeptOccurrences(range));
  return { newEvents, replacedEvents: patternEvents, splitDate, conflicts, listKeptOccurrences };
}
