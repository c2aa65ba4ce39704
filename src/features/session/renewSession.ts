import type {ApiError} from '../../api/apiError';
import type {Credentials} from '../../api/baseQuery';
import type {AppThunk} from '../../store/types';
import {expireSession} from './sessionSlice';
import {requestSignIn} from './signInPromptSlice';

export function readCredentials(): AppThunk<Promise<Credentials>> {
  return async (_dispatch, getState, {tokenStore}) => {
    const {user, lastUserId} = getState().session;
    return {isSignedIn: user !== null, lastUserId, token: user && (await tokenStore.getToken())};
  };
}

/**
 * Opens Sign in if `error` requires it. Resolves to whether to resend the request that failed with
 * `sentCredentials`, which is never resent as another user.
 */
export function renewSession(
  error: ApiError,
  sentCredentials: Credentials,
  requestType: 'query' | 'mutation',
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {tokenStore}) => {
    const {isSignedIn, lastUserId, token} = sentCredentials;
    const isSameUser = (): boolean =>
      lastUserId === null || lastUserId === getState().session.lastUserId;

    if (error.code === 'recent_sign_in_required') {
      return (await dispatch(requestSignIn('Sign in again to confirm it’s you'))) && isSameUser();
    }
    if (error.code !== 'unauthenticated') {
      return false;
    }
    if ((await dispatch(readCredentials())).token !== token) {
      // The session changed while the request was in flight.
      return isSameUser();
    }
    if (!isSignedIn && requestType === 'query') {
      // Queries refetch in the background, and would reopen Sign in each time.
      return false;
    }
    const reason = isSignedIn ? 'Sign in again to continue' : 'Sign in to continue';
    if (await dispatch(requestSignIn(reason))) {
      return isSameUser();
    }
    dispatch(expireSession());
    await tokenStore.clearToken();
    // A public route refuses an expired token, but answers a request that has none.
    return requestType === 'query';
  };
}
