import {baseApi} from '../../api/baseApi';
import {buildAuthorizationHeaders} from '../../api/httpClient';
import {UNTRACKED_MUTATION} from '../../api/requestOptions';
import type {AppThunk} from '../../store/types';
import {discardUserChanges} from '../saves/saveQueueSlice';
import {showToast} from '../toasts/toastSlice';
import {sessionApi} from './sessionApi';
import {endSession} from './sessionSlice';

function removeUserFromDevice(userId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, {tokenStore}) => {
    dispatch(endSession());
    dispatch(discardUserChanges(userId));
    dispatch(baseApi.util.resetApiState());
    return tokenStore.clearToken();
  };
}

export function signOut(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {httpClient, tokenStore}) => {
    const headers = buildAuthorizationHeaders(await tokenStore.getToken());
    // Bypasses the base query, so that it neither opens Sign in nor is aborted by the reset.
    // If it fails, the only copy of the token is deleted all the same.
    httpClient.post('/auth/sign-out', undefined, {headers}).catch(() => undefined);
    await dispatch(removeUserFromDevice(userId));
    dispatch(showToast({message: 'You’ve signed out'}));
  };
}

/** Rejects with an `ApiError`. */
export function deleteAccount(userId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(sessionApi.endpoints.deleteMe.initiate(undefined, UNTRACKED_MUTATION)).unwrap();
    await dispatch(removeUserFromDevice(userId));
    dispatch(showToast({message: 'Your account has been deleted'}));
  };
}
