import {type AxiosAdapter, type AxiosInstance, create} from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(baseUrl: string, adapter?: AxiosAdapter): AxiosInstance {
  return create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal's HTML page must fail the request, not become its data.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
    // FastAPI reads a list as `type=a&type=b`, without brackets.
    paramsSerializer: {indexes: null},
  });
}

export function buildAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : {Authorization: `Bearer ${token}`};
}
