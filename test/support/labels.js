/** Matches an accessibility label that is `label`, or `label` followed by a comma and details. */
export function createLabelPattern(label) {
  if (label instanceof RegExp) return label;
  return new RegExp(`^${label.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(,|$)`);
}
