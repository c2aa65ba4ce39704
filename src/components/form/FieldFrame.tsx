import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/tokens';
import {AppText} from '../AppText';

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Shown opposite the label, such as a character count. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A form control's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  accessory,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="secondaryStrong" style={styles.label}>
          {label}
        </AppText>
        {accessory}
      </View>
      {children}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="secondary" color="neutral">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function FieldError({message}: {message: string}): ReactElement {
  return (
    <AppText role="alert" aria-live="polite" variant="secondaryStrong" color="danger">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labelRow: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
  label: {flex: 1, fontSize: 14},
});
