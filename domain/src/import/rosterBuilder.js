// Turns the entries of any file format into a roster, the result of every parser:
//
// - `events`: valid event records for the Work calendar and type.
// - `detailsByEventId`: `{ noteText, originalDate }`, which are no part of an event record.
//   `originalDate` is the date from which a moved occurrence came.
// - `skippedEntries`: `{ reason, value, title?, date?, rowNumber? }`.
// - `notices`: `{ kind, title, date }` for each entry that was imported in an adjusted form.
// - `cancelledIdentityHashes`: the entries that the file cancels (see importKeys.js).
// - `dateRange`: the dates that the file covers, with an exclusive `endDate`; `null` if it has none.
// - `questions`, and as `ambiguities` those that have no answer.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { BUILT_IN_UPDATED_AT, WORK_CALENDAR_ID, WORK_TYPE_ID } from '../records/builtInRecords.js';
import { EVENT_DEFAULTS, exceedsMaxDuration } from '../records/eventSchema.js';
import {
  isSupportedDate,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  sanitizeText,
  truncateText,
} from '../records/fields.js';
import { addDaysToDate, MAX_DATE, MIN_DATE } from '../time/dates.js';
import { convertInstantToWallMs, convertWallToInstantMs, getZonedDate, toIsoString } from '../time/zones.js';
import { assertEventCount, EntryError } from './errors.js';
import { getLastDate, getStartDate } from './eventDates.js';
import { createImportKey, getContentHash, hashValues } from './importKeys.js';

export const ZERO_LENGTH_DURATION_MS = 30 * millisecondsInMinute;

const MIN_INSTANT_MS = Date.parse(MIN_DATE);
const MAX_INSTANT_MS = Date.parse(MAX_DATE);

function normalizeLine(text) {
  return truncateText(sanitizeText(text).replace(/\s+/g, ' ').trim(), MAX_TITLE_LENGTH);
}

export function assertValidInterval({ startMs, endMs }) {
  if (endMs < startMs) throw new EntryError('endBeforeStart');
  if (!(startMs >= MIN_INSTANT_MS && endMs <= MAX_INSTANT_MS)) throw new EntryError('unsupportedYear');
}

/** Splits an interval into consecutive parts of at most 24 wall-clock hours. */
function splitInterval({ startMs, endMs }, timeZone) {
  const parts = [];
  let partStartMs = startMs;
  while (exceedsMaxDuration({ startMs: partStartMs, endMs }, timeZone)) {
    const wallEndMs = convertInstantToWallMs(partStartMs, timeZone) + millisecondsInDay;
    const partEndMs = convertWallToInstantMs(wallEndMs, timeZone);
    parts.push({ startMs: partStartMs, endMs: partEndMs });
    partStartMs = partEndMs;
  }
  return [...parts, { startMs: partStartMs, endMs }];
}

export class RosterBuilder {
  #events = [];
  #detailsByEventId = new Map();
  #skippedEntries = [];
  #noticesByKey = new Map();
  #contentHashes = new Set();
  #cancelledIdentityHashes = new Set();
  #countsByIdentity = new Map();
  #firstDate = MAX_DATE;
  #lastDate = MIN_DATE;

