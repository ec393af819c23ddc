// Reads roster files without the app, for the domain tests and benchmarks.
import { eventSchema, getZonedDate, getZonedTime } from '@daymoon/domain';
import { decodeRosterFile, parseRosterCsv, parseRosterInSteps } from '@daymoon/domain/import';

import { runToCompletion } from '../../domain/src/import/runToCompletion.js';
import { TIME_ZONE, TODAY } from './clock.js';
import { expandDateRange } from './records.js';

export const PARSE_OPTIONS = { timeZone: TIME_ZONE, today: TODAY };

export function parseCsvLines(lines, answers) {
  return parseRosterCsv(lines.join('\n'), { ...PARSE_OPTIONS, answers });
}

/**
 * Answers each question with the option whose value or label `choicesByKind` has for its kind, or else
 * with its suggestion. The key of a column question has its role, as in `shiftColumn`.
 */
export function parseCsvWithChoices(lines, choicesByKind = {}, answers = {}) {
  const roster = parseCsvLines(lines, answers);
  if (roster.ambiguities.length === 0) return roster;
  const [{ id, kind, role, options, suggestedValue }] = roster.ambiguities;
  const choice = choicesByKind[role ? `${role}Column` : kind] ?? suggestedValue;
  if (choice === undefined) throw new Error(`choicesByKind has no answer for question "${id}"`);
  const option = options.find(({ value, label }) => value === choice || label === choice);
  return parseCsvWithChoices(lines, choicesByKind, { ...answers, [id]: option.value });
}

export async function parseRosterBytes(bytes, answers) {
  const content = await decodeRosterFile({ name: 'roster', bytes });
  return runToCompletion(parseRosterInSteps(content, { ...PARSE_OPTIONS, answers }));
}

/**
 * Validates `events` and lists their occurrences in 2026 to 2030 on the test device's clock, as
 * "2027-02-15 07:00-19:00 Day" or "2027-02-15 all-day Vacation".
 */
export function describeOccurrences({ events }) {
  const validEvents = events.map((event) => eventSchema.parse(event));
  return expandDateRange(validEvents, '2026-01-01', '2031-01-01').map(({ event, startMs, endMs }) => {
    const times = [startMs, endMs].map((instantMs) => getZonedTime(instantMs, TIME_ZONE)).join('-');
    return `${getZonedDate(startMs, TIME_ZONE)} ${event.allDay ? 'all-day' : times} ${event.title}`.trim();
  });
}

export function listSkipReasons({ skippedEntries }) {
  return skippedEntries.map(({ reason }) => reason);
}
