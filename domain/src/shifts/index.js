export * from './bulkShifts.js';
export { isWorkOccurrence, listReplacedOccurrences } from './conflicts.js';
export * from './hours.js';
export * from './rotationChanges.js';
export {
  getChangeDate,
  getDefaultChangeDate,
  getLaterDate,
  getSplitDate,
  hasPatternChanged,
  isRotationEnded,
} from './rotationDates.js';
export * from './rotationPattern.js';
export * from './rotationPresets.js';
export * from './rotationPreview.js';
export * from './swaps.js';
export * from './templateChanges.js';
export * from './templates.js';
