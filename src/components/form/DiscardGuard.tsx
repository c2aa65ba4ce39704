import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {ConfirmSheet} from '../ConfirmSheet';

/** Asks before Back, a back swipe or Android's back button discards a screen's edits. */
export function DiscardGuard({hasUnsavedChanges}: {hasUnsavedChanges: boolean}): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({data}) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you’ve entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isVisible={blockedAction !== null}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
