import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {QueryState} from '../../../api/queryState';
import {ErrorState} from '../../../components/ErrorState';
import type {ActiveArea} from '../../../features/area/areaSlice';
import {countMatches, listBestMatches} from '../../../features/search/matchVenues';
import type {SearchResults} from '../../../features/search/useSearchResults';
import type {Suggestions} from '../../../features/search/useSuggestions';
import {SPACING} from '../../../theme/tokens';
import {WiderSearchButton} from '../WiderSearchButton';
import {NoMatches} from './NoMatches';
import {ResultSkeleton} from './ResultSkeleton';
import {OtherSuggestions} from './SuggestionLists';

/** A footer is not virtualised, so below a longer list it would render unseen on each keystroke. */
const MAX_RESULT_COUNT_WITH_SUGGESTIONS = 30;

interface ResultFooterProps {
  area: ActiveArea;
  query: QueryState<SearchResults>;
  suggestions: Suggestions;
}

/** Also holds the loading, error and empty states: `QueryView` would unmount the slider mid-drag. */
export function ResultFooter({area, query, suggestions}: ResultFooterProps): ReactElement {
  const {data, error, refetch} = query;
  const venues = data ? listBestMatches(data) : [];
  return (
    <>
      {data && countMatches(data) > 0 && !suggestions.isPending && (
        <View style={styles.widerRange}>
          <WiderSearchButton area={area} resultCount={data.venues.length} />
        </View>
      )}
      {venues.length <= MAX_RESULT_COUNT_WITH_SUGGESTIONS && (
        <OtherSuggestions suggestions={suggestions} listedVenues={venues} />
      )}
      {data && countMatches(data) === 0 && <NoMatches area={area} suggestions={suggestions} />}
      {!data &&
        (error ? <ErrorState error={error} onRetry={refetch} /> : <ResultSkeleton rowCount={5} />)}
    </>
  );
}

const styles = StyleSheet.create({
  widerRange: {marginTop: SPACING.xxs},
});
