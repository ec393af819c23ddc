import { isShift } from '../events/classification.js';
import { isHabitCheckIn } from '../stats/habitCheckIns.js';
import { addDaysToDate, listDates } from '../time/dates.js';
import { getZonedDate } from '../time/zones.js';

function isCheckIn(event, eventTypesById) {
  return Boolean(eventTypesById.get(event.typeId)?.isHabit) && isHabitCheckIn(event);
}

function getCategory({ event }, { isFirstDate, eventTypesById }) {
  if (event.timeOffKind) return 'timeOff';
  if (isShift(event)) return event.allDay || isFirstDate ? 'shifts' : 'continuedShifts';
  return isCheckIn(event, eventTypesById) ? 'checkIns' : 'events';
}

/**
 * Sorts `occurrences` into the dates that they cover in `timeZone`. Returns a Map from each date of
 * the range to `{ shifts, continuedShifts, timeOff, events, checkIns }`, each a list of occurrences.
 * A timed shift is in `shifts` on its start date and in `continuedShifts` after it.
 */
export function summarizeDays(occurrences, { startDate, endDate, timeZone, eventTypesById }) {
  const summariesByDate = new Map(
    listDates(startDate, endDate).map((date) => [
      date,
      { shifts: [], continuedShifts: [], timeOff: [], events: [], checkIns: [] },
    ]),
  );
  for (const occurrence of occurrences) {
    const firstDate = getZonedDate(occurrence.startMs, timeZone);
    const lastDate = getZonedDate(occurrence.endMs - 1, timeZone);
    let date = firstDate > startDate ? firstDate : startDate;
    while (date <= lastDate && date < endDate) {
      const category = getCategory(occurrence, { isFirstDate: date === firstDate, eventTypesById });
      summariesByDate.get(date)[category].push(occurrence);
      date = addDaysToDate(date, 1);
    }
  }
  return summariesByDate;
}

/** Returns the Set of type ids that mark a day. A continued shift and time off leave no dot. */
export function getDayTypeIds({ shifts, events, checkIns }) {
  return new Set([...shifts, ...events, ...checkIns].map(({ event }) => event.typeId));
}
