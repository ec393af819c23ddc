// A search entry is `{ key, typeId, date, startMs, isUpcoming, noteText, searchText }`, with an
// `occurrence` or a `poopLogId` where it has one. `date` is the calendar day that shows it.
import { filterVisibleEvents } from '../events/classification.js';
import { parseNoteId } from '../events/notes.js';
import { PERIOD_TYPE_ID, POOP_TYPE_ID } from '../records/builtInRecords.js';
import { expandEvents, getFirstOccurrence, getOccurrenceKey } from '../recurrence/expandEvents.js';
import { listSeriesDates } from '../recurrence/series.js';
import { findNextDate } from '../shifts/futureShifts.js';
import { getPoopLogDate } from '../stats/index.js';
import { addDaysToDate } from '../time/dates.js';
import { getWindow, getZonedDate, toInstantMs } from '../time/zones.js';
import { findOccurrence } from './draftOccurrences.js';
import { normalizeSearchText } from './searchText.js';

/** Returns the next occurrence of a series, the last one of a series that has ended, or `null`. */
function findNearestOccurrence(event, { todayWindow, timeZone }) {
  if (!event.recurrence) return getFirstOccurrence(event, timeZone);
  const [todayOccurrence] = expandEvents([event], todayWindow);
  if (todayOccurrence) return todayOccurrence;
  const boundaryDate = getZonedDate(todayWindow.endMs - 1, event.allDay ? timeZone : event.tz);
  const date =
    findNextDate(event, boundaryDate) ??
    listSeriesDates(event, { endDate: boundaryDate }).findLast(
      (pastDate) => !event.exceptionDates.includes(pastDate),
    );
  return date ? findOccurrence(event, date, timeZone) : null;
}

function buildEventEntry(occurrence, noteText, { todayWindow, timeZone }) {
  const { event, date, startMs, endMs } = occurrence;
  return {
    key: getOccurrenceKey(occurrence),
    typeId: event.typeId,
    date: event.allDay ? date : getZonedDate(startMs, timeZone),
    startMs,
    isUpcoming: endMs > todayWindow.startMs,
    noteText,
    searchText: normalizeSearchText(`${event.title}\n${event.shiftLabel ?? ''}\n${noteText}`),
    occurrence,
  };
}

function listEventEntries({ eventsById, notesById }, clock) {
  return [...eventsById.values()]
    .map((event) => findNearestOccurrence(event, clock))
    .filter(Boolean)
    .map((occurrence) => buildEventEntry(occurrence, notesById.get(occurrence.event.id)?.text ?? '', clock));
}

/** A query must match part of `noteSearchText`; the series' own entry answers the others. */
function listOccurrenceNoteEntries({ eventsById, notesById }, clock) {
  return [...notesById.values()].flatMap(({ id, text }) => {
    const { eventId, date } = parseNoteId(id);
    const occurrence = date && findOccurrence(eventsById.get(eventId), date, clock.timeZone);
    if (!occurrence) return [];
    return { ...buildEventEntry(occurrence, text, clock), noteSearchText: normalizeSearchText(text) };
  });
}

function listHealthEntries({ periodLogs, poopLogs }, { today, timeZone }) {
  const hasNote = ({ note }) => Boolean(note);
  const buildEntry = ({ id, note }, fields) => ({
    ...fields,
    key: `${fields.typeId}/${id}`,
    isUpcoming: fields.date >= today,
    noteText: note,
    searchText: normalizeSearchText(note),
  });
  const periodEntries = periodLogs.filter(hasNote).map((log) =>
    buildEntry(log, {
      typeId: PERIOD_TYPE_ID,
      date: log.date,
      startMs: toInstantMs(log.date, '00:00', timeZone),
    }),
  );
  const poopEntries = poopLogs.filter(hasNote).map((log) => {
    const startMs = Date.parse(log.at);
    return buildEntry(log, {
      typeId: POOP_TYPE_ID,
      date: getPoopLogDate(log),
      startMs,
      poopLogId: log.id,
    });
  });
  return [...periodEntries, ...poopEntries];
}

function compareEntries(first, second) {
  if (first.isUpcoming !== second.isUpcoming) return first.isUpcoming ? -1 : 1;
  return first.isUpcoming ? first.startMs - second.startMs : second.startMs - first.startMs;
}

/**
 * Lists the search entries of enabled types: from `today` forwards, then the past backwards.
 * `records` is `{ eventsById, notesById, periodLogs, poopLogs, eventTypes }`.
 */
export function buildSearchIndex(records, { today, timeZone }) {
  const todayWindow = getWindow({ startDate: today, endDate: addDaysToDate(today, 1) }, timeZone);
  const clock = { today, todayWindow, timeZone };
  const entries = [
    ...listEventEntries(records, clock),
    ...listOccurrenceNoteEntries(records, clock),
    ...listHealthEntries(records, clock),
  ];
  return filterVisibleEvents(entries, records.eventTypes).sort(compareEntries);
}

function matchesTerms({ searchText, noteSearchText }, terms) {
  return (
    terms.every((term) => searchText.includes(term)) &&
    (noteSearchText === undefined || terms.some((term) => noteSearchText.includes(term)))
  );
}

/** Lists the entries of `searchIndex` that contain every term, at most one per occurrence. */
export function findSearchEntries(searchIndex, terms) {
  const entries = searchIndex.filter((entry) => matchesTerms(entry, terms));
  const notedKeys = new Set(entries.filter(({ noteSearchText }) => noteSearchText).map(({ key }) => key));
  return entries.filter(({ key, noteSearchText }) => noteSearchText || !notedKeys.has(key));
}
