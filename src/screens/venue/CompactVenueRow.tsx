import type {ComponentProps, ReactElement} from 'react';

import type {VenueSummary} from '../../api/generated';
import {Card} from '../../components/Card';
import {Thumbnail} from '../../components/CoverImage';
import {ListRow} from '../../components/ListRow';
import {getKindLabel, joinDetails} from '../../features/venues/labels';

export const COMPACT_THUMBNAIL_SIZE = 48;

type CompactVenueRowProps = Partial<ComponentProps<typeof ListRow>> & {
  venue: Pick<
    VenueSummary,
    'id' | 'name' | 'type' | 'subject' | 'town' | 'thumbnailUrl' | 'verified'
  >;
};

export function CompactVenueRow({venue, ...rowProps}: CompactVenueRowProps): ReactElement {
  const {id, subject, thumbnailUrl} = venue;
  return (
    <ListRow
      leading={
        <Thumbnail id={id} subject={subject} url={thumbnailUrl} size={COMPACT_THUMBNAIL_SIZE} />
      }
      title={venue.name}
      subtitle={joinDetails(getKindLabel(venue), venue.town, venue.verified && 'Verified')}
      {...rowProps}
    />
  );
}

/** Names the venue that a form is about. */
export function CompactVenueCard({venue}: {venue: VenueSummary}): ReactElement {
  return (
    <Card>
      <CompactVenueRow venue={venue} />
    </Card>
  );
}
