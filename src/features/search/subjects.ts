import type {Subject, VenueSummary} from '../../api/generated';
import {SUBJECT_LABELS} from '../venues/labels';
import {SUBJECTS} from './criteria';
import {normalizeSearchText} from './searchText';

const MIN_PREFIX_LENGTH = 3;

/** Besides each subject's label. Nouns are plural, so that the singular matches as a prefix. */
const KEYWORDS: Record<Subject, string[]> = {
  archaeology: ['romans', 'vikings', 'ancient', 'ruins'],
  art: ['arts', 'paintings', 'sculptures', 'photography', 'design', 'crafts', 'ceramics'],
  belief: ['religion', 'churches', 'cathedrals'],
  buildings: ['architecture', 'buildings', 'castles', 'forts'],
  general: [],
  houses: ['stately homes', 'castles', 'palaces', 'manors'],
  industry: ['industrial', 'mills', 'mines', 'mining', 'factory', 'factories'],
  leisure: ['sports', 'football', 'music', 'films', 'theatres', 'toys'],
  localHistory: ['history', 'heritage'],
  maritime: ['ships', 'boats', 'sea', 'fishing', 'lighthouses'],
  military: ['wars', 'army', 'navy', 'regiments', 'tanks'],
  nature: ['nature', 'natural history', 'dinosaurs', 'fossils', 'animals', 'geology'],
  people: ['writers', 'authors', 'poets', 'composers'],
  railways: ['trains', 'steam trains', 'locomotives'],
  ruralLife: ['farms', 'farming', 'countryside'],
  science: ['technology', 'space', 'medicine', 'computers'],
  transport: ['cars', 'buses', 'trams', 'planes', 'aviation', 'canals'],
};

function listKeywords(subject: Subject): string[] {
  return [normalizeSearchText(SUBJECT_LABELS[subject]), ...KEYWORDS[subject]];
}

/** The subjects with a keyword that starts with `text`. */
export function suggestSubjects(text: string): Subject[] {
  const prefix = normalizeSearchText(text);
  return prefix.length < MIN_PREFIX_LENGTH
    ? []
    : SUBJECTS.filter(subject => listKeywords(subject).some(word => word.startsWith(prefix)));
}

/** The subjects with a keyword that equals `text` or its plural. */
export function findNamedSubjects(text: string): Subject[] {
  const name = normalizeSearchText(text);
  const forms = [name, `${name}s`, `${name}es`];
  return SUBJECTS.filter(subject => listKeywords(subject).some(word => forms.includes(word)));
}

interface SubjectCount {
  subject: Subject;
  venueCount: number;
}

/** The subjects of `venues`, most frequent first. */
export function countSubjects(venues: readonly VenueSummary[]): SubjectCount[] {
  return SUBJECTS.map(subject => ({
    subject,
    venueCount: venues.filter(venue => venue.subject === subject).length,
  }))
    .filter(({venueCount}) => venueCount > 0)
    .sort((first, second) => second.venueCount - first.venueCount);
}
