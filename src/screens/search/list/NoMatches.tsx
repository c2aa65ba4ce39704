import type {ReactElement} from 'react';

import {ErrorState} from '../../../components/ErrorState';
import type {ActiveArea} from '../../../features/area/areaSlice';
import type {Suggestions} from '../../../features/search/useSuggestions';
import {PopularCities} from '../../area/PopularCities';
import {SearchEmptyState} from '../SearchEmptyState';
import {useSearchActions} from '../useSearchActions';
import {ResultSkeleton} from './ResultSkeleton';

interface NoMatchesProps {
  area: ActiveArea | null;
  suggestions: Suggestions;
}

/** The empty state, once the text is known not to name a place, a subject or a filter. */
export function NoMatches({area, suggestions}: NoMatchesProps): ReactElement | null {
  const {choosePlace} = useSearchActions();
  if (suggestions.isOutsideUk) {
    return <PopularCities onSelect={choosePlace} />;
  }
  const {filter, namedPlaces, venueLandmarks, subjects} = suggestions;
  if (filter || namedPlaces.length + venueLandmarks.length + subjects.length > 0) {
    return null;
  }
  if (suggestions.error) {
    return <ErrorState error={suggestions.error} onRetry={suggestions.refetch} />;
  }
  return suggestions.isPending ? (
    <ResultSkeleton rowCount={2} />
  ) : (
    <SearchEmptyState area={area} isCompact={suggestions.venues.length > 0} />
  );
}
