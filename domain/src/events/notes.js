// `notesById` is a Map of note records. A note on an occurrence overrides the note of its series,
// also when its text is empty.
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { createDeleteChange, createPutChange } from '../records/changes.js';

/** Returns the note that applies to `{ event, date }`, or an empty string. */
export function getNoteText(notesById, occurrence) {
  return (notesById.get(getOccurrenceKey(occurrence)) ?? notesById.get(occurrence.event.id))?.text ?? '';
}

/** Returns `{ eventId, date }`; `date` is `null` for the note of a whole event. */
export function parseNoteId(noteId) {
  const [eventId, date = null] = noteId.split(':');
  return { eventId, date };
}

/** Lists `{ id, date, text }` for the notes on individual occurrences of `event`. */
export function listOccurrenceNotes(notesById, event) {
  if (!event.recurrence) return [];
  return Array.from(notesById.values())
    .filter(({ id }) => id.startsWith(`${event.id}:`))
    .map(({ id, text }) => ({ id, date: parseNoteId(id).date, text }));
}

/** Sets the note of a whole event. Empty text erases it. */
export function planEventNote(eventId, text) {
  return [text ? createPutChange('notes', { id: eventId, text }) : createDeleteChange('notes', eventId)];
}

/** Sets the note of one occurrence without changing the event record. */
export function planOccurrenceNote(occurrence, text, { notesById }) {
  const { event } = occurrence;
  if (!event.recurrence) return planEventNote(event.id, text);
  const id = getOccurrenceKey(occurrence);
  const equalsSeriesNote = text === (notesById.get(event.id)?.text ?? '');
  return [equalsSeriesNote ? createDeleteChange('notes', id) : createPutChange('notes', { id, text })];
}
