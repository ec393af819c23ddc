// Time off stores a copy of each shift that it replaced. The copies of a rotation's shifts follow
// that rotation, so time off pays and restores the shifts of the current pattern.
import { listReplacedShifts, planShiftReplacement } from '../pay/replacedShifts.js';
import { listShiftsInRange } from '../pay/shiftOccurrences.js';
import { createPutChange } from '../records/changes.js';
import { isDateInRange } from '../time/dates.js';
import { hasOverlap } from '../time/intervals.js';

/** False for timed and recurring time off, which only an import creates. */
export function isTimeOffRange({ timeOffKind, allDay, recurrence }) {
  return Boolean(timeOffKind) && allDay && !recurrence;
}

function getDateRange({ start, end }) {
  return { startDate: start, endDate: end };
}

/** Lists the shifts of `shiftEvents` that start on a date of the time off among `events`. */
export function listShiftsInTimeOff(shiftEvents, events) {
  return events
    .filter(isTimeOffRange)
    .flatMap((event) => listShiftsInRange(shiftEvents, getDateRange(event)));
}

/** From `splitDate` on, removes the copies with `timeOffCopyIds` and stores copies of `timeOffShifts`. */
export function planTimeOffUpdate({ events, splitDate, timeOffCopyIds, timeOffShifts = [] }, context) {
  function planEventUpdate(event) {
    const keptShifts = listReplacedShifts(event).filter(
      (shift) => shift.date < splitDate || !timeOffCopyIds.includes(shift.event.id),
    );
    const addedShifts = timeOffShifts
      .filter(({ date }) => isDateInRange(date, getDateRange(event)))
      .filter((shift) => !keptShifts.some((keptShift) => hasOverlap(shift, keptShift)));
    const replacedShifts = [
      ...keptShifts.map(({ replacedShift }) => replacedShift),
      ...addedShifts.map((shift) => planShiftReplacement(shift, context).replacedShift),
    ];
    return createPutChange('events', {
      ...event,
      timeOffDetails: { ...event.timeOffDetails, replacedShifts },
    });
  }

  return events.filter(({ timeOffDetails, end }) => timeOffDetails && end > splitDate).map(planEventUpdate);
}
