import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { buildShiftOccurrence } from '../../../test/support/records.js';
import { fromMinuteOfDay } from '../time/dates.js';
import { getDurationMinutes } from '../time/intervals.js';
import { findCommonFreeSlots } from './commonFreeSlots.js';
import { getGroupAvailability } from './groupAvailability.js';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-01-11', '2027-01-12', '2027-01-13'];
const OPTIONS = {
  dates: [MONDAY, TUESDAY, WEDNESDAY],
  timeZone: 'America/New_York',
  freeWindowStart: '08:00',
  freeWindowEnd: '22:00',
};

function buildBusyOccurrence(date, startTime = '08:00', endTime = '22:00') {
  return buildShiftOccurrence({ date, startTime, endTime });
}

function buildOwner(id, occurrences, lastEventDate = '2027-12-31') {
  return { id, occurrences, lastEventDate };
}

function buildOwnerBusyOn(id, dates) {
  return buildOwner(
    id,
    dates.map((date) => buildBusyOccurrence(date)),
  );
}

const listSuggestedDates = ({ suggestions }) => suggestions.map(({ date }) => date);

test('lists the slots that everyone has free by date', () => {
  const owners = [
    buildOwner('sam', [buildBusyOccurrence(MONDAY, '09:00', '12:00')]),
    buildOwner('jo', [buildBusyOccurrence(MONDAY, '11:00', '15:00')]),
  ];

  const { slotsByDate } = getGroupAvailability([buildBusyOccurrence(MONDAY, '18:00')], owners, OPTIONS);

  assert.deepEqual(slotsByDate.get(MONDAY).map(getDurationMinutes), [60, 180]);
});

test('suggests only the dates that suit everyone, longest slot first', () => {
  const owner = buildOwner('sam', [
    buildBusyOccurrence(MONDAY, '12:00', '13:00'),
    buildBusyOccurrence(TUESDAY),
  ]);

  assert.deepEqual(listSuggestedDates(getGroupAvailability([], [owner], OPTIONS)), [WEDNESDAY, MONDAY]);
});

test("ranks the dates after an owner's last entry last", () => {
  const owner = buildOwner('sam', [buildBusyOccurrence(MONDAY, '09:00')], MONDAY);

  const { suggestions } = getGroupAvailability([], [owner], OPTIONS);

  assert.deepEqual(
    suggestions.map(({ isTentative }) => isTentative),
    [false, true, true],
  );
});

test('without a date for everyone, suggests those that miss the fewest owners', () => {
  const owners = [
    buildOwnerBusyOn('sam', [MONDAY, WEDNESDAY]),
    buildOwnerBusyOn('jo', [MONDAY, TUESDAY, WEDNESDAY]),
    buildOwnerBusyOn('kim', [WEDNESDAY]),
  ];

  const { suggestions } = getGroupAvailability([], owners, OPTIONS);

  assert.deepEqual(
    suggestions.map(({ date, missingOwnerIds }) => [date, missingOwnerIds]),
    [
      [TUESDAY, ['jo']],
      [MONDAY, ['sam', 'jo']],
    ],
  );
});

test('never suggests a date on which the user is busy', () => {
  const owners = [buildOwnerBusyOn('sam', OPTIONS.dates), buildOwnerBusyOn('jo', [])];

  const availability = getGroupAvailability([buildBusyOccurrence(TUESDAY)], owners, OPTIONS);

  assert.deepEqual(listSuggestedDates(availability), [MONDAY, WEDNESDAY]);
});

test("a missing owner's night shift does not mark the slot", () => {
  const nightShift = buildBusyOccurrence(MONDAY, '19:00', '07:00');
  const owners = [buildOwner('sam', [nightShift, buildBusyOccurrence(TUESDAY)]), buildOwner('jo', [])];

  const { suggestions } = getGroupAvailability([], owners, { ...OPTIONS, dates: [TUESDAY] });

  assert.equal(suggestions[0].isAfterNightShift, false);
});

/** Returns `[missingCount, durationMinutes]` of the best slot of any non-empty subgroup. */
function findBestScoreByBruteForce(owners, options) {
  const scores = [];
  for (let mask = 1; mask < 2 ** owners.length; mask += 1) {
    const subgroup = owners.filter((_, index) => mask & (1 << index));
    const slots = findCommonFreeSlots(
      subgroup.flatMap(({ occurrences }) => occurrences),
      options,
    );
    scores.push(...slots.map((slot) => [owners.length - subgroup.length, getDurationMinutes(slot)]));
  }
  return scores.sort((first, second) => first[0] - second[0] || second[1] - first[1])[0];
}

test('the best suggestion matches a search of all subgroups', () => {
  const options = { ...OPTIONS, dates: [MONDAY] };
  const timeArbitrary = fc
    .integer({ min: 24, max: 92 })
    .map((quarterCount) => fromMinuteOfDay(quarterCount * 15));
  const occurrenceArbitrary = fc
    .tuple(timeArbitrary, timeArbitrary)
    .map((times) => buildBusyOccurrence(MONDAY, ...times));
  const groupArbitrary = fc.array(fc.array(occurrenceArbitrary, { maxLength: 4 }), {
    minLength: 1,
    maxLength: 6,
  });

  const property = fc.property(groupArbitrary, (group) => {
    const owners = group.map((occurrences, index) => buildOwner(`owner-${index}`, occurrences));

    const [suggestion] = getGroupAvailability([], owners, options).suggestions;

    const score = suggestion && [suggestion.missingOwnerIds.length, getDurationMinutes(suggestion)];
    assert.deepEqual(score, findBestScoreByBruteForce(owners, options));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
