const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;
// iOS types a curly apostrophe, Android a straight one, and many people none.
const APOSTROPHES = /['‘’]/g;

/** Folds case, accents, apostrophes, full-width forms and whitespace, for comparison only. */
export function normalizeSearchText(text: string) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_DIACRITICS, '')
    .replace(APOSTROPHES, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** True when every word of `query` occurs in `text`. An empty query matches. */
export function matchesSearch(text: string, query: string) {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(' ')
    .every(word => normalizedText.includes(word));
}
