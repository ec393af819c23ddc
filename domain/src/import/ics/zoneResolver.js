// A zone is `{ name, toInstantMs(wallMs) }`. `name` is `null` when no IANA zone has its offsets.
import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import ICAL from 'ical.js';

import { convertWallToInstantMs } from '../../time/zones.js';
import {
  findIanaTimeZone,
  findWindowsTimeZone,
  REPRESENTATIVE_TIME_ZONES,
  resolveUnknownTimeZone,
} from '../timeZoneNames.js';
import { listComponentBodies } from './components.js';

const COMPARED_DAY_COUNT = 365;
// ical.js never returns from some rules of other frequencies, and no real zone has one.
const NON_YEARLY_RULE_PATTERN = /^RRULE(?!.*FREQ=YEARLY)/im;

export function createIanaZone(name) {
  return { name, toInstantMs: (wallMs) => convertWallToInstantMs(wallMs, name) };
}

/** Returns `null` for an unusable VTIMEZONE; an event that needs it reports an unknown zone. */
function parseDefinition(body) {
  if (NON_YEARLY_RULE_PATTERN.test(body) || !/^TZOFFSETTO/im.test(body)) return null;
  try {
    const definition = new ICAL.Timezone(ICAL.Component.fromString(`BEGIN:VTIMEZONE${body}\nEND:VTIMEZONE`));
    // Values are parsed on first use, so this call reveals a malformed one.
    definition.utcOffset(ICAL.Time.epochTime);
    return definition;
  } catch {
    return null;
  }
}

function getDefinitionId(body) {
  return /^TZID[^:\n]*:(.*)/im.exec(body)?.[1].replace(/["\\]/g, '').trim();
}

/** Prefers an IANA zone with the same offset on every day of `year`, because only that can hold a series. */
function createDefinedZone(definition, year, candidateNames) {
  function toInstantMs(wallMs) {
    return wallMs - definition.utcOffset(ICAL.Time.fromJSDate(new Date(wallMs), true)) * millisecondsInSecond;
  }
  const samples = Array.from({ length: COMPARED_DAY_COUNT }, (_, index) => {
    const wallMs = Date.UTC(year, 0, 1, 12) + index * millisecondsInDay;
    return { wallMs, instantMs: toInstantMs(wallMs) };
  });
  const name = candidateNames.find((candidateName) =>
    samples.every(({ wallMs, instantMs }) => convertWallToInstantMs(wallMs, candidateName) === instantMs),
  );
  return name ? createIanaZone(name) : { name: null, toInstantMs };
}

/** Returns `getZone(tzid, year)` for one file. `context` is `{ timeZone, questionnaire }`. */
export function createZoneResolver(unfoldedText, context) {
  const bodies = listComponentBodies(unfoldedText, 'VTIMEZONE');
  const bodiesById = new Map(bodies.map((body) => [getDefinitionId(body), body]));
  const definitionsById = new Map();
  const zonesByKey = new Map();

  function getDefinition(tzid) {
    if (!definitionsById.has(tzid)) definitionsById.set(tzid, parseDefinition(bodiesById.get(tzid) ?? ''));
    return definitionsById.get(tzid);
  }

  function resolveZone(tzid, year) {
    const ianaName = findIanaTimeZone(tzid);
    if (ianaName) return createIanaZone(ianaName);
    const windowsEquivalent = findWindowsTimeZone(tzid);
    const definition = getDefinition(tzid);
    if (!definition) return createIanaZone(windowsEquivalent ?? resolveUnknownTimeZone(tzid, context));
    const candidateNames = [windowsEquivalent ?? context.timeZone, ...REPRESENTATIVE_TIME_ZONES];
    return createDefinedZone(definition, year, candidateNames);
  }

  return function getZone(tzid, year) {
    const key = `${year}:${tzid}`;
    if (!zonesByKey.has(key)) zonesByKey.set(key, resolveZone(tzid.replace(/\\/g, '').trim(), year));
    return zonesByKey.get(key);
  };
}
