import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';

import {generatedApi} from '../../api/generated';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useFormSubmission} from '../../components/form/useFormSubmission';
import {ListGroup} from '../../components/ListGroup';
import {SwitchRow} from '../../components/SwitchRow';
import {useClientId} from '../../features/editor/useClientId';
import {createFeedbackSchema, MAX_FEEDBACK_LENGTH} from '../../features/feedback/feedbackSchema';
import {selectCurrentUser} from '../../features/session/sessionSlice';
import {useAppSelector} from '../../store/hooks';

export function FeedbackForm({onSent}: {onSent: () => void}): ReactElement {
  const user = useAppSelector(selectCurrentUser);
  const [createFeedback] = generatedApi.useCreateFeedbackMutation();
  const id = useClientId();
  const form = useForm({
    resolver: zodResolver(createFeedbackSchema(user !== null)),
    defaultValues: {text: '', contactOk: false, email: ''},
  });
  const {value: contactOk, onChange: setContactOk} = useController({
    control: form.control,
    name: 'contactOk',
  }).field;
  const submission = useFormSubmission(form, {
    sendRequest: fields => createFeedback({feedbackCreate: {...fields, id}}).unwrap(),
    onSuccess: onSent,
  });
  return (
    <FormScreen title="Feedback" submitLabel="Send" submission={submission}>
      <TextField
        multiline
        control={form.control}
        name="text"
        label="Your feedback"
        placeholder="What’s working, what isn’t, or which venue have we missed?"
        characterLimit={MAX_FEEDBACK_LENGTH}
      />
      <ListGroup>
        <SwitchRow
          icon="email-outline"
          title="You can e-mail me"
          subtitle={user ? `About this only, at ${user.email}` : 'About this feedback only'}
          value={contactOk}
          onValueChange={setContactOk}
        />
      </ListGroup>
      {contactOk && user === null && (
        <TextField
          control={form.control}
          name="email"
          label="Your e-mail"
          kind="email"
          placeholder="you@example.com"
        />
      )}
    </FormScreen>
  );
}
