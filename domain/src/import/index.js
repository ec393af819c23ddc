export { assertFileSize, ImportError, MAX_IMPORT_BYTES } from './errors.js';
export { formatIcs } from './export/formatIcs.js';
export { createTimesheet, formatTimesheetCsv } from './export/timesheet.js';
export { decodeRosterFile, parseRosterInSteps } from './file/rosterFile.js';
export { parseIcs } from './ics/parseIcs.js';
export { isUnreadableEntry, planImport } from './plan/planImport.js';
export { getDifferencesByDate, getPreviewMonth } from './plan/previewImport.js';
export { getReusableAnswers } from './questions.js';
export { parseRosterCsv } from './table/parseRosterTable.js';
