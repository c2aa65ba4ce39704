import {type ReactElement, useState} from 'react';

import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {selectQueuedChanges} from '../../features/saves/selectors';
import {signOut} from '../../features/session/signOut';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

function formatWarning(queuedCount: number): string {
  if (queuedCount === 0) {
    return 'Your saves stay in your account, ready for when you sign in again.';
  }
  return queuedCount === 1
    ? '1 change to your saves hasn’t reached your account yet. If you sign out now, it will be lost.'
    : `${queuedCount} changes to your saves haven’t reached your account yet. If you sign out now, they will be lost.`;
}

export function SignOutRow({userId}: {userId: string}): ReactElement {
  const dispatch = useAppDispatch();
  const queuedCount = useAppSelector(state => selectQueuedChanges(state).length);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="logout"
        title="Sign out"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title="Sign out?"
        message={formatWarning(queuedCount)}
        confirmLabel={queuedCount === 0 ? 'Yes, sign out' : 'Sign out anyway'}
        cancelLabel="Stay signed in"
        isVisible={isConfirming}
        onConfirm={() => dispatch(signOut(userId))}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
