// Plans changes to event types and calendars.
import { z } from 'zod';

import { getDefaultCalendar } from '../events/classification.js';
import { planEventDeletion } from '../events/occurrenceChanges.js';
import { createDeleteChange, createPutChange } from '../records/changes.js';
import { createTextInputSchema, nameSchema } from '../records/fields.js';

/**
 * Validates the form of a type or calendar among `records`. A name that is taken gives the message
 * `duplicateName`; `currentName` is always accepted, because two devices can create the same name.
 */
export function createCategoryFormSchema(records, currentName) {
  const takenNames = records.filter(({ name }) => name !== currentName).map(({ name }) => name.toLowerCase());
  const isAvailable = (name) => name === currentName || !takenNames.includes(name.toLowerCase());
  return z.looseObject({ name: createTextInputSchema(nameSchema).refine(isAvailable, 'duplicateName') });
}

/** Moves the type's events to `targetTypeId`, or deletes them with their notes when it is `null`. */
export function planTypeDeletion({ typeId, targetTypeId, events }, context) {
  const eventChanges = events
    .filter((event) => event.typeId === typeId)
    .flatMap((event) =>
      targetTypeId
        ? createPutChange('events', { ...event, typeId: targetTypeId })
        : planEventDeletion(event, context),
    );
  return [...eventChanges, createDeleteChange('eventTypes', typeId)];
}

/** Stores `calendar`, with `isDefault: true` as the only default when `becomesDefault` is true. */
export function planCalendarSave({ calendar, becomesDefault, calendars }) {
  if (!becomesDefault) return [createPutChange('calendars', calendar)];
  const formerDefaults = calendars.filter(({ id, isDefault }) => isDefault && id !== calendar.id);
  return [
    ...formerDefaults.map((formerDefault) =>
      createPutChange('calendars', { ...formerDefault, isDefault: false }),
    ),
    createPutChange('calendars', { ...calendar, isDefault: true }),
  ];
}

/** Returns the records of `{ events, shiftTemplates, rotations }` that belong to the calendar. */
export function getCalendarContents(calendarId, { events, shiftTemplates, rotations }) {
  const isInCalendar = (record) => record.calendarId === calendarId;
  return {
    events: events.filter(isInCalendar),
    shiftTemplates: shiftTemplates.filter(isInCalendar),
    rotations: rotations.filter(isInCalendar),
  };
}

/**
 * Returns the default calendar after `calendarId` is deleted. A new default is one without `shares`
 * where possible, so that new events do not start out shared.
 */
export function getRemainingDefaultCalendar(calendarId, calendars, shares) {
  const defaultCalendar = getDefaultCalendar(calendars);
  if (defaultCalendar.id !== calendarId) return defaultCalendar;
  const otherCalendars = calendars.filter(({ id }) => id !== calendarId);
  return (
    otherCalendars.find(({ id }) => !shares.some((share) => share.calendarId === id)) ?? otherCalendars[0]
  );
}

function planContentMove({ calendarId, targetCalendarId, records }) {
  const isInCalendar = (record) => record.calendarId === calendarId;
  const moveRecord = (record) =>
    isInCalendar(record) ? { ...record, calendarId: targetCalendarId } : record;

  // Time off in any calendar records the calendar of each shift that it replaced.
  function planEventMove(event) {
    const replacedShifts = event.timeOffDetails?.replacedShifts ?? [];
    if (![event, ...replacedShifts].some(isInCalendar)) return [];
    const timeOffDetails = event.timeOffDetails && {
      ...event.timeOffDetails,
      replacedShifts: replacedShifts.map(moveRecord),
    };
    return createPutChange('events', { ...moveRecord(event), timeOffDetails });
  }

  return [
    ...records.events.flatMap(planEventMove),
    ...['shiftTemplates', 'rotations'].flatMap((collection) =>
      records[collection]
        .filter(isInCalendar)
        .map((record) => createPutChange(collection, moveRecord(record))),
    ),
  ];
}

function planContentDeletion({ calendarId, records }, context) {
  const { events, shiftTemplates, rotations } = getCalendarContents(calendarId, records);
  return [
    ...events.flatMap((event) => planEventDeletion(event, context)),
    ...shiftTemplates.map(({ id }) => createDeleteChange('shiftTemplates', id)),
    ...rotations.map(({ id }) => createDeleteChange('rotations', id)),
  ];
}

/**
 * Moves the calendar's contents to `targetCalendarId`, or deletes them when it is `null`. `records` is
 * `{ calendars, events, shiftTemplates, rotations }`; `shares` are the active outgoing shares.
 */
export function planCalendarDeletion({ calendarId, targetCalendarId, records, shares }, context) {
  const { calendars } = records;
  const defaultCalendar = getRemainingDefaultCalendar(calendarId, calendars, shares);
  if (!defaultCalendar)
    throw new RangeError(`calendarId must not be the last calendar; received "${calendarId}"`);
  return [
    ...(targetCalendarId
      ? planContentMove({ calendarId, targetCalendarId, records })
      : planContentDeletion({ calendarId, records }, context)),
    ...planCalendarSave({ calendar: defaultCalendar, becomesDefault: true, calendars }),
    createDeleteChange('calendars', calendarId),
  ];
}
