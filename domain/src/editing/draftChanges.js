// Turns a valid draft into store changes. The `scope` of a change to a series is `occurrence`,
// `future`, `rotation`, or `series` for the note of all its occurrences.
import { convertSpanToFields } from '../events/eventSpans.js';
import { planFutureDeletion, planFutureEdit } from '../events/futureChanges.js';
import { planEventNote, planOccurrenceNote } from '../events/notes.js';
import {
  planEventSave,
  planOccurrenceCopy,
  planOccurrenceDeletion,
  planOccurrenceEdit,
} from '../events/occurrenceChanges.js';
import { createDeleteChange } from '../records/changes.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { planRotationEnd } from '../shifts/rotationChanges.js';
import { planPatternDayUpdate, planRotationFutureEdit } from '../shifts/rotationShiftEdits.js';
import { draftValuesSchema, getDefaultTitle, getDraftRecurrence } from './eventDraft.js';
import { findFirstRepeatDate } from './repeatOptions.js';

function parseDraft(draft, eventTypesById) {
  const values = draftValuesSchema.parse(draft);
  const fields = {
    typeId: values.typeId,
    calendarId: values.calendarId,
    title: values.title || getDefaultTitle(values, eventTypesById),
    isBusy: values.isBusy,
    recurrence: getDraftRecurrence(values),
    shiftLabel: values.shiftLabel || null,
    breakMinutes: values.breakMinutes,
    payMultiplier: values.payMultiplier,
    shiftTemplateId: values.shiftTemplateId,
  };
  return { fields, span: values.span, noteText: values.note };
}

/** Returns the entries of `values` that differ from those of `initialValues`. */
export function pickChangedValues(values, initialValues) {
  return Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== initialValues[name]));
}

function hasSpanChanged(span, initialSpan) {
  return (
    Object.keys(pickChangedValues(convertSpanToFields(span), convertSpanToFields(initialSpan))).length > 0
  );
}

/**
 * Stores a draft as a new event. A draft whose stored occurrence no longer exists loses its unedited
 * rule, which would duplicate the rest of that series.
 */
export function planDraftCreation(draft, eventTypesById, context) {
  const { fields, span, noteText } = parseDraft(draft, eventTypesById);
  const recurrence = draft.repeat.isStored ? null : fields.recurrence;
  return planEventSave({ fields: { ...fields, recurrence }, span, noteText }, context);
}

/** Returns `{ fields, span?, noteText? }` with only the values that differ from `initialDraft`. */
export function getDraftEdit(draft, initialDraft, eventTypesById) {
  const { fields, span, noteText } = parseDraft(draft, eventTypesById);
  const initial = parseDraft(initialDraft, eventTypesById);
  return {
    fields: pickChangedValues(fields, initial.fields),
    ...(hasSpanChanged(span, initialDraft.span) && { span }),
    ...(noteText !== initial.noteText && { noteText }),
  };
}

function changesEventRecord({ fields, span }) {
  return span !== undefined || Object.keys(fields).length > 0;
}

/** Lists the scopes that the user chooses from. The list is empty when there is nothing to ask. */
export function listEditScopes({ occurrence, edit, draft, rotation }) {
  const { event, date } = occurrence;
  if (!event.recurrence) return [];
  if (!changesEventRecord(edit)) return edit.noteText === undefined ? [] : ['occurrence', 'series'];
  if (!draft.repeat.isStored && 'recurrence' in edit.fields) return ['future'];
  const recurrence = getDraftRecurrence(draft) ?? event.recurrence;
  if (findFirstRepeatDate(recurrence, draft.span) !== draft.span.startDate) return ['occurrence'];
  const fitsRotation = rotation && draft.span.startDate === date && !('typeId' in edit.fields);
  return fitsRotation ? ['occurrence', 'future', 'rotation'] : ['occurrence', 'future'];
}

export function listDeletionScopes({ occurrence, rotation }) {
  if (!occurrence.event.recurrence) return [];
  return rotation ? ['occurrence', 'future', 'rotation'] : ['occurrence', 'future'];
}

function planNoteEdit(occurrence, noteText, scope, context) {
  if (noteText === undefined) return [];
  if (scope !== 'series') return planOccurrenceNote(occurrence, noteText, context);
  return [
    ...planEventNote(occurrence.event.id, noteText),
    createDeleteChange('notes', getOccurrenceKey(occurrence)),
  ];
}

/** Adds the changes that `edit` implies for `event`. */
function completeEdit(edit, event) {
  const startsSeries = !event.recurrence && Boolean(edit.fields.recurrence);
  const leavesRotation = Boolean(edit.fields.recurrence) || 'typeId' in edit.fields;
  return {
    ...edit,
    fields: {
      ...edit.fields,
      ...(startsSeries && { recurrenceParentId: null }),
      ...(leavesRotation && { rotationId: null }),
    },
    span: edit.span?.allDay ? { ...edit.span, tz: event.tz } : edit.span,
  };
}

/**
 * Applies the result of `getDraftEdit`. An edit of only the note changes no event record. The scope
 * `rotation` also takes the `rotation` and the `events` from the occurrence on.
 */
export function planDraftEdit({ occurrence, edit, scope, rotation, events }, context) {
  if (!changesEventRecord(edit)) return planNoteEdit(occurrence, edit.noteText, scope, context);
  if (scope === 'rotation') return planRotationFutureEdit({ occurrence, edit, rotation, events }, context);
  const completedEdit = completeEdit(edit, occurrence.event);
  if (scope !== 'future') return planOccurrenceEdit(occurrence, completedEdit, context);
  const patternChanges = planPatternDayUpdate({ occurrence, edit, rotation });
  if (edit.fields.recurrence !== null) {
    return [...patternChanges, ...planFutureEdit(occurrence, completedEdit, context)];
  }
  return [
    ...patternChanges,
    ...planFutureDeletion(occurrence, context),
    ...planOccurrenceCopy(occurrence, completedEdit, context),
  ];
}

export function planScopedDeletion({ occurrence, scope, rotation, events }, context) {
  if (scope === 'rotation') return planRotationEnd({ rotation, events, date: occurrence.date }, context);
  return scope === 'future'
    ? [...planPatternDayUpdate({ occurrence, rotation }), ...planFutureDeletion(occurrence, context)]
    : planOccurrenceDeletion(occurrence, context);
}
