// Splits an iCalendar file into components. Each is parsed alone, so that a long file can report
// progress and one malformed event does not reject the others.
import ICAL from 'ical.js';

import { EntryError, ImportError } from '../errors.js';

// ical.js unescapes only text here. Its date-time conversion drops a UTC offset without an error.
const RAW_VALUE_DESIGN = { ...ICAL.design.icalendar, value: { text: ICAL.design.icalendar.value.text } };

const USED_LINE_PATTERN =
  /^(UID|SEQUENCE|SUMMARY|DESCRIPTION|STATUS|TRANSP|DTSTART|DTEND|DURATION|RRULE|EXRULE|RDATE|EXDATE|RECURRENCE-ID|X-MICROSOFT-CDO-ALLDAYEVENT)[:;]/i;

export function isIcsText(text) {
  return /^[\t \uFEFF]*BEGIN:VCALENDAR/im.test(text.slice(0, 4096));
}

/** Joins folded lines and normalizes line endings to `\n`. */
export function unfoldLines(text) {
  return text
    .trim()
    .replace(/\r{1,2}\n?/g, '\n')
    .replace(/\n[\t ]/g, '');
}

/** Lists the text between each `BEGIN:<name>` and its `END:<name>`. */
export function listComponentBodies(unfoldedText, name) {
  const endPattern = new RegExp(`\nEND:${name}`, 'i');
  return unfoldedText
    .split(new RegExp(`(?:^|\n)BEGIN:${name}`, 'i'))
    .slice(1)
    .map((remainder) => {
      const endIndex = remainder.search(endPattern);
      if (endIndex < 0) throw new ImportError('incompleteFile', `BEGIN:${name} has no matching END:${name}`);
      return remainder.slice(0, endIndex);
    });
}

function parseProperty(line) {
  try {
    const [name, parameters, , ...values] = ICAL.parse.property(line, RAW_VALUE_DESIGN);
    return { name, parameters, value: values.join().trim() };
  } catch {
    throw new EntryError('invalidLine', line);
  }
}

/** Lists `{ name, parameters, value }` for the properties of an event, without those of its alarms. */
export function parseEventProperties(body) {
  const properties = [];
  let depth = 0;
  for (const line of body.split('\n')) {
    if (/^BEGIN:V/i.test(line)) depth += 1;
    else if (/^END:V/i.test(line)) depth -= 1;
    else if (depth === 0 && USED_LINE_PATTERN.test(line)) properties.push(parseProperty(line));
  }
  return properties.filter(({ value }) => value !== '');
}
