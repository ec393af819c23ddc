// A draft is `{ timeOff, events, timeZone, occurrence? }`.
// - `timeOff` is `{ kind, firstDate, lastDate, calendarId, isPaid?, countsShiftDaysOnly?, keptShiftKeys?,
//   noteText? }`. `lastDate` is inclusive. `keptShiftKeys` are the occurrence keys of shifts that stay.
// - `occurrence` is the stored time off that is being edited.
// - `events` holds at least the events of the new and the stored dates.
import { sumBy } from '../collections.js';
import { planEventSave, planOccurrenceDeletion, planOccurrenceEdit } from '../events/occurrenceChanges.js';
import { WORK_TYPE_ID } from '../records/builtInRecords.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { planAllDayDateRemoval } from '../shifts/conflicts.js';
import { getPaidMinutes } from '../shifts/hours.js';
import { listErasedNotes, planNoteTransfer } from '../shifts/noteTransfer.js';
import { addDaysToDate, countDaysBetween, isDateInRange, listDates } from '../time/dates.js';
import { listRestorableShifts, planShiftReplacement, planShiftRestoration } from './replacedShifts.js';
import { listShiftsInRange } from './shiftOccurrences.js';
import { hasValidTimeOffDates, MAX_TIME_OFF_DAYS } from './timeOffForm.js';
import { listCountedDates } from './timeOffSummary.js';

export const TIME_OFF_TITLES = { vacation: 'Vacation', sick: 'Sick day' };

export function getTimeOffRange({ firstDate, lastDate }) {
  return { startDate: firstDate, endDate: addDaysToDate(lastDate, 1) };
}

/** An all-day Work event of several days, such as a course, is not one day's shift. */
function isSingleDayShift({ event }) {
  return !event.allDay || countDaysBetween(event.start, event.end) === 1;
}

/** Lists `{ event, dates }` for the other time off that shares dates with `range`. */
function listOverlaps({ events, occurrence }, range) {
  return events
    .filter(
      ({ id, timeOffKind, allDay, recurrence }) =>
        timeOffKind && allDay && !recurrence && id !== occurrence?.event.id,
    )
    .map((event) => ({
      event,
      dates: listDates(event.start, event.end).filter((date) => isDateInRange(date, range)),
    }))
    .filter(({ dates }) => dates.length > 0);
}

/**
 * Returns what saving `draft` would do:
 * - `shifts` are all shifts on its dates, including those that time off has already replaced;
 * - `replacedShifts` are the ones that are not kept, and `paidMinutes` is their total;
 * - `restoredShifts` return to the calendar;
 * - `overlaps` are the dates that it takes from other time off;
 * - `countedDayCount` follows `countsShiftDaysOnly`, which defaults to true if any shift is replaced.
 */
export function previewTimeOff(draft) {
  const { timeOff, events, occurrence } = draft;
  const { keptShiftKeys = [] } = timeOff;
  const range = getTimeOffRange(timeOff);
  const isInRange = ({ date }) => isDateInRange(date, range);
  const isReplaced = (shift) => isInRange(shift) && !keptShiftKeys.includes(getOccurrenceKey(shift));

  const overlaps = listOverlaps(draft, range);
  const previouslyReplacedShifts = [
    ...(occurrence ? listRestorableShifts(occurrence.event, events) : []),
    ...overlaps.flatMap(({ event }) => listRestorableShifts(event, events)).filter(isInRange),
  ];
  const shifts = [
    ...listShiftsInRange(events, range).filter(isSingleDayShift),
    ...previouslyReplacedShifts.filter(isInRange),
  ].sort((first, second) => first.startMs - second.startMs);

  const replacedShifts = shifts.filter(isReplaced);
  const restoredShifts = previouslyReplacedShifts.filter((shift) => !isReplaced(shift));
  const countsShiftDaysOnly = timeOff.countsShiftDaysOnly ?? replacedShifts.length > 0;
  return {
    shifts,
    replacedShifts,
    restoredShifts,
    overlaps,
    paidMinutes: sumBy(replacedShifts, getPaidMinutes),
    countsShiftDaysOnly,
    countedDayCount: listCountedDates(range, { countsShiftDaysOnly, replacedShifts }).length,
    hasDaysWithoutShift:
      new Set(replacedShifts.map(({ date }) => date)).size < countDaysBetween(range.startDate, range.endDate),
  };
}

/** Adds time off, or changes the stored `draft.occurrence`. */
export function planTimeOff(draft, context) {
  const { timeOff, events, timeZone, occurrence } = draft;
  const range = getTimeOffRange(timeOff);
  if (!hasValidTimeOffDates(timeOff)) {
    throw new RangeError(
      `timeOff must cover 1 to ${MAX_TIME_OFF_DAYS} days; received ${timeOff.firstDate} to ${timeOff.lastDate}`,
    );
  }

  const { replacedShifts, restoredShifts, overlaps, countsShiftDaysOnly } = previewTimeOff(draft);
  const replacements = replacedShifts.map((shift) =>
    shift.replacedShift
      ? { changes: [], replacedShift: shift.replacedShift }
      : planShiftReplacement(shift, context),
  );
  const overlapRemovals = overlaps.flatMap(({ event, dates }) =>
    planAllDayDateRemoval(event, dates, context),
  );

  const { kind, calendarId, isPaid = true, noteText } = timeOff;
  const fields = {
    typeId: WORK_TYPE_ID,
    calendarId,
    title: kind === occurrence?.event.timeOffKind ? occurrence.event.title : TIME_OFF_TITLES[kind],
    isBusy: false,
    // A later import would overwrite imported time off, and with it the replaced shifts.
    ...(replacedShifts.length > 0 && { importKey: null }),
    timeOffKind: kind,
    timeOffDetails: {
      isPaid,
      countsShiftDaysOnly,
      replacedShifts: replacements.map(({ replacedShift }) => replacedShift),
    },
  };
  const edit = { fields, span: { allDay: true, ...range, tz: occurrence?.event.tz ?? timeZone }, noteText };

  return [
    ...replacements.flatMap(({ changes }) => changes),
    ...restoredShifts.flatMap((shift) => planShiftRestoration(shift, events, context)),
    ...overlapRemovals,
    ...planNoteTransfer(listErasedNotes(overlapRemovals, events, context), [], context),
    ...(occurrence ? planOccurrenceEdit(occurrence, edit, context) : planEventSave(edit, context)),
  ];
}

/** Deletes the time off `occurrence` and restores the shifts that it replaced. */
export function planTimeOffDeletion({ occurrence, events }, context) {
  return [
    ...planOccurrenceDeletion(occurrence, context),
    ...listRestorableShifts(occurrence.event, events).flatMap((shift) =>
      planShiftRestoration(shift, events, context),
    ),
  ];
}
