import type {ReactElement} from 'react';

import type {ClaimResponse} from '../../api/generated';
import {ListRow} from '../../components/ListRow';
import {isRecentApproval} from '../../features/claims/isRecentApproval';
import {useUkNow} from '../../features/time/useUkNow';
import {useAppNavigation} from '../../navigation/routes';
import {ClaimStatusCard} from './ClaimStatusCard';

export function ClaimDecision({claim}: {claim: ClaimResponse}): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useUkNow().date;
  const {venueId} = claim;
  if (claim.state === 'rejected') {
    return (
      <ClaimStatusCard state="rejected" message={claim.reason}>
        <ListRow
          icon="refresh"
          title="Claim again"
          onPress={() => navigation.navigate('Claim', {venueId})}
        />
      </ClaimStatusCard>
    );
  }
  if (!isRecentApproval(claim, today)) {
    return null;
  }
  return (
    <ClaimStatusCard state="approved" message="This page is now yours to keep up to date.">
      <ListRow
        icon="pencil-outline"
        title="Add hours, photos and events"
        onPress={() => navigation.navigate('ManageVenue', {venueId})}
      />
    </ClaimStatusCard>
  );
}
