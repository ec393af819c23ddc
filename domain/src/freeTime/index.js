export * from './commonFreeSlots.js';
export * from './freeSlots.js';
export * from './groupAvailability.js';
