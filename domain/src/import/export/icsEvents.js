// Builds jCal VEVENT components. A jCal property is `[name, parameters, type, value]`.
import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import ICAL from 'ical.js';

import { expandEvents } from '../../recurrence/expandEvents.js';
import { formatRule, parseRule } from '../../recurrence/rule.js';
import { getSeries, listSeriesDates } from '../../recurrence/series.js';
import { addDaysToDate } from '../../time/dates.js';
import { toInstantMs } from '../../time/zones.js';
import { getLastDate, occursOnDate } from '../eventDates.js';
import { formatWallTime } from './icsTimeZones.js';

function createUtcProperty(name, instantMs) {
  return [name, {}, 'date-time', `${formatWallTime(instantMs)}Z`];
}

function createIntervalProperties({ startMs, endMs }) {
  return [createUtcProperty('dtstart', startMs), createUtcProperty('dtend', endMs)];
}

/** Returns a property whose value is the start of the series' occurrence on `date`. */
function createOccurrenceProperty(name, event, date) {
  if (event.allDay) return [name, {}, 'date', date];
  return [
    name,
    { tzid: event.tz },
    'date-time',
    formatWallTime(Date.parse(date) + getSeries(event).timeOfDayMs),
  ];
}

function createComponent(event, timeProperties) {
  const properties = [
    ['uid', {}, 'text', `${event.id}@daymoon`],
    createUtcProperty('dtstamp', Date.parse(event.updatedAt)),
    // ical.js escapes `\n` but not `\r`, which some readers take as the end of a line.
    ['summary', {}, 'text', event.title.replace(/\r\n?/g, '\n')],
    ['transp', {}, 'text', event.isBusy ? 'OPAQUE' : 'TRANSPARENT'],
    ...timeProperties,
  ];
  return ['vevent', properties, []];
}

export function buildSingleComponent(event) {
  const { allDay, start, end } = event;
  const timeProperties = allDay
    ? [
        ['dtstart', {}, 'date', start],
        ['dtend', {}, 'date', end],
      ]
    : createIntervalProperties({ startMs: Date.parse(start), endMs: Date.parse(end) });
  return createComponent(event, timeProperties);
}

/** True for the kinds of rule on which calendar programs agree. `rule` has its start defaults applied. */
function isPortableRule({ frequency, byDay, byMonthDay, byMonth, bySetPosition }) {
  if (bySetPosition.length > 0 || (byDay.length > 0 && byMonthDay.length > 0)) return false;
  if (frequency === 'YEARLY') {
    const isInEveryYear = (monthDay) => monthDay > 0 && monthDay <= (byMonth[0] === 2 ? 28 : 30);
    return byMonth.length === 1 && byMonthDay.every(isInEveryYear);
  }
  return byMonth.length === 0 && (frequency === 'MONTHLY' || byMonthDay.length === 0);
}

/** RFC 5545 requires UNTIL as a date for an all-day series, and in UTC otherwise. */
function createRuleProperty(event) {
  const rule = parseRule(event.recurrence);
  const lastDate = getLastDate(event);
  const lastSecondMs = toInstantMs(addDaysToDate(lastDate, 1), '00:00', event.tz) - millisecondsInSecond;
  const until = event.allDay ? lastDate : `${formatWallTime(lastSecondMs)}Z`;
  const hasEnd = rule.count !== null || rule.until !== null;
  return [
    'rrule',
    {},
    'recur',
    ICAL.Recur.fromString(formatRule({ ...rule, count: null, until: hasEnd ? until : null })).toJSON(),
  ];
}

/** ical.js overlooks the EXDATE that follows one which matches no occurrence. */
function listEffectiveExceptions(event, firstDate) {
  const fullSeries = { ...event, exceptionDates: [] };
  return event.exceptionDates.filter((date) => date > firstDate && occursOnDate(fullSeries, date));
}

/** Readers differ on the length and position of an occurrence at a clock change, so it is written in UTC. */
function buildClockChangeComponents(event, transitions) {
  const occurrences = transitions.flatMap(({ instantMs, previousOffsetMs, offsetMs }) => {
    if (offsetMs === previousOffsetMs) return [];
    const marginMs = Math.abs(offsetMs - previousOffsetMs) + 1;
    return expandEvents([event], {
      startMs: instantMs - marginMs,
      endMs: instantMs + marginMs,
      timeZone: event.tz,
    });
  });
  return occurrences.map((occurrence) =>
    createComponent(event, [
      createOccurrenceProperty('recurrence-id', event, occurrence.date),
      ...createIntervalProperties(occurrence),
    ]),
  );
}

/**
 * Lists the components of a recurring event. `transitions` are those of its zone. A rule that is not
 * portable is written as its dates up to the exclusive `horizonDate`.
 */
export function buildSeriesComponents(event, { transitions, horizonDate }) {
  const { rule, wallDurationMs, exceptionDates } = getSeries(event);
  const listDates = (options) => listSeriesDates(event, options).filter((date) => !exceptionDates.has(date));
  // Other readers count DTSTART as an occurrence even if the rule does not generate it.
  const [firstDate] = listDates({ limit: exceptionDates.size + 1 });
  if (!firstDate) return [];

  const createDateProperties = (name, dates) =>
    dates.map((date) => createOccurrenceProperty(name, event, date));
  const recurrenceProperties = isPortableRule(rule)
    ? [
        createRuleProperty(event),
        ...createDateProperties('exdate', listEffectiveExceptions(event, firstDate)),
      ]
    : createDateProperties('rdate', listDates({ endDate: horizonDate }));
  const endProperty = event.allDay
    ? ['dtend', {}, 'date', addDaysToDate(firstDate, wallDurationMs / millisecondsInDay)]
    : [
        'duration',
        {},
        'duration',
        ICAL.Duration.fromSeconds(wallDurationMs / millisecondsInSecond).toString(),
      ];
  return [
    createComponent(event, [
      createOccurrenceProperty('dtstart', event, firstDate),
      endProperty,
      ...recurrenceProperties,
    ]),
    ...(event.allDay ? [] : buildClockChangeComponents(event, transitions)),
  ];
}
