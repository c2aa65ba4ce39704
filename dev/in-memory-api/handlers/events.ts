import {subDays} from 'date-fns';

import type {EventSummary, ListLatestEventsApiArg} from '../../../src/api/generated';
import {getDistanceMiles} from '../../../src/features/area/distance';
import type {Database} from '../database';
import {findByIdOrThrow} from '../HttpError';
import {buildEventSummary, listEventSummaries, listVisibleEvents} from '../records/events';
import {requireUkPoint} from '../records/places';
import {listVisibleVenues} from '../records/venues';
import type {Handlers} from '../types';

const LATEST_EVENT_MAX_AGE_DAYS = 30;
const MAX_LATEST_EVENT_COUNT = 20;

function listEventsInRange(database: Database, range: ListLatestEventsApiArg): EventSummary[] {
  const {miles = 5} = range;
  requireUkPoint(range);
  return listEventSummaries(database).filter(event => getDistanceMiles(range, event) <= miles);
}

export const eventHandlers = {
  listAreaEvents({limit, ...range}, {database}) {
    const events = listEventsInRange(database, range);
    return {items: events.slice(0, limit), totalCount: events.length};
  },

  listLatestEvents(range, {database}) {
    const minCreatedAt = subDays(Date.now(), LATEST_EVENT_MAX_AGE_DAYS).toISOString();
    const events = listEventsInRange(database, range)
      .filter(event => event.createdAt >= minCreatedAt)
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
    return {items: events.slice(0, MAX_LATEST_EVENT_COUNT)};
  },

  getEvent({eventId}, {database}) {
    const event = findByIdOrThrow(listVisibleEvents(database), eventId);
    const {description, image, bookingUrl, organiserId} = event;
    const {id, name, about, website} = findByIdOrThrow(database.organisers, organiserId);
    const venue = findByIdOrThrow(database.venues, event.postedByVenueId);
    const address = [venue.address, venue.town, venue.postcode].filter(Boolean).join(', ');
    return {
      ...buildEventSummary(database, event),
      description,
      image,
      bookingUrl,
      organiserId,
      address: event.venueId === null ? null : address,
      postedByVenueName: venue.name,
      organiser: {id, name, about, website},
    };
  },

  listOrganiserEvents({organiserId}, {database}) {
    const organiser = findByIdOrThrow(database.organisers, organiserId);
    findByIdOrThrow(listVisibleVenues(database), organiser.venueId);
    const events = listVisibleEvents(database).filter(event => event.organiserId === organiserId);
    return {items: events.map(event => buildEventSummary(database, event))};
  },
} satisfies Partial<Handlers>;
