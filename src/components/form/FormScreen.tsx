import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme/tokens';
import {BottomBar} from '../BottomBar';
import {Button} from '../Button';
import {KeyboardAvoidingScreen} from '../KeyboardAvoidingScreen';
import {Notice} from '../Notice';
import {ScrollBody} from '../ScrollBody';
import {StackHeader} from '../StackHeader';
import {DiscardGuard} from './DiscardGuard';
import type {FormSubmission} from './useFormSubmission';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  submission: FormSubmission;
  isSubmitDisabled?: boolean;
  /** Stays in view below the header, such as segments or a step indicator. */
  subheader?: ReactNode;
  /** Identifies the segment or step in view. A change scrolls back to the top. */
  sectionKey?: string;
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** A form whose submit button and error stay above the keyboard, and whose edits are guarded. */
export function FormScreen({
  title,
  submitLabel,
  submission,
  isSubmitDisabled,
  subheader,
  sectionKey,
  secondaryAction,
  children,
}: FormScreenProps): ReactElement {
  const {submitForm, isSubmitting, errorMessage, hasUnsavedChanges} = submission;
  return (
    <KeyboardAvoidingScreen>
      <StackHeader title={title} />
      {subheader}
      <ScrollBody key={sectionKey} gap={SPACING.lg}>
        {children}
      </ScrollBody>
      {errorMessage !== undefined && (
        <Notice isPinned tone="danger" message={errorMessage} style={styles.error} />
      )}
      <BottomBar>
        {secondaryAction}
        <Button
          label={submitLabel}
          isBusy={isSubmitting}
          isDisabled={isSubmitDisabled}
          onPress={submitForm}
        />
      </BottomBar>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  error: {marginHorizontal: SPACING.gutter, marginVertical: SPACING.sm},
});
