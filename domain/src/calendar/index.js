export * from './daySummaries.js';
export * from './pageIndexes.js';
export * from './upcoming.js';
export * from './weekLayout.js';
