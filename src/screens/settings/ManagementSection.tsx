import type {ReactElement} from 'react';

import type {UserResponse} from '../../api/generated';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {formatCount} from '../../features/editor/labels';
import {moderationApi} from '../../features/moderation/moderationApi';
import {useAppNavigation} from '../../navigation/routes';

function ModerationRow(): ReactElement {
  const navigation = useAppNavigation();
  const counts = moderationApi.useGetModerationCountsQuery().currentData;
  const pendingCount = counts && counts.claimCount + counts.correctionCount + counts.feedbackCount;
  return (
    <ListRow
      icon="shield-check-outline"
      tone={pendingCount ? 'warning' : 'accent'}
      title="Moderation"
      subtitle={pendingCount ? `${pendingCount} waiting` : 'Claims, corrections and feedback'}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}

export function ManagementSection({user}: {user: UserResponse}): ReactElement | null {
  const navigation = useAppNavigation();
  const venueCount = user.ownedVenueIds.length;
  if (user.role === 'visitor') {
    return null;
  }
  return (
    <>
      <SeparatorLabel label="Manage" />
      <ListGroup>
        {venueCount > 0 && (
          <ListRow
            icon="bank-outline"
            title="My venues"
            subtitle={formatCount(venueCount, 'venue')}
            onPress={() => navigation.navigate('MyVenues')}
          />
        )}
        {user.role === 'moderator' && <ModerationRow />}
      </ListGroup>
    </>
  );
}
