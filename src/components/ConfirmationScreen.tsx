import type {ReactElement} from 'react';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';
import {ScrollBody} from './ScrollBody';
import {StackHeader} from './StackHeader';

interface ConfirmationScreenProps {
  title: string;
  heading?: string;
  message: string;
  onDone: () => void;
}

/** Replaces a form that has been sent. */
export function ConfirmationScreen({
  title,
  heading = 'Thank you',
  message,
  onDone,
}: ConfirmationScreenProps): ReactElement {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollBody>
        <EmptyState icon="check" title={heading} message={message}>
          <Button label="Done" onPress={onDone} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
