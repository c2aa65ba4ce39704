import {type ReactElement, useState} from 'react';

import {getErrorMessage} from '../../api/apiError';
import type {UserResponse} from '../../api/generated';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {deleteAccount} from '../../features/session/signOut';
import {useAppDispatch} from '../../store/hooks';

export function DeleteAccountRow({user}: {user: UserResponse}): ReactElement {
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<{isBusy?: boolean; errorMessage?: string} | null>(null);
  const ownershipWarning =
    user.ownedVenueIds.length > 0 ? ' You’ll no longer manage your venues.' : '';

  function confirmDeletion(): void {
    setSheet({isBusy: true});
    dispatch(deleteAccount(user.id)).catch(error =>
      setSheet({errorMessage: getErrorMessage(error)}),
    );
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title="Delete account"
        trailing={null}
        onPress={() => setSheet({})}
      />
      <ConfirmSheet
        title="Delete your account?"
        message={`This removes ${user.email}, with its saves, areas and activity.${ownershipWarning} It can’t be undone.`}
        confirmLabel="Delete my account"
        isVisible={sheet !== null}
        isBusy={sheet?.isBusy}
        errorMessage={sheet?.errorMessage}
        onConfirm={confirmDeletion}
        onCancel={() => setSheet(null)}
      />
    </>
  );
}
