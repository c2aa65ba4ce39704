import {type ReactElement, useState} from 'react';

import type {PendingCorrection} from '../../api/generated';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {moderationApi} from '../../features/moderation/moderationApi';
import {useModerationRequest} from '../../features/moderation/useModerationRequest';
import {CorrectionDetails} from './CorrectionDetails';
import {CorrectionHeader} from './CorrectionHeader';
import {type QueueBadge, QueueCard} from './QueueCard';

interface CorrectionCopy {
  badge: QueueBadge;
  applyLabel: string;
  successMessage: string;
}

const COPY_BY_KIND: Record<PendingCorrection['kind'], CorrectionCopy> = {
  hours: {
    badge: {label: 'Opening hours', icon: 'clock-outline', tone: 'accent'},
    applyLabel: 'Apply hours',
    successMessage: 'Opening hours updated',
  },
  website: {
    badge: {label: 'Website', icon: 'web', tone: 'accent'},
    applyLabel: 'Apply website',
    successMessage: 'Website updated',
  },
  closed: {
    badge: {label: 'Closed for good', icon: 'door-closed-lock', tone: 'warning'},
    applyLabel: 'Hide venue',
    successMessage: 'Venue hidden',
  },
  duplicate: {
    badge: {label: 'Duplicate', icon: 'content-duplicate', tone: 'warning'},
    applyLabel: 'Merge venues',
    successMessage: 'Venues merged',
  },
  other: {
    badge: {label: 'Something else', icon: 'comment-text-outline', tone: 'neutral'},
    applyLabel: 'Mark as done',
    successMessage: 'Marked as done',
  },
  missingVenue: {
    badge: {label: 'Missing venue', icon: 'map-marker-plus-outline', tone: 'success'},
    applyLabel: 'Add venue',
    successMessage: 'Venue added',
  },
  report: {
    badge: {label: 'Report', icon: 'flag-outline', tone: 'danger'},
    applyLabel: 'Hide it',
    successMessage: 'Hidden from visitors',
  },
};

export function CorrectionCard({correction}: {correction: PendingCorrection}): ReactElement {
  const {badge, applyLabel, successMessage} = COPY_BY_KIND[correction.kind];
  const arg = {correctionId: correction.id};
  const [applyCorrection] = moderationApi.useApplyCorrectionMutation();
  const [dismissCorrection] = moderationApi.useDismissCorrectionMutation();
  const approval = useModerationRequest(() => applyCorrection(arg), successMessage);
  const dismissal = useModerationRequest(() => dismissCorrection(arg), 'Dismissed');
  const [isConfirming, setIsConfirming] = useState(false);
  const isMerge = correction.kind === 'duplicate';
  return (
    <>
      <QueueCard
        badge={badge}
        createdAt={correction.createdAt}
        header={<CorrectionHeader correction={correction} />}
        note={correction.text}
        actions={[
          {
            label: 'Dismiss',
            variant: 'secondary',
            request: dismissal,
            onPress: dismissal.sendRequest,
          },
          {
            label: applyLabel,
            variant: 'primary',
            request: approval,
            onPress: isMerge ? () => setIsConfirming(true) : approval.sendRequest,
          },
        ]}>
        <CorrectionDetails correction={correction} />
      </QueueCard>
      {isMerge && (
        <ConfirmSheet
          title="Merge these venues?"
          message={`${correction.venue.name} will be removed, and its saves, owners and content will move to ${correction.duplicateOf.name}. This can’t be undone.`}
          confirmLabel="Yes, merge them"
          isVisible={isConfirming}
          onConfirm={() => {
            setIsConfirming(false);
            approval.sendRequest();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
