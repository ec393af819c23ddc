import { millisecondsInMinute } from 'date-fns/constants';

import { isShift } from '../events/classification.js';
import { getOccurrenceKey } from '../recurrence/expandEvents.js';
import { addDaysToDate, listDates } from '../time/dates.js';
import { getZonedDate, toInstantMs } from '../time/zones.js';

// iOS keeps at most 64 pending notifications.
const MAX_PENDING_COUNT = 60;
const SCHEDULE_DAY_COUNT = 40;
const CYCLE_INSIGHT_TIME = '12:00';

/** Returns the date range that the schedule covers. */
export function getNotificationRange(nowMs, timeZone) {
  const startDate = getZonedDate(nowMs, timeZone);
  return { startDate, endDate: addDaysToDate(startDate, SCHEDULE_DAY_COUNT) };
}

function listShiftReminders(occurrences, reminderMinutes) {
  if (reminderMinutes === null) return [];
  return occurrences
    .filter(({ event }) => isShift(event) && !event.allDay)
    .map((occurrence) => ({
      id: `shiftReminder-${getOccurrenceKey(occurrence)}`,
      kind: 'shiftReminder',
      atMs: occurrence.startMs - reminderMinutes * millisecondsInMinute,
      occurrence,
    }));
}

/**
 * Lists the notifications that should be pending, by priority. Each is `{ id, kind, atMs }` plus its
 * `occurrence` or `date`. `occurrences` are those of enabled types in `getNotificationRange`.
 */
export function buildNotificationSchedule({ settings, occurrences, isPeriodEnabled, nowMs, timeZone }) {
  const { startDate, endDate } = getNotificationRange(nowMs, timeZone);
  const dates = listDates(startDate, endDate);
  const createDatedItem = (kind, date, time) => ({
    id: `${kind}-${date}`,
    kind,
    atMs: toInstantMs(date, time, timeZone),
    date,
  });

  const insightDates =
    settings.cycleInsightEnabled && isPeriodEnabled ? dates.filter((date) => date.endsWith('-01')) : [];
  const quoteDates = settings.quoteEnabled ? dates : [];

  return [
    ...listShiftReminders(occurrences, settings.shiftReminderMinutes),
    ...insightDates.map((date) => createDatedItem('cycleInsight', date, CYCLE_INSIGHT_TIME)),
    ...quoteDates.map((date) => createDatedItem('quote', date, settings.quoteTime)),
  ]
    .filter(({ atMs }) => atMs > nowMs)
    .slice(0, MAX_PENDING_COUNT);
}
