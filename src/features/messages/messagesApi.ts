import {generatedApi, type VenueMessageList} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useQueryState} from '../offline/useQueryState';

export const DAILY_LIMIT_MESSAGE =
  'You’ve sent all of today’s messages. You can send more tomorrow.';

export const messagesApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listVenueMessages: {providesTags: ['Editor']},
    createMessage: {
      invalidatesTags: ['Editor'],
      transformErrorResponse: error =>
        error.code === 'rate_limited'
          ? {...error, fieldErrors: {root: DAILY_LIMIT_MESSAGE}}
          : error,
    },
  },
});

export function useVenueMessages(venueId: string): QueryState<VenueMessageList> {
  return useQueryState(
    messagesApi.useListVenueMessagesQuery({venueId}, {refetchOnMountOrArgChange: true}),
  );
}
