import {TAG_TYPES} from '../../api/baseApi';
import {generatedApi} from '../../api/generated';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentUser} from '../session/sessionSlice';

const QUEUE_QUERY = {providesTags: ['Moderation']} as const;
const QUEUE_MUTATION = {invalidatesTags: ['Moderation']} as const;
/** Changes public content or its owners, who can include the moderator. */
const CONTENT_MUTATION = {invalidatesTags: TAG_TYPES};

export const moderationApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getModerationCounts: QUEUE_QUERY,
    listFeedback: QUEUE_QUERY,
    listHiddenContent: QUEUE_QUERY,
    listPendingClaims: QUEUE_QUERY,
    listPendingCorrections: QUEUE_QUERY,
    listVenueOwners: QUEUE_QUERY,
    dismissCorrection: QUEUE_MUTATION,
    resolveFeedback: QUEUE_MUTATION,
    rejectClaim: {invalidatesTags: ['Claim', 'Moderation']},
    applyCorrection: CONTENT_MUTATION,
    approveClaim: CONTENT_MUTATION,
    hideContent: CONTENT_MUTATION,
    removeVenueOwner: CONTENT_MUTATION,
    restoreContent: CONTENT_MUTATION,
  },
});

/** Colleagues work on the same queues, so a cached one is refreshed whenever it is shown. */
export const QUEUE_QUERY_OPTIONS = {refetchOnMountOrArgChange: true};

export function useIsModerator(): boolean {
  return useAppSelector(selectCurrentUser)?.role === 'moderator';
}
