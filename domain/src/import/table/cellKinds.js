import { isDayOnly, parseDateCell, parseWeekday } from './dateCells.js';
import { parseTime, parseTimeRanges } from './timeCells.js';

/** Returns `time`, `range`, `date`, `dateTime`, `weekday` or `text`: what a cell holds, judged alone. */
export function getCellKind(text) {
  if (parseTime(text)) return 'time';
  const dateCell = parseDateCell(text);
  if (dateCell?.timeText && !isDayOnly(dateCell)) return 'dateTime';
  if (parseTimeRanges(text).ranges.length > 0) return 'range';
  if (dateCell && !isDayOnly(dateCell)) return 'date';
  return parseWeekday(text) === undefined ? 'text' : 'weekday';
}

export function isDateText(text) {
  return ['date', 'dateTime'].includes(getCellKind(text));
}
