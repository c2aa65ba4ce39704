import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {Modal} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

interface ScreenModalProps {
  accessibilityLabel: string;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A transparent, edge-to-edge modal that shows only while its own screen has the focus. */
export function ScreenModal({
  accessibilityLabel,
  isVisible,
  onClose,
  children,
}: ScreenModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  // A modal would cover a screen that opens above its own, such as Sign in after a 401.
  const isFocused = useIsFocused();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={accessibilityLabel}
      visible={isVisible && isFocused}
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
