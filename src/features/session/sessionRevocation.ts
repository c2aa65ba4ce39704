import {isAnyOf} from '@reduxjs/toolkit';

import {convertToApiError} from '../../api/apiError';
import {baseApi} from '../../api/baseApi';
import {buildAuthorizationHeaders} from '../../api/httpClient';
import type {Services} from '../../services/services';
import {subscribeToActions} from '../../store/listeners';
import type {AppThunk} from '../../store/types';
import {startSession} from './sessionSlice';

const TOKEN_SEPARATOR = ' ';

const {onFocus, onOnline} = baseApi.internalActions;
const isRetryTrigger = isAnyOf(onFocus, onOnline, startSession);

async function readPendingTokens({revocationTokenStore}: Services): Promise<string[]> {
  return (await revocationTokenStore.getToken())?.split(TOKEN_SEPARATOR) ?? [];
}

function writePendingTokens({revocationTokenStore}: Services, tokens: string[]): Promise<void> {
  return tokens.length === 0
    ? revocationTokenStore.clearToken()
    : revocationTokenStore.setToken(tokens.join(TOKEN_SEPARATOR));
}

/** Keeps `token` until the server has answered its revocation. */
export async function addPendingRevocation(services: Services, token: string): Promise<void> {
  await writePendingTokens(services, [...(await readPendingTokens(services)), token]);
}

/** The server deletes the session's push token with it. A transient error leaves `token` pending. */
export async function revokeSession(services: Services, token: string): Promise<void> {
  // Bypasses the base query, which would send the current token and open Sign in on a 401.
  const error = await services.httpClient
    .post('/auth/sign-out', undefined, {headers: buildAuthorizationHeaders(token)})
    .then(() => null, convertToApiError);
  if (!error?.isTransient) {
    const pendingTokens = await readPendingTokens(services);
    await writePendingTokens(
      services,
      pendingTokens.filter(pendingToken => pendingToken !== token),
    );
  }
}

async function revokePendingSessions(services: Services): Promise<void> {
  for (const token of await readPendingTokens(services)) {
    await revokeSession(services, token);
  }
}

/** Repeats the sign-outs that did not reach the server. Returns the stop function. */
export function watchPendingRevocations(): AppThunk<() => void> {
  return (dispatch, _getState, services) =>
    dispatch(
      subscribeToActions(action => {
        if (isRetryTrigger(action)) {
          revokePendingSessions(services).catch(services.crashReporter.captureError);
        }
      }),
    );
}
