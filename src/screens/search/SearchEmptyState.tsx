import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {ActiveArea} from '../../features/area/areaSlice';
import {DEFAULT_FILTERS, hasFilters} from '../../features/search/criteria';
import {updateCriteria} from '../../features/search/criteriaSlice';
import {describeEmptySearch} from '../../features/search/describeEmptySearch';
import {useSearchCriteria} from '../../features/search/useSearchCriteria';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {SPACING} from '../../theme/tokens';
import {WiderSearchButton} from './WiderSearchButton';

interface SearchEmptyStateProps {
  area: ActiveArea | null;
  /** One line of text, for use below suggestions. */
  isCompact: boolean;
}

/** The next steps when the filters, the range or a typed name match no venue. */
export function SearchEmptyState({area, isCompact}: SearchEmptyStateProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const criteria = useSearchCriteria();
  const description = describeEmptySearch(area, criteria);
  const actions = (
    <>
      {area && <WiderSearchButton area={area} resultCount={0} />}
      {area && hasFilters(criteria) && (
        <Button
          label="Clear filters"
          variant="secondary"
          onPress={() => dispatch(updateCriteria(DEFAULT_FILTERS))}
        />
      )}
      {criteria.text.trim() === '' ? (
        <Button
          label="Choose another area"
          variant="plain"
          onPress={() => navigation.navigate('AreaPicker')}
        />
      ) : (
        <Button
          label="Clear search"
          variant="plain"
          onPress={() => dispatch(updateCriteria({text: ''}))}
        />
      )}
      <Button
        label="Add a missing venue"
        icon="plus"
        variant="plain"
        onPress={() => navigation.navigate('MissingVenue', {name: criteria.text.trim()})}
      />
    </>
  );
  return isCompact ? (
    <View style={styles.compact}>
      <AppText variant="secondary" color="neutral" style={styles.message}>
        {area === null ? 'Not what you’re looking for?' : description.message}
      </AppText>
      {actions}
    </View>
  ) : (
    <EmptyState icon="map-search-outline" {...description}>
      {actions}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  compact: {gap: SPACING.sm, marginTop: SPACING.lg},
  message: {textAlign: 'center'},
});
