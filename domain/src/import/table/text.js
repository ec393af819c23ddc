/** Returns `text` for comparison: in lower case, without accents and with single spaces. */
export function foldText(text) {
  const asciiText = /^[ -~]*$/.test(text) ? text : text.normalize('NFKD').replace(/[\u0300-\u036F]/g, '');
  return asciiText.toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Removes invisible characters, padding, and the `="…"` or `'` with which spreadsheets force text. */
export function cleanCell(text) {
  return text
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '');
}
