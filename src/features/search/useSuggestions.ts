import {skipToken} from '@reduxjs/toolkit/query';

import type {ApiError} from '../../api/apiError';
import type {PlaceResponse, Subject, VenueSummary} from '../../api/generated';
import {useTypeaheadQueryState} from '../offline/useQueryState';
import {isNamedPlace} from '../places/isNamedPlace';
import {isVenueLandmark} from '../places/landmarks';
import {usePlaceSearch} from '../places/usePlaceSearch';
import {useDebouncedValue} from '../time/useDebouncedValue';
import {venuesApi} from '../venues/venuesApi';
import {findNamedFilter, type NamedFilter} from './namedFilters';
import {suggestSubjects} from './subjects';

const MAX_OTHER_PLACE_COUNT = 4;

export interface Suggestions {
  filter?: NamedFilter;
  subjects: Subject[];
  /** The places that the text names in full, except `venueLandmarks`. */
  namedPlaces: PlaceResponse[];
  /** The landmarks that the text names in full and that are also in `venues`. */
  venueLandmarks: PlaceResponse[];
  /** Partial matches, offered only when the text names no place in full. */
  otherPlaces: PlaceResponse[];
  /** From the whole UK. */
  venues: VenueSummary[];
  isOutsideUk: boolean;
  isPending: boolean;
  error?: ApiError;
  refetch: () => Promise<unknown>;
}

const NO_SUGGESTIONS: Omit<Suggestions, 'refetch'> = {
  subjects: [],
  namedPlaces: [],
  venueLandmarks: [],
  otherPlaces: [],
  venues: [],
  isOutsideUk: false,
  isPending: false,
};

/** Requests suggestions when typing pauses. The previous ones stay until the new ones arrive. */
export function useSuggestions(text: string): Suggestions {
  const q = useDebouncedValue(text.trim());
  const placeQuery = usePlaceSearch(text);
  const venueResult = venuesApi.useSuggestVenuesQuery(q === '' ? skipToken : {q});
  const venueQuery = useTypeaheadQueryState(venueResult);
  const refetch = (): Promise<unknown> => Promise.all([placeQuery.refetch(), venueQuery.refetch()]);
  if (text.trim() === '') {
    return {...NO_SUGGESTIONS, refetch};
  }

  const places = placeQuery.data?.items ?? [];
  const venues = venueQuery.data?.items ?? [];
  const namedPlaces = places.filter(place => isNamedPlace(place, text));
  return {
    filter: findNamedFilter(text),
    subjects: suggestSubjects(text),
    namedPlaces: namedPlaces.filter(place => !isVenueLandmark(place, venues)),
    venueLandmarks: namedPlaces.filter(place => isVenueLandmark(place, venues)),
    otherPlaces: namedPlaces.length > 0 ? [] : places.slice(0, MAX_OTHER_PLACE_COUNT),
    venues,
    isOutsideUk: placeQuery.data?.outsideUk ?? false,
    isPending:
      q !== text.trim() || venueResult.isFetching || !(placeQuery.data ?? placeQuery.error),
    error: placeQuery.error ?? venueQuery.error,
    refetch,
  };
}
