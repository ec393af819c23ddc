import { addDaysToDate, getMonth } from '@daymoon/domain';

// Series, and events that cross a month boundary, are candidates for every range.
const MULTI_MONTH_KEY = 'multiMonth';

function getBucketKey({ recurrence, start, end }) {
  return recurrence || getMonth(start) !== getMonth(end) ? MULTI_MONTH_KEY : getMonth(start);
}

/** Groups events by UTC month, so that the cost of a range query does not grow with the history. */
export function createEventIndex(events) {
  const bucketsByKey = new Map();

  function addEvent(event) {
    const key = getBucketKey(event);
    if (!bucketsByKey.has(key)) bucketsByKey.set(key, new Map());
    bucketsByKey.get(key).set(event.id, event);
  }

  function replaceEvent(previousEvent, event) {
    if (previousEvent) bucketsByKey.get(getBucketKey(previousEvent))?.delete(previousEvent.id);
    if (event && !event.deleted) addEvent(event);
  }

  /** Returns a superset of the events that occur in the range, in any time zone. */
  function findEvents({ startDate, endDate }) {
    const firstMonth = getMonth(addDaysToDate(startDate, -1));
    const lastMonth = getMonth(endDate);
    return [...bucketsByKey]
      .filter(([key]) => key === MULTI_MONTH_KEY || (key >= firstMonth && key <= lastMonth))
      .flatMap(([, eventsById]) => [...eventsById.values()]);
  }

  events.forEach(addEvent);
  return { replaceEvent, findEvents };
}
