import {type ReactElement, useState} from 'react';

import {ConfirmationScreen} from '../../components/ConfirmationScreen';
import type {ScreenProps} from '../../navigation/routes';
import {FeedbackForm} from './FeedbackForm';

export function FeedbackScreen({navigation}: ScreenProps<'Feedback'>): ReactElement {
  const [isSent, setIsSent] = useState(false);
  if (!isSent) {
    return <FeedbackForm onSent={() => setIsSent(true)} />;
  }
  return (
    <ConfirmationScreen
      title="Feedback"
      message="Your feedback is with our team."
      onDone={navigation.goBack}
    />
  );
}
