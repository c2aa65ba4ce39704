import type {ReactElement} from 'react';

import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import type {ActiveArea} from '../../features/area/areaSlice';
import {formatRadiusMiles} from '../../features/area/distance';
import {selectSavedAreas} from '../../features/saves/selectors';
import {useAppSelector} from '../../store/hooks';

export function SavedAreasSection({
  onSelect,
}: {
  onSelect: (area: ActiveArea) => void;
}): ReactElement | null {
  const areas = useAppSelector(selectSavedAreas);
  if (areas.length === 0) {
    return null;
  }
  return (
    <>
      <SeparatorLabel label="Saved areas" />
      <ListGroup>
        {areas.map(area => (
          <ListRow
            key={area.id}
            icon="heart-outline"
            title={area.label}
            subtitle={`Within ${formatRadiusMiles(area.radiusMiles)}`}
            onPress={() => onSelect(area)}
          />
        ))}
      </ListGroup>
    </>
  );
}
