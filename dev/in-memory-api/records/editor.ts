import type {
  EditorEvent,
  EditorFeature,
  EditorPhoto,
  EditorVenue,
  Visibility,
} from '../../../src/api/generated';
import type {Database} from '../database';
import {findByIdOrThrow, HttpError} from '../HttpError';
import type {RequestContext} from '../types';
import {requireUser} from './accounts';
import {
  buildEventSummary,
  compareEventsByStart,
  type EventRecord,
  type FeatureRecord,
} from './events';
import {buildVenueHours, listVisibleVenues, type VenueRecord} from './venues';

/** The venue, for its owners and for moderators. Only moderators reach a hidden one. */
export function requireEditableVenue(context: RequestContext, venueId: string): VenueRecord {
  const {database} = context;
  const {isModerator, email} = requireUser(context);
  const venue = findByIdOrThrow(
    isModerator ? database.venues : listVisibleVenues(database),
    venueId,
  );
  if (!isModerator && !venue.ownerEmails.includes(email)) {
    throw new HttpError(403, 'forbidden');
  }
  return venue;
}

export function filterByVenue<Row extends {venueId: string}>(
  rows: Row[],
  venue: VenueRecord,
): Row[] {
  return rows.filter(row => row.venueId === venue.id);
}

/** An update that changes nothing, such as a retry, is not a version conflict. */
export function updateRow<Row extends {version: number}>(
  row: Row,
  {expectedVersion, ...values}: {expectedVersion?: number | null; [name: string]: unknown},
): Row {
  if (JSON.stringify({...row, ...values}) === JSON.stringify(row)) {
    return row;
  }
  if ((expectedVersion ?? row.version) !== row.version) {
    throw new HttpError(409, 'version_conflict');
  }
  return Object.assign(row, values, {version: row.version + 1});
}

/** Adds `row`, or applies it to the row that an earlier attempt created with its id. */
export function upsertRow<Row extends {id: string; version: number}>(rows: Row[], row: Row): Row {
  const existingRow = rows.find(({id}) => id === row.id);
  if (existingRow !== undefined) {
    return Object.assign(existingRow, row, {version: existingRow.version});
  }
  rows.push(row);
  return row;
}

/** The fake photo picker names each file after its URI. */
export function readUploadedUri(body: unknown): string {
  const [file] = body instanceof FormData ? body.getAll('file') : [];
  if (typeof file !== 'object') {
    throw new HttpError(422, 'invalid_request', {file: 'Fill this in.'});
  }
  return decodeURIComponent(file.name);
}

function getVisibility({isHidden}: {isHidden: boolean}): Visibility {
  return isHidden ? 'hidden' : 'active';
}

export function buildEditorPhotos({photoRecords}: VenueRecord): EditorPhoto[] {
  const cover = photoRecords.find(photo => !photo.isHidden);
  return photoRecords.map(photo => ({
    id: photo.id,
    url: photo.url,
    thumbnailUrl: photo.url,
    visibility: getVisibility(photo),
    isCover: photo === cover,
  }));
}

export function buildEditorFeature(feature: FeatureRecord): EditorFeature {
  return {...feature, visibility: getVisibility(feature)};
}

export function buildEditorEvent(database: Database, event: EventRecord): EditorEvent {
  return {...event, ...buildEventSummary(database, event), visibility: getVisibility(event)};
}

export function buildEditorVenue(database: Database, venue: VenueRecord): EditorVenue {
  const {ownerEmails, photoRecords, ...fields} = venue;
  const followers = database.users.filter(({saves}) =>
    saves.some(save => save.targetId === venue.id),
  );
  return {
    ...fields,
    ...buildVenueHours(venue),
    status: getVisibility(venue),
    verified: ownerEmails.length > 0,
    followerCount: followers.length,
    photos: buildEditorPhotos(venue),
    features: filterByVenue(database.features, venue).map(buildEditorFeature),
    organisers: filterByVenue(database.organisers, venue),
    events: database.events
      .filter(event => event.postedByVenueId === venue.id)
      .sort(compareEventsByStart)
      .map(event => buildEditorEvent(database, event)),
  };
}
