import { expandEvents } from '../recurrence/expandEvents.js';
import { listDates, MIN_DATE } from '../time/dates.js';
import { getWindow } from '../time/zones.js';
import { getEntryEndDate, isHabitCheckIn } from './habitCheckIns.js';
import { getRecentRange, getStreaks } from './streaks.js';

/** A check-in says that a day is done, so it adds nothing to a day that has another entry. */
function countEntries(occurrences) {
  const otherDates = occurrences.filter(({ event }) => !isHabitCheckIn(event)).map(({ date }) => date);
  const dateCount = new Set(occurrences.map(({ date }) => date)).size;
  const checkInOnlyDateCount = dateCount - new Set(otherDates).size;
  return otherDates.length + checkInOnlyDateCount;
}

/**
 * Returns the figures of a custom type or habit, from the occurrences that started up to `nowMs`.
 * `recentDays` lists `{ date, hasEntry }` for the last 30 days. `lastEntryDate` is `null` without entries.
 */
export function getTypeStats(events, eventType, { today, nowMs, timeZone }) {
  const { startDate, endDate } = getRecentRange(today);
  const typeEvents = events.filter(({ typeId }) => typeId === eventType.id);
  // Most events of a habit are old check-ins, whose dates need no expansion or zone conversion.
  const isOldAllDayEvent = ({ allDay, recurrence, end }) => allDay && !recurrence && end <= startDate;
  const occurrences = expandEvents(
    typeEvents.filter((event) => !isOldAllDayEvent(event)),
    getWindow({ startDate: MIN_DATE, endDate }, timeZone),
  ).filter(({ date, startMs }) => startMs <= nowMs && date <= today);
  const recentOccurrences = occurrences.filter((occurrence) => getEntryEndDate(occurrence) > startDate);
  const dates = [
    ...typeEvents.filter(isOldAllDayEvent).flatMap(({ start, end }) => listDates(start, end)),
    ...occurrences.flatMap((occurrence) => listDates(occurrence.date, getEntryEndDate(occurrence))),
  ].filter((date) => date <= today);
  const recentDates = new Set(dates.filter((date) => date >= startDate));

  return {
    ...getStreaks(dates, today),
    recentCount: eventType.isHabit ? countEntries(recentOccurrences) : recentOccurrences.length,
    recentDays: listDates(startDate, endDate).map((date) => ({ date, hasEntry: recentDates.has(date) })),
    lastEntryDate: dates.sort().at(-1) ?? null,
  };
}
