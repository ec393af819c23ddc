// Plans the saving and deletion of a whole event or of one occurrence.
// `context` is `{ notesById, createId }`. An `edit` is `{ fields?, span?, noteText? }`; what it
// omits stays as it is.
import { createDeleteChange, createPutChange, mergeExceptionDates } from '../records/changes.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { buildEvents, buildSingleEvent, getEventSpan, moveSpanToDate } from './eventSpans.js';
import { getNoteText, listOccurrenceNotes, planEventNote } from './notes.js';

/** Returns the span of `{ event, date }` in `event.tz`. */
export function getOccurrenceSpan({ event, date }) {
  return moveSpanToDate(getEventSpan(event), date);
}

/** Stores an event, single or recurring, with its note. `fields.id` defaults to a new id. */
export function planEventSave({ fields, span, noteText = '' }, { createId }) {
  return buildEvents({ ...fields, id: fields.id ?? createId() }, span, createId).flatMap((event) => [
    createPutChange('events', event),
    ...planEventNote(event.id, noteText),
  ]);
}

/** Deletes a single event or a whole series, and erases its notes. */
export function planEventDeletion(event, { notesById }) {
  const noteIds = [event.id, ...listOccurrenceNotes(notesById, event).map(({ id }) => id)];
  return [createDeleteChange('events', event.id), ...noteIds.map((id) => createDeleteChange('notes', id))];
}

/** Plans for several occurrences of one series can be concatenated: the store unites exception dates. */
export function planOccurrenceDeletion(occurrence, context) {
  const { event, date } = occurrence;
  if (!event.recurrence) return planEventDeletion(event, context);
  return [
    createPutChange('events', mergeExceptionDates(event, { exceptionDates: [date] })),
    createDeleteChange('notes', getOccurrenceKey(occurrence)),
  ];
}

/** Creates a single event from one occurrence of a series, without changing the series. */
export function planOccurrenceCopy(occurrence, edit, { notesById, createId }) {
  const { event } = occurrence;
  const {
    fields,
    span = getOccurrenceSpan(occurrence),
    noteText = getNoteText(notesById, occurrence),
  } = edit;
  const copy = buildSingleEvent({ ...event, ...fields, id: createId(), recurrenceParentId: event.id }, span);
  return [createPutChange('events', copy), ...planEventNote(copy.id, noteText)];
}

export function planOccurrenceEdit(occurrence, edit, context) {
  const { event } = occurrence;
  if (event.recurrence) {
    return [...planOccurrenceDeletion(occurrence, context), ...planOccurrenceCopy(occurrence, edit, context)];
  }
  const fields = { ...event, ...edit.fields };
  const currentNoteText = getNoteText(context.notesById, occurrence);
  const { span, noteText = currentNoteText } = edit;
  return (span ? buildEvents(fields, span, context.createId) : [fields]).flatMap((editedEvent) => {
    const keepsNote = editedEvent.id === event.id && noteText === currentNoteText;
    return [
      createPutChange('events', editedEvent),
      ...(keepsNote ? [] : planEventNote(editedEvent.id, noteText)),
    ];
  });
}
