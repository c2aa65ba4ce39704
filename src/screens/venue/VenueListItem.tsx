import {memo, type ReactElement} from 'react';

import type {VenueSummary} from '../../api/generated';
import type {AccessibilityActionProps} from '../../components/Touchable';
import {getOpenStatus, getStatusOnDate} from '../../features/hours/openStatus';
import {useUkNow} from '../../features/time/useUkNow';
import {HeartButton} from '../saved/HeartButton';
import {useOpenVenue} from './useOpenVenue';
import {VenueRow} from './VenueRow';

interface VenueListItemProps extends AccessibilityActionProps {
  venue: VenueSummary;
  /** Shows the hours of this date in place of the current status. */
  visitDate?: string | null;
}

/** A `VenueRow` with a heart, which keeps its status current and opens the Venue page. */
export const VenueListItem = memo(function VenueListItem({
  venue,
  visitDate,
  ...accessibilityProps
}: VenueListItemProps): ReactElement {
  const openVenue = useOpenVenue();
  const now = useUkNow();
  return (
    <VenueRow
      venue={venue}
      status={visitDate ? getStatusOnDate(venue, visitDate) : getOpenStatus(venue, now)}
      onPress={() => openVenue(venue)}
      trailing={<HeartButton venue={venue} />}
      {...accessibilityProps}
    />
  );
});
