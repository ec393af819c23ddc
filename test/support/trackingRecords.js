// Builders of habits and health logs, for the tests of every layer.
import {
  addDaysToDate,
  BUILT_IN_RECORDS,
  eventTypeSchema,
  listDates,
  periodLogSchema,
  poopLogSchema,
  toInstantMs,
  toIsoString,
} from '@daymoon/domain';

import { TIME_ZONE, TODAY } from './clock.js';
import { buildEvent, createTestId } from './records.js';

const updatedAt = '2027-01-01T00:00:00.000Z';

export function buildHabit(fields) {
  return eventTypeSchema.parse({
    id: 'gym',
    updatedAt,
    kind: 'custom',
    name: 'Gym',
    color: '#00897B',
    icon: 'dumbbell',
    isHabit: true,
    ...fields,
  });
}

export function buildCheckIn(date, habit = buildHabit()) {
  return buildEvent({
    date,
    typeId: habit.id,
    title: habit.name,
    calendarId: 'habits',
    allDay: true,
    isBusy: false,
  });
}

/** Returns the built-in types, with those in `disabledTypeIds` disabled. */
export function buildBuiltInTypes(disabledTypeIds = []) {
  return BUILT_IN_RECORDS.eventTypes.map((type) => ({
    ...type,
    enabled: !disabledTypeIds.includes(type.id),
  }));
}

export function buildPeriodLog(date, fields) {
  return periodLogSchema.parse({
    id: date,
    updatedAt,
    date,
    flow: fields?.symptomsOnly ? null : 'medium',
    ...fields,
  });
}

/** Builds `periodDays` days of flow from each of `startDates`. */
export function buildPeriods(startDates, periodDays = 5) {
  return startDates
    .flatMap((startDate) => listDates(startDate, addDaysToDate(startDate, periodDays)))
    .map((date) => buildPeriodLog(date));
}

export function buildPoopLog({ date = TODAY, time = '07:40', tz = TIME_ZONE, ...fields } = {}) {
  const at = toIsoString(toInstantMs(date, time, tz));
  return poopLogSchema.parse({ id: createTestId(), updatedAt, at, tz, bristol: 4, ...fields });
}
