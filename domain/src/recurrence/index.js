export * from './expandEvents.js';
export * from './rule.js';
export * from './series.js';
