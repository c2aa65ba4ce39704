import {useEffect, useState} from 'react';

import type {VenueResponse, VenueSummary} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useAppSelector} from '../../store/hooks';
import {selectOpenedVenue} from './openedVenueSlice';

const FALLBACK_DELAY_MS = 2000;

interface VenuePageQuery extends QueryState<VenueResponse> {
  /** `data` was built from a summary, and its other fields are empty. */
  isPartial: boolean;
}

function buildPartialPage(summary: VenueSummary): VenueResponse {
  return {
    description: '',
    address: '',
    postcode: '',
    website: null,
    photos: summary.cardImageUrl === null ? [] : [summary.cardImageUrl],
    priceNote: null,
    accessibleToilet: 'unknown',
    hearingLoop: 'unknown',
    blueBadgeParking: 'unknown',
    hoursDetails: null,
    upcomingEvents: [],
    features: [],
    updatedAt: '',
    ...summary,
  };
}

/** While `query` is slow or unreachable, serves the list's summary, which has hours and a point. */
export function useSummaryFallback(
  venueId: string,
  query: QueryState<VenueResponse>,
): VenuePageQuery {
  const summary = useAppSelector(state => selectOpenedVenue(state, venueId));
  const [slowVenueId, setSlowVenueId] = useState<string>();
  const hasPage = query.data !== undefined;

  useEffect(() => {
    if (!hasPage) {
      const timeout = setTimeout(() => setSlowVenueId(venueId), FALLBACK_DELAY_MS);
      return () => clearTimeout(timeout);
    }
  }, [hasPage, venueId]);

  const needsFallback = !hasPage && (query.error?.isTransient ?? slowVenueId === venueId);
  return needsFallback && summary !== undefined
    ? {...query, data: buildPartialPage(summary), isPartial: true}
    : {...query, isPartial: false};
}
