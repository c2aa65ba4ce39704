import {type ReactElement, useState} from 'react';

import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {OptionSheet} from '../../components/OptionSheet';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {SwitchRow} from '../../components/SwitchRow';
import type {ActiveArea} from '../../features/area/areaSlice';
import {formatRadiusMiles} from '../../features/area/distance';
import {useAreaSaveToggle} from '../../features/saves/useAreaSaveToggle';

const RADIUS_OPTIONS = [1, 2, 5, 10, 20, 50].map(miles => ({
  value: miles,
  label: formatRadiusMiles(miles),
}));

export function CurrentAreaSection({area}: {area: ActiveArea}): ReactElement {
  const {isSaved, radiusMiles, toggleSave, changeRadius} = useAreaSaveToggle(area);
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);
  return (
    <>
      <SeparatorLabel label="Current area" />
      <ListGroup>
        <SwitchRow
          icon="map-marker-radius-outline"
          title="Save area"
          subtitle={`Hear about events near ${area.label}`}
          value={isSaved}
          onValueChange={toggleSave}
        />
        <ListRow
          icon="radius-outline"
          title="Range"
          subtitle={`Within ${formatRadiusMiles(radiusMiles)}`}
          onPress={() => setIsChoosingRadius(true)}
        />
      </ListGroup>
      <OptionSheet
        title={`Range around ${area.label}`}
        options={RADIUS_OPTIONS}
        selectedValue={radiusMiles}
        isVisible={isChoosingRadius}
        onSelect={changeRadius}
        onClose={() => setIsChoosingRadius(false)}
      />
    </>
  );
}
