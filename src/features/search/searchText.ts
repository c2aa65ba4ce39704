/** Follows the server's rules, so that "St. Mary’s" equals "saint marys". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’`´]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\bsaint\b/g, 'st')
    .trim();
}

interface Named {
  name: string;
}

// Each keystroke compares up to 2,000 names.
const searchNames = new WeakMap<Named, string>();

export function getSearchName(venue: Named): string {
  const searchName = searchNames.get(venue) ?? normalizeSearchText(venue.name);
  searchNames.set(venue, searchName);
  return searchName;
}

/** Trims `text`, and removes the "the" that people put before a name that has none. */
export function trimLeadingArticle(text: string): string {
  return text.trim().replace(/^the\s+/i, '');
}

/**
 * Returns a predicate for the names in which `text`, or each of its terms, starts a word. The parts
 * of a term start consecutive words, so that "V&A" matches "Victoria and Albert".
 */
export function createNameMatcher(text: string): (venue: Named) => boolean {
  const literalText = trimLeadingArticle(text).toLowerCase();
  const terms = literalText.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  const patterns = terms.map(term => new RegExp(`\\b${term.replaceAll(' ', '\\w* ')}`));
  return venue =>
    ` ${venue.name.toLowerCase()}`.includes(` ${literalText}`) ||
    (patterns.length > 0 && patterns.every(pattern => pattern.test(getSearchName(venue))));
}
