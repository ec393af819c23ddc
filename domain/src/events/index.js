export * from './classification.js';
export * from './eventSpans.js';
export * from './futureChanges.js';
export * from './notes.js';
export * from './occurrenceChanges.js';
export * from './planUndo.js';
