import { getEventSpan, moveSpanToDate } from '../events/eventSpans.js';
import { getNoteText } from '../events/notes.js';
import { planEventDeletion, planFutureDeletion } from '../events/occurrenceChanges.js';
import { createDeleteChange, createPutChange } from '../records/changes.js';
import { addDaysToDate } from '../time/dates.js';
import { planConflictRemoval } from './conflicts.js';
import { findNextDate, isSeriesDate, planEditFromOccurrence } from './futureShifts.js';
import { listErasedNotes, planNoteTransfer } from './noteTransfer.js';
import { classifyRotationEvents, excludeShiftDates } from './rotationEvents.js';
import { previewRotation } from './rotationPreview.js';

function planRemovalFromDate(events, date, context) {
  return events.flatMap((event) => {
    if (event.recurrence) return planFutureDeletion({ event, date }, context);
    return findNextDate(event, date) ? planEventDeletion(event, context) : [];
  });
}

/** Returns note records: a new series takes the note of a replaced series of the same template. */
function listInheritedNotes({ newEvents, replacedEvents, splitDate }, { notesById }) {
  const activeSeries = replacedEvents.filter((event) => event.recurrence && findNextDate(event, splitDate));
  return newEvents.flatMap((event) => {
    const candidates = activeSeries.filter(
      ({ shiftTemplateId }) => shiftTemplateId === event.shiftTemplateId,
    );
    const { startDate } = getEventSpan(event);
    const predecessor = candidates.find((series) => isSeriesDate(series, startDate)) ?? candidates[0];
    const text = notesById.get(predecessor?.id)?.text;
    return text ? [{ id: event.id, text }] : [];
  });
}

/** Creates or changes a rotation. `draft` is the input of `previewRotation`. */
export function planRotationSave(draft, context) {
  const rotation = { ...draft.rotation, id: draft.rotation.id ?? context.createId() };
  const preview = previewRotation({ ...draft, rotation }, context.createId);
  const { conflicts, replacedEvents, splitDate } = preview;
  const shouldReplace = draft.resolution === 'replace';
  const skippedDates = shouldReplace ? [] : conflicts.map(({ shift }) => shift.date);
  const newEvents = excludeShiftDates(preview.newEvents, skippedDates);
  // A series can be in both lists. The later change wins, so the one that ends the series is last.
  const removals = [
    ...(shouldReplace ? planConflictRemoval(conflicts, context) : []),
    ...planRemovalFromDate(replacedEvents, splitDate, context),
  ];
  const inheritedNotes = listInheritedNotes({ ...preview, newEvents }, context);
  const erasedNotes = listErasedNotes(removals, draft.events, context).filter(
    ({ text }) => !inheritedNotes.some((note) => note.text === text),
  );

  return [
    createPutChange('rotations', rotation),
    ...removals,
    ...newEvents.map((event) => createPutChange('events', event)),
    ...inheritedNotes.map((note) => createPutChange('notes', note)),
    ...planNoteTransfer(erasedNotes, newEvents, context),
  ];
}

function planPatternRemoval({ rotation, events, date }, context) {
  const { patternEvents } = classifyRotationEvents(rotation.id, events);
  const removals = planRemovalFromDate(patternEvents, date, context);
  return [...removals, ...planNoteTransfer(listErasedNotes(removals, patternEvents, context), [], context)];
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

/**
 * Applies `edit` of `occurrence`, from its date on, to the shifts of `rotation` that have the same
 * template. Their dates and recurrence stay, and so do swapped shifts and the series' own notes.
 */
export function planRotationFutureEdit({ occurrence, edit, rotation, events }, context) {
  const previousTemplateId = occurrence.event.shiftTemplateId;
  const { id, recurrence, exceptionDates, ...editedFields } = edit.fields ?? {};
  const fields = { ...editedFields, shiftTemplateId: editedFields.shiftTemplateId ?? previousTemplateId };
  const getSeriesNoteText = (event) => context.notesById.get(event.id)?.text;
  const hasNoteChanged = edit.noteText !== getNoteText(context.notesById, occurrence);

  function planEventEdit(event) {
    const date = findNextDate(event, occurrence.date);
    if (!date || event.shiftTemplateId !== previousTemplateId) return [];
    const takesNote = hasNoteChanged && getSeriesNoteText(event) === getSeriesNoteText(occurrence.event);
    const noteText = takesNote ? edit.noteText : undefined;
    const span = edit.span && moveSpanToDate(edit.span, date);
    return planEditFromOccurrence({ event, date }, { fields, span, noteText }, context);
  }

  const shiftTemplateIds = rotation.shiftTemplateIds.map((templateId) =>
    templateId && templateId === previousTemplateId ? fields.shiftTemplateId : templateId,
  );
  return [
    createPutChange('rotations', { ...rotation, shiftTemplateIds }),
    ...classifyRotationEvents(rotation.id, events).patternEvents.flatMap(planEventEdit),
  ];
}
