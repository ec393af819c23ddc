// A conflict is `{ shift, existingOccurrences }`: a new shift's occurrence and the Work
// occurrences, time off included, that it overlaps.
import { millisecondsInDay } from 'date-fns/constants';

import { planEventNote } from '../events/notes.js';
import { planEventDeletion, planOccurrenceDeletion } from '../events/occurrenceChanges.js';
import { WORK_TYPE_ID } from '../records/builtInRecords.js';
import { createPutChange } from '../records/changes.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { addDaysToDate } from '../time/dates.js';
import { hasOverlap } from '../time/intervals.js';

/** True for a shift and for time off. */
export function isWorkOccurrence({ event }) {
  return event.typeId === WORK_TYPE_ID || Boolean(event.timeOffKind);
}

function startsWithin({ startMs }, interval) {
  return startMs >= interval.startMs && startMs < interval.endMs;
}

/** A shift belongs to its start date, so running into an all-day event's first morning is no conflict. */
function isConflicting(first, second) {
  if (first.event.allDay === second.event.allDay) return hasOverlap(first, second);
  return first.event.allDay ? startsWithin(second, first) : startsWithin(first, second);
}

function isSplittable({ allDay, recurrence }) {
  return allDay && !recurrence;
}

function listUtcDays({ startMs, endMs }) {
  const days = [];
  for (let day = Math.floor(startMs / millisecondsInDay); day * millisecondsInDay < endMs; day += 1) {
    days.push(day);
  }
  return days;
}

function indexByUtcDay(occurrences) {
  const occurrencesByDay = new Map();
  for (const occurrence of occurrences) {
    for (const day of listUtcDays(occurrence)) {
      if (!occurrencesByDay.has(day)) occurrencesByDay.set(day, []);
      occurrencesByDay.get(day).push(occurrence);
    }
  }
  return occurrencesByDay;
}

/** Returns a conflict for each of `shifts` that overlaps a Work occurrence among `occurrences`. */
export function findShiftConflicts(shifts, occurrences) {
  const occurrencesByDay = indexByUtcDay(occurrences.filter(isWorkOccurrence));
  return shifts.flatMap((shift) => {
    const candidates = new Set(listUtcDays(shift).flatMap((day) => occurrencesByDay.get(day) ?? []));
    const existingOccurrences = [...candidates].filter((occurrence) => isConflicting(shift, occurrence));
    return existingOccurrences.length > 0 ? [{ shift, existingOccurrences }] : [];
  });
}

/** Lists once what replacing removes. An all-day event appears for each date that a shift takes from it. */
export function listReplacedOccurrences(conflicts) {
  const occurrences = conflicts.flatMap(({ shift, existingOccurrences }) =>
    existingOccurrences.map((occurrence) =>
      isSplittable(occurrence.event) ? { ...occurrence, date: shift.date } : occurrence,
    ),
  );
  return [...new Map(occurrences.map((occurrence) => [getOccurrenceKey(occurrence), occurrence])).values()];
}

/** Removes `dates` from an all-day event. Each remaining run of days becomes an event. */
export function planAllDayDateRemoval(event, dates, context) {
  const sortedDates = [...dates].sort();
  const starts = [event.start, ...sortedDates.map((date) => addDaysToDate(date, 1))];
  const ranges = [...sortedDates, event.end]
    .map((end, index) => ({ start: starts[index], end }))
    .filter(({ start, end }) => start < end);
  if (ranges.length === 0) return planEventDeletion(event, context);

  return ranges.flatMap(({ start, end }, index) => {
    const id = index === 0 ? event.id : context.createId();
    const timeOffDetails = event.timeOffDetails && {
      ...event.timeOffDetails,
      replacedShifts: event.timeOffDetails.replacedShifts.filter(({ date }) => date >= start && date < end),
    };
    return [
      createPutChange('events', { ...event, id, start, end, timeOffDetails }),
      ...planEventNote(id, context.notesById.get(event.id)?.text),
    ];
  });
}

/** Removes the existing side of `conflicts`: one occurrence of a series, one day of an all-day event. */
export function planConflictRemoval(conflicts, context) {
  const occurrences = listReplacedOccurrences(conflicts);
  return [...new Set(occurrences.map(({ event }) => event))].flatMap((event) => {
    const eventOccurrences = occurrences.filter((occurrence) => occurrence.event === event);
    return isSplittable(event)
      ? planAllDayDateRemoval(
          event,
          eventOccurrences.map(({ date }) => date),
          context,
        )
      : eventOccurrences.flatMap((occurrence) => planOccurrenceDeletion(occurrence, context));
  });
}
