import { isShift } from '../events/classification.js';
import { expandEvents } from '../recurrence/expandEvents.js';
import { addDaysToDate, isDateInRange } from '../time/dates.js';
import { getWindow } from '../time/zones.js';

/** Lists the occurrences of shifts whose start date, in their own zone, is in `range`. Ordered by start. */
export function listShiftsInRange(events, range) {
  // The margin of one day on each side covers every UTC offset.
  const paddedRange = {
    startDate: addDaysToDate(range.startDate, -1),
    endDate: addDaysToDate(range.endDate, 1),
  };
  return expandEvents(events.filter(isShift), getWindow(paddedRange, 'UTC')).filter(({ date }) =>
    isDateInRange(date, range),
  );
}
