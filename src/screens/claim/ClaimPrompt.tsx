import type {ReactElement} from 'react';

import type {VenueSummary} from '../../api/generated';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import type {VenueOwnership} from '../../features/claims/claimsApi';
import {useSignInGate} from '../../features/session/useSignInGate';
import {formatDaysAgo} from '../../features/time/formatDaysAgo';
import {useUkNow} from '../../features/time/useUkNow';
import {useAppNavigation} from '../../navigation/routes';
import {ClaimStatusCard} from './ClaimStatusCard';

type ClaimPromptProps = VenueOwnership & {venue: VenueSummary};

/** "Own this venue?". The pending card replaces it, so that it is in view after the form closes. */
export function ClaimPrompt({venue, claim, isOwner}: ClaimPromptProps): ReactElement | null {
  const navigation = useAppNavigation();
  const runSignedIn = useSignInGate();
  const today = useUkNow().date;

  if (claim?.state === 'pending') {
    return (
      <ClaimStatusCard
        state="pending"
        message={`Sent ${formatDaysAgo(claim.createdAt, today)}. We’ll e-mail you once we’ve checked your details.`}
      />
    );
  }
  if (isOwner || claim !== undefined) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon="check-decagram-outline"
        title="Own this venue?"
        subtitle={
          venue.verified ? 'Join the colleagues who manage it' : 'Add hours, photos and events'
        }
        onPress={() =>
          runSignedIn(`Sign in to claim ${venue.name}`, () =>
            navigation.navigate('Claim', {venueId: venue.id}),
          )
        }
      />
    </Card>
  );
}
