import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';

import type {VenueSearchResponse, VenueSummary} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {type ActiveArea, getRangeParameters} from '../area/areaSlice';
import {listCoveredDates} from '../hours/weekHours';
import {useDebouncedValue} from '../time/useDebouncedValue';
import {useUkNow} from '../time/useUkNow';
import type {RangeSearch} from '../venues/useWiderRange';
import {useVenueSearch} from '../venues/venuesApi';
import {buildAttributeSearch, type SearchCriteria} from './criteria';
import {matchVenues, type VenueMatches} from './matchVenues';

export interface Truncation {
  returnedCount: number;
  totalCount: number;
}

export interface SearchResults extends VenueMatches {
  /** Set when the server returned only the nearest venues. */
  truncation: Truncation | null;
}

function isTruncated(response: VenueSearchResponse | undefined): boolean {
  return response !== undefined && response.totalCount > response.items.length;
}

function lacksHoursOn(response: VenueSearchResponse | undefined, date: string): boolean {
  const venue = response?.items[0];
  return venue !== undefined && !listCoveredDates(venue).includes(date);
}

/** The server's filters leave out a venue whose value is not known. */
function canBeUnconfirmed(venue: VenueSummary, criteria: SearchCriteria): boolean {
  return (
    (criteria.stepFree && venue.stepFree === 'unknown') ||
    (criteria.freeAdmission && venue.admission === 'unknown') ||
    (criteria.visitDate !== null && !venue.hasOpeningHours)
  );
}

/** The server's parameters for every filter but the hours, with the text debounced. */
function useAttributeSearch(area: ActiveArea, criteria: SearchCriteria): RangeSearch {
  return buildAttributeSearch(area, {...criteria, text: useDebouncedValue(criteria.text)});
}

/**
 * Filters the response that Discover also uses, so that most filters apply at once, work offline
 * and follow the clock. The server filters only what that response cannot answer: a date beyond its
 * week of hours, or a range with more venues than one response holds.
 */
export function useSearchResults(
  area: ActiveArea,
  criteria: SearchCriteria,
): QueryState<SearchResults> {
  const now = useUkNow();
  const {visitDate} = criteria;
  const attributeSearch = useAttributeSearch(area, criteria);
  const rangeSearch = getRangeParameters(area);

  const rangeQuery = useVenueSearch(rangeSearch);
  const isRangeTruncated = isTruncated(rangeQuery.data);
  const attributeQuery = useVenueSearch(isRangeTruncated ? attributeSearch : skipToken);
  const undatedSearch = isRangeTruncated ? attributeSearch : rangeSearch;
  const undatedQuery = isRangeTruncated ? attributeQuery : rangeQuery;

  const needsDate = visitDate !== null && lacksHoursOn(undatedQuery.data, visitDate);
  const datedQuery = useVenueSearch(
    needsDate ? {...undatedSearch, openDate: visitDate} : skipToken,
  );
  const query = needsDate ? datedQuery : undatedQuery;

  const data = useMemo(() => {
    if (query.data === undefined) {
      return undefined;
    }
    const {items: returnedVenues, totalCount} = query.data;
    const returnedIds = new Set(returnedVenues.map(venue => venue.id));
    const omittedVenues = (rangeQuery.data?.items ?? []).filter(
      venue => !returnedIds.has(venue.id) && canBeUnconfirmed(venue, criteria),
    );
    return {
      ...matchVenues([...returnedVenues, ...omittedVenues], criteria, now),
      truncation: isTruncated(query.data)
        ? {returnedCount: returnedVenues.length, totalCount}
        : null,
    };
  }, [criteria, now, query.data, rangeQuery.data]);

  return {...query, data};
}
