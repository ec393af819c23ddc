// `records` is `{ events, calendars }`, and `clock` is `{ nowMs, today, weekStart }`.
// A summary is `{ shiftCount, paidMinutes, averageMinutes, upcomingMinutes, day, night }`, where `day` and
// `night` are `{ shiftCount, paidMinutes }`. A shift counts wholly on its start date, and as day or night.
import { groupBy, sumBy } from '../collections.js';
import { getPaidMinutes, isNightShift } from '../shifts/hours.js';
import { isDateInRange } from '../time/dates.js';
import { getOverlapMinutes } from '../time/intervals.js';
import { estimatePay, listPaidTimeOff } from './payEstimate.js';
import { listShiftMinutes, prorateMinutes } from './shiftMinutes.js';
import { listShiftsInRange } from './shiftOccurrences.js';
import { getUnitRange, listRecentWeeks, listSubranges } from './statsRanges.js';

export const WORK_CHART_WEEK_COUNT = 12;

/** An all-day Work event has no hours, so it is in no count or average. */
function listTimedShifts(events, range) {
  return listShiftsInRange(events, range).filter(({ event }) => !event.allDay);
}

function getTotals(shifts) {
  return { shiftCount: shifts.length, paidMinutes: sumBy(shifts, getPaidMinutes) };
}

function summarizeShifts(shifts, nowMs) {
  const totals = getTotals(shifts);
  const future = { startMs: nowMs, endMs: Infinity };
  return {
    ...totals,
    averageMinutes: shifts.length > 0 ? totals.paidMinutes / shifts.length : null,
    upcomingMinutes: sumBy(shifts, (shift) => prorateMinutes(shift, getOverlapMinutes(shift, future))),
    day: getTotals(shifts.filter((shift) => !isNightShift(shift))),
    night: getTotals(shifts.filter(isNightShift)),
  };
}

function summarizeRanges(shifts, ranges, nowMs) {
  return ranges.map((range) => {
    const rangeShifts = shifts.filter(({ date }) => isDateInRange(date, range));
    return { range, ...summarizeShifts(rangeShifts, nowMs) };
  });
}

/** Lists `{ key, shiftCount, paidMinutes }`, the largest first. */
function listGroupTotals(shifts, getKey) {
  return [...groupBy(shifts, getKey)]
    .map(([key, group]) => ({ key, ...getTotals(group) }))
    .sort((first, second) => second.paidMinutes - first.paidMinutes);
}

/**
 * Returns the figures of the Work card: summaries of `thisWeek`, `thisMonth` and the `recent` 12 weeks,
 * `bars` with the summary and `range` of each of those weeks, and this month's `pay`.
 */
export function getWorkOverview(records, { nowMs, today, weekStart }) {
  const weeks = listRecentWeeks(today, WORK_CHART_WEEK_COUNT, weekStart);
  const recentShifts = listTimedShifts(records.events, {
    startDate: weeks[0].startDate,
    endDate: weeks.at(-1).endDate,
  });
  const bars = summarizeRanges(recentShifts, weeks, nowMs);
  const monthRange = getUnitRange('month', today);
  return {
    thisWeek: bars.at(-1),
    thisMonth: summarizeShifts(listTimedShifts(records.events, monthRange), nowMs),
    recent: summarizeShifts(recentShifts, nowMs),
    bars,
    pay: estimatePay(records, monthRange, weekStart),
  };
}

/** `standard` and `overtime` add up to the worked minutes; `night` and `weekend` are parts of those. */
function getMinutesByKind(records, range, weekStart) {
  const shiftMinutes = listShiftMinutes(records, range, weekStart);
  return {
    standard: sumBy(shiftMinutes, ({ paidMinutes, overtimeMinutes }) => paidMinutes - overtimeMinutes),
    overtime: sumBy(shiftMinutes, ({ overtimeMinutes }) => overtimeMinutes),
    night: sumBy(shiftMinutes, ({ nightMinutes }) => nightMinutes),
    weekend: sumBy(shiftMinutes, ({ weekendMinutes }) => weekendMinutes),
    timeOff: sumBy(listPaidTimeOff(records.events, range), ({ paidMinutes }) => paidMinutes),
  };
}

/** Returns the figures of the week, month or year that contains `date`. A shift without a label has the key `null`. */
export function getWorkDetail(records, { unit, date }, { nowMs, weekStart }) {
  const range = getUnitRange(unit, date, weekStart);
  const shifts = listTimedShifts(records.events, range);
  return {
    range,
    summary: summarizeShifts(shifts, nowMs),
    bars: summarizeRanges(shifts, listSubranges(unit, range, weekStart), nowMs),
    minutesByKind: getMinutesByKind(records, range, weekStart),
    totalsByCalendar: listGroupTotals(shifts, ({ event }) => event.calendarId),
    totalsByLabel: listGroupTotals(shifts, ({ event }) => event.shiftLabel || null),
    pay: estimatePay(records, range, weekStart),
  };
}
