import type {QueryState} from './queryState';

/** One state for `queries`. The caller builds `data` from theirs once all of them have loaded. */
export function combineQueries<Data>(
  queries: readonly QueryState<unknown>[],
  data: Data | undefined,
): QueryState<Data> {
  return {
    data,
    error: queries.find(query => query.error)?.error,
    isOffline: queries.some(query => query.isOffline),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
