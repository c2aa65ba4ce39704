import type {SerializedError} from '@reduxjs/toolkit';
import {useEffect, useState} from 'react';

import {type ApiError, normalizeError} from '../../api/apiError';
import type {QueryState} from '../../api/queryState';
import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from './watchDeviceState';

const RETRY_INTERVAL_MS = 20_000;

/** The part of an RTK Query hook's result that `useQueryState` reads. */
export interface QueryHookResult<Data> {
  currentData?: Data;
  error?: ApiError | SerializedError;
  isUninitialized: boolean;
  refetch: () => Promise<unknown>;
}

/**
 * Converts a query hook's result for `QueryView`. It holds only the data of the current arguments.
 * A transient error keeps that data and retries by itself; a refusal, such as 404, removes it.
 */
export function useQueryState<Data>(result: QueryHookResult<Data>): QueryState<Data> {
  const {currentData, isUninitialized, refetch} = result;
  const isConnected = useAppSelector(selectIsConnected);
  const error = result.error && normalizeError(result.error);

  // RTK Query keeps data after a refusal, and a later transient error must not bring it back.
  const [wasRefused, setWasRefused] = useState(false);
  const isRefused = error !== undefined && (wasRefused || !error.isTransient);
  if (isRefused !== wasRefused) {
    setWasRefused(isRefused);
  }

  useEffect(() => {
    if (error?.isTransient && isConnected && !isUninitialized) {
      const interval = setInterval(refetch, RETRY_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [error, isConnected, isUninitialized, refetch]);

  return {
    data: isRefused ? undefined : currentData,
    error,
    isOffline: !isConnected || error?.isTransient === true,
    refetch,
  };
}

/** Like `useQueryState`, but holds the previous arguments' data while the request is pending. */
export function useTypeaheadQueryState<Data>(
  result: QueryHookResult<Data> & {data?: Data; isFetching: boolean},
): QueryState<Data> {
  return useQueryState({
    ...result,
    currentData: result.isFetching ? result.data : result.currentData,
  });
}
