// Replacing shifts never erases a note: the note stays on its date.
import { getEventSpan } from '../events/eventSpans.js';
import { parseNoteId, planOccurrenceNote } from '../events/notes.js';
import { planEventSave } from '../events/occurrenceChanges.js';
import { PERSONAL_TYPE_ID } from '../records/builtInRecords.js';
import { countCharacters, MAX_NOTE_LENGTH } from '../records/fields.js';
import { addDaysToDate } from '../time/dates.js';
import { findNextDate } from './futureShifts.js';

const NOTE_EVENT_FIELDS = {
  typeId: PERSONAL_TYPE_ID,
  calendarId: 'personal',
  title: 'Shift note',
  isBusy: false,
};

/** Lists `{ id, date, text, tz }` for each note that `changes` erase from one of `events`. */
export function listErasedNotes(changes, events, { notesById }) {
  return changes
    .filter(({ collection, id, record }) => collection === 'notes' && !record && notesById.get(id)?.text)
    .map(({ id }) => {
      const { eventId, date } = parseNoteId(id);
      const { startDate, tz } = getEventSpan(events.find((event) => event.id === eventId));
      return { id, date: date ?? startDate, text: notesById.get(id).text, tz };
    });
}

function planNoteEvent({ date, text, tz }, context) {
  const span = { allDay: true, startDate: date, endDate: addDaysToDate(date, 1), tz };
  return planEventSave({ fields: NOTE_EVENT_FIELDS, span, noteText: text }, context);
}

/**
 * Appends each of `notes` to the shift of `newEvents` on its date. A note with no such shift, or
 * one that would exceed the length limit there, gets an all-day event of its own.
 */
export function planNoteTransfer(notes, newEvents, context) {
  const textsByDate = new Map();
  return notes.flatMap((note) => {
    const { date } = note;
    const event = newEvents.find((newEvent) => findNextDate(newEvent, date) === date);
    const text = textsByDate.has(date) ? `${textsByDate.get(date)}\n${note.text}` : note.text;
    if (!event || countCharacters(text) > MAX_NOTE_LENGTH) return planNoteEvent(note, context);
    textsByDate.set(date, text);
    return planOccurrenceNote({ event, date }, text, context);
  });
}
