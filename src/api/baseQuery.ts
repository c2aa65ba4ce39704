import type {BaseQueryApi, BaseQueryFn} from '@reduxjs/toolkit/query';
import type {AxiosRequestConfig} from 'axios';

import type {Services} from '../services/services';
import type {AppDispatch, AppThunk} from '../store/types';
import {type ApiError, convertToApiError} from './apiError';
import {buildAuthorizationHeaders} from './httpClient';

export interface ApiRequest extends Pick<AxiosRequestConfig, 'timeout' | 'onUploadProgress'> {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

export interface Credentials {
  isSignedIn: boolean;
  lastUserId: string | null;
  token: string | null;
}

/** The store's thunk argument. It injects the session feature, which this layer cannot import. */
export interface BaseQueryExtra extends Services {
  readCredentials: () => AppThunk<Promise<Credentials>>;
  renewSession: (
    error: ApiError,
    sentCredentials: Credentials,
    requestType: BaseQueryApi['type'],
  ) => AppThunk<Promise<boolean>>;
}

type ApiResult = {data: unknown; error?: undefined} | {error: ApiError};

async function sendWithToken(
  {body, ...config}: ApiRequest,
  token: string | null,
  {extra, signal}: BaseQueryApi,
): Promise<ApiResult> {
  const {httpClient} = extra as BaseQueryExtra;
  const headers = buildAuthorizationHeaders(token);
  try {
    const response = await httpClient.request({...config, data: body, headers, signal});
    return {data: response.data};
  } catch (error) {
    return {error: convertToApiError(error)};
  }
}

/** A request that needs a sign-in stays pending while Sign in is open, and is then sent again. */
export const sendApiRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, api) => {
  const dispatch = api.dispatch as AppDispatch;
  const {readCredentials, renewSession} = api.extra as BaseQueryExtra;
  const credentials = await dispatch(readCredentials());
  const result = await sendWithToken(request, credentials.token, api);
  if (result.error && (await dispatch(renewSession(result.error, credentials, api.type)))) {
    const {token} = await dispatch(readCredentials());
    return sendWithToken(request, token, api);
  }
  return result;
};
