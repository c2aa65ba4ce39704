import {useEffect, useState} from 'react';

import type {QueryState} from '../../api/queryState';
import {useAppDispatch} from '../../store/hooks';
import {
  type CachedRequest,
  getCacheKey,
  readCachedResponse,
  removeCachedResponse,
  writeCachedResponse,
} from './responseCache';
import {type QueryHookResult, useQueryState} from './useQueryState';

/** Like `useQueryState`, but stores each response, and serves it until a newer one arrives. */
export function useCachedQueryState<Data>(
  result: QueryHookResult<Data>,
  request: CachedRequest,
): QueryState<Data> {
  const dispatch = useAppDispatch();
  const query = useQueryState(result);
  const [stored, setStored] = useState<{key: string; data: Data | undefined}>();

  const key = getCacheKey(request);
  const userId = request.userId ?? null;
  const isRefused = query.error?.isTransient === false;
  if (isRefused && stored !== undefined) {
    // A later transient error must not show the refused response again.
    setStored(undefined);
  }

  useEffect(() => {
    let isCurrentKey = true;
    if (isRefused) {
      dispatch(removeCachedResponse(key));
    } else if (query.data !== undefined) {
      dispatch(writeCachedResponse(key, query.data, userId));
    } else {
      dispatch(readCachedResponse<Data>(key)).then(data => isCurrentKey && setStored({key, data}));
    }
    return () => {
      isCurrentKey = false;
    };
  }, [dispatch, isRefused, key, query.data, userId]);

  if (isRefused || query.data !== undefined) {
    return query;
  }
  // Offline, the request fails before storage answers; its error waits for that answer.
  return stored?.key === key ? {...query, data: stored.data} : {...query, error: undefined};
}
