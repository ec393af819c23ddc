// Builders for the tests of pay and work stats.
import { BUILT_IN_RECORDS, calendarSchema } from '@daymoon/domain';

import { buildShift } from './records.js';

/** Builds the Work calendar with USD 20.00 an hour, and overtime above 40 hours a week at 1.5. */
export function buildPaidCalendar(payRuleFields, calendarFields) {
  return calendarSchema.parse({
    ...BUILT_IN_RECORDS.calendars[0],
    payRules: {
      currency: 'USD',
      hourlyRateMinorUnits: 2000,
      overtimeThresholdMinutes: 40 * 60,
      ...payRuleFields,
    },
    ...calendarFields,
  });
}

/** Builds shifts of 07:00 to 19:00 with a 30-minute break, from Monday 4 to Thursday 7 January 2027. */
export function buildFourDayShifts(fields) {
  return buildShift({ date: '2027-01-04', breakMinutes: 30, recurrence: 'FREQ=DAILY;COUNT=4', ...fields });
}

export function buildNightShift(fields) {
  return buildShift({ title: 'Night', shiftLabel: 'Night', startTime: '19:00', endTime: '07:00', ...fields });
}
