import type {EventCreate} from '../../../src/api/generated';
import {generateFakeUuid} from '../../fakes/generateFakeUuid';
import type {Database} from '../database';
import {findByIdOrThrow, HttpError} from '../HttpError';
import {
  buildEditorEvent,
  filterByVenue,
  readUploadedUri,
  requireEditableVenue,
  updateRow,
  upsertRow,
} from '../records/editor';
import type {EventRecord, OrganiserRecord} from '../records/events';
import {requireUkPoint} from '../records/places';
import type {VenueRecord} from '../records/venues';
import type {Handlers, RequestContext} from '../types';

const EVENT_DEFAULTS = {
  description: '',
  weekdays: null,
  dailyStart: null,
  dailyEnd: null,
  bookingUrl: null,
  locationText: null,
  lat: null,
  lng: null,
  status: 'scheduled',
  isHidden: false,
  version: 1,
} as const;

function requireEditableEvent(context: RequestContext, eventId: string): EventRecord {
  const event = findByIdOrThrow(context.database.events, eventId);
  requireEditableVenue(context, event.postedByVenueId);
  return event;
}

function findOrCreateDefaultOrganiser({organisers}: Database, venue: VenueRecord): OrganiserRecord {
  const {id: venueId, name, description: about, website} = venue;
  return (
    filterByVenue(organisers, venue).find(organiser => organiser.name === name) ??
    upsertRow(organisers, {id: generateFakeUuid(), venueId, name, about, website, version: 1})
  );
}

/** Validates `fields`, and returns the event's references to its venue and its organiser. */
function resolveReferences(
  database: Database,
  venue: VenueRecord,
  fields: EventCreate,
): Pick<EventRecord, 'venueId' | 'organiserId'> {
  if (fields.endDate < fields.startDate) {
    throw new HttpError(422, 'invalid_request', {
      endDate: 'The end date must not be before the start date.',
    });
  }
  requireUkPoint({lat: fields.lat ?? venue.lat, lng: fields.lng ?? venue.lng});
  const organiserId = fields.organiserId ?? findOrCreateDefaultOrganiser(database, venue).id;
  if (!filterByVenue(database.organisers, venue).some(({id}) => id === organiserId)) {
    throw new HttpError(422, 'invalid_request', {
      organiserId: 'Choose one of this venue’s organisers.',
    });
  }
  return {venueId: fields.locationText ? null : venue.id, organiserId};
}

export const editorEventHandlers = {
  createEvent({venueId, eventCreate: {imageSourceEventId, ...fields}}, context) {
    const {database} = context;
    const findImage = (eventId: unknown): string | null | undefined =>
      database.events.find(({id}) => id === eventId)?.image;
    const event = upsertRow<EventRecord>(database.events, {
      ...EVENT_DEFAULTS,
      ...fields,
      ...resolveReferences(database, requireEditableVenue(context, venueId), fields),
      postedByVenueId: venueId,
      image: findImage(fields.id) ?? findImage(imageSourceEventId) ?? null,
      createdAt: new Date().toISOString(),
    });
    return buildEditorEvent(database, event);
  },

  updateEvent({eventId, eventUpdate}, context) {
    const {database} = context;
    const event = findByIdOrThrow(database.events, eventId);
    const venue = requireEditableVenue(context, event.postedByVenueId);
    const references = resolveReferences(database, venue, Object.assign({...event}, eventUpdate));
    return buildEditorEvent(database, updateRow(event, {...eventUpdate, ...references}));
  },

  cancelEvent({eventId}, context) {
    const event = requireEditableEvent(context, eventId);
    return buildEditorEvent(context.database, updateRow(event, {status: 'cancelled'}));
  },

  uploadEventImage({eventId, bodyUploadEventImage}, context) {
    const event = requireEditableEvent(context, eventId);
    event.image = readUploadedUri(bodyUploadEventImage);
    return buildEditorEvent(context.database, event);
  },

  deleteEventImage({eventId}, context) {
    const event = requireEditableEvent(context, eventId);
    event.image = null;
    return buildEditorEvent(context.database, event);
  },
} satisfies Partial<Handlers>;
