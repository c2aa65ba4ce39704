import {baseApi} from '../../api/baseApi';
import {UNTRACKED_MUTATION} from '../../api/requestOptions';
import type {AppThunk} from '../../store/types';
import {discardUserChanges} from '../saves/saveQueueSlice';
import {showToast} from '../toasts/toastSlice';
import {sessionApi} from './sessionApi';
import {addPendingRevocation, revokeSession} from './sessionRevocation';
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
  return async (dispatch, _getState, services) => {
    const {crashReporter, tokenStore} = services;
    const token = await tokenStore.getToken();
    if (token !== null) {
      await addPendingRevocation(services, token).catch(crashReporter.captureError);
      revokeSession(services, token).catch(crashReporter.captureError);
    }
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
