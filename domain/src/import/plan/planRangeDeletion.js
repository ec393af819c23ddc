import { planFutureDeletion, planFutureEdit } from '../../events/futureChanges.js';
import { planEventDeletion } from '../../events/occurrenceChanges.js';
import { listSeriesDates } from '../../recurrence/series.js';
import { occursInRange } from '../eventDates.js';
import { createPartialImportKey } from '../importKeys.js';

/**
 * Deletes the occurrences of an imported event within `range`. A series is split instead of given
 * exception dates, because those could never be removed again.
 */
export function planRangeDeletion(storedEvent, range, context) {
  if (!occursInRange(storedEvent, range)) return [];
  if (!storedEvent.recurrence) return planEventDeletion(storedEvent, context);

  const event = { ...storedEvent, importKey: createPartialImportKey(storedEvent) };
  const laterDates = listSeriesDates(event, {
    startDate: range.endDate,
    limit: event.exceptionDates.length + 1,
  });
  const nextDate = laterDates.find((date) => !event.exceptionDates.includes(date));
  return [
    ...(nextDate ? planFutureEdit({ event, date: nextDate }, {}, context) : []),
    ...planFutureDeletion({ event, date: range.startDate }, context),
  ];
}
