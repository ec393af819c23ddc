// An assignment is `{ date, template }`. A conflict `resolution` is `'skip'` or `'replace'`.
import { createPutChange } from '../records/changes.js';
import { expandEvents } from '../recurrence/expandEvents.js';
import { addDaysToDate } from '../time/dates.js';
import { hasOverlap } from '../time/intervals.js';
import { getWindow } from '../time/zones.js';
import { findShiftConflicts, planConflictRemoval } from './conflicts.js';
import { getPaidMinutes } from './hours.js';
import { listErasedNotes, planNoteTransfer } from './noteTransfer.js';
import { buildTemplateOccurrence } from './templates.js';

export const MAX_BULK_DAYS = 62;

function countDates(assignments) {
  return new Set(assignments.map(({ date }) => date)).size;
}

/**
 * Removes `assignment` if it is present. Otherwise adds it, in place of the assignments on its date
 * that it overlaps. Returns `{ assignments }`, or `{ rejection }` with the `reason` `'dayLimit'`, or
 * `'overlap'` and the overlapping `assignment` of an adjacent date.
 */
export function toggleAssignment(assignments, assignment, timeZone) {
  const { date, template } = assignment;
  const otherAssignments = assignments.filter(
    (other) => other.date !== date || other.template.id !== template.id,
  );
  if (otherAssignments.length < assignments.length) return { assignments: otherAssignments };

  const shift = buildTemplateOccurrence(assignment, timeZone);
  const overlaps = assignments.filter((other) => hasOverlap(shift, buildTemplateOccurrence(other, timeZone)));
  const adjacentOverlap = overlaps.find((other) => other.date !== date);
  if (adjacentOverlap) return { rejection: { reason: 'overlap', assignment: adjacentOverlap } };

  const nextAssignments = [...assignments.filter((other) => !overlaps.includes(other)), assignment];
  if (countDates(nextAssignments) > MAX_BULK_DAYS) return { rejection: { reason: 'dayLimit' } };
  return { assignments: nextAssignments };
}

/** Returns the date range that the shifts of one or more `assignments` can cover. */
export function getAssignmentRange(assignments) {
  const dates = assignments.map(({ date }) => date).sort();
  return { startDate: dates[0], endDate: addDaysToDate(dates.at(-1), 2) };
}

/**
 * Returns `selectedShifts`, an occurrence for each assignment, and their `conflicts` with `events`.
 * `shifts` are the ones that saving adds, and `paidMinutes` is their total.
 */
export function previewBulkShifts({ assignments, events = [], resolution = 'skip', timeZone }) {
  const dateCount = countDates(assignments);
  if (dateCount > MAX_BULK_DAYS) {
    throw new RangeError(`assignments must cover at most ${MAX_BULK_DAYS} dates; received ${dateCount}`);
  }
  if (dateCount === 0) return { selectedShifts: [], shifts: [], conflicts: [], paidMinutes: 0 };

  const selectedShifts = assignments
    .map((assignment) => buildTemplateOccurrence(assignment, timeZone))
    .sort((first, second) => first.startMs - second.startMs);
  const occurrences = expandEvents(events, getWindow(getAssignmentRange(assignments), timeZone));
  const conflicts = findShiftConflicts(selectedShifts, occurrences);
  const skippedShifts = resolution === 'skip' ? conflicts.map(({ shift }) => shift) : [];
  const shifts = selectedShifts.filter((shift) => !skippedShifts.includes(shift));
  const paidMinutes = shifts.reduce((sum, shift) => sum + getPaidMinutes(shift), 0);
  return { selectedShifts, shifts, conflicts, paidMinutes };
}

/** Adds a single event for each assignment. `batch` is the input of `previewBulkShifts`. */
export function planBulkShifts(batch, context) {
  const { shifts, conflicts } = previewBulkShifts(batch);
  const newEvents = shifts.map(({ event }) => ({ ...event, id: context.createId() }));
  const removals = batch.resolution === 'replace' ? planConflictRemoval(conflicts, context) : [];
  return [
    ...removals,
    ...newEvents.map((event) => createPutChange('events', event)),
    ...planNoteTransfer(listErasedNotes(removals, batch.events, context), newEvents, context),
  ];
}
