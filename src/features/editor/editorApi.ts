import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {minutesToMilliseconds} from 'date-fns';

import type {ApiRequest} from '../../api/baseQuery';
import {
  type EditorEvent,
  type EditorFeature,
  type EditorOrganiser,
  type EditorPhoto,
  type EditorPhotoList,
  type EditorVenue,
  generatedApi,
  type VenueSummaryList,
} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import type {RootState} from '../../store/types';
import {useQueryState} from '../offline/useQueryState';

const UPLOAD_TIMEOUT_MS = minutesToMilliseconds(5);
const EDITED_TAGS = ['Editor', 'Event', 'Feed', 'Venue'] as const;

interface Upload {
  body: FormData;
  /** Receives a ratio from 0 to 1. */
  onProgress: (ratio: number) => void;
}

interface MutationLifecycle<Data> {
  dispatch: ThunkDispatch<RootState, unknown, UnknownAction>;
  queryFulfilled: Promise<{data: Data}>;
}

interface EditDefinition<Data, Arg> {
  invalidatesTags: typeof EDITED_TAGS;
  onQueryStarted: (arg: Arg, lifecycle: MutationLifecycle<Data>) => Promise<void>;
}

/**
 * Applies a mutation's response to the cached editor page at once. A form that opened before the
 * refetch would otherwise start from the previous version, and conflict with the user's own save.
 */
function defineEdit<Data, Arg>(
  getVenueId: (data: Data, arg: Arg) => string,
  getChanges: (venue: EditorVenue, data: Data, arg: Arg) => Partial<EditorVenue>,
): EditDefinition<Data, Arg> {
  return {
    invalidatesTags: EDITED_TAGS,
    async onQueryStarted(arg, {dispatch, queryFulfilled}) {
      // The caller of the mutation shows its error.
      const response = await queryFulfilled.catch(() => null);
      if (response !== null) {
        const venueId = getVenueId(response.data, arg);
        dispatch(
          generatedApi.util.updateQueryData('getVenueEditor', {venueId}, venue =>
            Object.assign(venue, getChanges(venue, response.data, arg)),
          ),
        );
      }
    },
  };
}

function defineVenueEdit<Data, Arg = unknown>(
  getChanges: (venue: EditorVenue, data: Data, arg: Arg) => Partial<EditorVenue>,
): EditDefinition<Data, Arg & {venueId: string}> {
  return defineEdit<Data, Arg & {venueId: string}>((_data, {venueId}) => venueId, getChanges);
}

function upsertById<Item extends {id: string}>(items: Item[], item: Item): Item[] {
  return items.some(({id}) => id === item.id)
    ? items.map(storedItem => (storedItem.id === item.id ? item : storedItem))
    : [...items, item];
}

function buildUploadRequest(url: string, {body, onProgress}: Upload): ApiRequest {
  return {
    url,
    body,
    method: 'POST',
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({progress = 0}) => onProgress(Math.min(progress, 1)),
  };
}

const venueEdit = defineVenueEdit<EditorVenue>((_cachedVenue, venue) => venue);
const featureEdit = defineVenueEdit<EditorFeature>(({features}, feature) => ({
  features: upsertById(features, feature),
}));
const organiserEdit = defineVenueEdit<EditorOrganiser>(({organisers}, organiser) => ({
  organisers: upsertById(organisers, organiser),
}));
const eventEdit = defineEdit<EditorEvent, unknown>(
  event => event.postedByVenueId,
  ({events}, event) => ({events: upsertById(events, event)}),
);

export const editorApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getVenueEditor: {providesTags: ['Editor', 'Venue']},
      listOwnedVenues: {providesTags: ['Editor', 'Me', 'Venue']},
      createVenue: {invalidatesTags: EDITED_TAGS},
      updateVenue: venueEdit,
      updateVenueHours: venueEdit,
      reorderVenuePhotos: defineVenueEdit<EditorPhotoList>((_venue, {items}) => ({photos: items})),
      deleteVenuePhoto: defineVenueEdit<unknown, {photoId: string}>(({photos}, _data, arg) => ({
        photos: photos.filter(({id}) => id !== arg.photoId),
      })),
      createFeature: featureEdit,
      updateFeature: featureEdit,
      deleteFeature: {invalidatesTags: EDITED_TAGS},
      createOrganiser: organiserEdit,
      updateOrganiser: organiserEdit,
      deleteOrganiser: {invalidatesTags: EDITED_TAGS},
      createEvent: eventEdit,
      updateEvent: eventEdit,
      cancelEvent: eventEdit,
      deleteEventImage: eventEdit,
    },
  })
  // The generated upload endpoints take neither a `FormData` nor a progress callback.
  .injectEndpoints({
    endpoints: build => ({
      sendVenuePhoto: build.mutation<EditorPhoto, Upload & {venueId: string; id: string}>({
        query: arg => ({
          ...buildUploadRequest(`/venues/${arg.venueId}/photos`, arg),
          params: {id: arg.id},
        }),
        ...defineVenueEdit<EditorPhoto>(({photos}, photo) => ({photos: upsertById(photos, photo)})),
      }),
      sendEventImage: build.mutation<EditorEvent, Upload & {eventId: string}>({
        query: arg => buildUploadRequest(`/events/${arg.eventId}/image`, arg),
        ...eventEdit,
      }),
    }),
  });

export function useVenueEditor(venueId: string): QueryState<EditorVenue> {
  return useQueryState(editorApi.useGetVenueEditorQuery({venueId}));
}

export function useOwnedVenues(): QueryState<VenueSummaryList> {
  return useQueryState(
    editorApi.useListOwnedVenuesQuery(undefined, {refetchOnMountOrArgChange: true}),
  );
}
