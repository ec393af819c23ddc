import { getEventSpan } from '../events/eventSpans.js';
import { expandEvents } from '../recurrence/expandEvents.js';
import { addDaysToDate, MAX_DATE } from '../time/dates.js';
import { getWindow, getZonedDate } from '../time/zones.js';

function getEarlierDate(first, second) {
  return first < second ? first : second;
}

export function getLaterDate(first, second) {
  return first > second ? first : second;
}

function getEndDate({ lastDate }) {
  return addDaysToDate(lastDate ?? MAX_DATE, 1);
}

export function isRotationEnded(rotation, today) {
  return getEndDate(rotation) <= today;
}

/** True when the change needs new shifts; a new name or last date alone does not. */
export function hasPatternChanged(rotation, previousRotation) {
  return (
    rotation.firstDate !== previousRotation.firstDate ||
    rotation.calendarId !== previousRotation.calendarId ||
    rotation.shiftTemplateIds.join() !== previousRotation.shiftTemplateIds.join()
  );
}

/**
 * Returns the first date that can change without altering a started shift: today or tomorrow.
 * Returns `null` if none of the rotation's shifts has started.
 */
export function getDefaultChangeDate({ rotationId, events, nowMs, timeZone }) {
  const today = getZonedDate(nowMs, timeZone);
  const tomorrow = addDaysToDate(today, 1);
  const rotationEvents = events.filter((event) => event.rotationId === rotationId);
  const shifts = expandEvents(rotationEvents, getWindow({ startDate: today, endDate: tomorrow }, timeZone));
  if (shifts.some(({ date, startMs }) => date === today && startMs <= nowMs)) return tomorrow;
  return rotationEvents.some((event) => getEventSpan(event).startDate < today) ? today : null;
}

/** Returns the date on which a new pattern takes over. Without `fromDate` it replaces every shift. */
export function getChangeDate({ rotation, previousRotation = rotation, fromDate }) {
  return fromDate ?? getEarlierDate(previousRotation.firstDate, rotation.firstDate);
}

/** Returns the date from which the stored shifts are replaced by those of `draft`. */
export function getSplitDate(draft) {
  const { rotation, previousRotation } = draft;
  const isSamePattern = previousRotation && !hasPatternChanged(rotation, previousRotation);
  const changeDate = isSamePattern ? getEndDate(previousRotation) : getChangeDate(draft);
  return getEarlierDate(changeDate, getEndDate(rotation));
}
