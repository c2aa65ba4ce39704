import {MAX_PHOTO_COUNT} from '../../../src/features/editor/photos';
import {generateFakeUuid} from '../../fakes/generateFakeUuid';
import {findByIdOrThrow, HttpError} from '../HttpError';
import {
  buildEditorFeature,
  buildEditorPhotos,
  filterByVenue,
  readUploadedUri,
  requireEditableVenue,
  updateRow,
  upsertRow,
} from '../records/editor';
import type {Handlers} from '../types';

/** A venue's photos, features and organisers. */
export const editorItemHandlers = {
  uploadVenuePhoto({venueId, id: clientId, bodyUploadVenuePhoto}, context) {
    const venue = requireEditableVenue(context, venueId);
    const id = clientId ?? generateFakeUuid();
    if (!venue.photoRecords.some(photo => photo.id === id)) {
      if (venue.photoRecords.length >= MAX_PHOTO_COUNT) {
        throw new HttpError(409, 'limit_reached');
      }
      venue.photoRecords.push({id, url: readUploadedUri(bodyUploadVenuePhoto), isHidden: false});
    }
    return findByIdOrThrow(buildEditorPhotos(venue), id);
  },

  reorderVenuePhotos({venueId, photoOrder: {photoIds}}, context) {
    const venue = requireEditableVenue(context, venueId);
    const getSortKey = (id: string): number =>
      photoIds.includes(id) ? photoIds.indexOf(id) : photoIds.length;
    venue.photoRecords.sort((first, second) => getSortKey(first.id) - getSortKey(second.id));
    return {items: buildEditorPhotos(venue)};
  },

  deleteVenuePhoto({venueId, photoId}, context) {
    const venue = requireEditableVenue(context, venueId);
    const photo = findByIdOrThrow(venue.photoRecords, photoId);
    venue.photoRecords = venue.photoRecords.filter(candidate => candidate !== photo);
  },

  createFeature({venueId, featureCreate}, context) {
    requireEditableVenue(context, venueId);
    const defaults = {id: generateFakeUuid(), description: '', startDate: null, endDate: null};
    const feature = {...defaults, ...featureCreate, venueId, isHidden: false, version: 1};
    return buildEditorFeature(upsertRow(context.database.features, feature));
  },

  updateFeature({venueId, featureId, featureUpdate}, context) {
    const features = filterByVenue(
      context.database.features,
      requireEditableVenue(context, venueId),
    );
    return buildEditorFeature(updateRow(findByIdOrThrow(features, featureId), featureUpdate));
  },

  deleteFeature({venueId, featureId}, context) {
    const {database} = context;
    findByIdOrThrow(
      filterByVenue(database.features, requireEditableVenue(context, venueId)),
      featureId,
    );
    database.features = database.features.filter(({id}) => id !== featureId);
  },

  createOrganiser({venueId, organiserCreate}, context) {
    requireEditableVenue(context, venueId);
    const organiser = {about: '', website: null, ...organiserCreate, venueId, version: 1};
    return upsertRow(context.database.organisers, organiser);
  },

  updateOrganiser({venueId, organiserId, organiserUpdate}, context) {
    const organisers = filterByVenue(
      context.database.organisers,
      requireEditableVenue(context, venueId),
    );
    return updateRow(findByIdOrThrow(organisers, organiserId), organiserUpdate);
  },

  deleteOrganiser({venueId, organiserId}, context) {
    const {database} = context;
    findByIdOrThrow(
      filterByVenue(database.organisers, requireEditableVenue(context, venueId)),
      organiserId,
    );
    if (database.events.some(event => event.organiserId === organiserId)) {
      throw new HttpError(409, 'organiser_in_use');
    }
    database.organisers = database.organisers.filter(({id}) => id !== organiserId);
  },
} satisfies Partial<Handlers>;
