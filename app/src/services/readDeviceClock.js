import { getCalendars } from 'expo-localization';

const MONDAY = 1;

/** Asks the OS on each call: Hermes keeps a stale zone in `Date` after the device zone changes. */
export function readDeviceClock() {
  const [{ timeZone, firstWeekday, uses24hourClock }] = getCalendars();
  return {
    nowMs: Date.now(),
    timeZone: timeZone ?? 'UTC',
    // `firstWeekday` counts from 1 for Sunday.
    weekStart: firstWeekday ? firstWeekday - 1 : MONDAY,
    uses24HourClock: uses24hourClock ?? true,
  };
}
