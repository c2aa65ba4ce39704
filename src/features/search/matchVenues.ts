import type {VenueSummary} from '../../api/generated';
import {getOpenStatus, getStatusOnDate} from '../hours/openStatus';
import type {UkDateTime} from '../time/ukTime';
import {hasHoursFilter, type SearchCriteria} from './criteria';
import {createNameMatcher, getSearchName} from './searchText';

export interface VenueMatches {
  venues: VenueSummary[];
  /** They match every filter but the hours, which are not known. */
  unknownHoursVenues: VenueSummary[];
}

function matchesAttributes(
  venue: VenueSummary,
  {types, subjects, freeAdmission}: SearchCriteria,
): boolean {
  return (
    (types.length === 0 || types.includes(venue.type)) &&
    (subjects.length === 0 || subjects.includes(venue.subject)) &&
    (!freeAdmission || venue.admission === 'free')
  );
}

function compareNames(first: VenueSummary, second: VenueSummary): number {
  const firstName = getSearchName(first);
  const secondName = getSearchName(second);
  return Number(firstName > secondName) - Number(firstName < secondName);
}

/** Applies all of `criteria` but `stepFree`, which a summary lacks. `candidates` is nearest first. */
export function matchVenues(
  candidates: readonly VenueSummary[],
  criteria: SearchCriteria,
  now: UkDateTime,
): VenueMatches {
  const matchesName = createNameMatcher(criteria.text);
  const venues = candidates.filter(
    venue => matchesAttributes(venue, criteria) && matchesName(venue),
  );
  if (criteria.sort === 'name') {
    venues.sort(compareNames);
  }
  if (!hasHoursFilter(criteria)) {
    return {venues, unknownHoursVenues: []};
  }

  const {open, visitDate} = criteria;
  const expectedKind = open === 'later' ? 'openLater' : 'open';
  const statusKinds = venues.map(venue => {
    const status = visitDate ? getStatusOnDate(venue, visitDate) : getOpenStatus(venue, now);
    return status?.kind ?? 'unknown';
  });
  return {
    venues: venues.filter((_, index) => statusKinds[index] === expectedKind),
    unknownHoursVenues: venues.filter((_, index) => statusKinds[index] === 'unknown'),
  };
}
