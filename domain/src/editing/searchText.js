// Text matching that ignores case and accents. A "term" is one normalized word of a query.

const DIACRITICS = /[\u0300-\u036F]/g;
const EXCERPT_CONTEXT_WORDS = 3;

// Unicode has no decomposition for these. iOS types the curly apostrophes by default.
const BASE_FORMS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ', '‘': "'", '’': "'" };
const VARIANT_CHARACTERS = new RegExp(`[${Object.keys(BASE_FORMS).join('')}]`, 'g');

export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(VARIANT_CHARACTERS, (character) => BASE_FORMS[character]);
}

export function parseSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Splits `text` into `{ word, isMatch }` items. */
export function markMatchingWords(text, terms) {
  return text.split(/\s+/).map((word) => {
    const normalizedWord = normalizeSearchText(word);
    return { word, isMatch: terms.some((term) => normalizedWord.includes(term)) };
  });
}

/** Returns `text` on one line, from shortly before its first match. */
export function getMatchExcerpt(text, terms) {
  const words = markMatchingWords(text, terms);
  const startIndex = Math.max(0, words.findIndex(({ isMatch }) => isMatch) - EXCERPT_CONTEXT_WORDS);
  const excerpt = words
    .slice(startIndex)
    .map(({ word }) => word)
    .join(' ');
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}
