import type {QueryState} from '../../api/queryState';
import {useAppSelector} from '../../store/hooks';
import {selectSavedItems} from '../saves/selectors';
import {type EventPage, useEvent} from './eventsApi';

/** Falls back to the saved summary when the page is neither reachable nor cached. */
export function useEventPage(eventId: string): QueryState<EventPage> {
  const query = useEvent(eventId);
  const savedItem = useAppSelector(selectSavedItems).find(item => item.value.id === eventId);
  const isUnavailable = query.data === undefined && query.error?.isTransient === true;
  return isUnavailable && savedItem?.kind === 'event' ? {...query, data: savedItem.value} : query;
}
