import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {selectActiveArea} from '../../features/area/areaSlice';
import {useAppSelector} from '../../store/hooks';
import {AreaPrompt} from '../area/AreaPrompt';
import {AreaButton} from './AreaButton';
import {DiscoverList} from './DiscoverList';

export function DiscoverScreen(): ReactElement {
  const area = useAppSelector(selectActiveArea);
  if (area === null) {
    return (
      <Screen>
        <AreaPrompt />
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader title="Discover" overline={<AreaButton area={area} />} />
      <DiscoverList key={`${area.lat},${area.lng}`} area={area} />
    </Screen>
  );
}
