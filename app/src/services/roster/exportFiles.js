// Builds the `{ name, mimeType, text }` files that `fileGateway.shareFile` takes.
import { addDaysToDate, truncateText } from '@daymoon/domain';
import { formatIcs, formatTimesheetCsv } from '@daymoon/domain/import';

const MAX_NAME_PART_LENGTH = 40;

/** Keeps only letters and digits of `parts`, so that a calendar's name cannot form a path. */
function createFileName(parts, extension) {
  const words = ['Daymoon', ...parts].flatMap(
    (part) => truncateText(part, MAX_NAME_PART_LENGTH).match(/[\dA-Za-z\u00C0-\u1FFF\u3040-\uD7FF]+/g) ?? [],
  );
  return `${words.join('-')}.${extension}`;
}

export function createCalendarFile(calendar, events, today) {
  return {
    name: createFileName([calendar.name], 'ics'),
    mimeType: 'text/calendar',
    text: formatIcs(events, { calendarName: calendar.name, today }),
  };
}

export function createTimesheetFile(timesheet, { calendarsById, labels }) {
  const { startDate, endDate } = timesheet.range;
  return {
    name: createFileName(['timesheet', startDate, 'to', addDaysToDate(endDate, -1)], 'csv'),
    mimeType: 'text/csv',
    text: formatTimesheetCsv(timesheet, { calendarsById, labels }),
  };
}
