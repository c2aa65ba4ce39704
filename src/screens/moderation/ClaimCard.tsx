import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import type {PendingClaim} from '../../api/generated';
import {Notice} from '../../components/Notice';
import {buildEmailUrl, buildPhoneUrl} from '../../features/moderation/contactUrls';
import {moderationApi} from '../../features/moderation/moderationApi';
import {useModerationRequest} from '../../features/moderation/useModerationRequest';
import {DetailRow} from './DetailRow';
import {QueueCard} from './QueueCard';
import {RejectClaimSheet} from './RejectClaimSheet';
import {VenueLinkRow} from './VenueLinkRow';

const FIRST_OWNER_BADGE = {label: 'First owner', icon: 'account-outline', tone: 'accent'} as const;
const EXTRA_OWNER_BADGE = {
  label: 'Extra owner',
  icon: 'account-multiple-outline',
  tone: 'warning',
} as const;

function DomainMatchNotice({claim}: {claim: PendingClaim}): ReactElement {
  if (claim.venueWebsite === null) {
    return (
      <Notice tone="neutral" icon="web-off" message="No website to check the e-mail against" />
    );
  }
  return claim.emailMatchesWebsite ? (
    <Notice
      tone="success"
      icon="check-circle-outline"
      message="Confirmed e-mail matches the website"
    />
  ) : (
    <Notice message="Confirmed e-mail doesn’t match the website" />
  );
}

export function ClaimCard({claim}: {claim: PendingClaim}): ReactElement {
  const {venue, venueWebsite, claimantEmail, workEmail, phone, owners} = claim;
  const [isRejecting, setIsRejecting] = useState(false);
  const [approveClaim] = moderationApi.useApproveClaimMutation();
  const approval = useModerationRequest(
    () => approveClaim({claimId: claim.id}),
    `Approved. ${claimantEmail} now manages ${venue.name}.`,
  );
  return (
    <>
      <QueueCard
        badge={owners.length === 0 ? FIRST_OWNER_BADGE : EXTRA_OWNER_BADGE}
        createdAt={claim.createdAt}
        header={<VenueLinkRow venue={venue} />}
        note={claim.note}
        actions={[
          {label: 'Reject', variant: 'secondary', onPress: () => setIsRejecting(true)},
          {label: 'Approve', variant: 'primary', request: approval, onPress: approval.sendRequest},
        ]}>
        <DomainMatchNotice claim={claim} />
        <View>
          <DetailRow
            icon="email-check-outline"
            label="Confirmed e-mail"
            value={claimantEmail}
            url={buildEmailUrl(claimantEmail)}
          />
          {venueWebsite !== null && (
            <DetailRow icon="web" label="Venue’s website" value={venueWebsite} url={venueWebsite} />
          )}
          <DetailRow icon="badge-account-outline" label="Role" value={claim.role} />
          {workEmail !== claimantEmail && (
            <DetailRow
              icon="email-outline"
              label="Work e-mail, not confirmed"
              value={workEmail}
              url={buildEmailUrl(workEmail)}
            />
          )}
          {phone !== '' && (
            <DetailRow
              icon="phone-outline"
              label="Phone"
              value={phone}
              url={buildPhoneUrl(phone)}
            />
          )}
          <DetailRow
            icon="account-key-outline"
            label="Current owners"
            value={owners.map(owner => owner.email).join('\n') || 'None'}
          />
        </View>
      </QueueCard>
      <RejectClaimSheet
        claim={claim}
        isVisible={isRejecting}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}
