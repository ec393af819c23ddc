// Record builders for the tests of every layer.
import {
  addDaysToDate,
  convertSpanToFields,
  createShiftSpan,
  eventSchema,
  expandEvents,
  getFirstOccurrence,
  getPaidMinutes,
  getWindow,
  replacedShiftSchema,
} from '@daymoon/domain';

const UPDATED_AT = '2027-01-01T00:00:00.000Z';

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `id-${idCount}`;
}

/**
 * Builds a valid Personal event on `date`, from wall times in `tz`. An `endTime` at or before
 * `startTime` falls on the next day. An all-day event lasts `dayCount` days.
 */
export function buildEvent({
  date = '2027-01-08',
  startTime = '10:00',
  endTime = '11:00',
  tz = 'America/New_York',
  allDay = false,
  dayCount = 1,
  ...fields
} = {}) {
  const span = allDay
    ? { allDay, startDate: date, endDate: addDaysToDate(date, dayCount), tz }
    : createShiftSpan(date, { startTime, endTime }, tz);
  return eventSchema.parse({
    id: createTestId(),
    updatedAt: UPDATED_AT,
    calendarId: 'personal',
    typeId: 'personal',
    title: 'Dentist',
    ...convertSpanToFields(span),
    ...fields,
  });
}

/** Builds a Work event, by default from 07:00 to 19:00 without a break. */
export function buildShift(options) {
  return buildEvent({
    calendarId: 'work',
    typeId: 'work',
    title: 'Day',
    shiftLabel: 'Day',
    startTime: '07:00',
    endTime: '19:00',
    ...options,
  });
}

export function buildShiftOccurrence(options) {
  const event = buildShift(options);
  return getFirstOccurrence(event, event.tz);
}

/** Builds an item of `timeOffDetails.replacedShifts` from the options of `buildShift`. */
export function buildReplacedShift(options) {
  const occurrence = buildShiftOccurrence(options);
  const { event, date } = occurrence;
  const paidMinutes = getPaidMinutes(occurrence);
  return replacedShiftSchema.parse({ date, calendarId: event.calendarId, paidMinutes, fields: event });
}

/** Builds paid vacation of `dayCount` days from `date`. */
export function buildTimeOff({
  isPaid = true,
  countsShiftDaysOnly = false,
  replacedShifts = [],
  ...options
} = {}) {
  return buildShift({
    allDay: true,
    title: 'Vacation',
    shiftLabel: null,
    isBusy: false,
    timeOffKind: 'vacation',
    timeOffDetails: { isPaid, countsShiftDaysOnly, replacedShifts },
    ...options,
  });
}

/** Builds the `context` parameter of the `plan…` functions from an object of note texts by id. */
export function buildPlanContext(noteTextsById = {}) {
  const notes = Object.entries(noteTextsById).map(([id, text]) => [id, { id, text }]);
  return { notesById: new Map(notes), createId: createTestId };
}

/** Expands `events` from `startDate` up to the exclusive `endDate`. */
export function expandDateRange(events, startDate, endDate, timeZone = 'America/New_York') {
  return expandEvents(events, getWindow({ startDate, endDate }, timeZone));
}

/** Builds a final page of `GET /sync`. */
export function buildSyncPage(fields) {
  const collections = { calendars: [], eventTypes: [], shiftTemplates: [], rotations: [], events: [] };
  return {
    cursor: '1',
    hasMore: false,
    remainingCount: 0,
    ...collections,
    settings: null,
    shares: [],
    messages: [],
    ...fields,
  };
}
