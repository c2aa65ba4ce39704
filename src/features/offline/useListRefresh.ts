import {useEffect} from 'react';

import {baseApi} from '../../api/baseApi';
import {useAppDispatch} from '../../store/hooks';
import {requestSaveRefresh} from '../saves/saveSyncSlice';

/** Refetches every list once a page shows that its venue or event was hidden, merged or cancelled. */
export function useListRefresh(areListsStale: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (areListsStale) {
      dispatch(baseApi.util.invalidateTags(['Event', 'Feed', 'Venue']));
      dispatch(requestSaveRefresh());
    }
  }, [areListsStale, dispatch]);
}
