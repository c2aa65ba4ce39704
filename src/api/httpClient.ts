import {type AxiosAdapter, type AxiosInstance, create} from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(baseUrl: string, adapter?: AxiosAdapter): AxiosInstance {
  return create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads a list as `type=a&type=b`, without brackets.
    paramsSerializer: {indexes: null},
  });
}
