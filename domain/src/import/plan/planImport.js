// An item is one event of the file: `{ status, event, group?, details }`. `event` is the record to
// store, and `group` holds the stored events of the earlier import that it matches.
import { isShift } from '../../events/classification.js';
import { createPutChange, mergeExceptionDates } from '../../records/changes.js';
import { addDaysToDate, MAX_DATE, MIN_DATE } from '../../time/dates.js';
import { getStartDate, occursOnDate } from '../eventDates.js';
import { getContentHash, getIdentityHash } from '../importKeys.js';
import { applyTarget, isDayOffMarker } from './applyTarget.js';
import { getMainEvent, matchEvents } from './matchEvents.js';
import { createDuplicateCheck, getTimeOffDates } from './ownEvents.js';
import { planNotes } from './planNotes.js';
import { planRangeDeletion } from './planRangeDeletion.js';

const ALL_DATES = { startDate: MIN_DATE, endDate: addDaysToDate(MAX_DATE, 1) };
const NO_DATES = { startDate: MIN_DATE, endDate: MIN_DATE };

const DELIBERATE_SKIP_REASONS = [
  'alreadyEntered',
  'cancelled',
  'dayOff',
  'duplicate',
  'replacedByTimeOff',
  'superseded',
  'totalRow',
];

/** True for a skipped entry that may hold a shift, as opposed to one that is meant to be left out. */
export function isUnreadableEntry({ reason }) {
  return !DELIBERATE_SKIP_REASONS.includes(reason);
}

function createSkippedEntry(reason, event) {
  return { reason, title: event.title, date: getStartDate(event), value: '' };
}

/** A changed series becomes a new event, because a stored event never loses an exception date. */
function createItem(event, group, { isTypeChanged, timeOffDates, createId }) {
  const storedEvent = group && getMainEvent(group);
  if (storedEvent && !isTypeChanged && getContentHash(storedEvent) === getContentHash(event)) {
    return { status: 'unchanged', event: storedEvent, group };
  }
  const isUpdatedInPlace = storedEvent && !storedEvent.recurrence && !event.recurrence;
  const record = {
    ...event,
    id: isUpdatedInPlace ? storedEvent.id : createId(),
    breakMinutes: event.breakMinutes ?? storedEvent?.breakMinutes ?? null,
    payMultiplier: storedEvent?.payMultiplier ?? null,
  };
  const exceptionDates =
    event.recurrence && isShift(event) ? [...timeOffDates].filter((date) => occursOnDate(event, date)) : [];
  return {
    status: group ? 'changed' : 'added',
    event: mergeExceptionDates(record, { exceptionDates }),
    group,
  };
}

/** Returns the `items`, the `obsoleteGroups` of earlier imports, and further `skippedEntries`. */
function compareWithCalendar(roster, target, { importedEvents, ownEvents, ...context }) {
  const { calendarId, eventType, shouldReplace } = target;
  const skippedEntries = roster.events
    .filter((event) => isDayOffMarker(event, eventType))
    .map((event) => createSkippedEntry('dayOff', event));
  const events = roster.events
    .filter((event) => !isDayOffMarker(event, eventType))
    .map((event) => applyTarget(event, target, context.shiftTemplates));

  const { groupsByEvent, obsoleteGroups } = matchEvents(events, importedEvents, { ...roster, shouldReplace });
  const isTypeChanged = [...groupsByEvent.values()].flat().every(({ typeId }) => typeId !== eventType.id);
  const timeOffDates = getTimeOffDates(context.events, calendarId);
  const isDuplicate = createDuplicateCheck(
    events.filter((event) => !groupsByEvent.has(event)),
    ownEvents,
  );

  function findSkipReason(event) {
    if (isDuplicate(event)) return 'alreadyEntered';
    return !event.recurrence && isShift(event) && timeOffDates.has(getStartDate(event))
      ? 'replacedByTimeOff'
      : null;
  }

  const items = [];
  for (const event of events) {
    const group = groupsByEvent.get(event);
    const skipReason = group ? null : findSkipReason(event);
    if (skipReason) {
      skippedEntries.push(createSkippedEntry(skipReason, event));
    } else {
      const item = createItem(event, group, { isTypeChanged, timeOffDates, createId: context.createId });
      items.push({ details: roster.detailsByEventId.get(event.id), ...item });
    }
  }
  return { items, obsoleteGroups, skippedEntries };
}

