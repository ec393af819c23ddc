// A draft holds the event editor's values as they were typed.
//
// `repeat` is `{ recurrence, anchorDate, isStored }`: a rule, the start date that it was written for,
// and whether it is the unedited rule of a stored event. `isCalendarChosen` stops the calendar
// from following the type.
import { z } from 'zod';

import { getCalendarIdForType, isHealthType } from '../events/classification.js';
import { createShiftSpan } from '../events/eventSpans.js';
import { getRemainingRecurrence } from '../events/futureChanges.js';
import { getNoteText } from '../events/notes.js';
import { getOccurrenceSpan } from '../events/occurrenceChanges.js';
import { PERSONAL_TYPE_ID, WORK_TYPE_ID } from '../records/builtInRecords.js';
import { eventSchema } from '../records/eventSchema.js';
import { createTextInputSchema, noteTextSchema, titleSchema } from '../records/fields.js';
import { getPaidMinutes } from '../shifts/hours.js';
import { getSpanOccurrence } from './draftOccurrences.js';
import { createDefaultSpan, DEFAULT_TIMES, findSpanErrorCode, rollOverSpanEnd } from './draftSpans.js';
import { createNumberInputSchema } from './inputSchemas.js';
import { findFirstRepeatDate, moveRecurrence } from './repeatOptions.js';

const EMPTY_HOURS_VALUES = { breakMinutes: '', payMultiplier: '' };
const EMPTY_SHIFT_VALUES = { ...EMPTY_HOURS_VALUES, shiftLabel: '', shiftTemplateId: null };

const breakInputSchema = createNumberInputSchema(eventSchema.shape.breakMinutes);

/** Returns the first usable type of: `typeId`, Personal, any other. Falls back to Personal if all are disabled. */
function selectInitialType(eventTypes, typeId) {
  const usableTypes = eventTypes.filter((eventType) => eventType.enabled && !isHealthType(eventType));
  const personalType = eventTypes.find(({ id }) => id === PERSONAL_TYPE_ID);
  const fallbackType = personalType.enabled ? personalType : (usableTypes[0] ?? personalType);
  return usableTypes.find(({ id }) => id === typeId) ?? fallbackType;
}

export function createNewDraft({ date, typeId, ...times }, { eventTypes, calendars, nowMs, timeZone }) {
  const eventType = selectInitialType(eventTypes, typeId);
  return {
    typeId: eventType.id,
    title: '',
    span: createDefaultSpan(date, times, { nowMs, timeZone }),
    isBusy: true,
    repeat: { recurrence: null, anchorDate: date, isStored: false },
    ...EMPTY_SHIFT_VALUES,
    calendarId: getCalendarIdForType(eventType, calendars),
    isCalendarChosen: false,
    note: '',
  };
}

/** The times are in the event's own zone. Times added to an all-day event are in `timeZone`. */
export function createOccurrenceDraft(occurrence, { notesById, timeZone }) {
  const { event, date } = occurrence;
  const span = getOccurrenceSpan(occurrence);
  return {
    typeId: event.typeId,
    title: event.title,
    span: event.allDay ? { ...span, ...DEFAULT_TIMES, tz: timeZone } : span,
    isBusy: event.isBusy,
    repeat: {
      recurrence: event.recurrence && getRemainingRecurrence(occurrence),
      anchorDate: date,
      isStored: true,
    },
    shiftLabel: event.shiftLabel ?? '',
    breakMinutes: String(event.breakMinutes ?? ''),
    payMultiplier: String(event.payMultiplier ?? ''),
    shiftTemplateId: event.shiftTemplateId,
    calendarId: event.calendarId,
    isCalendarChosen: true,
    note: getNoteText(notesById, occurrence),
  };
}

/** The duplicate of a rotation's shift does not repeat, because its rule belongs to the rotation. */
export function createDuplicateDraft(occurrence, options) {
  const draft = createOccurrenceDraft(occurrence, options);
  return setDraftRecurrence(draft, occurrence.event.rotationId ? null : draft.repeat.recurrence);
}

