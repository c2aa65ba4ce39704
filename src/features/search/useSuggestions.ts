import {skipToken} from '@reduxjs/toolkit/query';

import type {PlaceResponse, Subject, VenueSummary} from '../../api/generated';
import {isNamedPlace} from '../places/isNamedPlace';
import {usePlaceSearch} from '../places/usePlaceSearch';
import {useDebouncedValue} from '../time/useDebouncedValue';
import {venuesApi} from '../venues/venuesApi';
import {suggestSubjects} from './subjects';

const MAX_OTHER_PLACE_COUNT = 4;

export interface Suggestions {
  subjects: Subject[];
  /** The places that the text names in full. */
  namedPlaces: PlaceResponse[];
  /** Partial matches, offered only when `namedPlaces` is empty. */
  otherPlaces: PlaceResponse[];
  /** From the whole UK. */
  venues: VenueSummary[];
  isOutsideUk: boolean;
  isPending: boolean;
}

const NO_SUGGESTIONS: Suggestions = {
  subjects: [],
  namedPlaces: [],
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
  if (text.trim() === '') {
    return NO_SUGGESTIONS;
  }

  const places = placeQuery.data?.items ?? [];
  const namedPlaces = places.filter(place => isNamedPlace(place, text));
  return {
    subjects: suggestSubjects(text),
    namedPlaces,
    otherPlaces: namedPlaces.length > 0 ? [] : places.slice(0, MAX_OTHER_PLACE_COUNT),
    venues: (venueResult.isFetching ? venueResult.data : venueResult.currentData)?.items ?? [],
    isOutsideUk: placeQuery.data?.outsideUk ?? false,
    isPending:
      q !== text.trim() || venueResult.isFetching || !(placeQuery.data ?? placeQuery.error),
  };
}
