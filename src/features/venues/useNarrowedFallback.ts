import {type SkipToken, skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useState} from 'react';

import type {SearchVenuesApiArg, VenueSearchResponse} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useAppDispatch} from '../../store/hooks';
import type {AppThunk} from '../../store/types';
import {MAX_RADIUS_MILES} from '../area/areaSlice';
import {getDistanceMiles} from '../area/distance';
import {getCacheKey, readCachedResponse} from '../offline/responseCache';

/** Derives the response to `arg` from a stored, complete response for a wider range. */
function readNarrowedResponse(
  arg: SearchVenuesApiArg,
): AppThunk<Promise<VenueSearchResponse | undefined>> {
  return async dispatch => {
    const radiusMiles = arg.miles ?? MAX_RADIUS_MILES;
    for (let miles = radiusMiles + 1; miles <= MAX_RADIUS_MILES; miles += 1) {
      const key = getCacheKey({endpointName: 'searchVenues', arg: {...arg, miles}});
      const response = await dispatch(readCachedResponse<VenueSearchResponse>(key));
      if (response !== undefined && response.totalCount === response.items.length) {
        const items = response.items.filter(venue => getDistanceMiles(arg, venue) <= radiusMiles);
        return {...response, items, totalCount: items.length};
      }
    }
    return undefined;
  };
}

/** Keeps the results in view when the range is narrowed without a connection. */
export function useNarrowedFallback(
  arg: SearchVenuesApiArg | SkipToken,
  query: QueryState<VenueSearchResponse>,
): QueryState<VenueSearchResponse> {
  const dispatch = useAppDispatch();
  const [narrowed, setNarrowed] = useState<{argJson: string; data?: VenueSearchResponse}>();
  const needsFallback = arg !== skipToken && query.data === undefined && query.error?.isTransient;
  // Serialised, because callers build `arg` on each render.
  const argJson = needsFallback ? JSON.stringify(arg) : null;

  useEffect(() => {
    let isCurrentArg = true;
    if (argJson !== null) {
      dispatch(readNarrowedResponse(JSON.parse(argJson))).then(
        data => isCurrentArg && setNarrowed({argJson, data}),
      );
    }
    return () => {
      isCurrentArg = false;
    };
  }, [argJson, dispatch]);

  if (argJson === null) {
    return query;
  }
  // The error waits for storage's answer.
  return narrowed?.argJson === argJson
    ? {...query, data: narrowed.data}
    : {...query, error: undefined};
}
