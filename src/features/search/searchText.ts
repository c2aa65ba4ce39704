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

/** Returns a predicate for the names that contain `text` literally, or each of its words. */
export function createNameMatcher(text: string): (venue: Named) => boolean {
  const literalText = text.trim().toLowerCase();
  const words = normalizeSearchText(text).split(' ').filter(Boolean);
  return venue =>
    venue.name.toLowerCase().includes(literalText) ||
    (words.length > 0 && words.every(word => getSearchName(venue).includes(word)));
}
