export * from './builtInRecords.js';
export * from './changes.js';
export * from './eventSchema.js';
export * from './fields.js';
export * from './privateSchemas.js';
export * from './syncedSchemas.js';
