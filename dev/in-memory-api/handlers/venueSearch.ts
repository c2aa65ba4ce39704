import type {SearchVenuesApiArg, VenueSummary} from '../../../src/api/generated';
import {MAX_RADIUS_MILES, MIN_RADIUS_MILES} from '../../../src/features/area/areaSlice';
import {getDistanceMiles} from '../../../src/features/area/distance';
import {getOpenStatus} from '../../../src/features/hours/openStatus';
import {getIntervalsOn} from '../../../src/features/hours/weekHours';
import {getUkDateTime} from '../../../src/features/time/ukTime';
import {HttpError} from '../HttpError';
import {includesText, requireUkPoint} from '../records/places';
import {buildVenueSummary, listVisibleVenues, type VenueRecord} from '../records/venues';
import type {Handlers} from '../types';

const STATUS_KINDS_BY_FILTER = {now: 'open', later: 'openLater'};

function matchesAttributes(venue: VenueRecord, search: SearchVenuesApiArg): boolean {
  return (
    includesText(venue.name, search.q ?? '') &&
    (!search.type?.length || search.type.includes(venue.type)) &&
    (!search.subject?.length || search.subject.includes(venue.subject)) &&
    (!search.freeAdmission || venue.admission === 'free') &&
    (!search.stepFree || venue.stepFree === 'yes')
  );
}

function matchesHours(venue: VenueSummary, {open = 'any', openDate}: SearchVenuesApiArg): boolean {
  if (openDate && getIntervalsOn(venue, openDate).length === 0) {
    return false;
  }
  return (
    open === 'any' ||
    getOpenStatus(venue, getUkDateTime(Date.now()))?.kind === STATUS_KINDS_BY_FILTER[open]
  );
}

export const venueSearchHandlers = {
  searchVenues(search, {database}) {
    const {miles = 5, sort = 'distance', limit} = search;
    if (miles < MIN_RADIUS_MILES || miles > MAX_RADIUS_MILES) {
      throw new HttpError(422, 'invalid_request', {
        miles: 'Choose a range between 1 and 50 miles.',
      });
    }
    requireUkPoint(search);

    const startDate = search.openDate ?? getUkDateTime(Date.now()).date;
    const getSortKey = (venue: VenueRecord): number =>
      sort === 'distance' ? getDistanceMiles(search, venue) : 0;
    const summaries = listVisibleVenues(database)
      .filter(venue => getDistanceMiles(search, venue) <= miles && matchesAttributes(venue, search))
      .sort(
        (first, second) =>
          getSortKey(first) - getSortKey(second) || first.name.localeCompare(second.name),
      )
      .map(venue => ({
        ...buildVenueSummary(venue, startDate),
        distanceMiles: Number(getDistanceMiles(search, venue).toFixed(1)),
      }));
    const matches = summaries.filter(summary => matchesHours(summary, search));
    return {
      items: matches.slice(0, limit),
      totalCount: matches.length,
      unknownHoursCount: summaries.filter(summary => !summary.hasOpeningHours).length,
    };
  },

  suggestVenues({q}, {database}) {
    const matches = listVisibleVenues(database).filter(venue => includesText(venue.name, q));
    return {items: matches.slice(0, 10).map(venue => buildVenueSummary(venue))};
  },
} satisfies Partial<Handlers>;
