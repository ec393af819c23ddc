export { assertFileSize, ImportError, MAX_IMPORT_EVENTS, MAX_IMPORT_MEGABYTES } from './errors.js';
export { decodeRosterFile, parseRosterInSteps } from './file/rosterFile.js';
export { parseIcs } from './ics/parseIcs.js';
export { getReusableAnswers } from './questions.js';
export { parseRosterCsv } from './table/parseRosterTable.js';
