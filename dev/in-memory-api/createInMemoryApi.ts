import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import {createListenerSet} from '../fakes/createListenerSet';
import {createDatabase, type Database, type ImageUriResolver} from './database';
import {deliverNewPosts, type Delivery} from './fanOut';
import {handlers} from './handlers';
import {HttpError} from './HttpError';
import {type ParsedRequest, parseRequest} from './parseRequest';
import type {EndpointName, RequestContext} from './types';

export const IN_MEMORY_BASE_URL = 'https://portico.example';
export const SLOW_RESPONSE_DELAY_MS = 5000;

/** `lostResponse` and `slowResponse` apply the request at once; `pending` never answers. */
export type Fault =
  | 'unreachable'
  | 'lostResponse'
  | 'slowResponse'
  | 'pending'
  | 'timeout'
  | {status: number; code: string};

export interface InMemoryApi {
  adapter: AxiosAdapter;
  database: Database;
  requests: ParsedRequest[];
  /** Makes one endpoint, or every endpoint, fail. Null ends the fault. */
  setFault(fault: Fault | null, endpointName?: EndpointName): void;
  /** Calls `listener` for each new feed item. Returns the unsubscribe function. */
  subscribeToDeliveries(listener: (delivery: Delivery) => void): () => void;
}

type UntypedHandler = (arg: unknown, context: RequestContext) => unknown;

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  return {config, status, statusText: '', headers: {}, data: JSON.stringify(body ?? null)};
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

function waitForDuration(durationMs: number | undefined): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** A stand-in for the server, as an axios adapter, with the same routes and the demo data. */
export function createInMemoryApi(
  getImageUri: ImageUriResolver = fileName => `${IN_MEMORY_BASE_URL}/media/${fileName}`,
): InMemoryApi {
  const database = createDatabase(getImageUri);
  const requests: ParsedRequest[] = [];
  const faults = new Map<EndpointName | undefined, Fault | null>();
  const deliveryListeners = createListenerSet<Delivery>();

  const adapter: AxiosAdapter = async config => {
    const request = parseRequest(config);
    const fault = faults.get(request.name) ?? faults.get(undefined) ?? null;
    requests.push(request);
    if (fault === 'pending') {
      return new Promise(() => {});
    }
    if (fault === 'timeout') {
      await waitForDuration(config.timeout);
      throw new AxiosError(
        `timeout of ${config.timeout} ms exceeded`,
        AxiosError.ECONNABORTED,
        config,
      );
    }
    if (fault === 'unreachable') {
      throw createNetworkError(config);
    }
    try {
      if (fault !== null && typeof fault === 'object') {
        throw new HttpError(fault.status, fault.code);
      }
      const handleRequest = handlers[request.name] as UntypedHandler;
      const result = handleRequest(request.arg, {database, sessionToken: request.sessionToken});
      if (config.method !== 'get') {
        deliverNewPosts(database).forEach(deliveryListeners.emit);
      }
      if (fault === 'lostResponse') {
        throw createNetworkError(config);
      }
      if (fault === 'slowResponse') {
        await waitForDuration(SLOW_RESPONSE_DELAY_MS);
      }
      return createResponse(config, request.successStatus, result);
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const {status, code, message, fieldErrors} = error;
      const response = createResponse(config, status, {code, message, fieldErrors});
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
  };

  return {
    adapter,
    database,
    requests,
    subscribeToDeliveries: deliveryListeners.subscribe,
    setFault: (fault, endpointName) => faults.set(endpointName, fault),
  };
}
