import { expandEvents, filterVisibleEvents, getWindow } from '@daymoon/domain';

/** Lists the occurrences of enabled types from `range.startDate` up to the exclusive `range.endDate`. */
export function listOccurrences(store, range, timeZone) {
  const events = filterVisibleEvents(store.findEvents(range), store.getRecords('eventTypes'));
  return expandEvents(events, getWindow(range, timeZone));
}