export function isWorkDraft({ typeId }) {
  return typeId === WORK_TYPE_ID;
}

/** Returns the title that replaces an empty one. */
export function getDefaultTitle({ typeId, shiftLabel }, eventTypesById) {
  return (isWorkDraft({ typeId }) && shiftLabel) || (eventTypesById.get(typeId)?.name ?? '');
}

/** Returns `draft` with its default title if `previousDraft` had the default title too. */
export function updateDefaultTitle(draft, previousDraft, eventTypesById) {
  const hadDefaultTitle = previousDraft.title === getDefaultTitle(previousDraft, eventTypesById);
  return hadDefaultTitle ? { ...draft, title: getDefaultTitle(draft, eventTypesById) } : draft;
}

export function setDraftSpan(draft, span) {
  return { ...draft, span: isWorkDraft(draft) ? rollOverSpanEnd(span) : span };
}

export function setDraftType(draft, eventType, calendars) {
  const calendarId = draft.isCalendarChosen ? draft.calendarId : getCalendarIdForType(eventType, calendars);
  return setDraftSpan({ ...draft, typeId: eventType.id, calendarId }, draft.span);
}

export function setDraftCalendar(draft, calendarId) {
  return { ...draft, calendarId, isCalendarChosen: true };
}

export function setDraftTemplate(draft, template, calendars) {
  const hasCalendar = calendars.some(({ id }) => id === template.calendarId);
  return {
    ...draft,
    span: createShiftSpan(draft.span.startDate, template, draft.span.tz),
    shiftLabel: template.label,
    breakMinutes: String(template.breakMinutes),
    shiftTemplateId: template.id,
    calendarId: hasCalendar ? template.calendarId : draft.calendarId,
  };
}

export function setDraftRecurrence(draft, recurrence) {
  return { ...draft, repeat: { recurrence, anchorDate: draft.span.startDate, isStored: false } };
}

/** Returns the RRULE value for the draft's current start date, or `null`. */
export function getDraftRecurrence({ repeat, span }) {
  return moveRecurrence(repeat.recurrence, repeat.anchorDate, span.startDate);
}

/** Returns `null` while the span or the break is invalid. */
export function getDraftPaidMinutes({ span, breakMinutes }) {
  const { success, data } = breakInputSchema.safeParse(breakMinutes);
  if (!success || findSpanErrorCode(span)) return null;
  return getPaidMinutes(getSpanOccurrence(span, { breakMinutes: data }));
}

/** A stored rule is exempt, because one occurrence can move past the end of its series. */
function hasOccurrence(draft) {
  const recurrence = getDraftRecurrence(draft);
  return !recurrence || draft.repeat.isStored || findFirstRepeatDate(recurrence, draft.span) !== null;
}

function clearHiddenValues(draft) {
  if (!isWorkDraft(draft)) return { ...draft, ...EMPTY_SHIFT_VALUES };
  return draft.span.allDay ? { ...draft, ...EMPTY_HOURS_VALUES } : draft;
}

/** Converts a draft's typed text to field values. */
export const draftValuesSchema = z.preprocess(
  clearHiddenValues,
  z.looseObject({
    title: createTextInputSchema(titleSchema),
    shiftLabel: createTextInputSchema(titleSchema),
    breakMinutes: breakInputSchema,
    payMultiplier: createNumberInputSchema(eventSchema.shape.payMultiplier),
    note: createTextInputSchema(noteTextSchema),
  }),
);

export const eventDraftSchema = draftValuesSchema
  .refine(({ span }) => !findSpanErrorCode(span), {
    path: ['span'],
    message: 'must end after its start, and within 24 hours unless allDay is true',
  })
  .refine(hasOccurrence, { path: ['repeat'], message: 'must generate at least one occurrence' });
