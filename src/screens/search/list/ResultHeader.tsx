import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {QueryState} from '../../../api/queryState';
import type {ActiveArea} from '../../../features/area/areaSlice';
import {selectCriteria} from '../../../features/search/recentSearchesSlice';
import {selectIsTyping} from '../../../features/search/searchSlice';
import type {SearchResults} from '../../../features/search/useSearchResults';
import {useAppSelector} from '../../../store/hooks';
import {SPACING} from '../../../theme/tokens';
import {FilterChips} from '../filters/FilterChips';
import {RangeSlider} from '../filters/RangeSlider';
import {TruncationNotice} from '../TruncationNotice';
import {HintsCard} from './HintsCard';

export interface ResultHeaderProps {
  area: ActiveArea;
  query: QueryState<SearchResults>;
  onFocusField: () => void;
}

export function ResultHeader({area, query, onFocusField}: ResultHeaderProps): ReactElement {
  const {text} = useAppSelector(selectCriteria);
  const isTyping = useAppSelector(selectIsTyping);
  // The empty and error states have next steps of their own, and need the room.
  const isEmptyOrFailed = query.data ? query.data.venues.length === 0 : query.error !== undefined;
  return (
    <>
      <FilterChips area={area} isCompact={isTyping} />
      {!isTyping && <RangeSlider radiusMiles={area.radiusMiles} />}
      <View style={styles.cards}>
        {text.trim() === '' && !isEmptyOrFailed && <HintsCard onFocusField={onFocusField} />}
        {query.data?.truncation && <TruncationNotice {...query.data.truncation} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: {gap: SPACING.sm},
});
