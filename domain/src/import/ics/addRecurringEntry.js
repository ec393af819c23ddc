// `overrides` are the entries with a RECURRENCE-ID that belong to the recurring `entry`; the caller
// adds them. `context` is `{ builder, timeZone, today }`.
import { millisecondsInDay } from 'date-fns/constants';

import { buildEvents, convertSpanToFields } from '../../events/eventSpans.js';
import { MAX_EXCEPTION_DATES } from '../../records/eventSchema.js';
import { isSupportedDate } from '../../records/fields.js';
import { formatRule } from '../../recurrence/rule.js';
import { listSeriesDates } from '../../recurrence/series.js';
import { addDaysToDate, countDaysBetween } from '../../time/dates.js';
import { getZonedDate, getZonedTime } from '../../time/zones.js';
import { occursOnDate } from '../eventDates.js';
import { assertValidInterval, ZERO_LENGTH_DURATION_MS } from '../rosterBuilder.js';
import { listRuleStarts } from './listRuleStarts.js';
import {
  addSingleEntry,
  getEntryInterval,
  getSeriesDate,
  getWallDurationMs,
  moveEntry,
  moveEntryToDate,
  resolveAddition,
} from './occurrences.js';
import { convertPartsToRule, parseRuleParts } from './ruleParts.js';

const EXPANSION_DAYS = 730;
const MAX_RULE_LENGTH = 500;

/** Returns the entry's rule if one event record can express the series; else `null`. */
function findSeriesRule(entry, overrides) {
  const isExpressible =
    entry.rules.length === 1 &&
    entry.rules[0].length <= MAX_RULE_LENGTH &&
    entry.exclusionRules.length === 0 &&
    entry.exclusions.length + overrides.length <= MAX_EXCEPTION_DATES &&
    entry.start.zone.name !== null &&
    (entry.start.isDate || getWallDurationMs(entry) <= millisecondsInDay) &&
    !overrides.some(({ appliesToFuture }) => appliesToFuture);
  return isExpressible ? convertPartsToRule(parseRuleParts(entry.rules[0], entry.start)) : null;
}

function getEntrySpan(entry, timeZone) {
  const { wallMs, isDate, zone } = entry.start;
  const minimumDurationMs = isDate ? millisecondsInDay : ZERO_LENGTH_DURATION_MS;
  const wallEndMs = wallMs + (getWallDurationMs(entry) || minimumDurationMs);
  return {
    allDay: isDate,
    startDate: getZonedDate(wallMs, 'UTC'),
    startTime: getZonedTime(wallMs, 'UTC'),
    endDate: getZonedDate(wallEndMs, 'UTC'),
    endTime: getZonedTime(wallEndMs, 'UTC'),
    tz: isDate ? timeZone : zone.name,
  };
}

function listExclusions(entry, overrides) {
  return [...entry.exclusions, ...overrides.map(({ recurrenceId }) => recurrenceId)];
}

/** Applies the latest RANGE=THISANDFUTURE override that precedes `occurrence`. */
function applyFutureOverride(occurrence, futureOverrides) {
  const override = futureOverrides.findLast(
    ({ recurrenceId }) => recurrenceId.instantMs < occurrence.start.instantMs,
  );
  if (!override) return occurrence;
  const dayCount = countDaysBetween(
    getSeriesDate(override.recurrenceId, occurrence.start),
    getSeriesDate(occurrence.start, occurrence.start),
  );
  return moveEntry(override, override.start.wallMs + dayCount * millisecondsInDay);
}

/** Adds each of `occurrences` once, unless an EXDATE or an override removes it. */
function addOccurrences(occurrences, entry, overrides, context) {
  const excludedKeys = new Set(
    listExclusions(entry, overrides).map((exclusion) =>
      exclusion.isDate || entry.start.isDate ? getSeriesDate(exclusion, entry.start) : exclusion.instantMs,
    ),
  );
  const futureOverrides = overrides
    .filter(({ appliesToFuture }) => appliesToFuture)
    .sort((first, second) => first.recurrenceId.instantMs - second.recurrenceId.instantMs);
  for (const occurrence of occurrences) {
    const date = getSeriesDate(occurrence.start, entry.start);
    if (excludedKeys.has(date) || excludedKeys.has(occurrence.start.instantMs)) continue;
    excludedKeys.add(occurrence.start.instantMs);
    addSingleEntry(applyFutureOverride(occurrence, futureOverrides), date, context);
  }
}

/** Adds the series. Returns the occurrences among DTSTART and `additions` that it does not generate. */
function addSeries({ entry, overrides, additions, rule }, { builder, timeZone }) {
  const span = getEntrySpan(entry, timeZone);
  const series = { ...convertSpanToFields(span), recurrence: formatRule(rule), exceptionDates: [] };
  function isGenerated({ start }) {
    const date = getSeriesDate(start, entry.start);
    return moveEntryToDate(entry, date).start.instantMs === start.instantMs && occursOnDate(series, date);
  }

  // DTSTART counts toward COUNT even when the rule does not generate it.
  const count = rule.count && !isGenerated(entry) ? rule.count - 1 : rule.count;
  if (count !== 0 && listSeriesDates(series, { limit: 1 }).length > 0) {
    const dates = listExclusions(entry, overrides).map((exclusion) => getSeriesDate(exclusion, entry.start));
    const fields = {
      title: entry.title,
      isBusy: entry.isBusy,
      recurrence: formatRule({ ...rule, count }),
      exceptionDates: [...new Set(dates)].filter(isSupportedDate).sort(),
    };
    // The builder assigns the ids.
    for (const event of buildEvents({ ...fields, id: null }, span, () => null)) {
      builder.addEvent(event, { identity: entry.uid, noteText: entry.noteText });
    }
  }
  return [entry, ...additions].filter((occurrence) => !isGenerated(occurrence));
}

/** Lists the occurrences of the entry's rules up to two years ahead, and adds a notice that says so. */
function expandRules(entry, { builder, today }) {
  if (entry.rules.length === 0) return [entry];
  const startDate = getZonedDate(entry.start.wallMs, 'UTC');
  const lastDate = addDaysToDate(startDate > today ? startDate : today, EXPANSION_DAYS);
  const listStarts = (rules) => rules.flatMap((ruleText) => listRuleStarts(ruleText, entry.start, lastDate));
  const excludedStarts = new Set(listStarts(entry.exclusionRules));
  const wallStarts = [entry.start.wallMs, ...listStarts(entry.rules)];
  builder.addNotice('seriesExpanded', entry.title, lastDate);
  return wallStarts.filter((wallMs) => !excludedStarts.has(wallMs)).map((wallMs) => moveEntry(entry, wallMs));
}

/** Adds `entry` as a series where an event record can express it, and else as single events. */
export function addRecurringEntry(entry, overrides, context) {
  assertValidInterval(getEntryInterval(entry));
  const rule = findSeriesRule(entry, overrides);
  const additions = entry.additions.map((addition) => resolveAddition(entry, addition));
  const occurrences = rule
    ? addSeries({ entry, overrides, additions, rule }, context)
    : [...expandRules(entry, context), ...additions];
  addOccurrences(occurrences, entry, overrides, context);
}
