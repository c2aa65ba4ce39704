import type {SearchCriteria} from './criteria';
import {normalizeSearchText} from './searchText';

/** The words that people add to a keyword, as in "free museums near me". */
const GENERIC_WORD_PATTERN = /\b(museums?|gallery|galleries|near me)\b/g;

export interface NamedFilter {
  label: string;
  keywords: string[];
  criteria: Partial<SearchCriteria>;
}

const NAMED_FILTERS: NamedFilter[] = [
  {
    label: 'Free admission',
    keywords: ['free', 'free admission', 'free entry'],
    criteria: {freeAdmission: true},
  },
  {label: 'Open now', keywords: ['open now'], criteria: {open: 'now', visitDate: null}},
  {
    label: 'Step-free access',
    keywords: ['step free', 'step free access', 'wheelchair', 'wheelchair access'],
    criteria: {stepFree: true},
  },
];

export function findNamedFilter(text: string): NamedFilter | undefined {
  const keyword = normalizeSearchText(text).replace(GENERIC_WORD_PATTERN, '').trim();
  return NAMED_FILTERS.find(({keywords}) => keywords.includes(keyword));
}
