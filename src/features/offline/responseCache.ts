import type {AppThunk} from '../../store/types';
import {selectCurrentUserId} from '../session/sessionSlice';
import {addCacheEntry, MAX_ENTRY_LENGTH, removeCacheEntry} from './cacheIndexSlice';

const KEY_PREFIX = 'response:';
const FORMAT_VERSION = 1;

export interface CachedRequest {
  endpointName: string;
  arg: unknown;
  /** Set when the response belongs to one user. */
  userId?: string | null;
}

export function getCacheKey({endpointName, arg, userId = null}: CachedRequest): string {
  return KEY_PREFIX + JSON.stringify([FORMAT_VERSION, endpointName, arg, userId]);
}

/** Deletes every stored response that the index does not list. */
export function removeOrphanedResponses(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {storage}) => {
    const storedKeys = await storage.getAllKeys();
    const indexedKeys = new Set(getState().cacheIndex.map(entry => entry.key));
    const orphanedKeys = storedKeys.filter(
      key => key.startsWith(KEY_PREFIX) && !indexedKeys.has(key),
    );
    await Promise.all(orphanedKeys.map(key => storage.removeItem(key)));
  };
}

export function removeCachedResponse(key: string): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(removeCacheEntry(key));
    return dispatch(removeOrphanedResponses());
  };
}

export function writeCachedResponse(
  key: string,
  response: unknown,
  userId: string | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {storage, crashReporter}) => {
    if (userId !== null && userId !== selectCurrentUserId(getState())) {
      // The response arrived after its user's session ended.
      return;
    }
    const json = JSON.stringify(response);
    if (json.length > MAX_ENTRY_LENGTH) {
      return dispatch(removeCachedResponse(key));
    }
    dispatch(addCacheEntry({key, length: json.length, userId}));
    await storage.setItem(key, json).catch(crashReporter.captureError);
    await dispatch(removeOrphanedResponses());
  };
}

/** Resolves to undefined when the response is absent or corrupt. */
export function readCachedResponse<Response>(key: string): AppThunk<Promise<Response | undefined>> {
  return async (_dispatch, getState, {storage}) => {
    const entry = getState().cacheIndex.find(candidate => candidate.key === key);
    if (entry === undefined) {
      return undefined;
    }
    try {
      const json = await storage.getItem(key);
      return json?.length === entry.length ? JSON.parse(json) : undefined;
    } catch {
      return undefined;
    }
  };
}
