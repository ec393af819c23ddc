import { expandEvents } from '../../recurrence/expandEvents.js';
import { getMonth } from '../../time/dates.js';
import { getWindow, getZonedDate } from '../../time/zones.js';
import { getLastDate, getStartDate } from '../eventDates.js';
import { groupBy } from '../../collections.js';

function listEventChanges({ changes }) {
  return changes.filter(({ collection }) => collection === 'events');
}

function listResultingEvents(plan) {
  const eventsById = new Map(plan.importedEvents.map((event) => [event.id, event]));
  for (const { id, record } of listEventChanges(plan)) eventsById.set(id, record);
  return [...eventsById.values()].filter(Boolean);
}

function getContentKey({ startMs, endMs, event }) {
  return [startMs, endMs, event.title, event.breakMinutes, event.typeId].join();
}

function compareOccurrences(previousOccurrences, occurrences) {
  const previousKeys = new Set(previousOccurrences.map(getContentKey));
  const keys = new Set(occurrences.map(getContentKey));
  const replacedOccurrences = previousOccurrences.filter(
    (occurrence) => !keys.has(getContentKey(occurrence)),
  );

  const differences = occurrences.map((occurrence) => {
    if (previousKeys.has(getContentKey(occurrence))) return { status: 'unchanged', occurrence };
    const previousOccurrence = replacedOccurrences.shift();
    return { status: previousOccurrence ? 'changed' : 'added', occurrence, previousOccurrence };
  });
  return [...differences, ...replacedOccurrences.map((occurrence) => ({ status: 'removed', occurrence }))];
}

/**
 * Compares the imported occurrences in `range` before and after `plan`. Returns a Map from each date in
 * `timeZone` to its `{ status, occurrence, previousOccurrence? }` items.
 */
export function getDifferencesByDate(plan, range, timeZone) {
  const [previousByDate, resultingByDate] = [plan.importedEvents, listResultingEvents(plan)].map((events) =>
    groupBy(expandEvents(events, getWindow(range, timeZone)), ({ startMs }) =>
      getZonedDate(startMs, timeZone),
    ),
  );
  const dates = [...new Set([...previousByDate.keys(), ...resultingByDate.keys()])]
    .filter((date) => date >= range.startDate)
    .sort();
  return new Map(
    dates.map((date) => [
      date,
      compareOccurrences(previousByDate.get(date) ?? [], resultingByDate.get(date) ?? []),
    ]),
  );
}

/** Returns the month of the next change from `today`, else of the last one. Without changes, `rosterEvents` decide. */
export function getPreviewMonth(plan, rosterEvents, today) {
  const storedEventsById = new Map(plan.importedEvents.map((event) => [event.id, event]));
  const changedEvents = listEventChanges(plan).map(({ id, record }) => record ?? storedEventsById.get(id));
  const getNearestDate = (event) => [getStartDate(event), today, getLastDate(event)].sort()[1];
  const dates = (changedEvents.length > 0 ? changedEvents : rosterEvents).map(getNearestDate).sort();
  return getMonth(dates.find((date) => date >= today) ?? dates.at(-1) ?? today);
}
