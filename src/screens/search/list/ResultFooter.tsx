import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {QueryState} from '../../../api/queryState';
import {ErrorState} from '../../../components/ErrorState';
import type {ActiveArea} from '../../../features/area/areaSlice';
import type {SearchResults} from '../../../features/search/useSearchResults';
import type {Suggestions} from '../../../features/search/useSuggestions';
import {SPACING} from '../../../theme/tokens';
import {WiderSearchButton} from '../WiderSearchButton';
import {NoMatches} from './NoMatches';
import {ResultSkeleton} from './ResultSkeleton';
import {OtherSuggestions} from './SuggestionLists';

interface ResultFooterProps {
  area: ActiveArea;
  query: QueryState<SearchResults>;
  suggestions: Suggestions;
}

/** Also holds the loading, error and empty states: `QueryView` would unmount the slider mid-drag. */
export function ResultFooter({area, query, suggestions}: ResultFooterProps): ReactElement {
  const {data, error, refetch} = query;
  const venues = data?.venues ?? [];
  return (
    <>
      {venues.length > 0 && !suggestions.isPending && (
        <View style={styles.widerRange}>
          <WiderSearchButton area={area} resultCount={venues.length} />
        </View>
      )}
      <OtherSuggestions suggestions={suggestions} listedVenues={venues} />
      {data && venues.length === 0 && <NoMatches area={area} suggestions={suggestions} />}
      {!data &&
        (error ? <ErrorState error={error} onRetry={refetch} /> : <ResultSkeleton rowCount={5} />)}
    </>
  );
}

const styles = StyleSheet.create({
  widerRange: {marginTop: SPACING.xxs},
});
