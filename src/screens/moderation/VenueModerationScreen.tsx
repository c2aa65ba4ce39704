import type {ReactElement} from 'react';

import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {StackHeader} from '../../components/StackHeader';
import {buildVenueItem, listContentRows} from '../../features/moderation/contentItems';
import {type ModeratedVenue, useModeratedVenue} from '../../features/moderation/useModeratedVenue';
import {useUkNow} from '../../features/time/useUkNow';
import type {ScreenProps} from '../../navigation/routes';
import {ContentRow} from './ContentRow';
import {ModerationList} from './ModerationList';
import {OwnerRow} from './OwnerRow';

function VenueAndOwners({venue, owners}: Omit<ModeratedVenue, 'messages'>): ReactElement {
  return (
    <>
      <ContentRow item={buildVenueItem(venue)} />
      <SeparatorLabel label="Owners" />
      <ListGroup>
        {owners.map(owner => (
          <OwnerRow
            key={owner.userId}
            venue={venue}
            owner={owner}
            isLastOwner={owners.length === 1}
          />
        ))}
        {owners.length === 0 && (
          <ListRow
            icon="account-off-outline"
            tone="neutral"
            title="No owners"
            subtitle="An approved claim adds one"
          />
        )}
      </ListGroup>
    </>
  );
}

export function VenueModerationScreen({route}: ScreenProps<'VenueModeration'>): ReactElement {
  const query = useModeratedVenue(route.params.venueId);
  const today = useUkNow().date;
  return (
    <Screen>
      <StackHeader title="Moderate venue" />
      <QueryView query={query}>
        {({venue, owners, messages}) => (
          <ModerationList
            header={<VenueAndOwners venue={venue} owners={owners} />}
            items={listContentRows(venue, messages, today)}
            getKey={row => (typeof row === 'string' ? row : row.targetId)}
            renderItem={row =>
              typeof row === 'string' ? <SeparatorLabel label={row} /> : <ContentRow item={row} />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
