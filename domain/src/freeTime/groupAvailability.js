// Free time of the user and several calendar owners. An owner is `{ id, occurrences, lastEventDate }`.
import { getDurationMinutes } from '../time/intervals.js';
import { findCommonFreeSlots, listSleepIntervals, markSlotAfterNightShift } from './commonFreeSlots.js';
import { MIN_FREE_SLOT_MS } from './freeSlots.js';

export const MAX_COMPARED_OWNERS = 8;

const MAX_SUGGESTIONS = 5;

/** After the owner's last entry an empty day may only mean that the roster is not entered yet. */
export function isAfterLastEvent(date, { lastEventDate }) {
  return lastEventDate === null || date > lastEventDate;
}

function mergeOccurrences(ownOccurrences, owners) {
  return [ownOccurrences, ...owners.map(({ occurrences }) => occurrences)].flat();
}

function groupSlotsByDate(slots, dates) {
  const slotsByDate = new Map(dates.map((date) => [date, []]));
  slots.forEach((slot) => slotsByDate.get(slot.date).push(slot));
  return slotsByDate;
}

/** Orders by fewest missing owners, then dates that everyone has entered, then length, then date. */
function compareSuggestions(first, second) {
  return (
    first.missingOwnerIds.length - second.missingOwnerIds.length ||
    first.isTentative - second.isTentative ||
    getDurationMinutes(second) - getDurationMinutes(first) ||
    first.startMs - second.startMs
  );
}

function createSuggestion(slot, owners, availableOwners) {
  return {
    ...slot,
    missingOwnerIds: owners.filter((owner) => !availableOwners.includes(owner)).map(({ id }) => id),
    isTentative: availableOwners.some((owner) => isAfterLastEvent(slot.date, owner)),
  };
}

/**
 * Every common slot of a subgroup starts where one member's slot with the user does, so only those
 * starts are tried instead of all subgroups. `pairSlots` are one date's slots, each with its `owner`.
 */
function listSubgroupSuggestions(pairSlots, owners) {
  return pairSlots.map(({ date, startMs }) => {
    const coveringSlots = pairSlots.filter(
      (slot) => slot.startMs <= startMs && slot.endMs >= startMs + MIN_FREE_SLOT_MS,
    );
    const endMs = Math.min(...coveringSlots.map((slot) => slot.endMs));
    const availableOwners = coveringSlots.map(({ owner }) => owner);
    return createSuggestion({ date, startMs, endMs }, owners, availableOwners);
  });
}

/** Returns the best of `suggestions`, at most one for each date. */
function selectSuggestions(suggestions) {
  const suggestionsByDate = new Map();
  for (const suggestion of [...suggestions].sort(compareSuggestions)) {
    if (!suggestionsByDate.has(suggestion.date)) suggestionsByDate.set(suggestion.date, suggestion);
  }
  return [...suggestionsByDate.values()].slice(0, MAX_SUGGESTIONS);
}

function findPartialSuggestions(ownOccurrences, owners, options) {
  const pairSlots = owners.flatMap((owner) =>
    findCommonFreeSlots(mergeOccurrences(ownOccurrences, [owner]), options).map((slot) => ({
      ...slot,
      owner,
    })),
  );
  const candidates = [...groupSlotsByDate(pairSlots, options.dates).values()].flatMap((slots) =>
    listSubgroupSuggestions(slots, owners),
  );
  return selectSuggestions(candidates).map((suggestion) => {
    const availableOwners = owners.filter(({ id }) => !suggestion.missingOwnerIds.includes(id));
    const sleepIntervals = listSleepIntervals(mergeOccurrences(ownOccurrences, availableOwners));
    return markSlotAfterNightShift(suggestion, sleepIntervals);
  });
}

/**
 * Takes the `options` of `findCommonFreeSlots` and returns:
 * - `slotsByDate`: a map of the slots that everyone has free.
 * - `suggestions`: the best slots, each with `missingOwnerIds` and `isTentative`, which means that the
 *   date is after an owner's last entry. Owners are missing only if no date suits everyone.
 */
export function getGroupAvailability(ownOccurrences, owners, options) {
  const slots = findCommonFreeSlots(mergeOccurrences(ownOccurrences, owners), options);
  const suggestions =
    slots.length > 0
      ? selectSuggestions(slots.map((slot) => createSuggestion(slot, owners, owners)))
      : findPartialSuggestions(ownOccurrences, owners, options);
  return { slotsByDate: groupSlotsByDate(slots, options.dates), suggestions };
}
