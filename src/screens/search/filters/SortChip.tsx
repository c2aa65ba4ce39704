import {type ReactElement, useState} from 'react';

import type {VenueSort} from '../../../api/generated';
import {Chip} from '../../../components/Chip';
import {type Option, OptionSheet} from '../../../components/OptionSheet';
import {selectCriteria, updateCriteria} from '../../../features/search/criteriaSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';

const SORT_OPTIONS: Record<VenueSort, Option<VenueSort>> = {
  distance: {
    value: 'distance',
    label: 'Distance',
    description: 'Nearest first',
    icon: 'map-marker-distance',
  },
  name: {value: 'name', label: 'Name', description: 'A to Z', icon: 'sort-alphabetical-variant'},
};

export function SortChip(): ReactElement {
  const dispatch = useAppDispatch();
  const sort = useAppSelector(state => selectCriteria(state).sort);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {label} = SORT_OPTIONS[sort];
  return (
    <>
      <Chip
        icon="swap-vertical"
        label={label}
        accessibilityLabel={`Sort by: ${label}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title="Sort by"
        options={Object.values(SORT_OPTIONS)}
        selectedValue={sort}
        isVisible={isSheetVisible}
        onSelect={value => dispatch(updateCriteria({sort: value}))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
