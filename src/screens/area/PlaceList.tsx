import type {ReactElement} from 'react';

import type {PlaceResponse} from '../../api/generated';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SeparatorLabel} from '../../components/SeparatorLabel';

interface PlaceListProps {
  title: string;
  places: readonly PlaceResponse[];
  onSelect: (place: PlaceResponse) => void;
}

export function PlaceList({title, places, onSelect}: PlaceListProps): ReactElement | null {
  if (places.length === 0) {
    return null;
  }
  return (
    <>
      <SeparatorLabel label={title} />
      <ListGroup>
        {places.map(place => (
          <ListRow
            key={`${place.label},${place.lat},${place.lng}`}
            icon={place.kind === 'place' ? 'map-marker-outline' : 'mailbox-outline'}
            title={place.label}
            subtitle={place.region}
            onPress={() => onSelect(place)}
          />
        ))}
      </ListGroup>
    </>
  );
}
