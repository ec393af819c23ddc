// Builders for the tests of the event editor's rules.
import { BUILT_IN_RECORDS, createNewDraft } from '@daymoon/domain';

import { NOW, TIME_ZONE, TODAY } from './clock.js';

export const BUILT_IN_TYPES_BY_ID = new Map(
  BUILT_IN_RECORDS.eventTypes.map((eventType) => [eventType.id, eventType]),
);

/** Builds a span, by default from 10:00 to 11:00 on `startDate`. */
export function buildSpan({ startDate = TODAY, ...fields } = {}) {
  return {
    allDay: false,
    startDate,
    startTime: '10:00',
    endDate: startDate,
    endTime: '11:00',
    tz: TIME_ZONE,
    ...fields,
  };
}

/** Builds the draft of a new event on a new installation. `records` replace its types or calendars. */
export function buildNewDraft(params, records) {
  return createNewDraft(
    { date: TODAY, ...params },
    { ...BUILT_IN_RECORDS, ...records, nowMs: NOW.getTime(), timeZone: TIME_ZONE },
  );
}
