import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createTestId, expandDateRange } from '../../../test/support/records.js';
import {
  buildRotationRecords,
  buildTemplate,
  DAY_TEMPLATE,
  formatShiftInitials,
  LATE_TEMPLATE,
  TEMPLATES,
} from '../../../test/support/shifts.js';
import { getAverageWeeklyMinutes, getRotationPattern } from './rotationPattern.js';
import { findRotationPresetId, resolveRotationPreset, ROTATION_PRESET_IDS } from './rotationPresets.js';

const FIRST_DATE = '2027-01-01';
const TOUR_TEMPLATE = buildTemplate({ label: 'Tour', startTime: '08:00', endTime: '08:00', breakMinutes: 0 });

const EXPECTED_BY_PRESET_ID = {
  twoTwoFour: { initials: 'DDNN----', weeklyHours: 40.25 },
  fourOnFourOff: { initials: 'DDDD----', weeklyHours: 40.25 },
  twentyFourFortyEight: { initials: 'T--', weeklyHours: 56 },
  fortyEightNinetySix: { initials: 'TT----', weeklyHours: 56 },
  pitman: { initials: 'DD--DDD--DD---', weeklyHours: 40.25 },
  dupont: { initials: 'NNNN---DDD-NNN---DDDD-------', weeklyHours: 40.25 },
};

function savePreset(presetId, storedTemplates = [...TEMPLATES, TOUR_TEMPLATE]) {
  const { shiftTemplateIds, newTemplates } = resolveRotationPreset(presetId, storedTemplates, createTestId);
  const templates = [...storedTemplates, ...newTemplates];
  const { events } = buildRotationRecords({ shiftTemplateIds, firstDate: FIRST_DATE }, templates);
  return { events, newTemplates, pattern: getRotationPattern(shiftTemplateIds, templates) };
}

for (const presetId of ROTATION_PRESET_IDS) {
  describe(presetId, () => {
    const { initials, weeklyHours } = EXPECTED_BY_PRESET_ID[presetId];
    const { events, pattern } = savePreset(presetId);

    test(`gives ${initials} in its first two repetitions`, () => {
      assert.equal(formatShiftInitials(events, FIRST_DATE, initials.length * 2), initials.repeat(2));
    });

    test(`averages ${weeklyHours} paid hours a week`, () => {
      assert.equal(getAverageWeeklyMinutes(pattern), weeklyHours * 60);
    });

    test('is recognized from its pattern', () => {
      assert.equal(findRotationPresetId(pattern), presetId);
    });
  });
}

test('24/48 from 1 January 2027 gives 122 shifts in 2027', () => {
  const { events } = savePreset('twentyFourFortyEight', TEMPLATES);

  assert.equal(expandDateRange(events, '2027-01-01', '2028-01-01').length, 122);
});

test('a 48-hour tour is two shifts back to back', () => {
  const [first, second] = expandDateRange(savePreset('fortyEightNinetySix').events, FIRST_DATE, '2027-01-07');

  assert.equal(first.endMs, second.startMs);
});

test('a pattern of 8-hour shifts is no preset', () => {
  assert.equal(findRotationPresetId([LATE_TEMPLATE, null, null]), undefined);
});

describe('the templates of a preset', () => {
  const describeNewTemplates = (presetId, templates) =>
    savePreset(presetId, templates).newTemplates.map(({ startTime, endTime }) => `${startTime}-${endTime}`);

  test('are created once each when none exists', () => {
    assert.deepEqual(describeNewTemplates('dupont', []), ['19:00-07:00', '07:00-19:00']);
  });

  test('are reused when the break comes on top of 12 hours', () => {
    const longDay = buildTemplate({ startTime: '07:30', endTime: '20:00', breakMinutes: 30 });

    assert.deepEqual(describeNewTemplates('fourOnFourOff', [longDay]), []);
  });

  test('do not include a built-in template that was shortened to 8 hours', () => {
    const shortDay = { ...DAY_TEMPLATE, endTime: '15:00' };

    assert.deepEqual(describeNewTemplates('fourOnFourOff', [shortDay]), ['07:00-19:00']);
  });
});
