export * from './timeOffChanges.js';
