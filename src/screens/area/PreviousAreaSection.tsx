import type {ReactElement} from 'react';

import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {type ActiveArea, selectPreviousArea} from '../../features/area/areaSlice';
import {formatRadiusMiles} from '../../features/area/distance';
import {useAppSelector} from '../../store/hooks';

export function PreviousAreaSection({
  onSelect,
}: {
  onSelect: (area: ActiveArea) => void;
}): ReactElement | null {
  const area = useAppSelector(selectPreviousArea);
  if (!area) {
    return null;
  }
  return (
    <>
      <SeparatorLabel label="Previous area" />
      <ListGroup>
        <ListRow
          icon="history"
          title={area.label}
          subtitle={`Within ${formatRadiusMiles(area.radiusMiles)}`}
          onPress={() => onSelect(area)}
        />
      </ListGroup>
    </>
  );
}
