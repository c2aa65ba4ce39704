import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Keyboard} from 'react-native';

import {ConfirmSheet} from '../ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  message?: string;
}

/** Asks before Back, a back swipe or Android's back button discards a screen's edits. */
export function DiscardGuard({
  hasUnsavedChanges,
  message = 'What you’ve entered here hasn’t been saved.',
}: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isVisible={blockedAction !== null}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
