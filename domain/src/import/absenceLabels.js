import { foldText } from './table/text.js';

const ABSENCE_PATTERNS = {
  off: /^([-–—./]+|off|day off|off day|off duty|rest|rest day|rdo?|frei|repos|libre|vrij)$/,
  vacation: /^(vacation|annual leave|pto|time off|urlaub)$/,
  sick: /^(sick|sick day|sick leave|sickness|krank)$/,
};

/** Returns `off`, `vacation` or `sick` if `label` can mean nothing else; otherwise `undefined`. */
export function findAbsenceKind(label) {
  const text = foldText(label);
  return Object.keys(ABSENCE_PATTERNS).find((kind) => ABSENCE_PATTERNS[kind].test(text));
}

/** Returns the event fields of imported time off, which replaces no shift of its own. */
export function createTimeOffFields(timeOffKind) {
  return { timeOffKind, timeOffDetails: { isPaid: false, replacedShifts: [] }, isBusy: false };
}
