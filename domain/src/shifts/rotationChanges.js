import { getEventSpan } from '../events/eventSpans.js';
import { planFutureDeletion } from '../events/futureChanges.js';
import { planEventDeletion } from '../events/occurrenceChanges.js';
import { createDeleteChange, createPutChange } from '../records/changes.js';
import { addDaysToDate } from '../time/dates.js';
import { planConflictRemoval } from './conflicts.js';
import { findNextDate, isSeriesDate } from './futureShifts.js';
import { listErasedNotes, planNoteTransfer } from './noteTransfer.js';
import { classifyRotationEvents, excludeShiftDates } from './rotationEvents.js';
import { previewRotation } from './rotationPreview.js';
import { planTimeOffUpdate } from './rotationTimeOff.js';

function planRemovalFromDate(events, date, context) {
  return events.flatMap((event) => {
    if (event.recurrence) return planFutureDeletion({ event, date }, context);
    return findNextDate(event, date) ? planEventDeletion(event, context) : [];
  });
}

/** Lists `{ id, text, sourceId }`: a new series takes the note of a replaced series of the same template. */
function listInheritedNotes({ newEvents, patternEvents, splitDate }, { notesById }) {
  const activeSeries = patternEvents.filter((event) => event.recurrence && findNextDate(event, splitDate));
  return newEvents.flatMap((event) => {
    const candidates = activeSeries.filter(
      ({ shiftTemplateId }) => shiftTemplateId === event.shiftTemplateId,
    );
    const { startDate } = getEventSpan(event);
    const predecessor = candidates.find((series) => isSeriesDate(series, startDate)) ?? candidates[0];
    const text = notesById.get(predecessor?.id)?.text;
    return text ? [{ id: event.id, text, sourceId: predecessor.id }] : [];
  });
}

/** Creates or changes a rotation. `draft` is the input of `previewRotation`. */
export function planRotationSave(draft, context) {
  const { rotation, events } = draft;
  const preview = previewRotation(draft, context.createId);
  const { conflicts, patternEvents, splitDate } = preview;
  const shouldReplace = draft.resolution === 'replace';
  const skippedDates = shouldReplace ? [] : conflicts.map(({ shift }) => shift.date);
  const newEvents = excludeShiftDates(preview.newEvents, skippedDates);
  // A series can be in both lists. The later change wins, so the one that ends the series is last.
  const removals = [
    ...(shouldReplace ? planConflictRemoval(conflicts, context) : []),
    ...planRemovalFromDate(patternEvents, splitDate, context),
  ];
  const inheritedNotes = listInheritedNotes({ ...preview, newEvents }, context);
  const erasedNotes = listErasedNotes(removals, events, context).filter(
    ({ id }) => !inheritedNotes.some(({ sourceId }) => sourceId === id),
  );

  return [
    createPutChange('rotations', rotation),
    ...removals,
    ...newEvents.map((event) => createPutChange('events', event)),
    ...planTimeOffUpdate({ ...preview, events }, context),
    ...inheritedNotes.map(({ id, text }) => createPutChange('notes', { id, text })),
    ...planNoteTransfer(erasedNotes, newEvents, context),
  ];
}

function planPatternRemoval({ rotation, events, date }, context) {
  const { patternEvents, timeOffCopyIds } = classifyRotationEvents(rotation.id, events);
  const removals = planRemovalFromDate(patternEvents, date, context);
  return [
    ...removals,
    ...planTimeOffUpdate({ events, splitDate: date, timeOffCopyIds }, context),
    ...planNoteTransfer(listErasedNotes(removals, patternEvents, context), [], context),
  ];
}

/** Deletes the rotation record, and its shifts from `date` on. Swapped shifts and notes stay. */
export function planRotationDeletion({ rotation, events, date }, context) {
  return [
    createDeleteChange('rotations', rotation.id),
    ...planPatternRemoval({ rotation, events, date }, context),
  ];
}

/** Ends the rotation before `date`. Earlier shifts, swapped shifts and notes stay. */
export function planRotationEnd({ rotation, events, date }, context) {
  if (date <= rotation.firstDate) return planRotationDeletion({ rotation, events, date }, context);
  return [
    createPutChange('rotations', { ...rotation, lastDate: addDaysToDate(date, -1) }),
    ...planPatternRemoval({ rotation, events, date }, context),
  ];
}
