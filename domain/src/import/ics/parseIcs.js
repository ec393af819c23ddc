import { getZonedDate } from '../../time/zones.js';
import { assertEventCount, assertFileSize, ImportError } from '../errors.js';
import { groupBy } from '../../collections.js';
import { createParseContext } from '../parseContext.js';
import { runToCompletion } from '../runToCompletion.js';
import { findIanaTimeZone } from '../timeZoneNames.js';
import { addRecurringEntry } from './addRecurringEntry.js';
import { isIcsText, listComponentBodies, parseEventProperties, unfoldLines } from './components.js';
import { findStartDate, getPropertyValue, parseEntry } from './entries.js';
import { addSingleEntry, getSeriesDate } from './occurrences.js';
import { createIanaZone, createZoneResolver } from './zoneResolver.js';

function createEntryContext(unfoldedText, context) {
  const calendarZoneName = /^X-WR-TIMEZONE[^:\n]*:(.*)/im.exec(unfoldedText)?.[1].trim() ?? '';
  return {
    getZone: createZoneResolver(unfoldedText, context),
    floatingZone: createIanaZone(findIanaTimeZone(calendarZoneName) ?? context.timeZone),
    isCancellation: /^METHOD:CANCEL/im.test(unfoldedText),
  };
}

/** Returns `null` for an event that is skipped. */
function readEntry(body, entryContext, builder) {
  const properties = builder.readOrSkip({}, () => parseEventProperties(body));
  if (!properties) return null;
  const source = { title: getPropertyValue(properties, 'summary'), date: findStartDate(properties) };
  return builder.readOrSkip(source, () => parseEntry(properties, entryContext));
}

/** Drops superseded revisions. Entries with an equal SEQUENCE all stay: some producers reuse one UID. */
function selectLatestRevisions(entries, builder) {
  if (entries.length === 1) return entries;
  return [...groupBy(entries, ({ recurrenceId }) => recurrenceId?.instantMs).values()].flatMap(
    (revisions) => {
      const latestSequence = Math.max(...revisions.map(({ sequence }) => sequence));
      for (const { title, start } of revisions.filter(({ sequence }) => sequence < latestSequence)) {
        builder.addSkippedEntry({ reason: 'superseded', title, date: getZonedDate(start.wallMs, 'UTC') });
      }
      return revisions.filter(({ sequence }) => sequence === latestSequence);
    },
  );
}

/** Adds the entries that share one UID. */
function addEntries(entries, context) {
  const overrides = entries.filter(({ recurrenceId }) => recurrenceId);
  const mainEntries = entries.filter(({ recurrenceId }) => !recurrenceId);
  for (const entry of mainEntries) {
    const isRecurring = entry.rules.length + entry.additions.length + overrides.length > 0;
    if (isRecurring && !entry.isCancelled) {
      const source = { title: entry.title, date: getZonedDate(entry.start.wallMs, 'UTC') };
      context.builder.readOrSkip(source, () => addRecurringEntry(entry, overrides, context));
    } else {
      addSingleEntry(entry, null, context);
    }
  }
  for (const override of overrides) {
    const series = mainEntries[0] ?? override;
    const isCancelled = override.isCancelled || series.isCancelled;
    addSingleEntry({ ...override, isCancelled }, getSeriesDate(override.recurrenceId, series.start), context);
  }
}

/** The generator form of `parseIcs`. It yields its progress, from 0 to 1, after each event. */
export function* parseIcsInSteps(text, options) {
  assertFileSize(text.length);
  if (!isIcsText(text)) throw new ImportError('noRoster', 'text must contain BEGIN:VCALENDAR');
  const unfoldedText = listComponentBodies(unfoldLines(text), 'VCALENDAR').join('\n');
  const bodies = listComponentBodies(unfoldedText, 'VEVENT');
  assertEventCount(bodies.length);

  const context = createParseContext(options);
  const entryContext = createEntryContext(unfoldedText, context);
  const entries = [];
  for (const [index, body] of bodies.entries()) {
    const entry = readEntry(body, entryContext, context.builder);
    if (entry) entries.push(entry);
    yield index / bodies.length / 2;
  }

  const entryGroups = [...groupBy(entries, ({ uid }) => uid).values()];
  for (const [index, group] of entryGroups.entries()) {
    addEntries(selectLatestRevisions(group, context.builder), context);
    yield 0.5 + index / entryGroups.length / 2;
  }
  return context.builder.buildRoster(context.questionnaire);
}

/**
 * Reads iCalendar text into a roster (see rosterBuilder.js). `options` is `{ timeZone, today?, answers? }`.
 * Throws an `ImportError` if the whole file is rejected.
 */
export function parseIcs(text, options) {
  return runToCompletion(parseIcsInSteps(text, options));
}
