import {memo, type ReactElement} from 'react';

import type {VenueSummary} from '../../api/generated';
import {getOpenStatus, getStatusOnDate} from '../../features/hours/openStatus';
import {useUkNow} from '../../features/time/useUkNow';
import {useAppNavigation} from '../../navigation/routes';
import {VenueRow} from './VenueRow';

interface VenueListItemProps {
  venue: VenueSummary;
  /** Shows the hours of this date in place of the current status. */
  visitDate?: string | null;
}

/** A `VenueRow` that keeps its status current and opens the Venue page. */
export const VenueListItem = memo(function VenueListItem({
  venue,
  visitDate,
}: VenueListItemProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useUkNow();
  return (
    <VenueRow
      venue={venue}
      status={visitDate ? getStatusOnDate(venue, visitDate) : getOpenStatus(venue, now)}
      onPress={() => navigation.navigate('Venue', {venueId: venue.id})}
    />
  );
});
