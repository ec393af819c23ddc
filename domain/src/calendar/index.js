export * from './pageIndexes.js';
export * from './weekLayout.js';
