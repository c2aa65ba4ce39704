import {isRejectedWithValue} from '@reduxjs/toolkit';

import {isApiError} from '../../api/apiError';
import {UNCACHED_QUERY} from '../../api/requestOptions';
import {subscribeToActions} from '../../store/listeners';
import type {AppThunk} from '../../store/types';
import {sessionApi} from './sessionApi';
import {updateCurrentUser} from './sessionSlice';

/** Refreshes the user now, on foreground, and after a 403, which means that their access changed. */
export function watchCurrentUser(): AppThunk<() => void> {
  return dispatch => {
    const {getMe, updateMe} = sessionApi.endpoints;
    const query = dispatch(getMe.initiate(undefined, {forceRefetch: true}));
    const unsubscribe = dispatch(
      subscribeToActions(action => {
        if (getMe.matchFulfilled(action) || updateMe.matchFulfilled(action)) {
          dispatch(updateCurrentUser(action.payload));
        } else if (isForbiddenRequest(action) && !getMe.matchRejected(action)) {
          dispatch(getMe.initiate(undefined, UNCACHED_QUERY));
        }
      }),
    );
    return () => {
      unsubscribe();
      query.unsubscribe();
    };
  };
}

function isForbiddenRequest(action: unknown): boolean {
  return isRejectedWithValue(action) && isApiError(action.payload) && action.payload.status === 403;
}
