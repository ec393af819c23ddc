import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

import { isValidTimeZone } from '../time/zones.js';
import { EntryError } from './errors.js';

const WORLD_TERRITORY = '001';
const UTC_NAME_PATTERN = /^(etc\/|tzone:\/\/microsoft\/)?(utc|gmt|z)$/i;

const TIME_ZONES_BY_WINDOWS_NAME = new Map(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === WORLD_TERRITORY).map(
    ({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]],
  ),
);

/** One IANA zone for each set of offset rules in use. Where rules are equal, the best-known is first. */
export const REPRESENTATIVE_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'Europe/London',
  'Europe/Berlin',
  'Europe/Athens',
  ...TIME_ZONES_BY_WINDOWS_NAME.values(),
];

/**
 * Returns the IANA zone at the end of `name`, as in `/mozilla.org/20050126_1/Europe/Berlin`.
 * Abbreviations are excluded: Intl reads `BST` as Bangladesh.
 */
export function findIanaTimeZone(name) {
  if (UTC_NAME_PATTERN.test(name)) return 'UTC';
  const segments = name.split('/');
  if (segments.length < 2) return undefined;
  return [segments.slice(-3).join('/'), segments.slice(-2).join('/')].find(isValidTimeZone);
}

export function findWindowsTimeZone(name) {
  return TIME_ZONES_BY_WINDOWS_NAME.get(name.toLowerCase());
}

/** Returns the device's zone if the user chose it for the unknown zone `name`; else skips the entry. */
export function resolveUnknownTimeZone(name, { timeZone, questionnaire }) {
  const answer = questionnaire.askQuestion({
    id: `timeZone:${name}`,
    kind: 'timeZone',
    text: name,
    options: [{ value: 'device', timeZone }, { value: 'skip' }],
  });
  if (answer !== 'device') throw new EntryError('unknownTimeZone', name);
  return timeZone;
}
