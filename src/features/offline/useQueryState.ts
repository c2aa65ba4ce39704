import type {SerializedError} from '@reduxjs/toolkit';
import {useEffect} from 'react';

import {type ApiError, isApiError} from '../../api/apiError';
import type {QueryState} from '../../api/queryState';
import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from './watchDeviceState';

const RETRY_INTERVAL_MS = 20_000;

const UNEXPECTED_ERROR: ApiError = {
  status: null,
  code: 'unexpected',
  message: 'query threw an exception',
  fieldErrors: {},
  isTransient: true,
};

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
  const error = result.error && (isApiError(result.error) ? result.error : UNEXPECTED_ERROR);

  useEffect(() => {
    if (error?.isTransient && isConnected && !isUninitialized) {
      const interval = setInterval(refetch, RETRY_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [error, isConnected, isUninitialized, refetch]);

  return {
    data: error?.isTransient === false ? undefined : currentData,
    error,
    isOffline: !isConnected || error?.isTransient === true,
    refetch,
  };
}
