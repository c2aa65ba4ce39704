import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {QueryState} from '../../../api/queryState';
import {useIsKeyboardVisible} from '../../../components/useIsKeyboardVisible';
import type {ActiveArea} from '../../../features/area/areaSlice';
import {selectCriteria} from '../../../features/search/criteriaSlice';
import {countMatches} from '../../../features/search/matchVenues';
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
  const hasText = useAppSelector(selectCriteria).text.trim() !== '';
  const isTyping = useIsKeyboardVisible() && hasText;
  // The empty and error states have next steps of their own, and need the room.
  const isEmptyOrFailed = query.data ? countMatches(query.data) === 0 : query.error !== undefined;
  return (
    <>
      <FilterChips area={area} isCompact={isTyping} />
      {!isTyping && <RangeSlider radiusMiles={area.radiusMiles} />}
      <View style={styles.cards}>
        {!hasText && !isEmptyOrFailed && <HintsCard onFocusField={onFocusField} />}
        {query.data?.truncation && <TruncationNotice {...query.data.truncation} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: {gap: SPACING.sm},
});
