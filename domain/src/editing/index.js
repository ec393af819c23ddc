export * from './categoryChanges.js';
export * from './draftChanges.js';
export * from './draftOccurrences.js';
export * from './draftSpans.js';
export * from './eventDraft.js';
export { buildDayParts, findClampedMonthDay, listMonthlyModes } from './repeatDays.js';
export * from './repeatOptions.js';
export * from './searchIndex.js';
export { getMatchExcerpt, markMatchingWords, parseSearchTerms } from './searchText.js';
