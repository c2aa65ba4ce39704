import type {SkipToken} from '@reduxjs/toolkit/query';

import {
  generatedApi,
  type SearchVenuesApiArg,
  type VenueResponse,
  type VenueSearchResponse,
} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useCachedQueryState} from '../offline/useCachedQueryState';
import {useSavedVenuePage} from '../saves/useSavedVenuePage';
import {useNarrowedFallback} from './useNarrowedFallback';

export const venuesApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getVenue: {providesTags: ['Venue']},
    searchVenues: {providesTags: ['Venue']},
    suggestVenues: {providesTags: ['Venue']},
  },
});

export function useVenueSearch(
  arg: SearchVenuesApiArg | SkipToken,
): QueryState<VenueSearchResponse> {
  const query = useCachedQueryState(venuesApi.useSearchVenuesQuery(arg), {
    endpointName: 'searchVenues',
    arg,
  });
  return useNarrowedFallback(arg, query);
}

export function useVenue(venueId: string): QueryState<VenueResponse> {
  const arg = {venueId};
  const query = useCachedQueryState(venuesApi.useGetVenueQuery(arg), {
    endpointName: 'getVenue',
    arg,
  });
  return useSavedVenuePage(venueId, query);
}
