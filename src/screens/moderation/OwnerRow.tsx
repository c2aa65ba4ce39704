import {type ReactElement, useState} from 'react';

import type {EditorVenue, OwnerResponse} from '../../api/generated';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {moderationApi} from '../../features/moderation/moderationApi';
import {useModerationRequest} from '../../features/moderation/useModerationRequest';
import {RowAction} from './RowAction';

interface OwnerRowProps {
  venue: EditorVenue;
  owner: OwnerResponse;
  isLastOwner: boolean;
}

export function OwnerRow({venue, owner, isLastOwner}: OwnerRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeOwner] = moderationApi.useRemoveVenueOwnerMutation();
  const {sendRequest, status, errorMessage} = useModerationRequest(
    () => removeOwner({venueId: venue.id, userId: owner.userId}),
    'Owner removed',
  );
  const lastOwnerWarning = isLastOwner
    ? ' With no owner, it loses its verified mark, and its tours and exhibitions stop showing.'
    : '';
  return (
    <>
      <ListRow
        title={owner.email}
        trailing={
          <RowAction
            label="Remove"
            targetName={owner.email}
            color="danger"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        title="Remove this owner?"
        message={`${owner.email} will no longer manage ${venue.name}.${lastOwnerWarning}`}
        confirmLabel="Remove owner"
        isVisible={isConfirming && status !== 'succeeded'}
        isBusy={status === 'pending'}
        errorMessage={errorMessage}
        onConfirm={sendRequest}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
