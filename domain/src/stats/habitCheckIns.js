import { getCalendarIdForType } from '../events/classification.js';
import { planEventSave } from '../events/occurrenceChanges.js';
import { addDaysToDate, countDaysBetween } from '../time/dates.js';

// Leaves room for the date and the sequence number within the 64 characters of an id.
const MAX_ID_PREFIX_LENGTH = 48;

/** Among the events of a habit, a check-in is a single, all-day, not-busy event of one day. */
export function isHabitCheckIn({ allDay, isBusy, recurrence, start, end }) {
  return allDay && !isBusy && !recurrence && countDaysBetween(start, end) === 1;
}

/**
 * Devices derive the same id for one habit and date, so their check-ins merge into one record.
 * The sequence number skips a check-in that was later edited into another event.
 */
function createCheckInId({ habit, date, hasEventId }) {
  const prefix = `${habit.id.slice(0, MAX_ID_PREFIX_LENGTH)}_${date}`;
  let sequenceNumber = 1;
  while (hasEventId(`${prefix}_${sequenceNumber}`)) sequenceNumber += 1;
  return `${prefix}_${sequenceNumber}`;
}

/** `hasEventId(id)` returns whether an event that is not deleted has `id`. */
export function planHabitCheckIn({ habit, date, timeZone, calendars, hasEventId }, context) {
  const fields = {
    id: createCheckInId({ habit, date, hasEventId }),
    calendarId: getCalendarIdForType(habit, calendars),
    typeId: habit.id,
    title: habit.name,
    isBusy: false,
  };
  const span = { allDay: true, startDate: date, endDate: addDaysToDate(date, 1), tz: timeZone };
  return planEventSave({ fields, span }, context);
}

/**
 * Returns `{ checkIns, startedOccurrence }` for one habit, from the `occurrences` around `date`.
 * `startedOccurrence` is another event of the habit that already counts for `date`, if there is one.
 */
export function getHabitDayEntries(occurrences, { habitId, date, nowMs }) {
  const entries = occurrences.filter(
    (occurrence) =>
      occurrence.event.typeId === habitId && occurrence.date <= date && date < getEntryEndDate(occurrence),
  );
  return {
    checkIns: entries.map(({ event }) => event).filter(isHabitCheckIn),
    startedOccurrence: entries.find(({ event, startMs }) => !isHabitCheckIn(event) && startMs <= nowMs),
  };
}

/** Returns the exclusive end of the dates that an occurrence counts on. A timed one counts on its start date. */
export function getEntryEndDate({ event, date }) {
  return addDaysToDate(date, event.allDay ? countDaysBetween(event.start, event.end) : 1);
}
