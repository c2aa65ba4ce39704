import type {EventSummary, ListLatestEventsApiArg, VenueSummary} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useAreaEvents, useLatestEvents} from '../events/eventsApi';
import {filterUnexpired} from '../events/schedule';
import {useDebouncedValue} from '../time/useDebouncedValue';
import {useUkNow} from '../time/useUkNow';
import {useVenueSearch} from '../venues/venuesApi';

const EVENTS_TIMEOUT_MS = 500;

export interface DiscoverContent {
  venues: VenueSummary[];
  latestEvents: EventSummary[];
  areaEvents: EventSummary[];
}

/**
 * Joins Discover's queries. The venues wait up to `EVENTS_TIMEOUT_MS` for the events above them,
 * so that the page is laid out once. Loading the area's events also caches What's on.
 */
export function useDiscoverContent(range: ListLatestEventsApiArg): QueryState<DiscoverContent> {
  const today = useUkNow().date;
  const venueQuery = useVenueSearch(range);
  const latestQuery = useLatestEvents(range);
  const areaQuery = useAreaEvents(range);

  const eventQueries = [latestQuery, areaQuery];
  const isAwaitingEvents =
    venueQuery.data !== undefined && eventQueries.some(({data, error}) => !data && !error);
  const hasTimedOut = useDebouncedValue(isAwaitingEvents, EVENTS_TIMEOUT_MS);
  const content = venueQuery.data && {
    venues: venueQuery.data.items,
    latestEvents: filterUnexpired(latestQuery.data?.items ?? [], today),
    areaEvents: filterUnexpired(areaQuery.data?.items ?? [], today),
  };
  const isLoading = isAwaitingEvents && !hasTimedOut;

  return {
    data: isLoading ? undefined : content,
    error: isLoading ? undefined : venueQuery.error,
    isOffline: venueQuery.isOffline,
    refetch: () => Promise.all([venueQuery, ...eventQueries].map(query => query.refetch())),
  };
}
