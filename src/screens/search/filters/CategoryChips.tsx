import type {ReactElement} from 'react';

import type {VenueType} from '../../../api/generated';
import {Chip} from '../../../components/Chip';
import type {IconName} from '../../../components/Icon';
import {toggleValue, VENUE_TYPES} from '../../../features/search/criteria';
import {selectCriteria, updateCriteria} from '../../../features/search/criteriaSlice';
import {SUBJECT_LABELS, VENUE_TYPE_LABELS} from '../../../features/venues/labels';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';

const TYPE_ICONS: Record<VenueType, IconName> = {
  museum: 'bank-outline',
  gallery: 'palette-outline',
  historicHouse: 'castle',
  other: 'shape-outline',
};

/** The selected subjects, which a press removes, and a toggle for each venue type. */
export function CategoryChips(): ReactElement {
  const dispatch = useAppDispatch();
  const subjects = useAppSelector(state => selectCriteria(state).subjects);
  const types = useAppSelector(state => selectCriteria(state).types);
  return (
    <>
      {subjects.map(subject => (
        <Chip
          key={subject}
          isSelected
          label={SUBJECT_LABELS[subject]}
          accessibilityLabel={`Remove ${SUBJECT_LABELS[subject]} filter`}
          trailingIcon="close"
          onPress={() => dispatch(updateCriteria({subjects: toggleValue(subjects, subject)}))}
        />
      ))}
      {VENUE_TYPES.map(type => (
        <Chip
          key={type}
          role="checkbox"
          isSelected={types.includes(type)}
          icon={types.includes(type) ? 'check' : TYPE_ICONS[type]}
          label={VENUE_TYPE_LABELS[type]}
          onPress={() => dispatch(updateCriteria({types: toggleValue(types, type)}))}
        />
      ))}
    </>
  );
}
