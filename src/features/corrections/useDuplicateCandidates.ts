import {skipToken} from '@reduxjs/toolkit/query';

import type {VenueSummary, VenueSummaryList} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useQueryState} from '../offline/useQueryState';
import {useDebouncedValue} from '../time/useDebouncedValue';
import {venuesApi} from '../venues/venuesApi';

const NEARBY_SEARCH = {miles: 5, limit: 9};

/** The other venues whose name matches `text` or, while it is blank, those nearest to `venue`. */
export function useDuplicateCandidates(
  {id, lat, lng}: VenueSummary,
  text: string,
): QueryState<VenueSummary[]> {
  const q = useDebouncedValue(text.trim());
  const nearbyResult = venuesApi.useSearchVenuesQuery({lat, lng, ...NEARBY_SEARCH});
  const namedResult = venuesApi.useSuggestVenuesQuery(q === '' ? skipToken : {q});
  const query = useQueryState<VenueSummaryList>(q === '' ? nearbyResult : namedResult);
  return {...query, data: query.data?.items.filter(candidate => candidate.id !== id)};
}
