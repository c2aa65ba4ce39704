import type {VenueResponse} from '../../../src/api/generated';
import type {Database} from '../database';
import {findByIdOrThrow} from '../HttpError';
import {listEventSummaries, listVisibleFeatures} from '../records/events';
import {
  buildVenueHours,
  buildVenueSummary,
  listVisibleVenues,
  type VenueRecord,
} from '../records/venues';
import type {Handlers} from '../types';

export function buildVenuePage(database: Database, venue: VenueRecord): VenueResponse {
  const {openingRules, updatedAt} = venue;
  const summary = buildVenueSummary(venue);
  const isAtVenue = ({venueId}: {venueId: string | null}): boolean => venueId === venue.id;
  return {
    ...venue,
    ...summary,
    upcomingEvents: listEventSummaries(database).filter(isAtVenue),
    features: summary.verified ? listVisibleFeatures(database).filter(isAtVenue) : [],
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
    buildVenuePage(database, findByIdOrThrow(listVisibleVenues(database), venueId)),
  getVenueHours: ({venueId}, {database}) =>
    buildVenueHours(findByIdOrThrow(listVisibleVenues(database), venueId)),
} satisfies Partial<Handlers>;
