import {useState} from 'react';

import type {VenueSummary} from '../../api/generated';
import {useAppSelector} from '../../store/hooks';
import {filterRecentViews, selectVenueViews, type VenueView} from '../venues/viewedVenuesSlice';

function listSuggestionCandidates(
  venues: readonly VenueSummary[],
  views: readonly VenueView[],
  timestamp: number,
): VenueSummary[] {
  const viewedIds = new Set(filterRecentViews(views, timestamp).map(view => view.venueId));
  return venues.filter(
    venue =>
      !viewedIds.has(venue.id) && !venue.isClosedForSeason && (venue.verified || !venue.isShop),
  );
}

interface SomewhereDifferent {
  venue: VenueSummary | undefined;
  /** Undefined when there is no other candidate. */
  pickAnotherVenue: (() => void) | undefined;
}

/** Picks a random venue that the user has not viewed in the last 30 days. */
export function useSomewhereDifferent(venues: readonly VenueSummary[]): SomewhereDifferent {
  const views = useAppSelector(selectVenueViews);
  const [mountedAt] = useState(Date.now);
  const [randomIndex, setRandomIndex] = useState(() => Math.floor(Math.random() * 1_000_000));
  const candidates = listSuggestionCandidates(venues, views, mountedAt);

  function pickAnotherVenue(): void {
    const step = 1 + Math.floor(Math.random() * (candidates.length - 1));
    setRandomIndex(randomIndex + step);
  }

  return {
    venue: candidates[randomIndex % candidates.length],
    pickAnotherVenue: candidates.length > 1 ? pickAnotherVenue : undefined,
  };
}
