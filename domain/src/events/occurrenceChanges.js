// Plans edits and deletions of "this event" and "this and future events".
// `context` is `{ notesById, createId }`. An `edit` is `{ fields?, span?, noteText? }`; what it
// omits stays as it is.
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { formatRule, parseRule } from '../recurrence/rule.js';
import { listSeriesDates } from '../recurrence/series.js';
import { createDeleteChange, createPutChange, mergeExceptionDates } from '../records/changes.js';
import { addDaysToDate } from '../time/dates.js';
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
  const { span, noteText = getNoteText(context.notesById, occurrence) } = edit;
  const fields = { ...event, ...edit.fields };
  if (span) return planEventSave({ fields, span, noteText }, context);
  return [createPutChange('events', fields), ...planEventNote(event.id, noteText)];
}

/** Ends the series `event` before `date`, which need not be an occurrence date. */
export function planFutureDeletion({ event, date }, context) {
  if (listSeriesDates(event, { startDate: date, limit: 1 }).length === 0) return [];
  const earlierDates = listSeriesDates(event, { endDate: date, limit: event.exceptionDates.length + 1 });
  if (earlierDates.every((earlierDate) => event.exceptionDates.includes(earlierDate))) {
    return planEventDeletion(event, context);
  }
  const recurrence = formatRule({
    ...parseRule(event.recurrence),
    count: null,
    until: addDaysToDate(date, -1),
  });
  const futureNotes = listOccurrenceNotes(context.notesById, event).filter((note) => note.date >= date);
  return [
    createPutChange('events', { ...event, recurrence }),
    ...futureNotes.map(({ id }) => createDeleteChange('notes', id)),
  ];
}

/** Returns the series' rule for the occurrences from `date` on: COUNT excludes the earlier ones. */
export function getRemainingRecurrence({ event, date }) {
  const rule = parseRule(event.recurrence);
  if (rule.count === null) return event.recurrence;
  return formatRule({ ...rule, count: rule.count - listSeriesDates(event, { endDate: date }).length });
}

/** Splits a series at `occurrence`. The new series keeps the notes, later exceptions and remaining count. */
export function planFutureEdit(occurrence, edit, context) {
  const { event, date } = occurrence;
  const { span = getOccurrenceSpan(occurrence), noteText = context.notesById.get(event.id)?.text } = edit;
  const fields = {
    ...event,
    recurrence: getRemainingRecurrence(occurrence),
    ...edit.fields,
    id: context.createId(),
    exceptionDates: event.exceptionDates.filter(
      (exception) => exception > date && exception !== span.startDate,
    ),
  };
  const newEvents = buildEvents(fields, span, context.createId);
  const [newSeries, detachedEvent] = newEvents;

  function planNoteMove(note) {
    const isEditedOccurrence = note.date === date;
    if (isEditedOccurrence && edit.noteText !== undefined) return [];
    const owner = isEditedOccurrence ? (detachedEvent ?? newSeries) : newSeries;
    if (!owner.recurrence) return isEditedOccurrence ? planEventNote(owner.id, note.text) : [];
    const id = getOccurrenceKey({ event: owner, date: isEditedOccurrence ? span.startDate : note.date });
    return [createPutChange('notes', { id, text: note.text })];
  }

  return [
    ...planFutureDeletion(occurrence, context),
    ...newEvents.flatMap((newEvent) => [
      createPutChange('events', newEvent),
      ...planEventNote(newEvent.id, noteText),
    ]),
    ...listOccurrenceNotes(context.notesById, event)
      .filter((note) => note.date >= date)
      .flatMap(planNoteMove),
  ];
}
