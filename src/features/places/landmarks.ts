import type {PlaceResponse, VenueSummary} from '../../api/generated';
import {getDistanceMiles} from '../area/distance';
import {getSearchName, normalizeSearchText} from '../search/searchText';

const SAME_SITE_MILES = 1;

export function isSameSite(place: PlaceResponse, venue: VenueSummary): boolean {
  return getDistanceMiles(place, venue) <= SAME_SITE_MILES;
}

/** Whether `place` is a landmark that is also one of `venues`, as Edinburgh Castle is. */
export function isVenueLandmark(place: PlaceResponse, venues: readonly VenueSummary[]): boolean {
  const name = normalizeSearchText(place.label);
  return (
    place.kind === 'landmark' &&
    venues.some(venue => getSearchName(venue).startsWith(name) && isSameSite(place, venue))
  );
}
