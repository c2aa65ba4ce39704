import {generatedApi, type VenueHoursResponse} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useQueryState} from '../offline/useQueryState';

const hoursApi = generatedApi.enhanceEndpoints({
  // A form reads its initial values once, so a cached response would revert later edits.
  endpoints: {getVenueHours: {keepUnusedDataFor: 0}},
});

export function useVenueHours(venueId: string): QueryState<VenueHoursResponse> {
  return useQueryState(hoursApi.useGetVenueHoursQuery({venueId}));
}
