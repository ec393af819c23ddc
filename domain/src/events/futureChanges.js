// Plans changes to an occurrence and all later ones. `occurrenceChanges.js` describes `edit` and `context`.
import { createDeleteChange, createPutChange } from '../records/changes.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { formatRule, parseRule } from '../recurrence/rule.js';
import { listSeriesDates } from '../recurrence/series.js';
import { addDaysToDate, countDaysBetween } from '../time/dates.js';
import { buildEvents } from './eventSpans.js';
import { listOccurrenceNotes, planEventNote } from './notes.js';
import { getOccurrenceSpan, planEventDeletion } from './occurrenceChanges.js';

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

function findNextRuleDate(series, startDate) {
  return series.recurrence ? listSeriesDates(series, { startDate, limit: 1 })[0] : undefined;
}

/** Maps a date of the old series to `series`, whose start moved by `offsetDays`. The same date has priority. */
function mapSeriesDate(series, date, offsetDays) {
  const candidates = [date, addDaysToDate(date, offsetDays)];
  return candidates.find((candidate) => findNextRuleDate(series, candidate) === candidate) ?? date;
}

/** Attaches each note to its mapped occurrence in `series`, or to the next one if the rule skips that date. */
function planNoteTransfer(notes, series, offsetDays) {
  const textsByDate = new Map();
  for (const note of notes) {
    const date = findNextRuleDate(series, mapSeriesDate(series, note.date, offsetDays));
    if (date) textsByDate.set(date, [...(textsByDate.get(date) ?? []), note.text]);
  }
  return [...textsByDate].map(([date, texts]) =>
    createPutChange('notes', { id: getOccurrenceKey({ event: series, date }), text: texts.join('\n') }),
  );
}

/** Keeps the note of the edited occurrence, which is the first of `firstEvent`. */
function planFirstNoteTransfer({ text }, firstEvent, date) {
  if (!firstEvent.recurrence) return planEventNote(firstEvent.id, text);
  return planNoteTransfer([{ date, text }], firstEvent, 0);
}

/** Splits a series at `occurrence`. The new series keeps the notes, later exceptions and remaining count. */
export function planFutureEdit(occurrence, edit, context) {
  const { event, date } = occurrence;
  const { notesById, createId } = context;
  const { span = getOccurrenceSpan(occurrence), noteText = notesById.get(event.id)?.text } = edit;
  const offsetDays = countDaysBetween(date, span.startDate);

  const fields = {
    ...event,
    recurrence: getRemainingRecurrence(occurrence),
    ...edit.fields,
    id: createId(),
    exceptionDates: [],
  };
  const [series, ...detachedEvents] = buildEvents(fields, span, createId);
  const exceptionDates = event.exceptionDates
    .filter((exceptionDate) => exceptionDate > date)
    .map((exceptionDate) => mapSeriesDate(series, exceptionDate, offsetDays))
    .filter((exceptionDate) => exceptionDate !== span.startDate);
  const newEvents = [...detachedEvents, { ...series, exceptionDates }];

  const firstNote = edit.noteText === undefined && notesById.get(getOccurrenceKey(occurrence));
  const laterNotes = listOccurrenceNotes(notesById, event).filter((note) => note.date > date);

  return [
    ...planFutureDeletion(occurrence, context),
    ...newEvents.flatMap((newEvent) => [
      createPutChange('events', newEvent),
      ...planEventNote(newEvent.id, noteText),
    ]),
    ...(firstNote ? planFirstNoteTransfer(firstNote, newEvents[0], span.startDate) : []),
    ...planNoteTransfer(laterNotes, series, offsetDays),
  ];
}
