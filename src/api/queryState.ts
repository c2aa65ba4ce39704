import type {ApiError} from './apiError';

/** What a screen needs of a query. It is loading while `data` and `error` are both undefined. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: ApiError | undefined;
  /** `data` cannot be refreshed at present. */
  isOffline: boolean;
  refetch: () => Promise<unknown>;
}
