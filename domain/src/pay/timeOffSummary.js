import { sumBy } from '../collections.js';
import { getOccurrenceSpan } from '../events/occurrenceChanges.js';
import { expandEvents } from '../recurrence/expandEvents.js';
import { isDateInRange, listDates } from '../time/dates.js';
import { getWindow } from '../time/zones.js';
import { listPaidTimeOff } from './payEstimate.js';

/** Lists the dates of `range` that count as days of time off. */
export function listCountedDates({ startDate, endDate }, timeOffDetails) {
  if (!timeOffDetails?.countsShiftDaysOnly) return listDates(startDate, endDate);
  return [...new Set(timeOffDetails.replacedShifts.map(({ date }) => date))];
}

function buildEntry(occurrence, yearRange) {
  const { timeOffKind, timeOffDetails } = occurrence.event;
  const { startDate, endDate } = getOccurrenceSpan(occurrence);
  const range = { startDate, endDate };
  return {
    occurrence,
    kind: timeOffKind,
    range,
    countedDates: listCountedDates(range, timeOffDetails).filter((date) => isDateInRange(date, yearRange)),
    paidMinutes: sumBy(listPaidTimeOff([occurrence.event], yearRange), ({ paidMinutes }) => paidMinutes),
  };
}

/**
 * Counts the time off in `yearRange`. Vacation is `takenDays` up to `today` and `plannedDays` after it.
 * `remainingDays` is `null` without an allowance, and negative above it. Sick days use no allowance.
 * `entries` are `{ occurrence, kind, range, countedDates, paidMinutes }`, ordered by start.
 */
export function getTimeOffSummary(events, { yearRange, today, allowanceDays }) {
  const timeOffEvents = events.filter(({ timeOffKind, allDay }) => timeOffKind && allDay);
  const entries = expandEvents(timeOffEvents, getWindow(yearRange, 'UTC')).map((occurrence) =>
    buildEntry(occurrence, yearRange),
  );

  // Imports and other devices can add time off on the same date. It counts once, and sick comes first.
  const listKindDates = (kind) => [
    ...new Set(entries.filter((entry) => entry.kind === kind).flatMap(({ countedDates }) => countedDates)),
  ];
  const sickDates = listKindDates('sick');
  const vacationDates = listKindDates('vacation').filter((date) => !sickDates.includes(date));
  const takenDays = vacationDates.filter((date) => date <= today).length;

  return {
    entries,
    takenDays,
    plannedDays: vacationDates.length - takenDays,
    sickDays: sickDates.length,
    remainingDays: allowanceDays === null ? null : allowanceDays - vacationDates.length,
  };
}
