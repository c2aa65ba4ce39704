import type {ContentSummary, ContentType} from '../../../src/api/generated';
import type {Database} from '../database';
import {filterByVenue} from './editor';
import type {VenueRecord} from './venues';

interface HideableRow {
  id: string;
  isHidden: boolean;
}

export interface Content {
  id: string;
  row: HideableRow;
  summary: ContentSummary;
}

function listVenueContent(database: Database, venue: VenueRecord): Content[] {
  const buildContent = (
    targetType: ContentType,
    row: HideableRow,
    fields: Partial<ContentSummary>,
  ): Content => ({
    id: row.id,
    row,
    summary: {
      targetType,
      targetId: row.id,
      venueId: venue.id,
      venueName: venue.name,
      venueTown: venue.town,
      title: null,
      text: null,
      imageUrl: null,
      ...fields,
    },
  });
  return [
    buildContent('venue', venue, {title: venue.name, text: venue.description}),
    ...database.events
      .filter(event => event.postedByVenueId === venue.id)
      .map(event =>
        buildContent('event', event, {
          title: event.title,
          text: event.description,
          imageUrl: event.image,
        }),
      ),
    ...venue.photoRecords.map(photo => buildContent('photo', photo, {imageUrl: photo.url})),
    ...filterByVenue(database.features, venue).map(feature =>
      buildContent('feature', feature, {title: feature.title, text: feature.description}),
    ),
    ...filterByVenue(database.messages, venue).map(message =>
      buildContent('message', message, {text: message.text}),
    ),
  ];
}

/** Everything that a moderator can hide, whether hidden or not. */
export function listContent(database: Database): Content[] {
  return database.venues.flatMap(venue => listVenueContent(database, venue));
}
