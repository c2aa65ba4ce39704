import {combineQueries} from '../../api/combineQueries';
import type {EditorVenue, MessageResponse, OwnerResponse} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useQueryState} from '../offline/useQueryState';
import {moderationApi, QUEUE_QUERY_OPTIONS} from './moderationApi';

export interface ModeratedVenue {
  venue: EditorVenue;
  owners: OwnerResponse[];
  messages: MessageResponse[];
}

/** A venue with its owners and all of its content, hidden or not. */
export function useModeratedVenue(venueId: string): QueryState<ModeratedVenue> {
  const args = [{venueId}, QUEUE_QUERY_OPTIONS] as const;
  const venue = useQueryState(moderationApi.useGetVenueEditorQuery(...args));
  const owners = useQueryState(moderationApi.useListVenueOwnersQuery(...args));
  const messages = useQueryState(moderationApi.useListVenueMessagesQuery(...args));
  return combineQueries(
    [venue, owners, messages],
    venue.data &&
      owners.data &&
      messages.data && {
        venue: venue.data,
        owners: owners.data.items,
        messages: messages.data.items,
      },
  );
}
