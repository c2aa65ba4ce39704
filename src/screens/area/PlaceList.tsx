import type {ReactElement} from 'react';

import type {PlaceKind, PlaceResponse} from '../../api/generated';
import type {IconName} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SeparatorLabel} from '../../components/SeparatorLabel';

const PLACE_ICONS: Record<PlaceKind, IconName> = {
  place: 'map-marker-outline',
  landmark: 'map-marker-star-outline',
  postcode: 'mailbox-outline',
  district: 'mailbox-outline',
};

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
            icon={PLACE_ICONS[place.kind]}
            title={place.label}
            subtitle={place.region}
            onPress={() => onSelect(place)}
          />
        ))}
      </ListGroup>
    </>
  );
}
