import type {ReactElement} from 'react';

import type {IconName} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import type {ActiveArea} from '../../features/area/areaSlice';
import {formatRadiusMiles} from '../../features/area/distance';

interface AreaListProps {
  title: string;
  icon: IconName;
  areas: readonly ActiveArea[];
  onSelect: (area: ActiveArea) => void;
}

export function AreaList({title, icon, areas, onSelect}: AreaListProps): ReactElement | null {
  if (areas.length === 0) {
    return null;
  }
  return (
    <>
      <SeparatorLabel label={title} />
      <ListGroup>
        {areas.map(area => (
          <ListRow
            key={`${area.label},${area.lat},${area.lng}`}
            icon={icon}
            title={area.label}
            subtitle={`Within ${formatRadiusMiles(area.radiusMiles)}`}
            onPress={() => onSelect(area)}
          />
        ))}
      </ListGroup>
    </>
  );
}
