import type {QueryState} from '../../api/queryState';
import {useAppSelector} from '../../store/hooks';
import {useListRefresh} from '../offline/useListRefresh';
import {selectSavedItems} from '../saves/selectors';
import {type EventPage, useEvent} from './eventsApi';

/** Falls back to the saved summary when the page is neither reachable nor cached. */
export function useEventPage(eventId: string): QueryState<EventPage> {
  const query = useEvent(eventId);
  const savedItem = useAppSelector(selectSavedItems).find(item => item.value.id === eventId);
  const savedEvent = savedItem?.kind === 'event' ? savedItem.value : undefined;
  const {data, error} = query;
  const hasStatusChanged =
    data !== undefined && savedEvent !== undefined && data.status !== savedEvent.status;
  useListRefresh(hasStatusChanged || error?.code === 'not_found');
  return data === undefined && error?.isTransient ? {...query, data: savedEvent} : query;
}
