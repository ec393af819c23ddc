export * from './dates.js';
export * from './intervals.js';
export * from './zones.js';
