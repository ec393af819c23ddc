import { HABITS_CALENDAR_ID, WORK_CALENDAR_ID, WORK_TYPE_ID } from '../records/builtInRecords.js';

/** Period and Poop entries are private logs; no event has one of these types. */
export function isHealthType(eventType) {
  return eventType.kind === 'period' || eventType.kind === 'poop';
}

/** A shift is a Work event that is not time off. */
export function isShift(event) {
  return event.typeId === WORK_TYPE_ID && !event.timeOffKind;
}

/** Drops the events of disabled types. An event whose type was deleted stays visible. */
export function filterVisibleEvents(events, eventTypes) {
  const disabledTypeIds = new Set(eventTypes.filter(({ enabled }) => !enabled).map(({ id }) => id));
  return disabledTypeIds.size === 0 ? events : events.filter(({ typeId }) => !disabledTypeIds.has(typeId));
}

/** Two devices can each mark a calendar as the default; the later edit wins. */
export function getDefaultCalendar(calendars) {
  const defaultCalendars = calendars.filter(({ isDefault }) => isDefault);
  defaultCalendars.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  return defaultCalendars[0] ?? calendars[0];
}

/** Returns the id of the calendar that a new event of `eventType` belongs in. */
export function getCalendarIdForType(eventType, calendars) {
  const hasCalendar = (calendarId) => calendars.some(({ id }) => id === calendarId);
  if (eventType.kind === 'work' && hasCalendar(WORK_CALENDAR_ID)) return WORK_CALENDAR_ID;
  if (eventType.isHabit && hasCalendar(HABITS_CALENDAR_ID)) return HABITS_CALENDAR_ID;
  // Two devices can delete each other's last calendar; the server accepts a deleted calendar's id.
  return getDefaultCalendar(calendars)?.id ?? WORK_CALENDAR_ID;
}
