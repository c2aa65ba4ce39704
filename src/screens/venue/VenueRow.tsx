import type {ReactElement} from 'react';

import type {VenueSummary} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ThumbnailRow, type ThumbnailRowProps} from '../../components/ThumbnailRow';
import {formatOpenStatus, type OpenStatus} from '../../features/hours/openStatus';
import {NO_BREAK_SPACE} from '../../features/text/lineBreaks';
import {formatDistanceOrTown, joinDetails, SUBJECT_LABELS} from '../../features/venues/labels';
import {OpenStatusText} from './OpenStatusText';

interface VenueRowProps extends Omit<
  ThumbnailRowProps,
  'cover' | 'accessibilityLabel' | 'children'
> {
  venue: VenueSummary;
  status: OpenStatus | null;
}

export function VenueRow({venue, status, ...rowProps}: VenueRowProps): ReactElement {
  const details = joinDetails(
    SUBJECT_LABELS[venue.subject],
    formatDistanceOrTown(venue),
    venue.admission === 'free' && 'Free',
  );
  const spokenParts = [
    venue.name,
    venue.verified && 'Verified',
    details,
    status && formatOpenStatus(status),
  ];
  return (
    <ThumbnailRow
      cover={{id: venue.id, subject: venue.subject, url: venue.thumbnailUrl}}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      {...rowProps}>
      <AppText testID="venueName" variant="rowTitle" numberOfLines={venue.verified ? undefined : 3}>
        {venue.name}
        {venue.verified && NO_BREAK_SPACE}
        {venue.verified && <Icon name="check-decagram" size={15} color="accent" />}
      </AppText>
      <AppText variant="secondary" color="neutral">
        {details}
      </AppText>
      {status && <OpenStatusText status={status} />}
    </ThumbnailRow>
  );
}
