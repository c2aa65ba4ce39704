import {useMemo} from 'react';

import type {QueryState} from '../../api/queryState';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../offline/watchDeviceState';
import {useUkNow} from '../time/useUkNow';
import type {SavedItem} from './savedItem';
import {refreshSaves} from './saveSyncSlice';
import {selectSavedItems} from './selectors';

function hasEnded(item: SavedItem, today: string): boolean {
  return item.kind === 'event' && item.value.endDate < today;
}

export function useSavedItems(kind: SavedItem['kind']): QueryState<SavedItem[]> {
  const dispatch = useAppDispatch();
  const allItems = useAppSelector(selectSavedItems);
  const isLoaded = useAppSelector(state => state.confirmedSaves.isLoaded);
  const error = useAppSelector(state => state.saveSync.error);
  const isConnected = useAppSelector(selectIsConnected);
  const today = useUkNow().date;
  const items = useMemo(
    () => allItems.filter(item => item.kind === kind && !hasEnded(item, today)),
    [allItems, kind, today],
  );
  return {
    data: isLoaded || items.length > 0 ? items : undefined,
    error,
    isOffline: !isConnected || error?.isTransient === true,
    refetch: () => dispatch(refreshSaves()),
  };
}
