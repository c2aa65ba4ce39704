import {skipToken} from '@reduxjs/toolkit/query';

import type {SearchVenuesApiArg} from '../../api/generated';
import {MAX_RADIUS_MILES} from '../area/areaSlice';
import {createNameMatcher} from '../search/searchText';
import {venuesApi} from './venuesApi';

const FEW_RESULTS_COUNT = 5;
const RADIUS_STEPS_MILES = [5, 20, MAX_RADIUS_MILES];

export type RangeSearch = SearchVenuesApiArg & {miles: number};

interface WiderRange {
  miles: number;
  extraCount: number;
}

export function getNextRadiusMiles(radiusMiles: number): number | undefined {
  return RADIUS_STEPS_MILES.find(miles => miles > radiusMiles);
}

function useMatchCount(search: RangeSearch, miles: number | undefined): number | undefined {
  const {q} = search;
  const arg = miles === undefined ? skipToken : {...search, miles, limit: q ? undefined : 1};
  const response = venuesApi.useSearchVenuesQuery(arg).currentData;
  // `totalCount` includes matches of `q` inside a word, which the results omit.
  return q ? response?.items.filter(createNameMatcher(q)).length : response?.totalCount;
}

/** For a search with few results, finds a wider range that has more: the next step, or the widest. */
export function useWiderRange(search: RangeSearch, resultCount: number): WiderRange | null {
  const nextMiles = resultCount < FEW_RESULTS_COUNT ? getNextRadiusMiles(search.miles) : undefined;
  const nextCount = useMatchCount(search, nextMiles);
  const miles = nextCount === resultCount ? MAX_RADIUS_MILES : nextMiles;
  const extraCount = (useMatchCount(search, miles) ?? 0) - resultCount;
  return miles !== undefined && extraCount > 0 ? {miles, extraCount} : null;
}
