import {baseApi, TAG_TYPES} from '../../api/baseApi';
import type {MagicLinkReceipt, PasswordCredentials, SessionResponse} from '../../api/generated';
import {UNTRACKED_MUTATION} from '../../api/requestOptions';
import type {AppThunk} from '../../store/types';
import {showToast} from '../toasts/toastSlice';
import {sessionApi} from './sessionApi';
import {endSession, recordLinkRequest, startSession} from './sessionSlice';
import {selectSignInPrompt} from './signInPromptSlice';

const {endpoints} = sessionApi;

export type SentLink = MagicLinkReceipt & {email: string};

function storeSession({token, user}: SessionResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, {tokenStore}) => {
    const {user: previousUser, lastUserId, linkRequest} = getState().session;
    const persistedAction =
      linkRequest?.email === user.email ? linkRequest.pendingAction : undefined;
    const pendingAction = selectSignInPrompt(getState())?.pendingAction ?? persistedAction;

    if (lastUserId !== null && lastUserId !== user.id) {
      // Precedes `setToken`, so that no request of the previous user can carry the new token.
      dispatch(endSession());
      dispatch(baseApi.util.resetApiState());
    }
    await tokenStore.setToken(token);
    dispatch(startSession(user));
    if (previousUser?.id !== user.id) {
      dispatch(baseApi.util.invalidateTags([...TAG_TYPES]));
    }
    dispatch(showToast({message: `Signed in as ${user.email}`}));
    if (pendingAction !== undefined) {
      dispatch(pendingAction);
    }
  };
}

export function signInWithPassword(
  passwordCredentials: PasswordCredentials,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = endpoints.signInWithPassword.initiate(
      {passwordCredentials},
      UNTRACKED_MUTATION,
    );
    await dispatch(storeSession(await dispatch(request).unwrap()));
  };
}

export function signInWithLink(token: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = endpoints.verifyMagicLink.initiate(
      {magicLinkToken: {token}},
      UNTRACKED_MUTATION,
    );
    await dispatch(storeSession(await dispatch(request).unwrap()));
  };
}

export function requestLink(email: string): AppThunk<Promise<SentLink>> {
  return async (dispatch, getState) => {
    const pendingAction =
      selectSignInPrompt(getState())?.pendingAction ??
      getState().session.linkRequest?.pendingAction;
    // Recorded first, because the e-mail can arrive although the response is lost.
    dispatch(recordLinkRequest({email, pendingAction}));
    const request = endpoints.requestMagicLink.initiate(
      {magicLinkRequest: {email}},
      UNTRACKED_MUTATION,
    );
    return {email, ...(await dispatch(request).unwrap())};
  };
}

/** Resolves to a link's account, and whether this device requested a link for that account. */
export function inspectLink(
  token: string,
): AppThunk<Promise<{email: string; wasRequested: boolean}>> {
  return async (dispatch, getState) => {
    const request = endpoints.inspectMagicLink.initiate(
      {magicLinkToken: {token}},
      UNTRACKED_MUTATION,
    );
    const {email} = await dispatch(request).unwrap();
    return {email, wasRequested: getState().session.linkRequest?.email === email};
  };
}
