import type {ReactElement} from 'react';

import type {VenueResponse} from '../../api/generated';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useIsModerator} from '../../features/moderation/moderationApi';
import {useAppNavigation} from '../../navigation/routes';
import {HidePageRow} from '../moderation/HidePageRow';

export function VenueCorrectionSection({venue}: {venue: VenueResponse}): ReactElement {
  const navigation = useAppNavigation();
  const isModerator = useIsModerator();
  return (
    <ListGroup>
      <ListRow
        icon="comment-edit-outline"
        title="Suggest a correction"
        subtitle="Tell us what’s wrong or missing"
        onPress={() => navigation.navigate('CorrectionMenu', {venueId: venue.id})}
      />
      {isModerator && (
        <ListRow
          icon="shield-check-outline"
          title="Moderate venue"
          subtitle="Its owners and content"
          onPress={() => navigation.navigate('VenueModeration', {venueId: venue.id})}
        />
      )}
      {isModerator && <HidePageRow targetType="venue" targetId={venue.id} title={venue.name} />}
    </ListGroup>
  );
}
