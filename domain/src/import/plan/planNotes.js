// A note with `isImported` follows the file. Any other note is the user's own: it is never replaced,
// and it moves to the event that takes the place of its event.
import { parseNoteId } from '../../events/notes.js';
import { createPutChange } from '../../records/changes.js';
import { getOccurrenceKey } from '../../recurrence/expandEvents.js';
import { getStartDate, occursOnDate } from '../eventDates.js';
import { groupBy } from '../../collections.js';
import { getMainEvent } from './matchEvents.js';

/** Lists `{ text, event, date }` for the own notes that `deletions` erase; a series' note has no date. */
function listDisplacedNotes(deletions, storedEventsById, notesById) {
  const erasedIds = deletions
    .filter(({ collection, record }) => collection === 'notes' && !record)
    .map(({ id }) => id);
  return [...new Set(erasedIds)]
    .map((id) => notesById.get(id))
    .filter((note) => note?.text && !note.isImported)
    .map(({ id, text }) => {
      const { eventId, date } = parseNoteId(id);
      const event = storedEventsById.get(eventId);
      return { text, event, date: event.recurrence ? date : getStartDate(event) };
    });
}

/** Returns `findText(date)`: the displaced note that applied on `date`. */
function createDisplacedNoteFinder(displacedNotes) {
  const notesByDate = groupBy(displacedNotes, ({ date }) => date);
  const seriesNotes = notesByDate.get(null) ?? [];
  return (date) =>
    (notesByDate.get(date)?.shift() ?? seriesNotes.find(({ event }) => occursOnDate(event, date)))?.text;
}

/**
 * Returns the note `changes` for `items`, each `{ event, group?, details }`, and `lostNoteCount`: the
 * number of own notes that `deletions` erase and no event takes over.
 */
export function planNotes(items, deletions, { storedEventsById, notesById }) {
  const displacedNotes = listDisplacedNotes(deletions, storedEventsById, notesById);
  const findDisplacedText = createDisplacedNoteFinder(displacedNotes);

  function planEventNote({ event, group, details }) {
    const previousNote = group && notesById.get(getMainEvent(group).id);
    const canInherit = !group && !event.recurrence;
    const inheritedText = canInherit && findDisplacedText(details.originalDate ?? getStartDate(event));
    const ownText = previousNote && !previousNote.isImported ? previousNote.text : inheritedText;
    const text = ownText || details.noteText || previousNote?.text;
    if (!text || text === notesById.get(event.id)?.text) return [];
    return [createPutChange('notes', { id: event.id, text, ...(!ownText && { isImported: true }) })];
  }

  function planOccurrenceNotes({ event, group }) {
    if (!group || !event.recurrence) return [];
    return displacedNotes
      .filter((note) => note.date && group.includes(note.event) && occursOnDate(event, note.date))
      .map(({ text, date }) => createPutChange('notes', { id: getOccurrenceKey({ event, date }), text }));
  }

  const changes = items.flatMap((item) => [...planEventNote(item), ...planOccurrenceNotes(item)]);
  const keptTexts = new Set([...deletions, ...changes].map(({ record }) => record?.text));
  return { changes, lostNoteCount: displacedNotes.filter(({ text }) => !keptTexts.has(text)).length };
}
