// Pairs a file's events with the events of earlier imports. A group is the stored events that share one
// `importKey`: one event, or a series with the parts and occurrences that were split from it.
import { getStartDate, occursInRange } from '../eventDates.js';
import { groupBy } from '../../collections.js';
import { getContentHash, getIdentityHash } from '../importKeys.js';

const MAX_MOVED_EVENT_COUNT = 2;

export function getMainEvent(group) {
  return group.findLast(({ recurrence }) => recurrence) ?? group[0];
}

function createKeyGetter(getValue) {
  return (event) => `${Boolean(event.recurrence)}:${getValue(event)}`;
}

// For spreadsheets, and for producers that issue new UIDs with every export.
const POSITION_KEY_GETTERS = [
  createKeyGetter(({ start }) => start),
  createKeyGetter((event) => `${getStartDate(event)}:${event.title}`),
  createKeyGetter(getStartDate),
];

/**
 * Returns `groupsByEvent`, a Map from each matched event to its group, and the `obsoleteGroups` that
 * the file cancels or, with `shouldReplace`, no longer lists within its `dateRange`.
 */
export function matchEvents(events, importedEvents, { dateRange, cancelledIdentityHashes, shouldReplace }) {
  const freeGroups = new Set(groupBy(importedEvents, ({ importKey }) => importKey).values());
  const groupsByEvent = new Map();
  const isInRange = (group) => group.some((event) => occursInRange(event, dateRange));

  function findPairs(getKey, groups) {
    const groupsByKey = groupBy(groups, (group) => getKey(getMainEvent(group)));
    return events
      .filter((event) => groupsByKey.size > 0 && !groupsByEvent.has(event))
      .map((event) => [event, groupsByKey.get(getKey(event))?.shift()])
      .filter(([, group]) => group);
  }

  function addPairs(pairs) {
    for (const [event, group] of pairs) {
      groupsByEvent.set(event, group);
      freeGroups.delete(group);
    }
  }

  addPairs(findPairs(getContentHash, freeGroups));
  addPairs(findPairs(getIdentityHash, [...freeGroups].filter(isInRange)));

  // If much of the file seems to move in from other dates, its producer numbers each file's UIDs from 1.
  const movedPairs = findPairs(getIdentityHash, freeGroups);
  if (movedPairs.length <= Math.max(MAX_MOVED_EVENT_COUNT, events.length / 4)) addPairs(movedPairs);

  for (const getKey of shouldReplace ? POSITION_KEY_GETTERS : []) {
    addPairs(findPairs(getKey, [...freeGroups].filter(isInRange)));
  }

  const obsoleteGroups = [...freeGroups].filter(
    (group) => cancelledIdentityHashes.has(getIdentityHash(group[0])) || (shouldReplace && isInRange(group)),
  );
  return { groupsByEvent, obsoleteGroups };
}
