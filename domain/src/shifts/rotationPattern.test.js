import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  buildRotationRecords,
  buildTemplate,
  DAY_TEMPLATE,
  NIGHT_TEMPLATE,
} from '../../../test/support/shifts.js';
import { findPatternOverlapIndex, recoverDeletedTemplates } from './rotationPattern.js';

describe('findPatternOverlapIndex', () => {
  const earlyTemplate = buildTemplate({ startTime: '06:00', endTime: '14:00' });

  test('finds a night that runs into the next shift', () => {
    assert.equal(findPatternOverlapIndex([null, NIGHT_TEMPLATE, earlyTemplate]), 1);
  });

  test('compares the last day with the first', () => {
    assert.equal(findPatternOverlapIndex([earlyTemplate, null, NIGHT_TEMPLATE]), 2);
  });

  test('accepts shifts that only touch', () => {
    assert.equal(findPatternOverlapIndex([NIGHT_TEMPLATE, DAY_TEMPLATE]), -1);
  });
});

test("a deleted template is recovered from the rotation's series", () => {
  const { rotations, events } = buildRotationRecords();
  const { updatedAt, deleted, ...expectedTemplate } = NIGHT_TEMPLATE;

  assert.deepEqual(recoverDeletedTemplates(rotations[0], [DAY_TEMPLATE], events), [expectedTemplate]);
});
