import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {StackHeader} from '../../components/StackHeader';
import type {ScreenProps} from '../../navigation/routes';
import {FeedbackForm} from './FeedbackForm';

export function FeedbackScreen({navigation}: ScreenProps<'Feedback'>): ReactElement {
  const [isSent, setIsSent] = useState(false);
  if (!isSent) {
    return <FeedbackForm onSent={() => setIsSent(true)} />;
  }
  return (
    <Screen>
      <StackHeader title="Feedback" />
      <ScrollBody>
        <EmptyState icon="check" title="Thank you" message="Your feedback is with our team.">
          <Button label="Done" onPress={navigation.goBack} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
