export { fromMinorUnits, getCurrencyDigits } from './money.js';
export * from './payRulesForm.js';
export { listRestorableShifts } from './replacedShifts.js';
export { getUnitRange, SUBRANGE_UNITS } from './statsRanges.js';
export * from './timeOffChanges.js';
export * from './timeOffForm.js';
export { getTimeOffSummary } from './timeOffSummary.js';
export * from './workStats.js';
