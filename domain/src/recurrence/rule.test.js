import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatRule, parseRule } from './rule.js';

test('formatting a parsed rule preserves every part', () => {
  const recurrence =
    'FREQ=YEARLY;INTERVAL=2;WKST=SU;BYMONTH=1,6;BYMONTHDAY=-1,13;BYDAY=MO,-1FR;BYSETPOS=1;UNTIL=20300101T120000Z';

  assert.equal(formatRule(parseRule(recurrence)), recurrence);
});

const EXPECTED_MESSAGES_BY_RULE = {
  'FREQ=HOURLY': /FREQ must be one of/,
  'INTERVAL=2': /FREQ is required/,
  'FREQ=DAILY;BYHOUR=9': /received "BYHOUR"/,
  'FREQ=DAILY;FREQ=WEEKLY': /at most once/,
  'FREQ=DAILY;INTERVAL=0': /INTERVAL .* 1 to 366/,
  'FREQ=DAILY;INTERVAL=367': /INTERVAL .* 1 to 366/,
  'FREQ=DAILY;COUNT=5001': /COUNT .* 1 to 5000/,
  'FREQ=DAILY;COUNT=2;UNTIL=20270201': /COUNT and UNTIL/,
  'FREQ=DAILY;UNTIL=20270230': /UNTIL must be/,
  'FREQ=WEEKLY;BYDAY=1MO': /no ordinal/,
  'FREQ=WEEKLY;BYMONTHDAY=1': /BYMONTHDAY is not allowed/,
  'FREQ=MONTHLY;BYMONTHDAY=32': /BYMONTHDAY .* -31 to 31/,
  'FREQ=MONTHLY;BYSETPOS=1': /BYSETPOS requires/,
};

for (const [recurrence, expectedMessage] of Object.entries(EXPECTED_MESSAGES_BY_RULE)) {
  test(`rejects ${recurrence}`, () => {
    assert.throws(() => parseRule(recurrence), expectedMessage);
  });
}
