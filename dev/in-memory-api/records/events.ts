import {addDays} from 'date-fns';

import type {
  EditorEvent,
  EditorOrganiser,
  EventSummary,
  FeatureResponse,
} from '../../../src/api/generated';
import {filterUnexpired} from '../../../src/features/events/schedule';
import {addDaysToDate, getUkDateTime} from '../../../src/features/time/ukTime';
import demoEvents from '../../demo/events.json';
import demoFeatures from '../../demo/features.json';
import demoOrganisers from '../../demo/organisers.json';
import type {Database, ImageUriResolver} from '../database';
import {findByIdOrThrow} from '../HttpError';
import {listVisibleVenues} from './venues';

type DerivedEventField = 'thumbnailUrl' | 'cardImageUrl' | 'subject' | 'visibility';

export interface EventRecord extends Omit<
  EditorEvent,
  DerivedEventField | 'locationText' | 'lat' | 'lng'
> {
  /** Null, like `lat` and `lng`, for an event held at the posting venue. */
  locationText: string | null;
  lat: number | null;
  lng: number | null;
  isHidden: boolean;
}

export interface FeatureRecord extends FeatureResponse {
  isHidden: boolean;
  version: number;
}

export interface OrganiserRecord extends EditorOrganiser {
  venueId: string;
}

export interface EventTables {
  events: EventRecord[];
  features: FeatureRecord[];
  organisers: OrganiserRecord[];
}

export function createEventTables(getImageUri: ImageUriResolver): EventTables {
  const today = getUkDateTime(Date.now()).date;
  return {
    events: demoEvents.map(({startDayOffset, endDayOffset, createdDayOffset, ...event}) => ({
      ...event,
      status: event.status as EventRecord['status'],
      image: event.image && getImageUri(event.image),
      startDate: addDaysToDate(today, startDayOffset),
      endDate: addDaysToDate(today, endDayOffset),
      createdAt: addDays(Date.now(), createdDayOffset).toISOString(),
      isHidden: false,
      version: 1,
    })),
    features: demoFeatures.map(({startDayOffset, endDayOffset, ...feature}) => ({
      ...feature,
      kind: feature.kind as FeatureRecord['kind'],
      startDate: startDayOffset === null ? null : addDaysToDate(today, startDayOffset),
      endDate: endDayOffset === null ? null : addDaysToDate(today, endDayOffset),
      isHidden: false,
      version: 1,
    })),
    organisers: demoOrganisers.map(organiser => ({...organiser, version: 1})),
  };
}

export function compareEventsByStart(first: EventRecord, second: EventRecord): number {
  const getSortKey = ({startDate, dailyStart, title}: EventRecord): string =>
    `${startDate} ${dailyStart ?? '24:00'} ${title}`;
  return getSortKey(first).localeCompare(getSortKey(second));
}

/** The events that have not ended and are not hidden, nor posted by a hidden venue, by start. */
export function listVisibleEvents(database: Database): EventRecord[] {
  const visibleVenueIds = new Set(listVisibleVenues(database).map(venue => venue.id));
  return filterUnexpired(database.events, getUkDateTime(Date.now()).date)
    .filter(event => !event.isHidden && visibleVenueIds.has(event.postedByVenueId))
    .sort(compareEventsByStart);
}

export function listVisibleFeatures({features}: Database): FeatureRecord[] {
  const getSortKey = ({startDate, title}: FeatureRecord): string =>
    `${startDate ?? '9999'} ${title}`;
  return filterUnexpired(features, getUkDateTime(Date.now()).date)
    .filter(feature => !feature.isHidden)
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

export function buildEventSummary(database: Database, event: EventRecord): EventSummary {
  const {id, title, startDate, endDate, weekdays, dailyStart, dailyEnd} = event;
  const venue = findByIdOrThrow(database.venues, event.postedByVenueId);
  return {
    id,
    title,
    startDate,
    endDate,
    weekdays,
    dailyStart,
    dailyEnd,
    status: event.status,
    venueId: event.venueId,
    postedByVenueId: venue.id,
    createdAt: event.createdAt,
    thumbnailUrl: event.image,
    cardImageUrl: event.image,
    subject: venue.subject,
    locationText: event.locationText ?? venue.name,
    lat: event.lat ?? venue.lat,
    lng: event.lng ?? venue.lng,
  };
}

export function listEventSummaries(database: Database): EventSummary[] {
  return listVisibleEvents(database).map(event => buildEventSummary(database, event));
}
