import {useEffect} from 'react';

import type {VenueResponse} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useAppDispatch} from '../../store/hooks';
import {useListRefresh} from '../offline/useListRefresh';
import {useVenue} from './venuesApi';
import {recordVenueView} from './viewedVenuesSlice';

/** Loads a venue and records the view. The id of a merged venue loads the surviving venue. */
export function useVenuePage(venueId: string): QueryState<VenueResponse> {
  const dispatch = useAppDispatch();
  const query = useVenue(venueId);
  const loadedId = query.data?.id;
  const isMerged = loadedId !== undefined && loadedId !== venueId;
  useListRefresh(isMerged || query.error?.code === 'not_found');

  useEffect(() => {
    if (loadedId !== undefined) {
      dispatch(recordVenueView({venueId: loadedId, viewedAt: Date.now()}));
    }
  }, [dispatch, loadedId]);

  return query;
}
