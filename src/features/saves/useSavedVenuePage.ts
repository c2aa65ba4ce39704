import {useEffect, useState} from 'react';

import type {VenueResponse} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectCurrentUserId} from '../session/sessionSlice';
import {readSavedVenuePages, writeSavedVenuePages} from './savedVenuePages';
import {selectSavedVenueIds} from './selectors';

/** Serves a saved venue's prefetched page where `query` has none, or has an older one. */
export function useSavedVenuePage(
  venueId: string,
  query: QueryState<VenueResponse>,
): QueryState<VenueResponse> {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectCurrentUserId);
  const isSaved = useAppSelector(state => selectSavedVenueIds(state).includes(venueId));
  const [stored, setStored] = useState<{venueId: string; page?: VenueResponse}>();
  const isRefused = query.error?.isTransient === false;

  useEffect(() => {
    if (userId === null || !isSaved) {
      return;
    }
    dispatch(readSavedVenuePages(userId)).then(pages => {
      setStored({venueId, page: isRefused ? undefined : pages.find(({id}) => id === venueId)});
      if (isRefused) {
        const otherPages = pages.filter(({id}) => id !== venueId);
        dispatch(writeSavedVenuePages(userId, otherPages));
      }
    });
  }, [dispatch, isRefused, isSaved, userId, venueId]);

  if (isRefused) {
    return query;
  }
  if (stored?.venueId !== venueId) {
    // Offline, the request fails before storage answers; its error waits for that answer.
    return isSaved ? {...query, error: undefined} : query;
  }
  const {page} = stored;
  const isNewer = page && page.intervalsStartDate > (query.data?.intervalsStartDate ?? '');
  return isNewer ? {...query, data: page} : query;
}
