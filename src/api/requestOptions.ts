/** Options of `initiate` for a thunk that reads a query's current response once. */
export const UNCACHED_QUERY = {forceRefetch: true, subscribe: false} as const;

/** Options of `initiate` that keep a mutation's response out of the store. */
export const UNTRACKED_MUTATION = {track: false} as const;
