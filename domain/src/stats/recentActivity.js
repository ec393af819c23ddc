import { filterVisibleEvents } from '../events/classification.js';
import { PERIOD_TYPE_ID, POOP_TYPE_ID } from '../records/builtInRecords.js';
import { expandEvents, getOccurrenceKey } from '../recurrence/expandEvents.js';
import { addDaysToDate, MIN_DATE } from '../time/dates.js';
import { getWindow, getZonedDate, toInstantMs } from '../time/zones.js';
import { getPoopLogDate, listPoopLogsInRange } from './poopLogs.js';

const MAX_ENTRY_COUNT = 8;

// The search widens only while it has too few entries, so a long history is rarely expanded.
const LOOKBACK_DAY_COUNTS = [14, 366];

function listEntries({ events, periodLogs, poopLogs }, range, timeZone) {
  const eventEntries = expandEvents(events, getWindow(range, timeZone)).map((occurrence) => ({
    ...occurrence,
    key: getOccurrenceKey(occurrence),
    typeId: occurrence.event.typeId,
    date: getZonedDate(occurrence.startMs, timeZone),
  }));
  const periodEntries = periodLogs
    .filter(({ date }) => date >= range.startDate)
    .map((periodLog) => ({
      key: periodLog.id,
      typeId: PERIOD_TYPE_ID,
      date: periodLog.date,
      startMs: toInstantMs(periodLog.date, '00:00', timeZone),
      periodLog,
    }));
  const poopEntries = listPoopLogsInRange(poopLogs, range).map((poopLog) => ({
    key: poopLog.id,
    typeId: POOP_TYPE_ID,
    date: getPoopLogDate(poopLog),
    startMs: Date.parse(poopLog.at),
    poopLog,
  }));
  return [...eventEntries, ...periodEntries, ...poopEntries];
}

/**
 * Lists the latest entries of enabled types that started up to `nowMs`, newest first. An entry is
 * `{ key, typeId, date, startMs }` with one of `event`, `periodLog` and `poopLog`. `date` is the
 * day on which the calendar shows it.
 */
export function listRecentActivity({ eventTypes, events, periodLogs, poopLogs }, { today, nowMs, timeZone }) {
  const isEnabled = (typeId) => eventTypes.some(({ id, enabled }) => id === typeId && enabled);
  const visibleRecords = {
    events: filterVisibleEvents(events, eventTypes),
    periodLogs: isEnabled(PERIOD_TYPE_ID) ? periodLogs : [],
    poopLogs: isEnabled(POOP_TYPE_ID) ? poopLogs : [],
  };
  const startDates = [...LOOKBACK_DAY_COUNTS.map((dayCount) => addDaysToDate(today, -dayCount)), MIN_DATE];
  const endDate = addDaysToDate(today, 1);

  let entries;
  for (const startDate of startDates) {
    entries = listEntries(visibleRecords, { startDate, endDate }, timeZone).filter(
      ({ date, startMs }) => date >= startDate && startMs <= nowMs,
    );
    if (entries.length >= MAX_ENTRY_COUNT) break;
  }
  return entries.sort((first, second) => second.startMs - first.startMs).slice(0, MAX_ENTRY_COUNT);
}
