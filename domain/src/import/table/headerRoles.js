import { foldText } from './text.js';

const START_WORDS = 'starts?|starting|begins?|beginn|from|von|debut|inicio|entrada|desde|van|dtstart';
const END_WORDS = 'ends?|ending|ende|finish(es)?|stop|until|till|bis|fin|salida|hasta|einde?|tot|dtend';
const DATE_WORDS = 'dates?|datum|fecha';

// The first match wins. `ignored` keeps columns such as "Hire date" and "Break start" out of other roles.
const ROLE_PATTERNS = [
  ['allDay', /\ball ?day\b/],
  ['timeZone', /\btime ?zone\b|^tz$/],
  [
    'ignored',
    /\b(reminder|created|updated|modified|published|printed|birth|hired?|week|rate|cost|wage|pay|paid|id|number|e ?mail|phone|show|manager|supervisor|organizer|color|calendar|day or night)\b/,
  ],
  ['ignored', /\b(break|lunch|meal) (start|end|in|out)\b/],
  ['break', /^(?!.*\b(less|excl\w*|incl\w*)\b).*\b(breaks?|mealbreak|lunch|meal|pause|pauze|descanso)\b/],
  ['status', /\bstatus\b/],
  [
    'endDate',
    new RegExp(`\\b(${END_WORDS}|to) ?(${DATE_WORDS}|day)\\b(?! ?time)|\\bdate (${END_WORDS}|to)\\b`),
  ],
  ['date', new RegExp(`\\b(start)?(${DATE_WORDS})\\b(?! ?time)|^date ?time$`)],
  [
    'start',
    new RegExp(`\\b(${START_WORDS})(time|zeit|tijd)?\\b|^((time|clock|check|sign) )?(in|on)( time| duty)?$`),
  ],
  [
    'end',
    new RegExp(
      `\\b(${END_WORDS})(time|zeit|tijd)?\\b|^((time|clock|check|sign) )?(out|off|to)( time| duty)?$`,
    ),
  ],
  ['note', /\b(notes?|description|comments?|remarks?|details|notiz|bemerkung)\b/],
  ['ignored', /\b(location|site|ward|department|unit|schedule) name\b/],
  ['duration', /\b(hours|hrs|duration|length|stunden)\b/],
  ['time', /\b(times?|timings?|zeit|horaires?|horario|tijd)\b/],
  ['position', /\b(position|role|job|poste|task|activity|assignment)\b/],
  ['title', /\b(subject|title|summary|shifts?|duty|code|label|event|schicht|dienst|turno)\b|^type$/],
  ['namePart', /\b(first|last|given|family|sur|fore|vor|nach) ?name\b/],
  [
    'person',
    /\b(names?|employees?|staff|member|person|worker|nurse|doctor|colleague|user|assigned|assignee|who|mitarbeiter|nom|nombre|naam)\b/,
  ],
  [
    'ignored',
    /\b(location|site|ward|department|unit|area|category|categories|priority|private|sensitivity|attendees)\b/,
  ],
];

const MAX_HEADER_LENGTH = 60;

/** Returns what a column with `headerText` holds, or `undefined` for unknown wording. */
export function getHeaderRole(headerText) {
  if (headerText.length > MAX_HEADER_LENGTH) return undefined;
  const words = foldText(headerText.replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
    .replace(/[^a-z]+/g, ' ')
    .trim();
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Returns the unit that a header such as "Break (min)" names, or `undefined`. */
export function getHeaderUnit(headerText) {
  if (/min/i.test(headerText)) return 'minutes';
  return /hour|hrs?\b|\bh\b/i.test(headerText) ? 'hours' : undefined;
}
