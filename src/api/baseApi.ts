import {createApi} from '@reduxjs/toolkit/query/react';

import {sendApiRequest} from './baseQuery';

const STALE_AFTER_SECONDS = 30;

export const TAG_TYPES = ['Claim', 'Editor', 'Event', 'Feed', 'Me', 'Moderation', 'Venue'] as const;

/** `generated.ts` injects the endpoints, and each feature's `*Api.ts` adds their cache tags. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  endpoints: () => ({}),
  tagTypes: TAG_TYPES,
  refetchOnFocus: true,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  refetchOnReconnect: true,
});
