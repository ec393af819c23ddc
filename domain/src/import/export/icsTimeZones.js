import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { fromMinuteOfDay } from '../../time/dates.js';
import { convertInstantToWallMs, toIsoString } from '../../time/zones.js';

const SCAN_INTERVAL_MS = 6 * millisecondsInDay;

function getOffsetMs(instantMs, timeZone) {
  return convertInstantToWallMs(instantMs, timeZone) - instantMs;
}

/** Bisects to the first minute after `startMs` that has another offset. */
function findTransitionMs(startMs, timeZone) {
  let lowMs = startMs;
  let highMs = startMs + SCAN_INTERVAL_MS;
  while (highMs - lowMs > millisecondsInMinute) {
    const middleMs = lowMs + Math.floor((highMs - lowMs) / millisecondsInMinute / 2) * millisecondsInMinute;
    if (getOffsetMs(middleMs, timeZone) === getOffsetMs(startMs, timeZone)) lowMs = middleMs;
    else highMs = middleMs;
  }
  return highMs;
}

/** Lists `{ instantMs, previousOffsetMs, offsetMs }`: the state at `startMs`, then each clock change. */
export function listTransitions({ startMs, endMs }, timeZone) {
  const initialOffsetMs = getOffsetMs(startMs, timeZone);
  const transitions = [{ instantMs: startMs, previousOffsetMs: initialOffsetMs, offsetMs: initialOffsetMs }];
  for (let scanMs = startMs; scanMs < endMs; scanMs += SCAN_INTERVAL_MS) {
    const previousOffsetMs = transitions.at(-1).offsetMs;
    const offsetMs = getOffsetMs(scanMs + SCAN_INTERVAL_MS, timeZone);
    if (offsetMs !== previousOffsetMs) {
      transitions.push({ instantMs: findTransitionMs(scanMs, timeZone), previousOffsetMs, offsetMs });
    }
  }
  return transitions;
}

/** Returns a jCal date-time without a zone. */
export function formatWallTime(wallMs) {
  return toIsoString(wallMs).slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
}

function formatOffset(offsetMs) {
  return `${offsetMs < 0 ? '-' : '+'}${fromMinuteOfDay(Math.round(Math.abs(offsetMs) / millisecondsInMinute))}`;
}

/** Returns the jCal VTIMEZONE component. */
export function buildTimeZoneComponent(timeZone, transitions) {
  const observances = transitions.map(({ instantMs, previousOffsetMs, offsetMs }) => [
    offsetMs > previousOffsetMs ? 'daylight' : 'standard',
    [
      ['dtstart', {}, 'date-time', formatWallTime(instantMs + previousOffsetMs)],
      ['tzoffsetfrom', {}, 'utc-offset', formatOffset(previousOffsetMs)],
      ['tzoffsetto', {}, 'utc-offset', formatOffset(offsetMs)],
    ],
    [],
  ]);
  return ['vtimezone', [['tzid', {}, 'text', timeZone]], observances];
}
