import type {ReactElement} from 'react';

import type {AreaCreate} from '../../api/generated';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import type {AccessibilityActionProps} from '../../components/Touchable';
import {setActiveArea} from '../../features/area/areaSlice';
import {formatRadiusMiles} from '../../features/area/distance';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';

export function SavedAreaRow({
  area,
  ...accessibilityProps
}: AccessibilityActionProps & {area: AreaCreate}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  function showArea(): void {
    dispatch(setActiveArea(area));
    navigation.navigate('Tabs', {screen: 'Discover'});
  }

  return (
    <Card>
      <ListRow
        icon="map-marker-radius-outline"
        title={area.label}
        subtitle={`Within ${formatRadiusMiles(area.radiusMiles)}`}
        onPress={showArea}
        {...accessibilityProps}
      />
    </Card>
  );
}
