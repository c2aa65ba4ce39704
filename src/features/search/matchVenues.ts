import type {Admission, Availability, VenueSummary} from '../../api/generated';
import {getOpenStatus} from '../hours/openStatus';
import {getIntervalsOn} from '../hours/weekHours';
import type {UkDateTime} from '../time/ukTime';
import {hasHoursFilter, type SearchCriteria} from './criteria';
import {createNameMatcher, getSearchName} from './searchText';

const FREE_ADMISSION_MATCHES: Record<Admission, Availability> = {
  free: 'yes',
  paid: 'no',
  unknown: 'unknown',
};

export interface VenueMatches {
  venues: VenueSummary[];
  /** They may match, but their hours, admission or step-free access is not confirmed. */
  unconfirmedVenues: VenueSummary[];
}

function matchesCategories(venue: VenueSummary, {types, subjects}: SearchCriteria): boolean {
  return (
    (types.length === 0 || types.includes(venue.type)) &&
    (subjects.length === 0 || subjects.includes(venue.subject))
  );
}

function matchHours(venue: VenueSummary, criteria: SearchCriteria, now: UkDateTime): Availability {
  const {open, visitDate} = criteria;
  if (!venue.hasOpeningHours) {
    return 'unknown';
  }
  if (visitDate !== null) {
    return getIntervalsOn(venue, visitDate).length > 0 ? 'yes' : 'no';
  }
  const status = getOpenStatus(venue, now);
  if (status === null) {
    return 'unknown';
  }
  return status.kind === (open === 'later' ? 'openLater' : 'open') ? 'yes' : 'no';
}

function compareNames(first: VenueSummary, second: VenueSummary): number {
  const firstName = getSearchName(first);
  const secondName = getSearchName(second);
  return Number(firstName > secondName) - Number(firstName < secondName);
}

function compareDistances(first: VenueSummary, second: VenueSummary): number {
  return (first.distanceMiles ?? 0) - (second.distanceMiles ?? 0);
}

export function matchVenues(
  candidates: readonly VenueSummary[],
  criteria: SearchCriteria,
  now: UkDateTime,
): VenueMatches {
  const matchesName = createNameMatcher(criteria.text);

  function matchVenue(venue: VenueSummary): Availability {
    if (!matchesCategories(venue, criteria) || !matchesName(venue)) {
      return 'no';
    }
    const results = [
      criteria.freeAdmission ? FREE_ADMISSION_MATCHES[venue.admission] : 'yes',
      criteria.stepFree ? venue.stepFree : 'yes',
      hasHoursFilter(criteria) ? matchHours(venue, criteria, now) : 'yes',
    ];
    if (results.includes('no')) {
      return 'no';
    }
    return results.includes('unknown') ? 'unknown' : 'yes';
  }

  const results = candidates.map(matchVenue);
  const compareVenues = criteria.sort === 'name' ? compareNames : compareDistances;
  return {
    venues: candidates.filter((_, index) => results[index] === 'yes').sort(compareVenues),
    unconfirmedVenues: candidates
      .filter((_, index) => results[index] === 'unknown')
      .sort(compareVenues),
  };
}

export function countMatches({venues, unconfirmedVenues}: VenueMatches): number {
  return venues.length + unconfirmedVenues.length;
}

/** The confirmed matches or, when there is none, the unconfirmed ones. */
export function listBestMatches({venues, unconfirmedVenues}: VenueMatches): VenueSummary[] {
  return venues.length > 0 ? venues : unconfirmedVenues;
}
