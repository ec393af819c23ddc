export * from './events/index.js';
export * from './freeTime/index.js';
export * from './pay/index.js';
export * from './records/index.js';
export * from './recurrence/index.js';
export * from './shifts/index.js';
export * from './stats/index.js';
export * from './time/index.js';
