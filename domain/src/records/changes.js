// A change is `{ collection, id, record }`, with `record: null` for a deletion. Functions named
// `plan…` return the changes of one user action; the store commits them as one transaction and
// sets `updatedAt`.

export function createPutChange(collection, record) {
  return { collection, id: record.id, record };
}

export function createDeleteChange(collection, id) {
  return { collection, id, record: null };
}

/** Returns `event` with the exception dates of both copies; the same object if none is new. */
export function mergeExceptionDates(event, otherCopy) {
  if (!otherCopy?.exceptionDates?.length) return event;
  const exceptionDates = new Set(event.exceptionDates);
  const addedDates = otherCopy.exceptionDates.filter((date) => !exceptionDates.has(date));
  if (addedDates.length === 0) return event;
  return { ...event, exceptionDates: [...new Set([...exceptionDates, ...addedDates])].sort() };
}