/** Returns the dates on which the file's own entry replaces `event`. A series keeps its past before them. */
function getReplacedRange(event, { dateRange }, today) {
  if (!event.recurrence) return ALL_DATES;
  return { ...ALL_DATES, startDate: dateRange.startDate < today ? dateRange.startDate : today };
}

/** Lists the changes for each obsolete group. A shift stays if an unreadable entry has its date. */
function planObsoleteGroups(obsoleteGroups, roster, context) {
  const unreadableDates = new Set(roster.skippedEntries.filter(isUnreadableEntry).map(({ date }) => date));
  function planObsoleteEvent(event) {
    if (roster.cancelledIdentityHashes.has(getIdentityHash(event))) {
      return planRangeDeletion(event, getReplacedRange(event, roster, context.today), context);
    }
    return unreadableDates.has(getStartDate(event))
      ? []
      : planRangeDeletion(event, roster.dateRange, context);
  }
  return obsoleteGroups.map((group) => group.flatMap(planObsoleteEvent)).filter(({ length }) => length > 0);
}

/**
 * Plans the import of a parsed roster.
 *
 * `target` is `{ calendarId, eventType, shouldReplace }`. With `shouldReplace` the file is a revision:
 * it replaces what earlier imports put into the calendar within the file's dates. `context` is
 * `{ events, shiftTemplates, notesById, createId, today }`, where `events` are all stored events.
 *
 * Returns `{ changes, counts, skippedEntries, lostNoteCount, importedEvents }`. `counts` has the number
 * of `added`, `changed`, `removed` and `unchanged` events; `importedEvents` are those of earlier imports.
 */
export function planImport(parsedRoster, target, context) {
  const roster = { ...parsedRoster, dateRange: parsedRoster.dateRange ?? NO_DATES };
  const calendarEvents = context.events.filter(({ calendarId }) => calendarId === target.calendarId);
  const importedEvents = calendarEvents.filter(({ importKey }) => importKey);
  const ownEvents = calendarEvents.filter(({ importKey }) => !importKey);
  const { items, obsoleteGroups, skippedEntries } = compareWithCalendar(roster, target, {
    ...context,
    importedEvents,
    ownEvents,
  });

  const listItems = (status) => items.filter((item) => item.status === status);
  const obsoleteGroupChanges = planObsoleteGroups(obsoleteGroups, roster, context);
  const replacementChanges = listItems('changed')
    .flatMap(({ event, group }) => group.filter(({ id }) => id !== event.id))
    .flatMap((event) => planRangeDeletion(event, getReplacedRange(event, roster, context.today), context));
  const deletions = [...obsoleteGroupChanges.flat(), ...replacementChanges];
  const puts = [...listItems('added'), ...listItems('changed')].map(({ event }) =>
    createPutChange('events', event),
  );
  const storedEventsById = new Map(importedEvents.map((event) => [event.id, event]));
  const notes = planNotes(items, deletions, { storedEventsById, notesById: context.notesById });

  return {
    changes: [...deletions, ...puts, ...notes.changes],
    counts: {
      added: listItems('added').length,
      changed: listItems('changed').length,
      removed: obsoleteGroupChanges.length,
      unchanged: listItems('unchanged').length,
    },
    skippedEntries: [...roster.skippedEntries, ...skippedEntries],
    lostNoteCount: notes.lostNoteCount,
    importedEvents,
  };
}
