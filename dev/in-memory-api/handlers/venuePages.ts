import type {VenueResponse} from '../../../src/api/generated';
import {findByIdOrThrow} from '../HttpError';
import {buildVenueSummary, listVisibleVenues, type VenueRecord} from '../records/venues';
import type {Handlers} from '../types';

export function buildVenuePage(venue: VenueRecord): VenueResponse {
  const {openingRules, updatedAt} = venue;
  return {
    ...venue,
    ...buildVenueSummary(venue),
    upcomingEvents: [],
    features: [],
    hoursDetails: openingRules && {
      source: venue.ownerEmails.length > 0 ? 'owner' : 'moderator',
      updatedAt,
      note: null,
      lastEntryMinutes: openingRules.lastEntryMinutes,
    },
  };
}

export const venuePageHandlers = {
  getVenue: ({venueId}, {database}) =>
    buildVenuePage(findByIdOrThrow(listVisibleVenues(database), venueId)),
} satisfies Partial<Handlers>;
