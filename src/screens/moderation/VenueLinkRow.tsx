import type {ReactElement} from 'react';

import type {VenueSummary} from '../../api/generated';
import {useAppNavigation} from '../../navigation/routes';
import {CompactVenueRow} from '../venue/CompactVenueRow';

export function VenueLinkRow({venue}: {venue: VenueSummary}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <CompactVenueRow
      venue={venue}
      onPress={() => navigation.navigate('Venue', {venueId: venue.id})}
    />
  );
}
