import type {PlaceResponse, VenueSummary} from '../../api/generated';
import {isNamedPlace} from '../places/isNamedPlace';
import {isSameSite} from '../places/landmarks';
import {createNameMatcher} from './searchText';

interface Submission {
  text: string;
  /** A venue in range matches `text`. */
  hasResults: boolean;
  places: readonly PlaceResponse[];
  venues: readonly VenueSummary[];
}

/** Chooses the suggestion that submitted text stands for, or none when the list should stay. */
export function resolveSubmission({text, hasResults, places, venues}: Submission): {
  place?: PlaceResponse;
  venue?: VenueSummary;
} {
  const namedPlace = places.find(place => isNamedPlace(place, text));
  if (namedPlace !== undefined && namedPlace.kind !== 'landmark') {
    return {place: namedPlace};
  }
  // A landmark can be a venue, as Edinburgh Castle is. A venue elsewhere only shares its name.
  const namedVenues = venues
    .filter(createNameMatcher(text))
    .filter(venue => !namedPlace || isSameSite(namedPlace, venue));
  if (hasResults || namedVenues.length > 1) {
    return {};
  }
  return namedVenues.length === 1 ? {venue: namedVenues[0]} : {place: namedPlace ?? places[0]};
}
