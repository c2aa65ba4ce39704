import {hoursToMilliseconds} from 'date-fns';

import {generatedApi, type VenueResponse} from '../../api/generated';
import {UNCACHED_QUERY} from '../../api/requestOptions';
import {subscribeToActions} from '../../store/listeners';
import type {AppThunk} from '../../store/types';
import {MAX_ENTRY_LENGTH} from '../offline/cacheIndexSlice';
import {getCacheKey, readCachedResponse, writeCachedResponse} from '../offline/responseCache';
import {finishSaveSync} from './saveSyncSlice';
import {selectSavedVenueIds} from './selectors';

const MAX_AGE_MS = hoursToMilliseconds(1);

const {getVenue, listSavedVenuePages} = generatedApi.endpoints;

function getPagesKey(userId: string): string {
  return getCacheKey({endpointName: 'listSavedVenuePages', arg: null, userId});
}

export function readSavedVenuePages(userId: string): AppThunk<Promise<VenueResponse[]>> {
  return async dispatch =>
    (await dispatch(readCachedResponse<VenueResponse[]>(getPagesKey(userId)))) ?? [];
}

/** Stores the pages of the most recently saved venues that fit one cache entry. */
export function writeSavedVenuePages(
  userId: string,
  pages: VenueResponse[],
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const pagesById = new Map(pages.map(page => [page.id, page]));
    let jsonLength = '[]'.length;
    const retainedPages = selectSavedVenueIds(getState())
      .flatMap(venueId => pagesById.get(venueId) ?? [])
      .filter(page => {
        jsonLength += JSON.stringify(page).length + ','.length;
        return jsonLength <= MAX_ENTRY_LENGTH;
      });
    return dispatch(writeCachedResponse(getPagesKey(userId), retainedPages, userId));
  };
}

/**
 * Caches the saved venues' pages, with at most one request after each synchronisation.
 * Returns the stop function.
 */
export function watchSavedVenuePages(userId: string): AppThunk<() => void> {
  return (dispatch, getState) => {
    let fetchedVenueIds = new Set<string>();
    let fetchedAt = -Infinity;
    let isStopped = false;
    let lastUpdate = Promise.resolve();

    async function updatePages(): Promise<void> {
      const venueIds = isStopped ? [] : selectSavedVenueIds(getState());
      const [newVenueId, ...otherNewIds] = venueIds.filter(
        venueId => !fetchedVenueIds.has(venueId),
      );
      const isStale = venueIds.length > 0 && Date.now() - fetchedAt > MAX_AGE_MS;
      if (isStale || otherNewIds.length > 0) {
        const {items} = await dispatch(
          listSavedVenuePages.initiate(undefined, UNCACHED_QUERY),
        ).unwrap();
        await dispatch(writeSavedVenuePages(userId, items));
        fetchedAt = Date.now();
      } else if (newVenueId !== undefined) {
        const page = await dispatch(
          getVenue.initiate({venueId: newVenueId}, UNCACHED_QUERY),
        ).unwrap();
        const pages = await dispatch(readSavedVenuePages(userId));
        await dispatch(writeSavedVenuePages(userId, [...pages, page]));
      }
      fetchedVenueIds = new Set(venueIds);
    }

    const unsubscribe = dispatch(
      subscribeToActions(action => {
        if (finishSaveSync.match(action) && action.payload === undefined) {
          // The next synchronisation repeats a failed update.
          lastUpdate = lastUpdate.then(updatePages).catch(() => undefined);
        }
      }),
    );
    return () => {
      isStopped = true;
      unsubscribe();
    };
  };
}
