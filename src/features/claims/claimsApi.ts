import {useEffect} from 'react';

import {type ClaimResponse, generatedApi} from '../../api/generated';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {AppThunk} from '../../store/types';
import {selectCurrentUser} from '../session/sessionSlice';

export const claimsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    createClaim: {invalidatesTags: ['Claim', 'Me']},
    listMyClaims: {providesTags: ['Claim']},
  },
});

export interface VenueOwnership {
  isOwner: boolean;
  /** The user's latest claim on the venue. */
  claim: ClaimResponse | undefined;
}

export function refreshOwnership(): AppThunk {
  return dispatch => {
    dispatch(claimsApi.util.invalidateTags(['Claim', 'Me']));
  };
}

export function useVenueOwnership(venueId: string): VenueOwnership {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectCurrentUser);
  const {currentData} = claimsApi.useListMyClaimsQuery(undefined, {skip: user === null});
  const claim = currentData?.items.find(item => item.venueId === venueId);
  const isOwner = user?.ownedVenueIds.includes(venueId) ?? false;

  // The user and the claims are separate responses, so one can predate an approval or a removal.
  const isStale = claim !== undefined && (claim.state === 'approved') !== isOwner;
  useEffect(() => {
    if (isStale) {
      dispatch(claimsApi.util.invalidateTags(['Claim', 'Me', 'Venue']));
    }
  }, [dispatch, isStale]);

  return {isOwner, claim: isStale ? undefined : claim};
}
