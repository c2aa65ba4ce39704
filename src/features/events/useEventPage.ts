import {skipToken} from '@reduxjs/toolkit/query';

import type {QueryState} from '../../api/queryState';
import {useAppSelector} from '../../store/hooks';
import {getRangeParameters, selectActiveArea} from '../area/areaSlice';
import {useListRefresh} from '../offline/useListRefresh';
import {selectSavedItems} from '../saves/selectors';
import {type EventPage, useAreaEvents, useEvent} from './eventsApi';

/** Falls back to a saved or listed summary when the page is neither reachable nor cached. */
export function useEventPage(eventId: string): QueryState<EventPage> {
  const query = useEvent(eventId);
  const savedItem = useAppSelector(selectSavedItems).find(item => item.value.id === eventId);
  const savedEvent = savedItem?.kind === 'event' ? savedItem.value : undefined;
  const {data, error} = query;
  const hasStatusChanged =
    data !== undefined && savedEvent !== undefined && data.status !== savedEvent.status;
  useListRefresh(hasStatusChanged || error?.code === 'not_found');

  const needsFallback = data === undefined && error?.isTransient;
  const area = useAppSelector(selectActiveArea);
  const areaQuery = useAreaEvents(needsFallback && area ? getRangeParameters(area) : skipToken);
  const listedEvent = areaQuery.data?.items.find(event => event.id === eventId);
  return needsFallback ? {...query, data: savedEvent ?? listedEvent} : query;
}
