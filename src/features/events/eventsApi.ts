import type {SkipToken} from '@reduxjs/toolkit/query';

import {
  type AreaEventList,
  type EventResponse,
  type EventSummary,
  type EventSummaryList,
  generatedApi,
  type ListAreaEventsApiArg,
  type ListLatestEventsApiArg,
} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useCachedQueryState} from '../offline/useCachedQueryState';

/** Offline, an event that was never opened has only its summary's fields. */
export type EventPage = EventSummary & Partial<EventResponse>;

const eventsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getEvent: {providesTags: ['Event']},
    listAreaEvents: {providesTags: ['Event']},
    listLatestEvents: {providesTags: ['Event']},
    listOrganiserEvents: {providesTags: ['Event']},
  },
});

export function useEvent(eventId: string): QueryState<EventResponse> {
  const arg = {eventId};
  return useCachedQueryState(eventsApi.useGetEventQuery(arg), {endpointName: 'getEvent', arg});
}

export function useAreaEvents(arg: ListAreaEventsApiArg | SkipToken): QueryState<AreaEventList> {
  const result = eventsApi.useListAreaEventsQuery(arg);
  return useCachedQueryState(result, {endpointName: 'listAreaEvents', arg});
}

export function useLatestEvents(arg: ListLatestEventsApiArg): QueryState<EventSummaryList> {
  const result = eventsApi.useListLatestEventsQuery(arg);
  return useCachedQueryState(result, {endpointName: 'listLatestEvents', arg});
}

export function useOrganiserEvents(organiserId: string): QueryState<EventSummaryList> {
  const arg = {organiserId};
  const result = eventsApi.useListOrganiserEventsQuery(arg);
  return useCachedQueryState(result, {endpointName: 'listOrganiserEvents', arg});
}
