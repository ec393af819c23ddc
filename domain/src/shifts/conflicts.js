// A conflict is `{ shift, existingOccurrences }`: a new shift's occurrence and the Work
// occurrences, time off included, that it overlaps.
import { millisecondsInDay } from 'date-fns/constants';

import { getNoteText, planEventNote } from '../events/notes.js';
import { planOccurrenceDeletion } from '../events/occurrenceChanges.js';
import { WORK_TYPE_ID } from '../records/builtInRecords.js';
import { createPutChange } from '../records/changes.js';
import { addDaysToDate } from '../time/dates.js';
import { hasOverlap } from '../time/intervals.js';

/** True for a shift and for time off. */
export function isWorkOccurrence({ event }) {
  return event.typeId === WORK_TYPE_ID || Boolean(event.timeOffKind);
}

/** A shift belongs to its start date, so running into an all-day event's first morning is no conflict. */
function isConflicting(shift, occurrence) {
  if (!occurrence.event.allDay) return hasOverlap(shift, occurrence);
  return shift.startMs >= occurrence.startMs && shift.startMs < occurrence.endMs;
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

/** Lists each existing occurrence of `conflicts` once. */
export function listConflictingOccurrences(conflicts) {
  return [...new Set(conflicts.flatMap(({ existingOccurrences }) => existingOccurrences))];
}

/** Removes `dates` from an all-day event. Each remaining run of days becomes an event. */
function planAllDayDateRemoval(occurrence, dates, context) {
  const { event } = occurrence;
  const sortedDates = [...dates].sort();
  const starts = [event.start, ...sortedDates.map((date) => addDaysToDate(date, 1))];
  const ranges = [...sortedDates, event.end]
    .map((end, index) => ({ start: starts[index], end }))
    .filter(({ start, end }) => start < end);
  if (ranges.length === 0) return planOccurrenceDeletion(occurrence, context);

  return ranges.flatMap(({ start, end }, index) => {
    const id = index === 0 ? event.id : context.createId();
    const timeOffDetails = event.timeOffDetails && {
      ...event.timeOffDetails,
      replacedShifts: event.timeOffDetails.replacedShifts.filter(({ date }) => date >= start && date < end),
    };
    return [
      createPutChange('events', { ...event, id, start, end, timeOffDetails }),
      ...planEventNote(id, getNoteText(context.notesById, occurrence)),
    ];
  });
}

/** Removes the existing side of `conflicts`: one occurrence of a series, one day of an all-day event. */
export function planConflictRemoval(conflicts, context) {
  return listConflictingOccurrences(conflicts).flatMap((occurrence) => {
    const { allDay, recurrence } = occurrence.event;
    if (!allDay || recurrence) return planOccurrenceDeletion(occurrence, context);
    const dates = conflicts
      .filter(({ existingOccurrences }) => existingOccurrences.includes(occurrence))
      .map(({ shift }) => shift.date);
    return planAllDayDateRemoval(occurrence, dates, context);
  });
}
