// Decides what a recipient sees of an owner's records.
import { isHealthType } from '@daymoon/domain';

/** The allowlist: a field is private until it is listed. `detailFields` need the detail level `full`. */
export const SHARED_FIELDS = {
  calendars: { baseFields: ['id', 'name', 'color'], detailFields: [] },
  eventTypes: { baseFields: ['id', 'kind', 'color'], detailFields: ['name', 'icon'] },
  events: {
    baseFields: [
      'id',
      'calendarId',
      'typeId',
      'allDay',
      'start',
      'end',
      'tz',
      'recurrence',
      'recurrenceParentId',
      'exceptionDates',
      'isBusy',
    ],
    detailFields: ['title', 'shiftLabel'],
  },
};

// The owner's title or label could name the kind of time off.
const TIME_OFF_OVERRIDES = { title: 'Time off', shiftLabel: null, isBusy: false };

export function pickSharedFields(collection, record, { detailLevel }) {
  const { baseFields, detailFields } = SHARED_FIELDS[collection];
  const fields = detailLevel === 'full' ? [...baseFields, ...detailFields] : baseFields;
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

export function isShareableType(eventType) {
  return eventType.enabled && !eventType.deleted && !isHealthType(eventType);
}

/** Returns `{ event, eventType }` as the recipient of `share` sees them, or `null` if the event is hidden. */
export function getSharedEventView(event, eventTypesById, share) {
  if (event.deleted || event.calendarId !== share.calendarId) return null;
  const eventType = eventTypesById.get(event.typeId);
  if (!isShareableType(eventType)) return null;
  const maskedEvent = event.timeOffKind ? { ...event, ...TIME_OFF_OVERRIDES } : event;
  if (share.detailLevel === 'busy' && !maskedEvent.isBusy) return null;
  return {
    event: pickSharedFields('events', maskedEvent, share),
    eventType: pickSharedFields('eventTypes', eventType, share),
  };
}

/** Returns `{ calendar, eventTypes, events }` with the visible ones of `events` and the types that they use. */
export function buildSharedView(share, events, eventTypesById) {
  const views = events.map((event) => getSharedEventView(event, eventTypesById, share)).filter(Boolean);
  const usedTypesById = new Map(views.map(({ eventType }) => [eventType.id, eventType]));
  return {
    calendar: { id: share.calendarId, name: share.calendarName, color: share.calendarColor },
    eventTypes: [...usedTypesById.values()],
    events: views.map(({ event }) => event),
  };
}
