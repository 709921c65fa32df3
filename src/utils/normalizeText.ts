const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Folds case, accents, full-width forms and whitespace, for comparison only. */
export function normalizeSearchText(text: string) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_DIACRITICS, '')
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