  /** Extends `dateRange`. A day off counts too, so that a revision can remove its shift. */
  includeDate(date) {
    if (!isSupportedDate(date)) return;
    if (date < this.#firstDate) this.#firstDate = date;
    if (date > this.#lastDate) this.#lastDate = date;
  }

  /** Keeps the first notice of each kind and title. */
  addNotice(kind, title, date) {
    const key = `${kind}:${title}`;
    if (!this.#noticesByKey.has(key))
      this.#noticesByKey.set(key, { kind, title: normalizeLine(title), date });
  }

  addSkippedEntry({ title = '', value = '', ...entry }) {
    this.#skippedEntries.push({ ...entry, title: normalizeLine(title), value: normalizeLine(value) });
  }

  /** Leaves `dateRange` unchanged, so that a file of cancellations removes nothing between them. */
  addCancellation({ identity, title, date }) {
    this.#cancelledIdentityHashes.add(hashValues([identity, 0]));
    this.addSkippedEntry({ reason: 'cancelled', title, date });
  }

  /** Returns the result of `readEntry`. If that throws an `EntryError`, lists `source` as skipped. */
  readOrSkip(source, readEntry) {
    try {
      return readEntry();
    } catch (error) {
      if (!(error instanceof EntryError)) throw error;
      this.addSkippedEntry({ ...source, reason: error.reason, value: error.value });
      return null;
    }
  }

  /** Adds one event. `fields` has at least `title`, `allDay`, `start`, `end` and `tz`. */
  addEvent(fields, { identity, rowNumber, noteText = '', originalDate = null }) {
    const identityCount = this.#countsByIdentity.get(identity) ?? 0;
    const event = {
      updatedAt: BUILT_IN_UPDATED_AT,
      calendarId: WORK_CALENDAR_ID,
      typeId: WORK_TYPE_ID,
      ...EVENT_DEFAULTS,
      ...fields,
      id: hashValues([identity, identityCount]),
      title: normalizeLine(fields.title),
    };
    event.importKey = createImportKey(event.id, event);
    if (this.#contentHashes.has(getContentHash(event))) {
      this.addSkippedEntry({ reason: 'duplicate', rowNumber, title: event.title, date: getStartDate(event) });
      return;
    }
    assertEventCount(this.#events.length + 1);

    this.#events.push(event);
    this.#contentHashes.add(getContentHash(event));
    this.#countsByIdentity.set(identity, identityCount + 1);
    this.includeDate(getStartDate(event));
    this.includeDate(getLastDate(event));

    const fullNoteText = sanitizeText(noteText).trim();
    const details = { noteText: truncateText(fullNoteText, MAX_NOTE_LENGTH), originalDate };
    if (details.noteText !== fullNoteText) this.addNotice('noteTruncated', event.title, getStartDate(event));
    this.#detailsByEventId.set(event.id, details);
  }

  /**
   * Adds the single events for `interval`: several if it exceeds 24 hours, with the break in the first.
   * `fields` has at least `title`, `allDay` and `tz`. An all-day interval runs between UTC midnights.
   */
  addInterval(interval, fields, details) {
    assertValidInterval(interval);
    const { startMs } = interval;
    if (fields.allDay) {
      const endMs = Math.max(interval.endMs, startMs + millisecondsInDay);
      const [start, end] = [startMs, endMs].map((boundaryMs) => getZonedDate(boundaryMs, 'UTC'));
      this.addEvent({ start, end, ...fields }, details);
      return;
    }

    const isZeroLength = interval.endMs === startMs;
    const endMs = isZeroLength ? startMs + ZERO_LENGTH_DURATION_MS : interval.endMs;
    const parts = splitInterval({ startMs, endMs }, fields.tz);
    for (const [index, part] of parts.entries()) {
      const [start, end] = [part.startMs, part.endMs].map(toIsoString);
      this.addEvent({ start, end, ...fields, ...(index > 0 && { breakMinutes: null }) }, details);
    }
    if (isZeroLength) this.addNotice('zeroLength', fields.title, getZonedDate(startMs, fields.tz));
    if (parts.length > 1) this.addNotice('split', fields.title, getZonedDate(startMs, fields.tz));
  }

  buildRoster(questionnaire) {
    const hasDates = this.#firstDate <= this.#lastDate;
    return {
      events: this.#events,
      detailsByEventId: this.#detailsByEventId,
      skippedEntries: this.#skippedEntries,
      notices: [...this.#noticesByKey.values()],
      cancelledIdentityHashes: this.#cancelledIdentityHashes,
      dateRange: hasDates ? { startDate: this.#firstDate, endDate: addDaysToDate(this.#lastDate, 1) } : null,
      questions: questionnaire.listQuestions(),
      ambiguities: questionnaire.listAmbiguities(),
    };
  }
}
