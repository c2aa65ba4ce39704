import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {Notice} from './Notice';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isVisible: boolean;
  isBusy?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isVisible,
  isBusy,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} isVisible={isVisible} onClose={onCancel}>
      <AppText color="neutral" style={styles.message}>
        {message}
      </AppText>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="plain" onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: {marginBottom: SPACING.sm},
});
