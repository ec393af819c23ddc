// Carries a change to one of a rotation's shifts over to the rotation.
import { moveSpanToDate } from '../events/eventSpans.js';
import { createPutChange } from '../records/changes.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { getSeries } from '../recurrence/series.js';
import { countDaysBetween, getModulus, MAX_DATE, toEpochDay } from '../time/dates.js';
import { findNextDate, planEditFromOccurrence } from './futureShifts.js';
import { planNoteTransfer } from './noteTransfer.js';
import { classifyRotationEvents } from './rotationEvents.js';

function listCreatedEvents(changes, previousEvent) {
  return changes
    .filter(({ collection, id }) => collection === 'events' && id !== previousEvent.id)
    .map(({ record }) => record);
}

/** Applies `edit` of `occurrence` to another `event` of its rotation. Notes that differ stay. */
function planSiblingEdit(event, { occurrence, edit }, context) {
  const date = findNextDate(event, occurrence.date);
  if (!date) return [];
  const getText = (noteId) => context.notesById.get(noteId)?.text;
  const noteText = getText(event.id) === getText(occurrence.event.id) ? edit.noteText : undefined;
  const span = edit.span && moveSpanToDate(edit.span, date);
  const changes = planEditFromOccurrence({ event, date }, { fields: edit.fields, span, noteText }, context);

  // `noteText` also overwrites the note of the first occurrence, which the user has not seen here.
  const text = noteText !== undefined && getText(getOccurrenceKey({ event, date }));
  const firstNotes = text ? [{ date, text, tz: event.tz }] : [];
  return [...changes, ...planNoteTransfer(firstNotes, listCreatedEvents(changes, event), context)];
}

/**
 * Applies `edit` of `occurrence`, from its date on, to the shifts of `rotation` that have the same
 * template. Swapped shifts stay. `edit` changes neither the date nor the recurrence.
 */
export function planRotationFutureEdit({ occurrence, edit, rotation, events }, context) {
  const { id, shiftTemplateId: previousTemplateId } = occurrence.event;
  const { shiftTemplateId = previousTemplateId } = edit.fields;
  const shiftTemplateIds = rotation.shiftTemplateIds.map((templateId) =>
    templateId && templateId === previousTemplateId ? shiftTemplateId : templateId,
  );
  const siblingEvents = classifyRotationEvents(rotation.id, events).patternEvents.filter(
    (event) => event.id !== id && event.shiftTemplateId === previousTemplateId,
  );
  return [
    createPutChange('rotations', { ...rotation, shiftTemplateIds }),
    ...planEditFromOccurrence(occurrence, edit, context),
    ...siblingEvents.flatMap((event) => planSiblingEdit(event, { occurrence, edit }, context)),
  ];
}

/**
 * Updates the day of `rotation`'s pattern whose series takes `edit` from `occurrence` on. Without
 * `edit` the series ends there, and its day becomes a day off.
 */
export function planPatternDayUpdate({ occurrence: { event, date }, edit, rotation }) {
  // A series that ends before its rotation belongs to an earlier pattern.
  if (!rotation || getSeries(event).lastDay < toEpochDay(rotation.lastDate ?? MAX_DATE)) return [];

  const shiftTemplateIds = [...rotation.shiftTemplateIds];
  const getIndex = (dayDate) =>
    getModulus(countDaysBetween(rotation.firstDate, dayDate), shiftTemplateIds.length);
  if (shiftTemplateIds[getIndex(date)] === event.shiftTemplateId) shiftTemplateIds[getIndex(date)] = null;
  const staysInPattern = edit && !('typeId' in edit.fields) && !('recurrence' in edit.fields);
  if (staysInPattern) {
    const { shiftTemplateId } = { ...event, ...edit.fields };
    shiftTemplateIds[getIndex(edit.span?.startDate ?? date)] ??= shiftTemplateId;
  }
  return [createPutChange('rotations', { ...rotation, shiftTemplateIds })];
}
