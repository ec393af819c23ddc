import { getPaidMinutes, getNightMinutes } from '../shifts/hours.js';
import { MAX_OVERTIME_WINDOW_DAYS } from '../records/syncedSchemas.js';
import { addDaysToDate, countDaysBetween, getWeekRange, isDateInRange, MIN_DATE } from '../time/dates.js';
import { getDurationMinutes, getOverlapMinutes } from '../time/intervals.js';
import { getWindow } from '../time/zones.js';
import { listShiftsInRange } from './shiftOccurrences.js';

const MONDAY = 1;

/** Returns the paid part of `elapsedMinutes` of `shift`. A break has no start time, so it is spread evenly. */
export function prorateMinutes(shift, elapsedMinutes) {
  const paidMinutes = getPaidMinutes(shift);
  return paidMinutes === 0 ? 0 : Math.round((elapsedMinutes * paidMinutes) / getDurationMinutes(shift));
}

/** Returns the elapsed minutes on Saturday and Sunday in `event.tz`, breaks included. */
function getWeekendMinutes(shift) {
  const { endDate } = getWeekRange(shift.date, MONDAY);
  return getOverlapMinutes(
    shift,
    getWindow({ startDate: addDaysToDate(endDate, -2), endDate }, shift.event.tz),
  );
}

/** Without `overtimeWindowStartDate`, a window starts on the first day of a week. */
function getOvertimeWindowIndex(date, { overtimeWindowStartDate, overtimeWindowDays }, weekStart) {
  const anchorDate = overtimeWindowStartDate ?? getWeekRange(MIN_DATE, weekStart).startDate;
  return Math.floor(countDaysBetween(anchorDate, date) / overtimeWindowDays);
}

/** Returns a Map from each of `shifts` that counts towards overtime to its overtime minutes. */
function getOvertimeMinutesByShift(shifts, calendars, weekStart) {
  const payRulesByCalendarId = new Map(calendars.map(({ id, payRules }) => [id, payRules]));
  const totalMinutesByWindow = new Map();
  const overtimeMinutesByShift = new Map();

  for (const shift of shifts) {
    const { calendarId, payMultiplier } = shift.event;
    const payRules = payRulesByCalendarId.get(calendarId);
    if (!payRules?.overtimeThresholdMinutes || payMultiplier === 0) continue;
    const windowKey = `${calendarId}:${getOvertimeWindowIndex(shift.date, payRules, weekStart)}`;
    const paidMinutes = getPaidMinutes(shift);
    const totalMinutes = (totalMinutesByWindow.get(windowKey) ?? 0) + paidMinutes;
    const excessMinutes = Math.max(0, totalMinutes - payRules.overtimeThresholdMinutes);
    totalMinutesByWindow.set(windowKey, totalMinutes);
    overtimeMinutesByShift.set(shift, Math.min(paidMinutes, excessMinutes));
  }
  return overtimeMinutesByShift;
}

/**
 * Lists `{ event, paidMinutes, overtimeMinutes, nightMinutes, weekendMinutes }` for the shifts in `range`.
 * The last three are parts of `paidMinutes`, and can overlap each other.
 */
export function listShiftMinutes({ events, calendars }, range, weekStart) {
  // An overtime window can start before the range.
  const startDate = addDaysToDate(range.startDate, -MAX_OVERTIME_WINDOW_DAYS);
  const shifts = listShiftsInRange(events, { ...range, startDate });
  const overtimeMinutesByShift = getOvertimeMinutesByShift(shifts, calendars, weekStart);

  return shifts
    .filter(({ date }) => isDateInRange(date, range))
    .map((shift) => ({
      event: shift.event,
      paidMinutes: getPaidMinutes(shift),
      overtimeMinutes: overtimeMinutesByShift.get(shift) ?? 0,
      nightMinutes: prorateMinutes(shift, getNightMinutes(shift)),
      weekendMinutes: prorateMinutes(shift, getWeekendMinutes(shift)),
    }));
}
