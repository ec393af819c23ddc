import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { t } from './index.js';

const SOURCE_DIRECTORY = path.join(__dirname, '..');

function listLiteralKeys() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap((file) => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8').matchAll(/\bt\(\s*'([^']+)'/g),
    ])
    .map(([, key]) => key);
}

test('every literal key in the source has a text', () => {
  expect.hasAssertions();

  for (const key of listLiteralKeys()) expect(() => t(key)).not.toThrow();
});

test('a missing key throws', () => {
  expect(() => t('common.unknownKey')).toThrow('common.unknownKey');
});

test("a placeholder in a user's text is not interpolated", () => {
  expect(t('notifications.shiftReminder.title', { title: '%{duration} $&', duration: '1 h' })).toBe(
    '%{duration} $& starts in 1 h',
  );
});

test('there are at least 120 different quotes', () => {
  expect(new Set(t('notifications.quotes')).size).toBeGreaterThanOrEqual(120);
});
