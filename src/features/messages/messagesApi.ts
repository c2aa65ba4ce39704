import {generatedApi, type VenueMessageList} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useQueryState} from '../offline/useQueryState';
import {DAILY_LIMIT_MESSAGE} from './messageLabels';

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
