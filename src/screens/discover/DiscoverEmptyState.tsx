import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {type ActiveArea, getRangeParameters} from '../../features/area/areaSlice';
import {formatRadiusMiles} from '../../features/area/distance';
import {useAppNavigation} from '../../navigation/routes';
import {WiderRangeButton} from '../venue/WiderRangeButton';

export function DiscoverEmptyState({area}: {area: ActiveArea}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="map-search-outline"
      title="Nothing this close"
      message={`We don’t list any museums or galleries within ${formatRadiusMiles(area.radiusMiles)} of here.`}>
      <WiderRangeButton search={getRangeParameters(area)} resultCount={0} />
      <Button
        label="Choose another area"
        variant="plain"
        onPress={() => navigation.navigate('AreaPicker')}
      />
    </EmptyState>
  );
}
