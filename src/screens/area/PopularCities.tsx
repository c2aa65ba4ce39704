import type {ComponentProps, ReactElement} from 'react';

import {MAJOR_CITIES} from '../../features/places/majorCities';
import {PlaceList} from './PlaceList';

export function PopularCities({
  onSelect,
}: Pick<ComponentProps<typeof PlaceList>, 'onSelect'>): ReactElement {
  return <PlaceList title="Popular cities" places={MAJOR_CITIES} onSelect={onSelect} />;
}
