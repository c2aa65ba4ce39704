import {memo, type ReactElement, useState} from 'react';

import {Chip} from '../../../components/Chip';
import {HorizontalList} from '../../../components/HorizontalList';
import type {ActiveArea} from '../../../features/area/areaSlice';
import {formatRadiusMiles} from '../../../features/area/distance';
import {countSheetFilters} from '../../../features/search/criteria';
import {selectCriteria} from '../../../features/search/criteriaSlice';
import {useAppNavigation} from '../../../navigation/routes';
import {useAppSelector} from '../../../store/hooks';
import {SPACING} from '../../../theme/tokens';
import {CategoryChips} from './CategoryChips';
import {FilterSheet} from './FilterSheet';
import {SortChip} from './SortChip';
import {WhenChip} from './WhenChip';

interface FilterChipsProps {
  area: ActiveArea;
  /** One row, without the sort order: for the map, and for the list above a keyboard. */
  isCompact: boolean;
}

export const FilterChips = memo(function FilterChips({
  area,
  isCompact,
}: FilterChipsProps): ReactElement {
  const navigation = useAppNavigation();
  const filterCount = useAppSelector(state => countSheetFilters(selectCriteria(state)));
  // The sheet closes the keyboard, which changes `isCompact` and remounts `attributeChips`.
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const attributeChips = (
    <>
      <Chip
        icon="tune-variant"
        label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
        isSelected={filterCount > 0}
        onPress={() => setIsSheetVisible(true)}
      />
      <CategoryChips />
    </>
  );
  return (
    <>
      <HorizontalList gap={SPACING.sm}>
        <Chip
          isSelected
          icon="map-marker"
          label={`${area.label} · ${area.radiusMiles} mi`}
          accessibilityLabel={`Area: ${area.label}, ${formatRadiusMiles(area.radiusMiles)}`}
          onPress={() => navigation.navigate('AreaPicker')}
        />
        <WhenChip />
        {isCompact ? attributeChips : <SortChip />}
      </HorizontalList>
      {!isCompact && <HorizontalList gap={SPACING.sm}>{attributeChips}</HorizontalList>}
      <FilterSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
});
