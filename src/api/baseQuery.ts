import type {BaseQueryFn} from '@reduxjs/toolkit/query';

import type {Services} from '../services/services';
import {type ApiError, convertToApiError} from './apiError';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

export const sendApiRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  {url, method, params, body},
  {extra, signal},
) => {
  const {httpClient, tokenStore} = extra as Services;
  const token = await tokenStore.getToken();
  const headers = token === null ? {} : {Authorization: `Bearer ${token}`};
  try {
    const response = await httpClient.request({url, method, params, data: body, headers, signal});
    return {data: response.data};
  } catch (error) {
    return {error: convertToApiError(error)};
  }
};
