import {createApi} from '@reduxjs/toolkit/query/react';

import {sendApiRequest} from './baseQuery';

const STALE_AFTER_SECONDS = 30;

/** `generated.ts` injects the endpoints, and each feature's `*Api.ts` adds their cache tags. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  endpoints: () => ({}),
  tagTypes: ['Area', 'Claim', 'Editor', 'Event', 'Feed', 'Me', 'Moderation', 'Save', 'Venue'],
  refetchOnFocus: true,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  refetchOnReconnect: true,
});
