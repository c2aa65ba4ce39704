import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {ActiveArea} from '../../features/area/areaSlice';
import {DEFAULT_FILTERS, hasFilters} from '../../features/search/criteria';
import {updateCriteria} from '../../features/search/criteriaSlice';
import {describeEmptySearch} from '../../features/search/describeEmptySearch';
import {useSearchCriteria} from '../../features/search/useSearchCriteria';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {WiderSearchButton} from './WiderSearchButton';

/** The next steps when the filters, the range or a typed name match no venue. */
export function SearchEmptyState({area}: {area: ActiveArea | null}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const criteria = useSearchCriteria();
  return (
    <EmptyState icon="map-search-outline" {...describeEmptySearch(area, criteria)}>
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
    </EmptyState>
  );
}
