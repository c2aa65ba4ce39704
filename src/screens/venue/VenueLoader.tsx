import type {ReactElement} from 'react';

import type {VenueResponse} from '../../api/generated';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useVenue} from '../../features/venues/venuesApi';

interface VenueLoaderProps {
  title: string;
  venueId: string;
  /** Renders the whole screen, including its header. */
  children: (venue: VenueResponse) => ReactElement;
}

export function VenueLoader({title, venueId, children}: VenueLoaderProps): ReactElement {
  const query = useVenue(venueId);
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen>
      <StackHeader title={title} />
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
