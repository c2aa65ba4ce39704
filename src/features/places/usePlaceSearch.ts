import {skipToken} from '@reduxjs/toolkit/query';

import {generatedApi, type PlaceSearchResponse} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useTypeaheadQueryState} from '../offline/useQueryState';
import {useDebouncedValue} from '../time/useDebouncedValue';

/** Searches when typing pauses. The previous matches stay in view until the new ones arrive. */
export function usePlaceSearch(text: string): QueryState<PlaceSearchResponse> {
  const q = useDebouncedValue(text.trim());
  return useTypeaheadQueryState(generatedApi.useSearchPlacesQuery(q === '' ? skipToken : {q}));
}
